import { act, renderHook } from '@testing-library/react-native';

import { createDeferred } from '@/test/app/createDeferred';

import type { CallResult } from './useCallable';
import { useOptimisticValue } from './useOptimisticValue';

/** Requests `manual` and then `auto` again, while the first call is still pending. */
async function renderUndoneChange() {
  const firstCall = createDeferred<CallResult<null>>();
  const sendValue = jest
    .fn((_mode: string) => createDeferred<CallResult<null>>().promise)
    .mockReturnValueOnce(firstCall.promise);
  const hook = renderHook((storedMode: string) => useOptimisticValue(storedMode, sendValue), {
    initialProps: 'auto',
  });
  await act(async () => void hook.result.current.saveValue('manual'));
  await act(async () => void hook.result.current.saveValue('auto'));
  return { ...hook, firstCall, sendValue };
}

describe('an undo during a pending call', () => {
  it('is not sent before that call returns', async () => {
    const { sendValue } = await renderUndoneChange();

    expect(sendValue.mock.calls).toEqual([['manual']]);
  });

  it('is sent when that call returns', async () => {
    const { firstCall, sendValue } = await renderUndoneChange();

    await act(async () => firstCall.resolve({ status: 'success', output: null }));

    expect(sendValue.mock.calls).toEqual([['manual'], ['auto']]);
  });

  it('stays visible when the listener delivers the undone value', async () => {
    const { result, rerender } = await renderUndoneChange();

    rerender('manual');

    expect(result.current.value).toBe('auto');
  });
});
