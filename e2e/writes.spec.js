import {expect, test} from './support';
import {
  createDocument,
  formatDateInDays,
  renewDocument,
} from './support/documents';
import {getButton} from './support/locators';

async function listItemNames({api}) {
  const {data} = await api.get('/catalog');
  return data.items.map(item => item.name);
}

async function openDocumentEdit({app, page, server}) {
  const owner = await server.createAccount();
  const {id} = await createDocument(owner, {expires_at: formatDateInDays(5)});
  await app.open(owner);
  await app.navigate('DocumentEdit', {documentId: id});
  await page.getByRole('textbox', {name: 'Título'}).fill('CND da filial');
  return {owner, id, path: `/documents/${id}`};
}

test('an item retried with an edit after a lost response is stored once', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('CatalogItemForm');
  const nameField = page.getByRole('textbox', {name: 'Produto ou serviço'});
  await nameField.fill('Detergente');
  await app.dropNextResponse('POST', '/catalog');
  await getButton(page, 'Salvar').click();
  await expect(page.getByText(/Verifique sua conexão/)).toBeVisible();

  await nameField.fill('Detergente neutro');
  await getButton(page, 'Salvar').click();

  await expect(page.getByText('Item salvo.')).toBeVisible();
  expect(await listItemNames(owner)).toEqual(['Detergente neutro']);
});

test("a title edit keeps the dates of a teammate's renewal", async ({
  app,
  page,
  server,
}) => {
  const {owner, id, path} = await openDocumentEdit({app, page, server});
  const dates = {
    issued_at: formatDateInDays(0),
    expires_at: formatDateInDays(180),
  };
  await renewDocument(owner, id, dates);

  await getButton(page, 'Salvar no cofre').click();

  await expect
    .poll(async () => (await owner.api.get(path)).data)
    .toMatchObject({title: 'CND da filial', ...dates});
});

test('the user chooses between two edits of one title', async ({
  app,
  page,
  server,
}) => {
  const {owner, path} = await openDocumentEdit({app, page, server});
  await owner.api.patch(path, {title: 'CND da matriz'});
  await getButton(page, 'Salvar no cofre').click();
  await expect(page.getByText('CND da matriz')).toBeVisible();

  await page.getByRole('radio', {name: /^Sua alteração/}).click();
  await getButton(page, 'Salvar com esta escolha').click();

  await expect
    .poll(async () => (await owner.api.get(path)).data.title)
    .toBe('CND da filial');
});
