import {useTranslation} from 'react-i18next';
import {
  Banner,
  ListCard,
  ListRow,
  SectionTitle,
  Shimmer,
  SwitchRow,
  Text,
} from '../../components';
import {
  useAlertPreferences,
  useIsPushAvailable,
  useSetAlertPreference,
} from '../../hooks/useAlertPreferences';
import {showErrorToast} from '../../stores/toastStore';
import {ALERT_KINDS} from './alertKinds';
import DigestSwitch from './DigestSwitch';
import PushPermissionBanner from './PushPermissionBanner';

function KindSwitch({kind, preferences}) {
  const {t} = useTranslation('alerts');
  const mutation = useSetAlertPreference();
  const texts = {
    title: t(`kinds.${kind}.title`),
    subtitle: t(`kinds.${kind}.description`),
  };
  if (!preferences) {
    return <ListRow {...texts} trailing={<Shimmer width={40} height={20} />} />;
  }
  return (
    <SwitchRow
      {...texts}
      value={
        mutation.isPending
          ? mutation.variables.isEnabled
          : !preferences.disabled_kinds.includes(kind)
      }
      onChange={isEnabled =>
        mutation.mutate(
          {kind, isEnabled},
          {onError: error => showErrorToast(error)},
        )
      }
    />
  );
}

export default function NotificationSettings() {
  const {t} = useTranslation('alerts');
  const query = useAlertPreferences();
  const isPushAvailable = useIsPushAvailable();
  const isUnavailable = !query.data && (query.isError || query.isPaused);
  return (
    <>
      <SectionTitle title={t('settings.title')} />
      {isPushAvailable ? (
        <PushPermissionBanner />
      ) : (
        <Banner
          icon="notifications-off-outline"
          message={t('settings.noPush')}
        />
      )}
      <DigestSwitch />
      {isUnavailable ? (
        <Banner
          tone="neutral"
          message={t('settings.unavailable')}
          actionLabel={t('common:actions.retry')}
          onAction={() => query.refetch()}
        />
      ) : (
        <>
          <ListCard>
            {Object.keys(ALERT_KINDS).map(kind => (
              <KindSwitch key={kind} kind={kind} preferences={query.data} />
            ))}
          </ListCard>
          <Text variant="caption" color="textSecondary">
            {t('settings.scope')}
          </Text>
        </>
      )}
    </>
  );
}
