import {buildPncpRecord, expect, test} from './support';
import {getButton, getField} from './support/locators';
import {swipeElement} from './support/swipe';

const TITLE = 'Materiais de limpeza para as creches';

function buildCleaningRecord() {
  return buildPncpRecord({
    objetoCompra: 'Aquisição de materiais de limpeza para as creches',
  });
}

async function openFeedWithMatch({app, page, server}) {
  const owner = await server.createAccount();
  const {data: rule} = await owner.api.post('/rules', {
    keywords: [`lote${owner.userId.slice(0, 8)}`],
  });
  await server.publishNotices([
    buildPncpRecord({objetoCompra: `Vassouras do ${rule.keywords[0]}`}),
  ]);
  await server.runJobs();
  await app.open(owner);
  return {owner, card: page.getByRole('button', {name: /^Vassouras/})};
}

test('acceptance 1: a new account has an empty Feed with a link to the profile', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createAccount({tier: 'free'}));

  await expect(page.getByText('Nenhuma licitação ainda')).toBeVisible();
  await getButton(page, 'Conferir perfil').click();

  await expect(getField(page, 'O que você vende?')).toBeVisible();
});

test('acceptance 3: a new notice that matches a rule reaches the Feed, the inbox and a push', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount({tier: 'free'});
  await app.open(owner);
  await app.navigate('RuleForm');
  await getField(page, 'O que você vende?').fill('vendo material de limpeza');
  const deviceRegistration = page.waitForResponse(
    response =>
      response.url().endsWith('/devices/current') &&
      response.request().method() === 'PUT',
  );
  await getButton(page, 'Salvar').click();
  await deviceRegistration;

  const record = buildCleaningRecord();
  const noticeId = record.numeroControlePNCP;
  await server.publishNotices([record]);
  await server.runJobs();

  const {data: matches} = await owner.api.get('/matches');
  const match = matches.items.find(item => item.notice_id === noticeId);
  expect(match.score).toBeGreaterThanOrEqual(70);
  const pushes = (await server.getPushes()).filter(
    ({data}) => data.org_id === owner.organizationId,
  );
  expect(pushes.map(({data}) => [data.kind, data.target_id])).toEqual([
    ['new_match', noticeId],
  ]);
  await app.navigate('Alerts');
  await expect(page.getByText(/Nova licitação: 100 pontos/)).toBeVisible();
  await getButton(page, 'Voltar').click();
  await expect(page.getByText(TITLE, {exact: true})).toBeVisible();
});

test('a match that was on screen is no longer new after a visit to another tab', async ({
  app,
  page,
  server,
}) => {
  const viewReport = page.waitForResponse('**/matches/views');
  await openFeedWithMatch({app, page, server});
  await viewReport;
  await expect(page.getByText('1 nova para você')).toBeVisible();

  await app.navigate('Home', {screen: 'More'});
  await app.navigate('Home', {screen: 'Feed'});

  await expect(page.getByText('1 para você', {exact: true})).toBeVisible();
  await expect(page.getByText('NOVA', {exact: true})).toBeHidden();
});

test('a swipe to the right puts the match on the board', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openFeedWithMatch({app, page, server});

  await swipeElement(card, 160);

  await expect(page.getByText('Licitação adicionada ao quadro.')).toBeVisible();
  await expect(page.getByText('Nenhuma licitação ainda')).toBeVisible();
  const {data} = await owner.api.get('/opportunities');
  expect(data.items.map(item => item.stage)).toEqual(['monitoring']);
});

test('a swipe to the left dismisses the match until it is undone', async ({
  app,
  page,
  server,
}) => {
  const {card} = await openFeedWithMatch({app, page, server});

  await swipeElement(card, -160);
  await expect(card).toBeHidden();
  await getButton(page, 'Desfazer').click();

  await expect(card).toBeInViewport({ratio: 1});
});

test('a card swiped while offline slides back', async ({app, page, server}) => {
  const {card} = await openFeedWithMatch({app, page, server});
  await expect(card).toBeVisible();
  await app.goOffline();

  await swipeElement(card, -160);

  await expect(page.getByText(/Verifique sua conexão/)).toBeVisible();
  await expect(card).toBeInViewport({ratio: 1});
});

test('the Feed is readable after an offline restart', async ({
  app,
  page,
  server,
}) => {
  const {card} = await openFeedWithMatch({app, page, server});
  await expect(card).toBeVisible();

  await app.goOffline();
  await app.restart();

  await expect(card).toBeVisible();
  await expect(page.getByText(/Sem conexão/)).toBeVisible();
});

test('dismissing from the notice returns to the Feed and can be undone', async ({
  app,
  page,
  server,
}) => {
  const {card} = await openFeedWithMatch({app, page, server});
  await card.click();

  await getButton(page, 'Descartar').click();
  await expect(page.getByText('Nenhuma licitação ainda')).toBeVisible();
  await getButton(page, 'Desfazer').click();

  await expect(card).toBeVisible();
});

async function openLongFeed({app, page, server}) {
  const owner = await server.createAccount();
  const keyword = `lote${owner.userId.slice(0, 8)}`;
  await server.publishNotices(
    Array.from({length: 60}, (_, index) =>
      buildPncpRecord({objetoCompra: `Vassouras ${index} do ${keyword}`}),
    ),
  );
  await owner.api.post('/rules', {keywords: [keyword]});
  await server.runJobs();
  await app.open(owner);
  await expect(page.getByText('60 novas para você')).toBeVisible();
  return page.getByText(/^Vassouras \d/);
}

test('a long Feed mounts only the visible cards', async ({
  app,
  page,
  server,
}) => {
  const titles = await openLongFeed({app, page, server});

  await expect(titles.first()).toBeVisible();
  expect(await titles.count()).toBeLessThan(20);
});

test('a long Feed keeps its offset behind a notice', async ({
  app,
  page,
  server,
}) => {
  const titles = await openLongFeed({app, page, server});
  const title = await titles.nth(5).textContent();
  const card = page.getByRole('button', {name: new RegExp(`^${title}`)});

  await card.click();
  await expect(page.getByText('Prazos e histórico')).toBeVisible();
  await getButton(page, 'Voltar').click();

  await expect(card).toBeInViewport();
});
