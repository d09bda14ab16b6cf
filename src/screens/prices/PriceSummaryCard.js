import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Card, Figure, FigureGrid, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCount, formatPercent} from '../../utils/numbers';
import PriceHeadline from './PriceHeadline';
import RangeBar from './RangeBar';

/** @param {{summary: import('../../api/schema').PriceSummary}} props */
export default function PriceSummaryCard({summary}) {
  const {t} = useTranslation('prices');
  const {median_price: price, usual_discount: discount, unit} = summary;
  if (price === null) {
    return <Banner tone="neutral" message={t('search.tooFew')} />;
  }
  const unitCount = summary.units.find(entry => entry.unit === unit);
  return (
    <Card isPadded={false}>
      <View style={styles.prices}>
        <PriceHeadline label={t('search.median')} price={price} unit={unit} />
        <RangeBar price={price} range={summary} />
        <Text variant="caption" color="textSecondary">
          {t('search.rangeNote')}
        </Text>
      </View>
      <FigureGrid>
        <Figure
          label={t('search.awards')}
          value={formatCount(unitCount?.award_count ?? summary.award_count)}
          caption={t(summary.is_truncated ? 'search.newest' : 'search.inUnit')}
        />
        {discount !== null && (
          <Figure
            label={t('usualDiscount')}
            value={formatPercent(discount)}
            caption={t('item.discountNote')}
          />
        )}
      </FigureGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  prices: {padding: spacing.lg, gap: spacing.sm},
});
