from decimal import Decimal

import pytest

from certame.awards.models import AwardSource
from tests.prices.factories import create_item, store_awards


@pytest.fixture
def list_comparables(session, get_price):
    """Return a function that gives one field of each comparable of a new item."""

    def list_comparables(field, **item_values):
        return [
            each[field] for each in get_price(create_item(session, **item_values))["comparables"]
        ]

    return list_comparables


@pytest.mark.parametrize(
    ("description", "other_description"),
    [
        ("Carvedilol 25 mg", "CARVEDILOL 12,5MG"),
        ("Ar condicionado split 9.000 BTUs", "Ar condicionado split 30000 BTU"),
        ("Papel toalha interfolhado branco", "Papel fotográfico brilhante"),
    ],
)
def test_another_product_is_no_comparable(
    session, list_comparables, description, other_description
):
    store_awards(session, ["2.00"], description=other_description)

    assert list_comparables("price", description=description) == []


def test_catalog_code_finds_an_award_in_other_words(session, list_comparables):
    store_awards(session, ["2.00"], description="Lava-louças", catalog_code="226698")
    store_awards(session, ["9.00"], description="Pintura", catalog_code="226698", is_service=True)

    assert list_comparables("price", catalog_code="226698") == ["2.00"]


def test_close_matches_displace_another_variety(session, list_comparables):
    tomato = {"description": "Legume in natura, tipo: tomate salada", "catalog_code": "463806"}
    store_awards(session, ["4.00"] * 3, **tomato)
    store_awards(session, ["9.00"], description="Legume in natura, tipo: quiabo", catalog_code="1")

    assert list_comparables("price", **tomato) == ["4.00"] * 3


def test_price_of_another_pack_size_is_converted(session, list_comparables):
    store_awards(session, ["3.48"], unit="Frasco 1 L")

    assert list_comparables("adjusted_price", quantity=None) == ["2.00"]


def test_price_of_a_box_is_divided_among_its_pieces(session, list_comparables):
    store_awards(session, ["50.00"], description="Caneta", unit="Caixa 50 UN", quantity=Decimal(2))

    assert list_comparables("adjusted_price", description="Caneta", unit="UN") == ["1.00"]


@pytest.mark.parametrize("unit", ["Frasco 500 ML", "Unidade"])
def test_unit_of_another_measure_is_no_comparable(session, list_comparables, unit):
    store_awards(session, ["2.00"], unit="Quilograma")

    assert list_comparables("price", unit=unit) == []


def test_researched_pack_of_unknown_size_is_not_priced_by_the_millilitre(session, list_comparables):
    values = {"source": AwardSource.PRICE_RESEARCH, "purchase_id": None, "uf": "MG"}
    store_awards(session, ["2.00"], description="Detergente líquido", unit="ML", **values)

    assert list_comparables("adjusted_price") == ["2.00"]


def test_same_state_and_similar_quantity_come_first(session, list_comparables):
    store_awards(session, ["1.00"])
    store_awards(session, ["2.00"], uf="BA")
    store_awards(session, ["3.00"], uf="BA", quantity=Decimal(300))

    assert list_comparables("price") == ["1.00", "2.00", "3.00"]


def test_reserved_quota_at_the_same_price_counts_once(session, list_comparables):
    for item_number in (1, 2):
        store_awards(session, ["2.00"], purchase_id="purchase", item_number=item_number)

    assert list_comparables("price") == ["2.00"]


def test_one_purchase_alone_gives_no_number(session, get_price):
    for item_number in range(1, 6):
        store_awards(
            session, [f"2.0{item_number}"], purchase_id="purchase", item_number=item_number
        )

    assert get_price(create_item(session))["prediction"] is None
