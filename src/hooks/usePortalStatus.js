import {useQuery} from '@tanstack/react-query';
import {fetchPortalStatus} from '../api/portalsApi';

const REFETCH_INTERVAL_MS = 60_000;

export function usePortalStatus() {
  return useQuery({
    queryKey: ['portalStatus'],
    queryFn: ({signal}) => fetchPortalStatus(signal),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
