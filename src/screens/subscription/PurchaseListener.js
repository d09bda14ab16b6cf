import {useEffect} from 'react';

import {useOwnedOrganizations, useVerifyPurchase} from '../../hooks/useBilling';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';

/**
 * Verifies purchases that were interrupted or approved later. The store reports
 * an unfinished purchase to each new listener, so a failure here is retried.
 */
export default function PurchaseListener() {
  const {billing} = useServices();
  const isOwner = useOwnedOrganizations().length > 0;
  const isOnline = useIsOnline();
  const {mutate: verifyPurchase} = useVerifyPurchase();

  useEffect(() => {
    if (isOwner && isOnline) {
      return billing.onEntitlementChange(verifyPurchase);
    }
  }, [billing, isOnline, isOwner, verifyPurchase]);

  return null;
}
