import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {focusManager} from '@tanstack/react-query';
import {act} from 'react';
import DocumentEditScreen from '../../src/screens/vault/DocumentEditScreen';
import {apiMock, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument} from '../vault/fixtures';

const PATH = '/documents/document-1';

function stubDocument(changes) {
  apiMock.onGet(PATH).reply(200, buildDocument(changes));
}

async function editTitle(title) {
  stubDocument();
  const {goBack} = await renderScreen(DocumentEditScreen, {
    params: {documentId: 'document-1'},
  });
  await fireEventAsync.changeText(
    await screen.findByLabelText('Título'),
    title,
  );
  return {goBack};
}

async function receiveChange(changes) {
  stubDocument({...changes, expires_at: '2030-05-06'});
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await screen.findByText('6 mai 2030');
}

async function saveIntoConflict() {
  apiMock.onPatch(PATH).replyOnce(409, {
    code: 'edit_conflict',
    conflicts: [{field: 'title'}],
    current: buildDocument({title: 'CND da matriz'}),
  });
  apiMock.onPatch(PATH).replyOnce(200, buildDocument());
  const {goBack} = await editTitle('CND da filial');
  await pressButton('Salvar no cofre');
  await screen.findByText('Alterado enquanto você editava');
  return {goBack};
}

async function chooseValue(name) {
  await fireEventAsync.press(screen.getByRole('radio', {name}));
  await pressButton('Salvar com esta escolha');
}

async function expectLastEdit(edit) {
  await waitFor(() =>
    expect(getRequestBodies('patch', PATH).at(-1)).toEqual(edit),
  );
}

afterEach(() => jest.restoreAllMocks());

test('sends only the changed field, with the value that the user saw', async () => {
  await editTitle('CND');

  await pressButton('Salvar no cofre');

  await expectLastEdit({title: 'CND', previous: {title: 'Certidão federal'}});
});

test('newer data fills the untouched fields and is not sent back', async () => {
  await editTitle('CND');

  await receiveChange();
  await pressButton('Salvar no cofre');

  await expectLastEdit({title: 'CND', previous: {title: 'Certidão federal'}});
});

test('newer data replaces neither typed text nor the value that it was typed over', async () => {
  await editTitle('CND');

  await receiveChange({title: 'CND da matriz'});
  await pressButton('Salvar no cofre');

  await expectLastEdit({title: 'CND', previous: {title: 'Certidão federal'}});
});

test('reverting a field after a lost response undoes what the server may have stored', async () => {
  apiMock.onPatch(PATH).timeout();
  await editTitle('CND');
  await pressButton('Salvar no cofre');
  await screen.findByText(/Verifique sua conexão/);

  await fireEventAsync.changeText(
    screen.getByLabelText('Título'),
    'Certidão federal',
  );
  await pressButton('Salvar no cofre');

  await expectLastEdit({title: 'Certidão federal', previous: {title: 'CND'}});
});

test('a conflict shows both values and preselects neither', async () => {
  await saveIntoConflict();

  expect(screen.getByText('CND da filial')).toBeOnTheScreen();
  expect(screen.getByText('CND da matriz')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Salvar com esta escolha'}),
  ).toBeDisabled();
});

test("choosing the user's value replaces the saved one", async () => {
  const {goBack} = await saveIntoConflict();

  await chooseValue('Sua alteração: CND da filial');

  await expectLastEdit({
    title: 'CND da filial',
    previous: {title: 'CND da matriz'},
  });
  await waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));
});

test('choosing the saved value leaves the field out', async () => {
  await saveIntoConflict();

  await chooseValue('Valor salvo agora: CND da matriz');

  await expectLastEdit({previous: {}});
});

test('closing the conflict keeps the typed text and says that it is unsaved', async () => {
  await saveIntoConflict();

  await pressButton('Fechar');

  expect(screen.getByLabelText('Título')).toHaveDisplayValue('CND da filial');
  expect(screen.getByText(/Salve de novo/)).toBeOnTheScreen();
});
