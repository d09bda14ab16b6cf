"""Compras.gov.br open data: a late copy of part of PNCP, which stays up when PNCP is down."""

from dataclasses import replace
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement

from certame.core.services import Services
from certame.ingestion.connectors import pncp_records
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader
from certame.ingestion.connectors.interface import Fetcher, ListQuery, RelativeWindow, SyncSchedule
from certame.ingestion.connectors.pages import PageFormat, RecordPage
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.models import FetchKind, ListKind
from certame.ingestion.portal_client import PortalClient
from certame.ingestion.records import ItemRecord, NoticeDetails, NoticeRecord
from certame.notices.models import Notice, SourceStatus
from certame.notices.portals import COMPRAS_GOV_NAME

LIST_PATH = "/modulo-contratacoes/1_consultarContratacoes_PNCP_14133"
ITEMS_PATH = "/modulo-contratacoes/2.1_consultarItensContratacoes_PNCP_14133_Id"
PAGE_SIZE = 500
PAGE_FORMAT = PageFormat(
    "resultado", "numeroControlePNCP", "totalRegistros", "totalPaginas", PAGE_SIZE
)
# Concorrência, pregão, dispensa and inexigibilidade. These codes are not PNCP's.
MODALITY_CODES = [3, 5, 6, 7]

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


class ComprasGovConnector:
    name = "compras_gov"
    # Notices appear here up to a month after their publication.
    schedule = SyncSchedule(
        poll_interval=timedelta(minutes=15),
        poll=RelativeWindow(ListKind.PUBLISHED, -2, 0),
        first_load=(RelativeWindow(ListKind.PUBLISHED, -35, -3),),
        nightly=RelativeWindow(ListKind.PUBLISHED, -35, -3),
    )

    def __init__(self, services: Services) -> None:
        self._client = PortalClient(
            services,
            api_name=self.name,
            base_url=services.settings.compras_gov_base_url,
            request_interval_seconds=services.settings.compras_gov_request_interval_seconds,
            retry_delay_seconds=services.settings.compras_gov_retry_delay_seconds,
            # The server reports some of its own faults as 400.
            transient_statuses=[HTTPStatus.BAD_REQUEST],
        )

    def list_modality_codes(self) -> list[int]:
        return MODALITY_CODES

    def fetch_page(self, query: ListQuery, page_number: int) -> RecordPage:
        payload = self._client.fetch_json(
            LIST_PATH,
            dataPublicacaoPncpInicial=query.start_date.isoformat(),
            # The final date is exclusive.
            dataPublicacaoPncpFinal=(query.end_date + timedelta(days=1)).isoformat(),
            codigoModalidade=query.modality_code,
            pagina=page_number,
            tamanhoPagina=PAGE_SIZE,
        )
        return PAGE_FORMAT.parse_page(payload, parse_notice)

    def build_notice_condition(self) -> ColumnElement[bool]:
        return Notice.source == self.name

    def get_fetchers(self) -> dict[FetchKind, Fetcher]:
        return {FetchKind.DETAILS: self.fetch_details}

    def fetch_details(self, notice: Notice) -> NoticeDetails:
        if notice.source != self.name:
            # PNCP has supplied the notice since it was queued, and its items are more current.
            return NoticeDetails()
        payload = self._client.fetch_json(
            ITEMS_PATH, tipo="numeroControlePNCPCompra", codigo=notice.id
        )
        entries, _, _ = PAGE_FORMAT.read_entries(payload)
        versions = sorted(
            parse_valid_records(entries, parse_item_version), key=lambda pair: pair[0]
        )
        return NoticeDetails(items=list({item.number: item for _, item in versions}.values()))
