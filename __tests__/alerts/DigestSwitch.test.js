import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import DigestSwitch from '../../src/screens/alerts/DigestSwitch';
import {apiMock, getRequestBodies, renderScreen, USER} from '../support';
import {pressButton} from '../support/pressControl';

const NAME = 'Resumo diário por e-mail';

async function pressSwitch() {
  await fireEventAsync.press(await screen.findByRole('switch', {name: NAME}));
}

beforeEach(() => {
  apiMock.onGet('/me/digest').reply(200, {is_enabled: false});
});

test('the switch enables the digest', async () => {
  apiMock.onPut('/me/digest').reply(204);
  await renderScreen(DigestSwitch);

  await pressSwitch();

  await waitFor(() =>
    expect(getRequestBodies('put', '/me/digest')).toEqual([{is_enabled: true}]),
  );
});

test('a failed change is reported and the switch returns', async () => {
  apiMock.onPut('/me/digest').networkError();
  await renderScreen(DigestSwitch);

  await pressSwitch();

  expect(await screen.findByText(/falar com o servidor/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', {checked: false})).toBeOnTheScreen();
});

test('an unverified user is offered the verification link instead', async () => {
  await renderScreen(DigestSwitch, {user: {...USER, is_email_verified: false}});

  await pressSwitch();

  expect(screen.getByText(/marina@example.com/)).toBeOnTheScreen();
  expect(getRequestBodies('put', '/me/digest')).toEqual([]);
});

test('a preference that failed to load is read again on a tap', async () => {
  apiMock.onGet('/me/digest').reply(403);
  await renderScreen(DigestSwitch);
  await screen.findByText(/Não foi possível carregar/);
  apiMock.onGet('/me/digest').reply(200, {is_enabled: true});

  await pressButton(/Toque para tentar/);

  expect(await screen.findByRole('switch', {checked: true})).toBeOnTheScreen();
});
