import {screen, waitFor} from '@testing-library/react-native';

import OpportunityDetailScreen from '../../src/screens/board/detail/OpportunityDetailScreen';
import OpportunityCard from '../../src/screens/board/OpportunityCard';
import {apiMock, getRequestBodies, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {buildTask, mockCurrentDate, stubCard} from './fixtures';

const OVERDUE_TASK = buildTask({
  id: 'task-2',
  title: 'Enviar amostra',
  due_at: '2027-01-14T12:30:00Z',
});

mockCurrentDate();

function renderTab(options) {
  const params = {opportunityId: 'card-1', tab: 'tasks'};
  return renderScreen(OpportunityDetailScreen, {params, ...options});
}

test('open tasks are listed by due time, with undated ones last', async () => {
  const undatedTask = buildTask({id: 'task-3', title: 'Ler', due_at: null});
  stubCard({tasks: [undatedTask, buildTask(), OVERDUE_TASK]});

  await renderTab();

  const checkboxes = await screen.findAllByRole('checkbox');
  expect(checkboxes.map(({props}) => props.accessibilityLabel)).toEqual([
    'Enviar amostra',
    'Cotar o frete',
    'Ler',
  ]);
  expect(screen.getByText('Atrasada · Hoje, 09:30')).toBeOnTheScreen();
  expect(screen.getByText('Amanhã, 18:00')).toBeOnTheScreen();
});

test('completing a task sends only its state, and names who did it', async () => {
  const card = stubCard({tasks: [buildTask()]});
  apiMock.onPatch('/tasks/task-1').reply(() => {
    const completion = {
      is_done: true,
      completed_at: '2027-01-14T13:00:00Z',
      completed_by_name: 'Bia',
    };
    card.tasks = [buildTask(completion)];
    return [200, card.tasks[0]];
  });
  await renderTab();

  await pressControl('Cotar o frete', 'checkbox');

  expect(
    await screen.findByText('Concluída em 14 jan, 10:00 · Bia'),
  ).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/tasks/task-1')).toEqual([{is_done: true}]);
});

test('a failed completion is reported and leaves the task open', async () => {
  stubCard({tasks: [buildTask()]});
  apiMock.onPatch('/tasks/task-1').networkError();
  await renderTab();

  await pressControl('Cotar o frete', 'checkbox');

  expect(await screen.findByText(/Não conseguimos falar/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});

test('completing a task that a teammate deleted removes it and says so', async () => {
  const card = stubCard({tasks: [buildTask()]});
  apiMock.onPatch('/tasks/task-1').reply(() => {
    card.tasks = [];
    return [404, {code: 'task_not_found'}];
  });
  await renderTab();

  await pressControl('Cotar o frete', 'checkbox');

  expect(await screen.findByText('Nenhuma tarefa ainda')).toBeOnTheScreen();
  expect(screen.getByText(/excluída por outra pessoa/)).toBeOnTheScreen();
});

test('a preset opens the form', async () => {
  stubCard();
  const {navigate} = await renderTab();

  await pressButton('Nova tarefa');
  await pressButton('Entregar amostra');

  expect(navigate).toHaveBeenCalledWith('TaskForm', {
    opportunityId: 'card-1',
    presetName: 'sample',
  });
});

test('a viewer can neither add nor complete a task', async () => {
  stubCard({tasks: [buildTask()]});

  await renderTab({role: 'viewer'});

  expect(await screen.findByRole('checkbox')).toBeDisabled();
  expect(screen.queryByRole('button', {name: 'Nova tarefa'})).toBeNull();
});

test('a dropped card says that its tasks are not reminded', async () => {
  stubCard({stage: 'dropped', tasks: [buildTask()]});

  await renderTab();

  expect(await screen.findByText(/não geram lembretes/)).toBeOnTheScreen();
});

test('a board card shows its most urgent task', async () => {
  const card = stubCard({tasks: [buildTask(), OVERDUE_TASK]});

  await renderScreen(<OpportunityCard card={card} />);

  expect(screen.getByText('Atrasada · Enviar amostra')).toBeOnTheScreen();
});
