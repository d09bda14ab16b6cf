import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles} from '../../styles';
import {formatMoney} from '../../utils/money';
import {formatShortDecimal} from '../../utils/numbers';

// Indexed by the sign of the difference, plus one.
const SUMMARY_KEYS = ['gap.higher', 'gap.equal', 'gap.lower'];

function Bar({label, value, maxValue, isOwn}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.barGroup}>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{formatMoney(value)}</Text>
      </View>
      <View
        style={[
          styles.bar,
          isOwn && styles.ownBar,
          {width: `${(100 * value) / maxValue}%`},
        ]}
      />
    </View>
  );
}

/** @param {{gap: import('../../api/schema').PriceGap}} props */
export default function PriceGap({gap}) {
  const {t} = useTranslation('outcome');
  const styles = useStyles();
  const maxValue = Math.max(gap.bid_total, gap.winning_total);
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong">
        {t(SUMMARY_KEYS[Math.sign(gap.difference) + 1], {
          value: formatMoney(Math.abs(gap.difference)),
          percent: formatShortDecimal(100 * Math.abs(gap.difference_rate)),
        })}
      </Text>
      <Bar
        isOwn
        label={t('gap.bid')}
        value={gap.bid_total}
        maxValue={maxValue}
      />
      <Bar
        label={t('gap.winning')}
        value={gap.winning_total}
        maxValue={maxValue}
      />
      <Text variant="caption" color="textSecondary">
        {t(gap.is_approximate ? 'gap.approximate' : 'gap.exact', {
          count: gap.item_count,
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  container: {gap: spacing.md, padding: spacing.lg},
  barGroup: {gap: spacing.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: {height: 8, borderRadius: radius.round, backgroundColor: colors.accent},
  ownBar: {backgroundColor: colors.primary},
}));
