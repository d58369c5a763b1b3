import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast, type ToastOptions } from '@/hooks/useToast';
import { renderComponent } from '@/test/app/renderComponent';

function ToastTrigger({ options }: { options: ToastOptions }) {
  const showToast = useToast();
  useEffect(() => showToast(options), [showToast, options]);
  return null;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ToastProvider', () => {
  it('announces the message to screen readers', () => {
    renderComponent(<ToastTrigger options={{ message: 'Rule saved' }} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Rule saved');
  });

  it.each([
    ['success', 3999, 1],
    ['success', 4000, 0],
    ['error', 7999, 1],
    ['error', 8000, 0],
  ] as const)('for kind %s after %d ms shows %d toasts', (kind, elapsedMs, expectedCount) => {
    renderComponent(<ToastTrigger options={{ message: 'Message', kind }} />);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
  });

  it('replaces the visible toast with a newer one', () => {
    renderComponent(<ToastTrigger options={{ message: 'First' }} />);

    screen.rerender(<ToastTrigger options={{ message: 'Second' }} />);

    expect(screen.getByRole('alert')).toHaveTextContent('Second');
  });
});
