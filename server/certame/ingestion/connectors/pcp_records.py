"""Reads the processes, items and documents of Portal de Compras Públicas."""

import re
from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from hashlib import sha256
from typing import TypeVar

from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.text import fold_accents
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader, round_amount
from certame.ingestion.connectors.parsing import (
    calculate_total,
    format_number,
    is_challenge_title,
    parse_valid_records,
)
from certame.ingestion.records import ItemRecord, NoticeRecord
from certame.notices.agencies import format_agency_name, format_unit_name
from certame.notices.casing import format_name
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import ItemOutcome, Notice, SmallBusinessBenefit, SourceStatus
from certame.notices.portals import PCP_DOMAIN, PCP_NAME
from certame.notices.schemas import Attachment
from certame.notices.statuses import REVOKING_STATUSES
from certame.reference.municipalities import Municipality, get_municipality, parse_municipality_code

ValueT = TypeVar("ValueT")

PROCESS_URL_PREFIX = f"https://www.{PCP_DOMAIN}/processos"
PROCESS_PATH_PATTERN = re.compile(r"(/[^/?#.\\][^/?#\\]*)+")
# The portal documents none of its codes, so these match its labels. The first match wins.
STATUSES_BY_PATTERN = {
    "suspens": SourceStatus.SUSPENDED,
    "revogad|cancelad": SourceStatus.REVOKED,
    "anulad": SourceStatus.ANNULLED,
    "finalizad|encerrad|desert|fracassad|sessao.*iniciada": SourceStatus.CLOSED,
    ".": SourceStatus.PUBLISHED,
}
MODALITY_CODES_BY_PATTERN = {
    "pregao.*presencial": 7,
    "pregao": 6,
    "concorrencia.*presencial": 5,
    "concorrencia": 4,
    "dispensa": 8,
    "inexigibilidade": 9,
    "credenciamento": 12,
    "chamada publica": 15,
    "leilao": 1,
}
CLEARABLE_FIELDS = {
    "proposal_start": "dataHoraInicioPropostas",
    "proposal_deadline": "dataHoraFinalPropostas",
}
BENEFITS_BY_PATTERN = {
    "exclusiv": SmallBusinessBenefit.EXCLUSIVE,
    "cota reservada": SmallBusinessBenefit.PARTIAL,
}
OUTCOMES_BY_PATTERN = {"desert": ItemOutcome.DESERTED, "fracassad": ItemOutcome.FAILED}


def parse_notice(payload: object) -> NoticeRecord:
    """Read a list entry. It has no value, CNPJ or control number, and a truncated object."""
    fields = FieldReader(payload)
    pcp_id = fields.require_integer("codigoLicitacao")
    published_at = fields.require_instant("dataHoraPublicacao")
    path = fields.read_text("urlReferencia", MAX_TEXT_LENGTH) or ""
    if not PROCESS_PATH_PATTERN.fullmatch(path):
        raise fields.create_error("urlReferencia", "an absolute path")
    unit = fields.read_object("unidadeCompradora")
    uf, city = unit.read_uf("uf"), unit.read_text("cidade")
    municipality = _find_municipality(city, uf)
    city = municipality.name if municipality else city and format_name(city)
    agency = fields.read_text("razaoSocial")
    agency = agency and format_agency_name(agency, city)
    modality_code, modality = _parse_modality(fields.read_object("tipoLicitacao"))
    is_exclusive = fields.read_boolean("isExclusivoME")
    return NoticeRecord(
        id=f"pcp-{pcp_id}",
        source="pcp",
        pcp_id=pcp_id,
        published_at=published_at,
        source_status=_match_label(fields, "statusProcessoPublico", STATUSES_BY_PATTERN),
        source_url=PROCESS_URL_PREFIX + path,
        portal=PCP_NAME,
        number=format_number(fields.read_text("numero"), published_at.year),
        object=fields.read_text("resumo", MAX_TEXT_LENGTH),
        agency=agency,
        unit_name=format_unit_name(unit.read_text("nomeUnidadeCompradora"), agency, city),
        uf=uf,
        municipality=city,
        municipality_code=municipality.code if municipality else None,
        modality=modality,
        modality_code=modality_code,
        proposal_start=fields.read_deadline("dataHoraInicioPropostas", published_at),
        proposal_deadline=fields.read_deadline("dataHoraFinalPropostas", published_at),
        small_business_benefit=SmallBusinessBenefit.EXCLUSIVE if is_exclusive else None,
        clearable_columns=fields.find_present_columns(CLEARABLE_FIELDS),
        is_object_truncated=True,
    )


