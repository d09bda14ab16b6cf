import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {apiMock, buildPage, ORGANIZATION} from '../support';
import {renderApp} from '../support/renderApp';
import {buildTask, stubCard} from '../tasks/fixtures';
import {buildEntry, CLIENT} from './fixtures';

const CARD_ENTRY = {
  ...buildEntry('Uniformes'),
  due_date: '2099-01-18',
  due_at: '2099-01-18T12:00:00Z',
  document_id: null,
  opportunity_id: 'card-1',
};

function renderAgenda(entries, organizations = [ORGANIZATION, CLIENT]) {
  apiMock.onGet('/agenda').reply(200, buildPage(entries));
  return renderApp({route: 'Agenda', organizations});
}

test('entries of one day share a heading', async () => {
  await renderAgenda([
    buildEntry('CNDT'),
    buildEntry('FGTS'),
    buildEntry('SICAF', {dayOffset: 1}),
  ]);

  expect(await screen.findAllByRole('heading', {name: /^Hoje/})).toHaveLength(
    1,
  );
  expect(screen.getAllByRole('heading', {name: /^Amanhã/})).toHaveLength(1);
});

test('an entry names its client', async () => {
  await renderAgenda([buildEntry('CNDT', {organization: CLIENT})]);

  expect(await screen.findByRole('button', {name: /CNDT/})).toHaveTextContent(
    /Boa Vista Ltda/,
  );
});

test('an entry opens in the organization that owns it', async () => {
  await renderAgenda([buildEntry('CNDT', {organization: CLIENT})]);

  fireEvent.press(await screen.findByText('CNDT'));

  await waitFor(() => {
    const request = apiMock.history.get.find(
      ({url}) => url === '/documents/document',
    );
    expect(request?.headers['X-Organization-Id']).toBe('client');
  });
});

test('entries of an organization that the user has left are hidden', async () => {
  await renderAgenda(
    [buildEntry('CNDT', {organization: CLIENT})],
    [ORGANIZATION],
  );

  expect(await screen.findByText('Nenhum prazo à vista')).toBeOnTheScreen();
});

test.each([
  [{kind: 'proposal_deadline', stage: 'preparing'}, 'Propostas até 09:00'],
  [{kind: 'proposal_deadline', stage: 'submitted'}, 'Sessão às 09:00'],
  [{kind: 'task'}, 'Tarefa até 09:00'],
  [{kind: 'register_end', due_at: null}, 'Último dia da ata'],
])('the entry %j reads "%s"', async (fields, expectedText) => {
  await renderAgenda([{...CARD_ENTRY, ...fields}]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Horários de Brasília')).toBeOnTheScreen();
});

test('a task opens the Tasks tab of its card', async () => {
  stubCard({tasks: [buildTask({title: 'Cotar'})]});
  const task = {kind: 'task', task_id: 'task-1', task_title: 'Cotar'};
  await renderAgenda([{...CARD_ENTRY, ...task}]);

  fireEvent.press(await screen.findByText('Tarefa até 09:00'));

  expect(
    await screen.findByRole('checkbox', {name: 'Cotar'}),
  ).toBeOnTheScreen();
});
