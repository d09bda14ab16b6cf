import {buildPncpRecord, expect, formatPncpTime, test} from './support';
import {getButton, getField} from './support/locators';
import {buildHospitalRecord, openSearch, submitSearch} from './support/search';

test('acceptance 4: a search filtered by SP is saved as a rule with that state', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount({tier: 'free'});
  await openSearch(app, owner);

  await getButton(page, 'Estado').click();
  await page.getByRole('checkbox', {name: 'São Paulo (SP)'}).click();
  await getButton(page, 'Aplicar').click();
  await getButton(page, 'Monitorar esta busca').click();
  await getButton(page, 'Criar regra').click();

  await expect(page.getByText('Estamos monitorando esta busca.')).toBeVisible();
  const {data: rules} = await owner.api.get('/rules');
  expect(rules.items).toMatchObject([
    {ufs: ['SP'], keywords: [], is_region_required: true},
  ]);
  const {data: matches} = await owner.api.get('/matches');
  expect(new Set(matches.items.map(match => match.notice.uf))).toEqual(
    new Set(['SP']),
  );
});

test('a word that only an item has finds its notice and names the item', async ({
  app,
  page,
  server,
}) => {
  await server.publishNotices([
    buildPncpRecord({
      objetoCompra: 'Aquisição de utensílios de laboratório',
      itens: [{descricao: 'Pipeta'}, {descricao: 'BÉQUERES de vidro'}],
    }),
  ]);
  await openSearch(app, await server.createAccount());

  await submitSearch(page, 'bequer');
  await page.getByText(/Item 2: BÉQUERES de vidro/i).click();

  await expect(
    page.getByRole('heading', {name: 'Utensílios de laboratório'}),
  ).toBeVisible();
});

test('results follow the value filter and the deadline order', async ({
  app,
  page,
  server,
}) => {
  const buildRecord = (name, value, days) =>
    buildPncpRecord({
      objetoCompra: `Telescópio ${name}`,
      valorTotalEstimado: value,
      dataEncerramentoProposta: formatPncpTime({days}),
    });
  await server.publishNotices([
    buildRecord('solar', 9000, 20),
    buildRecord('escolar', 900, 5),
    buildRecord('refletor', 5000, 8),
  ]);
  await openSearch(app, await server.createAccount());

  await submitSearch(page, 'telescópios');
  await getButton(page, 'Valor').click();
  await getField(page, 'Valor mínimo').fill('1.000');
  await getButton(page, 'Aplicar').click();
  await page.getByText('2 licitações').click();
  await page.getByRole('radio', {name: 'Prazo mais próximo'}).click();

  await expect(page.getByRole('button', {name: /^Telescópio/})).toContainText([
    'refletor',
    'solar',
  ]);
});

test('search results are exported to the share sheet', async ({
  app,
  page,
  server,
}) => {
  await server.publishNotices([
    buildHospitalRecord({objetoCompra: 'Aquisição de audiômetros'}),
  ]);
  await openSearch(app, await server.createAccount());
  await submitSearch(page, 'audiômetros');
  await expect(page.getByRole('button', {name: /^Audiômetros/})).toBeVisible();

  await getButton(page, 'Enviar ou exportar').click();
  await getButton(page, 'Exportar planilha').click();

  await expect
    .poll(async () => JSON.stringify((await app.getDevice()).sharedItems))
    .toMatch(/licitacoes-[\d-]+\.xlsx/);
});

test('a corrected search is saved with its results', async ({
  app,
  page,
  server,
}) => {
  await server.publishNotices([
    buildHospitalRecord({objetoCompra: 'Aquisição de espirômetros'}),
  ]);
  const owner = await server.createAccount();
  await openSearch(app, owner);

  await submitSearch(page, 'espirometor dourados');
  await expect(
    page.getByText(/resultados para “espirômetros dourados”/),
  ).toBeVisible();
  await getButton(page, 'Monitorar esta busca').click();
  await getButton(page, 'Criar regra').click();

  await expect(page.getByText('Estamos monitorando esta busca.')).toBeVisible();
  const {data: matches} = await owner.api.get('/matches');
  expect(matches.items.map(match => match.notice.title)).toEqual([
    'Espirômetros',
  ]);
});

test("a notice leads to its agency's tenders, which can be followed", async ({
  app,
  page,
  server,
}) => {
  const record = buildHospitalRecord();
  await server.publishNotices([record]);
  const owner = await server.createAccount();
  await app.open(owner);
  // The likely competitors move the agency's rows when they load.
  const competitors = page.waitForResponse(/\/competitors/);
  await app.navigate('NoticeDetail', {noticeId: record.numeroControlePNCP});
  await competitors;

  await page.getByText('Ver licitações deste órgão').click();
  await expect(page.getByText('1 licitação', {exact: true})).toBeVisible();
  await getButton(page, 'Seguir este órgão').click();
  await getButton(page, 'Criar regra').click();

  await expect(page.getByText('Estamos seguindo este órgão.')).toBeVisible();
  const {data: matches} = await owner.api.get('/matches');
  expect(matches.items).toMatchObject([{notice_id: record.numeroControlePNCP}]);
});
