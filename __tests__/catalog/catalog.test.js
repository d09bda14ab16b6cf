import {useQueryClient} from '@tanstack/react-query';
import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import CatalogImportScreen from '../../src/screens/catalog/CatalogImportScreen';
import CatalogItemFormScreen from '../../src/screens/catalog/CatalogItemFormScreen';
import CatalogScreen from '../../src/screens/catalog/CatalogScreen';
import {
  apiMock,
  buildLocalFile,
  buildPage,
  getRequestBodies,
  renderScreen,
} from '../support';
import {pressButton, pressControl} from '../support/pressControl';

const ITEM = {
  id: 'item-1',
  name: 'Papel toalha',
  description: '',
  unit: 'pacote',
  cnae: '4646002',
};
const REPORT = {
  new_item_count: 1200,
  updated_item_count: 0,
  duplicate_count: 0,
  error_count: 1,
  first_items: [ITEM],
  first_errors: [{row_number: 7, code: 'invalid_cnae', value: '4649'}],
  skipped_row_count: 0,
  first_skipped_rows: [],
  sheets: [
    {name: 'Limpeza', item_count: 1200, is_included: true},
    {name: 'Extras', item_count: 3, is_included: false},
  ],
  columns: [
    {label: 'Material', field: 'name', sample_values: ['Celulose']},
    {label: 'Descrição', field: null, sample_values: ['Papel toalha']},
    {label: 'Preço', field: 'cost', sample_values: ['12,50']},
  ],
};

function stubCatalog(items) {
  apiMock.onGet('/catalog').reply(({params}) => [
    200,
    {
      ...buildPage(items.filter(item => item.name.includes(params.q))),
      total_count: items.length,
    },
  ]);
}

async function pickSpreadsheet({
  sizeBytes = 1024,
  status = 200,
  body = REPORT,
} = {}) {
  const {services} = await renderScreen(CatalogImportScreen);
  services.files.pick.mockResolvedValue(buildLocalFile({sizeBytes}));
  services.files.upload.mockResolvedValue({status, body: JSON.stringify(body)});
  await pressButton('Escolher arquivo');
  return services.files;
}

test('an empty catalog prompts for the first item', async () => {
  stubCatalog([]);

  await renderScreen(CatalogScreen);

  expect(
    await screen.findByText('Adicione seu primeiro produto ou serviço'),
  ).toBeOnTheScreen();
});

test('a search without results does not prompt for the first item', async () => {
  stubCatalog([ITEM]);
  await renderScreen(CatalogScreen);

  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'pneu');

  expect(await screen.findByText('Nenhum item encontrado')).toBeOnTheScreen();
});

test('the free tier is told that matchmaking needs a plan', async () => {
  stubCatalog([ITEM]);
  const {navigate} = await renderScreen(CatalogScreen, {tier: 'free'});

  await fireEventAsync.press(await screen.findByText('Ver planos'));

  expect(navigate).toHaveBeenCalledWith('Subscription', {
    feature: 'matchmaking',
  });
});

test('a Viewer can neither add nor import', async () => {
  stubCatalog([ITEM]);

  await renderScreen(CatalogScreen, {role: 'viewer'});

  await screen.findByText('pacote · CNAE 4646-0/02');
  expect(screen.queryByText(/Adicionar item|Importar planilha/)).toBeNull();
});

test('the form of an item from an outdated list takes the current values', async () => {
  apiMock.onGet('/catalog/item-1').reply(200, {...ITEM, unit: 'fardo'});

  await renderScreen(CatalogItemFormScreen, {params: {item: ITEM}});

  expect(await screen.findByDisplayValue('fardo')).toBeOnTheScreen();
});

