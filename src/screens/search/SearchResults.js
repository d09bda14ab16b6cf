import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, OfflineBanner, PagedList} from '../../components';
import {useNoticeCount, useNoticeSearch} from '../../hooks/useNotices';
import NoticeCard from '../notice/NoticeCard';
import ResultsToolbar from './ResultsToolbar';

export default function SearchResults({
  params,
  order,
  header,
  tips,
  onOrderChange,
  onOpenNotice,
  onSave,
  onClearFilters,
}) {
  const {t} = useTranslation('search');
  const query = useNoticeSearch(params, order);
  const countQuery = useNoticeCount(params);
  const renderItem = useCallback(
    ({item}) => (
      <NoticeCard notice={item} onPress={() => onOpenNotice(item.id)} />
    ),
    [onOpenNotice],
  );
  const hasToolbar = query.isLoading || query.data !== undefined;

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
                countQuery={countQuery}
                order={order}
                onOrderChange={onOrderChange}
                onSave={onSave}
              />
            </>
          )
        }
        empty={
          <EmptyState
            illustration="search"
            title={t('empty.title')}
            message={t(
              onClearFilters ? 'empty.filteredMessage' : 'empty.message',
            )}
            actionLabel={t('empty.clearFilters')}
            onAction={onClearFilters}>
            {!onClearFilters && !header && tips}
          </EmptyState>
        }
      />
    </>
  );
}
