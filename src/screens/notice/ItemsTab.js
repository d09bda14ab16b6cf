import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {IconText, PagedList} from '../../components';
import {useNoticeMatch} from '../../hooks/useMatches';
import ItemCard from './ItemCard';
import MissingDetailsState from './MissingDetailsState';

export default function ItemsTab({notice, query, onRefresh}) {
  const {t} = useTranslation('notice');
  const fittingNumbers = useNoticeMatch(notice.id).data?.notice_item_numbers;
  const renderItem = useCallback(
    ({item}) => (
      <ItemCard
        item={item}
        fitsCatalog={fittingNumbers?.includes(item.number)}
      />
    ),
    [fittingNumbers],
  );

  if (!notice.item_count) {
    return (
      <MissingDetailsState
        notice={notice}
        section="items"
        illustration="catalog"
        onRefresh={onRefresh}
      />
    );
  }
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      keyExtractor={item => String(item.number)}
      header={
        fittingNumbers?.length > 0 && (
          <IconText icon="sparkles" iconColor="success">
            {t('items.fitCount', {count: fittingNumbers.length})}
          </IconText>
        )
      }
    />
  );
}
