import {waitFor} from '@testing-library/react-native';
import {QueryClient} from '@tanstack/react-query';
import {PRICE_SHEETS_KEY} from '../../src/api/queryKeys';
import sheetHandler from '../../src/offline/sheetHandler';
import {buildSheet, COSTED_LINE} from './fixtures';

test('a prefetch that started before an edit does not restore the old price', async () => {
  const queryKey = [...PRICE_SHEETS_KEY, 'card-1'];
  const oldSheet = buildSheet({lines: [COSTED_LINE]});
  const newSheet = buildSheet({lines: [{...COSTED_LINE, unit_price: '9.00'}]});
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(queryKey, oldSheet);
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce(oldSheet)
    .mockResolvedValue(newSheet);
  queryClient.prefetchQuery({queryKey, queryFn});

  sheetHandler.onSent(queryClient, newSheet, {
    payload: {opportunityId: 'card-1'},
  });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(queryClient.getQueryData(queryKey).totals.total).toBe('90.00');
});
