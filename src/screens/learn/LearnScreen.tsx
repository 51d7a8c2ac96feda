import { ScreenHeader } from '../../components/common/Header';

export function LearnScreen() {
  return <ScreenHeader title="Learn" />;
}
