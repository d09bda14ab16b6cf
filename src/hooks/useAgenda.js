import {useMemo} from 'react';
import {fetchAgenda} from '../api/agendaApi';
import {findOrganization} from '../stores/sessionStore';
import {usePagedQuery} from './usePagedQuery';
import {useOrganizations} from './useSession';

/**
 * Not persisted: the entries span organizations, so a stored copy would outlive
 * a membership.
 */
export function useAgenda() {
  const organizations = useOrganizations();
  const query = usePagedQuery({
    queryKey: ['agenda'],
    fetchPage: fetchAgenda,
    staleTime: 0,
  });
  const items = useMemo(
    () =>
      query.items.filter(entry =>
        findOrganization(organizations, entry.org_id),
      ),
    [organizations, query.items],
  );
  return {...query, items};
}
