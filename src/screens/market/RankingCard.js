import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {createStyles} from '../../styles';
import {formatCompactMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import ExpandableRows from './ExpandableRows';
import {describeDiscount, formatCountOf} from './marketText';

const COLLAPSED_COUNT = 4;
const BAR_HEIGHT = 6;

function RankingRow({share, label, maxValue, onPress}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.expanded}>
          {label}
        </Text>
        <Text variant="bodyStrong">
          {formatCompactMoney(share.total_value)}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${(100 * share.total_value) / maxValue}%`},
          ]}
        />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.expanded}>
          {joinParts(
            formatCountOf('purchases', share.purchase_count),
            describeDiscount(share),
          )}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
    </Container>
  );
}

/** Ranks `shares` by value. `createOpener(share)` can return the row's press handler. */
export default function RankingCard({title, shares, getLabel, createOpener}) {
  if (shares.length === 0) {
    return null;
  }
  const maxValue = Math.max(...shares.map(share => share.total_value)) || 1;
  return (
    <ExpandableRows
      title={title}
      collapsedCount={COLLAPSED_COUNT}
      rows={shares.map((share, index) => (
        <RankingRow
          key={index}
          share={share}
          label={getLabel(share)}
          maxValue={maxValue}
          onPress={createOpener?.(share)}
        />
      ))}
    />
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  line: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  expanded: {flex: 1},
  track: {
    height: BAR_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
}));
