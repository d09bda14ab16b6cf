import {buildPncpRecord} from './factories';

export async function openSearch(app, account) {
  await app.open(account);
  await app.navigate('Home', {screen: 'Search'});
}

export async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

/** A tender of a hospital, whose agency has many other units. */
export function buildHospitalRecord(overrides) {
  return buildPncpRecord({
    objetoCompra: 'Serviços de dedetização e desratização das enfermarias',
    orgaoEntidade: {razaoSocial: 'EMPRESA BRASILEIRA DE SERVICOS HOSPITALARES'},
    unidadeOrgao: {
      nomeUnidade: 'HOSPITAL UNIVERSITARIO GRANDE DOURADOS',
      ufSigla: 'MS',
      municipioNome: 'Dourados',
      codigoIbge: '5003702',
    },
    ...overrides,
  });
}
