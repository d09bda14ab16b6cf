import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useRequestVerificationLink} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useSession';
import {showErrorToast, showToast} from '../../stores/toastStore';

export default function VerificationBanner() {
  const {t} = useTranslation('auth');
  const {email, is_email_verified: isVerified} = useCurrentUser();
  const request = useRequestVerificationLink();

  function resendLink() {
    if (!request.isPending) {
      request.mutate(undefined, {
        onSuccess: () => showToast({message: t('verification.resent')}),
        onError: error => showErrorToast(error),
      });
    }
  }

  return isVerified ? null : (
    <Banner
      icon="mail-unread-outline"
      title={t('verification.reminder.title')}
      message={t('verification.reminder.message', {email})}
      actionLabel={t('verification.reminder.action')}
      onAction={resendLink}
    />
  );
}
