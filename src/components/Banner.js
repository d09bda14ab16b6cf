import {StyleSheet, View} from 'react-native';
import {getToneColor, radius, spacing, useTheme} from '../styles';
import Icon from './Icon';
import Text from './Text';
import TextLink from './TextLink';

const TONE_ICONS = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export default function Banner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isStrip,
  style,
}) {
  const backgroundColor = useTheme().tones[tone].background;
  const color = getToneColor(tone);
  const action = Boolean(actionLabel) && (
    <TextLink
      label={actionLabel}
      color={color}
      onPress={onAction}
      style={styles.action}
    />
  );

  return (
    <View
      style={[
        styles.banner,
        isStrip ? styles.strip : styles.box,
        {backgroundColor},
        style,
      ]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite">
          {Boolean(title) && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text color={color} style={styles.message}>
              {message}
            </Text>
          )}
        </View>
        {!isStrip && action}
      </View>
      {isStrip && action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: spacing.sm},
  box: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.control,
  },
  strip: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {flex: 1, gap: spacing.xs},
  message: {fontSize: 13, lineHeight: 18},
  action: {marginVertical: -spacing.sm},
});
