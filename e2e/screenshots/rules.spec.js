import {expect, test} from '../support';
import {getButton, getField} from '../support/locators';

test('list and form', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Rules');
  const card = page.getByRole('button', {name: /^Papéis e descartáveis/});
  await expect(card).toBeVisible();
  await capture('list');

  await card.click();
  await expect(page.getByText('últimos 7 dias')).toBeVisible();
  await capture('edit');
  await getButton(page, 'Completar a regra').click();
  await expect(page.getByText(/^Regra completada/)).toBeVisible();
  await capture('completed');
  await page
    .getByText('Onde você atende')
    .evaluate(element => element.scrollIntoView());
  await capture('edit-region');
  await page
    .getByRole('switch', {name: 'Regra ativa'})
    .scrollIntoViewIfNeeded();
  await capture('edit-filters');

  await getButton(page, 'Adicionar município').click();
  await page.getByRole('searchbox').fill('sao jose');
  await expect(getButton(page, 'São José/SC')).toBeVisible();
  await capture('municipality-search');
});

test('first run', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount({tier: 'free'}));
  await app.navigate('RuleForm', {isFirstRun: true});
  const offerField = getField(page, 'O que você vende?');
  await expect(offerField).toBeVisible();
  await capture('first-run');

  await getButton(page, 'Ver ramos').click();
  await expect(
    page.getByRole('dialog').getByRole('button').nth(3),
  ).toBeVisible();
  await capture('trades');
  await getButton(page, 'Fechar').click();

  await getButton(page, 'Usar meu CNAE').click();
  await page.getByRole('searchbox').fill('limpeza');
  await expect(page.getByRole('dialog').getByText('4649-4/08')).toBeVisible();
  await capture('cnae-search');
  await getButton(page, 'Fechar').click();

  await offerField.fill('vendo produtos de limpeza, zorbex, exceto piscina');
  await expect(page.getByText('últimos 7 dias')).toBeVisible();
  await capture('draft');
  await page
    .getByText('O que vamos procurar')
    .evaluate(element => element.scrollIntoView());
  await capture('draft-terms');

  await getField(page, 'Palavras a excluir').fill('-higiene');
  await page.getByText(/^\d+ excluídas?$/).click();
  await expect(page.getByText(/^Removidas pelas/)).toBeInViewport();
  await capture('preview');
  await getButton(page, 'Fechar').click();

  await getField(page, 'Palavras a excluir').fill('de');
  await expect(page.getByText(/só símbolos/)).toBeVisible();
  await capture('invalid');
});

test('paused rules', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await owner.api.post('/rules', {keywords: ['papel toalha']});
  await owner.api.post('/rules', {
    ufs: ['SP'],
    is_region_required: true,
    modality_codes: [6],
    max_value: '80000',
  });
  await server.setTier(owner.organizationId, 'free');
  await app.open(owner);
  await app.navigate('Rules');
  await expect(page.getByText('Há regras pausadas')).toBeVisible();
  await capture('paused');

  await getButton(page, 'Nova regra').click();
  await expect(page.getByText(/inclui 1 regra/)).toBeVisible();
  await capture('gate');
});

test('viewer', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await app.navigate('Rules');
  await expect(page.getByText(/somente de leitura/)).toBeVisible();
  await app.goOffline();
  await capture('viewer-offline');
});

test('error and empty', async ({app, capture, page, server}) => {
  await app.failRequests('/rules', {status: 500});
  await app.open(await server.createAccount());
  await app.navigate('Rules');
  await expect(getButton(page, 'Tentar novamente')).toBeVisible();
  await capture('error');

  await app.restoreRequests();
  await getButton(page, 'Tentar novamente').click();
  await expect(getButton(page, 'Criar regra')).toBeVisible();
  await capture('empty');
});
