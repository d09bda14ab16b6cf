import {ActivityIndicator, View} from 'react-native';
import {createStyles, useTheme} from '../styles';
import {formatBadgeCount} from '../utils/numbers';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  tinted: 'primary',
  filled: 'onPrimary',
  header: 'onHeader',
  headerTile: 'onHeader',
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        <Icon name={icon} size={variant === 'header' ? 24 : 22} color={color} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  tinted: {width: 48, height: 48, backgroundColor: colors.primaryTint},
  filled: {width: 48, height: 48, backgroundColor: colors.primary},
  headerTile: {width: 48, height: 48, backgroundColor: colors.headerControl},
  disabled: {opacity: 0.45},
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
