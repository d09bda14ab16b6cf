import {
  BOARD_KEY,
  COLUMN_KEY,
  CONFLICTS_KEY,
  OPPORTUNITY_KEY,
  TOTALS_KEY,
} from '../api/queryKeys';
import {projectColumn, replaceInTotals} from './boardProjection';

export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Returns the newest copy of a card in any cached list, with its update time. */
export function findCachedCard(queryClient, isRequestedCard) {
  return queryClient
    .getQueryCache()
    .findAll({
      queryKey: BOARD_KEY,
      predicate: ({state}) => Boolean(state.data?.pages),
    })
    .map(({state}) => ({
      card: getPageItems(state.data).find(isRequestedCard),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({card}) => card)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

function storeInColumn(data, card, filter) {
  const pages = data.pages.map((page, pageIndex) => {
    const otherCards = page.items.filter(({id}) => id !== card.id);
    return {
      ...page,
      items: projectColumn(otherCards, pageIndex === 0 ? [card] : [], filter),
    };
  });
  return {...data, pages};
}

/** Writes the server's copy of a card into the cache, and refetches what it affects. */
export function storeCard(queryClient, card) {
  const unaffectedQueries = new Set();
  for (const query of queryClient
    .getQueryCache()
    .findAll({queryKey: COLUMN_KEY})) {
    const {queryKey, state} = query;
    const filter = queryKey[COLUMN_KEY.length];
    if (
      filter.stage === card.stage ||
      getPageItems(state.data).some(({id}) => id === card.id)
    ) {
      queryClient.setQueryData(
        queryKey,
        data => data && storeInColumn(data, card, filter),
      );
    } else {
      unaffectedQueries.add(query);
    }
  }
  queryClient.setQueryData([...OPPORTUNITY_KEY, card.id], data => data && card);
  queryClient.setQueryData(CONFLICTS_KEY, conflicts =>
    conflicts?.map(conflict =>
      conflict.opportunity_id === card.id
        ? {...conflict, opportunity: card}
        : conflict,
    ),
  );
  queryClient.invalidateQueries({
    queryKey: BOARD_KEY,
    predicate: query => !unaffectedQueries.has(query),
  });
}

export function storeMoveInTotals(queryClient, seenCard, movedCard) {
  for (const [queryKey, board] of queryClient.getQueriesData({
    queryKey: TOTALS_KEY,
  })) {
    if (board) {
      const assignee = queryKey[TOTALS_KEY.length];
      queryClient.setQueryData(
        queryKey,
        replaceInTotals(board, seenCard, movedCard, assignee),
      );
    }
  }
}

export function invalidateBoard(queryClient) {
  return queryClient.invalidateQueries({queryKey: BOARD_KEY});
}
