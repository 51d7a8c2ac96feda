import type { Formatter } from '../utils/formatter';
import type { Article, WorkedExample } from './types';

const WORDS_PER_MINUTE = 200;

function listExampleText(example: WorkedExample, formatter: Formatter): string[] {
  const figureLabels = Object.values(example.figures).map((figure) => figure.label);
  return [example.describeInputs(formatter), example.chartCaption, ...figureLabels, example.conclusion];
}

/** Counts the prose and the example's text, without running the example. */
function countWords(article: Article, formatter: Formatter): number {
  const sectionText = article.sections.flatMap(({ heading, paragraphs, points = [], example }) => [
    heading,
    ...paragraphs,
    ...points,
    ...(example ? listExampleText(example, formatter) : []),
  ]);
  return [article.headline, article.introduction, ...sectionText].join(' ').split(' ').length;
}

export function calculateReadingMinutes(article: Article, formatter: Formatter): number {
  return Math.round(countWords(article, formatter) / WORDS_PER_MINUTE);
}
