import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, SectionTitle, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import PricePlot from './PricePlot';
import {
  formatMonthAndYear,
  formatPriceRange,
  formatRoundedPrice,
} from './priceText';

const STEPS_BY_ACTION = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map(name => ({
  name,
}));

/**
 * Renders nothing for fewer than two months.
 *
 * @param {{series: import('../../api/schema').PricePoint[]}} props
 */
export default function PriceChartCard({series}) {
  const {t} = useTranslation('prices');
  const [selectedMonth, setSelectedMonth] = useState(null);
  if (series.length < 2) {
    return null;
  }
  const point =
    series.find(({month}) => month === selectedMonth) ??
    series[series.length - 1];
  const selectedIndex = series.indexOf(point);
  const selectIndex = index => setSelectedMonth((series[index] ?? point).month);
  const {award_count: count} = point;
  const summary = t('chart.summary', {
    month: formatMonthAndYear(point.month),
    price: formatRoundedPrice(point.median_price),
  });
  const details = joinParts(
    t('awardCount', {count, total: formatCount(count)}),
    count > 1 && formatPriceRange(point),
  );
  return (
    <Card style={styles.card}>
      <SectionTitle title={t('chart.title')} />
      <View
        accessible
        role="slider"
        aria-label={t('chart.title')}
        aria-valuetext={joinParts(summary, details)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(selectedIndex + STEPS_BY_ACTION[nativeEvent.actionName])
        }>
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {details}
        </Text>
        <PricePlot
          series={series}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('chart.legend')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  details: {marginBottom: spacing.sm},
});
