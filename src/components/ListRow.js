import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleLines = 2,
  titleColor,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  children,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, gap: 1},
});
