import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, Shimmer, SwitchRow} from '../../components';
import {
  useDigestPreference,
  useSetDigestEnabled,
} from '../../hooks/useAlertPreferences';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useCurrentUser} from '../../hooks/useSession';
import {showErrorToast} from '../../stores/toastStore';
import VerificationBanner from '../settings/VerificationBanner';

function PendingRow({query}) {
  const {t} = useTranslation('alerts');
  const hasFailed = query.isError || query.isPaused;
  return (
    <ListRow
      title={t('digest.title')}
      subtitle={t(hasFailed ? 'digest.unavailable' : 'digest.description')}
      trailing={hasFailed ? undefined : <Shimmer width={40} height={20} />}
      onPress={hasFailed ? () => query.refetch() : undefined}
    />
  );
}

export default function DigestSwitch() {
  const {t} = useTranslation('alerts');
  const {is_email_verified: isVerified} = useCurrentUser();
  const query = useDigestPreference();
  const mutation = useSetDigestEnabled();
  const verificationBanner = useDisclosure();

  function setEnabled(isEnabled) {
    if (isVerified) {
      mutation.mutate(isEnabled, {onError: error => showErrorToast(error)});
    } else {
      verificationBanner.open();
    }
  }

  return (
    <>
      <ListCard>
        {query.data ? (
          <SwitchRow
            title={t('digest.title')}
            subtitle={t(
              isVerified ? 'digest.description' : 'digest.unverified',
            )}
            value={
              mutation.isPending ? mutation.variables : query.data.is_enabled
            }
            onChange={setEnabled}
          />
        ) : (
          <PendingRow query={query} />
        )}
      </ListCard>
      {verificationBanner.isOpen && <VerificationBanner />}
    </>
  );
}
