import {buildPncpRecord} from './factories';
import {getButton} from './locators';

function buildItem(descricao, unidadeMedida, quantidade, estimate) {
  return {
    descricao,
    unidadeMedida,
    quantidade,
    valorUnitarioEstimado: estimate,
    valorTotal: quantidade * estimate,
  };
}

// The seed's history has the first three products. An estimate of 0 is secret.
const ITEMS = [
  buildItem(
    'Papel toalha interfolhado, 2 dobras, 100% celulose virgem, pacote com 1.000 folhas',
    'Pacote',
    1200,
    16.4,
  ),
  buildItem(
    'Detergente líquido neutro, biodegradável, frasco de 500 ml',
    'Frasco',
    3000,
    0,
  ),
  buildItem(
    'Água sanitária, cloro ativo de 2% a 2,5%, galão de 5 litros',
    'Galão',
    400,
    12.9,
  ),
  buildItem('Hidrômetro ultrassônico flangeado DN 50', 'Unidade', 2, 0),
];

/** Publishes a notice whose item 1 has an estimate, item 2 has none and item 4 has no history. */
export async function publishPricedTender(server) {
  const record = buildPncpRecord({
    itens: ITEMS.map((item, index) => ({...item, numeroItem: index + 1})),
  });
  await server.publishNotices([record]);
  await server.runJobs();
  return record.numeroControlePNCP;
}

/** The first seeded supplier or buyer for `q`. `path` is `/suppliers` or `/buyers`. */
export async function findParty(account, path, q) {
  const {data} = await account.api.get(path, {params: {q}});
  const {cnpj, name} = data.items[0];
  return {cnpj, name};
}

/** Sets up a new user's first organization through the app. */
export async function submitOrganization(page, {cnpj, name}) {
  await page.getByRole('textbox', {name: 'Razão social'}).fill(name);
  await page.getByRole('textbox', {name: 'CNPJ'}).fill(cnpj);
  await getButton(page, 'Porte').click();
  await page.getByRole('radio', {name: 'Pequeno porte (EPP)'}).click();
  await getButton(page, 'Continuar').click();
}
