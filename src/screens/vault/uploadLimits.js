const MAX_FILE_BYTES = 20 * 1024 * 1024;
// What a file provider reports when it does not know the type.
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export const PDF_MIME_TYPE = 'application/pdf';
export const ACCEPTED_MIME_TYPES = [PDF_MIME_TYPE, 'image/jpeg', 'image/png'];

/**
 * Prevents an upload that the server would refuse. The server validates the content.
 *
 * @returns {'tooLarge' | 'wrongType' | 'empty' | null}
 */
export function getFileErrorCode({sizeBytes, mimeType}) {
  if (sizeBytes > MAX_FILE_BYTES) {
    return 'tooLarge';
  }
  if (
    mimeType &&
    ![...ACCEPTED_MIME_TYPES, UNKNOWN_MIME_TYPE].includes(mimeType)
  ) {
    return 'wrongType';
  }
  return sizeBytes === 0 ? 'empty' : null;
}
