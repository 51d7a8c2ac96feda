import { ScreenHeader } from '../../components/common/Header';

export function ArticleScreen() {
  return <ScreenHeader title="Article" />;
}
