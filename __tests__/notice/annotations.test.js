import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useQueueStore} from '../../src/offline/mutationQueue';
import {apiMock, getRequestBodies} from '../support';
import {pressControl} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {
  buildThread,
  NOTICE_ID,
  NOTICE_PATH,
  stubNotice,
  stubThreads,
} from './factories';

const ANNOTATIONS_PATH = `${NOTICE_PATH}/annotations`;

function renderNotes(options) {
  return renderApp({
    route: 'NoticeDetail',
    params: {noticeId: NOTICE_ID, tab: 'notes'},
    ...options,
  });
}

async function saveText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl('Salvar nota');
}

beforeEach(() => stubNotice());

test('a reply written offline is pending until the connection returns', async () => {
  stubThreads([buildThread()]);
  apiMock.onPost(ANNOTATIONS_PATH).reply(({data}) => {
    const reply = buildThread(JSON.parse(data));
    stubThreads([buildThread({replies: [reply]})]);
    return [201, reply];
  });
  const {services} = await renderNotes();
  await pressControl('Responder');
  act(() => services.device.setState({isOnline: false}));

  await saveText('Resposta', 'Já pedi.');
  await screen.findByText('Aguardando envio');
  act(() => services.device.setState({isOnline: true}));

  await waitFor(() =>
    expect(screen.queryByText('Aguardando envio')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Já pedi.')).toBeOnTheScreen();
  expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
    {body: 'Já pedi.', parent_id: 'annotation-1'},
  ]);
});

test('a refused note keeps its text and gives the reason', async () => {
  apiMock.onPost(ANNOTATIONS_PATH).reply(404, {code: 'attachment_not_found'});
  await renderNotes();
  await pressControl('Escrever nota');

  await saveText('Nota', 'Cotar o frete.');

  expect(
    await screen.findByText('O órgão retirou este arquivo do portal.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Cotar o frete.')).toBeOnTheScreen();
});

test('a note can cite a page of an attachment', async () => {
  apiMock.onPost(ANNOTATIONS_PATH).reply(201, buildThread());
  await renderNotes();
  await pressControl('Escrever nota');

  await pressControl('Citar um arquivo (opcional)');
  await pressControl('Edital', 'radio');
  fireEvent.changeText(await screen.findByLabelText('Página'), 'p. 012');
  await saveText('Nota', 'Exige amostra.');

  await waitFor(() =>
    expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
      {attachment_id: '1', page: 12},
    ]),
  );
});

describe('a note that cites a page of an archive', () => {
  async function chooseEntry() {
    apiMock.onPost(ANNOTATIONS_PATH).reply(201, buildThread());
    apiMock.onGet(/attachments\/1$/).reply(200, {
      entries: [
        {
          entry_name: 'a/Termo.pdf',
          file_name: 'Termo.pdf',
          media_type: 'application/pdf',
        },
      ],
    });
    await renderNotes({route: 'AnnotationForm'});
    await pressControl('Citar um arquivo (opcional)');
    await pressControl('Edital', 'radio');
    await pressControl('Arquivo da pasta compactada');
    await pressControl(/Termo/, 'radio');
  }

  test('names the file in it', async () => {
    await chooseEntry();

    await saveText('Nota', 'Exige amostra.');

    await waitFor(() =>
      expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
        {attachment_id: '1', entry_name: 'a/Termo.pdf'},
      ]),
    );
  });

  test('drops that file with the attachment', async () => {
    await chooseEntry();

    await pressControl('Citar um arquivo (opcional)');
    await pressControl(/Nenhum/, 'radio');
    await saveText('Nota', 'Exige amostra.');

    await waitFor(() =>
      expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
        {attachment_id: null, entry_name: null},
      ]),
    );
  });
});

test('a double tap queues one note', async () => {
  apiMock.onPost(ANNOTATIONS_PATH).networkError();
  await renderNotes({route: 'AnnotationForm'});
  fireEvent.changeText(await screen.findByLabelText('Nota'), 'Cotar o frete.');

  const button = screen.getByRole('button', {name: 'Salvar nota'});
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Nota salva.');
  expect(useQueueStore.getState().entries).toHaveLength(1);
});

test('leaving a typed note asks first', async () => {
  await renderNotes();
  await pressControl('Escrever nota');
  fireEvent.changeText(await screen.findByLabelText('Nota'), 'Rascunho');

  await pressControl('Voltar');

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});

test('the author edits a note', async () => {
  stubThreads([buildThread()]);
  apiMock.onPatch('/annotations/annotation-1').reply(({data}) => {
    stubThreads([buildThread(JSON.parse(data))]);
    return [200];
  });
  await renderNotes();

  await pressControl('Opções da nota');
  await pressControl('Editar');
  await saveText('Nota', 'Dispensa amostra.');

  expect(await screen.findByText('Dispensa amostra.')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/annotations/annotation-1')).toEqual([
    {body: 'Dispensa amostra.', previous: {body: 'Exige amostra.'}},
  ]);
});

test('the author deletes a note after confirming', async () => {
  stubThreads([buildThread()]);
  apiMock.onDelete('/annotations/annotation-1').reply(() => {
    stubThreads([]);
    return [204];
  });
  await renderNotes();

  await pressControl('Opções da nota');
  await pressControl('Excluir');
  await screen.findByText('Excluir esta nota?');
  await pressControl('Excluir');

  expect(await screen.findByText('Nenhuma nota ainda')).toBeOnTheScreen();
});

test("another member's reply stays under a deleted note and has no menu", async () => {
  const reply = buildThread({
    id: 'annotation-2',
    author_id: 'user-2',
    body: 'Já pedi.',
  });
  stubThreads([buildThread({is_deleted: true, body: '', replies: [reply]})]);
  await renderNotes();

  expect(await screen.findByText('Nota excluída')).toBeOnTheScreen();
  expect(screen.getByText('Já pedi.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Opções da nota'})).toBeNull();
});
