import {generateCnpj} from '@brazilian-utils/brazilian-utils/generate-cnpj';
import moment from 'moment-timezone';
import {randomUUID} from 'node:crypto';

// Records with the same number, value and subject would be joined into one tender.
let lastPurchaseNumber = 200;

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function createCnpj() {
  return generateCnpj();
}

/** An instant relative to now, as PNCP writes it: Brasília time with no offset. */
export function formatPncpTime(offset = {}) {
  return moment()
    .tz('America/Sao_Paulo')
    .add(offset)
    .format('YYYY-MM-DDTHH:mm:ss');
}

/** A new open notice as PNCP publishes it. `overrides` use PNCP's field names. */
export function buildPncpRecord({
  orgaoEntidade,
  unidadeOrgao,
  ...overrides
} = {}) {
  const cnpj = createCnpj();
  const year = moment().year();
  const publishedAt = formatPncpTime({minutes: -5});
  lastPurchaseNumber += 1;
  return {
    numeroControlePNCP: `${cnpj}-1-000010/${year}`,
    numeroCompra: String(lastPurchaseNumber),
    processo: `10/${year}`,
    objetoCompra: 'Aquisição de material de limpeza para as escolas municipais',
    orgaoEntidade: {
      cnpj,
      razaoSocial: 'MUNICIPIO DE BOTUCATU',
      ...orgaoEntidade,
    },
    unidadeOrgao: {
      nomeUnidade: 'SECRETARIA MUNICIPAL DE EDUCACAO',
      ufSigla: 'SP',
      municipioNome: 'Botucatu',
      codigoIbge: '3507506',
      ...unidadeOrgao,
    },
    amparoLegal: {codigo: 1, nome: 'Lei 14.133/2021, Art. 28, I'},
    valorTotalEstimado: 486300,
    dataPublicacaoPncp: publishedAt,
    dataAberturaProposta: publishedAt,
    dataEncerramentoProposta: formatPncpTime({days: 12}),
    usuarioNome: 'Compras.gov.br',
    ...overrides,
  };
}

/** A newer version of `record`, such as `{situacaoCompraId: 2}` for revoked. */
export function revisePncpRecord(record, changes) {
  return {...record, ...changes};
}
