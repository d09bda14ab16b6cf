import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  chooseCoveredOrganizations,
  dismissPendingPurchase,
  fetchBilling,
  savePurchaseIntent,
  submitPurchase,
} from '../api/billingApi';
import {BILLING_KEY, ENTITLEMENT_KEY, PLANS_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
import {useCurrentUser, useOrganization, useOrganizations} from './useSession';

export function useBilling({isEnabled = true} = {}) {
  return useQuery({
    enabled: isEnabled,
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

/** The organizations that the user's plan can cover. */
export function useOwnedOrganizations() {
  return useOrganizations().filter(({role}) => role === 'owner');
}

/** A mutation that resolves to the billing state of an organization. */
function useBillingMutation(mutationFn) {
  const queryClient = useQueryClient();
  const organizationId = useOrganization().id;
  return useMutation({
    mutationFn,
    onSuccess(billing) {
      if (billing.entitlement.org_id === organizationId) {
        queryClient.setQueryData(BILLING_KEY, billing);
        queryClient.setQueryData(ENTITLEMENT_KEY, billing.entitlement);
      }
      // The tier also decides limits, paused rules and scores.
      queryClient.invalidateQueries();
    },
  });
}

/** Has the server verify a store purchase. Until then it stays unfinished. */
export function useVerifyPurchase() {
  const organization = useOrganization();
  const [firstOwned] = useOwnedOrganizations();
  return useBillingMutation(async purchase => {
    // The route is for Owners. The saved intent decides what the plan covers.
    const {id} = organization.role === 'owner' ? organization : firstOwned;
    const billing = await submitPurchase(purchase, id);
    await purchase.finish();
    return billing;
  });
}

export function useChooseCoveredOrganizations() {
  return useBillingMutation(chooseCoveredOrganizations);
}

function useIntentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: billing => queryClient.setQueryData(BILLING_KEY, billing),
    // A refusal means that the plan has changed since the screen loaded.
    onError: () => queryClient.invalidateQueries({queryKey: BILLING_KEY}),
  });
}

export function useSavePurchaseIntent() {
  return useIntentMutation(savePurchaseIntent);
}

export function useDismissPendingPurchase() {
  return useIntentMutation(dismissPendingPurchase);
}

/**
 * The mutation takes a saved intent, and resolves to the store's status, or to
 * 'scheduled' for a change of plan that waits for the renewal.
 */
export function usePurchasePlan() {
  const {billing} = useServices();
  const user = useCurrentUser();
  const {mutateAsync: saveIntent} = useSavePurchaseIntent();
  const {mutateAsync: verifyPurchase} = useVerifyPurchase();
  return useMutation({
    async mutationFn(intent) {
      const {status, purchase} = await billing.purchase(intent.plan, user.id);
      if (status === 'pending') {
        // A failure loses only the banner: the organization is already saved.
        await saveIntent({...intent, is_pending: true}).catch(() => null);
      }
      if (!purchase) {
        return status;
      }
      const {subscription} = await verifyPurchase(purchase);
      return subscription.plan === intent.plan ? status : 'scheduled';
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
