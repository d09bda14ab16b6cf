import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  acceptPastAwardsOffer,
  fetchCompetitors,
  fetchExpiringContracts,
  fetchParties,
  fetchPartyAwards,
  fetchPartyProfile,
  fetchPastAwardsOffer,
} from '../api/marketApi';
import {
  CATALOG_KEY,
  MARKET_KEY,
  MATCHES_KEY,
  PAST_AWARDS_OFFER_KEY,
  RULES_KEY,
} from '../api/queryKeys';
import {useEntitlement} from './useEntitlement';
import {usePagedQuery} from './usePagedQuery';
import {usePushPermission} from './usePushPermission';
import {useScreenQuery} from './useScreenQuery';
import {useRole} from './useSession';
import {useSubmit} from './useSubmit';

// Each pause in typing makes a query, so unused ones leave the cache soon.
const SEARCH_GC_TIME_MS = 60_000;

/** @param {'supplier' | 'buyer'} kind */
export function useParties(kind, q) {
  return usePagedQuery({
    queryKey: [...MARKET_KEY, 'parties', kind, q],
    fetchPage: ({signal}) => fetchParties(kind, q, signal),
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function usePartyProfile(kind, cnpj) {
  return useScreenQuery({
    queryKey: [...MARKET_KEY, 'profile', kind, cnpj],
    queryFn: ({signal}) => fetchPartyProfile(kind, cnpj, signal),
    enabled: useEntitlement().isPremium,
    meta: {persist: true},
  });
}

export function usePartyAwards(kind, cnpj) {
  return usePagedQuery({
    queryKey: [...MARKET_KEY, 'awards', kind, cnpj],
    fetchPage: page => fetchPartyAwards(kind, cnpj, page),
  });
}

/** Those of the whole tender without `itemNumber`. Returns undefined on the free tier. */
export function useCompetitors(noticeId, itemNumber) {
  const {isPremium} = useEntitlement();
  const query = useQuery({
    queryKey: [...MARKET_KEY, 'competitors', noticeId, itemNumber ?? null],
    queryFn: ({signal}) => fetchCompetitors(noticeId, itemNumber, signal),
    enabled: isPremium,
    meta: {persist: true},
  });
  return isPremium ? query.data : undefined;
}

/** @param {'contract' | 'price_register' | null} kind */
export function useExpiringContracts(kind) {
  return usePagedQuery({
    queryKey: [...MARKET_KEY, 'expiring', kind],
    fetchPage: ({cursor, signal}) =>
      fetchExpiringContracts({kind, cursor}, signal),
    // The list follows the rules, which may have changed since it was read.
    staleTime: 0,
    meta: {persist: true},
  });
}

/** Disabled for a Viewer, who cannot accept it. */
export function usePastAwardsOffer() {
  return useScreenQuery({
    queryKey: PAST_AWARDS_OFFER_KEY,
    queryFn: ({signal}) => fetchPastAwardsOffer(signal),
    enabled: useRole().canEdit,
    // The offer shrinks as soon as the organization has a rule or a catalog.
    staleTime: 0,
  });
}

export function useAcceptPastAwardsOffer() {
  const queryClient = useQueryClient();
  const {requestPermission} = usePushPermission();
  return useSubmit({
    mutationFn: acceptPastAwardsOffer,
    onSuccess({is_rule_created: isRuleCreated}) {
      if (isRuleCreated) {
        requestPermission();
      }
    },
    // A request whose response was lost may still have been stored.
    onSettled() {
      [CATALOG_KEY, RULES_KEY, MATCHES_KEY].forEach(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      );
    },
  });
}
