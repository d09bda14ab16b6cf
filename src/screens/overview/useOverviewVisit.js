import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {OVERVIEW_KEY} from '../../api/queryKeys';
import {getFeedVisitId} from '../feed/useFeedVisit';

// A reply to a client in another app must not cost the user their position.
const BACKGROUND_TIMEOUT_MS = 30 * 60 * 1000;

function createVisit(queryClient, resumedParams) {
  // The Feed is the first screen, so its cards were visible on the way here.
  let params = {...(resumedParams ?? {visit_id: getFeedVisitId()})};
  return {
    getParams: () => params,
    restart() {
      params = {visit_id: params.visit_id};
      return queryClient.invalidateQueries({queryKey: OVERVIEW_KEY});
    },
  };
}

/**
 * During a visit, the list neither loses a match that the user has seen nor gains
 * a new one. `resumedParams` is what `getParams` gave before a switch of organization.
 */
export function useOverviewVisit(resumedParams) {
  const queryClient = useQueryClient();
  const [visit] = useState(() => createVisit(queryClient, resumedParams));

  useEffect(() => {
    let blurredAt = Infinity;
    return focusManager.subscribe(isFocused => {
      if (isFocused && Date.now() - blurredAt > BACKGROUND_TIMEOUT_MS) {
        visit.restart();
      }
      blurredAt = isFocused ? Infinity : Math.min(blurredAt, Date.now());
    });
  }, [visit]);
  return visit;
}
