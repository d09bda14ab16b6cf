import {act, screen, waitFor} from '@testing-library/react-native';
import FileScreen from '../../src/screens/priceSheet/file/FileScreen';
import {apiMock, buildLocalFile, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {buildSheet} from './fixtures';

const CHANGE = {
  row_number: 2,
  item_number: 1,
  description: 'Papel toalha',
  values: [{field: 'unit_price', current_value: '10.00', file_value: '13.00'}],
  warnings: ['above_estimate'],
};
const REPORT = {
  revision: 7,
  current_total: '2100.00',
  new_total: '2400.00',
  changed_row_count: 1,
  conflict_count: 0,
  error_count: 0,
  first_changes: [CHANGE],
  first_conflicts: [],
  first_errors: [],
  ignored_headings: [],
};
const CONFLICT_REPORT = {
  ...REPORT,
  conflict_count: 1,
  first_conflicts: [{...CHANGE, item_number: 2, warnings: []}],
};

function renderFileScreen(options) {
  apiMock.onGet('/opportunities/card-1/sheet').reply(200, buildSheet());
  const params = {opportunityId: 'card-1'};
  return renderScreen(FileScreen, {params, ...options});
}

function stubUpload(files, body, status = 200) {
  files.upload.mockResolvedValue({status, body: JSON.stringify(body)});
}

async function pickFile(body, status) {
  const {files} = (await renderFileScreen()).services;
  files.pick.mockResolvedValue(buildLocalFile());
  stubUpload(files, body, status);
  await pressButton('Escolher arquivo');
  return files;
}

function listUploadFields(files) {
  return files.upload.mock.calls.map(([{fields}]) => fields);
}

async function chooseFileValues() {
  await pressControl('Usar os valores do arquivo', 'switch');
  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
}

test('a viewer can export', async () => {
  const {services} = await renderFileScreen({role: 'viewer'});
  const file = buildLocalFile();
  services.files.download.mockResolvedValue({status: 200, file});

  await pressButton('Exportar XLSX');

  await waitFor(() =>
    expect(services.device.getState().sharedItems).toHaveLength(1),
  );
});

test('a viewer cannot import', async () => {
  await renderFileScreen({role: 'viewer'});

  expect(await screen.findByText('Exportar XLSX')).toBeOnTheScreen();
  expect(screen.queryByText('Escolher arquivo')).toBeNull();
});

test('both actions wait for a connection', async () => {
  const {services} = await renderFileScreen();

  await act(async () => services.device.setState({isOnline: false}));

  expect(screen.getByRole('button', {name: 'Exportar XLSX'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Escolher arquivo'})).toBeDisabled();
});

test('the preview shows each change with its warnings', async () => {
  await pickFile(REPORT);

  expect(
    await screen.findByText('de R$ 10,00 para R$ 13,00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Acima do estimado')).toBeOnTheScreen();
  expect(screen.getByText('R$ 2.400,00')).toBeOnTheScreen();
});

test('an error names its row, column and value', async () => {
  const error = {
    row_number: 9,
    code: 'invalid_number',
    field: 'unit_cost',
    value: 'a combinar',
  };
  await pickFile({...REPORT, error_count: 1, first_errors: [error]});

  expect(await screen.findByText('Linha 9')).toBeOnTheScreen();
  expect(screen.getByText(/^Custo unitário: “a combinar”/)).toBeOnTheScreen();
});

test('the values of the app stay unless the user chooses those of the file', async () => {
  const files = await pickFile(CONFLICT_REPORT);

  await pressButton('Atualizar 1 item');

  await screen.findByText('1 item atualizado.');
  expect(listUploadFields(files)).toEqual([
    {is_preview: 'true'},
    {is_preview: 'false'},
  ]);
});

test('the values of the file replace only the revision that was previewed', async () => {
  const files = await pickFile(CONFLICT_REPORT);

  await chooseFileValues();
  await pressButton('Atualizar 1 item');

  await screen.findByText('1 item atualizado.');
  expect(listUploadFields(files).at(-1)).toEqual({
    is_preview: 'false',
    overwritten_revision: '7',
  });
});

test('a sheet that changed after the preview is previewed again', async () => {
  const files = await pickFile(CONFLICT_REPORT);
  await chooseFileValues();
  stubUpload(files, {code: 'sheet_changed'}, 409);
  await pressButton('Atualizar 1 item');
  await screen.findByText(/Nada foi importado/);
  stubUpload(files, {...CONFLICT_REPORT, new_total: '2500.00'});

  await pressButton('Conferir de novo');

  expect(await screen.findByText('R$ 2.500,00')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('an unreadable file says what to do', async () => {
  await pickFile({code: 'sheet_file_unreadable'}, 415);

  expect(await screen.findByText(/como XLSX ou CSV/)).toBeOnTheScreen();
});
