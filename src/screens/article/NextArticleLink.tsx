import { StackActions, useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../components/common/Rows';
import type { Article } from '../../content/types';
import { learnText } from '../../locales/en/learn';

/** Replaces the current route, so that Back still returns to the screen that opened the first article. */
export function NextArticleLink({ article }: { article: Article }) {
  const navigation = useNavigation();
  return (
    <RowGroup title={learnText.nextArticle}>
      <ListRow
        icon={article.icon}
        title={article.title}
        detail={article.headline}
        onPress={() => navigation.dispatch(StackActions.replace('Article', { articleId: article.id }))}
      />
    </RowGroup>
  );
}
