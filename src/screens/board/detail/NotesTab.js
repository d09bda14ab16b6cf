import {useAnnotationThreads} from '../../../hooks/useAnnotations';
import {useRole} from '../../../hooks/useSession';
import AddNoteBar from '../../notice/AddNoteBar';
import NoticeNotesTab from '../../notice/NotesTab';

/** The notice's annotations. Writing one needs only the card, so it works offline. */
export default function NotesTab({card: {notice}}) {
  const {canEdit} = useRole();
  const query = useAnnotationThreads(notice.id);
  return (
    <>
      <NoticeNotesTab notice={notice} query={query} />
      {canEdit && (
        <AddNoteBar noticeId={notice.id} noticeTitle={notice.title} />
      )}
    </>
  );
}
