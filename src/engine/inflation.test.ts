import { convertToTodaysMoney } from '.';

test.each([
  { amount: 100, inflationPct: 10, monthIndex: 0 },
  { amount: 110, inflationPct: 21, monthIndex: 6 },
  { amount: 121, inflationPct: 10, monthIndex: 24 },
  { amount: 95, inflationPct: -5, monthIndex: 12 },
])(
  "$amount in month $monthIndex at $inflationPct percent is 100 in today's money",
  ({ amount, inflationPct, monthIndex }) => {
    expect(convertToTodaysMoney(amount, inflationPct, monthIndex)).toBeCloseTo(100, 9);
  },
);
