import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const SOURCE_DIRECTORY = path.join(__dirname, '..', 'src');

/** Negated forms match too, so that no reader has to judge a sentence's intent. */
const RECOMMENDATION_PATTERNS = [
  /\bshould(n[’']t)?\b/i,
  /\b(ought to|had better|[’']d better)\b/i,
  /\byou (must|need to) (invest|pay|repay|choose|pick)\b/i,
  /\b(best|worst|better|worse|optimal|ideal|smart(er|est)?|wise(r|st)?)\b/i,
  /\b(wins?|winners?|winning|losers?|beats?)\b/i,
  /\b(recommend\w*|advisable)\b/i,
  /\bwe (suggest|advise)\b/i,
  /\b(right|wrong) (choice|strategy|option|move)\b/i,
];

function isRecommendation(text) {
  return RECOMMENDATION_PATTERNS.some((pattern) => pattern.test(text));
}

/** The text of every string literal, template literal and JSX text node. A substitution becomes a space. */
function extractStrings(fileName, sourceText) {
  const strings = [];
  function visitNode(node) {
    if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) strings.push(node.text);
    if (ts.isTemplateExpression(node)) {
      strings.push([node.head.text, ...node.templateSpans.map((span) => span.literal.text)].join(' '));
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest));
  return strings.map((text) => text.replace(/\s+/g, ' '));
}

describe('the text in src/', () => {
  const entries = ts.sys
    .readDirectory(SOURCE_DIRECTORY, ['.ts', '.tsx'], ['**/*.test.*'])
    .flatMap((filePath) =>
      extractStrings(filePath, readFileSync(filePath, 'utf8')).map((text) => ({
        file: path.relative(SOURCE_DIRECTORY, filePath),
        text,
      })),
    );

  it('is scanned in both the locales and the articles', () => {
    expect(entries.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Pay debt first', 'Offset accounts']),
    );
  });

  it('recommends no strategy', () => {
    expect(entries.filter(({ text }) => isRecommendation(text))).toEqual([]);
  });
});

describe('isRecommendation', () => {
  it.each([
    'You should invest first.',
    'You shouldn’t overpay.',
    'You ought to clear the loan.',
    'You need to pay the loan down.',
    'Best strategy',
    'You are better off investing.',
    'Invest first wins.',
    'Winner',
    'Investing beats repaying.',
    'Recommended: a 50/50 split',
    'We suggest a hybrid.',
    'The optimal split is 60%.',
    'Paying debt first is the right choice.',
  ])('detects "%s"', (text) => {
    expect(isRecommendation(text)).toBe(true);
  });

  it.each(['Invest first has the higher modelled net worth.', 'Hypothetical, not advice.', 'Add a windfall'])(
    'accepts "%s"',
    (text) => {
      expect(isRecommendation(text)).toBe(false);
    },
  );
});

describe('extractStrings', () => {
  it.each([
    ['a string literal', "const text = 'You should invest';"],
    ['a template without substitutions', 'const text = `You should invest`;'],
    ['a template with a substitution', 'const text = `You ${adverb} should invest`;'],
    ['JSX text', 'const element = <Text>You should invest</Text>;'],
    ['a JSX attribute', 'const element = <Button label="You should invest" />;'],
  ])('reads %s', (_kind, sourceText) => {
    expect(extractStrings('sample.tsx', sourceText)).toEqual(['You should invest']);
  });

  it('ignores comments and identifiers', () => {
    expect(extractStrings('sample.ts', '// You should invest\nconst best = 1;')).toEqual([]);
  });
});
