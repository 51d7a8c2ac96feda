import { ScreenHeader } from '../../components/common/Header';

export function LegalScreen() {
  return <ScreenHeader title="Legal" />;
}
