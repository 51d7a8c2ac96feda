const SCENARIO_KEY = 'scenarioId TEXT NOT NULL REFERENCES scenario (id) ON DELETE CASCADE';

/**
 * The statements at index `n` migrate `user_version` from `n` to `n + 1`.
 * Append only: a released migration never changes.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE scenario (
      id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, region TEXT NOT NULL, currency TEXT NOT NULL,
      createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, startYearMonth TEXT NOT NULL,
      horizonYears INTEGER NOT NULL, inflationPct REAL NOT NULL)`,
    `CREATE TABLE loan (
      ${SCENARIO_KEY} PRIMARY KEY, balance REAL NOT NULL, annualRatePct REAL NOT NULL,
      termMonths INTEGER NOT NULL, frequency TEXT NOT NULL, offsetBalance REAL NOT NULL,
      interestDeductible INTEGER NOT NULL, acceleratedRepayment INTEGER NOT NULL, compounding TEXT NOT NULL,
      extraPaymentTarget TEXT NOT NULL, releasedOffsetTarget TEXT NOT NULL,
      rateChanges TEXT NOT NULL, overpaymentCap TEXT)`,
    `CREATE TABLE cashFlow (
      ${SCENARIO_KEY} PRIMARY KEY, monthlySurplus REAL NOT NULL, surplusGrowthPct REAL NOT NULL)`,
    `CREATE TABLE lumpSum (
      id TEXT PRIMARY KEY NOT NULL, ${SCENARIO_KEY}, position INTEGER NOT NULL,
      date TEXT NOT NULL, amount REAL NOT NULL, target TEXT NOT NULL, UNIQUE (scenarioId, position))`,
    `CREATE TABLE investmentAssumption (
      ${SCENARIO_KEY} PRIMARY KEY, expectedReturnPct REAL NOT NULL, volatilityPct REAL NOT NULL,
      incomeYieldPct REAL NOT NULL, feePct REAL NOT NULL, accountType TEXT NOT NULL,
      reinvestIncome INTEGER NOT NULL)`,
    `CREATE TABLE taxProfile (
      ${SCENARIO_KEY} PRIMARY KEY, bandId TEXT, marginalRatePct REAL NOT NULL, creditedSharePct REAL NOT NULL,
      capitalGainsMode TEXT NOT NULL, incomeTaxable INTEGER NOT NULL,
      dividendCreditOverridePct REAL, capitalGainsRateOverridePct REAL)`,
    `CREATE TABLE strategyConfig (
      ${SCENARIO_KEY} PRIMARY KEY, debtFirst INTEGER NOT NULL, investFirst INTEGER NOT NULL,
      hybridSplitsPct TEXT NOT NULL)`,
    `CREATE TABLE run (
      ${SCENARIO_KEY}, kind TEXT NOT NULL, runAt TEXT NOT NULL, inputsHash TEXT NOT NULL,
      modelVersion INTEGER NOT NULL, isStale INTEGER NOT NULL, summary TEXT NOT NULL,
      content TEXT NOT NULL, inputs TEXT NOT NULL, PRIMARY KEY (scenarioId, kind))`,
    `CREATE TABLE runResult (
      id TEXT PRIMARY KEY NOT NULL, scenarioId TEXT NOT NULL, kind TEXT NOT NULL, debtSplitPct INTEGER NOT NULL,
      sims INTEGER, debtFreeMonth INTEGER, totalInterest REAL, endPortfolio REAL, endNetWorth REAL NOT NULL,
      p10 REAL, p50 REAL, p90 REAL, otherTotals TEXT, series TEXT NOT NULL,
      UNIQUE (scenarioId, kind, debtSplitPct),
      FOREIGN KEY (scenarioId, kind) REFERENCES run (scenarioId, kind) ON DELETE CASCADE)`,
    `CREATE TABLE appState (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)`,
  ],
];
