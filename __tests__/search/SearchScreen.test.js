import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as NoticeCardModule from '../../src/screens/notice/NoticeCard';
import SearchScreen from '../../src/screens/search/SearchScreen';
import {buildNotice, NOTICE_ID} from '../notice/factories';
import {apiMock, buildLocalFile, buildPage, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {
  listSearchParams,
  stubResults,
  stubSearchRoutes,
  submitSearch,
  waitForSearch,
} from './searchSupport';

beforeEach(stubSearchRoutes);

test('starts with the notices that take proposals', async () => {
  await renderScreen(SearchScreen);

  expect(await screen.findByText('1 licitação')).toBeOnTheScreen();
  await waitForSearch({q: '', status: ['open', 'challenged'], order: 'newest'});
});

test('a capped count has a plus sign', async () => {
  stubResults([buildNotice()], {count: {count: 1000, is_capped: true}});
  await renderScreen(SearchScreen);

  expect(await screen.findByText('1.000+ licitações')).toBeOnTheScreen();
});

function typeKeystrokes(texts) {
  texts.forEach(text =>
    fireEvent.changeText(screen.getByRole('searchbox'), text),
  );
}

test('keystrokes do not render the list', async () => {
  const renderCard = jest.spyOn(NoticeCardModule, 'default');
  await renderScreen(SearchScreen);
  await screen.findByText('Materiais de limpeza');
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  typeKeystrokes(['p', 'pn', 'pneu']);

  expect(renderCard).not.toHaveBeenCalled();
});

test('a pause in typing sends one search', async () => {
  await renderScreen(SearchScreen);
  await screen.findByText('Materiais de limpeza');

  typeKeystrokes(['p', 'pn', 'pneu']);

  await waitForSearch({q: 'pneu'});
  expect(listSearchParams().map(({q}) => q)).toEqual(['', 'pneu']);
});

test('highlights count code points, and the snippet names its item', async () => {
  stubResults([
    buildNotice({
      snippet: {
        item_number: 12,
        text: '🧻 papel toalha branco',
        highlights: [{start: 2, end: 14}],
      },
    }),
  ]);
  await renderScreen(SearchScreen);

  expect(await screen.findByText('papel toalha')).toBeOnTheScreen();
  expect(screen.getByText('Item 12: 🧻 papel toalha branco')).toBeOnTheScreen();
});

test('a result opens its notice', async () => {
  const {navigate} = await renderScreen(SearchScreen);

  await pressControl(/Materiais de limpeza/);

  expect(navigate).toHaveBeenCalledWith('NoticeDetail', {noticeId: NOTICE_ID});
});

test('a chosen filter becomes a chip that removes it', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Modalidade');
  await pressControl('Dispensa', 'checkbox');
  await pressControl('Aplicar');
  await waitForSearch({modality: [8]});
  await pressControl('Remover Dispensa');

  expect(screen.getByRole('button', {name: 'Modalidade'})).toBeOnTheScreen();
});

test('a value is read as Brazilians type it', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Valor');
  fireEvent.changeText(await screen.findByLabelText('Valor mínimo'), '80.000');
  await pressControl('Aplicar');

  await waitForSearch({min_value: '80000.00', max_value: null});
  expect(screen.getByText('A partir de R$ 80.000')).toBeOnTheScreen();
});

test('a maximum below the minimum is refused', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Valor');
  fireEvent.changeText(await screen.findByLabelText('Valor mínimo'), '1.000');
  fireEvent.changeText(screen.getByLabelText('Valor máximo'), '999');
  await pressControl('Aplicar');

  expect(
    await screen.findByText('Informe um valor maior que o mínimo.'),
  ).toBeOnTheScreen();
});

test('a text over 200 characters is explained and not sent', async () => {
  await renderScreen(SearchScreen);
  await screen.findByText('1 licitação');

  submitSearch('x'.repeat(201));

  expect(await screen.findByText(/no máximo 200 caracteres/)).toBeOnTheScreen();
  expect(listSearchParams()).toHaveLength(1);
});

