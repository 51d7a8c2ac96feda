import { ScreenHeader } from '../../components/common/Header';

export function ResultsScreen() {
  return <ScreenHeader title="Results" />;
}