test('an item is saved with a CNAE code found by name', async () => {
  apiMock
    .onGet('/reference/cnaes')
    .reply(200, buildPage([{code: '4761003', name: 'Papelaria'}]));
  apiMock.onPost('/catalog').reply(201, ITEM);
  await renderScreen(CatalogItemFormScreen);

  await fireEventAsync.changeText(
    screen.getByLabelText('Produto ou serviço'),
    'Caneta',
  );
  await pressButton('CNAE (opcional)');
  await fireEventAsync.changeText(
    await screen.findByRole('searchbox'),
    'papel',
  );
  await pressButton('Papelaria');
  await pressButton('Salvar');

  await screen.findByText('Item salvo.');
  expect(getRequestBodies('post', '/catalog')).toEqual([
    {
      name: 'Caneta',
      description: '',
      unit: '',
      cnae: '4761003',
      cost: null,
      brand: '',
      code: '',
    },
  ]);
});

test('the import preview lists errors by row', async () => {
  await pickSpreadsheet();

  expect(await screen.findByText('Linha 7')).toBeOnTheScreen();
  expect(screen.getByText(/“4649” não é um CNAE/)).toBeOnTheScreen();
});

test('a file is imported only after its preview', async () => {
  const files = await pickSpreadsheet();

  await pressButton('Importar 1.200 itens');

  await screen.findByText('1.200 itens importados.');
  expect(
    files.upload.mock.calls.map(([{fields}]) => fields.is_preview),
  ).toEqual(['true', 'false']);
});

test.each([
  ['Coluna dos nomes', 'Descrição', {name_column: 'Descrição'}],
  ['Coluna do custo', 'Não importar custos', {ignores_costs: 'true'}],
])(
  'a change of "%s" is previewed and imported',
  async (label, option, fields) => {
    const files = await pickSpreadsheet();

    await pressButton(label);
    await pressControl(option, 'radio');
    await waitFor(() =>
      expect(screen.getByRole('button', {name: label})).toBeEnabled(),
    );
    await pressButton('Importar 1.200 itens');

    await screen.findByText('1.200 itens importados.');
    expect(
      files.upload.mock.calls.slice(1).map(([call]) => call.fields),
    ).toEqual([
      {...fields, is_preview: 'true'},
      {...fields, is_preview: 'false'},
    ]);
  },
);

test('a sheet that was left out can be included', async () => {
  const files = await pickSpreadsheet();

  await pressButton('Abas');
  await pressControl('Extras', 'checkbox');
  await pressButton('Aplicar');

  await waitFor(() =>
    expect(files.upload.mock.lastCall[0].fields.sheet_indexes).toBe('0,1'),
  );
});

test('a cost keeps its fractions of a cent when the item is edited', async () => {
  await renderScreen(CatalogItemFormScreen, {
    params: {item: {...ITEM, cost: '0.0350'}},
  });

  expect(
    screen.getByLabelText('Custo por unidade (opcional)'),
  ).toHaveDisplayValue('0,035');
});

test('a refused file shows the cause', async () => {
  await pickSpreadsheet({status: 422, body: {code: 'catalog_too_many_rows'}});

  expect(await screen.findByText(/passa de 10.000 itens/)).toBeOnTheScreen();
});

test('an oversized file is not uploaded', async () => {
  const files = await pickSpreadsheet({sizeBytes: 11 * 1024 * 1024});

  expect(await screen.findByText(/passa de 10 MB/)).toBeOnTheScreen();
  expect(files.upload).not.toHaveBeenCalled();
});

test('renaming an item marks the cached matches, which name it, as stale', async () => {
  const matchKey = ['matches', 'notice', 'notice-1'];
  let queryClient;
  function FormWithCache(screenProps) {
    queryClient = useQueryClient();
    return <CatalogItemFormScreen {...screenProps} />;
  }
  apiMock.onPatch('/catalog/item-1').reply(200, {...ITEM, name: 'Toalha'});
  await renderScreen(FormWithCache, {params: {item: ITEM}});
  queryClient.setQueryData(matchKey, {id: 'match-1'});

  await fireEventAsync.changeText(
    await screen.findByDisplayValue('Papel toalha'),
    'Toalha',
  );
  await pressButton('Salvar');

  await waitFor(() =>
    expect(queryClient.getQueryState(matchKey).isInvalidated).toBe(true),
  );
});
