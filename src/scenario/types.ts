import type { Region } from '../config/regions';
import type {
  BalanceSeries,
  CapitalGainsMode,
  MonteCarloResult,
  ProjectionTotals,
  ScenarioInputs,
} from '../engine';

/** What the user chose. `deriveTaxInputs` turns it into the engine's rates. */
export type TaxSettings = {
  /** null when the marginal rate was typed. */
  bandId: string | null;
  marginalRatePct: number;
  /** The franked (AU) or imputed (NZ) share of dividends. */
  creditedSharePct: number;
  capitalGainsMode: CapitalGainsMode;
  incomeTaxable: boolean;
  dividendCreditOverridePct: number | null;
  capitalGainsRateOverridePct: number | null;
};

/** `hybridSplitsPct` is in the order added: the free plan uses the first and locks the rest. */
export type StrategyConfig = { debtFirst: boolean; investFirst: boolean; hybridSplitsPct: number[] };

/** Everything that the user enters. */
export type ScenarioContent = Omit<ScenarioInputs, 'tax'> & {
  name: string;
  region: Region;
  currency: string;
  tax: TaxSettings;
  strategies: StrategyConfig;
};

export type Scenario = { id: string; createdAt: string; updatedAt: string; content: ScenarioContent };

/** The stored part of a `Projection`. Monthly flows are recomputed from the run's inputs. */
export type StrategyResult = ProjectionTotals & { series: BalanceSeries };

/** A run keeps what produced it, so stale figures show their own dates and currency. */
export type RunSource = {
  runAt: string;
  inputsHash: string;
  content: ScenarioContent;
  inputs: ScenarioInputs;
};

/** `strategies` holds every configured split, locked ones included, by descending split. */
export type DeterministicRun = RunSource & { strategies: StrategyResult[] };
export type SimulationRun = RunSource & { result: MonteCarloResult };

export type ScenarioDetail = Scenario & {
  inputs: ScenarioInputs;
  inputsHash: string;
  run: DeterministicRun | null;
  simulation: SimulationRun | null;
};

export type Headline =
  | { kind: 'difference'; amount: number; higherSplitPct: number; lowerSplitPct: number }
  | { kind: 'tie' }
  | { kind: 'single'; amount: number; debtSplitPct: number };

export type HeadlineSummary = { headline: Headline; points: number[] };

/** `freePlan` is present when the headline uses a hybrid that the free plan locks. */
export type RunSummary = HeadlineSummary & { currency: string; freePlan?: HeadlineSummary };

/** What the list shows. It holds no monthly series. */
export type ScenarioSummary = {
  id: string;
  name: string;
  region: Region;
  updatedAt: string;
  run: (RunSummary & { runAt: string; isStale: boolean }) | null;
};

/** The editor's unsaved state. `scenarioId` is not in the database yet when the scenario is new. */
export type EditorDraft = { scenarioId: string; formValues: unknown };
