"""Reads PNCP's contracts and price registers."""

import re
from datetime import datetime

from certame.awards.models import ContractKind
from certame.awards.records import ContractRecord, Supplier
from certame.awards.suppliers import redact_personal_data
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader
from certame.ingestion.connectors.parsing import format_number
from certame.ingestion.connectors.pncp_records import (
    PORTAL_PREFIX_PATTERN,
    parse_buyer,
)
from certame.ingestion.connectors.pncp_results import parse_supplier
from certame.notices.portals import CONTROL_NUMBER_PATTERN, PNCP_SITE_URL

CONTRACT_NUMBER_PATTERN = re.compile(r"([0-9A-Z]{14})-2-0*([0-9]{1,9})/([0-9]{4})")
REGISTER_NUMBER_PATTERN = re.compile(rf"{CONTROL_NUMBER_PATTERN.pattern}-0*([0-9]{{1,9}})")
COMMITMENT_TYPE_CODE = 7


def parse_contract(payload: object) -> ContractRecord | None:
    """Return None for a contract that brings the agency revenue, or has no end date."""
    fields = FieldReader(payload)
    match = _match_control_number(fields, "numeroControlePNCP", CONTRACT_NUMBER_PATTERN)
    cnpj, sequence, year = match.groups()
    end_date = fields.read_date("dataVigenciaFim")
    if end_date is None or fields.read_boolean("receita"):
        return None
    is_commitment = fields.read_object("tipoContrato").read_integer("id") == COMMITMENT_TYPE_CODE
    supplier = parse_supplier(fields)
    person_name = None if supplier.supplier_name else fields.read_text("nomeRazaoSocialFornecedor")
    purchase_id = (fields.read_text("numeroControlePncpCompra") or "").upper()
    number = fields.read_text("numeroContratoEmpenho")
    return ContractRecord(
        id=match[0],
        kind=ContractKind.COMMITMENT if is_commitment else ContractKind.CONTRACT,
        number=number if is_commitment else format_number(number, int(year)),
        purchase_id=purchase_id if CONTROL_NUMBER_PATTERN.fullmatch(purchase_id) else None,
        object=_read_object(fields, "objetoContrato", person_name),
        value=fields.read_amount("valorGlobal") or fields.read_amount("valorInicial"),
        start_date=fields.read_date("dataVigenciaInicio"),
        end_date=end_date,
        buyer=parse_buyer(fields, cnpj),
        supplier=supplier,
        source_url=f"{PNCP_SITE_URL}/contratos/{cnpj}/{year}/{sequence}",
        source_updated_at=_read_update_time(fields),
    )


def parse_price_register(payload: object) -> ContractRecord | None:
    """Return None for a register that has no end date."""
    fields = FieldReader(payload)
    match = _match_control_number(fields, "numeroControlePNCPAta", REGISTER_NUMBER_PATTERN)
    cnpj, purchase_sequence, year, sequence = match.groups()
    end_date = fields.read_date("vigenciaFim")
    if end_date is None:
        return None
    buyer_payload = {
        "orgaoEntidade": fields.alias_fields({"razaoSocial": "nomeOrgao"}),
        "unidadeOrgao": fields.alias_fields(
            {"codigoUnidade": "codigoUnidadeOrgao", "nomeUnidade": "nomeUnidadeOrgao"}
        ),
    }
    register_year = fields.read_integer("anoAta") or int(year)
    return ContractRecord(
        id=match[0],
        kind=ContractKind.PRICE_REGISTER,
        number=format_number(fields.read_text("numeroAtaRegistroPreco"), register_year),
        purchase_id=match[0].rpartition("-")[0],
        object=_read_object(fields, "objetoContratacao"),
        start_date=fields.read_date("vigenciaInicio"),
        end_date=end_date,
        is_cancelled=bool(fields.read_boolean("cancelado")),
        buyer=parse_buyer(FieldReader(buyer_payload), cnpj),
        supplier=Supplier(),
        source_url=f"{PNCP_SITE_URL}/atas/{cnpj}/{year}/{int(purchase_sequence)}/{sequence}",
        source_updated_at=_read_update_time(fields),
    )


def _match_control_number(
    fields: FieldReader, name: str, pattern: re.Pattern[str]
) -> re.Match[str]:
    match = pattern.fullmatch((fields.read_text(name) or "").upper())
    if match is None:
        raise fields.create_error(name, "the control number of a contract or a price register")
    return match


def _read_object(fields: FieldReader, name: str, person_name: str | None = None) -> str | None:
    text = PORTAL_PREFIX_PATTERN.sub("", fields.read_text(name, MAX_TEXT_LENGTH) or "")
    return redact_personal_data(text, person_name) or None


def _read_update_time(fields: FieldReader) -> datetime | None:
    return fields.read_instant("dataAtualizacaoGlobal") or fields.read_instant("dataAtualizacao")
