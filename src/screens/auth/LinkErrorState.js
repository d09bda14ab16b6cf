import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '../../components';
import {useCurrentUser} from '../../hooks/useSession';
import {getErrorCode} from '../../utils/errors';

const INVALID_LINK_CODES = ['invalid_link', 'invalid_invitation'];
const REQUESTABLE_PURPOSES = ['magicLink', 'passwordReset'];

export function isInvalidLinkError(error) {
  return INVALID_LINK_CODES.includes(getErrorCode(error));
}

/** @param {{purpose: 'magicLink' | 'passwordReset' | 'verification' | 'invitation'}} props */
export default function LinkErrorState({purpose, error, onRetry}) {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const canRequestLink =
    !useCurrentUser() && REQUESTABLE_PURPOSES.includes(purpose);

  if (!isInvalidLinkError(error)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      illustration="mail"
      title={t('invalidLink.title')}
      message={t(`${purpose}.invalid`)}
      actionLabel={t(
        canRequestLink ? 'invalidLink.requestNew' : 'invalidLink.dismiss',
      )}
      onAction={() =>
        canRequestLink
          ? navigation.replace('EmailLink', {purpose})
          : navigation.goBack()
      }
    />
  );
}
