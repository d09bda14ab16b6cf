import {screen} from '@testing-library/react-native';
import NoticeDetailScreen from '../../src/screens/notice/NoticeDetailScreen';
import {NOTICE_ID, NOTICE_PATH, stubNotice} from '../notice/factories';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildItemPrice} from './factories';

const PRICES_PATH = `${NOTICE_PATH}/prices`;

async function renderItems(prices, {status = 'open', ...options} = {}) {
  stubNotice({item_count: prices.length, status});
  const items = prices.map(({item_number: number}) => ({
    number,
    description: `Produto ${number}`,
  }));
  apiMock.onGet(`${NOTICE_PATH}/items`).reply(200, buildPage(items));
  apiMock
    .onGet(PRICES_PATH)
    .reply(({params}) => [
      200,
      buildPage(
        prices.filter(price => params.item_numbers.includes(price.item_number)),
      ),
    ]);
  const result = await renderScreen(NoticeDetailScreen, {
    params: {noticeId: NOTICE_ID, tab: 'items'},
    ...options,
  });
  await screen.findByText(items[0].description);
  return result;
}

function countPriceRequests() {
  return apiMock.history.get.filter(({url}) => url === PRICES_PATH).length;
}

test('an item shows its likely price and range', async () => {
  await renderItems([buildItemPrice()]);

  expect(await screen.findByText('R$ 12,00')).toBeOnTheScreen();
  expect(screen.getByText('R$ 10,50 a R$ 14,20')).toBeOnTheScreen();
});

test('the likely price opens the price screen of its item', async () => {
  const {navigate} = await renderItems([
    buildItemPrice({item_number: 5064036}),
  ]);

  await pressButton(/Preço provável/);

  expect(navigate).toHaveBeenCalledWith('ItemPrice', {
    noticeId: NOTICE_ID,
    itemNumber: 5064036,
  });
});

test('neighboring items share one request', async () => {
  await renderItems(
    [1, 2, 3].map(number => buildItemPrice({item_number: number})),
  );

  await screen.findAllByText('R$ 12,00');

  expect(countPriceRequests()).toBe(1);
});

test('an item with too little evidence shows no number', async () => {
  await renderItems([
    buildItemPrice({
      prediction: null,
      no_prediction_reason: 'too_little_evidence',
    }),
  ]);

  expect(
    await screen.findByText('Poucos dados para prever o preço'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Preço provável')).toBeNull();
});

test('an awarded tender asks for no likely price', async () => {
  await renderItems([buildItemPrice()], {status: 'awarded'});

  expect(countPriceRequests()).toBe(0);
});

test('the free tier gets one invitation and sends no request', async () => {
  const {navigate} = await renderItems(
    [buildItemPrice(), buildItemPrice({item_number: 2})],
    {tier: 'free'},
  );

  await pressButton(/Por quanto cada item deve sair/);

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'prices'});
  expect(countPriceRequests()).toBe(0);
});
