import {screen, waitFor} from '@testing-library/react-native';

import ContractEndRow from '../../src/screens/tasks/ContractEndRow';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {mockCurrentDate, stubCard} from './fixtures';

const CARD_PATH = '/opportunities/card-1';
const CONTRACT = {
  id: 'contract-1',
  kind: 'contract',
  number: '92/2027',
  end_date: '2028-01-31',
};

mockCurrentDate();

function renderRow(overrides, options) {
  const card = stubCard({
    stage: 'awarded',
    contract_end_date: null,
    ...overrides,
  });
  apiMock.onGet(`${CARD_PATH}/contracts`).reply(200, buildPage([CONTRACT]));
  apiMock.onPatch(CARD_PATH).reply(200, card);
  return renderScreen(<ContractEndRow card={card} />, options);
}

test('a won card takes the end date that the portal published', async () => {
  await renderRow();

  await pressButton(/O portal informa 31 jan 2028/);
  await pressControl('Contrato 92/2027', 'radio');
  await pressButton('Salvar');

  await waitFor(() =>
    expect(getRequestBodies('patch', CARD_PATH)).toEqual([
      {contract_end_date: '2028-01-31', previous: {contract_end_date: null}},
    ]),
  );
});

test('a typed date is shown beside a different one of the portal', async () => {
  await renderRow({
    contract_end_date: '2027-12-31',
    notice: {is_price_registration: true},
  });

  expect(await screen.findByText(/O portal informa/)).toBeOnTheScreen();
  expect(screen.getByText('Ata até 31 dez 2027')).toBeOnTheScreen();
});

test('a viewer cannot set the end date', async () => {
  await renderRow({}, {role: 'viewer'});

  expect(await screen.findByText(/O portal informa/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
