import { ScreenHeader } from '../../components/common/Header';

export function DisclaimerScreen() {
  return <ScreenHeader title="Disclaimer" />;
}
