import { createInputs } from '../../test/fixtures/modelCases';
import { MODEL_VERSION, serializeInputs } from '.';

const inputs = createInputs({
  loan: {
    rateChanges: [
      { effectiveYearMonth: '2029-01', annualRatePct: 5 },
      { effectiveYearMonth: '2031-01', annualRatePct: 7 },
    ],
    overpaymentCap: { kind: 'percent', annualLimit: 10, endYearMonth: '2029-01' },
  },
  lumpSums: [
    { date: '2028-01-01', amount: 100, target: 'debt' },
    { date: '2028-01-01', amount: 200, target: 'debt' },
    { date: '2028-01-01', amount: 100, target: 'invest' },
    { date: '2030-01-01', amount: 100, target: 'debt' },
  ],
});

/** A deep copy of `inputs` with `transform` applied to every nested value. */
function transformInputs(transform) {
  return JSON.parse(JSON.stringify(inputs), (_, value) => transform(value));
}

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isLeaf(value) {
  return typeof value !== 'object' || value === null;
}

test.each([
  ['key order', (value) => (isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value)],
  ['unknown keys', (value) => (isRecord(value) ? { id: 'a1', ...value } : value)],
  ['list order', (value) => (Array.isArray(value) ? value.reverse() : value)],
])('ignores %s', (_, transform) => {
  expect(serializeInputs(transformInputs(transform))).toBe(serializeInputs(inputs));
});

test('changes when any single value changes', () => {
  const leaves = [];
  transformInputs((value) => (isLeaf(value) ? leaves.push(value) : value));

  const serializations = leaves.map((_, changedIndex) => {
    let leafIndex = 0;
    return serializeInputs(
      transformInputs((value) => (isLeaf(value) && leafIndex++ === changedIndex ? 999 : value)),
    );
  });

  expect(new Set([serializeInputs(inputs), ...serializations]).size).toBe(leaves.length + 1);
});

test('includes the model version', () => {
  expect(JSON.parse(serializeInputs(inputs)).modelVersion).toBe(MODEL_VERSION);
});

test("leaves the caller's lists in their order", () => {
  const lumpSums = [...inputs.lumpSums].reverse();

  serializeInputs({ ...inputs, lumpSums });

  expect(lumpSums[0].date).toBe('2030-01-01');
});
