import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  HeaderChoices,
  OfflineBanner,
  OrganizationSwitcher,
  PagedList,
  Screen,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMatches} from '../../hooks/useMatches';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useRole} from '../../hooks/useSession';
import {formatCount} from '../../utils/numbers';
import AlertBell from '../alerts/AlertBell';
import FeedEmptyState from './FeedEmptyState';
import FeedSkeleton from './FeedSkeleton';
import MatchCard from './MatchCard';
import MatchMenu from './MatchMenu';
import PortalStatus from './PortalStatus';
import SwipeableMatchCard from './SwipeableMatchCard';
import {useApplyMatchAction} from './useApplyMatchAction';

const FILTERS = ['all', 'closing_soon', 'small_business', 'dismissed'];

export default function FeedScreen() {
  const {t} = useTranslation('feed');
  const {canEdit} = useRole();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState('all');
  const [menuMatch, setMenuMatch] = useState(null);
  const query = useMatches(filter);
  const applyAction = useApplyMatchAction();
  useRefetchOnFocus(query);

  const renderMatch = useCallback(
    ({item}) =>
      canEdit ? (
        <SwipeableMatchCard
          match={item}
          onAction={applyAction}
          onOpenMenu={setMenuMatch}
        />
      ) : (
        <MatchCard match={item} />
      ),
    [applyAction, canEdit],
  );
  const count = query.totalCount;
  const title =
    count > 0
      ? t(`titles.${filter}`, {count, total: formatCount(count)})
      : t('common:tabs.Feed');

  return (
    <Screen>
      <Header
        title={title}
        eyebrow={<OrganizationSwitcher />}
        actions={<AlertBell />}>
        <HeaderChoices
          values={FILTERS}
          value={filter}
          getLabel={name => t(`filters.${name}`)}
          onChange={setFilter}
        />
      </Header>
      <OfflineBanner query={query} />
      <PagedList
        key={filter}
        query={query}
        renderItem={renderMatch}
        header={isOnline && <PortalStatus />}
        skeleton={<FeedSkeleton />}
        empty={
          <FeedEmptyState
            filter={filter}
            onClearFilter={() => setFilter('all')}
          />
        }
      />
      {menuMatch && (
        <MatchMenu
          match={menuMatch}
          onAction={applyAction}
          onClose={() => setMenuMatch(null)}
        />
      )}
    </Screen>
  );
}
