import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  Figure,
  FigureGrid,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatMoney} from '../../utils/money';
import {isPositive} from '../../utils/pricing/formulas';
import {getResult} from '../../utils/pricing/lineCalculation';
import {listActiveLines} from '../../utils/pricing/sheetCalculation';
import {getLockCode} from '../../utils/stages';
import MoveSheets from '../board/MoveSheets';
import SyncBanners from '../board/SyncBanners';
import {useCardMove} from '../board/useCardMove';
import AwardSheet from './AwardSheet';
import LineResult, {ResultChips} from './LineResult';
import {buildLinesChange} from './sheetChanges';
import SheetHeader from './SheetHeader';
import SheetLoader from './SheetLoader';
import {buildRows, getRowType} from './sheetRows';
import {useQuickEdit} from './useQuickEdit';

const NO_RESULT = {
  result: null,
  awarded_quantity: null,
  awarded_unit_price: null,
};

/** The lines that were bid on or won. Without any price, every line can have a result. */
function listResultLines({lines, totals}) {
  return listActiveLines(lines).filter(
    line =>
      totals.priced_line_count === 0 ||
      line.price ||
      line.result ||
      getResult(line) === 'won',
  );
}

/** Returns the stage that the results lead to, or null while they do not decide it. */
function getFinalStage(lines, {awarded_total: awardedTotal}) {
  if (isPositive(awardedTotal)) {
    return 'awarded';
  }
  const isLostOrVoid = line => ['lost', 'void'].includes(getResult(line));
  return lines.length > 0 && lines.every(isLostOrVoid) ? 'lost' : null;
}

function GroupResult({title, ...chipProps}) {
  return (
    <View style={styles.group}>
      <SectionTitle title={title} />
      <ResultChips {...chipProps} />
    </View>
  );
}

function ResultSummary({lines, totals}) {
  const {t} = useTranslation('priceSheet');
  const wonCount = lines.filter(line => getResult(line) === 'won').length;
  const openCount = lines.filter(line => !getResult(line)).length;
  return (
    <Card isPadded={false}>
      <FigureGrid>
        <Figure
          label={t('board:fields.awarded_value')}
          value={formatMoney(totals.awarded_total)}
          caption={t('results.ofBid', {value: formatMoney(totals.total)})}
        />
        <Figure
          label={t('results.wonItems')}
          value={t('editor.position', {number: wonCount, total: lines.length})}
          caption={openCount > 0 && t('results.openCount', {count: openCount})}
        />
      </FigureGrid>
    </Card>
  );
}

function Results({card, query}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const sheet = query.data;
  const {applyChange, editLines} = useQuickEdit(card, sheet);
  const move = useCardMove();
  const [editedNumber, setEditedNumber] = useState(null);
  const lines = useMemo(() => listResultLines(sheet), [sheet]);
  const rows = useMemo(() => buildRows(sheet, lines), [lines, sheet]);
  const editedLine = lines.find(line => line.item_number === editedNumber);
  const finalStage = getFinalStage(lines, sheet.totals);
  const setLineResult = (someLines, result) =>
    applyChange(buildLinesChange(someLines, () => ({result})));
  const setGroupResult = (someLines, result) =>
    editLines(someLines, () => ({result}));

  const renderItem = ({item: {lot, line, lines: lotLines}}) =>
    lot ? (
      <GroupResult
        title={t('lot', {name: lot.name})}
        lines={lotLines}
        onChange={setGroupResult}
      />
    ) : (
      <LineResult
        line={line}
        onChange={setLineResult}
        onEditAward={() => setEditedNumber(line.item_number)}
        onAcceptPortal={() => editLines([line], () => NO_RESULT)}
      />
    );
  const header = lines.length > 0 && (
    <>
      <ResultSummary lines={lines} totals={sheet.totals} />
      {canEdit && lines.length > 1 && sheet.lots.length === 0 && (
        <GroupResult
          title={t('results.allItems')}
          lines={lines}
          onChange={setGroupResult}
        />
      )}
    </>
  );
  return (
    <Screen>
      <SheetHeader eyebrow={card.notice.title} title={t('menu.results')} />
      <SyncBanners query={query} />
      <PagedList
        query={query}
        items={rows}
        renderItem={renderItem}
        getItemType={getRowType}
        gap={spacing.sm}
        header={header}
        empty={<EmptyState illustration="catalog" title={t('empty.title')} />}
      />
      {canEdit && finalStage && !getLockCode(card) && (
        <ActionBar>
          <Button
            isExpanded
            label={t('board:move.toStage', {
              stage: t(`board:stages.${finalStage}`),
            })}
            onPress={() => move.requestMove(card, finalStage)}
          />
        </ActionBar>
      )}
      <MoveSheets move={move} />
      {editedLine && (
        <AwardSheet
          card={card}
          sheet={sheet}
          line={editedLine}
          onClose={() => setEditedNumber(null)}
        />
      )}
    </Screen>
  );
}

/** Records who won each item. The portal's result counts until a member records another. */
export default function ResultsScreen({route}) {
  const {t} = useTranslation('priceSheet');
  return (
    <SheetLoader
      opportunityId={route.params.opportunityId}
      title={t('menu.results')}>
      {loaded => <Results {...loaded} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.xs, paddingTop: spacing.sm},
});
