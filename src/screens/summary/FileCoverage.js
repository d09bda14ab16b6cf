import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Banner, ListRow, Sheet, Text} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {openTenderPage} from '../../navigation/openTenderPage';
import {spacing} from '../../styles';
import {getFileIcon} from '../notice/fileTypes';
import {
  describeGap,
  describeReading,
  getFileName,
  isTenderDocument,
} from './tenderFiles';

const MAX_NAMED_FILE_COUNT = 2;
const STATUS_TONES = {
  read: 'success',
  partly_read: 'warning',
  not_read: 'error',
};

/** Names the tender documents that were not read whole. */
export function UnreadFilesBanner({files, title}) {
  const {t} = useTranslation('summary');
  const unreadFiles = files.filter(
    file => file.status !== 'read' && isTenderDocument(file),
  );
  const lines = unreadFiles
    .slice(0, MAX_NAMED_FILE_COUNT)
    .map(file => `• ${getFileName(file)}: ${describeGap(t, file)}`);
  if (unreadFiles.length > MAX_NAMED_FILE_COUNT) {
    lines.push(
      t('files.more', {count: unreadFiles.length - MAX_NAMED_FILE_COUNT}),
    );
  }
  if (!title && lines.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={title ?? t('partial')}
      message={lines.join('\n')}
    />
  );
}

function FileRow({file, onPress}) {
  const {t} = useTranslation('summary');
  const name = getFileName(file);
  const tone = isTenderDocument(file) ? STATUS_TONES[file.status] : 'neutral';
  return (
    <ListRow
      icon={getFileIcon(name)}
      tone={tone}
      title={name}
      subtitle={describeReading(t, file)}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.badges}>
        <Badge tone={tone} label={t(`files.status.${file.status}`)} />
        <Text variant="caption" color="textSecondary">
          {t(`files.roles.${file.role}`)}
        </Text>
      </View>
    </ListRow>
  );
}

/** A row that counts the files that were read, and opens their list. */
export function FileCoverageRow({noticeId, files}) {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const count = files.filter(isTenderDocument).length;
  const readCount = files.filter(file => file.status === 'read').length;

  function openFile(file) {
    sheet.close();
    openTenderPage(navigation, noticeId, file);
  }

  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="documents-outline"
        tone={count > 0 && readCount === count ? 'success' : 'warning'}
        title={t('files.title')}
        subtitle={
          count > 0 ? t('files.readCount', {count, readCount}) : t('files.none')
        }
        onPress={sheet.open}
        style={styles.row}
      />
      <Sheet
        isOpen={sheet.isOpen}
        title={t('files.title')}
        onClose={sheet.close}>
        <View>
          {files.map((file, index) => (
            <FileRow key={index} file={file} onPress={() => openFile(file)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: spacing.sm},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
