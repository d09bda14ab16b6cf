import {StyleSheet, View} from 'react-native';
import {getToneColor, radius, spacing, useTheme} from '../styles';
import Icon from './Icon';
import Text from './Text';

const BORDER_WIDTH = 1;

export default function Badge({
  label,
  tone = 'primary',
  icon,
  isUppercase = true,
  style,
}) {
  const {colors, tones} = useTheme();
  const pillColors = {
    backgroundColor: tones[tone].background,
    borderColor: colors.badgeBorder,
  };
  const color = getToneColor(tone);
  // The outer view takes the parent's alignment, so the pill is never stretched.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.label, isUppercase && styles.uppercase]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%', alignItems: 'flex-start'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs - BORDER_WIDTH,
    paddingHorizontal: spacing.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
  uppercase: {textTransform: 'uppercase', letterSpacing: 0.2},
});
