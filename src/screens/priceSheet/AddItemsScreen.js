import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  Icon,
  KeyboardScreen,
  ListRow,
  OfflineBanner,
  PagedList,
  QueryView,
  SearchInput,
  TextLink,
} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFilteredNoticeItems} from '../../hooks/useMatches';
import {useNotice, useNoticeItems} from '../../hooks/useNotices';
import {spacing} from '../../styles';
import {formatUnitPrice} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {collapseWhitespace} from '../prices/priceText';
import {buildAddition, previewItemLine} from './sheetChanges';
import SheetHeader from './SheetHeader';
import SheetLoader from './SheetLoader';
import {MAX_QUERY_LENGTH} from './sheetRows';
import {describeLineName} from './sheetText';
import TypedLineSheet from './TypedLineSheet';
import {useQuickEdit} from './useQuickEdit';

function ItemRow({line, note, isChecked, onPress}) {
  const estimate = line.estimated_unit_price;
  return (
    <Card isPadded={false}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={collapseWhitespace(line.description)}
        subtitle={joinParts(
          describeLineName(line),
          note ?? (estimate && formatUnitPrice(estimate)),
        )}
        titleColor={note ? 'textSecondary' : 'text'}
        disabled={Boolean(note)}
        trailing={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked && !note ? 'primary' : 'textSecondary'}
          />
        }
        onPress={onPress}
      />
    </Card>
  );
}

function ItemList({notice, q, sheet, chosenLines, onToggle, onChooseAll}) {
  const {t} = useTranslation('priceSheet');
  const allItemsQuery = useNoticeItems(notice);
  const filteredQuery = useFilteredNoticeItems(notice.id, {
    q,
    isMatchedOnly: false,
  });
  const sheetNumbers = new Set(sheet.lines.map(line => line.item_number));

  const query = filteredQuery.isEnabled ? filteredQuery : allItemsQuery;
  const availableLines = query.items
    .filter(item => !item.is_cancelled && !sheetNumbers.has(item.number))
    .map(item => previewItemLine(item, sheet));

  function renderItem({item}) {
    const line = previewItemLine(item, sheet);
    const isOnSheet = sheetNumbers.has(item.number);
    const cancellation = item.is_cancelled ? t('notice:items.cancelled') : null;
    return (
      <ItemRow
        line={line}
        note={isOnSheet ? t('add.onSheet') : cancellation}
        isChecked={isOnSheet || chosenLines.has(item.number)}
        onPress={() => onToggle(line)}
      />
    );
  }

  if (!notice.item_count) {
    return (
      <EmptyState
        illustration="catalog"
        title={t('add.noItems')}
        message={t('add.noItemsMessage')}
      />
    );
  }
  return (
    <PagedList
      query={query}
      header={
        !query.hasNextPage &&
        availableLines.length > 1 && (
          <TextLink
            icon="checkmark-done"
            label={t('add.all')}
            onPress={() => onChooseAll(availableLines)}
            style={styles.allLink}
          />
        )
      }
      renderItem={renderItem}
      keyExtractor={item => String(item.number)}
      gap={spacing.sm}
      keyboardDismissMode="on-drag"
      empty={<EmptyState title={t('noResults')} />}
    />
  );
}

function AddItems({card, sheet}) {
  const {t} = useTranslation('priceSheet');
  const closeScreen = useCloseScreen();
  const noticeQuery = useNotice(card.notice_id);
  const {applyChange, editMutation} = useQuickEdit(card, sheet);
  const typedLineSheet = useDisclosure();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const [chosenLines, setChosenLines] = useState(new Map());
  const count = chosenLines.size;

  function toggleLine(line) {
    const next = new Map(chosenLines);
    if (!next.delete(line.item_number)) {
      next.set(line.item_number, line);
    }
    setChosenLines(next);
  }

  function chooseLines(lines) {
    const entries = lines.map(line => [line.item_number, line]);
    setChosenLines(new Map([...chosenLines, ...entries]));
  }

  async function addLines() {
    const change = buildAddition([...chosenLines.values()]);
    if (await applyChange(change, {message: t('add.added', {count})})) {
      closeScreen();
    }
  }

  return (
    <KeyboardScreen>
      <SheetHeader eyebrow={card.notice.title} title={t('menu.add')}>
        {noticeQuery.data?.item_count > 0 && (
          <SearchInput
            isOnHeader
            value={text}
            placeholder={t('notice:items.search')}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
          />
        )}
      </SheetHeader>
      <OfflineBanner />
      <QueryView query={noticeQuery}>
        {notice => (
          <ItemList
            notice={notice}
            q={q}
            sheet={sheet}
            chosenLines={chosenLines}
            onToggle={toggleLine}
            onChooseAll={chooseLines}
          />
        )}
      </QueryView>
      <ActionBar>
        {count > 0 ? (
          <Button
            isExpanded
            label={t('add.submit', {count})}
            isBusy={editMutation.isPending}
            onPress={addLines}
          />
        ) : (
          <Button
            isExpanded
            variant="secondary"
            icon="create-outline"
            label={t('add.type')}
            onPress={typedLineSheet.open}
          />
        )}
      </ActionBar>
      {typedLineSheet.isOpen && (
        <TypedLineSheet
          card={card}
          sheet={sheet}
          onSaved={closeScreen}
          onClose={typedLineSheet.close}
        />
      )}
    </KeyboardScreen>
  );
}

export default function AddItemsScreen({route}) {
  const {t} = useTranslation('priceSheet');
  return (
    <SheetLoader
      opportunityId={route.params.opportunityId}
      title={t('menu.add')}>
      {({card, query}) => <AddItems card={card} sheet={query.data} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  allLink: {alignSelf: 'flex-end', marginVertical: -spacing.md},
});
