import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import i18n from '../../src/locales';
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
      {assignee_id: USER.id, previous: {assignee_id: null}},
    ]),
  );
});

function stubEditConflict(field, currentValues) {
  apiMock.onPatch(CARD_PATH).replyOnce(409, {
    code: 'edit_conflict',
    conflicts: [{field}],
    current: buildCard(currentValues),
  });
  apiMock.onPatch(CARD_PATH).reply(200, buildCard());
}

test("a bid that a teammate changed meanwhile is shown beside the user's", async () => {
  stubEditConflict('bid_value', {bid_value: '97500.00'});
  await renderDetail(buildCard());
  await saveBidValue('91.000');

  await screen.findByRole('radio', {name: /R\$.97\.500,00/});
  await pressControl(/R\$.91\.000,00/, 'radio');
  await pressControl(i18n.t('editConflict.submit'));

  await waitFor(() =>
    expect(getRequestBodies('patch', CARD_PATH)).toEqual([
      {bid_value: '91000.00', previous: {bid_value: null}},
      {bid_value: '91000.00', previous: {bid_value: '97500.00'}},
    ]),
  );
});

async function saveChallengeTime(text) {
  const card = buildCard({challenge_deadline: '2027-01-14T02:59:00Z'});
  card.notice = {...card.notice, challenge_deadline: card.challenge_deadline};
  await renderDetail(card);
  await pressControl(/Impugnação até/);
  fireEvent.changeText(
    await screen.findByLabelText('Horário de Brasília'),
    text,
  );
  await pressControl('Salvar');
}

test('a challenge deadline is sent in Brasília time, with the one it replaces', async () => {
  apiMock.onPatch(CARD_PATH).reply(200, buildCard());

  await saveChallengeTime('930');

  await waitFor(() =>
    expect(getRequestBodies('patch', CARD_PATH)).toEqual([
      {
        challenge_deadline: '2027-01-13T12:30:00.000Z',
        previous: {challenge_deadline: '2027-01-14T02:59:00Z'},
      },
    ]),
  );
});

test('an impossible challenge time is not sent', async () => {
  await saveChallengeTime('2500');

  expect(await screen.findByText(/Informe hora e minutos/)).toBeOnTheScreen();
  expect(getRequestBodies('patch', CARD_PATH)).toEqual([]);
});

test('an assignee that a teammate removed meanwhile is replaced only on request', async () => {
  stubEditConflict('assignee_id', {assignee_id: null});
  await renderDetail(buildCard({assignee_id: 'user-2'}));
  await pressControl(/Responsável/);
  await pressControl('Marina Duarte (você)', 'radio');

  await pressControl(/: Marina Duarte/, 'radio');
  await pressControl(i18n.t('editConflict.submit'));

  await waitFor(() =>
    expect(
      getRequestBodies('patch', CARD_PATH).map(edit => edit.previous),
    ).toEqual([{assignee_id: 'user-2'}, {assignee_id: null}]),
  );
});

test.each([
  [
    {field: 'awarded_value', old_value: '90.00', new_value: '70.00'},
    /Valor ganho: de R\$.90,00 para R\$.70,00/,
  ],
  [
    {field: 'reason', old_value: 'Frete', new_value: null},
    /Motivo removido \(era “Frete”\)/,
  ],
  [
    {
      field: 'assignee_id',
      old_value: null,
      new_value: USER.id,
      new_assignee_name: 'Rita',
    },
    /Responsável: Rita/,
  ],
])('the history shows the change %j', async (change, expectedText) => {
  const action = {
    action_id: 'edit-1',
    by_user_name: 'André',
    at: '2027-01-06T12:00:00Z',
  };

  await renderDetail(buildCard({field_changes: [{...action, ...change}]}));

  expect(screen.getByText(expectedText)).toHaveTextContent(/André/);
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

test('a new card offers its removal', async () => {
  await renderDetail(buildCard({field_changes: []}));

  expect(screen.getByText('Remover do quadro')).toBeOnTheScreen();
});

test('a card with a priced sheet does not offer its removal', async () => {
  await renderDetail(
    buildCard({field_changes: [], bid_value: '10.00', is_bid_from_sheet: true}),
  );

  expect(screen.queryByText('Remover do quadro')).toBeNull();
});
