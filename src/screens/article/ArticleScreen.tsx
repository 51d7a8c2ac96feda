import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/Header';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { findArticleById, findArticleByTopic } from '../../content/articleCatalog';
import { findRegionByArticleId } from '../../content/regionGuides';
import { commonText } from '../../locales/en/common';
import { learnText } from '../../locales/en/learn';
import type { ScreenProps } from '../../navigation/types';
import { ArticlePage } from './ArticlePage';
import { RegionPage } from './RegionPage';

export function ArticleScreen({ route: { params }, navigation }: ScreenProps<'Article'>) {
  const topic = 'topic' in params ? params.topic : undefined;
  const article = 'topic' in params ? findArticleByTopic(params.topic) : findArticleById(params.articleId);
  if (article) return <ArticlePage key={topic ?? article.id} article={article} topic={topic} />;

  const region = 'articleId' in params ? findRegionByArticleId(params.articleId) : undefined;
  if (region) return <RegionPage region={region} />;

  return (
    <Screen>
      <ScreenHeader title={learnText.title} />
      <ScrollBody isCentered>
        <EmptyState
          icon="book-outline"
          {...learnText.missingArticle}
          action={{ label: commonText.close, onPress: navigation.goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
