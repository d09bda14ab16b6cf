import {expect, test} from '../support';

const LONG_NAME =
  'Comercial Vale do Paranapanema de Produtos de Higiene e Descartáveis Ltda';

test('setup', async ({app, page, server, capture}) => {
  await app.open(await server.signUp());
  await expect(page.getByText('Passo 1 de 2')).toBeVisible();
  await capture('setup');

  await page
    .getByRole('textbox', {name: 'Razão social'})
    .fill('Alvorada Higiene Ltda');
  await page.getByRole('textbox', {name: 'CNPJ'}).fill('11222333000180');
  await capture('setup-invalid');

  await page.getByRole('button', {name: 'Porte'}).click();
  await capture('size-sheet');
});

test('details', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount({legalName: LONG_NAME}));
  await app.navigate('Organization');
  await expect(page.getByText('Seu papel')).toBeVisible();
  await capture('details');

  await page.getByRole('button', {name: 'Sair da empresa'}).click();
  await expect(page.getByText('Só você está nesta empresa')).toBeVisible();
  await capture('leave-refused');
  await page.getByRole('button', {name: 'Cancelar'}).click();

  await page.getByRole('button', {name: 'Excluir empresa'}).click();
  await capture('delete');
  await page.getByRole('button', {name: 'Fechar'}).click();

  await page.getByRole('button', {name: 'Editar dados'}).click();
  await page
    .getByRole('textbox', {name: 'Razão social'})
    .fill('Comercial Vale');
  await page.getByRole('button', {name: 'Voltar'}).click();
  await capture('edit-discard');
});

test('details for a viewer', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount({role: 'viewer'}));
  await app.navigate('Organization');
  await expect(page.getByText('Seu papel')).toBeVisible();
  await capture('details-viewer');

  await app.navigate('AddOrganization');
  await capture('add-client');
});
