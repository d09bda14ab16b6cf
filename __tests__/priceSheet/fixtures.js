import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {projectSheet} from '../../src/offline/sheetProjection';
import {calculateSheet} from '../../src/utils/pricing/sheetCalculation';
import {buildCard, stubBoard} from '../board/fixtures';
import {apiMock, getRequestBodies} from '../support';
import {renderApp} from '../support/renderApp';

const SHEET_PATH = '/opportunities/card-1/sheet';
export const EDITS_PATH = `${SHEET_PATH}/edits`;

export const COSTED_LINE = {
  item_number: 1,
  description: 'Papel sulfite A4',
  quantity: '10',
  estimated_unit_price: '130.00',
  unit_cost: '80.00',
  unit_freight: '5.00',
  tax_percent: '8',
  margin_percent: '15',
};

export function buildSheet({lines = [], lots = [], settings} = {}) {
  return calculateSheet({
    opportunity_id: 'card-1',
    is_started: true,
    next_item_number: lines.length + 1,
    settings: {
      criterion: 'lowest_price',
      price_decimals: null,
      is_engineering: false,
      ...settings,
    },
    defaults: {tax_percent: null, margin_percent: null},
    lots,
    lines: lines.map(line => ({
      description: `Produto ${line.item_number}`,
      unit: 'cx',
      brand: '',
      model: '',
      ...line,
    })),
  });
}

/** Stubs a card and its sheet, which stores the edits that it gets. */
function stubSheet(values, card) {
  let sheet = buildSheet(values);
  stubBoard([card]);
  apiMock.onGet(SHEET_PATH).reply(() => [200, sheet]);
  apiMock.onPost(EDITS_PATH).reply(({data}) => {
    const projected = projectSheet(sheet, [{edit: JSON.parse(data)}]);
    const lines = projected.lines.map(({isPending, ...line}) => line);
    sheet = {...projected, lines};
    return [200, {...sheet, bid_value: null, awarded_value: null}];
  });
}

/** Starts the app on `route`, and waits for `readyText`. */
export async function openSheet(
  values,
  {route = 'OpportunityDetail', params, card, readyText, ...options} = {},
) {
  stubSheet(values, buildCard(card));
  const {services} = await renderApp({
    route,
    params: {opportunityId: 'card-1', tab: 'items', ...params},
    ...options,
  });
  await screen.findAllByText(readyText ?? /^Item 1/);
  return {
    setOnline: isOnline =>
      act(async () => services.device.setState({isOnline})),
  };
}

export function openEditor(values, options) {
  const params = {itemNumber: 1};
  return openSheet(values, {
    route: 'PriceSheetLine',
    params,
    readyText: 'Custo unitário',
    ...options,
  });
}

export async function typeValue(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function waitForEdits(expectedEdits) {
  return waitFor(() =>
    expect(getRequestBodies('post', EDITS_PATH)).toMatchObject(expectedEdits),
  );
}
