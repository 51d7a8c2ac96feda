export const resultsText = {
  title: 'Results',
  edit: 'Edit scenario',
  tabs: { label: 'Result views', deterministic: 'Deterministic', uncertainty: 'Uncertainty' },
  addSpareCash: 'Add spare cash',
  currentLaw: {
    use: 'Use it',
    tie: 'a tie',
    nowHigher: (name: string) => `, with ${name} higher`,
  },
  chart: {
    modeLabel: 'Chart',
    hybridLabel: 'Hybrid shown in the chart',
    summary: (modeName: string, endMonth: string, endValues: string[]) =>
      `${modeName} chart. In ${endMonth}: ${endValues.join('; ')}.`,
  },
  trial: {
    sliderLabel: 'Try another return',
    hint: 'Drag to try another return',
    entered: (rate: string) => `You entered ${rate}`,
    trying: (rate: string) => `Trying ${rate}`,
    title: (rate: string) => `Trial at ${rate}, not saved`,
    higher: (name: string, amount: string) => `${name} ends ${amount} higher`,
    single: (amount: string) => `Net worth ${amount}`,
    tie: 'The strategies tie',
    keep: 'Keep',
    reset: 'Reset',
    savedReturn: (rate: string) => `These pages and exports use your saved ${rate} return, not the trial.`,
  },
  card: {
    netWorthCaption: (endMonth: string) => `Net worth in ${endMonth}, excluding your home`,
    todaysNetWorthCaption: 'Final net worth in today’s money, excluding your home',
    interestAsPaid: 'Interest, as paid',
  },
  totalsStayAsPaid: 'Balances are in today’s money. Totals of interest and gains stay as paid.',
  lockedSplits: (count: number) => ({
    title: count === 1 ? '1 more split is locked' : `${count} more splits are locked`,
    detail: 'Still saved. Premium shows every split.',
  }),
  singleStrategy: { title: 'Only one strategy is on', detail: 'Turn on another to compare them.' },
  basis: {
    title: 'How to read this',
    sameMoney: (repayment: string, surplus: string) =>
      `Every strategy uses the same amount each month: the repayment plus your spare cash, starting at ${repayment} plus ${surplus}. It continues after the loan ends, and is then all invested.`,
    taxSaved:
      'Tax saved on interest is added to your spare cash. A strategy that pays more interest saves more tax, so that part differs.',
    rateChange: (month: string, rate: string, repayment: string) =>
      `From ${month} the loan rate is ${rate}, and the repayment ${repayment} a month.`,
    laterRateChanges: 'Later changes are under Assumptions used.',
    steadyReturn: (rate: string) =>
      `The figures assume a steady ${rate} return every year. Real returns vary, and can be negative.`,
  },
  links: {
    splits: 'Compare splits',
    sensitivity: 'What if returns or tax differ?',
    schedule: 'Year by year',
    assumptions: 'Assumptions used',
  },
};

export const strategyNoteText = {
  savings: (interest: string, duration: string) =>
    `Saves ${interest} of interest and ${duration} against minimum repayments alone.`,
  interestSavings: (interest: string) => `Saves ${interest} of interest against minimum repayments alone.`,
  timeSavings: (duration: string) => `Saves ${duration} against minimum repayments alone.`,
  noSavings: 'Saves no interest or time against minimum repayments alone.',
  noInterestSavings: 'Saves no interest against minimum repayments alone.',
  savingsHorizon: (endMonth: string) => `Interest is counted to ${endMonth}.`,
  clearable: (month: string) => `Portfolio could clear the loan in ${month}.`,
  remainingDebt: (amount: string, endMonth: string) => `${amount} is still owed in ${endMonth}.`,
  negativeNetWorth: 'Net worth is below zero because that is more than the portfolio.',
  portfolioParts: (investments: string, offset: string, cash: string) =>
    `Portfolio: ${investments} in investments, ${offset} in offset and ${cash} in cash.`,
  fullyOffset: (month: string) => `The loan is fully offset from ${month}.`,
  releasedOffsetInvested: 'Offset money that it no longer needs is invested.',
  idleCash: (amount: string, month: string) =>
    `From ${month}, spare offset money sits idle as cash, reaching ${amount}.`,
  idleCashEffect: 'That counts against paying debt first.',
  capDiverted: (amount: string) => `${amount} was invested instead, because of the overpayment limit.`,
};

export const interestAndGainsText = {
  title: 'Interest and gains',
  subjects: { debtFirst: 'Paying debt first', investFirst: 'Investing first' },
  savesInterest: (subject: string, amount: string) => `${subject} saves ${amount} of interest.`,
  sameInterest: 'The interest is the same either way.',
  addsGains: (subject: string, amount: string) => `${subject} adds ${amount} of gains after tax.`,
  losesMore: (subject: string, amount: string) => `${subject} loses ${amount} more on investments.`,
  alsoAddsGains: (amount: string) => `It also adds ${amount} of gains after tax.`,
  sameGains: 'The investments return the same amount.',
  singleWithGains: (subject: string, interest: string, gains: string) =>
    `${subject} costs ${interest} in interest and makes ${gains} of gains after tax.`,
  singleWithLosses: (subject: string, interest: string, losses: string) =>
    `${subject} costs ${interest} in interest and loses ${losses} on investments.`,
  beforeDeduction: 'Interest is shown before its tax deduction.',
  nothingToShow: 'No interest is paid and no gains are made.',
  amounts: (interest: string, gains: string, isLoss: boolean) =>
    `${interest} interest, ${gains} ${isLoss ? 'losses' : 'gains'}`,
  legend: {
    interest: 'Grey: interest paid.',
    gains: 'Colour: investment gains after tax.',
    staleBars: 'First: interest paid. Second: investment gains or losses.',
    losses: 'Outline: investment losses.',
  },
};
