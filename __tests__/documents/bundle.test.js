import {screen, waitFor} from '@testing-library/react-native';
import BundleScreen from '../../src/screens/documents/BundleScreen';
import {apiMock, renderScreen} from '../support';
import {CARD_PATH, PARAMS, pressButton} from './fixtures';

const SAVE_LABEL = 'Salvar ZIP com pendências';
const BUNDLE = {
  lines: [
    {
      id: 'fgts',
      requirement: 'fgts',
      state: 'valid',
      is_pending: false,
      file_name: '01-fgts.pdf',
    },
    {
      id: 'line-1',
      requirement: 'other',
      name: 'Carta do fabricante',
      state: 'missing',
      is_pending: true,
      file_name: null,
    },
  ],
  file_count: 1,
  size_bytes: 2048,
  file_stem: 'habilitacao-10-2027',
  download_count: 1,
  downloads: [
    {
      id: 1,
      user_name: 'André Nogueira',
      file_names: ['01-fgts.pdf'],
      downloaded_at: '2027-01-11T12:00:00Z',
    },
  ],
};

function renderBundle(options) {
  apiMock.onGet(`${CARD_PATH}/bundle`).reply(200, BUNDLE);
  return renderScreen(BundleScreen, {params: PARAMS, ...options});
}

test('what is missing is named before anything is downloaded', async () => {
  const {services} = await renderBundle();

  expect(await screen.findByText('Carta do fabricante')).toBeOnTheScreen();
  expect(screen.getByText('Não vai no ZIP')).toBeOnTheScreen();
  expect(services.files.download).not.toHaveBeenCalled();
});

test('the ZIP goes to the save dialog, and never to the share sheet', async () => {
  const {services} = await renderBundle();

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Arquivo salvo.')).toBeOnTheScreen();
  expect(services.device.getState()).toMatchObject({
    savedFiles: [{name: 'habilitacao-10-2027.zip'}],
    sharedItems: [],
  });
});

test.each(['success', 'cancel', 'failure'])(
  "the app's copy is deleted after %s",
  async saveOutcome => {
    const {services} = await renderBundle({device: {saveOutcome}});

    await pressButton(SAVE_LABEL);

    await waitFor(() => expect(services.files.delete).toHaveBeenCalledTimes(1));
  },
);

test('a failed save is reported', async () => {
  await renderBundle({device: {saveOutcome: 'failure'}});

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText(/Não foi possível salvar/)).toBeOnTheScreen();
});

test('a viewer sees the log, and cannot save', async () => {
  await renderBundle({role: 'viewer'});

  expect(await screen.findByText('André Nogueira')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Salvar/})).toBeNull();
});
