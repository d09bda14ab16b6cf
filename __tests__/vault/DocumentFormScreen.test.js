import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  loadRetryableUploads,
  useUploadStore,
} from '../../src/offline/uploadList';
import DocumentFormScreen from '../../src/screens/vault/DocumentFormScreen';
import {buildLocalFile, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument, stubVault} from './fixtures';

const CNDT_READING = {
  type: 'labor_certificate',
  subtype: 'cndt',
  issued_at: '2025-12-14',
  expires_at: '2026-06-12',
};

function buildResponse(status, data) {
  return {status, body: JSON.stringify(data)};
}

async function renderForm({reading = CNDT_READING, ...options} = {}) {
  stubVault([buildDocument()]);
  const {services, goBack} = await renderScreen(DocumentFormScreen, options);
  const uploadDocument = jest.fn(async () =>
    buildResponse(201, buildDocument()),
  );
  services.files.upload.mockImplementation(async request =>
    request.url.endsWith('/readings')
      ? buildResponse(200, reading)
      : uploadDocument(request),
  );
  return {files: services.files, goBack, uploadDocument};
}

async function pickCertificate() {
  await pressButton('Escolher arquivo');
  await screen.findByText('12 jun 2026');
}

test('uploads the fields that were read from the certificate', async () => {
  const {goBack, uploadDocument} = await renderForm();

  await pickCertificate();
  await pressButton('Salvar no cofre');

  await waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));
  expect(uploadDocument.mock.calls[0][0].fields).toEqual({
    ...CNDT_READING,
    title: 'CNDT',
    upload_id: expect.any(String),
  });
});

test('a double tap uploads one document', async () => {
  const {goBack, uploadDocument} = await renderForm();
  await pickCertificate();

  const button = screen.getByRole('button', {name: 'Salvar no cofre'});
  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(uploadDocument).toHaveBeenCalledTimes(1);
});

test('a reading keeps the title that the user typed', async () => {
  await renderForm();
  await fireEventAsync.changeText(
    await screen.findByLabelText('Título'),
    'Filial Bauru',
  );

  await pickCertificate();

  expect(screen.getByLabelText('Título')).toHaveDisplayValue('Filial Bauru');
});

test('removing the file deletes its copy and clears what was read from it', async () => {
  const {files} = await renderForm();
  await pickCertificate();

  await pressButton('Remover arquivo');

  await waitFor(() =>
    expect(files.delete).toHaveBeenCalledWith(buildLocalFile()),
  );
  expect(screen.queryByText('12 jun 2026')).toBeNull();
});

test.each([
  [{other_cnpj: '12ABC34501DE35'}, /traz 12.ABC.345\/01DE-35/],
  [{is_positive: true}, 'Esta certidão é positiva'],
])('warns of a reading with %j', async (values, expectedText) => {
  await renderForm({reading: {...CNDT_READING, ...values}});

  await pickCertificate();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{sizeBytes: 20 * 1024 * 1024 + 1}, /o limite é de 20 MB/],
  [{mimeType: 'application/zip'}, /não é PDF, JPEG nem PNG/],
  [{sizeBytes: 0}, /está vazio/],
])(
  'refuses a file with %j without sending it',
  async (values, expectedText) => {
    const {files} = await renderForm();
    files.pick.mockResolvedValue(buildLocalFile(values));

    await pressButton('Escolher arquivo');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(files.upload).not.toHaveBeenCalled();
  },
);

test('a reading without dates announces no success', async () => {
  await renderForm({reading: {type: 'tax_certificate', subtype: 'state'}});

  await pressButton('Escolher arquivo');

  expect(await screen.findByText(/Lemos só parte/)).toBeOnTheScreen();
  expect(screen.queryByText(/Lemos a certidão/)).toBeNull();
});

test('a photo is read too', async () => {
  const {files} = await renderForm();
  files.pick.mockResolvedValue(buildLocalFile({mimeType: 'image/jpeg'}));

  await pickCertificate();

  expect(screen.getByText(/Lemos a certidão/)).toBeOnTheScreen();
});

test('rejects an expiry date before the issue date', async () => {
  const {uploadDocument} = await renderForm();
  await pickCertificate();
  await pressButton('Validade');
  await fireEventAsync(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(2025, 11, 13),
  );

  await pressButton('Salvar no cofre');

  expect(
    await screen.findByText(/não pode ser anterior à emissão/),
  ).toBeOnTheScreen();
  expect(uploadDocument).not.toHaveBeenCalled();
});

test('shows the progress of the upload', async () => {
  const {uploadDocument} = await renderForm();
  uploadDocument.mockImplementation(
    ({onProgress}) => new Promise(() => onProgress(0.4)),
  );
  await pickCertificate();

  await pressButton('Salvar no cofre');

  expect(
    await screen.findByRole('button', {name: 'Enviando… 40%'}),
  ).toBeDisabled();
});

test('a refusal stays in the form, with its file, and not in the retry list', async () => {
  const {files, uploadDocument} = await renderForm();
  uploadDocument.mockResolvedValue(
    buildResponse(413, {code: 'payload_too_large'}),
  );
  await pickCertificate();

  await pressButton('Salvar no cofre');

  expect(await screen.findByText(/passa do limite de 20 MB/)).toBeOnTheScreen();
  await waitFor(() => expect(useUploadStore.getState().uploads).toEqual([]));
  expect(files.delete).not.toHaveBeenCalled();
});

test('a network failure moves the upload and its file to the retry list', async () => {
  const {files, uploadDocument} = await renderForm();
  uploadDocument.mockRejectedValue(new Error('Connection reset.'));
  await pickCertificate();

  await pressButton('Salvar no cofre');
  await screen.findByText(/ficou nos envios pendentes/);
  await screen.unmountAsync();

  expect(await loadRetryableUploads()).toMatchObject([
    {fields: {title: 'CNDT'}},
  ]);
  expect(files.delete).not.toHaveBeenCalled();
});

test('a renewal warns of a file of another kind', async () => {
  await renderForm({params: {documentId: 'document-1'}});

  await pickCertificate();

  expect(screen.getByText('Parece ser outro documento')).toBeOnTheScreen();
});

test('a renewal with a file of another kind keeps its own kind', async () => {
  const {goBack, uploadDocument} = await renderForm({
    params: {documentId: 'document-1'},
  });
  await pickCertificate();

  await pressButton('Salvar no cofre');

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(uploadDocument.mock.calls[0][0]).toMatchObject({
    url: 'http://127.0.0.1:9/documents/document-1/file',
    fields: {subtype: 'federal'},
  });
});

test('a denied camera leaves file picking', async () => {
  await renderForm({device: {cameraPromptResult: 'denied'}});

  await pressButton('Fotografar');

  expect(await screen.findByText(/câmera está bloqueada/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Fotografar'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Escolher arquivo'})).toBeEnabled();
});

test('a full free vault shows the gate in place of the form', async () => {
  stubVault([buildDocument()], {freeLimit: 1});
  await renderScreen(DocumentFormScreen, {tier: 'free'});

  expect(await screen.findByText(/guarda até 5 documentos/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Escolher arquivo'})).toBeNull();
});

test('a CNDT cannot be saved without its expiry date', async () => {
  const {uploadDocument} = await renderForm({
    reading: {...CNDT_READING, expires_at: null},
  });
  await pressButton('Escolher arquivo');
  await screen.findByText('14 dez 2025');

  await pressButton('Salvar no cofre');

  expect(await screen.findByText('Preencha este campo.')).toBeOnTheScreen();
  expect(uploadDocument).not.toHaveBeenCalled();
});
