import { Button } from '../../components/common/Button';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useShowToast } from '../../hooks/useToast';
import { paywallText } from '../../locales/en/paywall';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { StoreStatusCard } from './StoreStatusCard';

/** The Paywall of a subscriber. */
export function SubscriptionStatus() {
  const { billing } = useServices();
  const showToast = useShowToast();
  const text = paywallText.subscribed;
  const [openManagement, isOpening] = useSingleFlight(() =>
    billing.openSubscriptionManagement().catch(() => showToast(text.manageFailed, 'error')),
  );

  return (
    <PaywallLayout
      subtitle={text.tagline}
      action={<Button label={text.manage} isLoading={isOpening} onPress={openManagement} />}
    >
      <BenefitList />
      <StoreStatusCard icon="card-outline" title={text.manageTitle} body={text.manageHint} />
    </PaywallLayout>
  );
}
