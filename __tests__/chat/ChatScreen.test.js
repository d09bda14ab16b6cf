import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import ChatScreen from '../../src/screens/chat/ChatScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';

const NOTICE_ID = '46634101000115-1-000001/2027';

async function renderChat({
  messages = [],
  isGranted = true,
  isBuiltIn = false,
  ...options
} = {}) {
  apiMock
    .onGet('/chat/consent')
    .reply(200, {is_granted: isGranted, is_built_in: isBuiltIn});
  apiMock.onGet('/chat/messages').reply(200, buildPage(messages));
  return renderScreen(ChatScreen, options);
}

async function sendQuestion(text) {
  fireEvent.changeText(await screen.findByLabelText('Pergunte algo'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Enviar pergunta'}));
}

test('asks for consent before the first question', async () => {
  await renderChat({isGranted: false});

  expect(await screen.findByText('O que é enviado')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pergunte algo')).toBeNull();
});

test('without a model, says that nothing is sent and asks for no consent', async () => {
  await renderChat({isGranted: false, isBuiltIn: true});

  expect(
    await screen.findByText('Nada é enviado a terceiros'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Pergunte algo')).toBeOnTheScreen();
  expect(screen.queryByText('O que é enviado')).toBeNull();
});

test('draws the headings and list markers of an answer', async () => {
  const blocks = [
    {kind: 'heading', depth: 0, spans: [{text: 'Prazos'}]},
    {kind: 'paragraph', depth: 1, marker: '2.', spans: [{text: 'Entrega'}]},
  ];

  await renderChat({
    messages: [{id: '1', role: 'agent', blocks, citations: []}],
  });

  expect(
    await screen.findByRole('heading', {name: 'Prazos'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('2.')).toBeOnTheScreen();
});

test('lists the matched notices as subjects', async () => {
  const notice = {id: NOTICE_ID, title: 'Papel toalha', agency: 'Botucatu'};
  apiMock.onGet('/matches').reply(200, buildPage([{id: 'match-1', notice}]));
  await renderChat();

  fireEvent.press(await screen.findByLabelText('Escolher o assunto'));

  expect(await screen.findByText('Papel toalha')).toBeOnTheScreen();
});

test('tells a viewer that the assistant needs another role', async () => {
  await renderChat({role: 'viewer'});

  expect(
    await screen.findByText(/Seu acesso é somente de leitura/),
  ).toBeOnTheScreen();
});

test('keeps the question when the model is unavailable', async () => {
  apiMock.onPost('/chat/messages').reply(503, {code: 'ai_unavailable'});
  await renderChat();

  await sendQuestion('Exige visita?');

  await screen.findByText(/O assistente está indisponível/);
  expect(screen.getByText('Exige visita?')).toBeOnTheScreen();
});

test('retries a question with the same id', async () => {
  apiMock.onPost('/chat/messages').reply(503, {code: 'ai_unavailable'});
  await renderChat();
  await sendQuestion('Exige visita?');

  fireEvent.press(await screen.findByText(/^Tentar/));

  await waitFor(() => expect(apiMock.history.post).toHaveLength(2));
  const [first, second] = getRequestBodies('post', '/chat/messages');
  expect(second).toEqual(first);
});

async function restartAfterFailedQuestion(options) {
  apiMock.onPost('/chat/messages').reply(503, {code: 'ai_unavailable'});
  const {services} = await renderChat({params: {noticeId: NOTICE_ID}});
  await sendQuestion('Exige visita?');
  await screen.findByText(/O assistente está indisponível/);
  await screen.unmountAsync();
  const [question] = getRequestBodies('post', '/chat/messages');
  await renderChat({services, ...options?.(question)});
  return question;
}

test('a failed question survives a restart, and is retried about its notice', async () => {
  const question = await restartAfterFailedQuestion();

  fireEvent.press(await screen.findByText(/^Tentar/));

  await waitFor(() =>
    expect(getRequestBodies('post', '/chat/messages')).toEqual([
      question,
      question,
    ]),
  );
});

test("another notice's chat points to a failed question without offering its retry", async () => {
  await restartAfterFailedQuestion(() => ({params: {noticeId: 'other'}}));

  await screen.findByText(/sobre outro assunto/);

  expect(screen.queryByText(/^Tentar|Exige visita/)).toBeNull();
});

test('a question whose answer was stored is no longer offered for retry', async () => {
  await restartAfterFailedQuestion(question => ({
    messages: [{...question, role: 'user', citations: []}],
  }));

  await screen.findByText('Exige visita?');

  await waitFor(() =>
    expect(screen.queryByText(/^Tentar/)).not.toBeOnTheScreen(),
  );
});

test('keeps a question over the length limit in the field, unsent', async () => {
  await renderChat();

  await sendQuestion('a'.repeat(1001));

  expect(screen.getByLabelText('Pergunte algo')).toHaveDisplayValue(
    'a'.repeat(1001),
  );
});

test('names the cited file, and opens its page', async () => {
  const page = {
    attachment_id: '1',
    attachment_title: 'Errata',
    entry_name: null,
    page: 17,
  };
  const citations = [{title: 'Limpeza', notice_id: NOTICE_ID, page}];
  const {navigate} = await renderChat({
    messages: [{id: '1', role: 'agent', blocks: [], citations}],
  });

  fireEvent.press(await screen.findByRole('button', {name: 'p. 17 · Errata'}));

  expect(navigate).toHaveBeenCalledWith('AttachmentViewer', {
    noticeId: NOTICE_ID,
    attachmentId: '1',
    entryName: null,
    page: 17,
  });
});
