import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  Banner,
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
import {
  getEntryBaseName,
  getEntryDirectory,
  getFileIcon,
  isViewable,
} from './fileTypes';

const MAX_NAMED_OMISSION_COUNT = 5;

function OmissionsBanner({omissions = []}) {
  const {t} = useTranslation('notice');
  const lines = omissions
    .slice(0, MAX_NAMED_OMISSION_COUNT)
    .map(({entry_name: entryName, reason}) =>
      joinParts(getEntryBaseName(entryName), t(`unreadReasons.${reason}`)),
    );
  return (
    lines.length > 0 && (
      <Banner
        tone="warning"
        title={t('viewer.omitted')}
        message={lines.join('\n')}
      />
    )
  );
}

/** The entries of an archive, or a file for another app. The chosen entry opens at `page`. */
export default function AttachmentFileList({source, contents, page}) {
  const {t} = useTranslation('notice');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const openMutation = useOpenAttachmentFile(source);
  const isOpening = file =>
    openMutation.isPending && openMutation.variables === file;

  function openFile(file) {
    if (isViewable(file)) {
      navigation.push('AttachmentViewer', {
        ...source,
        entryName: file.entry_name,
        page,
      });
    } else if (!openMutation.isPending) {
      openMutation.mutate(file, {
        onError: error => showErrorToast(error, 'notice'),
      });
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
    return !isViewable(entry) && <Icon name="open-outline" size={18} />;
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
        <OmissionsBanner omissions={contents.omitted_entries} />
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
      <OmissionsBanner omissions={contents.omitted_entries} />
      {Boolean(page) && <Banner message={t('viewer.chooseEntry', {page})} />}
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
