import { ScreenHeader } from '../../components/common/Header';

export function CompareScreen() {
  return <ScreenHeader title="Compare" />;
}
