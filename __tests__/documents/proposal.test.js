import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {enqueueMutation} from '../../src/offline/mutationQueue';
import GeneratedFileScreen from '../../src/screens/documents/GeneratedFileScreen';
import ProposalSection from '../../src/screens/documents/ProposalSection';
import {
  apiMock,
  createTestServices,
  deferResponse,
  getRequestBodies,
  renderScreen,
} from '../support';
import {
  buildOverview,
  buildVersion,
  CARD_PATH,
  PARAMS,
  pressButton,
} from './fixtures';

function renderSection(overrides, options) {
  apiMock
    .onGet(`${CARD_PATH}/proposal/overview`)
    .reply(200, buildOverview(overrides));
  return renderScreen(<ProposalSection opportunityId="card-1" />, options);
}

describe('the proposal', () => {
  test('without a priced item, the next step is named', async () => {
    await renderSection({versions: []});

    expect(
      await screen.findByText('Dê preço a um item para gerar a proposta'),
    ).toBeOnTheScreen();
  });

  test('the missing parts of the profile are named', async () => {
    await renderSection({
      missing_profile_sections: ['address', 'bank_account'],
    });

    expect(
      await screen.findByText('Falta informar: endereço, conta bancária'),
    ).toBeOnTheScreen();
  });

  test('after a final bid, the adjusted version is preselected', async () => {
    const adjusted = buildVersion({
      prices: 'adjusted',
      file_stem: 'readequada',
    });
    const {navigate} = await renderSection({
      versions: [buildVersion(), adjusted],
    });

    await pressButton(/Proposta readequada/);
    await pressButton('Gerar Excel');

    expect(navigate).toHaveBeenCalledWith('GeneratedFile', {
      ...PARAMS,
      kind: 'proposal',
      params: {format: 'xlsx', prices: 'adjusted', anonymous: false},
      fileName: 'readequada.xlsx',
    });
  });

  async function selectAnonymousVersion() {
    const {navigate} = await renderSection({
      versions: [buildVersion({own_brand_item_count: 2})],
    });
    await pressButton(/Proposta de preços/);
    await userEvent.press(
      screen.getByRole('radio', {name: 'Inicial, sem identificação'}),
    );
    return {navigate};
  }

  test('the anonymous version reports replaced brands', async () => {
    await selectAnonymousVersion();

    expect(
      screen.getByText(/Em 2 itens, a marca ou o modelo/),
    ).toBeOnTheScreen();
  });

  test('the anonymous version has its own file name', async () => {
    const {navigate} = await selectAnonymousVersion();

    await pressButton('Gerar PDF');

    expect(navigate.mock.lastCall[1]).toMatchObject({
      params: {anonymous: true},
      fileName: 'proposta-sem-identificacao-10-2027.pdf',
    });
  });

  test('nothing is generated while an edit of the sheet is unsent', async () => {
    await renderSection();
    await pressButton(/Proposta de preços/);

    await act(() => enqueueMutation({kind: 'priceSheet', payload: PARAMS}));

    expect(screen.getByText(/ainda não foram enviadas/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Gerar PDF'})).toBeDisabled();
  });

  test('an incomplete lot is named before generating', async () => {
    await renderSection({versions: [buildVersion({incomplete_lots: ['2']})]});

    await pressButton(/Proposta de preços/);

    expect(screen.getByText(/O lote 2 tem itens sem preço/)).toBeOnTheScreen();
  });
});

describe('the terms', () => {
  async function typeValidity(text) {
    await pressButton(/Condições da proposta/);
    fireEvent.changeText(screen.getByLabelText('Validade, em dias'), text);
  }

  test('only the changed term is sent', async () => {
    const path = `${CARD_PATH}/proposal/terms`;
    apiMock
      .onPatch(path)
      .reply(200, {...buildOverview().terms, validity_days: 120});
    await renderSection();

    await typeValidity('120');
    deferResponse(`${CARD_PATH}/proposal/overview`);
    await pressButton('Salvar');

    expect(await screen.findByText(/Validade de 120 dias/)).toBeOnTheScreen();
    expect(getRequestBodies('patch', path)).toEqual([
      {validity_days: 120, previous: {validity_days: 90}},
    ]);
  });

  test("a validity shorter than the tender's gets a warning", async () => {
    await renderSection();

    await typeValidity('60');

    expect(await screen.findByText(/O edital exige 90 dias/)).toBeOnTheScreen();
  });

  test('a viewer cannot edit them', async () => {
    await renderSection({}, {role: 'viewer'});

    expect(await screen.findByText(/Validade de 90 dias/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Condições da proposta/}),
    ).toBeNull();
  });
});

describe('a generated file', () => {
  const params = {
    ...PARAMS,
    kind: 'proposal',
    params: {format: 'pdf', anonymous: true},
    fileName: 'proposta.pdf',
  };

  test('is requested with its options, and shown', async () => {
    const {services} = await renderScreen(GeneratedFileScreen, {params});

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    expect(services.files.download.mock.lastCall[0].url).toMatch(
      `${CARD_PATH}/proposal?format=pdf&anonymous=true`,
    );
  });

  test.each([
    ['Salvar', 'savedFiles'],
    ['Compartilhar', 'sharedItems'],
  ])('%s hands it to the system', async (label, listName) => {
    const {services} = await renderScreen(GeneratedFileScreen, {params});

    await pressButton(label);

    await waitFor(() =>
      expect(services.device.getState()[listName]).toMatchObject([
        {name: 'proposta.pdf'},
      ]),
    );
  });

  test("the server's refusal is explained", async () => {
    const services = createTestServices();
    services.files.download.mockResolvedValue({
      status: 409,
      body: '{"code": "no_priced_item"}',
    });

    await renderScreen(GeneratedFileScreen, {params, services});

    expect(await screen.findByText(/Nenhum item tem preço/)).toBeOnTheScreen();
  });
});
