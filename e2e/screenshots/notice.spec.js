import {
  buildPncpRecord,
  expect,
  formatPncpTime,
  revisePncpRecord,
  test,
} from '../support';
import {getButton, getField} from '../support/locators';

async function findNoticeId(account, params) {
  const {data} = await account.api.get('/notices', {params});
  return data.items[0].id;
}

async function openSharedNotice(app, account, tab) {
  const {data} = await account.api.get('/shares');
  await app.open(account);
  await app.navigate('NoticeDetail', {
    noticeId: data.items.at(-1).notice_id,
    tab,
  });
}

function waitForText(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}

function selectTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

test('tabs', async ({app, page, server, capture}) => {
  await openSharedNotice(app, await server.signIn('owner@example.com'));
  await waitForText(page, 'Notas 3');
  await capture('overview');
  await page
    .getByRole('heading', {name: 'Objeto'})
    .evaluate(heading => heading.scrollIntoView());
  await capture('overview-object');
  await page.getByText('Última leitura do portal').scrollIntoViewIfNeeded();
  await capture('overview-end');
  await selectTab(page, 'Itens');
  await capture('items');
  await selectTab(page, 'Arquivos');
  await capture('files');
  await getButton(page, 'Compartilhar').click();
  await page.getByRole('checkbox', {name: 'Vera Lins'}).click();
  await capture('share');
});

test('notes', async ({app, page, server, capture}) => {
  await openSharedNotice(
    app,
    await server.signIn('owner@example.com'),
    'notes',
  );
  await waitForText(page, 'Notas 3');
  await capture('notes');
  await getButton(page, 'Opções da nota').click();
  await capture('note-menu');
  await getButton(page, 'Fechar').click();
  await getButton(page, 'Responder').first().click();
  await capture('note-reply');
  await getButton(page, 'Voltar').click();
  await getButton(page, 'p. 4 · Edital').click();
  await expect(page.getByTestId('pdf-page-4')).toBeInViewport();
  await capture('pdf');
  await getButton(page, 'Anotar').click();
  await capture('note-on-page');
});

test('unsent notes', async ({app, page, server, capture}) => {
  const record = buildPncpRecord();
  await server.publishNotices([record]);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {
    noticeId: record.numeroControlePNCP,
    tab: 'items',
  });
  await waitForText(page, 'Abrir no portal');
  await capture('items-empty');
  await selectTab(page, 'Notas');
  await waitForText(page, 'Nenhuma nota ainda');
  await capture('notes-empty');

  await app.goOffline();
  await getButton(page, 'Escrever nota').click();
  await getField(page, 'Nota').fill('Confirmar o frete para Botucatu.');
  await getButton(page, 'Salvar nota').click();
  await waitForText(page, 'Aguardando envio');
  await capture('notes-pending');
  await app.failRequests('/notices', {status: 403, code: 'forbidden'});
  await app.goOnline();
  await waitForText(page, 'Esta nota não foi enviada');
  await capture('notes-refused');
});

test('unusual notices', async ({app, page, server, capture}) => {
  const viewer = await server.signIn('viewer@example.com');
  const searchesByName = {
    'long-agency': {q: 'compra compartilhada'},
    'no-value': {q: 'orçamento sigiloso'},
    'no-deadline': {q: 'credenciamento caixas'},
    challenged: {q: 'papel', status: 'challenged'},
    suspended: {status: 'suspended'},
    awarded: {status: 'awarded', modality: 6},
  };
  await app.open(viewer);
  for (const [name, params] of Object.entries(searchesByName)) {
    await app.navigate('NoticeDetail', {
      noticeId: await findNoticeId(viewer, params),
    });
    await waitForText(page, 'Prazos e histórico');
    await capture(`viewer-${name}`);
    await getButton(page, 'Voltar').click();
  }
});

test('amended notice', async ({app, page, server, capture}) => {
  const edital = {titulo: 'Edital', url: 'https://pncp.example/1'};
  const errata = {
    titulo: 'Errata 1 - prazo de entrega e quantidades do lote 2',
    url: 'https://pncp.example/2',
  };
  const amounts = {quantidade: 400, valorUnitarioEstimado: 2.5};
  const record = buildPncpRecord({
    orgaoEntidade: {razaoSocial: 'COMANDO DO EXERCITO'},
    unidadeOrgao: {
      nomeUnidade: '20 REGIMENTO DE CAVALARIA BLINDADO/SP',
      codigoUnidade: '160512',
    },
    dataAberturaProposta: formatPncpTime({days: 2}),
    itens: [
      {descricao: 'Detergente neutro, 500 ml', ...amounts},
      {descricao: 'Água sanitária, 1 l', situacaoCompraItem: 3, ...amounts},
    ],
    arquivos: [edital],
  });
  const noticeId = record.numeroControlePNCP;
  const account = await server.createAccount();
  await server.publishNotices([record]);
  await account.api.post('/opportunities', {notice_id: noticeId});
  await server.publishNotices([
    revisePncpRecord(record, {arquivos: [edital, errata]}),
  ]);
  await server.runJobs();

  await app.open(account);
  await app.navigate('NoticeDetail', {noticeId});
  await waitForText(page, 'Início das propostas');
  await capture('amended-overview');
  await page.getByText('Nº de controle').scrollIntoViewIfNeeded();
  await capture('amended-facts');
  await selectTab(page, 'Itens');
  await waitForText(page, 'Cancelado');
  await capture('amended-items');
  await app.navigate('Alerts');
  await waitForText(page, 'Novo arquivo');
  await capture('amended-alert');
  await page.getByText('Novo arquivo').last().click();
  await expect(page.getByTestId('pdf-page-1')).toBeVisible();
  await capture('amended-file');
});

test('archive', async ({app, page, server, capture}) => {
  const record = buildPncpRecord({
    arquivos: [{titulo: 'Edital e anexos', url: 'https://pncp.example/1.zip'}],
  });
  await server.publishNotices([record]);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {
    noticeId: record.numeroControlePNCP,
    tab: 'files',
  });
  await waitForText(page, 'Edital e anexos');
  await app.failRequests('/notices', {
    status: 503,
    code: 'attachment_unavailable',
  });
  await page.getByText('Edital e anexos').click();
  await waitForText(page, 'O portal não entregou o arquivo');
  await capture('file-error');
  await app.restoreRequests();
  await getButton(page, 'Tentar novamente').click();
  await waitForText(page, 'Pasta compactada');
  await capture('file-archive');
  await app.stallRequests('/notices');
  await page.getByText('Edital.pdf').click();
  await capture('file-loading');
});

test('unavailable notice', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId: 'unknown'});
  await waitForText(page, 'Não encontramos esta licitação');
  await capture('not-found');
  await app.stallRequests('/notices');
  await getButton(page, 'Tentar novamente').click();
  await capture('loading');
});

test('shared notices', async ({app, page, server, capture}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await app.navigate('SharedNotices');
  await waitForText(page, 'Vamos participar?');
  await capture('shared');
});

test('no shared notices', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount());
  await app.navigate('SharedNotices');
  await waitForText(page, 'Nada compartilhado ainda');
  await capture('shared-empty');
});
