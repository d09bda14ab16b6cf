"""Invented notices, dated relative to today: open, past, amended and unusual ones."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from itertools import count, cycle, islice

from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date, get_now
from certame.core.services import Services
from dev.fixtures.loader import publish_records
from dev.fixtures.records import SECTORS, Record, build_deadline, build_file, build_record

PUBLISHED_CODE, REVOKED_CODE, ANNULLED_CODE, SUSPENDED_CODE = 1, 2, 3, 4
LONG_AGENCY_NAME = (
    "CONSORCIO PUBLICO INTERMUNICIPAL DE SAUDE, ASSISTENCIA SOCIAL E DESENVOLVIMENTO SUSTENTAVEL "
    "DOS MUNICIPIOS DA MICRORREGIAO DO ALTO E MEDIO VALE DO RIO PARDO"
)
# The first open notice of each closes today.
DUE_TODAY_SECTORS = ("computers", "food")
BOARD_SECTORS = ("cleaning", "computers", "food", "construction")
# With these, the previous calendar month has matches, wins and losses on any date.
RECENT_PAST_NOTICE_COUNT = 14
PAST_INTERVAL_DAYS = 5
UNPURSUED_AGES_DAYS = range(15, 65, 2)


def seed_notices(services: Services) -> None:
    now = get_now().replace(microsecond=0)
    sequences = count(1)
    open_records = {sector: _build_open_records(sector, sequences, now) for sector in SECTORS}
    past_records = [
        record for sector in SECTORS for record in _build_past_records(sector, sequences, now)
    ]
    publish_records(services, [record for records in open_records.values() for record in records])
    publish_records(services, past_records + _build_unusual_records(sequences, now))
    publish_records(services, _build_unpursued_records(sequences, now))
    publish_records(
        services, [_build_award(record) for index, record in enumerate(past_records) if index % 4]
    )
    _publish_amendments(services, open_records, now)


def _build_open_records(sector: str, sequences: Iterator[int], now: datetime) -> list[Record]:
    records = []
    for index, object_text in enumerate(SECTORS[sector]["open"]):
        sequence = next(sequences)
        remaining_day_count = 2 + index * 7 % 20
        age = timedelta(days=max(0, 14 - remaining_day_count), minutes=20 + sequence * 3)
        record = build_record(sequence, sector, object_text, index, now - age)
        records.append(
            record | {"dataEncerramentoProposta": build_deadline(now, remaining_day_count)}
        )
    if sector in DUE_TODAY_SECTORS:
        deadline = datetime.combine(get_brasilia_date(now), time(23, 59), BRASILIA_TIMEZONE)
        records[0]["dataEncerramentoProposta"] = deadline.isoformat()
    return records


def _build_past_records(sector: str, sequences: Iterator[int], now: datetime) -> list[Record]:
    records = []
    for index, object_text in enumerate(SECTORS[sector]["past"]):
        # The square spreads the older ones over the rest of a year.
        extra_day_count = max(0, index - RECENT_PAST_NOTICE_COUNT) ** 2
        published_at = now - timedelta(days=21 + index * PAST_INTERVAL_DAYS + extra_day_count)
        record = build_record(next(sequences), sector, object_text, index, published_at)
        records.append(record | {"dataEncerramentoProposta": build_deadline(published_at, 12)})
    return records


def _build_unpursued_records(sequences: Iterator[int], now: datetime) -> list[Record]:
    """Return closed notices that match a rule and get no card, for the dashboard's funnel."""
    records = []
    for sector in BOARD_SECTORS:
        for age_days, object_text in zip(UNPURSUED_AGES_DAYS, cycle(SECTORS[sector]["open"])):
            published_at = now - timedelta(days=age_days)
            record = build_record(next(sequences), sector, object_text, age_days, published_at)
            records.append(record | {"dataEncerramentoProposta": build_deadline(published_at, 8)})
    return records


def _build_award(record: Record) -> Record:
    deadline = datetime.fromisoformat(record["dataEncerramentoProposta"])
    return record | {
        "valorTotalHomologado": round(record["valorTotalEstimado"] * 0.84, 2),
        "dataAtualizacaoGlobal": deadline + timedelta(days=3),
    }


