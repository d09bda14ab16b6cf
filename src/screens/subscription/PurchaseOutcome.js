import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {getErrorMessage} from '../../utils/errors';
import {isRefusal} from '../../utils/refusals';

function describeError(t, error) {
  if (!error.isAxiosError) {
    return t('outcome.failed');
  }
  // The store has charged by now, so the user must not buy again.
  return isRefusal(error)
    ? getErrorMessage(error, 'subscription')
    : t('outcome.unverified');
}

/** Explains a purchase that did not end in a subscription. */
export default function PurchaseOutcome({mutation: {data: status, error}}) {
  const {t} = useTranslation('subscription');
  if (error) {
    return <Banner isStrip tone="error" message={describeError(t, error)} />;
  }
  return (
    status === 'cancelled' && (
      <Banner isStrip message={t('outcome.cancelled')} />
    )
  );
}
