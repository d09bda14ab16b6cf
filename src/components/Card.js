import {View} from 'react-native';
import {createStyles} from '../styles';
import Touchable from './Touchable';

export default function Card({isPadded = true, style, ...containerProps}) {
  const styles = useStyles();
  const isPressable = containerProps.onPress || containerProps.onLongPress;
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded ? styles.padded : styles.clipped, style]}
      {...containerProps}
    />
  );
}

const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  card: {
    ...shadows.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: {padding: spacing.lg},
  clipped: {overflow: 'hidden'},
}));
