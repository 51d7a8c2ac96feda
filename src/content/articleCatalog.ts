import type { HelpTopic } from '../config/helpTopics';
import { accessArticle } from './articles/access';
import { appGuideArticle } from './articles/appGuide';
import { assumptionsArticle } from './articles/assumptions';
import { compoundingArticle } from './articles/compounding';
import { fixedRatesArticle } from './articles/fixedRates';
import { historyReplayArticle } from './articles/historyReplay';
import { incomeYieldArticle } from './articles/incomeYield';
import { inflationArticle } from './articles/inflation';
import { loansArticle } from './articles/loans';
import { lumpSumsArticle } from './articles/lumpSums';
import { monteCarloArticle } from './articles/monteCarlo';
import { offsetAccountsArticle } from './articles/offsetAccounts';
import { professionalArticle } from './articles/professional';
import { strategiesArticle } from './articles/strategies';
import { taxDragArticle } from './articles/taxDrag';
import type { Article } from './types';

export const FEATURED_ARTICLE = strategiesArticle;

export const ARTICLE_GROUPS: { title: string; articles: Article[] }[] = [
  { title: 'Your loan', articles: [loansArticle, lumpSumsArticle, offsetAccountsArticle, fixedRatesArticle] },
  {
    title: 'Investing',
    articles: [compoundingArticle, incomeYieldArticle, taxDragArticle, inflationArticle],
  },
  { title: 'Risk', articles: [monteCarloArticle, historyReplayArticle, accessArticle] },
  { title: 'Using your results', articles: [assumptionsArticle, appGuideArticle, professionalArticle] },
];

/** In reading order. */
export const ARTICLES = [FEATURED_ARTICLE, ...ARTICLE_GROUPS.flatMap((group) => group.articles)];

export function findArticleById(articleId: string): Article | undefined {
  return ARTICLES.find((article) => article.id === articleId);
}

export function findArticleByTopic(topic: HelpTopic): Article | undefined {
  return ARTICLES.find((article) => article.sections.some((section) => section.topics?.includes(topic)));
}

/** The last article is followed by the first. */
export function getNextArticle(article: Article): Article {
  return ARTICLES[(ARTICLES.indexOf(article) + 1) % ARTICLES.length];
}
