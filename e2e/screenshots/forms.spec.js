import {expect, test} from '../support';
import {getButton} from '../support/locators';

const LONG_NAME =
  'Comercial Vale do Paranapanema de Produtos de Higiene e Descartáveis Ltda';

test('edit conflict', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('EditOrganization');
  await page.getByRole('textbox', {name: 'Razão social'}).fill(LONG_NAME);
  await owner.api.patch('/organization', {legal_name: 'Aurora Higiene S.A.'});
  await getButton(page, 'Salvar').click();
  await expect(page.getByText('Valor salvo agora')).toBeVisible();
  await capture('conflict');

  await getButton(page, 'Fechar').click();
  await capture('conflict-dismissed');
});

test('rule conflict', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const {data: rule} = await owner.api.post('/rules', {
    keywords: ['pneu ou aro'],
    min_value: '1000',
  });
  await app.open(owner);
  await app.navigate('RuleForm', {ruleId: rule.id});
  await page.getByRole('textbox', {name: 'Palavras-chave'}).fill('roda');
  await page.getByRole('textbox', {name: /mínimo/}).fill('');
  await owner.api.patch(`/rules/${rule.id}`, {
    keywords: ['pneu ou aro ou calota ou válvula'],
    min_value: '25000',
  });
  await getButton(page, 'Salvar').click();
  await page.getByRole('radio', {name: /^Sua alteração: roda/}).click();
  await capture('conflict-rule');
});

test('switch over a form', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const {organizationId} = await server.addOrganization(owner, {
    legalName: LONG_NAME,
  });
  await app.open(owner);
  await app.navigate('CatalogItemForm');
  await page.getByRole('textbox', {name: 'Produto ou serviço'}).fill('Sabão');
  await page.evaluate(route => window.preview.openRoute(route), {
    organizationId,
    name: 'Alerts',
  });
  await expect(page.getByText('Descartar alterações?')).toBeVisible();
  await capture('switch');
});
