import {buildPncpRecord, expect, test} from '../support';
import {getButton} from '../support/locators';
import {swipeElement} from '../support/swipe';

const CLEANING_RULE = {
  cnae_codes: ['4649408'],
  keywords: ['material de limpeza', 'higiene'],
  ufs: ['SP'],
};

function getCards(page) {
  return page.getByRole('button', {name: /Seu CNAE/});
}

async function captureBreakdown(page, capture, name) {
  await getCards(page).first().click();
  await page
    .getByText('Região', {exact: true})
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture(name);
}

test('matches', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await expect(getCards(page).first()).toBeVisible();
  await capture('list');

  await page
    .getByRole('button', {name: /^Opções de/})
    .first()
    .click();
  await expect(getButton(page, 'Descartar')).toBeInViewport();
  await capture('menu');
  await getButton(page, 'Fechar').click();

  await getButton(page, 'Descartadas').click();
  await expect(page.getByText('Nenhuma descartada')).toBeVisible();
  await capture('dismissed-empty');

  await getButton(page, 'Todas').click();
  await app.goOffline();
  await expect(page.getByText(/Sem conexão/)).toBeVisible();
  await capture('offline');

  await app.goOnline();
  await captureBreakdown(page, capture, 'breakdown');
});

test('triage', async ({app, capture, page, server}) => {
  const owner = await server.signIn('analyst@example.com');
  const {data} = await owner.api.get('/matches');
  await owner.api.post('/matches/views', {match_ids: [data.items[1].id]});
  await app.open(owner);

  await getButton(page, 'Ordenar por').click();
  await expect(page.getByRole('radio', {name: 'Mais perto'})).toBeInViewport();
  await capture('orders');
  await page.getByRole('radio', {name: 'Mais perto'}).click();
  await getButton(page, 'Novas').click();
  await expect(getButton(page, 'Marcar como vistas')).toBeVisible();
  await capture('unseen-by-distance');
  await getButton(page, 'Marcar como vistas').click();
  await expect(page.getByText('Você está em dia')).toBeVisible();
  await capture('unseen-empty');
});

test('matched items', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const descriptions = [
    'Arroz tipo 1, pacote de 5 kg',
    'Pão francês de 50 g',
    'Feijão carioca',
    'Óleo de soja',
    'Pão de forma integral',
    'Leite UHT',
  ];
  const record = buildPncpRecord({
    objetoCompra: 'Aquisição de gêneros alimentícios para a merenda escolar',
    itens: descriptions.map(descricao => ({
      descricao,
      quantidade: 2000,
      valorUnitarioEstimado: 12.5,
      valorTotal: 25000,
    })),
  });
  await server.publishNotices([record]);
  await server.runJobs();
  const {data: draft} = await owner.api.post('/rules/draft', {text: 'padaria'});
  await owner.api.post('/rules', draft);
  await app.open(owner);
  await app.navigate('NoticeDetail', {
    noticeId: record.numeroControlePNCP,
    tab: 'items',
  });
  await expect(getButton(page, 'Só os meus')).toBeVisible();
  await capture('items');

  await getButton(page, 'Só os meus').click();
  await expect(page.getByText('Pão de forma integral')).toBeVisible();
  await capture('items-matched');
  await page.getByRole('searchbox').fill('arroz');
  await expect(getButton(page, 'Buscar em todos')).toBeVisible();
  await capture('items-no-results');
});

test('rule off, with a radius', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const {data: rule} = await owner.api.post('/rules', {
    ...CLEANING_RULE,
    origin_municipality: 'São José dos Campos',
    radius_km: 50,
    is_region_required: true,
    active: false,
  });
  await app.open(owner);
  await expect(page.getByText(/Sua regra está desativada/)).toBeVisible();
  await capture('rule-off');

  await app.navigate('RuleForm', {ruleId: rule.id});
  await getButton(page, '500 km').evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
  await capture('rule-radius');
});

test('free tier', async ({app, capture, page, server}) => {
  const owner = await server.createAccount({tier: 'free'});
  await owner.api.post('/rules', CLEANING_RULE);
  await app.open(owner);

  await swipeElement(getCards(page).first(), 150, {isReleased: false});
  await capture('swipe');
  await page.mouse.up();
  await expect(getButton(page, 'Desfazer')).toBeVisible();
  await capture('undo');

  await captureBreakdown(page, capture, 'breakdown-free');
});

test('viewer', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await getButton(page, 'ME/EPP').click();
  await expect(page.getByText(/para ME\/EPP/)).toBeVisible();
  await capture('viewer');
});

test('empty, loading and error', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount());
  await expect(getButton(page, 'Conferir perfil')).toBeVisible();
  await capture('empty');

  await app.stallRequests('/matches');
  await getButton(page, 'Encerram logo').click();
  await capture('loading');

  await app.failRequests('/matches', {status: 500});
  await getButton(page, 'ME/EPP').click();
  await expect(getButton(page, 'Tentar novamente')).toBeVisible();
  await capture('error');
});
