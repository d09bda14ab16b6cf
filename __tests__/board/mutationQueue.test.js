import {act, screen, waitFor} from '@testing-library/react-native';
import QueueRunner from '../../src/navigation/QueueRunner';
import {
  discardUserMutations,
  enqueueMutation,
} from '../../src/offline/mutationQueue';
import UnsentChangesScreen from '../../src/screens/board/UnsentChangesScreen';
import {
  selectOrganization,
  useSessionStore,
} from '../../src/stores/sessionStore';
import {
  apiMock,
  buildTokens,
  getRequestBodies,
  ORGANIZATION,
  renderScreen,
  USER,
} from '../support';
import {pressControl} from '../support/pressControl';
import {buildCard, MOVES_PATH} from './fixtures';

const APPLIED = {outcome: 'applied', opportunity: buildCard()};
const UNAUTHENTICATED = {code: 'invalid_token'};
const OTHER_ORGANIZATION = {...ORGANIZATION, id: 'organization-2'};
const ORGANIZATIONS = [ORGANIZATION, OTHER_ORGANIZATION];

function renderQueue(options) {
  return renderScreen(
    <>
      <QueueRunner />
      <UnsentChangesScreen />
    </>,
    {device: {isOnline: false}, organizations: ORGANIZATIONS, ...options},
  );
}

function enqueueMove(toStage, values = {}) {
  return act(() =>
    enqueueMutation({
      kind: 'move',
      payload: {opportunity: buildCard(), toStage, values},
    }),
  );
}

function goOnline(services) {
  return act(async () => services.device.setState({isOnline: true}));
}

function waitForEmptyQueue() {
  return screen.findByText('Tudo enviado', {}, {timeout: 60_000});
}

function getSentStages() {
  return getRequestBodies('post', MOVES_PATH).map(move => move.to_stage);
}

afterEach(() => jest.useRealTimers());

test('a full queue survives a restart and is sent once, in order', async () => {
  const reasons = Array.from({length: 50}, (_, index) => `Motivo ${index}`);
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  for (const reason of reasons) {
    await enqueueMove('dropped', {reason});
  }
  await screen.unmountAsync();
  await renderQueue({services});

  await goOnline(services);

  await waitForEmptyQueue();
  expect(getRequestBodies('post', MOVES_PATH).map(move => move.reason)).toEqual(
    reasons,
  );
});

test('a move whose response is lost is resent with the same id and action time', async () => {
  apiMock.onPost(MOVES_PATH).networkErrorOnce();
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  await renderQueue({device: {isOnline: true}});

  const {id, createdAt} = await enqueueMove('analysis');

  await waitForEmptyQueue();
  const expectedMove = {id, acted_at: createdAt, known_move_ids: ['log-1']};
  expect(getRequestBodies('post', MOVES_PATH)).toMatchObject([
    expectedMove,
    expectedMove,
  ]);
});

test('an unavailable server holds back the later entries', async () => {
  apiMock.onPost(MOVES_PATH).replyOnce(503, {code: 'service_unavailable'});
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  await enqueueMove('analysis');
  await enqueueMove('preparing');

  await goOnline(services);

  await waitForEmptyQueue();
  expect(getSentStages()).toEqual(['analysis', 'analysis', 'preparing']);
});

test('an expired token is refreshed and the move is sent', async () => {
  const tokens = buildTokens({refreshToken: 'refresh-2'});
  apiMock.onPost('/auth/refresh').reply(200, tokens);
  apiMock
    .onPost(MOVES_PATH)
    .reply(({headers}) =>
      headers.Authorization === `Bearer ${tokens.access_token}`
        ? [200, APPLIED]
        : [401, UNAUTHENTICATED],
    );
  const {services} = await renderQueue();
  await enqueueMove('analysis');

  await goOnline(services);

  expect(await waitForEmptyQueue()).toBeOnTheScreen();
});

test('the queue survives a forced sign-out for the same user', async () => {
  apiMock.onPost('/auth/refresh').reply(401, {code: 'invalid_refresh_token'});
  apiMock.onPost(MOVES_PATH).replyOnce(401, UNAUTHENTICATED);
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  await enqueueMove('analysis');
  await goOnline(services);
  await waitFor(() => expect(useSessionStore.getState().isExpired).toBe(true));
  await screen.unmountAsync();

  await renderQueue({services});

  await waitForEmptyQueue();
  expect(getSentStages()).toEqual(['analysis', 'analysis']);
});

test('another user neither sees nor sends the queue', async () => {
  const {services} = await renderQueue();
  await enqueueMove('analysis');
  await screen.unmountAsync();
  await renderQueue({services, user: {...USER, id: 'user-2'}});

  await goOnline(services);

  await waitForEmptyQueue();
  expect(getSentStages()).toEqual([]);
});

