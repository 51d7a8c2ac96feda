import { findBundleProblems } from './bundleSources';

test.each(['/dev/billing.fake.ts', '/test/fixtures/cases.json', '/e2e/flow.ts', '/src/engine/loan.test.ts'])(
  'reports %s',
  (source) => {
    expect(findBundleProblems(['/src/App.tsx', source])).toEqual([expect.stringContaining(source)]);
  },
);

test("accepts a dependency's own dev directory", () => {
  expect(findBundleProblems(['/src/App.tsx', '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('reports a source map in an unexpected path format', () => {
  expect(findBundleProblems(['src/App.tsx', 'dev/billing.fake.ts'])).toHaveLength(1);
});
