import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import AttachmentViewerScreen from '../../src/screens/notice/AttachmentViewerScreen';
import {apiMock, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {NOTICE_ID, NOTICE_PATH, stubNotice} from './factories';

const ATTACHMENT_PATH = `${NOTICE_PATH}/attachments/1`;
const PDF_FILE = {
  entry_name: null,
  file_name: 'Edital.pdf',
  media_type: 'application/pdf',
  size_bytes: 2048,
};
const ZIP_FILE = {
  ...PDF_FILE,
  file_name: 'Edital.zip',
  media_type: 'application/zip',
};
const DOCX_FILE = {
  ...PDF_FILE,
  file_name: 'Edital.docx',
  media_type: 'application/msword',
  is_convertible: true,
};

function renderViewer(params, options) {
  return renderScreen(AttachmentViewerScreen, {
    params: {noticeId: NOTICE_ID, attachmentId: '1', ...params},
    ...options,
  });
}

function stubContents(file, entries = []) {
  apiMock.onGet(ATTACHMENT_PATH).reply(200, {file, entries});
}

beforeEach(() => {
  stubNotice();
  stubContents(PDF_FILE);
});

test('a PDF inside a ZIP opens at the cited page', async () => {
  stubContents(ZIP_FILE, [{...PDF_FILE, entry_name: 'Termo.pdf'}]);
  const {services} = await renderViewer({entryName: 'Termo.pdf', page: 12});

  expect(await screen.findByTestId('pdf-view')).toHaveProp('page', 12);
  expect(services.files.download.mock.calls[0][0].url).toContain(
    '/attachments/1/file?entry_name=Termo.pdf',
  );
});

test('a note cites the page that is on the screen', async () => {
  const {navigate} = await renderViewer();
  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 7, 40);

  await pressControl('Anotar');

  expect(navigate).toHaveBeenCalledWith('AnnotationForm', {
    noticeId: NOTICE_ID,
    reference: {
      attachmentId: '1',
      entryName: null,
      fileName: 'Edital.pdf',
      page: 7,
    },
  });
});

test('a page beyond the last one is refused', async () => {
  await renderViewer();
  fireEvent(await screen.findByTestId('pdf-view'), 'load', 40);
  await pressControl('1 de 40');

  fireEvent.changeText(await screen.findByLabelText('Página'), '41');
  await pressControl('Ir');

  expect(await screen.findByRole('alert')).toHaveTextContent(/de 1 a 40/);
});

test('a Viewer cannot annotate a page', async () => {
  await renderViewer({}, {role: 'viewer'});

  await screen.findByTestId('pdf-view');
  expect(screen.queryByText('Anotar')).toBeNull();
});

test('a file that is not a PDF is handed to the phone', async () => {
  stubContents({
    ...PDF_FILE,
    file_name: 'Edital.rar',
    media_type: 'application/x-rar-compressed',
  });
  const {services} = await renderViewer();

  await pressControl('Abrir em outro aplicativo');

  await waitFor(() =>
    expect(services.files.open).toHaveBeenCalledWith(
      expect.objectContaining({name: 'Edital.rar'}),
    ),
  );
});

test('an oversized file states the limit and links to the portal', async () => {
  apiMock.onGet(ATTACHMENT_PATH).reply(413, {code: 'attachment_too_large'});
  await renderViewer();

  expect(await screen.findByText(/mais de 32 MB/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Abrir no portal'}),
  ).toBeOnTheScreen();
});

test('a PDF that cannot be drawn is downloaded again on retry', async () => {
  const {services} = await renderViewer();
  fireEvent(
    await screen.findByTestId('pdf-view'),
    'error',
    new Error('Invalid PDF'),
  );
  await screen.findByText(/danificado ou protegido/);

  await pressControl('Tentar novamente');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  expect(services.files.download).toHaveBeenCalledTimes(2);
});

function buildEntry(name) {
  return {...PDF_FILE, entry_name: name, file_name: name};
}

test('a page cited in a ZIP without its file opens in the edital', async () => {
  stubContents(
    ZIP_FILE,
    ['Anexo do Edital.pdf', '1. Edital.pdf'].map(buildEntry),
  );
  const {services} = await renderViewer({page: 12});

  expect(await screen.findByTestId('pdf-view')).toHaveProp('page', 12);
  expect(services.files.download.mock.calls[0][0].fileName).toBe(
    '1. Edital.pdf',
  );
});

test('a page cited in a ZIP with no edital asks for the file', async () => {
  stubContents(ZIP_FILE, ['a.pdf', 'b.pdf'].map(buildEntry));
  await renderViewer({page: 12});

  expect(
    await screen.findByText(/arquivo para abrir a página 12/),
  ).toBeOnTheScreen();
});

test('a Word document opens as a PDF', async () => {
  stubContents(DOCX_FILE);
  const {services} = await renderViewer();

  await screen.findByTestId('pdf-view');

  expect(services.files.download.mock.calls[0][0]).toMatchObject({
    url: expect.stringContaining('as_pdf=true'),
    fileName: 'Edital.pdf',
  });
});

test('the original of a converted document is handed to the phone', async () => {
  stubContents(DOCX_FILE);
  const {services} = await renderViewer();

  fireEvent.press(await screen.findByText('Abrir o original'));

  await waitFor(() =>
    expect(services.files.open).toHaveBeenCalledWith(
      expect.objectContaining({name: 'Edital.docx'}),
    ),
  );
});

test('an archive names the entry that it could not list', async () => {
  apiMock.onGet(ATTACHMENT_PATH).reply(200, {
    file: ZIP_FILE,
    entries: [buildEntry('a.pdf')],
    omitted_entries: [{entry_name: 'b.pdf', reason: 'damaged'}],
  });
  await renderViewer();

  expect(await screen.findByText(/b\.pdf · Danificado/)).toBeOnTheScreen();
});
