import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useQueueStore} from '../../src/offline/mutationQueue';
import {apiMock, getRequestBodies} from '../support';
import {pressControl} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {buildCard, stubBoard, TITLE} from './fixtures';

const ANNOTATIONS_PATH = '/notices/notice-1/annotations';

/** Writes a note offline, on a card whose notice was never opened. */
async function writeOfflineNote() {
  stubBoard([buildCard()]);
  const {services} = await renderApp({
    route: 'OpportunityDetail',
    params: {opportunityId: 'card-1'},
  });
  await screen.findByText(TITLE);
  await act(async () => services.device.setState({isOnline: false}));
  await pressControl('Notas', 'tab');
  await pressControl(/Escrever nota/);
  fireEvent.changeText(await screen.findByLabelText('Nota'), 'Exige amostra.');
  await pressControl('Salvar nota');
  await screen.findByText('Aguardando envio');
  return services;
}

test('a note written offline shows on its card', async () => {
  await writeOfflineNote();

  expect(screen.getByText('Exige amostra.')).toBeOnTheScreen();
});

test('a note written offline is sent with its time of writing', async () => {
  apiMock.onPost(ANNOTATIONS_PATH).reply(201, {});
  const services = await writeOfflineNote();
  const [{createdAt}] = useQueueStore.getState().entries;

  await act(async () => services.device.setState({isOnline: true}));

  await waitFor(() =>
    expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
      {body: 'Exige amostra.', acted_at: createdAt},
    ]),
  );
});
