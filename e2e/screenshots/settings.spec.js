import {buildPncpRecord, expect, test} from '../support';
import {getButton, getField} from '../support/locators';

test('more and settings', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  await server.addOrganization(owner, {
    legalName: 'Papelaria e Informática Boa Vista do Sul Ltda',
  });
  await app.open(owner, {device: {pushPermission: 'denied'}});
  await page.getByRole('tab', {name: 'Mais'}).click();
  await capture('more');

  await page.getByRole('button', {name: 'trocar de empresa'}).click();
  await capture('switcher');
  await page.getByRole('button', {name: 'Fechar'}).click();

  const settingsEntry = page.getByRole('button', {name: 'Configurações'});
  await settingsEntry.scrollIntoViewIfNeeded();
  await capture('more-end');
  await settingsEntry.click();
  await capture('settings');

  await page.getByRole('button', {name: 'Idioma'}).click();
  await capture('language');
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  await app.goOffline();
  await page.getByRole('button', {name: 'Sign out'}).scrollIntoViewIfNeeded();
  await capture('settings-english-offline');
});

test('account', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount());
  await app.navigate('Account');
  await expect(page.getByRole('heading', {name: 'Privacidade'})).toBeVisible();
  await capture('account');

  for (const [captureName, name] of [
    ['change-name', 'Alterar nome'],
    ['change-password', 'Alterar senha'],
    ['delete-account', 'Excluir minha conta'],
  ]) {
    await page.getByRole('button', {name}).click();
    await capture(captureName);
    await page.getByRole('button', {name: 'Fechar'}).click();
  }
});

test('sign-out with unsent work', async ({app, page, server, capture}) => {
  const record = buildPncpRecord();
  await server.publishNotices([record]);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {
    noticeId: record.numeroControlePNCP,
    tab: 'notes',
  });
  await getButton(page, 'Escrever nota').click();
  await app.goOffline();
  await getField(page, 'Nota').fill('Confirmar o frete.');
  await getButton(page, 'Salvar nota').click();
  await expect(page.getByText('Aguardando envio')).toBeVisible();

  await app.navigate('Account');
  await getButton(page, 'Sair da conta').click();
  await expect(page.getByText('Sair sem enviar?')).toBeVisible();
  await capture('sign-out-unsent');
});
