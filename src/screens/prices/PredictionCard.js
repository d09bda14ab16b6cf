import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Figure,
  FigureGrid,
  IconTile,
  Text,
} from '../../components';
import {spacing} from '../../styles';
import {formatUnitPrice, formatWholeMoney} from '../../utils/money';
import {formatPercent} from '../../utils/numbers';
import PriceHeadline from './PriceHeadline';
import {describeEstimateGap} from './priceText';
import RangeBar from './RangeBar';

const SEARCH_WORD_COUNT = 2;

/** A description starts with the product's name, and a longer query finds less. */
function suggestQuery(description) {
  // The federal catalog follows the name with attributes, as in "Biscoito sabor: coco".
  const name = description.replace(/\s\S+:[\s\S]*/, '');
  const words = name.toLowerCase().match(/[a-zà-ú]{3,}/g) ?? [];
  return words.slice(0, SEARCH_WORD_COUNT).join(' ');
}

function NoPredictionCard({detail}) {
  const {t} = useTranslation('prices');
  const navigation = useNavigation();
  const keyPrefix = `noPrediction.${detail.no_prediction_reason}`;
  const openSearch = () =>
    navigation.navigate('PriceSearch', {q: suggestQuery(detail.description)});
  return (
    <Card style={styles.explanation}>
      <View style={styles.titleRow}>
        <IconTile icon="help-circle-outline" tone="warning" />
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`${keyPrefix}.title`)}
        </Text>
      </View>
      <Text color="textSecondary">{t(`${keyPrefix}.message`)}</Text>
      {Boolean(detail.estimate) && (
        <Text variant="label">
          {t('agencyEstimate', {price: formatUnitPrice(detail.estimate)})}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="search"
        label={t('noPrediction.search')}
        onPress={openSearch}
      />
    </Card>
  );
}

/** @param {{detail: import('../../api/schema').ItemPriceDetail}} props */
export default function PredictionCard({detail}) {
  const {t} = useTranslation('prices');
  const {prediction, estimate, quantity} = detail;
  if (!prediction) {
    return <NoPredictionCard detail={detail} />;
  }
  const {price, usual_discount: discount} = prediction;
  const hasDiscount = discount !== null && discount >= 0;
  // With an estimate, the usual discount is already the price's distance from it.
  const remark = estimate
    ? !hasDiscount && describeEstimateGap(price, estimate)
    : t('item.noEstimate');
  return (
    <Card isPadded={false}>
      <View style={styles.prediction}>
        <PriceHeadline
          label={t('item.likelyPrice')}
          price={price}
          unit={detail.unit}>
          {Boolean(remark) && <Text variant="label">{remark}</Text>}
        </PriceHeadline>
        <RangeBar price={price} range={prediction} estimate={estimate} />
        <Text variant="caption" color="textSecondary">
          {t('item.rangeNote')}{' '}
          {t(`item.basis.${prediction.basis}`, {
            count: detail.comparable_count,
          })}
        </Text>
      </View>
      <FigureGrid>
        {hasDiscount && (
          <Figure
            label={t('usualDiscount')}
            value={formatPercent(discount)}
            caption={t('item.discountNote')}
          />
        )}
        {Number(quantity) > 1 && (
          <Figure
            label={t('item.likelyTotal')}
            value={formatWholeMoney(price * quantity)}
            caption={t('item.totalNote')}
          />
        )}
      </FigureGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  prediction: {padding: spacing.lg, gap: spacing.md},
  explanation: {gap: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
