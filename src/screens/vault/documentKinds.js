/** A kind is a document's subtype, or its type when it has none. */
const TYPES_BY_KIND = {
  federal: 'tax_certificate',
  state: 'tax_certificate',
  municipal: 'tax_certificate',
  fgts: 'labor_certificate',
  cndt: 'labor_certificate',
  bankruptcy: 'other',
  attestation: 'attestation',
  articles_of_association: 'other',
  balance_sheet: 'other',
  federal_registry: 'federal_registry',
  registration_certificate: 'registration_certificate',
  simplified_certificate: 'other',
  operating_permit: 'other',
  sanitary_license: 'other',
  anvisa_authorization: 'other',
  anvisa_registration: 'other',
  technical_lead: 'other',
  council_registration: 'other',
  technical_record: 'other',
  environmental_license: 'other',
  fuel_authorization: 'other',
  product_certification: 'other',
  animal_inspection: 'other',
  fire_certificate: 'other',
  tax_certificate: 'tax_certificate',
  labor_certificate: 'labor_certificate',
  other: 'other',
};
const ICONS_BY_KIND = {
  attestation: 'ribbon-outline',
  articles_of_association: 'business-outline',
  balance_sheet: 'bar-chart-outline',
  federal_registry: 'id-card-outline',
  registration_certificate: 'id-card-outline',
};

const DOCUMENT_KINDS = Object.keys(TYPES_BY_KIND);

/** Where the nationwide certificates are issued. */
export const ISSUER_URLS = {
  federal: 'https://servicos.receitafederal.gov.br/servico/certidoes/',
  fgts: 'https://consulta-crf.caixa.gov.br/consultacrf/pages/consultaEmpregador.jsf',
  cndt: 'https://cndt-certidao.tst.jus.br/',
};

export function getKind({type, subtype}) {
  return subtype ?? type ?? null;
}

export function splitKind(kind) {
  const type = TYPES_BY_KIND[kind];
  return {type, subtype: type === kind ? null : kind};
}

export function getKindIcon(kind) {
  return ICONS_BY_KIND[kind] ?? 'document-text-outline';
}

export function isCertificate(kind) {
  return (
    ['bankruptcy', 'simplified_certificate'].includes(kind) ||
    ['tax_certificate', 'labor_certificate'].includes(TYPES_BY_KIND[kind])
  );
}

export function buildKindOptions(t) {
  return DOCUMENT_KINDS.map(kind => ({
    value: kind,
    label: t(`vault:kinds.${kind}`),
  }));
}
