import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import {formatRelativeTime} from '../utils/dates';
import Banner from './Banner';

/** Shown while offline, and when a refetch of `query` has left stale data. */
export default function OfflineBanner({query, message}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isRefetchError) {
    return null;
  }

  const sentences = [t(isOnline ? 'offline.refreshFailed' : 'offline.banner')];
  if (query?.dataUpdatedAt) {
    const time = formatRelativeTime(query.dataUpdatedAt);
    sentences.push(t('offline.updatedAt', {time}));
  }
  return (
    <Banner
      isStrip
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? sentences.join(' ')}
      actionLabel={isOnline ? t('actions.refresh') : undefined}
      onAction={() => query.refetch()}
    />
  );
}
