import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createCatalogItem,
  deleteCatalogItem,
  fetchCatalogItems,
  importCatalogFile,
  updateCatalogItem,
} from '../api/catalogApi';
import {useServices} from '../services/ServicesContext';
import {useIsOnline} from './useIsOnline';
import {usePagedQuery} from './usePagedQuery';

const CATALOG_KEY = ['catalog'];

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

function useCatalogMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({queryKey: CATALOG_KEY});
    },
  });
}

/** Creates an item when `itemId` is undefined. */
export function useSaveCatalogItem(itemId) {
  return useCatalogMutation(item =>
    itemId ? updateCatalogItem(itemId, item) : createCatalogItem(item),
  );
}

export function useDeleteCatalogItem(itemId) {
  return useCatalogMutation(() => deleteCatalogItem(itemId));
}

/** `options` has the form fields with which the user corrects the preview. */
export function useCatalogImportPreview(file, options) {
  const {files} = useServices();
  return useQuery({
    queryKey: ['catalogImportPreview', file.uri, options],
    queryFn: () => importCatalogFile(files, file, {isPreview: true, options}),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportCatalog(file, options) {
  const {files} = useServices();
  return useCatalogMutation(() =>
    importCatalogFile(files, file, {isPreview: false, options}),
  );
}
