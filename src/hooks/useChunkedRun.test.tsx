import { act, renderHook } from '@testing-library/react-native';

import { useChunkedRun } from './useChunkedRun';

/** A calculation that the test settles. `calls` holds each call's options, `resolve` and `reject`. */
function createCalculation() {
  const calls = [];
  const calculate = (options) =>
    new Promise((resolve, reject) => calls.push({ ...options, resolve, reject }));
  return { calls, calculate };
}

function renderRun() {
  const { calls, calculate } = createCalculation();
  return { calls, ...renderHook(useChunkedRun, { initialProps: calculate }) };
}

describe('useChunkedRun', () => {
  it('reports progress without a render', () => {
    const { calls, result } = renderRun();
    const firstRender = result.current;

    act(() => calls[0].onProgress(0.4));

    expect(firstRender.progressStore.getState()).toBe(0.4);
    expect(result.current).toBe(firstRender);
  });

  it('aborts on unmount', () => {
    const { calls, unmount } = renderRun();
    unmount();
    expect(calls[0].signal.aborted).toBe(true);
  });

  it('aborts on cancelRun', () => {
    const { calls, result } = renderRun();
    act(() => result.current.cancelRun());
    expect(calls[0].signal.aborted).toBe(true);
    expect(result.current.status).toBe('cancelled');
  });

  it('ignores a superseded calculation that finishes last', async () => {
    const { calls, result, rerender } = renderRun();
    const newer = createCalculation();
    rerender(newer.calculate);

    await act(async () => newer.calls[0].resolve('newer'));
    await act(async () => calls[0].resolve('older'));

    expect(result.current).toMatchObject({ status: 'done', result: 'newer' });
  });

  it('runs again on restartRun after a failure', async () => {
    const { calls, result } = renderRun();
    await act(async () => calls[0].reject(new Error('Injected failure')));
    expect(result.current.status).toBe('failed');

    act(() => result.current.restartRun());
    await act(async () => calls[1].resolve(42));

    expect(result.current.result).toBe(42);
  });
});
