import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, IconTile, Text, Touchable} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../styles';
import CameraOverlay from './CameraOverlay';
import {ACCEPTED_MIME_TYPES} from './uploadLimits';

function SourceButton({icon, label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <IconTile icon={icon} />
      <Text variant="bodyStrong" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Offers the file picker, and the camera unless its permission was denied. */
export default function FileSourceButtons({onSelect, onError}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  const {files, permissions} = useServices();
  const camera = useDisclosure();
  // The camera would otherwise cover a screen that a tapped push opens.
  const isFocused = useIsFocused();
  const {permission, requestPermission} = usePermission({
    name: 'camera',
    getState: permissions.getCameraState,
    request: permissions.requestCamera,
  });

  function pickFile() {
    files.pick({mimeTypes: ACCEPTED_MIME_TYPES}).then(
      file => file && onSelect(file),
      () => onError(t('file.pickFailed')),
    );
  }

  function reportCameraError() {
    camera.close();
    onError(t('camera.failed'));
  }

  function openCamera() {
    requestPermission(undefined, {
      onSuccess: result => result === 'granted' && camera.open(),
      onError: reportCameraError,
    });
  }

  function selectPhoto(photo) {
    camera.close();
    onSelect({...photo, name: `${t('camera.photo')}.jpg`});
  }

  return (
    <>
      <View style={styles.buttons}>
        <SourceButton
          icon="folder-open-outline"
          label={t('file.pick')}
          onPress={pickFile}
        />
        {permission !== 'denied' && (
          <SourceButton
            icon="camera-outline"
            label={t('camera.open')}
            onPress={openCamera}
          />
        )}
      </View>
      {permission === 'denied' && (
        <Banner
          tone="neutral"
          icon="camera-outline"
          message={t('camera.denied')}
          actionLabel={t('camera.openSettings')}
          onAction={() => permissions.openSettings()}
        />
      )}
      {camera.isOpen && isFocused && (
        <CameraOverlay
          onConfirm={selectPhoto}
          onError={reportCameraError}
          onClose={camera.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.secondary,
    backgroundColor: colors.surface,
  },
}));
