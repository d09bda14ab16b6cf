from datetime import date
from decimal import Decimal

import pytest

from tests.prices.factories import store_awards


@pytest.fixture
def search_prices(get_json):
    return lambda q, **filters: [
        award["price"] for award in get_json("/prices", q=q, **filters)["items"]
    ]


@pytest.fixture
def products(session):
    store_awards(session, ["2.00"], description="Detergente líquido neutro", unit="Frasco 500 ML")
    store_awards(session, ["15.00"], description="DETERGENTE, NEUTRO", unit="GALAO 5 LITROS")
    store_awards(session, ["25.00"], description="Papel sulfite A4 75g/m²", catalog_code="461819")


@pytest.mark.usefixtures("products")
@pytest.mark.parametrize(
    ("query", "expected_prices"),
    [
        ("DETERGENTES", ["15.00", "2.00"]),
        ("neutro detergente", ["15.00", "2.00"]),
        ("detergente 500ml", ["2.00"]),
        ("detergente 5 litros", ["15.00"]),
        ("detergente liquido", ["2.00"]),
        ("deterg", ["15.00", "2.00"]),
        ("deterjente", ["15.00", "2.00"]),
        ("papel a4 75 g", ["25.00"]),
        ("461819", ["25.00"]),
        ("CATMAT 461.819", ["25.00"]),
        ("BR0461819", ["25.00"]),
        ("xampu neutro", []),
        ("", []),
        ("' & | !", []),
    ],
)
def test_search_finds_text_as_typed(search_prices, query, expected_prices):
    assert search_prices(query) == expected_prices


@pytest.mark.usefixtures("products")
@pytest.mark.parametrize(
    ("query", "expected_query"),
    [
        ("detergente neutro", None),
        ("deterjente liqido", "detergente líquido"),
        ("papel sulfite reciclado", "papel sulfite"),
        ("detergente neutro sulfite", "detergente neutro"),
    ],
)
def test_summary_says_what_was_searched(get_json, query, expected_query):
    assert get_json("/prices/summary", q=query)["corrected_query"] == expected_query


def test_product_hides_the_products_that_only_mention_it(session, search_prices):
    store_awards(session, ["5.00"], description="Arroz agulhinha tipo 1")
    store_awards(session, ["9.00"], description="Biscoito de arroz integral")

    assert search_prices("arroz") == ["5.00"]
    assert search_prices("integral") == ["9.00"]


def test_product_is_found_after_its_category(session, search_prices):
    store_awards(session, ["4.00"], description="Banana prata")
    store_awards(session, ["5.00"], description="Fruta, tipo: banana nanica")

    assert search_prices("banana") == ["5.00", "4.00"]


def test_typing_error_that_one_award_has_is_still_corrected(session, get_json):
    store_awards(session, ["2.00"] * 31)
    store_awards(session, ["2.00"], description="Deterjente neutro")

    assert get_json("/prices/summary", q="deterjente")["corrected_query"] == "detergente"


def test_search_filters_by_state_and_period(session, search_prices):
    store_awards(session, ["1.00"], uf="MG", result_date=date(2025, 3, 10))
    store_awards(session, ["2.00"], uf="SP", result_date=date(2025, 3, 10))
    store_awards(session, ["3.00"], uf="MG", result_date=date(2025, 3, 11))
    store_awards(session, ["4.00"], uf="MG", result_date=date(2025, 3, 9))

    period = {"date_from": "2025-03-10", "date_to": "2025-03-10"}
    assert search_prices("detergente", uf=["MG", "BA"], **period) == ["1.00"]


def test_search_continues_with_the_cursor(session, get_json):
    store_awards(session, range(1, 23))
    cursor = get_json("/prices", q="detergente")["next_cursor"]

    page = get_json("/prices", q="detergente", cursor=cursor)

    assert ([award["price"] for award in page["items"]], page["next_cursor"]) == (["2", "1"], None)


def test_summary_does_not_mix_units(session, get_json):
    values = {"unit_estimate": Decimal(4), "result_date": date(2025, 3, 10)}
    store_awards(session, ["1.00", "2.00"], unit="Frasco 500,00 ML", **values)
    store_awards(session, ["3.00"], unit="FR", **values | {"result_date": date(2025, 4, 1)})
    store_awards(session, ["15.00"], unit="Galão 5 L", **values)

    summary = get_json("/prices/summary", q="detergente")

    assert summary["units"] == [
        {"unit": "frasco 500 ml", "award_count": 3},
        {"unit": "galão 5 L", "award_count": 1},
    ]
    names = ("lower_price", "median_price", "upper_price", "usual_discount")
    assert [summary[name] for name in names] == ["1.20", "2.00", "2.80", 0.5]
    assert [(point["month"], point["median_price"]) for point in summary["series"]] == [
        ("2025-03-01", "1.50"),
        ("2025-04-01", "3.00"),
    ]


@pytest.mark.usefixtures("products")
def test_unit_with_few_awards_has_a_list_and_no_median(get_json, search_prices):
    assert search_prices("detergente", unit="galão 5 L") == ["15.00"]
    assert get_json("/prices/summary", q="detergente", unit="galão 5 L")["median_price"] is None
