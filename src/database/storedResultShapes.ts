import { z } from 'zod';

import type { MonteCarloResult } from '../engine';
import type { RunSummary, StrategyResult } from '../scenario/types';

const nullableNumber = z.number().nullable();

/** A plain check: a schema per element would be slow on 600-month series. */
const numberSeriesSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.length > 1 && value.every(Number.isFinite),
);

const headlineSummarySchema = z.object({
  points: numberSeriesSchema,
  headline: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('tie') }),
    z.object({ kind: z.literal('single'), amount: z.number(), debtSplitPct: z.number() }),
    z.object({
      kind: z.literal('difference'),
      amount: z.number(),
      higherSplitPct: z.number(),
      lowerSplitPct: z.number(),
    }),
  ]),
});

export const storedSummarySchema: z.ZodType<RunSummary> = headlineSummarySchema.extend({
  currency: z.string(),
  freePlan: headlineSummarySchema.optional(),
});

export const storedStrategyResultSchema: z.ZodType<StrategyResult> = z.object({
  debtSplitPct: z.number(),
  monthlyRepayment: z.number(),
  debtFreeMonth: nullableNumber,
  totalInterest: z.number(),
  investmentGainsAfterTax: z.number(),
  endPortfolio: z.number(),
  endNetWorth: z.number(),
  endDebt: z.number(),
  endInvestments: z.number(),
  endOffset: z.number(),
  endCash: z.number(),
  endGainsTax: z.number(),
  totalMoneyIn: z.number(),
  debtClearableMonth: nullableNumber,
  fullyOffsetMonth: nullableNumber,
  idleOffsetCash: z.object({ amount: z.number(), firstMonth: z.number() }).nullable(),
  capDivertedAmount: z.number(),
  series: z.object({ debt: numberSeriesSchema, portfolio: numberSeriesSchema, netWorth: numberSeriesSchema }),
});

export const storedSimulationSchema: z.ZodType<MonteCarloResult> = z.object({
  simulationCount: z.number(),
  investFirstHigherProbability: z.number(),
  debtFirstHigherProbability: z.number(),
  tieProbability: z.number(),
  samplingMargin: z.number(),
  difference: z.object({ p10: z.number(), p50: z.number(), p90: z.number() }),
  strategies: z
    .array(
      z.object({
        debtSplitPct: z.number(),
        meanEndNetWorth: z.number(),
        p10: numberSeriesSchema,
        p50: numberSeriesSchema,
        p90: numberSeriesSchema,
      }),
    )
    .min(1),
});
