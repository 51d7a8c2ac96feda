import { paywallText } from '../locales/en/paywall';
import { convertToBillingError } from '../services/billing/types';
import { useSingleFlight } from './useSingleFlight';
import { useEntitlement } from './useStores';
import { useShowToast } from './useToast';

/** Restores purchases and reports the outcome in a toast. A cancelled store prompt is silent. */
export function useRestorePurchases() {
  const requestRestore = useEntitlement((state) => state.restorePurchases);
  const showToast = useShowToast();

  const [restorePurchases, isRestoring] = useSingleFlight(async () => {
    try {
      if ((await requestRestore()) === 'premium') showToast(paywallText.activated, 'success');
      else showToast(paywallText.nothingToRestore);
    } catch (error) {
      if (convertToBillingError(error).reason !== 'cancelled') showToast(paywallText.restoreFailed, 'error');
    }
  });
  return { restorePurchases, isRestoring };
}
