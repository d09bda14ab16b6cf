import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, EmptyState, PagedList, TextLink} from '../../components';
import {useCurrentUser, useRole} from '../../hooks/useSession';
import {createStyles} from '../../styles';
import AnnotationMenu from './AnnotationMenu';
import AnnotationView from './AnnotationView';

/** `notice` can be a card's, which has no `attachments`. */
export default function NotesTab({notice, query}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {canEdit} = useRole();
  const [menuAnnotation, setMenuAnnotation] = useState(null);

  const openForm = params =>
    navigation.navigate('AnnotationForm', {
      noticeId: notice.id,
      noticeTitle: notice.title,
      ...params,
    });

  function renderAnnotation(annotation) {
    // A pending annotation may already be in flight, so it cannot be changed.
    const hasMenu = annotation.isUnsent
      ? Boolean(annotation.refusal)
      : canEdit && annotation.author_id === user.id;
    const viewerParams = {
      noticeId: annotation.notice_id,
      attachmentId: annotation.attachment_id ?? notice.attachments?.[0]?.id,
      entryName: annotation.entry_name,
      page: annotation.page,
    };
    return (
      <AnnotationView
        key={annotation.id}
        annotation={annotation}
        onOpenReference={
          viewerParams.attachmentId &&
          (() => navigation.navigate('AttachmentViewer', viewerParams))
        }
        onOpenMenu={hasMenu ? () => setMenuAnnotation(annotation) : undefined}
      />
    );
  }

  function renderThread({item: thread}) {
    return (
      <Card style={styles.thread}>
        {renderAnnotation(thread)}
        {thread.replies.length > 0 && (
          <View style={styles.replies}>
            {thread.replies.map(renderAnnotation)}
          </View>
        )}
        {canEdit && !thread.isUnsent && (
          <TextLink
            icon="arrow-undo-outline"
            label={t('notes.reply')}
            onPress={() =>
              openForm({
                parent: {
                  id: thread.id,
                  authorName: thread.author_name,
                  body: thread.body,
                },
              })
            }
            style={styles.replyLink}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderThread}
        empty={
          <EmptyState
            illustration="notes"
            title={t('notes.empty.title')}
            message={t(
              canEdit ? 'notes.empty.message' : 'notes.empty.viewerMessage',
            )}
          />
        }
      />
      {menuAnnotation && (
        <AnnotationMenu
          annotation={menuAnnotation}
          onEdit={() =>
            openForm({
              annotation: {id: menuAnnotation.id, body: menuAnnotation.body},
            })
          }
          onClose={() => setMenuAnnotation(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  thread: {gap: spacing.md},
  replies: {
    gap: spacing.lg,
    marginLeft: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  replyLink: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
}));
