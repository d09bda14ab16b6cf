import {useBottomInset} from '../hooks/useBottomInset';
import {createStyles, spacing} from '../styles';
import Button from './Button';

export default function FloatingButton({style, ...buttonProps}) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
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
