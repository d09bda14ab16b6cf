import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../styles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  surface: 'text',
  surfaceSelected: 'onPrimary',
  header: 'onHeader',
  headerSelected: 'headerEnd',
};

export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isOnHeader,
  disabled,
  onPress,
  onRemove,
  style,
  ...containerProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const background = isOnHeader ? 'header' : 'surface';
  const appearance = isSelected ? `${background}Selected` : background;
  const color = LABEL_COLORS[appearance];
  const endIcon = onRemove ? 'close' : trailingIcon;
  const Container = onPress || onRemove ? Touchable : View;

  return (
    <Container
      aria-label={onRemove ? t('removeItem', {label}) : label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      style={[styles.target, disabled && styles.disabled, style]}
      {...containerProps}>
      <View style={[styles.pill, styles[appearance]]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={15} color={color} />}
      </View>
    </Container>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.45},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
  surface: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  surfaceSelected: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  header: {backgroundColor: colors.headerControl},
  headerSelected: {backgroundColor: colors.onHeader},
}));
