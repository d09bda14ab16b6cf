import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createCatalogItem,
  deleteCatalogItem,
  fetchCatalogItem,
  fetchCatalogItems,
  importCatalogFile,
  updateCatalogItem,
} from '../api/catalogApi';
import {
  CATALOG_IMPORT_PREVIEW_KEY,
  CATALOG_ITEM_KEY,
  CATALOG_KEY,
  MATCHES_KEY,
} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
import {useIsOnline} from './useIsOnline';
import {replacePagedItem, usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

export function useCatalogItems(q) {
  const isOnline = useIsOnline();
  return usePagedQuery({
    queryKey: [...CATALOG_KEY, q],
    fetchPage: ({cursor, signal}) => fetchCatalogItems({q, cursor}, signal),
    // Offline, the previous items would stay on screen as if they were the results.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: {persist: q === ''},
  });
}

/** Returns the server's current copy of `item`, which comes from a list or is undefined. */
export function useCurrentCatalogItem(item) {
  return (
    useScreenQuery({
      queryKey: [...CATALOG_ITEM_KEY, item?.id],
      queryFn: ({signal}) => fetchCatalogItem(item.id, signal),
      enabled: Boolean(item),
      gcTime: 0,
    }).data ?? item
  );
}

function useCatalogMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useSubmit({
    ...options,
    mutationFn,
    // A request whose response was lost may still have changed the catalog.
    onSettled() {
      queryClient.invalidateQueries({queryKey: CATALOG_KEY});
      // A match names catalog items. The worker rescores it, so it is read when next shown.
      queryClient.invalidateQueries({
        queryKey: MATCHES_KEY,
        refetchType: 'none',
      });
    },
  });
}

export function useCreateCatalogItem() {
  return useCatalogMutation(createCatalogItem, {
    amend: ({id}, item) => updateCatalogItem(id, item),
  });
}

export function useUpdateCatalogItem(itemId) {
  const queryClient = useQueryClient();
  return useCatalogMutation(edit => updateCatalogItem(itemId, edit), {
    onSuccess: item => replacePagedItem(queryClient, CATALOG_KEY, item),
  });
}

export function useDeleteCatalogItem(itemId) {
  return useCatalogMutation(() => deleteCatalogItem(itemId));
}

/** `options` has the form fields with which the user corrects the preview. */
export function useCatalogImportPreview(file, options) {
  const {files} = useServices();
  return useQuery({
    queryKey: [...CATALOG_IMPORT_PREVIEW_KEY, file.uri, options],
    queryFn: () => importCatalogFile(files, file, {isPreview: true, options}),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportCatalog(file, options) {
  const {files} = useServices();
  return useCatalogMutation((_variables, idempotencyKey) =>
    importCatalogFile(files, file, {isPreview: false, options, idempotencyKey}),
  );
}
