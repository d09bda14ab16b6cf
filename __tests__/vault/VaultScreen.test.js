import {fireEventAsync, screen} from '@testing-library/react-native';
import VaultScreen from '../../src/screens/vault/VaultScreen';
import {renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {buildDocument, stubVault} from './fixtures';

const DOCUMENTS = [
  buildDocument({
    id: 'municipal',
    subtype: 'municipal',
    title: 'Certidão municipal',
    status: 'expired',
  }),
  buildDocument(),
  buildDocument({
    id: 'fgts',
    type: 'labor_certificate',
    subtype: 'fgts',
    title: 'FGTS',
    status: 'expiring_soon',
  }),
];

test('lists documents by type with their badges', async () => {
  stubVault(DOCUMENTS);
  await renderScreen(VaultScreen);

  expect(await screen.findByText('Certidões fiscais')).toBeOnTheScreen();
  expect(screen.getByText('Certidões trabalhistas')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /municipal/})).toHaveTextContent(
    /Vencida/,
  );
  expect(screen.getByRole('button', {name: /federal/})).toHaveTextContent(
    /Válida/,
  );
  expect(screen.getByRole('button', {name: /FGTS/})).toHaveTextContent(
    /Vence em breve/,
  );
});

test('says how many cards an expired document affects', async () => {
  stubVault(DOCUMENTS, {affectedCounts: {municipal: 2}});
  await renderScreen(VaultScreen);

  expect(
    await screen.findByText('Afeta 2 licitações no quadro'),
  ).toBeOnTheScreen();
});

test('a status tile filters the list', async () => {
  stubVault(DOCUMENTS);
  await renderScreen(VaultScreen);

  await pressButton('1 vencido');

  expect(await screen.findByText('Certidão municipal')).toBeOnTheScreen();
  expect(screen.queryByText('Certidão federal')).toBeNull();
});

test('the free plan shows its usage', async () => {
  stubVault(DOCUMENTS, {freeLimit: 3});

  await renderScreen(VaultScreen, {tier: 'free'});

  expect(
    await screen.findByText('Plano gratuito: 3 de 3 documentos'),
  ).toBeOnTheScreen();
});

test('a full free vault leads to the plans', async () => {
  stubVault(DOCUMENTS, {freeLimit: 3});
  const {navigate} = await renderScreen(VaultScreen, {tier: 'free'});

  await pressButton(/planos/);

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'vault'});
});

test('a Viewer cannot add a document', async () => {
  stubVault(DOCUMENTS);
  await renderScreen(VaultScreen, {role: 'viewer'});

  await screen.findByText('Certidão federal');

  expect(screen.queryByRole('button', {name: /Adicionar/})).toBeNull();
});

test('a superseded certificate is neither shown nor counted as expired', async () => {
  stubVault([buildDocument({status: 'expired', is_superseded: true})]);
  await renderScreen(VaultScreen);

  expect(
    await screen.findByRole('button', {name: /federal/}),
  ).toHaveTextContent(/Substituída/);
  expect(screen.getByRole('button', {name: '0 vencidos'})).toBeOnTheScreen();
});

test('documents that no tile includes are counted below the tiles', async () => {
  stubVault([...DOCUMENTS, buildDocument({id: 'old', is_superseded: true})]);
  await renderScreen(VaultScreen);

  expect(
    await screen.findByText('Mais 1 documento substituído ou a conferir'),
  ).toBeOnTheScreen();
});

test('a cached status follows the date', async () => {
  stubVault([buildDocument({status: 'valid', expires_at: '2021-01-01'})]);
  await renderScreen(VaultScreen);

  expect(
    await screen.findByRole('button', {name: '1 vencido'}),
  ).toBeOnTheScreen();
});

test("another company's certificate is neither shown nor counted as valid", async () => {
  stubVault([buildDocument({other_cnpj: '11444777000161'})]);
  await renderScreen(VaultScreen);

  expect(await screen.findByText('Outro CNPJ')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '0 válidos'})).toBeOnTheScreen();
});

test('search finds a document by its kind, without accents', async () => {
  const licence = {type: 'other', subtype: 'sanitary_license', title: 'Matriz'};
  stubVault([
    ...DOCUMENTS,
    ...['a', 'b', 'c'].map(id => buildDocument({id, ...licence})),
  ]);
  await renderScreen(VaultScreen);

  await fireEventAsync.changeText(
    await screen.findByRole('searchbox'),
    'sanitaria',
  );

  expect(screen.getAllByText('Matriz')).toHaveLength(3);
  expect(screen.queryByText('FGTS')).toBeNull();
});
