"""Reads PNCP's notices, items and files."""

import re
from urllib.parse import urlsplit

from certame.awards.records import Buyer
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader
from certame.ingestion.connectors.parsing import (
    calculate_total,
    format_number,
    is_challenge_title,
    parse_valid_records,
)
from certame.ingestion.errors import InvalidRecordError
from certame.ingestion.records import ItemRecord, ItemState, NoticeDetails, NoticeRecord
from certame.notices.agencies import format_agency_name, format_unit_name
from certame.notices.casing import format_name
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import ItemOutcome, SmallBusinessBenefit, SourceStatus
from certame.notices.portals import (
    CONTROL_NUMBER_PATTERN,
    PCP_DOMAIN,
    build_pncp_url,
    find_portal_name,
)
from certame.notices.schemas import Attachment

PCP_URL_PATTERN = re.compile(rf"{re.escape(PCP_DOMAIN)}/processos/.*-([0-9]{{5,9}})/?$", re.I)
# Some publishing systems put their name before the object: "[LICITANET] - ".
PORTAL_PREFIX_PATTERN = re.compile(r"^\[[^\]]{1,40}\] ?- ?")
INTERNAL_PORT_PATTERN = re.compile(r"(?<=pncp\.gov\.br):\d+")
STATUSES = {
    1: SourceStatus.PUBLISHED,
    2: SourceStatus.REVOKED,
    3: SourceStatus.ANNULLED,
    4: SourceStatus.SUSPENDED,
}
BENEFITS = {
    1: SmallBusinessBenefit.EXCLUSIVE,
    2: SmallBusinessBenefit.PARTIAL,
    3: SmallBusinessBenefit.PARTIAL,
}
# An agency withdraws one of these by sending 0, null or a placeholder date.
CLEARABLE_FIELDS = {
    "estimated_value": "valorTotalEstimado",
    "proposal_start": "dataAberturaProposta",
    "proposal_deadline": "dataEncerramentoProposta",
}
DIRECT_AWARD_INSTRUMENT_CODE = 3
CANCELLED_ITEM_STATUS_CODE = 3
ITEM_OUTCOMES = {2: ItemOutcome.AWARDED, 4: ItemOutcome.DESERTED, 5: ItemOutcome.FAILED}
HIGHEST_DISCOUNT_CRITERION_CODE = 2
# Any other catalog is an agency's own, whose codes mean nothing elsewhere.
FEDERAL_CATALOG_CODES = (None, "1")


def split_control_number(
    control_number: str, field_name: str = "numeroControlePNCP"
) -> tuple[str, int, int]:
    """Return the agency's CNPJ, the year and the sequence number."""
    match = CONTROL_NUMBER_PATTERN.fullmatch(control_number)
    if match is None:
        raise InvalidRecordError(
            f"{field_name}: expected a control number such as 11222333000181-1-000010/2027, "
            f"got {control_number!r}"
        )
    return match[1], int(match[3]), int(match[2])


def parse_control_number(fields: FieldReader, name: str = "numeroControlePNCP") -> str:
    control_number = (fields.read_text(name) or "").upper()
    split_control_number(control_number, name)
    return control_number


def parse_buyer(fields: FieldReader, cnpj: str | None) -> Buyer:
    unit = fields.read_object("unidadeOrgao")
    municipality = unit.read_text("municipioNome")
    municipality = municipality and format_name(municipality)
    if municipality and municipality.isupper():
        # format_name takes a single unknown word for an acronym.
        municipality = municipality.title()
    agency = fields.read_object("orgaoEntidade").read_text("razaoSocial")
    agency = agency and format_agency_name(agency, municipality)
    return Buyer(
        buyer_cnpj=cnpj,
        buyer_name=agency,
        buyer_unit_code=unit.read_text("codigoUnidade"),
        buyer_unit_name=format_unit_name(unit.read_text("nomeUnidade"), agency, municipality),
        uf=unit.read_uf("ufSigla"),
        municipality=municipality,
        municipality_code=unit.read_text("codigoIbge"),
    )


