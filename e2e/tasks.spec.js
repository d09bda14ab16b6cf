import axios from 'axios';

import {expect, formatPncpTime, test} from './support';
import {createCard} from './support/boardDriver';
import {getButton, getField} from './support/locators';

const TITLE = 'Uniformes escolares de inverno';
const SUBMISSION = {to_stage: 'submitted', bid_value: '91000'};

function formatInstant(offset) {
  return `${formatPncpTime(offset)}-03:00`;
}

async function addTask(account, card, fields) {
  const {data} = await account.api.post(`${card.path}/tasks`, fields);
  return data;
}

async function listTasks(account, card) {
  const {data} = await account.api.get(card.path);
  return data.tasks;
}

async function openTasks(app, account, card) {
  await app.open(account);
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'tasks',
  });
}

async function openAgenda(app, page) {
  await app.navigate('Agenda');
  await expect(page.getByText('Horários de Brasília')).toBeVisible();
}

async function fillAppealTask({app, page, server}) {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE, SUBMISSION);
  await openTasks(app, owner, card);
  await getButton(page, 'Nova tarefa').click();
  await getButton(page, 'Apresentar razões do recurso').click();
  await getButton(page, 'Intimação ou lavratura da ata').click();
  await app.pickDate('2027-04-19');
  await expect(page.getByText(/o feriado de 21 abr/)).toBeVisible();
  return {owner, card};
}

test('an appeal is counted around a holiday', async ({app, page, server}) => {
  const {owner, card} = await fillAppealTask({app, page, server});

  await getButton(page, 'Salvar').click();

  await expect(page.getByRole('checkbox', {name: /recurso/})).toBeVisible();
  expect(await listTasks(owner, card)).toMatchObject([
    {due_at: '2027-04-23T21:00:00Z', reminder_minutes: 1440},
  ]);
});

test('a task is stored once after a lost response', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await fillAppealTask({app, page, server});

  await app.dropNextResponse('POST', `${card.path}/tasks`);
  await getButton(page, 'Salvar').click();
  await expect(page.getByText(/Não conseguimos falar/)).toBeVisible();
  await getButton(page, 'Salvar').click();

  await expect(page.getByRole('checkbox', {name: /recurso/})).toBeVisible();
  expect(await listTasks(owner, card)).toHaveLength(1);
});

test('a reminder opens the task, whose completion takes it off the Agenda', async ({
  app,
  page,
  server,
}) => {
  const analyst = await server.createAccount({role: 'analyst'});
  const card = await createCard(analyst.owner, TITLE, SUBMISSION);
  await addTask(analyst.owner, card, {
    title: 'Enviar proposta readequada',
    assignee_id: analyst.userId,
    due_at: formatInstant({minutes: 50}),
    reminder_minutes: 60,
  });
  await server.runJobs();
  await app.open(analyst);
  await app.navigate('Alerts');

  await page.getByRole('button', {name: /Prazo de tarefa/}).click();
  await page.getByRole('checkbox', {name: /readequada/}).click();
  await expect(page.getByText(/Concluída em .* André Nogueira/)).toBeVisible();
  await openAgenda(app, page);

  await expect(page.getByRole('button', {name: /Sessão às/})).toBeVisible();
  await expect(page.getByRole('button', {name: /Tarefa até/})).toHaveCount(0);
});

test('an edit keeps what a teammate changed meanwhile', async ({
  app,
  page,
  server,
}) => {
  const analyst = await server.createAccount({role: 'analyst'});
  const {owner} = analyst;
  const card = await createCard(owner, TITLE);
  const task = await addTask(owner, card, {title: 'Cotar o frete'});
  await openTasks(app, analyst, card);
  await page.getByRole('button', {name: /Cotar o frete/}).click();
  await getField(page, 'O que fazer').fill('Cotar o frete aéreo');

  await owner.api.patch(`/tasks/${task.id}`, {assignee_id: owner.userId});
  await getButton(page, 'Salvar').click();

  await expect(
    page.getByRole('button', {name: /Cotar o frete aéreo.*Marina Duarte/}),
  ).toBeVisible();
});

test('the end of a won contract enters the Agenda', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const award = {to_stage: 'awarded', awarded_value: '88000'};
  const card = await createCard(owner, TITLE, award);
  await app.open(owner);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});

  await page.getByRole('button', {name: /Informar o fim d/}).click();
  await getButton(page, 'Último dia de vigência').click();
  await app.pickDate(formatPncpTime({years: 1}).slice(0, 10));
  await getButton(page, 'Salvar').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openAgenda(app, page);

  await expect(page.getByRole('button', {name: /Último dia d/})).toBeVisible();
});

test('offline after a restart, the Agenda opens a task', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE, SUBMISSION);
  await addTask(owner, card, {
    title: 'Cotar',
    due_at: formatInstant({days: 2}),
  });
  const entry = page.getByRole('button', {name: /Tarefa até/});
  await app.open(owner);
  await app.navigate('Home', {screen: 'Board', params: {stage: 'submitted'}});
  await expect(page.getByText(/· Cotar/)).toBeVisible();
  await openAgenda(app, page);
  await expect(entry).toBeVisible();

  await app.goOffline();
  await app.restart();
  await openAgenda(app, page);
  await entry.click();

  await expect(page.getByRole('checkbox', {name: 'Cotar'})).toBeVisible();
});

for (const clientIndex of [0, 1]) {
  test(`Back from a task of client ${clientIndex} keeps the Agenda's position`, async ({
    app,
    page,
    server,
  }) => {
    const owner = await server.createAccount();
    const clients = [
      owner,
      await server.addOrganization(owner, {legalName: 'Boa Vista Ltda'}),
    ];
    const client = clients[clientIndex];
    const card = await createCard(client, TITLE, {to_stage: 'lost'});
    for (let days = 1; days <= 30; days += 1) {
      const fields = {title: `Passo ${days}.`, due_at: formatInstant({days})};
      await addTask(client, card, fields);
    }
    await app.open(owner);
    await openAgenda(app, page);
    const getEntry = days =>
      page.getByRole('button', {name: new RegExp(`Passo ${days}\\..*Tarefa`)});
    // Each hover scrolls its entry into view, and the list then draws the next ones.
    for (let days = 1; days <= 20; days += 1) {
      await getEntry(days).hover();
    }
    const entry = getEntry(20);
    const {y: expectedY} = await entry.boundingBox();

    await entry.click();
    await expect(page.getByRole('checkbox', {name: 'Passo 1.'})).toBeVisible();
    await getButton(page, 'Voltar').click();

    await expect
      .poll(async () => (await entry.boundingBox())?.y)
      .toBeCloseTo(expectedY, -1);
  });
}

test('a calendar reads the Agenda until its address is revoked', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await createCard(owner, TITLE, SUBMISSION);
  await app.open(owner);
  await openAgenda(app, page);

  await getButton(page, 'Meu calendário').click();
  await getButton(page, 'Criar endereço').click();
  const {pathname} = new URL(await page.getByText(/\.ics$/).textContent());
  const readCalendar = () =>
    axios.get(process.env.E2E_API_URL + pathname, {
      proxy: false,
      validateStatus: null,
    });
  expect((await readCalendar()).data).toContain(`SUMMARY:Sessão: ${TITLE}`);

  await page.getByRole('button', {name: /Desativar endereço/}).click();
  await getButton(page, 'Desativar').click();
  await expect(getButton(page, 'Criar endereço')).toBeVisible();
  expect((await readCalendar()).status).toBe(404);
});
