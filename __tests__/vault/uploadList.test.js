import {act, screen, waitFor} from '@testing-library/react-native';
import UploadRunner from '../../src/navigation/UploadRunner';
import {addUpload, useUploadStore} from '../../src/offline/uploadList';
import VaultScreen from '../../src/screens/vault/VaultScreen';
import {setTokens} from '../../src/stores/sessionStore';
import {
  buildLocalFile,
  buildTokens,
  ORGANIZATION,
  renderScreen,
  USER,
} from '../support';
import {pressButton} from '../support/pressControl';
import {stubVault} from './fixtures';

function VaultWithRunner(props) {
  return (
    <>
      <VaultScreen {...props} />
      <UploadRunner />
    </>
  );
}

/** Stores an upload while offline, closes the app and restores the network. */
async function prepareStoredUpload({documentId} = {}) {
  stubVault([]);
  const {services} = await renderScreen(VaultWithRunner, {
    device: {isOnline: false},
  });
  const upload = await act(() =>
    addUpload({documentId, file: buildLocalFile(), fields: {title: 'CNDT'}}),
  );
  await screen.unmountAsync();
  useUploadStore.setState(useUploadStore.getInitialState());
  services.device.setState({isOnline: true});
  return {services, upload};
}

test('a stored upload is sent after a restart, to the organization that it was made in', async () => {
  const {services, upload} = await prepareStoredUpload();

  await renderScreen(VaultWithRunner, {
    services,
    organizations: [{...ORGANIZATION, id: 'other'}],
  });

  await waitFor(() =>
    expect(services.files.delete).toHaveBeenCalledWith(upload.file),
  );
  expect(services.files.upload.mock.calls).toMatchObject([
    [{headers: {'X-Organization-Id': ORGANIZATION.id}}],
  ]);
});

test('a retry repeats the upload id', async () => {
  const {services, upload} = await prepareStoredUpload();
  services.files.upload.mockRejectedValueOnce(new Error('Connection reset.'));
  await renderScreen(VaultWithRunner, {services});
  await waitFor(() => expect(services.files.upload).toHaveBeenCalled());

  await pressButton('Reenviar');

  await waitFor(() =>
    expect(screen.queryByText('Envios pendentes')).not.toBeOnTheScreen(),
  );
  expect(
    services.files.upload.mock.calls.map(([{fields}]) => fields.upload_id),
  ).toEqual([upload.id, upload.id]);
});

test('a refused upload shows its cause and is not sent again on its own', async () => {
  const {services} = await prepareStoredUpload();
  services.files.upload.mockResolvedValue({
    status: 402,
    body: '{"code": "document_limit_reached"}',
  });
  await renderScreen(VaultWithRunner, {services});
  await screen.findByText(/Exclua um ou assine/);
  await screen.unmountAsync();

  await renderScreen(VaultWithRunner, {services});

  expect(await screen.findByText(/Exclua um ou assine/)).toBeOnTheScreen();
  expect(services.files.upload).toHaveBeenCalledTimes(1);
});

test('discarding an upload deletes its file after a confirmation', async () => {
  const {services, upload} = await prepareStoredUpload();
  services.device.setState({isOnline: false});
  await renderScreen(VaultWithRunner, {services});

  await pressButton('Descartar');
  await pressButton('Descartar envio');

  await waitFor(() =>
    expect(services.files.delete).toHaveBeenCalledWith(upload.file),
  );
  expect(screen.queryByText('Envios pendentes')).toBeNull();
});

test("another user of the phone neither sees nor sends the first user's upload", async () => {
  const {services} = await prepareStoredUpload();

  await renderScreen(VaultWithRunner, {services, user: {...USER, id: 'other'}});
  await screen.findByText('Seu cofre está vazio');

  expect(screen.queryByText('Envios pendentes')).toBeNull();
  expect(services.files.upload).not.toHaveBeenCalled();
});

test('the upload of an organization that the user has left is deleted', async () => {
  const {services, upload} = await prepareStoredUpload();
  services.files.upload.mockResolvedValue({
    status: 404,
    body: '{"code": "organization_not_found"}',
  });

  await renderScreen(VaultWithRunner, {services});

  await waitFor(() =>
    expect(services.files.delete).toHaveBeenCalledWith(upload.file),
  );
});

test('a retry in progress sends no further upload once another user signs in', async () => {
  const {services} = await renderScreen(<UploadRunner />, {
    device: {isOnline: false},
  });
  await act(async () => {
    await addUpload({file: buildLocalFile(), fields: {title: 'CNDT'}});
    await addUpload({file: buildLocalFile(), fields: {title: 'CRF'}});
  });
  services.files.upload.mockImplementationOnce(async () => {
    setTokens(buildTokens({userId: 'other'}));
    throw new Error('Connection reset.');
  });

  await act(async () => services.device.setState({isOnline: true}));

  expect(services.files.upload).toHaveBeenCalledTimes(1);
  expect(useUploadStore.getState().uploads).toHaveLength(2);
});

test('a queued renewal is sent with the time at which it was saved', async () => {
  const {services, upload} = await prepareStoredUpload({
    documentId: 'document-1',
  });

  await renderScreen(VaultWithRunner, {services});

  await waitFor(() =>
    expect(services.files.upload.mock.calls).toMatchObject([
      [{fields: {upload_id: upload.id, acted_at: upload.createdAt}}],
    ]),
  );
});

test("a queued renewal that is kept behind a teammate's later one is reported", async () => {
  const {services} = await prepareStoredUpload({documentId: 'document-1'});
  services.files.upload.mockResolvedValue({
    status: 200,
    body: '{"version_id": "teammates-version"}',
  });

  await renderScreen(VaultWithRunner, {services});

  expect(
    await screen.findByText(/Seu arquivo ficou nas versões anteriores/),
  ).toBeOnTheScreen();
});

test('a queued renewal of a deleted document can be saved as a new one', async () => {
  const {services, upload} = await prepareStoredUpload({
    documentId: 'document-1',
  });
  services.files.upload.mockResolvedValueOnce({
    status: 404,
    body: '{"code": "document_not_found"}',
  });
  await renderScreen(VaultWithRunner, {services});

  await pressButton('Salvar como novo');

  await waitFor(() =>
    expect(screen.queryByText('Envios pendentes')).not.toBeOnTheScreen(),
  );
  expect(services.files.upload).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'http://127.0.0.1:9/documents',
      file: upload.file,
    }),
  );
});

test('a cold start keeps only the files of stored uploads', async () => {
  const {services, upload} = await prepareStoredUpload();

  await renderScreen(VaultWithRunner, {services, user: {...USER, id: 'other'}});

  expect(services.files.retainUploads).toHaveBeenLastCalledWith([upload.file]);
});
