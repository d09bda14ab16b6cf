import {expect, formatPncpTime, test} from '../support';
import {createCard} from '../support/boardDriver';
import {getButton} from '../support/locators';

const TITLE = 'Material de limpeza e higiene para as escolas municipais';
const LONG_TITLE =
  'Conferir com o fabricante o registro na Anvisa do desinfetante hospitalar de 5 litros';

async function createBusyCard(server) {
  const owner = await server.createAccount();
  const analyst = await server.addMember(owner);
  const submission = {to_stage: 'submitted', bid_value: '91000'};
  const card = await createCard(owner, TITLE, submission);
  const tasks = [
    ['Cotar o frete', {days: -1}, {assignee_id: analyst.userId}],
    ['Enviar proposta readequada', {hours: 2}, {assignee_id: owner.userId}],
    ['Entregar amostra', {days: 4}],
    [LONG_TITLE, null, {assignee_id: analyst.userId}],
    ['Separar as fichas técnicas', {days: -2}, {is_done: true}],
  ];
  for (const [title, offset, fields] of tasks) {
    await owner.api.post(`${card.path}/tasks`, {
      title,
      due_at: offset && `${formatPncpTime(offset)}-03:00`,
      reminder_minutes: 60,
      ...fields,
    });
  }
  return {owner, card};
}

function openTasks(app, card) {
  const params = {opportunityId: card.id, tab: 'tasks'};
  return app.navigate('OpportunityDetail', params);
}

test('new tasks', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE);
  await app.open(owner);
  await openTasks(app, card);
  await expect(page.getByText('Nenhuma tarefa ainda')).toBeVisible();
  await capture('empty');

  await getButton(page, 'Nova tarefa').click();
  await expect(getButton(page, 'Entregar amostra')).toBeVisible();
  await capture('presets');

  await getButton(page, 'Enviar proposta readequada').click();
  await expect(getButton(page, 'Lembrete')).toBeVisible();
  await capture('form-hours');

  await getButton(page, 'Voltar').click();
  await app.navigate('TaskForm', {
    opportunityId: card.id,
    presetName: 'appeal',
  });
  await getButton(page, 'Intimação ou lavratura da ata').click();
  await app.pickDate('2027-04-19');
  await expect(page.getByText(/o feriado de 21 abr/)).toBeVisible();
  await capture('form-days');

  await app.goOffline();
  await page.getByRole('textbox', {name: 'Dias'}).fill('5');
  await expect(page.getByText(/Não foi possível contar/)).toBeVisible();
  await capture('form-offline');
});

test('a busy card', async ({app, page, server, capture}) => {
  const {owner, card} = await createBusyCard(server);
  await app.open(owner);
  await app.navigate('Home', {screen: 'Board', params: {stage: 'submitted'}});
  await expect(page.getByText('Atrasada · Cotar o frete')).toBeVisible();
  await capture('board');

  await openTasks(app, card);
  await expect(page.getByText('Concluídas')).toBeVisible();
  await capture('list');

  await page.getByRole('button', {name: /Entregar amostra/}).click();
  await expect(getButton(page, 'Excluir tarefa')).toBeVisible();
  await capture('form-edit');

  await app.navigate('Agenda');
  await expect(page.getByText(/Tarefa até/).first()).toBeVisible();
  await capture('agenda');
});

test('a viewer in English', async ({app, page, server, capture}) => {
  const {owner, card} = await createBusyCard(server);
  const viewer = await server.addMember(owner, {role: 'viewer', name: 'Vera'});
  await viewer.api.patch('/me', {language: 'en'});
  await app.open(viewer);
  await openTasks(app, card);
  await expect(page.getByText('To do')).toBeVisible();
  await capture('list-viewer-en');

  await app.navigate('Agenda');
  await expect(page.getByText(/Task due by/).first()).toBeVisible();
  await capture('agenda-en');
});

test('a form in English', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE);
  await owner.api.patch('/me', {language: 'en'});
  await app.open(owner);
  await app.navigate('TaskForm', {
    opportunityId: card.id,
    presetName: 'signing',
  });
  await expect(getButton(page, 'Reminder')).toBeVisible();
  await capture('form-en');
});

test('a won card', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  const award = {to_stage: 'awarded', awarded_value: '88000'};
  const card = await createCard(owner, TITLE, award);
  const contract = {kind: 'price_register', number: '14/2027'};
  await page.route(`**${card.path}/contracts`, route =>
    route.fulfill({
      json: {items: [{id: '1', end_date: '2028-01-31', ...contract}]},
    }),
  );
  await app.open(owner);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});
  const row = page.getByRole('button', {name: /O portal informa/});
  await row.scrollIntoViewIfNeeded();
  await capture('contract-offered');

  await row.click();
  await page.getByRole('radio', {name: 'Ata 14/2027'}).click();
  await capture('contract-sheet');
});
