"""Reads the notices and items of Compras.gov.br."""

from dataclasses import replace

from certame.ingestion.connectors import pncp_records
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader
from certame.ingestion.records import ItemRecord, NoticeRecord
from certame.notices.models import SourceStatus
from certame.notices.portals import COMPRAS_GOV_NAME

# A record is PNCP's, flattened and with some fields renamed. Each key is PNCP's name.
NOTICE_FIELD_NAMES = {
    "modalidadeId": "modalidadeIdPncp",
    "situacaoCompraId": "situacaoCompraIdPncp",
    "tipoInstrumentoConvocatorioCodigo": "tipoInstrumentoConvocatorioCodigoPncp",
    "dataAberturaProposta": "dataAberturaPropostaPncp",
    "dataEncerramentoProposta": "dataEncerramentoPropostaPncp",
    "dataAtualizacao": "dataAtualizacaoPncp",
}
NESTED_FIELD_NAMES = {
    "orgaoEntidade": {"razaoSocial": "orgaoEntidadeRazaoSocial"},
    "amparoLegal": {"nome": "amparoLegalNome"},
    "unidadeOrgao": {
        "nomeUnidade": "unidadeOrgaoNomeUnidade",
        "codigoUnidade": "unidadeOrgaoCodigoUnidade",
        "ufSigla": "unidadeOrgaoUfSigla",
        "municipioNome": "unidadeOrgaoMunicipioNome",
        "codigoIbge": "unidadeOrgaoCodigoIbge",
    },
}
ITEM_FIELD_NAMES = {
    "numeroItem": "numeroItemPncp",
    "descricao": "descricaoResumida",
    "catalogoCodigoItem": "codItemCatalogo",
    "criterioJulgamentoId": "criterioJulgamentoIdPncp",
}


def convert_notice(fields: FieldReader) -> dict[str, object]:
    """Return the record in PNCP's format."""
    nested_objects = {
        name: fields.alias_fields(names) for name, names in NESTED_FIELD_NAMES.items()
    }
    return fields.alias_fields(NOTICE_FIELD_NAMES) | nested_objects


def parse_notice(payload: object) -> NoticeRecord:
    fields = FieldReader(payload)
    record = pncp_records.parse_notice(convert_notice(fields))
    is_deleted = fields.read_boolean("contratacaoExcluida")
    return replace(
        record,
        source="compras_gov",
        portal=COMPRAS_GOV_NAME,
        # Its timestamp covers only the header of PNCP's record.
        is_versioned=False,
        original_source="pncp",
        source_status=SourceStatus.WITHDRAWN if is_deleted else record.source_status,
    )


def parse_item(payload: object) -> ItemRecord:
    fields = FieldReader(payload)
    item = pncp_records.parse_item(fields.alias_fields(ITEM_FIELD_NAMES))
    return replace(
        item,
        description=fields.read_text("descricaodetalhada", MAX_TEXT_LENGTH) or item.description,
        lot_number=fields.read_integer("numeroGrupo") or None,
    )


def parse_item_version(payload: object) -> tuple[str, ItemRecord]:
    """Return the item and its update time, because a response holds several versions of it."""
    return FieldReader(payload).read_text("dataAtualizacaoPncp") or "", parse_item(payload)
