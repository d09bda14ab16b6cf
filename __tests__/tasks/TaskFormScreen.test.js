import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import TaskFormScreen from '../../src/screens/tasks/TaskFormScreen';
import {
  apiMock,
  deferResponse,
  getRequestBodies,
  renderScreen,
} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {buildTask, mockCurrentDate, stubCard} from './fixtures';

const TASKS_PATH = '/opportunities/card-1/tasks';
const TASK_PATH = '/tasks/task-1';
const TERM_PATH = '/opportunities/card-1/term-end';
const TERM_END = {due_at: '2027-01-19T18:00:00-03:00', holidays: []};

mockCurrentDate();

async function renderForm(params) {
  apiMock.onPost(TASKS_PATH).reply(201, buildTask());
  const result = await renderScreen(TaskFormScreen, {
    params: {opportunityId: 'card-1', ...params},
  });
  await screen.findByLabelText('O que fazer');
  return result;
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function listCountedTerms() {
  return apiMock.history.get
    .filter(({url}) => url === TERM_PATH)
    .map(({params}) => params);
}

async function saveAndWait(goBack) {
  await pressButton('Salvar');
  await waitFor(() => expect(goBack).toHaveBeenCalled());
}

test('a task needs only a title', async () => {
  stubCard();
  const {goBack} = await renderForm();

  typeText('O que fazer', ' Ligar para\no órgão ');
  await saveAndWait(goBack);

  expect(getRequestBodies('post', TASKS_PATH)).toMatchObject([
    {title: 'Ligar para o órgão', due_at: null, assignee_id: null},
  ]);
});

test.each([
  ['adjustedProposal', 2, 'hours'],
  ['documents', 2, 'hours'],
  ['sample', 3, 'business_days'],
  ['appeal', 3, 'business_days'],
  ['counterArguments', 3, 'business_days'],
  ['signing', 5, 'business_days'],
])('the preset %s counts %i %s', async (presetName, length, unit) => {
  stubCard();

  await renderForm({presetName});

  await waitFor(() =>
    expect(listCountedTerms()).toMatchObject([{length, unit}]),
  );
});

test('the typed start of a term is in Brasília time', async () => {
  stubCard();
  await renderForm({presetName: 'adjustedProposal'});

  typeText('Às', '0935');

  await waitFor(() =>
    expect(listCountedTerms().at(-1).starts_at).toBe(
      '2027-01-14T12:35:00.000Z',
    ),
  );
});

test('a counted due time can be edited before saving', async () => {
  stubCard();
  apiMock.onGet(TERM_PATH).reply(200, TERM_END);
  const {goBack} = await renderForm({presetName: 'appeal'});
  await screen.findByText('19 jan 2027');

  typeText('Até às', '2359');
  await saveAndWait(goBack);

  expect(getRequestBodies('post', TASKS_PATH)).toEqual([
    {
      title: 'Apresentar razões do recurso',
      due_at: '2027-01-20T02:59:00.000Z',
      assignee_id: null,
      reminder_minutes: 1440,
    },
  ]);
});

test('the form names the holidays that it skipped', async () => {
  stubCard();
  apiMock.onGet(TERM_PATH).reply(200, {...TERM_END, holidays: ['2027-01-25']});

  await renderForm({presetName: 'appeal'});

  expect(await screen.findByText(/o feriado de 25 jan/)).toBeOnTheScreen();
});

test('a task cannot be saved while its term is being counted', async () => {
  stubCard();
  const sendTermEnd = deferResponse(TERM_PATH);
  await renderForm({presetName: 'appeal'});
  const getSaveButton = () => screen.getByRole('button', {name: 'Salvar'});
  expect(getSaveButton()).toBeDisabled();

  sendTermEnd(TERM_END);

  await waitFor(() => expect(getSaveButton()).toBeEnabled());
});

test('a failed count does not leave the due day of the previous term', async () => {
  stubCard();
  apiMock.onGet(TERM_PATH).replyOnce(200, TERM_END);
  await renderForm({presetName: 'appeal'});
  await screen.findByText('19 jan 2027');

  typeText('Dias', '5');
  await screen.findByText(/Não foi possível contar o prazo/);
  await pressButton('Salvar');

  expect(await screen.findByText('Preencha este campo.')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('an edit sends only the changed field', async () => {
  stubCard({tasks: [buildTask()]});
  apiMock.onPatch(TASK_PATH).reply(200, buildTask());
  const {goBack} = await renderForm({taskId: 'task-1'});

  typeText('Até às', '1700');
  await saveAndWait(goBack);

  expect(getRequestBodies('patch', TASK_PATH)).toEqual([
    {
      due_at: '2027-01-15T20:00:00.000Z',
      previous: {due_at: '2027-01-15T21:00:00Z'},
    },
  ]);
});

test('the user chooses between two due times in a conflict', async () => {
  stubCard({tasks: [buildTask()]});
  const current = buildTask({due_at: '2027-01-15T15:00:00Z'});
  const conflicts = [{field: 'due_at'}];
  apiMock
    .onPatch(TASK_PATH)
    .replyOnce(409, {code: 'edit_conflict', conflicts, current});
  apiMock.onPatch(TASK_PATH).replyOnce(200, current);
  await renderForm({taskId: 'task-1'});
  typeText('Até às', '1700');
  await pressButton('Salvar');

  await pressControl('Sua alteração: 17:00', 'radio');
  await pressButton('Salvar com esta escolha');

  await waitFor(() =>
    expect(getRequestBodies('patch', TASK_PATH)[1]).toEqual({
      due_at: '2027-01-15T20:00:00.000Z',
      previous: {due_at: current.due_at},
    }),
  );
});

test('an edit of a task that a teammate deleted can be saved as a new task', async () => {
  const card = stubCard({tasks: [buildTask()]});
  apiMock.onPatch(TASK_PATH).reply(() => {
    card.tasks = [];
    return [404, {code: 'task_not_found'}];
  });
  const {goBack} = await renderForm({taskId: 'task-1'});
  typeText('O que fazer', 'Cotar de novo');
  await pressButton('Salvar');
  await screen.findByText(/ela será criada de novo/);

  await saveAndWait(goBack);

  expect(getRequestBodies('post', TASKS_PATH)).toMatchObject([
    {title: 'Cotar de novo', due_at: '2027-01-15T21:00:00.000Z'},
  ]);
});

test('deleting a task that is already deleted succeeds', async () => {
  stubCard({tasks: [buildTask()]});
  apiMock.onDelete(TASK_PATH).reply(404, {code: 'task_not_found'});
  await renderForm({taskId: 'task-1'});

  await pressButton('Excluir tarefa');
  const dialog = await screen.findByLabelText('Excluir esta tarefa?');
  fireEvent.press(within(dialog).getByRole('button', {name: 'Excluir'}));

  expect(await screen.findByText('Tarefa excluída.')).toBeOnTheScreen();
});
