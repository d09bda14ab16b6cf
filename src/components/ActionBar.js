import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {createStyles, spacing} from '../styles';

export default function ActionBar({style, children}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return <View style={[styles.bar, {paddingBottom}, style]}>{children}</View>;
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
