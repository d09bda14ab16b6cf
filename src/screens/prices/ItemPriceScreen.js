import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Header,
  OfflineBanner,
  PremiumGate,
  QueryView,
  Screen,
  ScreenScroll,
  Text,
} from '../../components';
import {useItemPriceDetail} from '../../hooks/usePrices';
import {useClientName} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatQuantityAndUnit} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import CompetitorsCard from '../market/CompetitorsCard';
import ExpandableText from '../notice/ExpandableText';
import ComparableSection from './ComparableSection';
import CoverageNote from './CoverageNote';
import PredictionCard from './PredictionCard';
import PriceChartCard from './PriceChartCard';
import PriceSkeleton from './PriceSkeleton';
import {collapseWhitespace} from './priceText';

function ItemPrice({item}) {
  const {t} = useTranslation('notice');
  const query = useItemPriceDetail(item);
  return (
    <>
      <OfflineBanner query={query} />
      <QueryView query={query} skeleton={<PriceSkeleton />}>
        {detail => (
          <ScreenScroll onRefresh={query.refetch}>
            <View style={styles.item}>
              <Text variant="label" color="primary">
                {joinParts(
                  t('items.number', {number: detail.item_number}),
                  formatQuantityAndUnit(detail),
                )}
              </Text>
              <ExpandableText
                text={collapseWhitespace(detail.description)}
                collapsedLineCount={2}
              />
            </View>
            <PredictionCard detail={detail} />
            <ComparableSection item={item} comparables={detail.comparables} />
            <PriceChartCard series={detail.series} />
            <CompetitorsCard {...item} />
            <CoverageNote />
          </ScreenScroll>
        )}
      </QueryView>
    </>
  );
}

export default function ItemPriceScreen({route}) {
  const {noticeId, itemNumber} = route.params;
  const {t} = useTranslation('prices');
  return (
    <Screen>
      <Header hasBack title={t('item.title')} eyebrow={useClientName()} />
      <PremiumGate feature="prices">
        <ItemPrice item={{noticeId, itemNumber}} />
      </PremiumGate>
    </Screen>
  );
}

const styles = StyleSheet.create({item: {gap: spacing.xs}});
