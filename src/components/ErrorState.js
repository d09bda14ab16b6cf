import {useTranslation} from 'react-i18next';
import {getErrorMessage, isNetworkError} from '../utils/errors';
import EmptyState from './EmptyState';

/** Without `error`, reports that the device is offline. */
export default function ErrorState({error, onRetry, ...emptyStateProps}) {
  const {t} = useTranslation();
  const isOffline = !error || isNetworkError(error);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'offline.title' : 'loadFailed')}
      message={error ? getErrorMessage(error) : t('offline.message')}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
}
