import {useTranslation} from 'react-i18next';

import {Banner, ConfirmDialog} from '../../components';
import {useBilling} from '../../hooks/useBilling';
import {useCurrentUser} from '../../hooks/useSession';

/**
 * Confirms that `member` leaves the organization or its role, and warns when
 * that ends the organization's plan.
 */
export default function OwnerExitDialog({member, ...dialogProps}) {
  const {t} = useTranslation('subscription');
  const isCurrentUser = useCurrentUser().id === member.user_id;
  const isOwner = member.role === 'owner' && Boolean(member.user_id);
  const {data: billing, isFetching} = useBilling({isEnabled: isOwner});
  const endsPlan = isOwner && billing?.sole_payer_id === member.user_id;
  return (
    <ConfirmDialog isOpen isLoading={isFetching} {...dialogProps}>
      {endsPlan && (
        <Banner
          tone="warning"
          title={t('payerExit.title')}
          message={t(isCurrentUser ? 'payerExit.self' : 'payerExit.other', {
            name: member.name,
          })}
        />
      )}
    </ConfirmDialog>
  );
}
