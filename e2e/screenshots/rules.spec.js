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
  await expect(getField(page, 'Palavras-chave')).toBeVisible();
  await capture('first-run');

  await getField(page, 'Palavras-chave').fill(
    'saneantes, higiene, lavanderia, dispenser, piscina, cera',
  );
  await page.keyboard.press('Enter');
  await expect(page.getByText(/Sugeridos/)).toBeVisible();
  await capture('suggestions');

  await getButton(page, 'Buscar CNAE').click();
  await page.getByRole('searchbox').fill('limpeza');
  const option = page.getByRole('dialog').getByText('4649-4/08');
  await expect(option).toBeVisible();
  await capture('cnae-search');

  await option.click();
  await page.getByText('Juntar com “ou”').scrollIntoViewIfNeeded();
  await capture('join');
  await page.getByText('últimos 7 dias').click();
  await expect(page.getByText('Exemplos')).toBeInViewport();
  await capture('preview');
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
