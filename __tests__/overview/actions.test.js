import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {CLIENT} from '../agenda/fixtures';
import {apiMock, getRequestBodies, ORGANIZATION} from '../support';
import {pressButton} from '../support/pressControl';
import {buildMatch, listOrganizationIds, renderOverview} from './fixtures';

const BOARD_LABEL = 'Pôr no quadro de Boa Vista Ltda: Pneus';
const DISMISS_LABEL = 'Descartar para Boa Vista Ltda: Pneus';
const MATCH_PATH = '/matches/client-Pneus';

/** Two clients match one tender. The server removes the second's match when it is changed. */
async function renderSharedTender() {
  const matches = [
    buildMatch('Pneus', ORGANIZATION),
    buildMatch('Pneus', CLIENT),
  ];
  const removeMatch = response => () => {
    matches.splice(1);
    return response;
  };
  apiMock.onPatch(MATCH_PATH).reply(removeMatch([204]));
  apiMock
    .onPost('/opportunities')
    .reply(removeMatch([201, {id: 'card', org_id: CLIENT.id}]));
  apiMock.onDelete('/opportunities/card').reply(204);
  await renderOverview(matches);
  return {removeMatch};
}

test('a match goes to the board of its own client', async () => {
  await renderSharedTender();

  await pressButton(BOARD_LABEL);

  await screen.findByText('Adicionada ao quadro de Boa Vista Ltda');
  expect(listOrganizationIds('post', '/opportunities')).toEqual([CLIENT.id]);
});

test('a dismissal leaves the other client its match of the tender', async () => {
  await renderSharedTender();

  await pressButton(DISMISS_LABEL);

  await screen.findByText('Descartada para Boa Vista Ltda');
  expect(screen.getAllByText('Pneus')).toHaveLength(1);
  expect(screen.queryByText('Boa Vista Ltda')).toBeNull();
});

test('undoing a dismissal restores the match in its client', async () => {
  await renderSharedTender();
  await pressButton(DISMISS_LABEL);

  await pressButton('Desfazer');

  await waitFor(() =>
    expect(getRequestBodies('patch', MATCH_PATH)).toEqual([
      {state: 'dismissed'},
      {state: 'new'},
    ]),
  );
  expect(listOrganizationIds('patch', MATCH_PATH)).toEqual([
    CLIENT.id,
    CLIENT.id,
  ]);
});

test('undoing an addition deletes the card in its client', async () => {
  await renderSharedTender();
  await pressButton(BOARD_LABEL);

  await pressButton('Desfazer');

  await waitFor(() =>
    expect(listOrganizationIds('delete', '/opportunities/card')).toEqual([
      CLIENT.id,
    ]),
  );
});

test('a match that a teammate has boarded is explained and removed', async () => {
  const {removeMatch} = await renderSharedTender();
  apiMock
    .onPatch(MATCH_PATH)
    .reply(removeMatch([409, {code: 'match_pursued'}]));

  await pressButton(DISMISS_LABEL);

  await screen.findByText(/Alguém da equipe já levou/);
  await waitFor(() => expect(screen.getAllByText('Pneus')).toHaveLength(1));
});

test('a failed action returns the match to the list', async () => {
  await renderSharedTender();
  apiMock.onPatch(MATCH_PATH).networkError();

  await pressButton(DISMISS_LABEL);

  await screen.findByText(/conexão/i);
  expect(screen.getAllByText('Pneus')).toHaveLength(2);
});

test('a tap disables the buttons of the next card', async () => {
  await renderSharedTender();

  fireEvent.press(screen.getByRole('button', {name: DISMISS_LABEL}));

  expect(
    screen.getByRole('button', {name: /^Descartar para Alvorada/}),
  ).toBeDisabled();
  await screen.findByText('Descartada para Boa Vista Ltda');
});

test('a Viewer of one client can act only in the other', async () => {
  await renderOverview(
    [buildMatch('Pneus', ORGANIZATION), buildMatch('Pneus', CLIENT)],
    {client: {...CLIENT, role: 'viewer'}},
  );

  expect(
    screen.getByRole('button', {name: /^Descartar para Alvorada/}),
  ).toBeEnabled();
  expect(screen.queryByRole('button', {name: DISMISS_LABEL})).toBeNull();
});
