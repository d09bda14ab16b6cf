import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {useDismissPendingPurchase} from '../../hooks/useBilling';
import {showErrorToast} from '../../stores/toastStore';

/** It can be dismissed, because a store does not report a declined payment. */
export default function PendingPurchaseBanner({
  purchase: {plan, organization},
}) {
  const {t} = useTranslation('subscription');
  const dismissal = useDismissPendingPurchase();

  function dismissPurchase() {
    dismissal.mutate(undefined, {onError: error => showErrorToast(error)});
  }

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('pending.title')}
      message={t('pending.message', {
        plan: t(`plans.${plan}.name`),
        name: organization.legal_name,
      })}
      actionLabel={t('pending.dismiss')}
      onAction={dismissPurchase}
    />
  );
}
