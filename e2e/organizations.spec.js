import {buildPncpRecord, createEmailAddress, expect, test} from './support';
import {getButton, getField} from './support/locators';

const getSwitcher = (page, name) =>
  getButton(page, `${name}, trocar de empresa`);

async function submitOrganization(page, {legalName, cnpj}) {
  await getField(page, 'Razão social').fill(legalName);
  await getField(page, 'CNPJ').pressSequentially(cnpj);
  await getButton(page, 'Porte').click();
  await page.getByRole('radio', {name: 'Pequeno porte'}).click();
  await getButton(page, 'Continuar').click();
}

async function createConsultancy(server) {
  const firstClient = await server.createAccount({legalName: 'Aurora Ltda'});
  const secondClient = await server.addOrganization(firstClient, {
    legalName: 'Boa Vista Ltda',
  });
  const record = buildPncpRecord({
    objetoCompra: 'Cadernos escolares de capa dura',
  });
  await server.publishNotices([record]);
  await secondClient.api.post('/opportunities', {
    notice_id: record.numeroControlePNCP,
  });
  return firstClient;
}

test('acceptance 2: a CNPJ with a wrong check digit shows an inline error and is not saved', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  await app.open(user);

  await submitOrganization(page, {
    legalName: 'Aurora Ltda',
    cnpj: '11222333000180',
  });

  await expect(page.getByRole('alert')).toHaveText(
    'CNPJ inválido. Confira os dígitos.',
  );
  await expect(getField(page, 'CNPJ')).toBeFocused();
  const {data} = await user.api.get('/organizations');
  expect(data.items).toEqual([]);
});

test('a new user goes from sign-up to the first rule', async ({app, page}) => {
  await app.open();
  await getButton(page, 'Criar conta').click();
  await getField(page, 'Nome').fill('Marina Duarte');
  await getField(page, 'E-mail').fill(createEmailAddress());
  await getField(page, 'Senha').fill('uma senha segura');
  await getButton(page, 'Criar minha conta').click();

  await submitOrganization(page, {
    legalName: 'Aurora Ltda',
    cnpj: '12abc34501de35',
  });

  await getField(page, 'O que você vende?').fill('material de limpeza');
  await getButton(page, 'Salvar').click();

  await expect(getSwitcher(page, 'Aurora Ltda')).toBeVisible();
  await expect(page.getByText('pontos', {exact: true}).first()).toBeVisible();
});

test('a switch of organization replaces the data on screen', async ({
  app,
  page,
  server,
}) => {
  await app.open(await createConsultancy(server));

  await getSwitcher(page, 'Aurora Ltda').click();
  await page.getByRole('radio', {name: 'Boa Vista Ltda'}).click();
  await page.getByRole('tab', {name: 'Quadro'}).click();
  await expect(page.getByText('Cadernos escolares de capa dura')).toBeVisible();

  await page.getByRole('tab', {name: 'Mais'}).click();
  await getSwitcher(page, 'Boa Vista Ltda').click();
  await page.getByRole('radio', {name: 'Aurora Ltda'}).click();
  await expect(getSwitcher(page, 'Aurora Ltda')).toBeVisible();
  await page.getByRole('tab', {name: 'Quadro'}).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText('Cadernos escolares de capa dura')).toHaveCount(
    0,
  );
});

test('an agenda entry opens in the client that owns it', async ({
  app,
  page,
  server,
}) => {
  await app.open(await createConsultancy(server));
  await page.getByRole('tab', {name: 'Mais'}).click();
  await page.getByRole('button', {name: 'Agenda'}).click();

  await page
    .getByRole('button', {name: /Propostas até.*Boa Vista Ltda/})
    .click();
  await expect(
    page.getByRole('heading', {name: 'Cadernos escolares de capa dura'}),
  ).toBeVisible();

  await getButton(page, 'Voltar').click();
  await expect(page.getByRole('heading', {name: 'Agenda'})).toBeVisible();
  await getButton(page, 'Voltar').click();
  await expect(getSwitcher(page, 'Boa Vista Ltda')).toBeVisible();
});

test('an owner deletes an organization by typing its name', async ({
  app,
  page,
  server,
}) => {
  const owner = await createConsultancy(server);
  await app.open(owner);
  await app.navigate('Organization');

  await getButton(page, 'Excluir empresa').click();
  await getField(page, 'Digite a razão social para confirmar').fill(
    'aurora ltda',
  );
  await getButton(page, 'Excluir definitivamente').click();

  await expect(getSwitcher(page, 'Boa Vista Ltda')).toBeVisible();
  const {data} = await owner.api.get('/organizations');
  expect(data.items.map(item => item.legal_name)).toEqual(['Boa Vista Ltda']);
});

test('a member who leaves their only organization returns to setup', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createAccount({role: 'analyst'}));
  await app.navigate('Organization');

  await getButton(page, 'Sair da empresa').click();
  await getButton(page, 'Sim, sair').click();

  await expect(page.getByRole('heading', {name: 'Sua empresa'})).toBeVisible();
});
