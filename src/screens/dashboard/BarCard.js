import {StyleSheet, View} from 'react-native';
import {Card, Text, Touchable} from '../../components';
import {radius, spacing, useTheme} from '../../styles';
import {formatCount} from '../../utils/numbers';

const BAR_HEIGHT = 10;

function BarRow({label, count, maxCount, color, hasWideLabel, onPress}) {
  const {colors, touchTarget} = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      onPress={onPress}
      style={[styles.row, {minHeight: touchTarget}]}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={hasWideLabel ? styles.wideLabel : styles.label}>
        {label}
      </Text>
      <View style={[styles.track, {backgroundColor: colors.divider}]}>
        {count > 0 && (
          <View
            style={[
              styles.bar,
              {
                width: `${(count / maxCount) * 100}%`,
                backgroundColor: colors[color],
              },
            ]}
          />
        )}
      </View>
      <Text variant="bodyStrong" align="right" style={styles.count}>
        {formatCount(count)}
      </Text>
    </Container>
  );
}

/** @param {{bars: {key: string, label: string, count: number, color: string, onPress?: () => void}[]}} props */
export default function BarCard({title, hint, bars, hasWideLabels}) {
  const maxCount = Math.max(...bars.map(({count}) => count));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      {bars.map(({key, ...bar}) => (
        <BarRow
          key={key}
          maxCount={maxCount}
          hasWideLabel={hasWideLabels}
          {...bar}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {minWidth: 84},
  wideLabel: {width: '52%'},
  track: {flex: 1, height: BAR_HEIGHT, borderRadius: radius.round},
  bar: {height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.round},
  count: {minWidth: spacing.xxl},
});
