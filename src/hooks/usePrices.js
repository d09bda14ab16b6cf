import {
  keepPreviousData,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  fetchAwardedPrices,
  fetchItemPriceDetail,
  fetchItemPrices,
  fetchPriceCoverage,
  fetchPriceSummary,
  setComparableExclusion,
} from '../api/pricesApi';
import {PRICES_KEY} from '../api/queryKeys';
import {useEntitlement} from './useEntitlement';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

const BATCH_SIZE = 20;
// The server measures the coverage about once a day.
const COVERAGE_STALE_TIME_MS = 10 * 60_000;
// Each pause in typing makes a query, so unused ones leave the cache soon.
const SEARCH_GC_TIME_MS = 5 * 60_000;

/** Batches are fixed runs of item numbers, so every list of a notice shares their cache. */
function getBatchIndex(itemNumber) {
  return Math.floor(itemNumber / BATCH_SIZE);
}

function getBatchKey(noticeId, batchIndex) {
  return [...PRICES_KEY, 'batch', noticeId, batchIndex];
}

function getDetailKey({noticeId, itemNumber}) {
  return [...PRICES_KEY, 'item', noticeId, itemNumber];
}

function buildBatchQuery(noticeId, batchIndex) {
  const itemNumbers = Array.from(
    {length: BATCH_SIZE},
    (_, offset) => batchIndex * BATCH_SIZE + offset,
  );
  return {
    queryKey: getBatchKey(noticeId, batchIndex),
    queryFn: ({signal}) => fetchItemPrices(noticeId, itemNumbers, signal),
    meta: {persist: true},
  };
}

function indexByItemNumber(batchQueries) {
  const prices = batchQueries.flatMap(({data}) => data?.items ?? []);
  return new Map(prices.map(price => [price.item_number, price]));
}

/**
 * Maps item numbers to their likely prices as they load. Empty on the free tier.
 *
 * @returns {Map<number, import('../api/schema').ItemPrice>}
 */
function useItemPrices(noticeId, itemNumbers) {
  const {isPremium} = useEntitlement();
  const batchIndexes = new Set(isPremium ? itemNumbers.map(getBatchIndex) : []);
  return useQueries({
    queries: [...batchIndexes].map(index => buildBatchQuery(noticeId, index)),
    combine: indexByItemNumber,
  });
}

/** For a row of a virtualized list, so that only the visible rows' batches load. */
export function useItemPriceSummary(noticeId, itemNumber) {
  const itemNumbers = Number.isInteger(itemNumber) ? [itemNumber] : [];
  return useItemPrices(noticeId, itemNumbers).get(itemNumber);
}

/** Keeps the item's card equal to its price screen. */
function copyToBatch(queryClient, {noticeId, itemNumber}, detail) {
  const {comparables, series, ...summary} = detail;
  const replaceItem = price =>
    price.item_number === itemNumber ? summary : price;
  queryClient.setQueryData(
    getBatchKey(noticeId, getBatchIndex(itemNumber)),
    batch => batch && {...batch, items: batch.items.map(replaceItem)},
  );
}

/** @param {{noticeId: string, itemNumber: number}} item */
export function useItemPriceDetail(item) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: getDetailKey(item),
    async queryFn({signal}) {
      const detail = await fetchItemPriceDetail(item, signal);
      copyToBatch(queryClient, item, detail);
      return detail;
    },
    meta: {persist: true},
  });
}

/** Takes `{awardId, isExcluded}`, and results in the item's new price. */
export function useSetComparableExclusion(item) {
  const queryClient = useQueryClient();
  const detailKey = getDetailKey(item);
  return useMutation({
    // One request at a time, so that the last response reflects every change.
    scope: {id: detailKey.join('/')},
    mutationFn: change => setComparableExclusion(item, change),
    async onSuccess(detail) {
      await queryClient.cancelQueries({queryKey: detailKey});
      queryClient.setQueryData(detailKey, detail);
      copyToBatch(queryClient, item, detail);
    },
    onError() {
      // A request whose response was lost may still have been stored.
      queryClient.invalidateQueries({queryKey: detailKey});
    },
  });
}

/** The awards are those of the summary's unit, since prices of different units do not mix. */
export function usePriceSearch(params) {
  const summaryQuery = useQuery({
    queryKey: [...PRICES_KEY, 'summary', params],
    queryFn: ({signal}) => fetchPriceSummary(params, signal),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
  const awardParams = {...params, unit: summaryQuery.data?.unit};
  const awardsQuery = usePagedQuery({
    queryKey: [...PRICES_KEY, 'awards', awardParams],
    fetchPage: ({cursor, signal}) =>
      fetchAwardedPrices({...awardParams, cursor}, signal),
    enabled: summaryQuery.data?.award_count > 0,
    gcTime: SEARCH_GC_TIME_MS,
  });
  return {summaryQuery: {...summaryQuery}, awardsQuery};
}

export function usePriceCoverage() {
  return useQuery({
    queryKey: [...PRICES_KEY, 'coverage'],
    queryFn: ({signal}) => fetchPriceCoverage(signal),
    staleTime: COVERAGE_STALE_TIME_MS,
    meta: {persist: true},
  });
}
