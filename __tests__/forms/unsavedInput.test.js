import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {openRoute} from '../../src/navigation/openRoute';
import {useSessionStore} from '../../src/stores/sessionStore';
import {apiMock, ORGANIZATION} from '../support';
import {pressButton} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {buildDocument, stubVault} from '../vault/fixtures';

const ZETA_PUSH = {
  data: {alert_id: 'alert-1', org_id: 'zeta', kind: 'new_match'},
  isOpened: true,
};

async function openPushOverForm() {
  const {services} = await renderApp({
    route: 'CatalogItemForm',
    organizations: [ORGANIZATION, {...ORGANIZATION, id: 'zeta'}],
  });
  await fireEventAsync.changeText(
    await screen.findByLabelText('Descrição (opcional)'),
    'Folha dupla',
  );
  await act(async () => services.push.emitMessage(ZETA_PUSH));
}

test('a push for another organization asks, and declining keeps the form', async () => {
  await openPushOverForm();

  await pressButton('Continuar editando');

  expect(screen.getByLabelText('Descrição (opcional)')).toHaveDisplayValue(
    'Folha dupla',
  );
  expect(apiMock.history.post).toEqual([]);
});

test('confirming opens the push in its organization', async () => {
  await openPushOverForm();

  await pressButton('Descartar e trocar');

  expect(
    await screen.findByRole('heading', {name: 'Alertas'}),
  ).toBeOnTheScreen();
  expect(useSessionStore.getState().organizationId).toBe('zeta');
});

test('an upload that finishes behind another screen closes only its own form', async () => {
  stubVault([]);
  const {services} = await renderApp({route: 'DocumentForm'});
  let finishUpload;
  services.files.upload
    .mockResolvedValueOnce({status: 200, body: JSON.stringify(buildDocument())})
    .mockReturnValueOnce(new Promise(resolve => (finishUpload = resolve)));
  await pressButton('Escolher arquivo');
  await screen.findByText('1 mar 2029');
  await pressButton('Salvar no cofre');
  await act(async () => openRoute({name: 'Alerts'}));

  await act(async () => finishUpload({status: 201, body: '{}'}));

  await waitFor(() =>
    expect(
      screen.queryByLabelText('Título', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('heading', {name: 'Alertas'})).toBeOnTheScreen();
});
