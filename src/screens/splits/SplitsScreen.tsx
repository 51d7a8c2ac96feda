import { ScreenHeader } from '../../components/common/Header';

export function SplitsScreen() {
  return <ScreenHeader title="Splits" />;
}
