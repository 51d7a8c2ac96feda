import { useState } from 'react';

import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useEntitlement } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { paywallText } from '../../locales/en/paywall';
import { convertToBillingError } from '../../services/billing/types';

/** Buys a product. Success shows in the entitlement store, a failure in a toast, and a cancellation nowhere. */
export function usePurchase() {
  const purchaseProduct = useEntitlement((state) => state.purchaseProduct);
  const showToast = useShowToast();
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);

  const [buyProduct, isBuying] = useSingleFlight(async (productId: string) => {
    try {
      await purchaseProduct(productId);
    } catch (error) {
      const { reason } = convertToBillingError(error);
      if (reason === 'pending') setIsAwaitingApproval(true);
      else if (reason !== 'cancelled') showToast(paywallText.purchaseErrors[reason], 'error');
    }
  });
  return { buyProduct, isBuying, isAwaitingApproval };
}
