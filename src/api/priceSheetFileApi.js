import {downloadFile, uploadFile} from './fileTransfer';

export function downloadPriceSheetFile(files, opportunityId, fileName) {
  return downloadFile(files, {
    path: `/opportunities/${opportunityId}/sheet/export`,
    fileName,
  });
}

/** @returns {Promise<import('./schema').SheetImportResponse>} */
export function importPriceSheetFile(
  files,
  {opportunityId, file, overwrittenRevision},
  {isPreview, idempotencyKey},
) {
  return uploadFile(files, {
    path: `/opportunities/${opportunityId}/sheet/import`,
    file,
    fields: {is_preview: isPreview, overwritten_revision: overwrittenRevision},
    idempotencyKey,
  });
}
