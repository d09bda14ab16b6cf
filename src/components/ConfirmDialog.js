import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {createStyles, spacing} from '../styles';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import Overlay from './Overlay';
import Text from './Text';

const MAX_WIDTH = 400;

/** `isLoading` holds only the confirmation, while `isBusy` also prevents leaving. */
export default function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isLoading,
  error,
  errorNamespace,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // On iOS, Paper applies a `maxWidth` to the content but not to its background.
  const width = Math.min(
    MAX_WIDTH,
    useWindowDimensions().width - 2 * spacing.xl,
  );
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay>
      <Modal
        visible
        dismissable={!isBusy}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, {width}]}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"

          contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          {children}
          <ErrorBanner error={error} namespace={errorNamespace} />
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('actions.confirm')}
              isBusy={isBusy || isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              variant="text"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={isBusy}
              onPress={() => onCancel()}
            />
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  overlay: {padding: spacing.xl},
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md},
  actions: {marginTop: spacing.sm, gap: spacing.xs},
}));
