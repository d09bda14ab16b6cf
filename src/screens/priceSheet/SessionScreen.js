import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  EmptyState,
  PagedList,
  Screen,
  SearchInput,
} from '../../components';
import {useRole} from '../../hooks/useSession';
import {hasLotBid, listActiveLines} from '../../utils/pricing/sheetCalculation';
import {formatValue} from '../../utils/pricing/valueText';
import {joinParts} from '../../utils/text';
import SyncBanners from '../board/SyncBanners';
import {collapseWhitespace} from '../prices/priceText';
import BidOutcome from './BidOutcome';
import FinalBidSheet from './FinalBidSheet';
import FloorCard, {getBidLimits} from './FloorCard';
import {IncompleteLotWarning} from './LotHeading';
import SheetHeader from './SheetHeader';
import SheetLoader from './SheetLoader';
import {
  buildRows,
  getRowType,
  MAX_QUERY_LENGTH,
  MIN_SEARCHABLE_COUNT,
  searchLines,
} from './sheetRows';
import {describeLineName, isDiscountSheet} from './sheetText';
import {WarningLabels} from './Warnings';

const BID_FIELDS = [
  'final_total',
  'final_unit_price',
  'final_discount_percent',
];
const DESCRIBED_LINE_COUNT = 3;

/** What is bid on: each lot, and each line outside the lots, that has a price or a floor. */
function listBidRows(sheet, text) {
  const lines = listActiveLines(sheet.lines).filter(
    line => line.price || line.minimum_price,
  );
  return buildRows(sheet, searchLines(lines, text)).filter(
    row => row.lot || !row.line.lot,
  );
}

function describeLot({lot, lines}, t) {
  const descriptions = lines
    .slice(0, DESCRIBED_LINE_COUNT)
    .map(line => collapseWhitespace(line.description));
  return joinParts(
    t('itemCount', {count: lot.totals.line_count}),
    descriptions.join('; '),
  );
}

function BidCard({row, isDiscount, onEditBid, onOpenLot}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const {line, lot} = row;
  const record = lot ?? line;
  const bidName = BID_FIELDS.find(name => record[name]);
  return (
    <FloorCard
      title={lot ? t('lot', {name: lot.name}) : describeLineName(line)}
      description={
        lot ? describeLot(row, t) : collapseWhitespace(line.description)
      }
      limits={getBidLimits(row)}
      isDiscount={isDiscount}
      isLot={Boolean(lot)}>
      {Boolean(bidName) && <BidOutcome totals={lot?.totals ?? line} />}
      {lot ? (
        <IncompleteLotWarning totals={lot.totals} />
      ) : (
        <WarningLabels warnings={line.warnings} />
      )}
      {(canEdit || Boolean(bidName)) && (
        <Button
          isCompact
          variant={bidName ? 'outline' : 'primary'}
          icon={bidName && 'checkmark-circle'}
          label={
            bidName
              ? t('session.finalBid', {
                  value: formatValue(bidName, record[bidName]),
                })
              : t('session.enterBid')
          }
          onPress={canEdit ? onEditBid : undefined}
        />
      )}
      {hasLotBid(lot) && (
        <Button
          isCompact
          variant="secondary"
          label={t('adjusted.title')}
          onPress={() => onOpenLot(lot)}
        />
      )}
    </FloorCard>
  );
}

function Session({card, query}) {
  const {t} = useTranslation('priceSheet');
  const navigation = useNavigation();
  const sheet = query.data;
  const [text, setText] = useState('');
  const [editedId, setEditedId] = useState(null);
  const rows = useMemo(() => listBidRows(sheet, text), [sheet, text]);
  const editedRow = rows.find(row => row.id === editedId);
  const params = {opportunityId: card.id};
  const openLot = lot =>
    navigation.navigate('AdjustedLot', {...params, lotName: lot.name});

  function showSavedBid(bid) {
    setEditedId(null);
    if (editedRow.lot && bid) {
      openLot(editedRow.lot);
    }
  }

  return (
    <Screen>
      <SheetHeader eyebrow={card.notice.title} title={t('menu.session')}>
        {(rows.length >= MIN_SEARCHABLE_COUNT || text !== '') && (
          <SearchInput
            isOnHeader
            value={text}
            placeholder={t('search')}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
          />
        )}
      </SheetHeader>
      <SyncBanners query={query} />
      <PagedList
        query={query}
        items={rows}
        getItemType={getRowType}
        keyboardDismissMode="on-drag"
        renderItem={({item: row}) => (
          <BidCard
            row={row}
            isDiscount={isDiscountSheet(sheet)}
            onEditBid={() => setEditedId(row.id)}
            onOpenLot={openLot}
          />
        )}
        empty={
          text ? (
            <EmptyState title={t('noResults')} />
          ) : (
            <EmptyState
              illustration="catalog"
              title={t('session.emptyTitle')}
              message={t('session.emptyMessage')}
            />
          )
        }
      />
      {sheet.has_final_bid && (
        <ActionBar>
          <Button
            isExpanded
            variant="secondary"
            icon="trophy-outline"
            label={t('menu.results')}
            onPress={() => navigation.navigate('ItemResults', params)}
          />
        </ActionBar>
      )}
      {editedRow && (
        <FinalBidSheet
          card={card}
          sheet={sheet}
          line={editedRow.line}
          lot={editedRow.lot}
          hint={t('session.bidHint')}
          onSaved={showSavedBid}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}

/** The floors to bid down to during the session, and the final bids. */
export default function SessionScreen({route}) {
  const {t} = useTranslation('priceSheet');
  return (
    <SheetLoader
      opportunityId={route.params.opportunityId}
      title={t('menu.session')}>
      {loaded => <Session {...loaded} />}
    </SheetLoader>
  );
}
