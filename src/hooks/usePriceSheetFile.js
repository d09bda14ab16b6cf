import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  downloadPriceSheetFile,
  importPriceSheetFile,
} from '../api/priceSheetFileApi';
import {
  BOARD_KEY,
  PRICE_SHEETS_KEY,
  PRICE_SHEET_IMPORT_PREVIEW_KEY,
} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
import {useSubmit} from './useSubmit';

/** `mutate(fileName)` downloads the sheet and opens the share sheet with it. */
export function useExportPriceSheet(opportunityId) {
  const {files, share} = useServices();
  return useMutation({
    mutationFn: async fileName =>
      share.shareFile(
        await downloadPriceSheetFile(files, opportunityId, fileName),
      ),
  });
}

/** `request` is `{opportunityId, file, overwrittenRevision}`. */
export function usePriceSheetImportPreview(request) {
  const {files} = useServices();
  return useQuery({
    queryKey: [...PRICE_SHEET_IMPORT_PREVIEW_KEY, request],
    queryFn: () => importPriceSheetFile(files, request, {isPreview: true}),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportPriceSheet(request) {
  const {files} = useServices();
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn: (_variables, idempotencyKey) =>
      importPriceSheetFile(files, request, {isPreview: false, idempotencyKey}),
    // A request whose response was lost may still have changed the sheet.
    onSettled() {
      queryClient.invalidateQueries({queryKey: PRICE_SHEETS_KEY});
      queryClient.invalidateQueries({queryKey: BOARD_KEY});
    },
  });
}
