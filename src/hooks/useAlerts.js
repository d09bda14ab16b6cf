import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {
  fetchAlerts,
  fetchUnreadCount,
  markAllAlertsRead,
} from '../api/alertsApi';
import {ALERTS_KEY} from '../api/queryKeys';
import {startReadSender, useReadAlertsStore} from '../offline/readAlerts';
import {findOrganization} from '../stores/sessionStore';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';
import {useOrganizations} from './useSession';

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
  const {unsentIds, sentIds} = useReadAlertsStore();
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
          [...unsentIds, ...sentIds].includes(alert.id)
            ? {...alert, read: true}
            : alert,
        ),
    [organizations, query.items, sentIds, unsentIds],
  );
  return {...query, items};
}

export function useUnreadAlertCount() {
  const query = useScreenQuery({
    queryKey: [...ALERTS_KEY, 'unreadCount'],
    queryFn: fetchUnreadCount,
    staleTime: 0,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
    meta: {persist: true},
  });
  const unsentCount = useReadAlertsStore(state => state.unsentIds.length);
  return Math.max((query.data?.count ?? 0) - unsentCount, 0);
}

export function useMarkAllAlertsRead() {
  return useMutation({
    mutationFn: markAllAlertsRead,
    onSuccess: useInvalidateAlerts(),
  });
}

export function useReadAlertSync() {
  const invalidateAlerts = useInvalidateAlerts();
  useEffect(() => startReadSender(invalidateAlerts), [invalidateAlerts]);
}
