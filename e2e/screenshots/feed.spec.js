import {expect, test} from '../support';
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
