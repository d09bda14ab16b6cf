import {useQuery} from '@tanstack/react-query';
import {fetchEntitlement} from '../api/entitlementApi';
import {ENTITLEMENT_KEY} from '../api/queryKeys';

export function useEntitlement() {
  const query = useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: ({signal}) => fetchEntitlement(signal),
    meta: {persist: true},
  });
  const entitlement = query.data;
  return {...query, entitlement, isPremium: Boolean(entitlement?.is_premium)};
}
