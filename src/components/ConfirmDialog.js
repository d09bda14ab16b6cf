import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {createStyles} from '../styles';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import Text from './Text';

export default function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        dismissable={!isBusy}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.overlay}
        contentContainerStyle={styles.dialog}>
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
          <ErrorBanner error={error} />
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('actions.confirm')}
              isBusy={isBusy}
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
    </Portal>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  overlay: {padding: spacing.xl},
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md},
  actions: {marginTop: spacing.sm, gap: spacing.xs},
}));
