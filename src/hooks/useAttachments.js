import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {
  downloadAttachmentFile,
  fetchAttachmentContents,
} from '../api/attachmentsApi';
import {ATTACHMENTS_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';

/** @typedef {{noticeId: string, attachmentId: string}} AttachmentSource */

/** @param {AttachmentSource} source */
export function useAttachmentContents(source) {
  return useQuery({
    queryKey: [...ATTACHMENTS_KEY, source],
    queryFn: ({signal}) => fetchAttachmentContents(source, signal),
    staleTime: Infinity,
  });
}

/** Downloads `file` as a PDF. Adds `progress`, from 0 to 1, to the query. */
export function useLocalAttachmentFile(source, file) {
  const {files} = useServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [...ATTACHMENTS_KEY, source, file],
    queryFn: () =>
      downloadAttachmentFile(files, source, file, {
        asPdf: file.is_convertible,
        onProgress: setProgress,
      }),
    staleTime: Infinity,
  });
  return {...query, progress};
}

/** `mutate(file)` downloads the file and opens it in another app. */
export function useOpenAttachmentFile(source) {
  const {files} = useServices();
  return useMutation({
    mutationFn: async file =>
      files.open(await downloadAttachmentFile(files, source, file)),
  });
}
