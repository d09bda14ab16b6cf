import {fetchPortalStatus} from '../api/portalsApi';
import {PORTAL_STATUS_KEY} from '../api/queryKeys';
import {useScreenQuery} from './useScreenQuery';

const REFETCH_INTERVAL_MS = 60_000;

export function usePortalStatus() {
  return useScreenQuery({
    queryKey: PORTAL_STATUS_KEY,
    queryFn: ({signal}) => fetchPortalStatus(signal),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
