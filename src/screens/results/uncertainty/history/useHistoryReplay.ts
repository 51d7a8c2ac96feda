import { useCallback } from 'react';

import { loadMarketHistory, type MarketHistory } from '../../../../content/marketHistory';
import {
  getYearMonth,
  type HistoryReplayResult,
  replayHistory,
  type RunOptions,
  type ScenarioInputs,
} from '../../../../engine';
import { useChunkedRun } from '../../../../hooks/useChunkedRun';

export type HistoryReplay = HistoryReplayResult & MarketHistory;

/** The 'YYYY-MM' in which a window starts. */
export function getWindowYearMonth({ firstYearMonth }: HistoryReplay, windowIndex: number): string {
  return getYearMonth(firstYearMonth, windowIndex + 1);
}

/** Compares invest first with pay debt first from every start month. The data is parsed on first use. */
export function useHistoryReplay(inputs: ScenarioInputs) {
  const calculateReplay = useCallback(
    async (options: RunOptions): Promise<HistoryReplay> => {
      const history = loadMarketHistory();
      const { realGrossReturns } = history;
      const result = await replayHistory(inputs, { debtSplitsPct: [], realGrossReturns, ...options });
      return { ...history, ...result };
    },
    [inputs],
  );
  return useChunkedRun(calculateReplay);
}
