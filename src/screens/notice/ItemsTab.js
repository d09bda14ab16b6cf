import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, EmptyState, PagedList, SearchInput, Text} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useFilteredNoticeItems, useNoticeMatch} from '../../hooks/useMatches';
import {spacing} from '../../styles';
import {describeMatchedItems} from '../feed/matchedItems';
import LikelyPriceRow from '../prices/LikelyPriceRow';
import PriceInvitation from '../prices/PriceInvitation';
import ItemCard from './ItemCard';
import MissingDetailsState from './MissingDetailsState';
import {isUndecided} from './noticeText';

const MAX_QUERY_LENGTH = 100;
// A shorter list has no search field.
const MIN_SEARCHABLE_ITEM_COUNT = 6;

function MatchedItemsFilter({match, canFilter, isSelected, onChange}) {
  const {t} = useTranslation('notice');
  return (
    <View style={styles.filter}>
      <Text variant="captionStrong" color="success" style={styles.summary}>
        {describeMatchedItems(match, t)}
      </Text>
      {canFilter && (
        <Chip
          icon={isSelected ? 'checkmark' : 'sparkles'}
          label={t('items.onlyMatched')}
          isSelected={isSelected}
          onPress={() => onChange(!isSelected)}
        />
      )}
    </View>
  );
}

function ItemList({notice, allItemsQuery}) {
  const {t} = useTranslation('notice');
  const [text, setText] = useState('');
  const [isMatchedOnly, setIsMatchedOnly] = useState(false);
  const q = useDebouncedValue(text.trim());
  const match = useNoticeMatch(notice.id).data;
  const filteredQuery = useFilteredNoticeItems(notice.id, {q, isMatchedOnly});
  const matchedNumbers = useMemo(
    () => new Set(match?.notice_item_numbers),
    [match],
  );
  const hasLikelyPrices = isUndecided(notice);
  const renderItem = useCallback(
    ({item}) => (
      <ItemCard item={item} isMatched={matchedNumbers.has(item.number)}>
        {hasLikelyPrices && !item.is_cancelled && (
          <LikelyPriceRow noticeId={notice.id} itemNumber={item.number} />
        )}
      </ItemCard>
    ),
    [hasLikelyPrices, matchedNumbers, notice.id],
  );
  const {entitlement, isPremium} = useEntitlement();
  const hasInvitation = hasLikelyPrices && Boolean(entitlement) && !isPremium;
  const isSearchable = notice.item_count >= MIN_SEARCHABLE_ITEM_COUNT;
  const hasMatchedItems = matchedNumbers.size > 0;

  const header = (isSearchable || hasMatchedItems || hasInvitation) && (
    <>
      {isSearchable && (
        <SearchInput
          value={text}
          placeholder={t('items.search')}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      )}
      {hasMatchedItems && (
        <MatchedItemsFilter
          match={match}
          canFilter={isMatchedOnly || matchedNumbers.size < notice.item_count}
          isSelected={isMatchedOnly}
          onChange={setIsMatchedOnly}
        />
      )}
      {hasInvitation && text === '' && <PriceInvitation />}
    </>
  );
  return (
    <PagedList
      query={filteredQuery.isEnabled ? filteredQuery : allItemsQuery}
      renderItem={renderItem}
      keyExtractor={item => String(item.number)}
      keyboardDismissMode="on-drag"
      header={header}
      empty={
        <EmptyState
          title={t('items.noResults.title')}
          message={t(
            isMatchedOnly
              ? 'items.noResults.matchedOnly'
              : 'items.noResults.message',
          )}
          actionLabel={isMatchedOnly && t('items.noResults.searchAll')}
          onAction={() => setIsMatchedOnly(false)}
          style={styles.empty}
        />
      }
    />
  );
}

export default function ItemsTab({notice, query, onRefresh}) {
  return notice.item_count ? (
    <ItemList notice={notice} allItemsQuery={query} />
  ) : (
    <MissingDetailsState
      notice={notice}
      section="items"
      illustration="catalog"
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  summary: {flex: 1},
  // At the top, the keyboard does not cover it.
  empty: {justifyContent: 'flex-start'},
});
