import {fetchPortalStatus} from '../api/portalsApi';
import {useScreenQuery} from './useScreenQuery';

const REFETCH_INTERVAL_MS = 60_000;

export function usePortalStatus() {
  return useScreenQuery({
    queryKey: ['portalStatus'],
    queryFn: ({signal}) => fetchPortalStatus(signal),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
