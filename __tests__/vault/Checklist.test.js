import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {addUpload, useUploadStore} from '../../src/offline/uploadList';
import Checklist from '../../src/screens/vault/Checklist';
import {apiMock, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument, stubVault} from './fixtures';

const PATH = '/opportunities/card-1/checklist';
const CHECKLIST = {
  proposal_deadline: '2099-01-21T12:00:00Z',
  pending_count: 3,
  notice_id: 'notice-1',
  is_tender_read: true,
  unclassified_documents: [],
  lines: [
    {
      id: 'federal',
      requirement: 'federal',
      state: 'expired',
      document: buildDocument({status: 'expired'}),
    },
    {id: 'cndt', requirement: 'cndt', state: 'missing', document: null},
    {
      id: 'fgts',
      requirement: 'fgts',
      valid_until: '2099-01-19',
      state: 'expires_before_deadline',
      document: buildDocument({expires_at: '2099-01-19'}),
    },
  ],
};

const VALID_LINE = {
  id: 'federal',
  requirement: 'federal',
  state: 'valid',
  document: buildDocument(),
};

afterEach(() => useUploadStore.setState(useUploadStore.getInitialState()));

function renderChecklist({checklist, ...options} = {}) {
  apiMock.onGet(PATH).reply(200, {...CHECKLIST, ...checklist});
  return renderScreen(<Checklist opportunityId="card-1" />, options);
}

test('missing and expired lines are red', async () => {
  await renderChecklist();

  expect(await screen.findByText('Falta')).toHaveStyle({color: '#C62828'});
  expect(screen.getByText('Vencida')).toHaveStyle({color: '#C62828'});
});

test('a document that expires before the deadline shows both dates', async () => {
  await renderChecklist();

  expect(await screen.findByText(/19 jan.*21 jan/)).toBeOnTheScreen();
});

test('a missing line opens the form for its kind', async () => {
  const {navigate} = await renderChecklist();

  await pressButton(/CNDT/);

  expect(navigate).toHaveBeenCalledWith('DocumentForm', {
    type: 'labor_certificate',
    subtype: 'cndt',
  });
});

test('editing sends the selection with the list that it replaces', async () => {
  apiMock.onPatch(PATH).reply(200, {...CHECKLIST, lines: [VALID_LINE]});
  await renderChecklist();

  await pressButton('Editar documentos exigidos');
  await fireEventAsync.press(
    await screen.findByRole('checkbox', {name: 'CNDT'}),
  );
  await pressButton('Aplicar');

  expect(
    await screen.findByText('Nenhum documento pendente'),
  ).toBeOnTheScreen();
  expect(getRequestBodies('patch', PATH)).toEqual([
    {
      requirements: ['federal', 'fgts'],
      previous: {requirements: ['federal', 'cndt', 'fgts']},
    },
  ]);
});

test('a Viewer can neither edit the list nor add a document', async () => {
  await renderChecklist({role: 'viewer'});

  await screen.findByText('Não está no cofre');

  expect(screen.queryByRole('button', {name: /Editar|CNDT/})).toBeNull();
});

test('a cached valid line is pending once its last day has passed', async () => {
  await renderChecklist({
    checklist: {lines: [{...VALID_LINE, valid_until: '2021-01-01'}]},
  });

  expect(await screen.findByText('1 de 1 com pendência')).toBeOnTheScreen();
  expect(screen.getByText('Vencida')).toBeOnTheScreen();
});

test('a positive certificate is flagged on its line', async () => {
  const document = buildDocument({is_positive: true});
  await renderChecklist({
    checklist: {lines: [{...VALID_LINE, state: 'missing', document}]},
  });

  expect(await screen.findByText('Positiva')).toBeOnTheScreen();
});

test('there is no all clear while the tender is unread', async () => {
  await renderChecklist({
    checklist: {lines: [VALID_LINE], is_tender_read: false},
  });

  expect(await screen.findByText(/pode pedir outros/)).toBeOnTheScreen();
  expect(screen.queryByText('Nenhum documento pendente')).toBeNull();
});

test('a closed card shows no pending count', async () => {
  await renderChecklist({checklist: {is_closed: true}});

  expect(await screen.findByText(/encerrada/)).toBeOnTheScreen();
  expect(screen.queryByText(/com pendência/)).toBeNull();
});

test('a queued upload shows on its line', async () => {
  await renderChecklist();
  const fields = {type: 'labor_certificate', subtype: 'cndt', title: 'Nova'};

  await act(() => addUpload({file: {uri: 'file:///a.pdf'}, fields}));

  expect(await screen.findByRole('button', {name: /CNDT/})).toHaveTextContent(
    /Envio pendente/,
  );
});

test('a line opens the page that demands it', async () => {
  const source = {
    passage: 'Certidão',
    pages: [{attachment_id: '1', attachment_title: 'Edital', page: 37}],
  };
  const {navigate} = await renderChecklist({
    checklist: {lines: [{...VALID_LINE, source}]},
  });

  await pressButton('Opções da linha');
  await pressButton('Ver no edital');

  expect(navigate).toHaveBeenCalledWith(
    'AttachmentViewer',
    expect.objectContaining({noticeId: 'notice-1', page: 37}),
  );
});

test('the user chooses the document of a line', async () => {
  stubVault([buildDocument({id: 'branch', title: 'Certidão da filial'})]);
  apiMock.onPut(`${PATH}/lines/federal`).reply(200, CHECKLIST);
  await renderChecklist({checklist: {lines: [VALID_LINE]}});

  await pressButton('Opções da linha');
  await pressButton('Escolher do cofre');
  await fireEventAsync.press(
    await screen.findByRole('radio', {name: 'Certidão da filial'}),
  );

  await screen.findByText('3 de 3 com pendência');
  expect(getRequestBodies('put', `${PATH}/lines/federal`)).toEqual([
    {document_id: 'branch'},
  ]);
});
