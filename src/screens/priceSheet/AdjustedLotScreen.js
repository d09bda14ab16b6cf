import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionBar,
  Badge,
  Button,
  Card,
  EmptyState,
  Figure,
  FigureGrid,
  PagedList,
  Screen,
  Text,
} from '../../components';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatMoney, formatUnitPrice} from '../../utils/money';
import {isPositive} from '../../utils/pricing/formulas';
import {hasFinalBid} from '../../utils/pricing/lineCalculation';
import {listActiveLines} from '../../utils/pricing/sheetCalculation';
import {formatRate} from '../../utils/pricing/valueText';
import {joinParts} from '../../utils/text';
import SyncBanners from '../board/SyncBanners';
import {collapseWhitespace} from '../prices/priceText';
import FinalBidSheet from './FinalBidSheet';
import {IncompleteLotWarning} from './LotHeading';
import SheetHeader from './SheetHeader';
import SheetLoader from './SheetLoader';
import {buildLineRow} from './sheetRows';
import {describeLineName, describeMargin} from './sheetText';
import {WarningLabels} from './Warnings';

function LotSummary({lot, canPin}) {
  const {t} = useTranslation('priceSheet');
  const {totals, remainder, final_discount_percent: discount} = lot;
  const explanation = [
    isPositive(remainder) &&
      t('adjusted.remainder', {value: formatMoney(remainder)}),
    canPin && t('adjusted.pinHint'),
  ];
  return (
    <>
      <Card isPadded={false}>
        <FigureGrid>
          <Figure
            label={t('adjusted.bid')}
            value={
              discount ? formatRate(discount) : formatMoney(lot.final_total)
            }
            caption={t('totals.initial', {
              value: formatMoney(totals.initial_total),
            })}
          />
          <Figure
            label={t('totals.adjusted')}
            value={formatMoney(totals.total)}
            caption={describeMargin(totals)}
          />
        </FigureGrid>
      </Card>
      <IncompleteLotWarning totals={totals} />
      <Text variant="caption" color="textSecondary">
        {explanation.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}

function AdjustedLine({line, onPress}) {
  const {t} = useTranslation('priceSheet');
  const isChanged = line.initial_price && line.initial_price !== line.price;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" color="primary" style={styles.expanded}>
          {describeLineName(line)}
        </Text>
        {hasFinalBid(line) && (
          <Badge icon="lock-closed" label={t('adjusted.pinned')} />
        )}
      </View>
      <Text numberOfLines={1}>{collapseWhitespace(line.description)}</Text>
      <View style={styles.row}>
        <Text variant="heading">
          {line.price ? formatUnitPrice(line.price) : t('unpriced')}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.expanded}>
          {isChanged &&
            t('adjusted.was', {value: formatUnitPrice(line.initial_price)})}
        </Text>
        {Boolean(line.total) && (
          <Text variant="caption" color="textSecondary">
            {t('totalOf', {value: formatMoney(line.total)})}
          </Text>
        )}
      </View>
      <WarningLabels warnings={line.warnings} />
    </Card>
  );
}

function AdjustedLot({card, query, lotName}) {
  const {t} = useTranslation('priceSheet');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const sheet = query.data;
  const [editedNumber, setEditedNumber] = useState(null);
  const lot = sheet.lots.find(({name}) => name === lotName);
  const lines = listActiveLines(sheet.lines).filter(
    line => line.lot === lotName,
  );
  const editedLine = lines.find(line => line.item_number === editedNumber);
  // A lot's discount is the same for every item.
  const canPin = canEdit && Boolean(lot?.final_total);
  const closeForm = () => setEditedNumber(null);

  return (
    <Screen>
      <SheetHeader
        eyebrow={joinParts(t('lot', {name: lotName}), card.notice.title)}
        title={t('adjusted.title')}
      />
      <SyncBanners query={query} />
      <PagedList
        query={query}
        items={lines.map(buildLineRow)}
        gap={spacing.sm}
        header={lot && <LotSummary lot={lot} canPin={canPin} />}
        renderItem={({item: {line}}) => (
          <AdjustedLine
            line={line}
            onPress={
              canPin ? () => setEditedNumber(line.item_number) : undefined
            }
          />
        )}
        empty={<EmptyState title={t('noResults')} />}
      />
      <ActionBar>
        <Button
          isExpanded
          icon="document-text-outline"
          label={t('adjusted.openDocuments')}
          onPress={() =>
            navigation.navigate(
              'OpportunityDetail',
              {opportunityId: card.id, tab: 'documents'},
              {pop: true},
            )
          }
        />
      </ActionBar>
      {editedLine && (
        <FinalBidSheet
          card={card}
          sheet={sheet}
          line={editedLine}
          hint={t('adjusted.bidHint')}
          onSaved={closeForm}
          onClose={closeForm}
        />
      )}
    </Screen>
  );
}

/** The unit prices into which the final bid for the lot `lotName` was spread. */
export default function AdjustedLotScreen({route}) {
  const {opportunityId, lotName} = route.params;
  const {t} = useTranslation('priceSheet');
  return (
    <SheetLoader opportunityId={opportunityId} title={t('adjusted.title')}>
      {loaded => <AdjustedLot {...loaded} lotName={lotName} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  expanded: {flexGrow: 1},
});
