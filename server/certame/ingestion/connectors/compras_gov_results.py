"""Reads the purchases, awarded items, results and researched prices of Compras.gov.br."""

from dataclasses import dataclass, replace

from certame.awards.models import SUMMARY_RESULT_NUMBER
from certame.awards.records import AwardedItem, ItemKey, PriceRecord, Purchase, ResultRecord
from certame.awards.suppliers import identify_supplier
from certame.ingestion.connectors import compras_gov_records, pncp_results
from certame.ingestion.connectors.fields import MAX_TEXT_LENGTH, FieldReader
from certame.ingestion.connectors.pncp_records import parse_buyer, parse_control_number
from certame.ingestion.result_context import build_awarded_item

# Each key is PNCP's name.
RESULT_FIELD_NAMES = {
    "numeroItem": "numeroItemPncp",
    "dataResultado": "dataResultadoPncp",
    "dataInclusao": "dataInclusaoPncp",
    "dataAtualizacao": "dataAtualizacaoPncp",
}
PRICE_UNIT_FIELD_NAMES = {
    "codigoUnidade": "codigoUasg",
    "nomeUnidade": "nomeUasg",
    "ufSigla": "estado",
    "municipioNome": "municipio",
    "codigoIbge": "codigoMunicipio",
}
# PNCP's modality codes, by those of Compras.gov.br.
MODALITY_CODES = {3: 4, 5: 6, 6: 8, 7: 9}
COMPRAS_GOV_ID_LENGTH = 17
UNIT_CODE_LENGTH = 6


@dataclass(frozen=True)
class ItemSummary:
    """One version of an item, with the one winner that it names."""

    key: ItemKey
    version: str
    item: AwardedItem
    result: ResultRecord | None


def parse_purchase(payload: object) -> Purchase:
    fields = FieldReader(payload)
    purchase = pncp_results.parse_purchase(compras_gov_records.convert_notice(fields))
    return replace(purchase, compras_gov_id=_read_padded(fields, "idCompra", COMPRAS_GOV_ID_LENGTH))


def parse_item_summary(payload: object) -> ItemSummary:
    fields = FieldReader(payload)
    version, item = compras_gov_records.parse_item_version(payload)
    result = ResultRecord(
        number=SUMMARY_RESULT_NUMBER,
        supplier=identify_supplier(
            fields.read_text("codFornecedor"), fields.read_text("nomeFornecedor")
        ),
        quantity=fields.read_amount("quantidadeResultado") or item.quantity,
        unit_price=fields.read_amount("valorUnitarioResultado"),
        result_date=fields.read_date("dataResultado"),
        updated_at=fields.read_instant("dataAtualizacaoPncp"),
    )
    has_winner = fields.read_boolean("temResultado") and result.can_win() and not item.is_cancelled
    key = (_read_purchase_id(fields), item.number)
    return ItemSummary(key, version, build_awarded_item(item), result if has_winner else None)


def parse_item_result(payload: object) -> tuple[ItemKey, ResultRecord]:
    fields = FieldReader(payload)
    key = (_read_purchase_id(fields), fields.require_integer("numeroItemPncp"))
    return key, pncp_results.parse_result(fields.alias_fields(RESULT_FIELD_NAMES))


def parse_price(payload: object, *, is_service: bool | None = None) -> PriceRecord:
    """Without `is_service`, the fields that only a material has tell which route sent the row."""
    fields = FieldReader(payload)
    catalog_code = fields.read_code("codigoItemCatalogo")
    if catalog_code is None:
        raise fields.create_error("codigoItemCatalogo", "a catalog code")
    result_date = fields.read_date("dataResultado") or fields.read_date("dataCompra")
    if result_date is None:
        raise fields.create_error("dataResultado", "a date between 2000 and 2099")
    supply_unit = fields.read_text("nomeUnidadeFornecimento")
    if is_service is None:
        is_service = bool(fields.read_text("nomeUnidadeMedida")) and not supply_unit
    pack_size = fields.read_amount("capacidadeUnidadeFornecimento")
    measure_unit = fields.read_text("siglaUnidadeMedida")
    discount_percent = fields.read_amount("percentualMaiorDesconto")
    item = AwardedItem(
        number=None,
        description=fields.read_text("descricaoItem", MAX_TEXT_LENGTH) or "",
        unit=supply_unit or fields.read_text("nomeUnidadeMedida") or measure_unit,
        pack_size=pack_size,
        pack_unit=measure_unit if pack_size else None,
        catalog_code=catalog_code,
        is_service=is_service,
        is_highest_discount=discount_percent is not None,
    )
    result = ResultRecord(
        supplier=identify_supplier(
            fields.read_text("niFornecedor"), fields.read_text("nomeFornecedor")
        ),
        quantity=fields.read_amount("quantidade"),
        unit_price=fields.read_amount("precoUnitario"),
        discount_percent=discount_percent,
        brand=fields.read_text("marca"),
        result_date=result_date,
    )
    return PriceRecord(_parse_price_purchase(fields), item, result)


def _parse_price_purchase(fields: FieldReader) -> Purchase:
    agency_name = fields.read_text("nomeOrgao") or fields.read_text("nomeUasg")
    unit = fields.alias_fields(PRICE_UNIT_FIELD_NAMES)
    unit["codigoUnidade"] = _read_padded(fields, "codigoUasg", UNIT_CODE_LENGTH)
    buyer_fields = FieldReader(
        {"orgaoEntidade": {"razaoSocial": agency_name}, "unidadeOrgao": unit}
    )
    return Purchase(
        id=None,
        buyer=parse_buyer(buyer_fields, cnpj=None),
        modality_code=MODALITY_CODES.get(fields.read_integer("modalidade") or 0),
        compras_gov_id=_read_padded(fields, "idCompra", COMPRAS_GOV_ID_LENGTH),
        closed_on=fields.read_date("dataCompra"),
    )


def _read_purchase_id(fields: FieldReader) -> str:
    has_control_number = fields.read_text("numeroControlePNCPCompra")
    name = "numeroControlePNCPCompra" if has_control_number else "idContratacaoPNCP"
    return parse_control_number(fields, name)


def _read_padded(fields: FieldReader, name: str, length: int) -> str | None:
    """Restore the leading zeros of a code that some routes send as a number."""
    text = fields.read_text(name)
    return text.zfill(length) if text and text.isdecimal() else None
