import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import MembersScreen from '../../src/screens/members/MembersScreen';
import {
  apiMock,
  buildPage,
  getRequestBodies,
  renderScreen,
  USER,
} from '../support';
import {pressControl} from '../support/pressControl';

const OWNER = {
  id: 'owner',
  user_id: USER.id,
  name: USER.name,
  email: USER.email,
  role: 'owner',
  status: 'active',
};
const ANALYST = {
  id: 'analyst',
  user_id: 'user-2',
  name: 'André Nogueira',
  email: 'andre@example.com',
  role: 'analyst',
  status: 'active',
};
const UNDELIVERED_INVITATION = {
  id: 'invited',
  name: null,
  email: 'bia@example.com',
  role: 'viewer',
  status: 'invited',
  invitation_sent_at: null,
};

function renderMembers(members) {
  apiMock.onGet('/members').reply(200, buildPage([OWNER, ...members]));
  return renderScreen(MembersScreen);
}

async function inviteViewer(email) {
  await pressControl('Convidar');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressControl('Leitor', 'radio');
  await pressControl('Enviar convite');
}

test('an invitation whose e-mail failed is reported as saved but unsent', async () => {
  apiMock.onPost('/members').reply(201, UNDELIVERED_INVITATION);
  await renderMembers([]);

  await inviteViewer('bia@example.com');

  expect(
    await screen.findByText(/O convite foi salvo, mas o e-mail não saiu/),
  ).toBeOnTheScreen();
  expect(getRequestBodies('post', '/members')).toEqual([
    {email: 'bia@example.com', role: 'viewer'},
  ]);
});

test('a refused invitation says why and keeps the address', async () => {
  apiMock.onPost('/members').reply(409, {code: 'already_member'});
  await renderMembers([]);

  await inviteViewer('bia@example.com');

  expect(
    await screen.findByText(
      'Este e-mail já está na equipe ou já foi convidado.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('bia@example.com');
});

test('an undelivered invitation can be resent', async () => {
  apiMock.onPost('/members/invited/invitation').reply(200, {
    ...UNDELIVERED_INVITATION,
    invitation_sent_at: '2027-01-05T12:00:00Z',
  });
  await renderMembers([UNDELIVERED_INVITATION]);

  fireEvent.press(await screen.findByText('O e-mail não foi enviado'));
  await pressControl('Reenviar convite');

  expect(
    await screen.findByText('Convite enviado para bia@example.com'),
  ).toBeOnTheScreen();
});

test('an expired invitation is marked', async () => {
  await renderMembers([
    {
      ...UNDELIVERED_INVITATION,
      invitation_sent_at: '2025-01-01T12:00:00Z',
      invitation_expires_at: '2025-01-08T12:00:00Z',
    },
  ]);

  expect(await screen.findByText('Convite expirado')).toBeOnTheScreen();
});

test('choosing a role saves it', async () => {
  apiMock.onPatch('/members/analyst').reply(200);
  await renderMembers([ANALYST]);

  fireEvent.press(await screen.findByText('André Nogueira'));
  await pressControl('Leitor', 'radio');

  expect(
    await screen.findByText('Papel alterado para Leitor.'),
  ).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/members/analyst')).toEqual([
    {role: 'viewer'},
  ]);
});

test('the last owner is told why they cannot step down', async () => {
  apiMock.onPatch('/members/owner').reply(409, {code: 'last_owner'});
  await renderMembers([ANALYST]);

  fireEvent.press(await screen.findByText('Marina Duarte (você)'));
  await pressControl('Analista', 'radio');
  fireEvent.press(
    await screen.findByRole('button', {name: 'Confirmar', busy: false}),
  );

  expect(
    await screen.findByText(/A empresa precisa de um proprietário/),
  ).toBeOnTheScreen();
});

test('a member is removed only after confirmation', async () => {
  apiMock.onDelete('/members/analyst').reply(204);
  await renderMembers([ANALYST]);

  fireEvent.press(await screen.findByText('André Nogueira'));
  await pressControl('Remover da equipe');
  await screen.findByText('Remover da equipe?');
  expect(apiMock.history.delete).toHaveLength(0);

  await pressControl('Remover');
  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});

test('an analyst cannot manage members', async () => {
  await renderScreen(MembersScreen, {role: 'analyst'});

  expect(await screen.findByText('Área do proprietário')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Convidar'})).toBeNull();
});