def parse_notice(payload: object) -> NoticeRecord:
    fields = FieldReader(payload)
    control_number = parse_control_number(fields)
    cnpj, year, _ = split_control_number(control_number)
    published_at = fields.require_instant("dataPublicacaoPncp")
    object_text = fields.read_text("objetoCompra", MAX_TEXT_LENGTH) or ""
    buyer = parse_buyer(fields, cnpj)
    modality_code = fields.read_integer("modalidadeId")
    instrument_code = fields.read_integer("tipoInstrumentoConvocatorioCodigo")
    legal_basis = fields.read_object("amparoLegal").read_text("nome")
    origin_url = fields.read_url("linkSistemaOrigem") or ""
    pcp_match = PCP_URL_PATTERN.search(origin_url)
    return NoticeRecord(
        id=control_number,
        source="pncp",
        published_at=published_at,
        # Unlike dataAtualizacao, the global timestamp also moves when an item or a file changes.
        source_updated_at=fields.read_instant("dataAtualizacaoGlobal")
        or fields.read_instant("dataAtualizacao")
        or published_at,
        source_status=STATUSES.get(fields.read_integer("situacaoCompraId") or 0),
        source_url=build_pncp_url(control_number),
        origin_url=origin_url or None,
        portal=find_portal_name(urlsplit(origin_url).hostname, fields.read_text("usuarioNome")),
        pcp_id=int(pcp_match[1]) if pcp_match else None,
        number=format_number(fields.read_text("numeroCompra"), year),
        object=PORTAL_PREFIX_PATTERN.sub("", object_text) or None,
        agency=buyer.buyer_name,
        agency_cnpj=cnpj,
        unit_name=buyer.buyer_unit_name,
        unit_code=buyer.buyer_unit_code,
        process_number=fields.read_text("processo"),
        uf=buyer.uf,
        municipality=buyer.municipality,
        municipality_code=buyer.municipality_code,
        modality=MODALITY_LABELS.get(modality_code or 0) or fields.read_text("modalidadeNome"),
        modality_code=modality_code,
        estimated_value=fields.read_amount("valorTotalEstimado"),
        proposal_start=fields.read_deadline("dataAberturaProposta", published_at),
        proposal_deadline=fields.read_deadline("dataEncerramentoProposta", published_at),
        is_price_registration=fields.read_boolean("srp"),
        is_direct_award=instrument_code == DIRECT_AWARD_INSTRUMENT_CODE
        if instrument_code
        else None,
        is_state_company="13.303" in legal_basis if legal_basis else None,
        has_result=bool(fields.read_amount("valorTotalHomologado"))
        or fields.read_boolean("existeResultado"),
        clearable_columns=fields.find_present_columns(CLEARABLE_FIELDS),
        is_versioned=True,
    )


def parse_item(payload: object) -> ItemRecord:
    fields = FieldReader(payload)
    quantity = fields.read_amount("quantidade")
    unit_value = fields.read_amount("valorUnitarioEstimado")
    status_code = fields.read_integer("situacaoCompraItem") or 0
    has_result = fields.read_boolean("temResultado")
    is_federal_catalog = fields.read_object("catalogo").read_code("id") in FEDERAL_CATALOG_CODES
    criterion_code = fields.read_integer("criterioJulgamentoId")
    return ItemRecord(
        number=fields.require_integer("numeroItem"),
        description=fields.read_text("descricao", MAX_TEXT_LENGTH) or "",
        quantity=quantity,
        unit=fields.read_text("unidadeMedida"),
        unit_value=unit_value,
        total_value=fields.read_amount("valorTotal") or calculate_total(quantity, unit_value),
        small_business_benefit=BENEFITS.get(fields.read_integer("tipoBeneficio") or 0),
        is_cancelled=status_code == CANCELLED_ITEM_STATUS_CODE,
        catalog_code=fields.read_code("catalogoCodigoItem") if is_federal_catalog else None,
        is_service={"M": False, "S": True}.get(fields.read_text("materialOuServico") or ""),
        is_highest_discount=criterion_code == HIGHEST_DISCOUNT_CRITERION_CODE,
        outcome=ITEM_OUTCOMES.get(status_code, ItemOutcome.AWARDED if has_result else None),
    )


def parse_stated_item(payload: object) -> tuple[ItemRecord, ItemState]:
    item, fields = parse_item(payload), FieldReader(payload)
    has_result = fields.read_boolean("temResultado")
    if has_result is None and fields.read_integer("situacaoCompraItem"):
        has_result = item.outcome is ItemOutcome.AWARDED
    version = f"{fields.read_text('dataAtualizacao')} {item.outcome} {has_result}"
    return item, ItemState(version, has_result)


def parse_file(payload: object) -> Attachment | None:
    """Return None for a file that the agency removed."""
    fields = FieldReader(payload)
    if fields.read_boolean("statusAtivo") is False:
        return None
    sequence = fields.require_integer("sequencialDocumento")
    document_type = fields.read_text("tipoDocumentoNome")
    url = fields.read_url("url") or fields.read_url("uri")
    return Attachment(
        id=str(sequence),
        title=fields.read_text("titulo") or document_type or str(sequence),
        type=document_type,
        # PNCP leaks the port of an internal server, which is unreachable from outside.
        url=url and INTERNAL_PORT_PATTERN.sub("", url),
        published_at=fields.read_instant("dataPublicacaoPncp"),
    )


def parse_details(
    item_payloads: list[object] | None, file_payloads: list[object] | None
) -> NoticeDetails:
    attachments = [file for file in parse_valid_records(file_payloads or [], parse_file) if file]
    stated_items = parse_valid_records(item_payloads or [], parse_stated_item)
    return NoticeDetails(
        items=None if item_payloads is None else [item for item, _ in stated_items],
        item_states={item.number: state for item, state in stated_items},
        attachments=None if file_payloads is None else attachments,
        challenge_titles=[file.title for file in attachments if is_challenge_title(file.title)],
    )
