"""Two years of invented purchases of the seeded products, with their contracts and registers."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from itertools import count
from random import Random

from certame.awards.contract_store import store_contracts
from certame.awards.models import AwardSource, ContractKind
from certame.awards.records import (
    AwardedItem,
    ContractRecord,
    ItemResults,
    Purchase,
    ResultRecord,
    Supplier,
)
from certame.awards.store import store_results
from certame.core.clock import get_now
from certame.core.services import Services
from certame.ingestion.connectors.pncp_results import parse_purchase
from dev.fixtures.records import AGENCIES, SECTORS, Record, build_record
from dev.seed.suppliers import SeedSupplier, choose_supplier

HISTORY_DAY_COUNT = 730
PURCHASE_COUNTS = {"cleaning": 72, "computers": 30, "food": 30, "construction": 14, "office": 24}
# Above the sequence numbers of the seeded and the daily notices.
FIRST_SEQUENCE = 10_000
HOME_REGION_AGENCY_COUNT = 17
YEARLY_INFLATION = 0.06
CONTRACT_TERM = timedelta(days=365)
BRANDS = ("Alfa", "Beta", "Gama", None)


def seed_history(services: Services) -> None:
    sequences = count(FIRST_SEQUENCE)
    entries, contracts = [], []
    for sector, purchase_count in PURCHASE_COUNTS.items():
        for index in range(purchase_count):
            age = timedelta(days=20 + index * HISTORY_DAY_COUNT // purchase_count)
            record = _build_past_record(next(sequences), sector, age)
            purchase_entries = list(_award_items(record, sector, age))
            entries += purchase_entries
            if index % 4:
                contracts.append(_build_contract(record, purchase_entries))
    with services.session_factory.begin() as session:
        store_results(session, AwardSource.PNCP, entries)
        store_contracts(session, contracts)


def _build_past_record(sequence: int, sector: str, age: timedelta) -> Record:
    random = Random(sequence)
    agency_count = len(AGENCIES) if sequence % 4 == 0 else HOME_REGION_AGENCY_COUNT
    object_text = random.choice(SECTORS[sector]["past"])
    return build_record(
        sequence, sector, object_text, random.randrange(agency_count), get_now() - age
    )


def _award_items(record: Record, sector: str, age: timedelta) -> Iterator[ItemResults]:
    random = Random(record["processo"].partition("/")[0])
    purchase = parse_purchase(record)
    winners = [choose_supplier(random, sector) for _ in range(1 if sector == "construction" else 3)]
    price_level = 1 - YEARLY_INFLATION * age.days / 365
    list_prices = {description: price for description, _, price in SECTORS[sector]["items"]}
    for item in record["itens"]:
        winner = random.choice(winners)
        market_price = list_prices[item["descricao"]] * price_level
        estimate = item["valorUnitarioEstimado"] * price_level
        # An estimate above the market's price draws a larger discount.
        price = (market_price + estimate) / 2 * (1 - random.gauss(winner.usual_discount, 0.05))
        yield ItemResults(
            purchase,
            AwardedItem(
                number=item["numeroItem"],
                description=item["descricao"],
                unit=item["unidadeMedida"],
                is_service=sector == "construction",
                unit_estimate=Decimal(f"{estimate:.2f}"),
            ),
            [_build_result(random, purchase, item, winner, min(price, estimate))],
        )


def _build_result(
    random: Random, purchase: Purchase, item: Record, winner: SeedSupplier, price: float
) -> ResultRecord:
    return ResultRecord(
        number=1,
        supplier=Supplier(supplier_cnpj=winner.cnpj, supplier_name=winner.name),
        quantity=Decimal(int(item["quantidade"])),
        unit_price=Decimal(f"{price:.2f}"),
        brand=None if item["unidadeMedida"] == "Serviço" else random.choice(BRANDS),
        result_date=purchase.closed_on + timedelta(days=15),
    )


def _build_contract(record: Record, entries: list[ItemResults]) -> ContractRecord:
    """Return the purchase's price register, or else the contract of its first winner."""
    purchase, first_result = entries[0].purchase, entries[0].results[0]
    results = [entry.results[0] for entry in entries]
    own_results = [result for result in results if result.supplier == first_result.supplier]
    is_register = record["srp"]
    contract_id = f"{purchase.id}-000001" if is_register else purchase.id.replace("-1-", "-2-")
    return ContractRecord(
        id=contract_id,
        kind=ContractKind.PRICE_REGISTER if is_register else ContractKind.CONTRACT,
        number=f"{record['numeroCompra']}/{first_result.result_date.year}",
        purchase_id=purchase.id,
        object=record["objetoCompra"],
        value=None if is_register else sum(each.quantity * each.unit_price for each in own_results),
        start_date=first_result.result_date,
        end_date=first_result.result_date + CONTRACT_TERM,
        buyer=purchase.buyer,
        supplier=Supplier() if is_register else first_result.supplier,
        source_url=f"https://pncp.example/{contract_id}",
        source_updated_at=None,
    )
