"""Reads PNCP's results, and what an award needs of its purchase."""

import re

from certame.awards.records import ItemKey, Purchase, ResultRecord, Supplier
from certame.awards.suppliers import identify_supplier
from certame.ingestion.connectors.fields import FieldReader
from certame.ingestion.connectors.pncp_records import (
    DIRECT_AWARD_INSTRUMENT_CODE,
    parse_buyer,
    parse_control_number,
    split_control_number,
)

# The others are cancelled, reserve and remainder. dataCancelamento is set on active results too.
ACTIVE_STATUS_CODES = (None, 1)
SOLE_TRADER_LEGAL_NATURE_CODE = "2135"
COMPRAS_GOV_ID_PATTERN = re.compile(r"serpro\.gov\.br/.*[?&]compra=(\d{17})\b")


def parse_purchase(payload: object) -> Purchase:
    """Read a notice. Unlike a stored notice, a purchase needs no publication date."""
    fields = FieldReader(payload)
    control_number = parse_control_number(fields)
    cnpj, _, _ = split_control_number(control_number)
    instrument_code = fields.read_integer("tipoInstrumentoConvocatorioCodigo")
    return Purchase(
        id=control_number,
        buyer=parse_buyer(fields, cnpj),
        modality_code=fields.read_integer("modalidadeId"),
        is_direct_award=instrument_code == DIRECT_AWARD_INSTRUMENT_CODE,
        compras_gov_id=find_compras_gov_id(fields.read_url("linkSistemaOrigem")),
        closed_on=fields.read_date("dataEncerramentoProposta")
        or fields.read_date("dataPublicacaoPncp"),
    )


def find_compras_gov_id(origin_url: str | None) -> str | None:
    match = COMPRAS_GOV_ID_PATTERN.search(origin_url or "")
    return match[1] if match else None


def parse_supplier(fields: FieldReader) -> Supplier:
    is_sole_trader = fields.read_code("naturezaJuridicaId") == SOLE_TRADER_LEGAL_NATURE_CODE
    return identify_supplier(
        fields.read_text("niFornecedor"),
        None if is_sole_trader else fields.read_text("nomeRazaoSocialFornecedor"),
        is_person=fields.read_text("tipoPessoa") == "PF",
    )


def parse_result(payload: object) -> ResultRecord:
    fields = FieldReader(payload)
    return ResultRecord(
        number=fields.read_integer("sequencialResultado") or None,
        is_active=fields.read_integer("situacaoCompraItemResultadoId") in ACTIVE_STATUS_CODES,
        rank=fields.read_integer("ordemClassificacaoSrp") or None,
        supplier=parse_supplier(fields),
        quantity=fields.read_amount("quantidadeHomologada"),
        unit_price=fields.read_amount("valorUnitarioHomologado"),
        discount_percent=fields.read_amount("percentualDesconto"),
        result_date=fields.read_date("dataResultado"),
        published_on=fields.read_date("dataInclusao"),
        updated_at=fields.read_instant("dataAtualizacao"),
    )


def parse_item_result(payload: object) -> tuple[ItemKey, ResultRecord]:
    fields = FieldReader(payload)
    purchase_id = parse_control_number(fields, "numeroControlePNCPCompra")
    return (purchase_id, fields.require_integer("numeroItem")), parse_result(payload)
