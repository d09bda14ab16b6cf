import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import QueueRunner from '../../src/navigation/QueueRunner';
import {
  enqueueMutation,
  markMutationRefused,
} from '../../src/offline/mutationQueue';
import UnsentChangesScreen from '../../src/screens/board/UnsentChangesScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {buildCard, buildConflict, MOVES_PATH} from './fixtures';

const VALUE_CONFLICT = buildConflict({
  to_stage: null,
  opportunity: buildCard({stage: 'submitted', bid_value: '97500.00'}),
});

async function renderConflict(conflict, options) {
  apiMock.onGet('/move-conflicts').reply(200, buildPage([conflict]));
  const result = await renderScreen(
    <>
      <QueueRunner />
      <UnsentChangesScreen />
    </>,
    options,
  );
  await screen.findByText('Sua alteração');
  return result;
}

test('a conflict shows the typed value beside the one on the card', async () => {
  await renderConflict(VALUE_CONFLICT);

  expect(
    screen.getByText(/Valor da proposta: R\$.91\.000,00/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Valor da proposta: R\$.97\.500,00/),
  ).toBeOnTheScreen();
});

test('a lost move is applied again with its value', async () => {
  apiMock.onPost(MOVES_PATH).reply(503);
  await renderConflict(buildConflict());

  await pressControl('Reaplicar');

  await waitFor(() =>
    expect(getRequestBodies('post', MOVES_PATH)[0]).toMatchObject({
      to_stage: 'submitted',
      bid_value: '91000.00',
    }),
  );
  expect(screen.queryByText('Sua alteração')).toBeNull();
});

test('a lost value is applied again without moving the card', async () => {
  apiMock.onPatch('/opportunities/card-1').reply(200, buildCard());
  await renderConflict(VALUE_CONFLICT);

  await pressControl('Reaplicar');

  await screen.findByText('Sua alteração foi aplicada.');
  expect(getRequestBodies('patch', '/opportunities/card-1')).toEqual([
    {bid_value: '91000.00', previous: {bid_value: '97500.00'}},
  ]);
});

test('a lost move of a card that has closed since says so and stays', async () => {
  await renderConflict(
    buildConflict({opportunity: buildCard({stage: 'lost'})}),
  );

  await pressControl('Reaplicar');

  expect(await screen.findByText(/já foi encerrada/)).toBeOnTheScreen();
  expect(screen.getByText('Sua alteração')).toBeOnTheScreen();
});

test('a conflict is discarded after a confirmation', async () => {
  apiMock.onDelete('/move-conflicts/move-1').reply(204);
  await renderConflict(VALUE_CONFLICT);
  await pressControl('Descartar');
  const dialog = await screen.findByLabelText('Descartar esta alteração?');

  fireEvent.press(within(dialog).getByRole('button', {name: 'Descartar'}));

  expect(await screen.findByText('Tudo enviado')).toBeOnTheScreen();
});

test('a new move of the card keeps a refused one that has another typed value', async () => {
  const {services} = await renderConflict(buildConflict());
  await act(async () => services.device.setState({isOnline: false}));
  await act(async () => {
    const {id} = await enqueueMutation({
      kind: 'move',
      payload: {
        opportunity: buildCard(),
        toStage: 'dropped',
        values: {reason: 'Frete'},
      },
    });
    await markMutationRefused(id, {
      response: {status: 409, data: {code: 'opportunity_final'}},
    });
  });

  await pressControl('Reaplicar');

  await screen.findByText('Aguardando envio');
  expect(screen.getByText(/Frete/)).toBeOnTheScreen();
});