test('an empty result offers to search without filters', async () => {
  stubResults([]);
  await renderScreen(SearchScreen);
  submitSearch('pneu');

  await pressControl('Buscar sem filtros');

  await waitForSearch({q: 'pneu', status: []});
});

test('a recent search fills the field', async () => {
  await renderScreen(SearchScreen);
  submitSearch('pneu');
  await pressControl('Limpar busca');

  await pressControl('pneu');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('pneu');
});

test('recent searches survive a restart', async () => {
  const {services} = await renderScreen(SearchScreen);
  submitSearch('pneu');
  await screen.findByText('1 licitação');
  await screen.unmountAsync();

  await renderScreen(SearchScreen, {services});

  expect(await screen.findByRole('button', {name: 'pneu'})).toBeOnTheScreen();
});

test('a municipality and a buyer become filters', async () => {
  const buyer = {
    agency_cnpj: '15126437000143',
    agency: 'Ebserh',
    unit_name: 'Hospital Antônio Pedro',
  };
  apiMock.onGet('/notices/buyers').reply(200, buildPage([buyer]));
  apiMock
    .onGet('/reference/municipalities')
    .reply(200, buildPage([{code: '3303302', name: 'Niterói', uf: 'RJ'}]));
  await renderScreen(SearchScreen);

  await pressControl('Município');
  fireEvent.changeText(screen.getAllByRole('searchbox').at(-1), 'niter');
  await pressControl('Niterói/RJ');
  await pressControl('Órgão');
  fireEvent.changeText(await screen.findByLabelText(/UASG$/), 'ebserh');
  await pressControl(buyer.unit_name);

  await waitForSearch({
    municipality: ['3303302'],
    agency_cnpj: [buyer.agency_cnpj],
    unit_name: [buyer.unit_name],
  });
});

test('the count returns when a failed search is retried', async () => {
  apiMock.onGet('/notices').reply(400, {code: 'invalid_request'});
  apiMock.onGet('/notices/count').reply(400, {code: 'invalid_request'});
  await renderScreen(SearchScreen);
  await screen.findByText('Não foi possível carregar');
  stubResults([buildNotice()]);

  await pressControl('Tentar novamente');

  expect(await screen.findByText('1 licitação')).toBeOnTheScreen();
});

test('the results are exported in their order and shared', async () => {
  const {services} = await renderScreen(SearchScreen);
  const file = buildLocalFile();
  jest.spyOn(services.files, 'download').mockResolvedValue({status: 200, file});
  jest.spyOn(services.share, 'shareFile').mockResolvedValue();
  submitSearch('pneu');
  await waitForSearch({q: 'pneu'});

  await pressControl('Enviar ou exportar');
  await pressControl('Exportar planilha');

  await waitFor(() =>
    expect(services.share.shareFile).toHaveBeenCalledWith(file),
  );
  expect(services.files.download.mock.calls[0][0].url).toMatch(
    /notices\/export\?q=pneu.*&status=open.*&order=relevance/,
  );
});

test('the rule limit of the free tier leads to the plans', async () => {
  apiMock.onPost('/rules').reply(402, {code: 'rule_limit_reached'});
  const {navigate} = await renderScreen(SearchScreen, {tier: 'free'});
  submitSearch('pneu');

  await pressControl('Monitorar esta busca');
  await pressControl('Criar regra');
  await pressControl('Ver planos');

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'rules'});
});

test('a Viewer cannot save a search', async () => {
  await renderScreen(SearchScreen, {role: 'viewer'});

  submitSearch('pneu');

  await screen.findByText('1 licitação');
  expect(screen.queryByText('Monitorar esta busca')).toBeNull();
});

test('pressing a tip searches for its example', async () => {
  await renderScreen(SearchScreen);

  fireEvent.press(await screen.findByText('notebook ou laptop'));

  await waitForSearch({q: 'notebook ou laptop'});
  expect(screen.getByRole('searchbox')).toHaveDisplayValue(
    'notebook ou laptop',
  );
});
