import {ActivityIndicator} from 'react-native';
import {createStyles, useTheme} from '../styles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'text',
  text: 'primary',
  danger: 'onPrimary',
  dangerTint: 'error',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  isCompact,
  isExpanded,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        disabled && !isBusy && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'cardTitle'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  compact: {minHeight: touchTarget, paddingHorizontal: spacing.md},
  expanded: {flexGrow: 1, flexShrink: 1},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.primaryTint},
  outline: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  danger: {backgroundColor: colors.error},
  dangerTint: {backgroundColor: colors.errorTint},
}));
