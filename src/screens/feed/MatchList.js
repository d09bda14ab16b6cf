import {useCallback, useState} from 'react';
import {PagedList} from '../../components';
import {useInvalidateFeed} from '../../hooks/useMatches';
import {useRole} from '../../hooks/useSession';
import SelectableNotice from '../shortlist/SelectableNotice';
import FeedSkeleton from './FeedSkeleton';
import MatchCard from './MatchCard';
import MatchMenu from './MatchMenu';
import SwipeableMatchCard from './SwipeableMatchCard';
import {useApplyMatchAction} from './useApplyMatchAction';
import {useViewTracking} from './useViewTracking';

export default function MatchList({query, visit, header, empty}) {
  const {canEdit} = useRole();
  const [menuMatch, setMenuMatch] = useState(null);
  const applyAction = useApplyMatchAction();
  const invalidateFeed = useInvalidateFeed();
  const viewTrackingProps = useViewTracking(query.items, {visit});

  const renderMatch = useCallback(
    ({item}) => (
      <SelectableNotice notice={item.notice}>
        {canEdit ? (
          <SwipeableMatchCard
            match={item}
            onAction={applyAction}
            onOpenMenu={setMenuMatch}
          />
        ) : (
          <MatchCard match={item} />
        )}
      </SelectableNotice>
    ),
    [applyAction, canEdit],
  );

  function refreshFeed() {
    visit.restart();
    return invalidateFeed();
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderMatch}
        header={header}
        skeleton={<FeedSkeleton />}
        empty={empty}
        onRefresh={refreshFeed}
        {...viewTrackingProps}
      />
      {menuMatch && (
        <MatchMenu
          match={menuMatch}
          onAction={applyAction}
          onClose={() => setMenuMatch(null)}
        />
      )}
    </>
  );
}
