import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ScreenScroll} from '../../components';
import {
  usePlans,
  usePurchasePlan,
  useRestorePurchases,
} from '../../hooks/useBilling';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast, showToast} from '../../stores/toastStore';
import BenefitList from './BenefitList';
import PlanList from './PlanList';
import PurchaseBar from './PurchaseBar';
import PurchaseOutcome from './PurchaseOutcome';
import RenewalTerms from './RenewalTerms';
import StatusCard from './StatusCard';
import {STORES} from './stores';

/** False wherever a purchase would charge the user a second time. */
function canPurchase(entitlement, subscription, deviceStore) {
  if (!subscription) {
    return entitlement.tier !== 'premium';
  }
  return (
    subscription.store === deviceStore &&
    ['trial', 'active'].includes(subscription.state)
  );
}

function getDefaultPlanId(subscription) {
  if (!subscription) {
    return 'professional';
  }
  return subscription.covers_organization ? subscription.plan : 'consultancy';
}

export default function OwnerSubscription({
  entitlement,
  subscription,
  requestedFeature,
  onRefresh,
}) {
  const {t} = useTranslation('subscription');
  const {store} = useServices().billing;
  const isOnline = useIsOnline();
  const isPlanChange = Boolean(subscription);
  const plansQuery = usePlans({isPlanChange});
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const [chosenPlanId, setChosenPlanId] = useState(null);

  const hasPlanList = canPurchase(entitlement, subscription, store);
  const currentPlanId = subscription?.plan;
  const selectedPlanId = chosenPlanId ?? getDefaultPlanId(subscription);
  const selectedPlan = plansQuery.data?.find(({id}) => id === selectedPlanId);
  const isBusy = purchase.isPending || restore.isPending;

  // A pending or unverified purchase that completes later leaves no message.
  const {reset: resetPurchase} = purchase;
  useEffect(() => resetPurchase(), [currentPlanId, resetPurchase]);

  async function purchaseSelectedPlan() {
    // PurchaseOutcome shows the error.
    const status = await purchase.mutateAsync(selectedPlanId).catch(() => null);
    if (status === 'purchased') {
      showToast({message: t('outcome.purchased')});
    }
  }

  function restorePurchases() {
    restore.mutate(undefined, {
      onSuccess: purchaseCount =>
        showToast({
          message: t(purchaseCount > 0 ? 'restore.done' : 'restore.empty'),
        }),
      onError: error =>
        error.isAxiosError
          ? showErrorToast(error, 'subscription')
          : showToast({
              message: t('storeUnreachable', {store: STORES[store].name}),
            }),
    });
  }

  return (
    <>
      <ScreenScroll onRefresh={onRefresh}>
        <StatusCard entitlement={entitlement} subscription={subscription} />
        {hasPlanList && (
          <PlanList
            query={plansQuery}
            selectedPlanId={selectedPlanId}
            currentPlanId={currentPlanId}
            disabled={isBusy}
            onSelect={setChosenPlanId}
          />
        )}
        <BenefitList requestedFeature={requestedFeature} />
        <Button
          variant="outline"
          icon="refresh-outline"
          label={t('actions.restore')}
          isBusy={restore.isPending}
          disabled={isBusy || !isOnline}
          onPress={restorePurchases}
        />
        <RenewalTerms store={subscription?.store ?? store} />
      </ScreenScroll>
      <PurchaseOutcome mutation={purchase} />
      {hasPlanList && selectedPlan && selectedPlanId !== currentPlanId && (
        <PurchaseBar
          plan={selectedPlan}
          isPlanChange={isPlanChange}
          isBusy={purchase.isPending || plansQuery.isFetching}
          disabled={isBusy || !isOnline || plansQuery.isError}
          onPress={purchaseSelectedPlan}
        />
      )}
    </>
  );
}
