import {downloadFile} from './fileTransfer';

export function downloadShortlist(files, {noticeIds, message, fileName}) {
  const body = {notice_ids: noticeIds, message};
  return downloadFile(files, {path: '/shortlist', body, fileName});
}
