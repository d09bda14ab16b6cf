import {fireEventAsync, screen} from '@testing-library/react-native';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const TRADES = [
  {
    id: 'tires',
    name: 'Pneus e câmaras',
    examples: ['pneu', 'câmara de ar'],
    cnae: {code: '4530705', name: 'Varejo de pneumáticos'},
  },
  {
    id: 'batteries',
    name: 'Baterias automotivas',
    examples: ['bateria'],
    cnae: {code: '4530703', name: 'Varejo de peças'},
  },
];
const PREVIEW = {
  feed_count: 1284,
  alert_count: 2,
  examples: [],
  near_miss_count: 0,
  near_misses: [],
  excluded_count: 0,
  excluded_examples: [],
  keyword_join: null,
};

function buildDraft({text = '', keywords = [], trade_ids = [], cnae_codes}) {
  const typedText = [text, ...keywords].join();
  const trades = TRADES.filter(
    ({id, examples, cnae}) =>
      trade_ids.includes(id) ||
      cnae_codes.includes(cnae.code) ||
      typedText.includes(examples[0]),
  );
  const unknownWords = text && trades.length === 0 ? [text] : [];
  return {
    trades,
    cnae_details: trades.map(trade => trade.cnae),
    words: [...unknownWords, ...trades.flatMap(trade => trade.examples)],
    unknown_words: unknownWords,
    excluded_keywords: [],
  };
}

export async function renderForm({rules = [], preview, ...options} = {}) {
  apiMock.onGet('/rules').reply(200, buildPage(rules));
  apiMock.onGet('/trades').reply(200, buildPage(TRADES));
  apiMock.onPost('/rules').reply(201, {});
  apiMock.onPatch('/rules/rule-1').reply(200, {});
  apiMock.onPost('/rules/preview').reply(200, {...PREVIEW, ...preview});
  apiMock
    .onPost('/rules/draft')
    .reply(({data}) => [200, buildDraft(JSON.parse(data))]);
  return renderScreen(RuleFormScreen, options);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function typeOffer(text) {
  return typeText('O que você vende?', text);
}

export async function saveRule(method = 'post', path = '/rules') {
  await pressButton('Salvar');
  await screen.findByText('Regra salva.');
  return getRequestBodies(method, path)[0];
}
