import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  GroupedRow,
  groupRows,
  Header,
  HeaderChoices,
  IconButton,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components';
import {useIsPushAvailable} from '../../hooks/useAlertPreferences';
import {
  useAlerts,
  useInvalidateAlerts,
  useMarkAllAlertsRead,
  useUnreadAlertCount,
} from '../../hooks/useAlerts';
import {usePushPermission} from '../../hooks/usePushPermission';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {formatDate, getDaysUntil} from '../../utils/dates';
import AlertRow from './AlertRow';
import PushPermissionBanner from './PushPermissionBanner';

const RECENT_DAY_KEYS = ['today', 'yesterday'];

function formatAlertDay(t, alert) {
  const key = RECENT_DAY_KEYS[Math.abs(getDaysUntil(alert.created_at))];
  return key ? t(key) : formatDate(alert.created_at);
}

function MarkAllReadButton() {
  const {t} = useTranslation('alerts');
  const mutation = useMarkAllAlertsRead();
  const unreadCount = useUnreadAlertCount();

  function markAllRead() {
    mutation.mutate(undefined, {
      onSuccess: () => showToast({message: t('markedAllRead')}),
      onError: error => showErrorToast(error),
    });
  }

  return unreadCount > 0 ? (
    <IconButton
      icon="checkmark-done"
      variant="header"
      label={t('markAllRead')}
      isBusy={mutation.isPending}
      onPress={markAllRead}
    />
  ) : null;
}

export default function AlertsScreen({navigation}) {
  const {t} = useTranslation('alerts');
  const [filter, setFilter] = useState('all');
  const query = useAlerts({isUnreadOnly: filter === 'unread'});
  const invalidateAlerts = useInvalidateAlerts();
  const {permission} = usePushPermission();
  const isPushAvailable = useIsPushAvailable();
  const rows = useMemo(
    () => groupRows(query.items, alert => formatDate(alert.created_at)),
    [query.items],
  );
  const renderRow = useCallback(
    ({item: {item: alert, isFirst, isLast}}) => (
      <GroupedRow
        title={formatAlertDay(t, alert)}
        isFirst={isFirst}
        isLast={isLast}>
        <AlertRow alert={alert} />
      </GroupedRow>
    ),
    [t],
  );

  return (
    <Screen>
      <Header title={t('title')} hasBack actions={<MarkAllReadButton />}>
        <HeaderChoices
          values={['all', 'unread']}
          value={filter}
          getLabel={name => t(`filters.${name}`)}
          onChange={setFilter}
        />
      </Header>
      <OfflineBanner query={query} />
      <PagedList
        key={filter}
        query={query}
        items={rows}
        gap={0}
        renderItem={renderRow}
        onRefresh={invalidateAlerts}
        // A member who never saves a rule is asked here. A refusal shows in Settings.
        header={
          isPushAvailable &&
          permission === 'undetermined' && <PushPermissionBanner />
        }
        skeleton={<ListSkeleton variant="row" count={6} />}
        empty={
          <EmptyState
            illustration="alerts"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            actionLabel={t(`empty.${filter}.action`)}
            onAction={() =>
              filter === 'all' ? navigation.navigate('Rules') : setFilter('all')
            }
          />
        }
      />
    </Screen>
  );
}
