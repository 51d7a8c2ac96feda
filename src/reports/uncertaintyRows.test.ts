import { formatter } from '../../test/fixtures/formatter';
import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { deriveScenarioInputs } from '../scenario/inputs';
import { createMoneyBasis } from './moneyBasis';
import {
  createPercentileTable,
  createTailRows,
  createUncertaintyHeadline,
  formatShare,
} from './uncertaintyRows';

const nominalBasis = createMoneyBasis(deriveScenarioInputs(familyHome), false);

function createRun(resultOverrides, content = familyHome) {
  const result = {
    simulationCount: 1000,
    strategies: [100, 50, 30, 0].map((debtSplitPct) => ({
      debtSplitPct,
      p10: [1000],
      p50: [2000],
      p90: [3000],
    })),
    investFirstHigherProbability: 0.452,
    tieProbability: 0,
    samplingMargin: 0.031,
    difference: { p10: -200, p50: -10, p90: 400 },
    ...resultOverrides,
  };
  return { content, inputs: deriveScenarioInputs(content), result };
}

describe('formatShare', () => {
  it.each([
    [0, '0%'],
    [0.0002, '<1%'],
    [0.452, '45%'],
    [0.9998, '>99%'],
    [1, '100%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(formatShare(fraction, formatter)).toBe(expected);
  });
});

describe('createUncertaintyHeadline', () => {
  it('gives the share with its sampling margin', () => {
    expect(createUncertaintyHeadline(createRun({}), formatter)).toMatchObject({
      figure: '45%',
      note: 'Sampling margin: ±3.1 percentage points.',
    });
  });

  it('describes a tie on every path as a tie, and not as 0%', () => {
    const run = createRun({ investFirstHigherProbability: 0, tieProbability: 1 });
    expect(createUncertaintyHeadline(run, formatter).figure).toBe('A tie');
  });

  it('states the share of ties when only some paths tie', () => {
    const { note } = createUncertaintyHeadline(createRun({ tieProbability: 0.12 }), formatter);
    expect(note).toContain('12% end in a tie.');
  });

  it('gives no sampling margin at zero volatility', () => {
    const run = createRun({}, createContent({ investment: { volatilityPct: 0 } }));
    expect(createUncertaintyHeadline(run, formatter).note).toBe(
      'Volatility is 0%, so every simulation is the same.',
    );
  });
});

describe('createPercentileTable', () => {
  it('leaves out locked hybrids', () => {
    const run = createRun({}, createContent({ strategies: { hybridSplitsPct: [30, 50] } }));
    const { rows } = createPercentileTable(run, nominalBasis, formatter.formatMoney, 1);
    expect(rows.map(({ debtSplitPct }) => debtSplitPct)).toEqual([100, 30, 0]);
  });

  it('divides by 1.025^25 = 1.854 in today’s money', () => {
    const run = createRun({});
    const { rows } = createPercentileTable(run, createMoneyBasis(run.inputs, true), formatter.formatMoney, 1);
    expect(rows[0].cells).toEqual(['Pay debt first', '$539', '$1,079', '$1,618']);
  });
});

describe('createTailRows', () => {
  it.each([
    [-200, 400, 'at least $200 behind', 'at least $400 ahead'],
    [100, 400, 'no more than $100 ahead', 'at least $400 ahead'],
    [-400, -100, 'at least $400 behind', 'no more than $100 behind'],
    [0, 400, 'level with pay debt first, or behind', 'at least $400 ahead'],
  ])('bounds each tail from the correct side for p10 %d and p90 %d', (p10, p90, lowest, highest) => {
    const rows = createTailRows(createRun({ difference: { p10, p90 } }), nominalBasis, formatter);
    expect(rows.map(({ sentence }) => sentence)).toEqual([
      expect.stringContaining(lowest),
      expect.stringContaining(highest),
    ]);
  });

  it('is empty when every path has the same difference', () => {
    expect(createTailRows(createRun({ difference: { p10: 50, p90: 50 } }), nominalBasis, formatter)).toEqual(
      [],
    );
  });
});
