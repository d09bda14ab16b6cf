import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatMoney, formatUnitPrice} from '../../utils/money';
import {
  computeMaximumDiscount,
  computeTotal,
} from '../../utils/pricing/formulas';
import {formatRate} from '../../utils/pricing/valueText';

/** What the session compares a bid with: unit prices for a line, totals for a lot. */
export function getBidLimits({line, lot}) {
  return lot
    ? {
        minimum: lot.totals.minimum_total,
        breakEven: lot.totals.break_even_total,
        estimate: lot.totals.estimated_total,
        initial: lot.totals.priced_line_count ? lot.totals.initial_total : null,
      }
    : {
        minimum: line.minimum_price,
        breakEven: line.break_even_price,
        estimate: line.estimated_unit_price,
        initial: line.initial_price,
        minimumTotal: computeTotal(line.quantity, line.minimum_price),
      };
}

function formatLimit(price, {estimate}, isDiscount) {
  if (!isDiscount) {
    return price && formatUnitPrice(price);
  }
  const discount = computeMaximumDiscount(estimate, price);
  return discount && formatRate(discount);
}

function Fact({label, text}) {
  const styles = useStyles();
  return (
    Boolean(text) && (
      <View accessible style={styles.fact}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{text}</Text>
      </View>
    )
  );
}

/** The lowest bid that keeps the margin, in a large font. */
export default function FloorCard({
  title,
  description,
  limits,
  isDiscount,
  isLot,
  children,
}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const floor = formatLimit(limits.minimum, limits, isDiscount);
  const priceLabel = t(isLot ? 'session.lotFloor' : 'session.unitFloor');
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading" color="primary">
          {title}
        </Text>
        <Text numberOfLines={2}>{description}</Text>
      </View>
      <View accessible style={styles.floor}>
        <Text variant="captionStrong" color="primary">
          {isDiscount ? t('references.maximumDiscount') : priceLabel}
        </Text>
        {floor ? (
          <Text
            variant="figureLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.floorValue}>
            {floor}
          </Text>
        ) : (
          <Text color="textSecondary">
            {t(limits.minimum ? 'session.needsEstimate' : 'session.needsCost')}
          </Text>
        )}
        {Boolean(limits.minimumTotal) && (
          <Text variant="caption" color="primary">
            {t('totalOf', {value: formatMoney(limits.minimumTotal)})}
          </Text>
        )}
      </View>
      <View style={styles.facts}>
        <Fact
          label={t('session.breakEven')}
          text={formatLimit(limits.breakEven, limits, isDiscount)}
        />
        <Fact
          label={t('session.initial')}
          text={formatLimit(limits.initial, limits, isDiscount)}
        />
        <Fact
          label={t('references.estimate')}
          text={limits.estimate && formatUnitPrice(limits.estimate)}
        />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  card: {gap: spacing.md},
  floor: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  floorValue: {fontSize: 42, lineHeight: 54},
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  fact: {flexGrow: 1},
}));
