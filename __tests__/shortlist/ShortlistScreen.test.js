import {screen} from '@testing-library/react-native';
import ShortlistScreen from '../../src/screens/shortlist/ShortlistScreen';
import {
  startShortlist,
  useShortlistStore,
} from '../../src/stores/shortlistStore';
import {createTestServices, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const params = {
  noticeIds: ['a-1', 'b-2'],
  message: 'A&B',
  fileName: 'lista.pdf',
};

test('the tenders and the message are in the body, not in the URL', async () => {
  const {services} = await renderScreen(ShortlistScreen, {params});

  await screen.findByText('Compartilhar');

  expect(services.files.download.mock.lastCall[0]).toMatchObject({
    method: 'POST',
    url: expect.stringMatching(/\/shortlist$/),
    headers: {'Content-Type': 'application/json'},
    body: '{"notice_ids":["a-1","b-2"],"message":"A&B"}',
  });
});

test('finishing ends the selection', async () => {
  await renderScreen(ShortlistScreen, {params});
  startShortlist();

  await pressButton('Concluir');

  expect(useShortlistStore.getState().isSelecting).toBe(false);
});

test('a refusal is shown with no file to share', async () => {
  const services = createTestServices();
  const body = JSON.stringify({code: 'notice_not_found'});
  services.files.download.mockResolvedValue({status: 404, body});

  await renderScreen(ShortlistScreen, {params, services});

  expect(
    await screen.findByText(/Não encontramos esta licitação/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Compartilhar')).not.toBeOnTheScreen();
});
