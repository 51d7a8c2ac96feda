import { formatter } from '../../test/fixtures/formatter';
import { HELP_TOPICS } from '../config/helpTopics';
import { ARTICLES, findArticleById, getNextArticle } from './articleCatalog';
import { calculateReadingMinutes } from './readingTime';

const sections = ARTICLES.flatMap((article) => article.sections);

it.each(HELP_TOPICS)('has exactly one section for help topic %s', (topic) => {
  expect(sections.filter((section) => section.topics?.includes(topic))).toHaveLength(1);
});

it('follows the last article with the first', () => {
  expect(getNextArticle(ARTICLES.at(-1))).toBe(ARTICLES[0]);
});

describe.each(ARTICLES)('article $id', (article) => {
  it('has an id of its own', () => {
    expect(findArticleById(article.id)).toBe(article);
  });

  it('takes two or three minutes to read', () => {
    expect([2, 3]).toContain(calculateReadingMinutes(article, formatter));
  });

  it('has one worked example', () => {
    expect(article.sections.filter((section) => section.example)).toHaveLength(1);
  });
});
