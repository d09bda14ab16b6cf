import {expect, test} from './support';
import {getButton, getField} from './support/locators';

function clickBackdrop(page) {
  return page.getByRole('dialog').click({position: {x: 195, y: 10}});
}

test('a tap on the backdrop closes a sheet of choices', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createAccount());
  await page.getByRole('button', {name: 'trocar de empresa'}).click();
  await page.getByRole('radio').click({trial: true});

  await clickBackdrop(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap on the backdrop keeps a form and its text', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createAccount());
  await app.navigate('Account');
  await getButton(page, 'Alterar nome').click();
  await getField(page, 'Nome').click();
  await getField(page, 'Nome').fill('Marina Prado');

  await clickBackdrop(page);
  await getButton(page, 'Salvar').click();

  await expect(page.getByText('Marina Prado')).toBeVisible();
});

test('a long sheet scrolls to its last choice', async ({app, page, server}) => {
  const owner = await server.createAccount();
  for (let number = 11; number <= 29; number += 1) {
    await server.addOrganization(owner, {
      legalName: `Cliente ${number}`,
      tier: 'free',
    });
  }
  await app.open(owner);

  await page.getByRole('button', {name: 'trocar de empresa'}).click();
  await page.getByRole('radio', {name: 'Cliente 29'}).click();

  await expect(getButton(page, 'Cliente 29, trocar de empresa')).toBeVisible();
});
