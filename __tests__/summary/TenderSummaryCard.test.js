import {fireEvent, screen} from '@testing-library/react-native';
import TenderSummaryCard from '../../src/screens/summary/TenderSummaryCard';
import {apiMock, buildPage, renderScreen} from '../support';

const DELIVERY_FACT = {
  field: 'delivery_days',
  value: 5,
  is_business_days: true,
  passage: 'O prazo de entrega é de cinco dias úteis.',
  pages: [
    {
      attachment_id: '1',
      attachment_title: 'Edital',
      entry_name: null,
      page: 31,
    },
  ],
};

const EDITAL_FILE = {
  attachment_id: '1',
  attachment_title: 'Edital',
  entry_name: null,
  role: 'edital',
  status: 'read',
  reason: null,
  page_count: 89,
  read_page_count: 89,
  ocr_page_count: 0,
};
const PARTIAL_READING = {
  is_edital_read: false,
  files: [
    {
      ...EDITAL_FILE,
      status: 'partly_read',
      reason: 'illegible',
      read_page_count: 70,
    },
  ],
};

function buildFact(...referenceChanges) {
  const pages = referenceChanges.map(changes => ({
    ...DELIVERY_FACT.pages[0],
    ...changes,
  }));
  return {...DELIVERY_FACT, pages};
}

function renderCard(values, options) {
  const summary = {
    status: 'ready',
    facts: [DELIVERY_FACT],
    files: [EDITAL_FILE],
    is_edital_read: true,
    required_doc_types: [],
    ...values,
  };
  apiMock.onGet('/notices/1/summary').reply(200, summary);
  apiMock.onGet('/opportunities').reply(200, buildPage([]));
  return renderScreen(<TenderSummaryCard noticeId="1" />, options);
}

test('shows the passage of a fact', async () => {
  await renderCard();

  fireEvent.press(await screen.findByText('5 dias úteis'));

  expect(await screen.findByText(DELIVERY_FACT.passage)).toBeOnTheScreen();
});

const AMENDMENT = {
  field: 'delivery_days',
  passage: 'Leia-se: entrega em cinco dias úteis.',
  page: {...DELIVERY_FACT.pages[0], attachment_id: '2', page: 1},
  previous: {
    ...DELIVERY_FACT,
    value: 30,
    passage: 'O prazo de entrega é de trinta dias úteis.',
  },
};

test('an amended fact shows both passages', async () => {
  await renderCard({amendments: [AMENDMENT]});

  fireEvent.press(await screen.findByText('Antes: 30 dias úteis'));

  expect(await screen.findByText(DELIVERY_FACT.passage)).toBeOnTheScreen();
  expect(screen.getByText(AMENDMENT.previous.passage)).toBeOnTheScreen();
});

test('a withdrawn fact shows the amendment in place of a value', async () => {
  await renderCard({facts: [], amendments: [AMENDMENT]});

  fireEvent.press(await screen.findByText('Ver retificação'));

  expect(await screen.findByText(AMENDMENT.passage)).toBeOnTheScreen();
});

test('an empty search of a partly read tender says that pages are missing', async () => {
  apiMock
    .onGet('/notices/1/summary/search', {params: {q: 'multa'}})
    .reply(200, {notice_id: '1', hits: [], page_count: 0});
  await renderCard({...PARTIAL_READING, is_partial: true});

  fireEvent.press(await screen.findByText('Buscar nos documentos'));
  fireEvent.press(await screen.findByText('multa'));

  expect(await screen.findByText(/ficou de fora/)).toBeOnTheScreen();
});

test('a search marks a passage that an amendment changed', async () => {
  const hit = {
    page: AMENDMENT.page,
    text: 'A multa é de 5%.',
    highlights: [],
    is_outdated: true,
  };
  apiMock
    .onGet('/notices/1/summary/search')
    .reply(200, {notice_id: '1', hits: [hit], page_count: 1});
  await renderCard();

  fireEvent.press(await screen.findByText('Buscar nos documentos'));
  fireEvent.press(await screen.findByText('multa'));

  expect(await screen.findByText('Alterado depois')).toBeOnTheScreen();
});

test('marks the facts that were not found', async () => {
  await renderCard();

  expect(await screen.findAllByText('Não encontrado')).toHaveLength(9);
});

test('names the file that was partly read', async () => {
  await renderCard(PARTIAL_READING);

  expect(await screen.findByText(/Edital: 70 de 89 páginas/)).toBeOnTheScreen();
});

test('says when the tender is a scan', async () => {
  await renderCard({status: 'scanned'});

  expect(await screen.findByText(/O edital é uma imagem/)).toBeOnTheScreen();
});

test('does not let a viewer request the summary', async () => {
  await renderCard(
    {status: 'not_requested', facts: [], files: null},
    {role: 'viewer'},
  );

  await screen.findByText(/alguém da equipe/);
  expect(screen.queryByRole('button')).toBeNull();
});

test('does not say "not found" of an edital that was partly read', async () => {
  await renderCard(PARTIAL_READING);

  expect(await screen.findAllByText('Não verificado')).toHaveLength(9);
  expect(screen.queryByText('Não encontrado')).toBeNull();
});

test('lists each file with what was read of it', async () => {
  const minutes = {
    ...EDITAL_FILE,
    entry_name: 'atas/Ata.pdf',
    role: 'minutes',
    status: 'not_read',
    reason: 'not_tender_document',
    read_page_count: 0,
  };
  await renderCard({files: [EDITAL_FILE, minutes]});

  fireEvent.press(await screen.findByText('1 de 1 arquivo lido por inteiro'));

  expect(
    await screen.findByRole('button', {name: /Ata\.pdf/}),
  ).toHaveTextContent(/Não lido/);
});

test('marks a fact that was read by OCR', async () => {
  await renderCard({facts: [buildFact({is_ocr: true})]});

  expect(await screen.findByText('Lido de imagem')).toBeOnTheScreen();
});

test('shows the progress of OCR', async () => {
  const progress = {
    file_name: 'Edital',
    finished_ocr_page_count: 13,
    ocr_page_count: 52,
  };
  await renderCard({status: 'pending', facts: [], files: null, progress});

  expect(await screen.findByText(/página 14 de 52/)).toBeOnTheScreen();
});

test('a summary that lists no files is shown as incomplete', async () => {
  await renderCard({files: undefined, is_edital_read: undefined});

  expect(await screen.findByText(/pode estar incompleto/)).toBeOnTheScreen();
});

test('a page of another file names that file', async () => {
  await renderCard({
    facts: [buildFact({}, {entry_name: 'anexos/Termo.pdf', page: 4})],
  });

  fireEvent.press(await screen.findByText('5 dias úteis'));

  expect(await screen.findByText('p. 4 · Termo.pdf')).toBeOnTheScreen();
});

test('a page opens in the record whose files were read', async () => {
  const {navigate} = await renderCard({notice_id: '2'});
  fireEvent.press(await screen.findByText('5 dias úteis'));

  fireEvent.press(await screen.findByText('Abrir a página 31'));

  expect(navigate).toHaveBeenCalledWith(
    'AttachmentViewer',
    expect.objectContaining({noticeId: '2'}),
  );
});

test('a failed reading can be requested again', async () => {
  apiMock.onPost('/notices/1/summary').reply(200, {status: 'pending'});
  await renderCard({status: 'failed', can_retry: true});

  fireEvent.press(
    await screen.findByRole('button', {name: 'Tentar novamente'}),
  );

  expect(await screen.findByText(/Lendo o edital/)).toBeOnTheScreen();
});
