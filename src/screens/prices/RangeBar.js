import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles} from '../../styles';
import {formatUnitPrice} from '../../utils/money';
import {formatPriceRange, formatRoundedPrice} from './priceText';

// The share of the track that stays free at each end.
const MARGIN = 0.06;
const TRACK_HEIGHT = 10;
const POINT_SIZE = 20;
const TICK_WIDTH = 3;

/** Returns a function from a price to its position on the track, from 0 to 1. */
function createScale(prices) {
  const min = Math.min(...prices);
  const span = Math.max(...prices) - min;
  return price =>
    span > 0 ? MARGIN + ((price - min) / span) * (1 - 2 * MARGIN) : 0.5;
}

function toPercent(position) {
  return `${position * 100}%`;
}

/** Shifts `children` towards a part of the track without letting them overflow it. */
function LabelRow({start, end = start, children}) {
  const styles = useStyles();
  // Flex factors that sum to under 1 would leave part of the free space unused.
  return (
    <View style={styles.labelRow}>
      <View style={{flex: start * 100}} />
      {children}
      <View style={{flex: (1 - end) * 100}} />
    </View>
  );
}

/** Draws `range` with `price` inside it and, if given, the agency's `estimate`. */
export default function RangeBar({price, range, estimate}) {
  const {t} = useTranslation('prices');
  const styles = useStyles();
  const {lower_price: lower, upper_price: upper} = range;
  const getPosition = createScale([lower, upper, estimate ?? price]);
  const start = getPosition(lower);
  const end = getPosition(upper);
  const estimateLabel =
    estimate && t('estimate', {price: formatUnitPrice(estimate)});
  return (
    <View
      accessible
      role="img"
      aria-label={[formatPriceRange(range), estimateLabel]
        .filter(Boolean)
        .join('. ')}>
      {Boolean(estimate) && (
        <LabelRow start={getPosition(estimate)}>
          <Text variant="captionStrong" color="warning" style={styles.estimate}>
            {estimateLabel}
          </Text>
        </LabelRow>
      )}
      <View style={styles.plot}>
        <View style={styles.track} />
        <View
          style={[
            styles.band,
            {left: toPercent(start), width: toPercent(end - start)},
          ]}
        />
        {Boolean(estimate) && (
          <View
            style={[styles.tick, {left: toPercent(getPosition(estimate))}]}
          />
        )}
        <View style={[styles.point, {left: toPercent(getPosition(price))}]} />
      </View>
      <LabelRow start={start} end={end}>
        <View style={[styles.bounds, {minWidth: toPercent(end - start)}]}>
          <Text variant="label">{formatRoundedPrice(lower)}</Text>
          <Text variant="label">{formatRoundedPrice(upper)}</Text>
        </View>
      </LabelRow>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  labelRow: {flexDirection: 'row'},
  estimate: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  plot: {height: 32, justifyContent: 'center'},
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  band: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
    opacity: 0.55,
  },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: spacing.xs,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  point: {
    position: 'absolute',
    width: POINT_SIZE,
    height: POINT_SIZE,
    marginLeft: -POINT_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  bounds: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
