import {buildPncpRecord, expect, test} from './support';
import {getButton, getField} from './support/locators';

async function publishNotice(server) {
  const record = buildPncpRecord({
    itens: [{descricao: 'Detergente neutro'}],
    arquivos: [{titulo: 'Edital e anexos', url: 'https://pncp.example/1.zip'}],
  });
  await server.publishNotices([record]);
  return record.numeroControlePNCP;
}

function getTab(page, name) {
  return page.getByRole('tab', {name});
}

async function saveNote(page, text) {
  await getField(page, 'Nota').fill(text);
  await getButton(page, 'Salvar nota').click();
  await expect(getButton(page, 'Salvar nota')).toBeHidden();
}

test('acceptance 9: a Viewer has no annotate or board action, and the API refuses both', async ({
  app,
  page,
  server,
}) => {
  const viewer = await server.createAccount({role: 'viewer'});
  const noticeId = await publishNotice(server);
  const annotationsPath = `/notices/${noticeId}/annotations`;
  await viewer.owner.api.post(annotationsPath, {body: 'Exige amostra.'});
  await app.open(viewer);
  await app.navigate('NoticeDetail', {noticeId});

  await expect(page.getByText('Prazos e histórico')).toBeVisible();
  await expect(getButton(page, 'Adicionar ao quadro')).toBeHidden();
  await getTab(page, 'Notas').click();
  await expect(page.getByText('Exige amostra.')).toBeVisible();
  await expect(getButton(page, 'Escrever nota')).toBeHidden();
  await expect(getButton(page, 'Responder')).toBeHidden();

  const responses = await Promise.all([
    viewer.api.post(annotationsPath, {body: 'Nota'}, {validateStatus: null}),
    viewer.api.post(
      '/opportunities',
      {notice_id: noticeId},
      {validateStatus: null},
    ),
  ]);
  expect(responses.map(({status}) => status)).toEqual([403, 403]);
});

test('a note on a page of a PDF inside a ZIP reopens that page', async ({
  app,
  page,
  server,
}) => {
  const noticeId = await publishNotice(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId, tab: 'files'});
  await page.getByRole('button', {name: 'Edital e anexos'}).click();
  await page.getByRole('button', {name: 'Edital.pdf'}).click();
  await getButton(page, '1 de 5').click();
  await getField(page, 'Página').fill('4');
  await getButton(page, 'Ir').click();
  await expect(page.getByTestId('pdf-page-4')).toBeInViewport();
  await getButton(page, 'Anotar').click();
  await saveNote(page, 'Exige amostra.');

  await app.restart();
  await app.navigate('NoticeDetail', {noticeId, tab: 'notes'});
  await getButton(page, 'p. 4 · Edital.pdf').click();

  await expect(page.getByTestId('pdf-page-4')).toBeInViewport();
});

test('an opened notice is readable offline, and a note written there is sent on reconnect', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const noticeId = await publishNotice(server);
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId, tab: 'notes'});
  await expect(page.getByText('Nenhuma nota ainda')).toBeVisible();
  await app.goOffline();
  await getButton(page, 'Escrever nota').click();
  await saveNote(page, 'Cotar o frete.');

  await app.restart();
  await app.navigate('NoticeDetail', {noticeId, tab: 'items'});
  await expect(page.getByText('Detergente neutro')).toBeVisible();
  await getTab(page, 'Notas 1').click();
  await expect(page.getByText('Aguardando envio')).toBeVisible();
  await app.goOnline();

  await expect(page.getByText('Aguardando envio')).toBeHidden();
  await expect(page.getByText('Cotar o frete.')).toHaveCount(1);
  const {data} = await owner.api.get(`/notices/${noticeId}/annotations`);
  expect(data.items).toMatchObject([{body: 'Cotar o frete.'}]);
});

test('a shared notice reaches the list and the inbox of its recipient', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const viewer = await server.addMember(owner, {
    role: 'viewer',
    name: 'Vera Lins',
  });
  const noticeId = await publishNotice(server);
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId});

  await getButton(page, 'Compartilhar').click();
  await page.getByRole('checkbox', {name: 'Vera Lins'}).click();
  await getField(page, 'Mensagem (opcional)').fill('Vale a pena?');
  await getButton(page, 'Enviar').click();

  await expect(
    page.getByText('Licitação enviada para 1 pessoa.'),
  ).toBeVisible();
  const {data: shares} = await viewer.api.get('/shares');
  expect(shares.items).toMatchObject([
    {notice_id: noticeId, message: 'Vale a pena?'},
  ]);
  const {data: alerts} = await viewer.api.get('/alerts');
  expect(alerts.items).toMatchObject([{kind: 'share', target_id: noticeId}]);
});
