import {useQuery} from '@tanstack/react-query';
import {useRefetchOnFocus} from './useRefetchOnFocus';

/** Like `useQuery`, for data that can change while its screen is in the background. */
export function useScreenQuery(queryOptions) {
  const query = useQuery(queryOptions);
  useRefetchOnFocus(query);
  return query;
}
