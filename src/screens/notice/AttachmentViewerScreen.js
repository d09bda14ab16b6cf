import {useTranslation} from 'react-i18next';
import {Header, Screen} from '../../components';
import {useAttachmentContents} from '../../hooks/useAttachments';
import {useNotice} from '../../hooks/useNotices';
import AttachmentFileList from './AttachmentFileList';
import AttachmentStatus from './AttachmentStatus';
import {findMainEntry, getEntryBaseName, isViewable} from './fileTypes';
import PdfReader from './PdfReader';

function AttachmentContent({source, query, entryName, page, portalUrl}) {
  const contents = query.data;
  if (!contents) {
    return <AttachmentStatus query={query} portalUrl={portalUrl} />;
  }
  const file =
    contents.entries.find(entry => entry.entry_name === entryName) ??
    contents.file;
  return isViewable(file) ? (
    <PdfReader
      source={source}
      file={file}
      initialPage={page ?? 1}
      portalUrl={portalUrl}
    />
  ) : (
    <AttachmentFileList source={source} contents={contents} page={page} />
  );
}

/** `entryName` selects a file inside an archive, and `page` a page of a document. */
export default function AttachmentViewerScreen({route}) {
  const {noticeId, attachmentId, page} = route.params;
  const source = {noticeId, attachmentId};
  const query = useAttachmentContents(source);
  const mainEntry = page ? findMainEntry(query.data?.entries ?? []) : undefined;
  const entryName = route.params.entryName ?? mainEntry?.entry_name;
  const {t} = useTranslation('notice');
  const {data: notice} = useNotice(noticeId);
  // The file can belong to another record of the tender, which has its own numbering.
  const attachment =
    notice?.id === noticeId
      ? notice.attachments.find(({id}) => id === attachmentId)
      : undefined;
  return (
    <Screen>
      <Header
        hasBack
        eyebrow={notice?.title}
        title={
          getEntryBaseName(entryName) ?? attachment?.title ?? t('viewer.title')
        }
      />
      <AttachmentContent
        key={JSON.stringify(route.params)}
        source={source}
        query={query}
        entryName={entryName}
        page={page}
        portalUrl={attachment?.url ?? notice?.source_url}
      />
    </Screen>
  );
}
