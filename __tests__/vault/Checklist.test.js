import {fireEventAsync, screen} from '@testing-library/react-native';
import Checklist from '../../src/screens/vault/Checklist';
import {apiMock, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument} from './fixtures';

const PATH = '/opportunities/card-1/checklist';
const CHECKLIST = {
  proposal_deadline: '2027-01-21T12:00:00Z',
  pending_count: 3,
  unclassified_documents: [],
  lines: [
    {
      requirement: 'federal',
      state: 'expired',
      document: buildDocument({status: 'expired'}),
    },
    {requirement: 'cndt', state: 'missing', document: null},
    {
      requirement: 'fgts',
      state: 'expires_before_deadline',
      document: buildDocument({expires_at: '2027-01-19'}),
    },
  ],
};

function renderChecklist(options) {
  apiMock.onGet(PATH).reply(200, CHECKLIST);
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
  apiMock.onPatch(PATH).reply(200, {...CHECKLIST, pending_count: 0});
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
