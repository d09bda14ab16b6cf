import {useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  QueryView,
  SearchInput,
} from '../../components';
import {usePriceSheet} from '../../hooks/usePriceSheet';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import LineCard from './LineCard';
import LotHeading from './LotHeading';
import RatesBanner from './RatesBanner';
import SelectionBar from './SelectionBar';
import SheetActionBar from './SheetActionBar';
import {
  buildRows,
  getRowType,
  MAX_QUERY_LENGTH,
  MIN_SEARCHABLE_COUNT,
  searchLines,
} from './sheetRows';
import TotalsCard from './TotalsCard';
import {useSelection} from './useSelection';

const FILTERS = {
  unpriced: line => !line.price && !line.is_cancelled,
  warnings: line => line.warnings.length > 0,
};

function FilterChips({lines, filter, onChange}) {
  const {t} = useTranslation('priceSheet');
  const chips = Object.entries(FILTERS)
    .map(([key, matches]) => ({key, count: lines.filter(matches).length}))
    .filter(
      ({key, count}) => key === filter || (count > 0 && count < lines.length),
    );
  return (
    chips.length > 0 && (
      <ChipRow>
        {chips.map(({key, count}) => (
          <Chip
            key={key}
            label={`${t(`filters.${key}`)} ${formatCount(count)}`}
            isSelected={key === filter}
            onPress={() => onChange(key === filter ? null : key)}
          />
        ))}
      </ChipRow>
    )
  );
}

/** Returns a stable function that opens a line, from which the editor steps through `lines`. */
function useOpenLine(card, lines) {
  const navigation = useNavigation();
  const linesRef = useRef(lines);
  useLayoutEffect(() => {
    linesRef.current = lines;
  });
  return useCallback(
    line =>
      navigation.navigate('PriceSheetLine', {
        opportunityId: card.id,
        itemNumber: line.item_number,
        itemNumbers: linesRef.current.map(other => other.item_number),
      }),
    [card.id, navigation],
  );
}

function PriceSheet({card, query}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const sheet = query.data;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(null);
  const selection = useSelection();
  const rows = useMemo(() => {
    const lines = filter ? sheet.lines.filter(FILTERS[filter]) : sheet.lines;
    return buildRows(sheet, searchLines(lines, text));
  }, [filter, sheet, text]);
  const listedLines = rows.filter(row => row.line).map(row => row.line);
  const openLine = useOpenLine(card, listedLines);
  const {numbers, toggleLine} = selection;
  const renderItem = useCallback(
    ({item: {lot, line}}) =>
      lot ? (
        <LotHeading lot={lot} />
      ) : (
        <LineCard
          line={line}
          noticeId={card.notice_id}
          isSelected={numbers?.has(line.item_number)}
          onPress={numbers ? toggleLine : openLine}
          onLongPress={canEdit ? toggleLine : undefined}
        />
      ),
    [canEdit, card.notice_id, numbers, openLine, toggleLine],
  );
  const hasLines = sheet.lines.length > 0;

  const header = hasLines && (
    <>
      <TotalsCard sheet={sheet} />
      {canEdit && <RatesBanner card={card} sheet={sheet} />}
      {(sheet.lines.length >= MIN_SEARCHABLE_COUNT || text !== '') && (
        <SearchInput
          value={text}
          placeholder={t('search')}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      )}
      <FilterChips lines={sheet.lines} filter={filter} onChange={setFilter} />
    </>
  );
  const empty = hasLines ? (
    <EmptyState title={t('noResults')} style={styles.noResults} />
  ) : (
    <EmptyState
      illustration="catalog"
      title={t('empty.title')}
      message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
    />
  );
  return (
    <>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderItem}
        getItemType={getRowType}
        gap={spacing.sm}
        keyboardDismissMode="on-drag"
        header={header}
        empty={empty}
      />
      {numbers ? (
        <SelectionBar
          card={card}
          sheet={sheet}
          listedLines={listedLines}
          selection={selection}
        />
      ) : (
        <SheetActionBar
          card={card}
          sheet={sheet}
          onStartPricing={() =>
            openLine(
              listedLines.find(FILTERS.unpriced) ??
                listedLines[0] ??
                sheet.lines[0],
            )
          }
          onStartSelecting={() => selection.selectLines([])}
        />
      )}
    </>
  );
}

/** The Items tab of an opportunity. */
export default function PriceSheetTab({card}) {
  const query = usePriceSheet(card.id);
  return (
    <QueryView query={query}>
      {() => <PriceSheet card={card} query={query} />}
    </QueryView>
  );
}

// At the top, the keyboard does not cover it.
const styles = StyleSheet.create({noResults: {justifyContent: 'flex-start'}});
