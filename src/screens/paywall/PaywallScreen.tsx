import { ScreenHeader } from '../../components/common/Header';

export function PaywallScreen() {
  return <ScreenHeader title="Paywall" />;
}
