import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import type { PremiumFeature } from '../../config/plans';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { paywallText } from '../../locales/en/paywall';
import type { Product } from '../../services/billing/types';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PlanCards, PlanCardsPlaceholder } from './PlanCards';
import { StoreStatusCard } from './StoreStatusCard';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

const PERIOD_ORDER: Product['period'][] = ['year', 'month'];

/** The Paywall of a user on the free plan. */
export function PremiumOffer({ feature }: { feature?: PremiumFeature }) {
  const { products, reloadProducts } = useProducts();
  const { buyProduct, isBuying, isAwaitingApproval } = usePurchase();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const plans = PERIOD_ORDER.flatMap((period) => products?.find((plan) => plan.period === period) ?? []);
  const selectedPlan = plans.find((plan) => plan.id === selectedId) ?? plans.at(0);

  function renderPlans() {
    if (!products) return <PlanCardsPlaceholder />;
    if (!selectedPlan) return <StoreStatusCard icon="cloud-offline-outline" {...paywallText.unavailable} />;
    if (isAwaitingApproval) return <StoreStatusCard icon="hourglass-outline" {...paywallText.pending} />;
    return (
      <PlanCards
        products={plans}
        selectedProduct={selectedPlan}
        isDisabled={isBuying}
        onSelect={(plan) => setSelectedId(plan.id)}
      />
    );
  }

  function renderAction() {
    if (!selectedPlan) {
      const label = products ? paywallText.unavailable.action : paywallText.buy;
      return <Button label={label} isDisabled={!products} onPress={reloadProducts} />;
    }
    return (
      <Button
        label={isBuying ? paywallText.buying : paywallText.buyFor(selectedPlan)}
        isLoading={isBuying}
        isDisabled={isAwaitingApproval || isRestoring}
        onPress={() => buyProduct(selectedPlan.id)}
      />
    );
  }

  const footnotes = (
    <>
      <Button
        label={paywallText.restore}
        variant="text"
        isLoading={isRestoring}
        isDisabled={isBuying}
        onPress={restorePurchases}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {paywallText.renewalTerms}
      </AppText>
    </>
  );

  return (
    <PaywallLayout
      subtitle={feature ? paywallText.featureIntroductions[feature] : paywallText.tagline}
      action={renderAction()}
      footnotes={footnotes}
      shortFootnote={paywallText.shortRenewalTerms}
    >
      <BenefitList feature={feature} />
      {renderPlans()}
    </PaywallLayout>
  );
}
