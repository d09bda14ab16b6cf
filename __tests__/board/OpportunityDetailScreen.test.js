import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import OpportunityDetailScreen from '../../src/screens/board/detail/OpportunityDetailScreen';
import {apiMock, getRequestBodies, renderScreen, USER} from '../support';
import {pressControl} from '../support/pressControl';
import {buildCard, stubBoard, TITLE} from './fixtures';

const CARD_PATH = '/opportunities/card-1';

async function renderDetail(card, role = 'owner') {
  stubBoard([card]);
  await renderScreen(OpportunityDetailScreen, {
    params: {opportunityId: card.id},
    role,
  });
  await screen.findByText(TITLE);
}

async function saveBidValue(text) {
  await pressControl(/Valor da proposta/);
  fireEvent.changeText(await screen.findByLabelText('Valor da proposta'), text);
  await pressControl('Salvar');
}

test('a saved bid value shows on the card', async () => {
  const card = buildCard();
  apiMock
    .onPatch(CARD_PATH)
    .reply(({data}) => [200, Object.assign(card, JSON.parse(data))]);
  await renderDetail(card);

  await saveBidValue('1234,56');

  expect(await screen.findByText('R$ 1.234,56')).toBeOnTheScreen();
});

test('a failed save shows the error and keeps the typed value', async () => {
  apiMock.onPatch(CARD_PATH).networkError();
  await renderDetail(buildCard());

  await saveBidValue('1234,56');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Valor da proposta')).toHaveDisplayValue(
    '1234,56',
  );
});

test('choosing a member assigns the card', async () => {
  apiMock.onPatch(CARD_PATH).reply(200, buildCard());
  await renderDetail(buildCard());

  await pressControl(/Responsável/);
  await pressControl('Marina Duarte (você)', 'radio');

  await waitFor(() =>
    expect(getRequestBodies('patch', CARD_PATH)).toEqual([
      {assignee_id: USER.id},
    ]),
  );
});

test('an analyst is told that only the owner reopens a final card', async () => {
  await renderDetail(buildCard({stage: 'lost'}), 'analyst');

  expect(
    screen.getByText(/Só o proprietário pode reabri-la/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Reabrir|Mover/})).toBeNull();
});

test('a viewer has no control that edits the card', async () => {
  await renderDetail(buildCard(), 'viewer');

  expect(
    screen.queryByRole('button', {name: /Mover|Remover|Responsável|Valor/}),
  ).toBeNull();
});

test('a merged card shows the bid of the other card', async () => {
  const otherCard = {
    id: 'card-2',
    stage: 'analysis',
    bid_value: '975.00',
    merged_at: '2027-01-11T15:00:00Z',
  };

  await renderDetail(buildCard({merged_cards: [otherCard]}));

  expect(screen.getByText('Valor da proposta: R$ 975,00')).toBeOnTheScreen();
});
