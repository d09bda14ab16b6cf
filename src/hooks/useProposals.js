import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  downloadBidFile,
  editProposalTerms,
  fetchBundle,
  fetchDeclarations,
  fetchProposalOverview,
  setConfirmation,
} from '../api/proposalsApi';
import {BUNDLE_KEY, DECLARATIONS_KEY, PROPOSAL_KEY} from '../api/queryKeys';
import {usePendingMutations} from '../offline/mutationQueue';
import {useServices} from '../services/ServicesContext';
import {useGeneratedFile} from './useGeneratedFile';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

const getOverviewKey = opportunityId => [...PROPOSAL_KEY, opportunityId];
const getDeclarationsKey = opportunityId => [
  ...DECLARATIONS_KEY,
  opportunityId,
];
const getBundleKey = opportunityId => [...BUNDLE_KEY, opportunityId];

/** The server's proposal lacks an edit of the price sheet until it is sent. */
export function useHasUnsentSheetEdits(opportunityId) {
  return usePendingMutations('priceSheet').some(
    ({payload}) => payload.opportunityId === opportunityId,
  );
}

export function useProposalOverview(opportunityId) {
  const queryClient = useQueryClient();
  const hasUnsentEdits = useHasUnsentSheetEdits(opportunityId);
  useEffect(() => {
    // The cleanup runs when the last edit has been sent.
    const queryKey = getOverviewKey(opportunityId);
    return hasUnsentEdits
      ? () => {
          queryClient.invalidateQueries({queryKey});
        }
      : undefined;
  }, [hasUnsentEdits, opportunityId, queryClient]);
  return useScreenQuery({
    queryKey: getOverviewKey(opportunityId),
    queryFn: ({signal}) => fetchProposalOverview(opportunityId, signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

export function useEditProposalTerms(opportunityId) {
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn: edit => editProposalTerms(opportunityId, edit),
    onSuccess(terms) {
      const queryKey = getOverviewKey(opportunityId);
      queryClient.setQueryData(
        queryKey,
        overview => overview && {...overview, terms},
      );
      queryClient.invalidateQueries({queryKey});
    },
  });
}

export function useDeclarations(opportunityId) {
  return useScreenQuery({
    queryKey: getDeclarationsKey(opportunityId),
    queryFn: ({signal}) => fetchDeclarations(opportunityId, signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

/** Takes whether `declaration` is to be confirmed. */
export function useSetConfirmation(opportunityId, declaration) {
  const queryClient = useQueryClient();
  const queryKey = getDeclarationsKey(opportunityId);
  return useMutation({
    mutationKey: queryKey,
    // One at a time, because each response has the whole list.
    scope: {id: queryKey.join()},
    mutationFn: isConfirmed =>
      setConfirmation(opportunityId, declaration, isConfirmed),
    async onSuccess(declarations) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, declarations);
    },
    onError() {
      queryClient.invalidateQueries({queryKey});
    },
  });
}

export function useIsConfirming(opportunityId) {
  return useIsMutating({mutationKey: getDeclarationsKey(opportunityId)}) > 0;
}

/** Generates a proposal or the declarations. */
export function useBidFile(screenKey, request) {
  return useGeneratedFile([screenKey, request], files =>
    downloadBidFile(files, request),
  );
}

/** Never cached, since it must name what the ZIP would lack now. */
export function useBundle(opportunityId) {
  return useScreenQuery({
    queryKey: getBundleKey(opportunityId),
    queryFn: ({signal}) => fetchBundle(opportunityId, signal),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Takes the ZIP's name, and resolves to whether the user saved it. No copy stays in the app. */
export function useSaveBundle(opportunityId) {
  const {files} = useServices();
  const queryClient = useQueryClient();
  return useSubmit({
    async mutationFn(fileName) {
      const request = {opportunityId, kind: 'bundle', fileName};
      const file = await downloadBidFile(files, request);
      return files.save(file).finally(() => files.delete(file));
    },
    onSettled() {
      queryClient.invalidateQueries({queryKey: getBundleKey(opportunityId)});
    },
  });
}
