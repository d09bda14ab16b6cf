import {downloadFile} from './fileTransfer';

export function downloadShortlist(files, {noticeIds, message, fileName}) {
  const params = {notice_id: noticeIds, message};
  return downloadFile(files, {path: '/shortlist', params, fileName});
}
