import { findSyntaxErrorLine } from './syntax';

test.each([
  ['swift', 'func getCount() -> Int {\n  return 1\n}\n'],
  ['kotlin', 'fun getCount(): Int {\n  return 1\n}\n'],
])('accepts valid %s', async (language, source) => {
  expect(await findSyntaxErrorLine(language, source)).toBeNull();
});

test.each([
  ['swift', 'func getCount() -> Int {\n  return max(1, 2))\n}\n'],
  ['kotlin', 'fun getCount(): Int {\n  return max(1, 2))\n}\n'],
])('reports the line of an unbalanced parenthesis in %s', async (language, source) => {
  expect(await findSyntaxErrorLine(language, source)).toBe(2);
});
