import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {CanceledError} from 'axios';
import {useEffect, useState} from 'react';
import {ACCOUNT_KEY, ENTITLEMENT_KEY} from '../api/queryKeys';
import {isActiveScope, useSessionStore} from '../stores/sessionStore';
import {getErrorCode, getErrorStatus} from '../utils/errors';
import {createQueryPersister, MAX_CACHE_AGE_MS} from './queryPersister';

const STALE_TIME_MS = 30_000;
const MEMBERSHIP_ERROR_CODES = ['forbidden', 'organization_not_found'];

function createQueryClient(scope) {
  // These refusals reveal a change of role, membership or plan made elsewhere.
  function onError(error) {
    if (MEMBERSHIP_ERROR_CODES.includes(getErrorCode(error))) {
      client.invalidateQueries({queryKey: ACCOUNT_KEY});
    } else if (getErrorStatus(error) === 402) {
      client.invalidateQueries({queryKey: ENTITLEMENT_KEY});
    }
  }

  // A callback that outlives its screen must not write to another organization.
  function onMutate() {
    if (!isActiveScope(scope)) {
      throw new CanceledError('The scope of the mutation is no longer active.');
    }
  }

  const client = new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError, onMutate}),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  return client;
}

function createPersistOptions(scope) {
  return {
    persister: createQueryPersister(scope),
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        Boolean(query.meta?.persist) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

function ScopedQueryProvider({scope, children}) {
  const [client] = useState(() => createQueryClient(scope));
  const [persistOptions] = useState(() => createPersistOptions(scope));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
      <CacheCleanup client={client} />
    </PersistQueryClientProvider>
  );
}

/**
 * Cancels the scope's requests and frees its memory. As the last child, it is
 * unmounted after the persister has unsubscribed, so the stored rows remain.
 */
function CacheCleanup({client}) {
  useEffect(() => () => client.clear(), [client]);
  return null;
}

/**
 * Gives each user and organization its own query cache. A change of either
 * remounts `children`, so no state of one organization reaches another.
 */
export default function QueryScope({children}) {
  const userId = useSessionStore(state => state.userId);
  const organizationId = useSessionStore(state => state.organizationId);
  return (
    <ScopedQueryProvider
      key={`${userId}/${organizationId}`}
      scope={{userId, organizationId}}>
      {children}
    </ScopedQueryProvider>
  );
}