test('a move goes to its own organization after a switch', async () => {
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  await enqueueMove('analysis');
  await act(async () => selectOrganization(OTHER_ORGANIZATION.id));
  await enqueueMove('preparing');

  await goOnline(services);

  await waitForEmptyQueue();
  expect(
    apiMock.history.post.map(({headers}) => headers['X-Organization-Id']),
  ).toEqual([ORGANIZATION.id, OTHER_ORGANIZATION.id]);
});

async function refuseFirstOfTwoMoves() {
  apiMock.onPost(MOVES_PATH).replyOnce(409, {code: 'opportunity_final'});
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  await enqueueMove('dropped', {reason: 'Frete inviável'});
  await enqueueMove('analysis');

  await goOnline(services);

  return {services};
}

test('a refusal is reported', async () => {
  await refuseFirstOfTwoMoves();

  expect(
    await screen.findByText(
      /^Movimentação não aceita\. Esta licitação já foi encerrada/,
    ),
  ).toBeOnTheScreen();
});

test('a refused entry keeps its text after a restart', async () => {
  const {services} = await refuseFirstOfTwoMoves();
  await waitFor(() =>
    expect(screen.queryByText('Aguardando envio')).not.toBeOnTheScreen(),
  );

  await screen.unmountAsync();
  await renderQueue({services});

  expect(screen.getByText(/Frete inviável/)).toBeOnTheScreen();
});

test('a refusal does not block the next entry', async () => {
  await refuseFirstOfTwoMoves();

  await waitFor(() =>
    expect(screen.queryByText('Aguardando envio')).not.toBeOnTheScreen(),
  );
  expect(getSentStages()).toEqual(['dropped', 'analysis']);
});

test('an entry that keeps causing a server error stops blocking the queue', async () => {
  apiMock
    .onPost(MOVES_PATH)
    .reply(({data}) =>
      JSON.parse(data).to_stage === 'dropped'
        ? [500, {code: 'internal_error'}]
        : [200, APPLIED],
    );
  const {services} = await renderQueue();
  await enqueueMove('dropped');
  await enqueueMove('analysis');
  jest.useFakeTimers();

  await goOnline(services);
  await act(() => jest.advanceTimersByTimeAsync(32_000));

  expect(getSentStages()).toEqual([...Array(6).fill('dropped'), 'analysis']);
});

test('network failures do not count toward the limit of server errors', async () => {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    apiMock.onPost(MOVES_PATH).networkErrorOnce();
  }
  apiMock.onPost(MOVES_PATH).replyOnce(500, {code: 'internal_error'});
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  const {services} = await renderQueue();
  await enqueueMove('analysis');
  jest.useFakeTimers();

  await goOnline(services);
  await act(() => jest.advanceTimersByTimeAsync(64_000));

  expect(screen.getByText('Tudo enviado')).toBeOnTheScreen();
});

test('a refused entry can be resent', async () => {
  apiMock.onPost(MOVES_PATH).replyOnce(403, {code: 'forbidden'});
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  await renderQueue({device: {isOnline: true}});
  await enqueueMove('analysis');

  await pressControl('Reenviar');

  expect(await waitForEmptyQueue()).toBeOnTheScreen();
});

test('a resent move is made now, on the card as it was reopened', async () => {
  apiMock.onPost(MOVES_PATH).replyOnce(409, {code: 'opportunity_final'});
  apiMock.onPost(MOVES_PATH).reply(200, APPLIED);
  apiMock
    .onGet('/opportunities/card-1')
    .reply(200, buildCard({stage_log: [{id: 'reopening'}]}));
  await renderQueue({device: {isOnline: true}});
  await enqueueMove('submitted', {bid_value: '91000.00'});
  await screen.findByRole('button', {name: 'Reenviar'});
  const resentAt = new Date().toISOString();

  await pressControl('Reenviar');

  await waitForEmptyQueue();
  const [, move] = getRequestBodies('post', MOVES_PATH);
  expect(move).toMatchObject({
    bid_value: '91000.00',
    known_move_ids: ['reopening'],
  });
  expect(Date.parse(move.acted_at)).toBeGreaterThanOrEqual(
    Date.parse(resentAt),
  );
});

test('a move refused for a missing value offers to enter it', async () => {
  apiMock.onPost(MOVES_PATH).reply(422, {code: 'bid_value_required'});
  await renderQueue({device: {isOnline: true}});
  await enqueueMove('submitted');

  await pressControl('Informar valor');

  expect(await screen.findByLabelText('Valor da proposta')).toBeOnTheScreen();
});

test('entries discarded at sign-out do not return', async () => {
  const {services} = await renderQueue();
  await enqueueMove('analysis');

  await act(discardUserMutations);

  await screen.unmountAsync();
  await renderQueue({services});
  expect(screen.getByText('Tudo enviado')).toBeOnTheScreen();
});
