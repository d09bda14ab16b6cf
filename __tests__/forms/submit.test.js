import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import InviteSheet from '../../src/screens/members/InviteSheet';
import OrganizationSetupScreen from '../../src/screens/organization/OrganizationSetupScreen';
import {
  apiMock,
  getRequestBodies,
  ORGANIZATION,
  renderScreen,
} from '../support';
import {pressButton} from '../support/pressControl';

const CREATED = {...ORGANIZATION, id: 'created', legal_name: 'Boa Vista'};
const INVITED = {id: 'member-1', email: 'bia@example.com', role: 'analyst'};

function listKeys() {
  return apiMock.history.post.map(({headers}) => headers['Idempotency-Key']);
}

function typeText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

function buildReuseError(created) {
  return {code: 'idempotency_key_reused', original_response: created};
}

async function fillCompany() {
  await renderScreen(OrganizationSetupScreen);
  await typeText('Razão social', 'Boa Vista');
  await typeText('CNPJ', '11222333000181');
  await pressButton('Porte');
  await fireEventAsync.press(
    await screen.findByRole('radio', {name: 'Pequeno porte (EPP)'}),
  );
}

async function dropResponse(path, submitLabel) {
  apiMock.onPost(path).timeoutOnce();
  await pressButton(submitLabel);
  await screen.findByText(/Verifique sua conexão/);
}

async function dropInvitationResponse() {
  await renderScreen(<InviteSheet onClose={() => {}} />);
  await screen.findByLabelText('E-mail');
  await typeText('E-mail', INVITED.email);
  await dropResponse('/members', 'Enviar convite');
  apiMock.onPost('/members').replyOnce(422, buildReuseError(INVITED));
}

test('a double tap sends one request', async () => {
  apiMock.onPost('/organizations').timeout();
  await fillCompany();

  const button = screen.getByRole('button', {name: 'Continuar'});
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(/Verifique sua conexão/);
  expect(apiMock.history.post).toHaveLength(1);
});

test('a retry after a lost response has the same key', async () => {
  await fillCompany();
  await dropResponse('/organizations', 'Continuar');

  await dropResponse('/organizations', 'Continuar');

  expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]);
});

test('an edited retry updates the company that the lost attempt created', async () => {
  await fillCompany();
  await dropResponse('/organizations', 'Continuar');
  apiMock.onPost('/organizations').replyOnce(422, buildReuseError(CREATED));
  apiMock.onPatch('/organization').timeout();

  await typeText('Razão social', 'Boa Vista Ltda');
  await pressButton('Continuar');

  await waitFor(() =>
    expect(apiMock.history.patch).toMatchObject([
      {headers: {'X-Organization-Id': 'created'}},
    ]),
  );
  expect(getRequestBodies('patch', '/organization')).toMatchObject([
    {legal_name: 'Boa Vista Ltda'},
  ]);
});

test('an invitation retried with another role changes the role', async () => {
  await dropInvitationResponse();

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Leitor'}));
  await pressButton('Enviar convite');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/members/member-1')).toEqual([
      {role: 'viewer'},
    ]),
  );
});

test('an invitation retried with another address is sent with a new key', async () => {
  await dropInvitationResponse();

  await typeText('E-mail', 'caio@example.com');
  await pressButton('Enviar convite');

  await waitFor(() => expect(listKeys()).toHaveLength(3));
  expect(listKeys()[2]).not.toBe(listKeys()[0]);
});