def parse_detail(fields: FieldReader, notice: Notice, items: list[ItemRecord]) -> NoticeRecord:
    """Read what the list lacks. Two sources for the deadline could raise an event at each poll."""
    status = _match_label(fields, "statusProcesso", STATUSES_BY_PATTERN)
    active_items = [item for item in items if not item.is_cancelled]
    totals = [item.total_value for item in active_items if item.total_value]
    is_priced = len(totals) == len(active_items)
    return NoticeRecord(
        id=notice.id,
        source="pcp",
        published_at=notice.published_at,
        source_status=status if status in REVOKING_STATUSES else None,
        object=fields.read_text("resumo", MAX_TEXT_LENGTH),
        process_number=fields.read_text("numeroProcesso"),
        estimated_value=round_amount(sum(totals, Decimal())) if is_priced else None,
        is_state_company=fields.read_boolean("leiDasEstatais13303"),
        clearable_columns=frozenset(["estimated_value"] if items else []),
    )


def parse_item(payload: object) -> ItemRecord:
    fields = FieldReader(payload)
    quantity, unit_value = fields.read_amount("quantidade"), fields.read_amount("valorReferencia")
    return ItemRecord(
        number=fields.require_integer("codigo"),
        description=fields.read_text("descricao", MAX_TEXT_LENGTH) or "",
        quantity=quantity,
        unit=fields.read_text("unidade"),
        unit_value=unit_value,
        total_value=calculate_total(quantity, unit_value),
        small_business_benefit=_match_label(fields, "participacao", BENEFITS_BY_PATTERN),
        is_cancelled=_match_label(fields, "situacao", STATUSES_BY_PATTERN) in REVOKING_STATUSES,
        is_highest_discount="desconto" in fold_accents(fields.read_text("tipoJulgamento") or ""),
        outcome=_match_label(fields, "situacao", OUTCOMES_BY_PATTERN),
    )


def parse_lot(payload: object, lot_number: int) -> list[ItemRecord]:
    items = parse_valid_records(FieldReader(payload).read_list("itens") or [], parse_item)
    return [replace(item, lot_number=lot_number) for item in items]


def parse_document(payload: object) -> tuple[Attachment, bool]:
    """Return the document and whether it is about a challenge. A generated report has no URL."""
    fields = FieldReader(payload)
    title = fields.read_text("nome") or fields.read_text("tipo") or ""
    url = fields.read_url("url")
    attachment = Attachment(
        id=sha256(f"{url} {title}".encode()).hexdigest()[:16],
        title=title,
        type=fields.read_text("tipo"),
        url=url,
        published_at=_parse_document_time(fields.read_text("dataHora") or ""),
    )
    return attachment, is_challenge_title(f"{title} {fields.read_text('parametros')}")


def _parse_document_time(text: str) -> datetime | None:
    try:
        return datetime.strptime(text[:16], "%d/%m/%Y-%H:%M").replace(tzinfo=BRASILIA_TIMEZONE)
    except ValueError:
        return None


def _parse_modality(fields: FieldReader) -> tuple[int | None, str | None]:
    names = ("modalidadeLicitacao", "tipoLicitacao", "tipoRealizacao")
    description = " ".join(fields.read_text(name) or "" for name in names)
    code = _match_text(description, MODALITY_CODES_BY_PATTERN)
    return code, MODALITY_LABELS[code] if code else fields.read_text("tipoLicitacao")


def _match_label(fields: FieldReader, name: str, values: Mapping[str, ValueT]) -> ValueT | None:
    return _match_text(fields.read_object(name).read_text("descricao") or "", values)


def _match_text(text: str, values_by_pattern: Mapping[str, ValueT]) -> ValueT | None:
    for pattern, value in values_by_pattern.items():
        if re.search(pattern, fold_accents(text)):
            return value
    return None


def _find_municipality(city: str | None, uf: str | None) -> Municipality | None:
    try:
        return get_municipality(parse_municipality_code(f"{city}/{uf}"))
    except ValueError:
        return None
