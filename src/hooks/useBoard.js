import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {fetchBoard, fetchOpportunities} from '../api/boardApi';
import {COLUMN_KEY, TOTALS_KEY} from '../api/queryKeys';
import {getPageItems, invalidateBoard} from '../offline/boardCache';
import {
  addToTotals,
  countCard,
  indexMovedCards,
  matchesAssignee,
  projectColumn,
  projectTotals,
} from '../offline/boardProjection';
import {usePendingMutations} from '../offline/mutationQueue';
import {applySheetValues} from '../offline/sheetProjection';
import {OPEN_STAGES, STAGES} from '../utils/stages';
import {usePagedQuery, usePagePrefetch} from './usePagedQuery';

const OFFLINE_PAGE_COUNT = 5;
const MAX_COUNTED_CARD_COUNT = 100;

export function usePendingMoves() {
  return usePendingMutations('move');
}

function getColumnKey(stage, assignee) {
  return [...COLUMN_KEY, {stage, assignee}];
}

/** Totals the cached cards of `assignee`, so that the filter also works offline. */
function sumCachedCards(queryClient, assignee) {
  if (!queryClient.getQueryData([...TOTALS_KEY, null])) {
    return undefined;
  }
  const emptyColumns = STAGES.map(stage => ({
    stage,
    count: 0,
    total_value: '0',
  }));
  const columns = STAGES.flatMap(stage =>
    getPageItems(queryClient.getQueryData(getColumnKey(stage, null))),
  )
    .filter(card => matchesAssignee(card, assignee))
    .reduce(
      (totals, card) => addToTotals(totals, countCard(card)),
      emptyColumns,
    );
  return {columns, counted_cards: []};
}

/** Queries each column's count and total. `columns` includes the pending moves. */
export function useBoardTotals(assignee = null) {
  const queryClient = useQueryClient();
  const moves = usePendingMoves();
  const query = useQuery({
    queryKey: [...TOTALS_KEY, assignee],
    queryFn: ({signal}) =>
      fetchBoard(
        {
          assignee,
          opportunity_id: [...indexMovedCards(moves).keys()].slice(
            0,
            MAX_COUNTED_CARD_COUNT,
          ),
        },
        signal,
      ),
    placeholderData: () => sumCachedCards(queryClient, assignee),
    meta: {persist: true},
  });
  const columns = useMemo(
    () => query.data && projectTotals(query.data, moves, assignee),
    [assignee, moves, query.data],
  );
  return {...query, columns};
}

/** Queries the cards of `stage`. `items` includes the pending moves and sheet totals. */
export function useBoardColumn(stage, assignee = null) {
  const queryClient = useQueryClient();
  const moves = usePendingMoves();
  const sheetEdits = usePendingMutations('priceSheet');
  const query = usePagedQuery({
    queryKey: getColumnKey(stage, assignee),
    fetchPage: ({cursor, signal}) =>
      fetchOpportunities({stage, assignee, cursor}, signal),
    placeholderData: () => queryClient.getQueryData(getColumnKey(stage, null)),
    meta: {persist: true},
  });
  const items = useMemo(
    () =>
      projectColumn(query.items, [...indexMovedCards(moves).values()], {
        stage,
        assignee,
      }).map(card => applySheetValues(card, sheetEdits)),
    [assignee, moves, query.items, sheetEdits, stage],
  );
  return {...query, items};
}

export function useColumnPrefetch(stage) {
  const pageCount = OPEN_STAGES.includes(stage) ? OFFLINE_PAGE_COUNT : 1;
  usePagePrefetch(useBoardColumn(stage), pageCount);
}

export function useRefreshBoard() {
  const queryClient = useQueryClient();
  return useCallback(() => invalidateBoard(queryClient), [queryClient]);
}
