import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  Button,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  ScreenScroll,
  Text,
} from '../../components';
import {useOpenAttachmentFile} from '../../hooks/useAttachments';
import {showErrorToast} from '../../stores/toastStore';
import {useTheme} from '../../styles';
import {formatFileSize} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {getFileIcon, isPdf} from './fileTypes';

function getEntryDirectory(entryName) {
  return entryName.split('/').slice(0, -1).join(' / ');
}

/** An attachment that is not a PDF: the entries of a ZIP, or a file for another app. */
export default function AttachmentFileList({source, contents}) {
  const {t} = useTranslation('notice');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const opening = useOpenAttachmentFile(source);
  const isOpening = file => opening.isPending && opening.variables === file;

  function openFile(file) {
    if (isPdf(file)) {
      navigation.push('AttachmentViewer', {
        ...source,
        entryName: file.entry_name,
      });
    } else if (!opening.isPending) {
      opening.mutate(file, {onError: error => showErrorToast(error, 'notice')});
    }
  }

  function renderTrailing(entry) {
    if (isOpening(entry)) {
      return (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
        />
      );
    }
    return !isPdf(entry) && <Icon name="open-outline" size={18} />;
  }

  const {file, entries} = contents;
  const openButtonProps = {
    icon: 'open-outline',
    label: t('viewer.openElsewhere'),
    isBusy: isOpening(file),
    onPress: () => openFile(file),
  };

  if (entries.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          illustration="files"
          title={t('viewer.notPdf')}
          message={joinParts(file.file_name, formatFileSize(file.size_bytes))}>
          <Button {...openButtonProps} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll>
      <Text color="textSecondary">
        {t('viewer.entryCount', {count: entries.length})}
      </Text>
      <ListCard>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            icon={getFileIcon(entry.file_name)}
            title={entry.file_name}
            subtitle={joinParts(
              getEntryDirectory(entry.entry_name),
              formatFileSize(entry.size_bytes),
            )}
            trailing={renderTrailing(entry)}
            onPress={() => openFile(entry)}
          />
        ))}
      </ListCard>
      <Button variant="text" {...openButtonProps} />
    </ScreenScroll>
  );
}
