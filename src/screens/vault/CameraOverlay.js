import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton, Overlay, Text, Touchable} from '../../components';
import {useAndroidBackButton} from '../../hooks/useAndroidBackButton';
import {logStorageError} from '../../offline/database';
import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../styles';
import {darkTheme} from '../../styles/theme';

/** Takes a photo and lets the user review it before `onConfirm(photo)`. */
export default function CameraOverlay({onConfirm, onError, onClose}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  const {top: paddingTop, bottom: paddingBottom} = useSafeAreaInsets();
  const {CameraView, files} = useServices();
  const cameraRef = useRef(null);
  const capture = useMutation({
    mutationFn: () => cameraRef.current.takePhoto(),
    onError,
  });
  const photo = capture.data;

  function discardPhoto() {
    if (photo) {
      files.delete(photo).catch(logStorageError);
    }
    capture.reset();
  }

  function closeCamera() {
    discardPhoto();
    onClose();
  }

  useAndroidBackButton(closeCamera);

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={t('camera.title')}
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          {paddingTop, paddingBottom},
        ]}>
        <View style={styles.topBar}>
          <IconButton
            icon="close"
            variant="header"
            label={t('common:actions.close')}
            onPress={closeCamera}
          />
          <Text role="heading" variant="heading" color="onHeader">
            {t('camera.title')}
          </Text>
        </View>
        <View style={styles.viewport}>
          {photo ? (
            <Image
              aria-label={t('camera.photo')}
              source={{uri: photo.uri}}
              resizeMode="contain"
              style={styles.fill}
            />
          ) : (
            <>
              <CameraView
                ref={cameraRef}
                onError={onError}
                style={styles.fill}
              />
              <View style={styles.guide} />
            </>
          )}
        </View>
        <Text color="onHeaderMuted" align="center" style={styles.hint}>
          {t(photo ? 'camera.reviewHint' : 'camera.hint')}
        </Text>
        <View style={styles.controls}>
          {photo ? (
            <>
              <Button
                isExpanded
                variant="secondary"
                label={t('camera.retake')}
                onPress={discardPhoto}
              />
              <Button
                isExpanded
                label={t('camera.confirm')}
                onPress={() => onConfirm(photo)}
              />
            </>
          ) : (
            <Touchable
              aria-label={t('camera.shutter')}
              aria-busy={capture.isPending}
              disabled={capture.isPending}
              onPress={() => capture.mutate()}
              style={styles.shutter}>
              <View style={styles.shutterCenter} />
            </Touchable>
          )}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  // A viewfinder is dark in both color schemes.
  overlay: {backgroundColor: darkTheme.colors.background},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  guide: {
    position: 'absolute',
    inset: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  hint: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: 100,
    paddingHorizontal: spacing.lg,
  },
  shutter: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.onHeader,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.onHeader,
  },
}));
