import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {
  fetchAlerts,
  fetchUnreadCount,
  markAlertRead,
  markAllAlertsRead,
} from '../api/alertsApi';
import {
  removeOpenedAlert,
  useOpenedAlertsStore,
} from '../stores/openedAlertsStore';
import {findOrganization} from '../stores/sessionStore';
import {useIsOnline} from './useIsOnline';
import {usePagedQuery} from './usePagedQuery';
import {useOrganizations} from './useSession';

const ALERTS_KEY = ['alerts'];
// Keeps the badge current on a phone that gets no push.
const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useInvalidateAlerts() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({queryKey: ALERTS_KEY}),
    [queryClient],
  );
}

/** Lists the user's alerts from all of their organizations, newest first. */
export function useAlerts({isUnreadOnly}) {
  const organizations = useOrganizations();
  const openedIds = useOpenedAlertsStore(state => state.alertIds);
  const query = usePagedQuery({
    queryKey: [...ALERTS_KEY, 'list', isUnreadOnly],
    fetchPage: ({cursor, signal}) =>
      fetchAlerts({cursor, is_unread_only: isUnreadOnly}, signal),
    refetchOnMount: 'always',
    meta: {persist: true},
  });
  const items = useMemo(
    () =>
      query.items
        // A cached page can predate the user's removal from an organization.
        .filter(alert => findOrganization(organizations, alert.org_id))
        .map(alert =>
          openedIds.includes(alert.id) ? {...alert, read: true} : alert,
        ),
    [openedIds, organizations, query.items],
  );
  return {...query, items};
}

export function useUnreadAlertCount() {
  const query = useQuery({
    queryKey: [...ALERTS_KEY, 'unreadCount'],
    queryFn: fetchUnreadCount,
    staleTime: 0,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
    meta: {persist: true},
  });
  return query.data?.count ?? 0;
}

export function useMarkAllAlertsRead() {
  return useMutation({
    mutationFn: markAllAlertsRead,
    onSuccess: useInvalidateAlerts(),
  });
}

/** Marks the opened alerts as read on the server, one at a time, while online. */
export function useOpenedAlertSync() {
  const isOnline = useIsOnline();
  const invalidateAlerts = useInvalidateAlerts();
  const nextId = useOpenedAlertsStore(state => state.alertIds[0]);
  const {mutate} = useMutation({
    mutationFn: markAlertRead,
    onSuccess: invalidateAlerts,
  });

  useEffect(() => {
    if (nextId && isOnline) {
      mutate(nextId, {onSettled: () => removeOpenedAlert(nextId)});
    }
  }, [isOnline, mutate, nextId]);
}
