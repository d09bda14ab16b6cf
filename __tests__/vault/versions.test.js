import {screen, waitFor} from '@testing-library/react-native';
import DocumentDetailScreen from '../../src/screens/vault/DocumentDetailScreen';
import DocumentVersionScreen from '../../src/screens/vault/DocumentVersionScreen';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument, stubVault} from './fixtures';

const VERSIONS_PATH = '/documents/document-1/versions';

function buildVersion(overrides) {
  return {
    id: 'version-0',
    document_id: 'document-1',
    is_current: false,
    title: 'Certidão federal',
    file_key: 'organization/earlier',
    mime: 'application/pdf',
    issued_at: '2020-03-04',
    expires_at: '2020-08-31',
    uploaded_at: '2020-03-05T12:00:00Z',
    uploaded_by_name: 'Rafael Lima',
    ...overrides,
  };
}

function renderDetail(versions) {
  stubVault([buildDocument()]);
  apiMock.onGet(VERSIONS_PATH).reply(200, buildPage(versions));
  return renderScreen(DocumentDetailScreen, {
    params: {documentId: 'document-1'},
  });
}

function renderVersion(options) {
  return renderScreen(DocumentVersionScreen, {
    params: {version: buildVersion()},
    ...options,
  });
}

test('a document lists its earlier versions, and each opens', async () => {
  const {navigate} = await renderDetail([
    buildVersion({id: 'version-1', is_current: true}),
    buildVersion(),
  ]);

  await pressButton(/Enviada por Rafael Lima/);

  expect(navigate).toHaveBeenCalledWith('DocumentVersion', {
    version: buildVersion(),
  });
});

test('versions after the third are shown on request', async () => {
  await renderDetail(['a', 'b', 'c', 'd'].map(id => buildVersion({id})));

  await pressButton(/Ver todas as 4 versões/);

  expect(screen.getAllByText('Emissão em 4 mar 2020')).toHaveLength(4);
});

test("a viewer sees a version's own file", async () => {
  const {services} = await renderVersion({role: 'viewer'});

  await screen.findByTestId('pdf-view');

  expect(services.files.download.mock.calls).toMatchObject([
    [{url: `http://127.0.0.1:9${VERSIONS_PATH}/version-0/file`}],
  ]);
});

test('a viewer cannot change a version', async () => {
  await renderVersion({role: 'viewer'});

  await screen.findByTestId('pdf-view');

  expect(screen.queryByRole('button', {name: /Restaurar|Excluir/})).toBeNull();
});

test('a version is restored', async () => {
  apiMock.onPost(`${VERSIONS_PATH}/version-0/restore`).reply(200, {});
  const {goBack} = await renderVersion();

  await pressButton('Restaurar esta versão');

  await waitFor(() => expect(goBack).toHaveBeenCalled());
});

test('restoring a version that a teammate deleted says so', async () => {
  apiMock
    .onPost(`${VERSIONS_PATH}/version-0/restore`)
    .reply(404, {code: 'version_not_found'});
  await renderVersion();

  await pressButton('Restaurar esta versão');

  expect(
    await screen.findByText('Esta versão foi excluída do cofre.'),
  ).toBeOnTheScreen();
});

test('a version is deleted after a confirmation', async () => {
  apiMock.onDelete(`${VERSIONS_PATH}/version-0`).reply(204);
  await renderVersion();

  await pressButton('Excluir versão');
  await pressButton('Excluir');

  expect(await screen.findByText('Versão excluída.')).toBeOnTheScreen();
});
