import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  HeaderChoices,
  IconButton,
  OfflineBanner,
  OrganizationSwitcher,
  Screen,
} from '../../components';
import {useMatches} from '../../hooks/useMatches';
import {startShortlist} from '../../stores/shortlistStore';
import {formatCount} from '../../utils/numbers';
import AlertBell from '../alerts/AlertBell';
import OverviewEntry from '../overview/OverviewEntry';
import ShortlistBar from '../shortlist/ShortlistBar';
import FeedEmptyState from './FeedEmptyState';
import FeedToolbar from './FeedToolbar';
import MatchList from './MatchList';
import {useFeedVisit} from './useFeedVisit';

const FILTERS = [
  'all',
  'unseen',
  'closing_soon',
  'small_business',
  'dismissed',
];

function formatTitle(filter, {totalCount, unseenCount}, t) {
  const total = formatCount(totalCount);
  if (totalCount === 0) {
    return t('common:tabs.Feed');
  }
  if (filter !== 'all' || unseenCount === 0) {
    return t(`titles.${filter}`, {count: totalCount, total});
  }
  return t(unseenCount === totalCount ? 'titles.unseen' : 'titles.someUnseen', {
    count: unseenCount,
    unseen: formatCount(unseenCount),
    total,
  });
}

export default function FeedScreen() {
  const {t} = useTranslation('feed');
  const [filter, setFilter] = useState('all');
  const [order, setOrder] = useState('score');
  const visit = useFeedVisit();
  const query = useMatches({filter, order, visit});

  return (
    <Screen>
      <Header
        title={formatTitle(filter, query, t)}
        eyebrow={<OrganizationSwitcher />}
        actions={
          <>
            {query.items.length > 0 && (
              <IconButton
                variant="header"
                icon="share-outline"
                label={t('shortlist:start')}
                onPress={startShortlist}
              />
            )}
            <AlertBell />
          </>
        }>
        <HeaderChoices
          values={FILTERS}
          value={filter}
          getLabel={name => t(`filters.${name}`)}
          onChange={setFilter}
        />
      </Header>
      <OfflineBanner query={query} />
      <MatchList
        key={`${filter}/${order}`}
        query={query}
        visit={visit}
        header={
          <>
            <OverviewEntry feedVisit={visit} />
            <FeedToolbar
              query={query}
              filter={filter}
              order={order}
              onOrderChange={setOrder}
            />
          </>
        }
        empty={
          <FeedEmptyState
            filter={filter}
            onClearFilter={() => setFilter('all')}
          />
        }
      />
      <ShortlistBar />
    </Screen>
  );
}
