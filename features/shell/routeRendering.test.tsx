import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';
import { createI18n, type TranslationKey } from '@/i18n/createI18n';
import { layOutCharts } from '@/test/app/charts';
import { renderApp } from '@/test/app/renderApp';
import { getRouteUrl, listRoutes } from '@/test/app/routes';
import { buildAlert, buildOfflineAlert, buildThreshold } from '@/test/builders/alerts';
import { buildEquipment, buildSchedule, buildSensorRule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';
import { buildDayDocuments, buildReadings } from '@/test/builders/readings';
import { buildInvite, buildInviteSummary, buildLogEntry } from '@/test/builders/teams';

const HEADING_KEYS_BY_ROUTE: Record<string, TranslationKey> = {
  '+not-found': 'navigation.notFound.title',
  'sign-in': 'common.appName',
  'sign-up': 'auth.signUpTitle',
  'reset-password': 'auth.reset.title',
  'hosted-sign-in': 'hostedSignIn.invalidLink.title',
  welcome: 'invites.welcome.createTitle',
  'invite/index': 'invites.none.title',
  'invite/[inviteId]': 'invites.offer.title',
  index: 'navigation.greenhouses',
  alerts: 'navigation.alerts',
  compare: 'navigation.compare',
  export: 'navigation.export',
  settings: 'navigation.settings',
  'usage-log': 'common.today',
  'users/index': 'members.invites.title',
  'users/invite': 'members.invitePeople',
  'greenhouses/new': 'greenhouses.add',
  'greenhouses/[greenhouseId]/index': 'equipment.title',
  'greenhouses/[greenhouseId]/edit': 'greenhouses.edit',
  'greenhouses/[greenhouseId]/history': 'history.title',
  'greenhouses/[greenhouseId]/thresholds': 'metrics.names.airTempC',
  'greenhouses/[greenhouseId]/rules/index': 'rules.sensor.section',
  'greenhouses/[greenhouseId]/rules/new': 'rules.editor.when',
  'greenhouses/[greenhouseId]/rules/new-schedule': 'rules.editor.when',
  'greenhouses/[greenhouseId]/rules/[ruleId]': 'rules.editor.when',
  'greenhouses/[greenhouseId]/devices/new': 'devices.intro.title',
  'greenhouses/[greenhouseId]/devices/[deviceId]': 'devices.calibration.title',
  'greenhouses/[greenhouseId]/equipment/new': 'equipment.form.wiring',
  'greenhouses/[greenhouseId]/equipment/[equipmentId]': 'equipment.form.wiring',
};

const DOCUMENTS = {
  greenhouses: [buildGreenhouse(), buildGreenhouse({ id: OTHER_GREENHOUSE_ID })],
  devices: [buildDevice()],
  readings: buildDayDocuments(buildReadings({ startTime: NOW - DAY_MS, count: 480 })),
  thresholds: [buildThreshold({ nightLimits: { min: 15, max: 25 } })],
  alerts: [buildAlert(), buildOfflineAlert()],
  equipment: [buildEquipment()],
  rules: [buildSensorRule(), buildSchedule()],
  invites: [buildInvite()],
  logEntries: [
    buildLogEntry({ action: 'switchEquipment', detail: { action: 'on', durationMin: 5 } }),
  ],
};

/** What a failed formatter or a missing placeholder value leaves in a text. */
const FORMATTING_FAULT_PATTERN = /NaN|undefined|Invalid DateTime|\{\{/;

/** The test renderer accepts HTML elements and strings outside Text. A phone accepts neither. */
function listInvalidHostTypes() {
  return screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      typeof type === 'string' &&
      (/^[a-z]/.test(type) ||
        (!/^Text$/.test(type) && children.some((child) => typeof child === 'string'))),
  ).map(({ type }) => type);
}

it('runs without the Intl APIs that Hermes lacks', () => {
  const apiNames = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'supportedValuesOf'];
  expect(apiNames.filter((apiName) => apiName in Intl)).toEqual([]);
});

it('has a row for every route', () => {
  const routes = listRoutes('.').map((route) => route.replace(/\(\w+\)\//g, ''));
  expect(routes.sort()).toEqual(Object.keys(HEADING_KEYS_BY_ROUTE).sort());
});

describe.each(['en', 'th'] as const)('in locale %s', (locale) => {
  it.each(Object.entries(HEADING_KEYS_BY_ROUTE))('renders %s', async (route, headingKey) => {
    const invite = buildInviteSummary();
    await renderApp(getRouteUrl(route), {
      locale,
      isSignedIn: !listRoutes('(auth)').includes(route),
      documents: DOCUMENTS,
      setUp: ({ backend }) => backend.setCallResult('getInvite', { state: 'pending', invite }),
    });
    await layOutCharts();
    await layOutCharts('sparkline');

    const name = createI18n(locale).t(headingKey, { organisation: invite.organisationName });
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.queryAllByText(FORMATTING_FAULT_PATTERN)).toHaveLength(0);
    expect(listInvalidHostTypes()).toEqual([]);
  });
});
