import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { RunOptions } from '../engine';

type Calculation<Result> = (options: RunOptions) => Promise<Result>;
type Outcome<Result> = {
  calculate: Calculation<Result> | null;
  status: 'done' | 'cancelled' | 'failed';
  result?: Result;
};

/**
 * Runs `calculate` once, and again whenever its identity changes, so pass a memoised function, or null to
 * stay idle. A run is aborted on unmount, on a new `calculate` and by `cancelRun`.
 */
export function useChunkedRun<Result>(calculate: Calculation<Result> | null) {
  const [progressStore] = useState(() => createStore(() => 0));
  const [latestOutcome, setOutcome] = useState<Outcome<Result> | null>(null);
  const outcome = latestOutcome?.calculate === calculate ? latestOutcome : null;
  const pendingCalculation = outcome ? null : calculate;

  useEffect(() => {
    if (!pendingCalculation) return;
    const controller = new AbortController();
    const { signal } = controller;
    const finishRun = (status: 'done' | 'failed', result?: Result) => {
      if (!signal.aborted) setOutcome({ calculate: pendingCalculation, status, result });
    };
    pendingCalculation({ signal, onProgress: (fraction) => progressStore.setState(fraction) }).then(
      (result) => finishRun('done', result),
      () => finishRun('failed'),
    );
    return () => {
      controller.abort();
      progressStore.setState(0);
    };
  }, [pendingCalculation, progressStore]);

  const pendingStatus = calculate ? 'running' : 'idle';
  return {
    status: outcome?.status ?? pendingStatus,
    /** Defined only while `status` is 'done'. */
    result: outcome?.result,
    /** The completed fraction, from 0 to 1. It is a store so that only its subscribers re-render. */
    progressStore,
    cancelRun: () => setOutcome({ calculate, status: 'cancelled' }),
    restartRun: () => setOutcome(null),
  } as const;
}
