import {Platform} from 'react-native';

import {createBillingService} from '../../src/services/billing';

const mockModule = {
  finishTransaction: jest.fn(),
  getProducts: jest.fn(),
  purchase: jest.fn(),
  restorePurchases: jest.fn(),
};

jest.mock('expo', () => ({requireNativeModule: () => mockModule}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test('plans keep their order whatever the store returns', async () => {
  mockModule.getProducts.mockResolvedValue([
    {id: 'consultancy', price: 'R$ 2', period: 'P1M'},
    {id: 'professional', price: 'R$ 1', period: 'P1M', trialPeriod: 'P2W'},
  ]);

  expect(await createBillingService().getPlans()).toEqual([
    {id: 'professional', price: 'R$ 1', period: 'P1M', trialPeriod: 'P2W'},
    {id: 'consultancy', price: 'R$ 2', period: 'P1M', trialPeriod: null},
  ]);
});

test('a store without the products is an error', async () => {
  mockModule.getProducts.mockResolvedValue([]);

  await expect(createBillingService().getPlans()).rejects.toThrow(
    'none of the products',
  );
});

test.each(['cancelled', 'pending'])(
  'a %s purchase has no receipt',
  async status => {
    mockModule.purchase.mockResolvedValue({status});

    expect(
      await createBillingService().purchase('professional', 'user'),
    ).toEqual({status});
  },
);

test('an App Store transaction is finished only on request', async () => {
  mockModule.purchase.mockResolvedValue({
    status: 'purchased',
    receipt: 'jws',
    transactionId: '12',
  });
  const {purchase} = await createBillingService().purchase(
    'professional',
    'user',
  );
  expect(mockModule.finishTransaction).not.toHaveBeenCalled();

  await purchase.finish();

  expect(mockModule.finishTransaction).toHaveBeenCalledWith('12');
});

test('a Google Play purchase is left for the server to acknowledge', async () => {
  Platform.OS = 'android';
  mockModule.restorePurchases.mockResolvedValue([{receipt: 'token'}]);
  const [purchase] = await createBillingService().restore();

  await purchase.finish();

  expect(purchase).toMatchObject({store: 'google_play', receipt: 'token'});
  expect(mockModule.finishTransaction).not.toHaveBeenCalled();
});
