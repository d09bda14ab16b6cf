import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ScreenScroll} from '../../components';
import {
  useOwnedOrganizations,
  usePlans,
  usePurchasePlan,
  useRestorePurchases,
  useSavePurchaseIntent,
} from '../../hooks/useBilling';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOrganization} from '../../hooks/useSession';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast, showToast} from '../../stores/toastStore';
import BenefitList from './BenefitList';
import OrganizationChoiceSheet from './OrganizationChoiceSheet';
import PendingPurchaseBanner from './PendingPurchaseBanner';
import PlanList from './PlanList';
import PurchaseBar from './PurchaseBar';
import PurchaseOutcome from './PurchaseOutcome';
import RenewalTerms from './RenewalTerms';
import StatusCard from './StatusCard';
import {STORES} from './stores';

/** False wherever a purchase would be a second charge for the same access. */
function canPurchase(
  {entitlement, payers, pending_purchase},
  subscription,
  deviceStore,
) {
  if (pending_purchase) {
    return false;
  }
  if (!subscription) {
    return entitlement.tier !== 'premium' && payers.length === 0;
  }
  return (
    subscription.store === deviceStore &&
    ['trial', 'active'].includes(subscription.state)
  );
}

function getDefaultPlanId(subscription, payers) {
  if (!subscription) {
    return 'professional';
  }
  return payers.length > 0 ? subscription.plan : 'consultancy';
}

export default function OwnerSubscription({
  billing,
  requestedFeature,
  onRefresh,
}) {
  const {t} = useTranslation('subscription');
  const {store} = useServices().billing;
  const organization = useOrganization();
  const ownedOrganizations = useOwnedOrganizations();
  const isOnline = useIsOnline();
  const {entitlement, payers} = billing;
  const subscription =
    billing.subscription?.state === 'ended' ? null : billing.subscription;
  const isPlanChange = Boolean(subscription);
  const plansQuery = usePlans({isPlanChange});
  const intentSave = useSavePurchaseIntent();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const downgradeSheet = useDisclosure();
  const [chosenPlanId, setChosenPlanId] = useState(null);

  const hasPlanList = canPurchase(billing, subscription, store);
  const currentPlanId = subscription?.plan;
  const selectedPlanId = chosenPlanId ?? getDefaultPlanId(subscription, payers);
  const selectedPlan = plansQuery.data?.find(({id}) => id === selectedPlanId);
  const needsChoice =
    currentPlanId === 'consultancy' && ownedOrganizations.length > 1;
  const isPurchasing = intentSave.isPending || purchase.isPending;
  const isBusy = isPurchasing || restore.isPending;

  // An unverified purchase that completes later leaves no message.
  const {reset: resetPurchase} = purchase;
  useEffect(() => resetPurchase(), [currentPlanId, resetPurchase]);

  async function startPurchase(intent, name) {
    // PurchaseOutcome shows the error.
    const status = await purchase.mutateAsync(intent).catch(() => null);
    if (status && status !== 'cancelled') {
      showToast({message: t(`outcome.${status}`, {name})});
    }
  }

  function purchasePlanFor({id, legal_name: name}) {
    const intent = {plan: selectedPlanId, org_id: id};
    intentSave.mutate(intent, {
      onSuccess: () => startPurchase(intent, name),
      onError: error => showErrorToast(error, 'subscription'),
    });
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
        {billing.pending_purchase && (
          <PendingPurchaseBanner purchase={billing.pending_purchase} />
        )}
        <StatusCard
          entitlement={entitlement}
          subscription={subscription}
          payer={subscription?.covers_organization ? null : payers[0]}
        />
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
          isBusy={isPurchasing || plansQuery.isFetching}
          disabled={isBusy || !isOnline || plansQuery.isError}
          onPress={
            needsChoice
              ? downgradeSheet.open
              : () => purchasePlanFor(organization)
          }
        />
      )}
      {downgradeSheet.isOpen && (
        <OrganizationChoiceSheet
          title={t('downgrade.title')}
          message={t('downgrade.message')}
          organizations={ownedOrganizations}
          onSelect={purchasePlanFor}
          onClose={downgradeSheet.close}
        />
      )}
    </>
  );
}
