import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const BETIM = {code: '3106705', name: 'Betim', uf: 'MG'};

test('a radius is saved as the required region of a rule', async () => {
  apiMock.onGet('/rules').reply(200, buildPage([]));
  apiMock.onGet('/reference/municipalities').reply(200, buildPage([BETIM]));
  apiMock.onPost('/rules').reply(201, {});
  await renderScreen(RuleFormScreen);

  await pressButton('Distância');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Nome do município'),
    'bet',
  );
  await pressButton('Betim/MG');
  await pressButton('50 km');
  await pressButton('Salvar');

  await waitFor(() =>
    expect(getRequestBodies('post', '/rules')).toMatchObject([
      {
        origin_municipality: BETIM.code,
        radius_km: 50,
        is_region_required: true,
      },
    ]),
  );
});
