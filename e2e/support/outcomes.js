import {buildPncpRecord, createCnpj} from './factories';
import {
  createAccount,
  publishNotices,
  publishResults,
  runJobs,
} from './serverDriver';

export const COMPETITOR = {
  niFornecedor: createCnpj(),
  nomeRazaoSocialFornecedor: 'Concorrente de Exemplo Ltda',
};
const ITEMS = ['Lousa de vidro 120 x 90 cm', 'Apagador magnético'].map(
  descricao => ({
    descricao,
    quantidade: 100,
    unidadeMedida: 'Unidade',
    valorUnitarioEstimado: 12,
  }),
);

/** A free organization that bid R$ 10 on both items of a tender. */
export async function createSubmittedBid() {
  const cnpj = createCnpj();
  const account = await createAccount({cnpj, tier: 'free'});
  const record = buildPncpRecord({
    objetoCompra: 'Aquisição de lousas',
    valorTotalEstimado: 2400,
    itens: ITEMS,
  });
  const noticeId = record.numeroControlePNCP;
  await publishNotices([record]);
  const {data: card} = await account.api.post('/opportunities', {
    notice_id: noticeId,
  });
  const path = `/opportunities/${card.id}`;
  for (const itemNumber of [1, 2]) {
    await account.api.put(`${path}/items/${itemNumber}`, {unit_price: '10.00'});
  }
  await account.api.post(`${path}/moves`, {to_stage: 'submitted'});

  /** Publishes one result for each item, in order, and raises the alerts. */
  async function publishItemResults(...results) {
    await publishResults(
      noticeId,
      results.map((result, index) => ({
        numeroItem: index + 1,
        valorUnitarioHomologado: 9,
        ...result,
      })),
    );
    await runJobs();
  }
  return {
    account,
    card,
    path,
    ownSupplier: {niFornecedor: cnpj},
    publishItemResults,
  };
}
