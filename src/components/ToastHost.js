import {Portal, Snackbar} from 'react-native-paper';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {hideToast, useToastStore} from '../stores/toastStore';
import {createStyles} from '../styles';
import Text from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const BOTTOM_BAR_CLEARANCE = 72;

export default function ToastHost() {
  const styles = useStyles();
  const toast = useToastStore(state => state.toast);
  const bottom = useKeyboardHeight() + BOTTOM_BAR_CLEARANCE;
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  const action = toast.actionLabel
    ? {
        label: toast.actionLabel,
        onPress: () => toast.onAction(),
        labelStyle: styles.actionLabel,
      }
    : undefined;

  // A portal mounted per toast lies above the sheets that are already open.
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        action={action}
        duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        onDismiss={() => hideToast(toast.id)}
        wrapperStyle={{bottom}}
        style={styles.toast}>
        <Text color="onHeader">{toast.message}</Text>
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStyles(({radius, spacing, typography}) => ({
  toast: {marginHorizontal: spacing.lg, borderRadius: radius.control},
  actionLabel: {...typography.bodyStrong, marginVertical: spacing.md},
}));
