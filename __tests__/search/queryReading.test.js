import {fireEvent, screen} from '@testing-library/react-native';
import SearchScreen from '../../src/screens/search/SearchScreen';
import {buildNotice} from '../notice/factories';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {
  stubResults,
  stubSearchRoutes,
  submitSearch,
  waitForSearch,
} from './searchSupport';

async function searchWithExplanation(text, explanation) {
  await renderScreen(SearchScreen);
  await screen.findByText('1 licitação');
  stubResults([buildNotice()], {explanation});
  submitSearch(text);
}

beforeEach(stubSearchRoutes);

test('text is searched in order of relevance', async () => {
  await renderScreen(SearchScreen);

  submitSearch('pneu');

  await waitForSearch({q: 'pneu', order: 'relevance'});
});

test('a correction is stated, with a way back to the typed text', async () => {
  await searchWithExplanation('cadera', {corrected_text: 'cadeira'});
  await screen.findByText('Mostrando resultados para “cadeira”');

  await pressControl('Buscar como digitei');

  await waitForSearch({q: 'cadera', is_spelling_exact: true});
});

test('a synonym can be removed', async () => {
  await searchWithExplanation('merenda', {synonyms: ['PNAE']});

  await pressControl('Remover PNAE');

  await waitForSearch({q: 'merenda', excluded_synonym: ['PNAE']});
});

test('a new text has its corrections again', async () => {
  await searchWithExplanation('cadera', {corrected_text: 'cadeira'});
  await pressControl('Buscar como digitei');

  submitSearch('mesa');

  await waitForSearch({q: 'mesa', is_spelling_exact: false});
});

test('what could not be searched is named', async () => {
  await searchWithExplanation('pneu 轮胎', {ignored_words: ['轮胎']});

  expect(
    await screen.findByText('Não é possível buscar por: 轮胎'),
  ).toBeOnTheScreen();
});

test('a link is not offered as a rule', async () => {
  await searchWithExplanation('https://pncp.gov.br/1', {is_reference: true});

  await screen.findByText(/os filtros e as outras palavras não se aplicam/);

  expect(screen.queryByText('Monitorar esta busca')).toBeNull();
});

test('a completion finishes the last word and searches', async () => {
  apiMock
    .onGet('/notices/completions')
    .reply(200, buildPage(['material odontológico']));
  await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByRole('searchbox'), 'material odonto');

  await pressControl('odontológico');

  await waitForSearch({q: 'material odontológico'});
  expect(screen.getByRole('button', {name: 'Estado'})).toBeOnTheScreen();
});

test('a result found by its unit or city shows them', async () => {
  stubResults([
    buildNotice({
      unit_name: 'Hospital de Clínicas',
      unit_highlights: [{start: 0, end: 8}],
      municipality: 'Curitiba',
      municipality_highlights: [{start: 0, end: 8}],
    }),
  ]);
  await renderScreen(SearchScreen);

  expect(await screen.findByText('Hospital de Clínicas')).toBeOnTheScreen();
  expect(screen.getByText('Curitiba')).toBeOnTheScreen();
});
