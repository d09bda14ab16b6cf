import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCard, ListRow, SectionTitle} from '../../../components';
import {useAnnotationThreads} from '../../../hooks/useAnnotations';
import {useRole} from '../../../hooks/useSession';
import {spacing} from '../../../styles';
import AnnotationView from '../../notice/AnnotationView';

const SHOWN_THREAD_COUNT = 2;

/** Shows the latest notes. Writing one needs only the card, so it works offline. */
export default function NotesSection({notice}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {items, annotationCount} = useAnnotationThreads(notice.id);
  const threads = items
    .filter(thread => !thread.is_deleted)
    .slice(0, SHOWN_THREAD_COUNT);
  const openNotes = () =>
    navigation.navigate(
      'NoticeDetail',
      {noticeId: notice.id, tab: 'notes'},
      {pop: true},
    );

  if (!canEdit && annotationCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('notice:tabs.notes')} />
      <ListCard>
        {threads.map(thread => (
          <View key={thread.id} style={styles.thread}>
            <AnnotationView annotation={thread} onOpenReference={openNotes} />
          </View>
        ))}
        {annotationCount > threads.length && (
          <ListRow
            icon="chatbubbles-outline"
            title={t('detail.allNotes', {count: annotationCount})}
            onPress={openNotes}
          />
        )}
        {canEdit && (
          <ListRow
            icon="create-outline"
            title={t('notice:notes.add')}
            onPress={() =>
              navigation.navigate('AnnotationForm', {
                noticeId: notice.id,
                noticeTitle: notice.title,
              })
            }
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({thread: {padding: spacing.lg}});
