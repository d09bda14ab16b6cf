import {useBottomInset, useIsInsideTabs} from '../hooks/useBottomInset';
import {useToastStore} from '../stores/toastStore';
import {createStyles, spacing} from '../styles';
import Button from './Button';

const TOAST_CLEARANCE = 100;

export default function FloatingButton({style, ...buttonProps}) {
  const styles = useStyles();
  const hasToast = useToastStore(state => state.toast !== null);
  // The tab bar raises the button to the height at which toasts appear.
  const isCoveredByToast = useIsInsideTabs() && hasToast;
  const bottom =
    useBottomInset() + (isCoveredByToast ? TOAST_CLEARANCE : spacing.lg);
  return <Button style={[styles.button, {bottom}, style]} {...buttonProps} />;
}

const useStyles = createStyles(({radius, shadows}) => ({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    minHeight: 52,
    borderRadius: radius.card,
  },
}));
