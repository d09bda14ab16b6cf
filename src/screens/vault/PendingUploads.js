import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ConfirmDialog,
  ListCard,
  ListRow,
  SectionTitle,
  TextLink,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  discardUpload,
  retryUpload,
  saveAsNewDocument,
  useUploadProgress,
} from '../../offline/uploadList';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {getErrorCode, getErrorMessage} from '../../utils/errors';
import UploadProgressRow from './UploadProgressRow';

function PendingUploadRow({upload, onDiscard}) {
  const {t} = useTranslation('vault');
  const {files} = useServices();
  const isOnline = useIsOnline();
  const progress = useUploadProgress(upload.id);
  const {error, fields} = upload;
  if (progress !== undefined) {
    return <UploadProgressRow title={fields.title} progress={progress} />;
  }
  const waitingMessage = t(isOnline ? 'uploads.failed' : 'uploads.offline');
  const isDocumentDeleted = getErrorCode(error) === 'document_not_found';
  return (
    <ListRow
      icon={error ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={error ? 'error' : 'warning'}
      title={fields.title}
      subtitle={error ? getErrorMessage(error, 'vault') : waitingMessage}
      style={styles.row}>
      <View style={styles.actions}>
        {isDocumentDeleted && (
          <TextLink
            label={t('uploads.saveAsNew')}
            onPress={() =>
              saveAsNewDocument(files, upload).catch(showErrorToast)
            }
          />
        )}
        {isOnline && !isDocumentDeleted && (
          <TextLink
            label={t('uploads.retry')}
            onPress={() => retryUpload(files, upload)}
          />
        )}
        <TextLink
          color="error"
          label={t('uploads.discard')}
          onPress={onDiscard}
        />
      </View>
    </ListRow>
  );
}

export default function PendingUploads({uploads}) {
  const {t} = useTranslation('vault');
  const {files} = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const selectedUpload = uploads.find(({id}) => id === selectedId);
  return (
    <>
      <SectionTitle title={t('uploads.title')} />
      <ListCard>
        {uploads.map(upload => (
          <PendingUploadRow
            key={upload.id}
            upload={upload}
            onDiscard={() => setSelectedId(upload.id)}
          />
        ))}
      </ListCard>
      <ConfirmDialog
        isDestructive
        isOpen={Boolean(selectedUpload)}
        title={t('uploads.discardTitle')}
        message={t('uploads.discardMessage', {
          title: selectedUpload?.fields.title,
        })}
        confirmLabel={t('uploads.confirmDiscard')}
        onConfirm={() =>
          discardUpload(files, selectedUpload).catch(showErrorToast)
        }
        onCancel={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingBottom: 0},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
});
