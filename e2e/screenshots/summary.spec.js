import {test} from '../support';
import {getButton, getField} from '../support/locators';
import {publishSummarizedTender, publishTender} from '../support/tender';

function scrollToCard(page) {
  return page
    .getByText('O que o edital exige')
    .evaluate(title => title.parentElement.parentElement.scrollIntoView());
}

test('summary', async ({app, capture, page, server}) => {
  const noticeId = await publishTender(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId});
  await getButton(page, 'Ler o edital').waitFor();
  await scrollToCard(page);
  await capture('not-requested');

  await getButton(page, 'Ler o edital').click();
  await page.getByText(/Lendo o edital/).waitFor();
  await capture('pending');

  await server.runJobs();
  const deliveryRow = getButton(page, 'Entrega 10 dias p. 5');
  await deliveryRow.waitFor();
  await page.getByText(/impugnar \(pelo prazo do edital\)/).waitFor();
  await scrollToCard(page);
  await capture('ready');

  await deliveryRow.click();
  await getButton(page, 'Abrir a página 5').waitFor();
  await capture('passage');
});

const EDITAL = {
  attachment_id: '1',
  attachment_title: 'Edital e anexos',
  entry_name: 'Edital do Pregão Eletrônico 12-2027 assinado digitalmente.pdf',
  role: 'edital',
  status: 'read',
  reason: null,
  page_count: 89,
  read_page_count: 89,
  ocr_page_count: 0,
};
const UNREAD = {
  ...EDITAL,
  status: 'not_read',
  page_count: 0,
  read_page_count: 0,
};
const EMPTY_READING = {facts: [], is_edital_read: false};

function buildPartialSummary(summary) {
  const [firstFact, ...otherFacts] = summary.facts;
  const source = {
    ...firstFact.pages[0],
    entry_name: 'Termo de referência.docx',
  };
  return {
    is_edital_read: false,
    facts: [
      {
        ...firstFact,
        pages: [
          {...source, is_ocr: true},
          {...EDITAL, page: 40},
        ],
      },
      ...otherFacts
        .slice(0, 3)
        .map(fact => ({...fact, pages: [{...EDITAL, page: 7}]})),
    ],
    files: [
      {
        ...EDITAL,
        status: 'partly_read',
        reason: 'illegible',
        read_page_count: 87,
        ocr_page_count: 17,
      },
      {...EDITAL, entry_name: source.entry_name, role: 'annex'},
      {
        ...UNREAD,
        entry_name: 'Planilha de preços.xlsx',
        role: 'annex',
        reason: 'unsupported_format',
      },
      {
        ...UNREAD,
        entry_name: 'AtaTotal.pdf',
        role: 'minutes',
        reason: 'not_tender_document',
      },
    ],
  };
}

async function openChangedSummary({app, page, server}, buildChanges, text) {
  const owner = await server.createAccount();
  const noticeId = await publishSummarizedTender(server, owner);
  const {data: summary} = await owner.api.get(`/notices/${noticeId}/summary`);
  await page.route('**/notices/**/summary', route =>
    route.fulfill({json: {...summary, ...buildChanges(summary)}}),
  );
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId});
  await page.getByText(text).waitFor();
  await scrollToCard(page);
}

for (const [name, changes, text] of [
  [
    'scanned',
    {status: 'scanned', files: [{...UNREAD, reason: 'illegible'}]},
    /O edital é uma imagem/,
  ],
  [
    'no-documents',
    {status: 'no_documents', files: []},
    /Ainda não há um edital/,
  ],
  [
    'failed',
    {
      status: 'failed',
      can_retry: true,
      files: [{...UNREAD, reason: 'portal_unavailable'}],
    },
    /baixar ou abrir o edital/,
  ],
  [
    'ocr-progress',
    {
      status: 'pending',
      files: null,
      progress: {
        file_name: EDITAL.entry_name,
        finished_ocr_page_count: 13,
        ocr_page_count: 52,
      },
    },
    /página 14 de 52/,
  ],
]) {
  test(name, async ({app, capture, page, server}) => {
    await openChangedSummary(
      {app, page, server},
      () => ({...EMPTY_READING, ...changes}),
      text,
    );
    await capture(name);
  });
}

