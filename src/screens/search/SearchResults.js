import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, OfflineBanner, PagedList} from '../../components';
import {useNoticeSearch} from '../../hooks/useSearch';
import NoticeCard from '../notice/NoticeCard';
import PriceSearchLink from '../prices/PriceSearchLink';
import SelectableNotice from '../shortlist/SelectableNotice';
import QueryNotes from './QueryNotes';
import ResultsToolbar from './ResultsToolbar';

function NoResults({isReference, tips, onClearFilters}) {
  const {t} = useTranslation('search');
  if (isReference) {
    return (
      <EmptyState
        illustration="search"
        title={t('empty.title')}
        message={t('empty.referenceMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('empty.title')}
      message={t(onClearFilters ? 'empty.filteredMessage' : 'empty.message')}
      actionLabel={t('empty.clearFilters')}
      onAction={onClearFilters}>
      {!onClearFilters && tips}
    </EmptyState>
  );
}

export default function SearchResults({
  params,
  order,
  header,
  tips,
  saveAction,
  onOrderChange,
  onQueryChange,
  onOpenNotice,
  onClearFilters,
}) {
  const {query, countQuery, explanation} = useNoticeSearch(params, order);
  const renderItem = useCallback(
    ({item}) => (
      <SelectableNotice notice={item}>
        <NoticeCard notice={item} onPress={() => onOpenNotice(item.id)} />
      </SelectableNotice>
    ),
    [onOpenNotice],
  );
  const hasToolbar = query.isLoading || query.data !== undefined;
  const hasResults = query.items.length > 0;
  const isReference = Boolean(explanation?.is_reference);

  return (
    <>
      <OfflineBanner query={query} />
      <PagedList
        // A new search starts at the top of a new list.
        key={JSON.stringify([params, order])}
        query={query}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([query.refetch(), countQuery.refetch()])}
        header={
          hasToolbar && (
            <>
              {header}
              <ResultsToolbar
                params={params}
                countQuery={countQuery}
                order={order}
                canExport={hasResults}
                // One tender is followed on the board, and not by a rule.
                saveAction={!isReference && saveAction}
                onOrderChange={onOrderChange}
              />
              {Boolean(params.q) && !isReference && (
                <PriceSearchLink q={params.q} />
              )}
              {explanation && (
                <QueryNotes
                  query={params}
                  explanation={explanation}
                  hasResults={hasResults}
                  onChange={onQueryChange}
                />
              )}
            </>
          )
        }
        empty={
          <NoResults
            isReference={isReference}
            tips={!header && tips}
            onClearFilters={onClearFilters}
          />
        }
      />
    </>
  );
}
