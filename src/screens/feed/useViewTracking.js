import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMarkMatchesSeen} from '../../hooks/useMatches';

// A card that is visible only briefly during a scroll does not count as seen.
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 60,
  minimumViewTime: 500,
};

/** Returns the props with which a list reports the unseen matches that it shows. */
export function useViewTracking(
  matches,
  {visit, isUnseen = match => match.is_unseen, isEnabled = true},
) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {mutateAsync: markSeen} = useMarkMatchesSeen();
  // Indexes, because the list reports no change when other matches take the same rows.
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const reportedIds = useRef(new Set()).current;

  useEffect(() => {
    if (!isFocused || !isOnline || !isEnabled) {
      return;
    }
    const newMatches = visibleIndexes
      .map(index => matches[index])
      .filter(match => match && isUnseen(match) && !reportedIds.has(match.id));
    for (const organizationId of new Set(
      newMatches.map(({org_id}) => org_id),
    )) {
      const matchIds = newMatches
        .filter(({org_id}) => org_id === organizationId)
        .map(match => match.id);
      matchIds.forEach(id => reportedIds.add(id));
      markSeen({
        organizationId,
        match_ids: matchIds,
        visit_id: visit?.getId(),
      }).catch(() => matchIds.forEach(id => reportedIds.delete(id)));
    }
  }, [
    isEnabled,
    isFocused,
    isOnline,
    isUnseen,
    markSeen,
    matches,
    reportedIds,
    visibleIndexes,
    visit,
  ]);

  const onViewableItemsChanged = useCallback(
    ({viewableItems}) =>
      setVisibleIndexes(viewableItems.map(({index}) => index)),
    [],
  );
  return {viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged};
}
