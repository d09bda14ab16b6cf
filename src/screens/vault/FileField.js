import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Banner, Card, FieldFrame, IconButton, ListRow} from '../../components';
import {logStorageError} from '../../offline/database';
import {releaseFile} from '../../offline/uploadList';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../styles';
import {formatFileSize} from '../../utils/numbers';
import FileSourceButtons from './FileSourceButtons';
import {getFileErrorCode} from './uploadLimits';

function SelectedFile({file, isLocked, onRemove}) {
  const {t} = useTranslation('vault');
  const isImage = file.mimeType?.startsWith('image/');
  return (
    <Card isPadded={false}>
      <ListRow
        icon={isImage ? undefined : 'document-attach-outline'}
        leading={<Image source={{uri: file.uri}} style={styles.thumbnail} />}
        title={file.name}
        subtitle={formatFileSize(file.sizeBytes)}
        trailing={
          <IconButton
            icon="close"
            label={t('file.remove')}
            disabled={isLocked}
            onPress={onRemove}
          />
        }
        style={styles.row}
      />
    </Card>
  );
}

export default function FileField({control, isLocked, onChange}) {
  const {t} = useTranslation('vault');
  const {files} = useServices();
  const [refusal, setRefusal] = useState(null);
  const {field, fieldState} = useController({
    control,
    name: 'file',
    rules: {required: t('file.required')},
  });
  // The form clones its values, so the effect below keeps its own reference.
  const [file, setFile] = useState(null);

  // The picker and the camera leave a private copy, which is the form's to delete.
  useEffect(
    () => () => {
      if (file) {
        releaseFile(files, file).catch(logStorageError);
      }
    },
    [file, files],
  );

  function changeFile(newFile) {
    setRefusal(null);
    setFile(newFile);
    field.onChange(newFile);
    onChange(newFile);
  }

  function validateFile(newFile) {
    const errorCode = getFileErrorCode(newFile);
    if (errorCode) {
      setRefusal(
        t(`file.${errorCode}`, {
          name: newFile.name,
          size: formatFileSize(newFile.sizeBytes),
        }),
      );
      files.delete(newFile).catch(logStorageError);
    } else {
      changeFile(newFile);
    }
  }

  return (
    <FieldFrame
      label={t('file.label')}
      hint={!file && !refusal && t('file.hint')}
      error={!refusal && fieldState.error?.message}>
      {file ? (
        <SelectedFile
          file={file}
          isLocked={isLocked}
          onRemove={() => changeFile(null)}
        />
      ) : (
        <FileSourceButtons onSelect={validateFile} onError={setRefusal} />
      )}
      {refusal && <Banner tone="error" message={refusal} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: spacing.xs},
  thumbnail: {width: 40, height: 40, borderRadius: radius.control},
});