test('partial', async ({app, capture, page, server}) => {
  await openChangedSummary(
    {app, page, server},
    buildPartialSummary,
    /Nem tudo foi lido/,
  );
  await capture('partial');

  await page.getByText(/Lido de imagem/).click();
  await page.getByText(/pode ter erros/).waitFor();
  await capture('ocr-passage');

  await getButton(page, 'Fechar').click();
  await page.getByText('O que foi lido').click();
  await page.getByText('AtaTotal.pdf').waitFor();
  await capture('files');
});

test('converted document', async ({app, capture, page, server}) => {
  const noticeId = await publishTender(server);
  await page.route(/attachments\/\w+$/, route =>
    route.fulfill({
      json: {
        file: {
          entry_name: null,
          file_name: 'Edital.docx',
          is_convertible: true,
        },
        entries: [],
      },
    }),
  );
  await app.open(await server.createAccount());
  await app.navigate('AttachmentViewer', {noticeId, attachmentId: '1'});
  await page.getByText('Abrir o original').waitFor();
  await capture('converted-document');
});

function buildAmendedSummary({facts}) {
  const page = {...EDITAL, entry_name: 'Errata nº 1.pdf', page: 1};
  const [delivery, sample] = ['delivery_days', 'requires_sample'].map(field =>
    facts.find(fact => fact.field === field),
  );
  const passage = 'Leia-se: O prazo de entrega será de 5 (cinco) dias.';
  return {
    facts: [
      {...delivery, value: 5, passage, pages: [page]},
      ...facts.filter(fact => fact !== delivery && fact !== sample),
    ],
    amendments: [
      {field: delivery.field, passage, page, previous: delivery},
      {
        field: sample.field,
        passage: 'Fica excluído o item 7.1 do edital.',
        page,
        previous: sample,
      },
    ],
  };
}

test('amended', async ({app, capture, page, server}) => {
  await openChangedSummary(
    {app, page, server},
    buildAmendedSummary,
    'Ver retificação',
  );
  await capture('amended');

  await page.getByText('Antes: 10 dias').click();
  await getButton(page, 'Abrir o texto anterior').waitFor();
  await capture('amended-passages');
});

test('page search', async ({app, capture, page, server}) => {
  const title = 'Buscar nos documentos';
  await openChangedSummary({app, page, server}, () => ({}), title);
  await page.getByText(title).click();
  await page.getByRole('dialog').getByText('reajuste').waitFor();
  await capture('search');

  await page.getByRole('searchbox').fill('inexistente');
  await page.getByText('Nada encontrado').waitFor();
  await capture('search-empty');

  await page.getByRole('searchbox').fill('prazo');
  await page.getByText(/^Em \d+ páginas$/).waitFor();
  await capture('search-results');

  await page.getByRole('dialog').getByText('p. 5').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await capture('search-page');
});

test('challenge deadline', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const {data: card} = await owner.api.post('/opportunities', {
    notice_id: await publishSummarizedTender(server, owner),
  });
  await app.open(owner);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});
  await page.getByText(/Contado pelo prazo do edital/).click();
  await page.getByText('Automático', {exact: true}).waitFor();
  await capture('challenge-sheet');

  await page.getByText('Automático', {exact: true}).click();
  await page.getByTestId('date-picker-confirm').click();
  await getField(page, 'Horário de Brasília').fill('1700');
  await capture('challenge-time');

  await getButton(page, 'Salvar').click();
  await page.getByText(/Definido pela equipe/).scrollIntoViewIfNeeded();
  await capture('challenge-set');
});