def _build_unusual_records(sequences: Iterator[int], now: datetime) -> list[Record]:
    def build_variant(object_text: str, agency_index: int, **fields: object) -> Record:
        published_at = now - timedelta(days=2, hours=agency_index)
        record = build_record(next(sequences), "cleaning", object_text, agency_index, published_at)
        return record | {"dataEncerramentoProposta": build_deadline(now, 13)} | fields

    products = SECTORS["cleaning"]["items"]
    lots = (f"lote {number}: {product[0]}" for number, product in enumerate(cycle(products), 1))
    long_object = f"Aquisição de material de limpeza, assim dividido: {'; '.join(islice(lots, 48))}"
    many_items = [
        {
            "descricao": f"{description} (polo {index // len(products) + 1})",
            "quantidade": 120,
            "unidadeMedida": unit,
            "valorUnitarioEstimado": unit_price,
        }
        for index, (description, unit, unit_price) in enumerate(islice(cycle(products), 1206))
    ]
    duplicated_record = build_variant(
        "Aquisição de material de limpeza para a Guarda Municipal", 16
    )
    return [
        build_variant(long_object, 10),
        build_variant(
            "Compra compartilhada de material de limpeza para 67 polos de entrega",
            5,
            orgaoEntidade={"razaoSocial": LONG_AGENCY_NAME},
            modalidadeId=6,
            itens=many_items,
            valorTotalEstimado=sum(120 * item["valorUnitarioEstimado"] for item in many_items),
        ),
        build_variant(
            "Aquisição de produtos de limpeza para o aeroporto regional, com orçamento sigiloso",
            6,
            valorTotalEstimado=0,
            itens=[item | {"valorUnitarioEstimado": 0} for item in many_items[:6]],
        ),
        build_variant(
            "Credenciamento de fornecedores de material de limpeza para as caixas escolares",
            9,
            modalidadeId=12,
            dataEncerramentoProposta=None,
        ),
        build_variant(
            "Aquisição de detergente enzimático de fornecedor exclusivo",
            2,
            modalidadeId=9,
            dataEncerramentoProposta=None,
            valorTotalHomologado=18_400,
        ),
        duplicated_record,
        duplicated_record | {"numeroControlePNCP": build_variant("", 16)["numeroControlePNCP"]},
    ]


def _publish_amendments(
    services: Services, open_records: dict[str, list[Record]], now: datetime
) -> None:
    def amend_record(record: Record, age_hours: int, **fields: object) -> None:
        record.update(fields, dataAtualizacaoGlobal=now - timedelta(hours=age_hours))
        publish_records(services, [record])

    def add_challenge(record: Record, age_hours: int) -> None:
        filed_at = now - timedelta(hours=age_hours)
        file = build_file(record, "Impugnação ao edital", "Outros Documentos", filed_at)
        amend_record(record, age_hours, arquivos=[*record["arquivos"], file])

    cleaning = open_records["cleaning"]
    amend_record(cleaning[1], 50, dataEncerramentoProposta=build_deadline(now, 16))
    add_challenge(cleaning[1], 20)
    amend_record(cleaning[6], 120, situacaoCompraId=SUSPENDED_CODE)
    amend_record(
        cleaning[6],
        30,
        situacaoCompraId=PUBLISHED_CODE,
        dataEncerramentoProposta=build_deadline(now, 11),
    )
    add_challenge(cleaning[7], 6)
    amend_record(cleaning[15], 26, situacaoCompraId=SUSPENDED_CODE)
    amend_record(cleaning[18], 44, situacaoCompraId=REVOKED_CODE)
    amend_record(open_records["computers"][3], 28, dataEncerramentoProposta=build_deadline(now, 12))
    add_challenge(open_records["construction"][1], 9)
    amend_record(open_records["food"][6], 18, situacaoCompraId=SUSPENDED_CODE)
    amend_record(open_records["other"][9], 70, situacaoCompraId=ANNULLED_CODE)
