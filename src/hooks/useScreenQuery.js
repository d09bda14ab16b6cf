import {useQuery} from '@tanstack/react-query';
import {useRefetchOnFocus} from './useRefetchOnFocus';

/** Like `useQuery`, for data that can change while its screen is in the background. */
export function useScreenQuery(queryOptions) {
  const query = useQuery(queryOptions);
  useRefetchOnFocus(query);
  // React Query renders again only for the fields that were read. The copy reads all
  // of them, for a child that is mounted later and would get an outdated result.
  return {...query};
}
