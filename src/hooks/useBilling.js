import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {fetchBilling, submitPurchase} from '../api/billingApi';
import {useServices} from '../services/ServicesContext';
import {ENTITLEMENT_KEY} from './useEntitlement';
import {useCurrentUser, useOrganization} from './useSession';

const BILLING_KEY = ['billing'];
const PLANS_KEY = ['plans'];

export function useBilling() {
  return useQuery({
    queryKey: BILLING_KEY,
    queryFn: ({signal}) => fetchBilling(signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

function removeTrials(plans) {
  return plans.map(plan => ({...plan, trialPeriod: null}));
}

/** A change of plan has no trial, whatever the store account is eligible for. */
export function usePlans({isPlanChange}) {
  const {billing} = useServices();
  return useQuery({
    queryKey: PLANS_KEY,
    queryFn: () => billing.getPlans(),
    select: isPlanChange ? removeTrials : undefined,
    staleTime: 0,
    meta: {persist: true},
  });
}

/** Has the server verify a store purchase. Until then it stays unfinished. */
export function useVerifyPurchase() {
  const queryClient = useQueryClient();
  const organization = useOrganization();
  return useMutation({
    async mutationFn(purchase) {
      const result = await submitPurchase(purchase, organization.id);
      await purchase.finish();
      return result;
    },
    onSuccess(result) {
      queryClient.setQueryData(BILLING_KEY, result);
      queryClient.setQueryData(ENTITLEMENT_KEY, result.entitlement);
      // The tier also decides limits, paused rules and scores.
      queryClient.invalidateQueries();
    },
  });
}

/** The mutation takes a plan id and resolves to the purchase's status. */
export function usePurchasePlan() {
  const {billing} = useServices();
  const user = useCurrentUser();
  const {mutateAsync: verifyPurchase} = useVerifyPurchase();
  return useMutation({
    async mutationFn(planId) {
      const {status, purchase} = await billing.purchase(planId, user.id);
      if (purchase) {
        await verifyPurchase(purchase);
      }
      return status;
    },
  });
}

/** The mutation resolves to the number of purchases that the store account has. */
export function useRestorePurchases() {
  const {billing} = useServices();
  const {mutateAsync: verifyPurchase} = useVerifyPurchase();
  return useMutation({
    async mutationFn() {
      const purchases = await billing.restore();
      await Promise.all(purchases.map(purchase => verifyPurchase(purchase)));
      return purchases.length;
    },
  });
}
