import { createFormatter } from './formatter';

const OPTIONS = { decimalSeparator: '.', groupingSeparator: ',', currency: 'AUD', currencyDisplay: 'symbol' };

it.each([
  ['formatMoney', 1058802.95, '$1,058,803'],
  ['formatMoney', -220209.69, '−$220,210'],
  ['formatMoney', -0.4, '$0'],
  ['formatMoney', 12_345_678_901, '$12.35B'],
  ['formatSignedMoney', 49425.03, '+$49,425'],
  ['formatSignedMoney', 0.2, '$0'],
  ['formatCompactMoney', 701_234, '$701k'],
  ['formatCompactMoney', 999_999, '$1M'],
  ['formatCompactMoney', 1_360_000, '$1.36M'],
  ['formatCompactMoney', 12.4, '$12'],
  ['formatSignedCompactMoney', -49425, '−$49.4k'],
  ['formatExactMoney', 1200.5, '$1,200.50'],
  ['formatExactMoney', 1.005, '$1.01'],
  ['formatExactMoney', 999.999, '$1,000.00'],
  ['formatExactMoney', -0.07, '−$0.07'],
  ['formatExactMoney', 1200, '$1,200'],
  ['formatPercent', 7.398, '7.4%'],
  ['formatPercent', -8, '−8%'],
])('%s(%p) is %j', (functionName, value, expectedText) => {
  expect(createFormatter(OPTIONS)[functionName](value)).toBe(expectedText);
});

it.each([
  ['formatMoney', 1058803, '$1.058.803'],
  ['formatCompactMoney', 1_360_000, '$1,36M'],
  ['formatExactMoney', 1200.5, '$1.200,50'],
  ['formatPercent', 5.9, '5,9%'],
])('%s(%p) is %j with a decimal comma', (functionName, value, expectedText) => {
  const formatter = createFormatter({ ...OPTIONS, decimalSeparator: ',', groupingSeparator: '.' });
  expect(formatter[functionName](value)).toBe(expectedText);
});

it.each([
  ['AUD', 'prefixed', 'A$1,234'],
  ['AUD', 'code', 'AUD\u00A01,234'],
  ['CHF', 'symbol', 'CHF\u00A01,234'],
])('displays %s as %s', (currency, currencyDisplay, expectedText) => {
  expect(createFormatter({ ...OPTIONS, currency, currencyDisplay }).formatMoney(1234)).toBe(expectedText);
});
