import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  useDevices,
  useEquipment,
  useThresholds,
  useUnresolvedAlerts,
} from '@/hooks/useGreenhouseData';
import { pressButton } from '@/test/app/interactions';
import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderAppHook, renderShell } from '@/test/app/renderShell';
import { buildAlert, buildThreshold } from '@/test/builders/alerts';
import { buildEquipment } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import { buildMembership } from '@/test/builders/organisation';

const BANNER_TEXT = 'No internet connection';

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('the banner', () => {
  it('appears at once in airplane mode', async () => {
    const app = await renderShell('/');
    await app.setIsConnected(false);
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('disappears when the connection returns', async () => {
    const app = await renderShell('/');
    await app.setIsConnected(false);
    await advanceTime(60_000);
    await app.setIsConnected(true);
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it.each([
    [9_999, 0],
    [10_000, 1],
  ])('after %i ms on WiFi with no internet appears %i times', async (durationMs, expected) => {
    const app = await renderShell('/');
    await act(async () => app.backend.setIsReachable(false));
    await advanceTime(durationMs);
    expect(screen.queryAllByText(BANNER_TEXT)).toHaveLength(expected);
  });
});

describe('the offline copy', () => {
  it.each([
    ['devices', useDevices, buildDevice()],
    ['thresholds', useThresholds, buildThreshold()],
    ['equipment', useEquipment, buildEquipment()],
    ['alerts', useUnresolvedAlerts, buildAlert()],
  ])('provides %s after a cold start in airplane mode', async (name, useDocuments, document) => {
    const app = await renderAppHook(() => useDocuments(), { documents: { [name]: [document] } });
    await app.restart('/', { isConnected: false });
    expect(app.getResult()).toEqual({ status: 'ready', data: [document] });
  });

  it('is shown before Firebase has restored the session', async () => {
    const app = await renderShell('/');
    app.backend.auth.subscribeToAccount.mockReturnValue(() => undefined);
    app.backend.setIsReachable(false);

    await app.restart('/greenhouses/melon-house');

    expect(screen.getByRole('heading', { name: 'Melon House' })).toBeOnTheScreen();
  });

  it('is not overwritten by an empty from-cache snapshot', async () => {
    const app = await renderShell('/');
    await app.restart('/', { isConnected: false });
    await advanceTime(60_000);
    expect(await readStorageText()).toContain('Melon House');
  });

  it('is removed on sign-out', async () => {
    await renderShell('/', { windowWidth: 1024 });
    await pressButton('Sign out');
    await advanceTime(60_000);
    expect(await readStorageText()).not.toMatch(/Melon House|Test Farm|owner@example.com/);
  });

  it.each([
    ['removal from the organisation', { userId: 'someone-else' }],
    ['restriction to another greenhouse', { role: 'viewer' as const, greenhouseIds: ['other'] }],
  ])('loses a greenhouse on %s', async (_change, membershipFields) => {
    const app = await renderShell('/');
    await app.setDocuments({ memberships: [buildMembership(membershipFields)] });
    await advanceTime(60_000);
    expect(await readStorageText()).not.toContain('Melon House');
  });
});

describe('reconnection', () => {
  it('happens when the network returns', async () => {
    const app = await renderShell('/');
    await app.setIsConnected(false);
    await app.setIsConnected(true);
    expect(app.backend.reconnect).toHaveBeenCalledTimes(1);
  });

  it.each([
    [29_999, 0],
    [30_000, 1],
  ])('after %i ms in the background happens %i times', async (backgroundMs, expected) => {
    const app = await renderShell('/');
    await suspendApp(backgroundMs);
    expect(app.backend.reconnect).toHaveBeenCalledTimes(expected);
  });
});
