import {joinParts} from '../../utils/text';
import {getEntryBaseName} from '../notice/fileTypes';

/** @param {import('../../api/schema').PageReference | import('../../api/schema').TenderFile} file */
export function getFileName(file) {
  return getEntryBaseName(file.entry_name) ?? file.attachment_title;
}

export function isSameFile(first, second) {
  return (
    first.attachment_id === second.attachment_id &&
    first.entry_name === second.entry_name
  );
}

/** Minutes, results and planning documents are excluded. */
export function isTenderDocument(file) {
  return file.reason !== 'not_tender_document';
}

/** @param {import('../../api/schema').TenderFile} file */
export function describeReading(t, file) {
  const {page_count: count, read_page_count: readCount} = file;
  return joinParts(
    readCount > 0 &&
      t(readCount < count ? 'files.pageShare' : 'files.pageCount', {
        count,
        readCount,
      }),
    file.ocr_page_count > 0 &&
      t('files.ocrPageCount', {count: file.ocr_page_count}),
    file.reason && t(`notice:unreadReasons.${file.reason}`),
  );
}

/** The short form of `describeReading`, for a file that was not read whole. */
export function describeGap(t, file) {
  const {page_count: count, read_page_count: readCount} = file;
  return readCount > 0 && readCount < count
    ? t('files.pageShare', {count, readCount})
    : t(`notice:unreadReasons.${file.reason}`);
}
