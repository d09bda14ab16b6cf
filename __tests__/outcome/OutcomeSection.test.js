import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import QueueRunner from '../../src/navigation/QueueRunner';
import OpportunityDetailScreen from '../../src/screens/board/detail/OpportunityDetailScreen';
import {buildCard, MOVES_PATH, stubBoard} from '../board/fixtures';
import {
  apiMock,
  deferResponse,
  getRequestBodies,
  renderScreen,
} from '../support';
import {pressControl} from '../support/pressControl';

const CARD_PATH = '/opportunities/card-1';
const OUTCOME_PATH = `${CARD_PATH}/outcome`;
const PENDING = {
  status: 'pending',
  suggested_stage: null,
  awarded_value: null,
  won_count: 0,
  lost_count: 0,
  void_count: 0,
  pending_count: 0,
  result_date: null,
  branch_cnpj: null,
  is_withdrawn: false,
  winner_count: 0,
  winners: [],
  gap: null,
};
const WON = {
  ...PENDING,
  status: 'won',
  suggested_stage: 'awarded',
  awarded_value: '950.00',
  won_count: 1,
  result_date: '2027-01-04',
};
const LOST = {
  ...PENDING,
  status: 'lost',
  lost_count: 2,
  result_date: '2027-01-04',
  winner_count: 1,
  winners: [
    {
      cnpj: '11444777000161',
      name: 'Limpa Bem Ltda',
      item_count: 2,
      total_value: '1700.00',
    },
  ],
  gap: {
    bid_total: '2000.00',
    winning_total: '1700.00',
    difference: '300.00',
    difference_rate: 0.15,
    item_count: 2,
    is_approximate: false,
  },
};

function SyncedScreen(screenProps) {
  return (
    <>
      <QueueRunner />
      <OpportunityDetailScreen {...screenProps} />
    </>
  );
}

function renderCard(cardFields, options) {
  const card = buildCard({
    stage: 'submitted',
    bid_value: '2000.00',
    notice: {status: 'awarded'},
    ...cardFields,
  });
  stubBoard([card]);
  return renderScreen(SyncedScreen, {
    params: {opportunityId: card.id},
    tier: 'free',
    ...options,
  });
}

function renderOutcome(outcome, cardFields, options) {
  apiMock.onGet(OUTCOME_PATH).reply(200, outcome);
  return renderCard(cardFields, options);
}

test("confirming a win moves the card with the portal's value", async () => {
  apiMock
    .onPost(MOVES_PATH)
    .reply(200, {outcome: 'applied', opportunity: buildCard()});
  await renderOutcome(WON);

  await pressControl('Confirmar como Ganha');
  expect(await screen.findByLabelText('Valor ganho')).toHaveDisplayValue(
    '950,00',
  );
  await pressControl('Mover');

  await waitFor(() =>
    expect(getRequestBodies('post', MOVES_PATH)).toMatchObject([
      {to_stage: 'awarded', awarded_value: '950.00'},
    ]),
  );
});

test("the portal's value does not replace a typed one", async () => {
  const sendOutcome = deferResponse(OUTCOME_PATH);
  await renderCard();
  await pressControl('Mover para…');
  await pressControl(/^Ganha/);
  fireEvent.changeText(await screen.findByLabelText('Valor ganho'), '700');

  sendOutcome(WON);

  await screen.findByText(/Valor homologado no portal/);
  expect(screen.getByLabelText('Valor ganho')).toHaveDisplayValue('700');
});

test('a viewer sees the win and cannot confirm it', async () => {
  await renderOutcome(WON, {}, {role: 'viewer'});

  expect(await screen.findByText('Sua empresa venceu')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Confirmar/})).toBeNull();
});

test('a lost card shows the gap to the winning price', async () => {
  await renderOutcome(LOST, {stage: 'lost'});

  expect(
    await screen.findByText(
      /O preço vencedor ficou R\$\s300,00 \(15%\) abaixo do seu/,
    ),
  ).toBeOnTheScreen();
});

test('a lost card opens the winner', async () => {
  const {navigate} = await renderOutcome(LOST, {stage: 'lost'});

  await pressControl(/Limpa Bem Ltda/);

  expect(navigate).toHaveBeenCalledWith('Supplier', {
    cnpj: '11444777000161',
    name: 'Limpa Bem Ltda',
  });
});

test("an awarded card takes the portal's later value", async () => {
  apiMock.onPatch(CARD_PATH).reply(200, buildCard());
  await renderOutcome(
    {...WON, suggested_stage: null},
    {stage: 'awarded', awarded_value: '500.00'},
  );

  await pressControl('Usar o valor do portal');

  await waitFor(() =>
    expect(getRequestBodies('patch', CARD_PATH)).toEqual([
      {awarded_value: '950.00', previous: {awarded_value: '500.00'}},
    ]),
  );
});

test('the owner can reopen a card whose result was withdrawn', async () => {
  await renderOutcome(
    {...PENDING, is_withdrawn: true},
    {stage: 'awarded', awarded_value: '950.00'},
  );

  await pressControl('Reabrir para corrigir');

  expect(await screen.findByText('Reabrir esta licitação?')).toBeOnTheScreen();
});

test('a withdrawn result has no link to the item results', async () => {
  await renderOutcome(
    {...PENDING, is_withdrawn: true},
    {stage: 'awarded', awarded_value: '950.00'},
  );

  await screen.findByText('Reabrir para corrigir');

  expect(screen.queryByText('Ver o resultado de cada item')).toBeNull();
});

test('a failed read of a published result can be retried', async () => {
  apiMock.onGet(OUTCOME_PATH).reply(400);
  await renderCard();
  await screen.findByText(/Não foi possível carregar o resultado/);
  apiMock.onGet(OUTCOME_PATH).reply(200, WON);

  await pressControl('Tentar novamente');

  expect(await screen.findByText('Sua empresa venceu')).toBeOnTheScreen();
});
