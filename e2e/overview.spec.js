import {buildPncpRecord, expect, test} from './support';
import {getButton} from './support/locators';

test('a consultant triages two clients in one list', async ({
  app,
  page,
  server,
}) => {
  const first = await server.createAccount({legalName: 'Aurora Ltda'});
  const second = await server.addOrganization(first, {
    legalName: 'Boa Vista Ltda',
    tier: 'free',
  });
  const keyword = `lote${first.userId.slice(0, 8)}`;
  for (const client of [first, second]) {
    await client.api.post('/rules', {keywords: [keyword]});
  }
  await server.publishNotices([
    buildPncpRecord({objetoCompra: `Vassouras do ${keyword}`}),
  ]);
  await server.runJobs();
  const countRows = async (client, path) =>
    (await client.api.get(path)).data.items.length;
  const boardButton = page.getByRole('button', {
    name: /^Pôr no quadro de Boa Vista/,
  });
  await app.open(first);

  await page.getByRole('button', {name: /^Novidades das 2 empresas/}).click();
  await expect(page.getByRole('tab', {name: 'Novas 2'})).toBeVisible();
  await page.getByRole('button', {name: /^Descartar para Aurora/}).click();
  await expect(page.getByRole('tab', {name: 'Novas 1'})).toBeVisible();

  // The notice belongs to the inactive client, and opening it counts as a view.
  const viewResponse = page.waitForResponse(/\/notices\/.*\/match$/);
  await page.getByRole('button', {name: /^Vassouras/}).click();
  await viewResponse;
  await expect(getButton(page, 'Adicionar ao quadro')).toBeVisible();
  const listResponse = page.waitForResponse(/\/overview\/matches/);
  await getButton(page, 'Voltar').click();
  await listResponse;
  await boardButton.click();
  await expect(
    page.getByText('Adicionada ao quadro de Boa Vista Ltda'),
  ).toBeVisible();
  await expect(page.getByText('Você está em dia')).toBeVisible();

  expect(await countRows(first, '/opportunities')).toBe(0);
  expect(await countRows(first, '/matches?filter=dismissed')).toBe(1);
  expect(await countRows(second, '/matches?filter=dismissed')).toBe(0);
  await app.navigate('Home', {screen: 'Board'});
  await expect(page.getByRole('button', {name: /^Vassouras/})).toBeVisible();
});
