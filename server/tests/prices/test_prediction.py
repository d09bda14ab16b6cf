from datetime import timedelta
from decimal import Decimal

import pytest

from certame.awards.models import AwardSource, PriceCaveat
from certame.core.clock import get_today
from tests.notice_factories import create_duplicate, create_notice
from tests.prices.factories import create_item, store_awards, store_discounts


def get_range(price):
    return [float(price["prediction"][name]) for name in ("lower_price", "price", "upper_price")]


def test_secret_estimate_is_priced_from_the_comparables(session, get_price):
    store_awards(session, ["1.90", "2.00", "2.10"])

    price = get_price(create_item(session))

    lower, likely, upper = get_range(price)
    assert lower < 1.9 < likely == 2.0 < 2.1 < upper
    assert (price["prediction"]["basis"], price["comparable_count"]) == ("comparables", 3)


def test_outlier_does_not_change_the_prediction(session, get_price):
    store_awards(session, ["2.00"] * 6 + ["48.00"])

    assert get_price(create_item(session))["prediction"]["price"] == "2.00"


def test_comparables_pull_the_price_below_the_usual_discount(session, get_price):
    store_discounts(session)
    store_awards(session, ["2.00"] * 5)

    prediction = get_price(create_item(session, unit_value=Decimal(5)))["prediction"]

    assert float(prediction["price"]) == pytest.approx(2, abs=0.02)
    assert prediction["usual_discount"] == pytest.approx(0.6, abs=0.01)
    assert prediction["basis"] == "comparables_and_estimate"


def test_item_without_comparables_takes_the_discount_of_similar_purchases(session, get_price):
    store_discounts(session)

    price = get_price(create_item(session, unit_value=Decimal(10)))

    assert get_range(price) == pytest.approx([7, 7.5, 8], abs=0.02)
    assert price["prediction"]["basis"] == "estimate"


@pytest.mark.parametrize("values", [{"modality_code": 8}, {"is_service": True}])
def test_discounts_of_another_kind_of_purchase_give_no_number(session, get_price, values):
    store_discounts(session, **values)

    assert get_price(create_item(session, unit_value=Decimal(10)))["prediction"] is None


@pytest.mark.parametrize("has_discounts", [True, False])
def test_price_does_not_exceed_the_estimate(session, get_price, has_discounts):
    if has_discounts:
        store_discounts(session)
    store_awards(session, ["2.00"] * 8)

    _, likely, upper = get_range(get_price(create_item(session, unit_value=Decimal("1.8765"))))

    assert likely <= upper == 1.8765


@pytest.mark.parametrize("estimate", [None, Decimal(3)])
def test_two_awards_give_no_number(session, get_price, estimate):
    store_awards(session, ["2.00", "2.10"], unit_estimate=Decimal(3))

    price = get_price(create_item(session, unit_value=estimate))

    assert (price["prediction"], price["no_prediction_reason"]) == (None, "too_little_evidence")
    assert len(price["comparables"]) == 2


def test_comparables_that_disagree_give_no_number(session, get_price):
    store_awards(session, ["0.50", "2.00", "7.00", "24.00"])

    assert get_price(create_item(session))["no_prediction_reason"] == "comparables_disagree"


def test_secret_item_without_a_unit_gives_no_number(session, get_price):
    store_awards(session, ["2.00"] * 10, unit=None)

    assert get_price(create_item(session, unit=None))["prediction"] is None


@pytest.mark.parametrize("values", [{"is_highest_discount": True}, {"is_cancelled": True}])
def test_item_that_is_not_won_by_price_gives_no_number(session, get_price, values):
    store_awards(session, ["2.00"] * 5)

    assert get_price(create_item(session, **values))["no_prediction_reason"] == "not_unit_priced"


def test_comparable_states_its_award_and_source(session, get_price):
    purchase_id = "46634101000115-1-000007/2025"
    (award,) = store_awards(session, ["2.15"], purchase_id=purchase_id, brand="Brilho")

    assert get_price(create_item(session))["comparables"] == [
        {
            "award_id": award.id,
            "description": "Detergente líquido neutro, frasco de 500 ml",
            "unit": "Frasco 500 ML",
            "quantity": "100",
            "price": "2.15",
            "adjusted_price": "2.15",
            "estimate": None,
            "brand": "Brilho",
            "supplier_name": "Limpa Bem Comércio Ltda",
            "supplier_cnpj": "11444777000161",
            "buyer_name": "Município de Botucatu",
            "buyer_cnpj": "46634101000115",
            "uf": "SP",
            "awarded_on": str(award.result_date),
            "source_url": "https://www.pncp.gov.br/app/editais/46634101000115/2025/7",
            "weight": 1,
            "is_excluded": False,
        }
    ]


@pytest.mark.parametrize("caveat", PriceCaveat)
def test_award_with_a_caveat_is_no_comparable(session, get_price, caveat):
    store_awards(session, ["2.00"], price_caveat=caveat)

    assert get_price(create_item(session))["comparables"] == []


def test_own_purchase_is_no_comparable(session, get_price):
    notice = create_notice(session)
    store_awards(session, ["2.00"], purchase_id=notice.id)
    store_awards(session, ["2.00"], purchase_id=create_duplicate(session, notice.id).id)

    assert get_price(create_item(session, notice))["comparables"] == []


def test_researched_price_that_may_be_of_the_own_purchase_is_no_comparable(session, get_price):
    values = {"source": AwardSource.PRICE_RESEARCH, "purchase_id": None, "quantity": Decimal(70)}
    store_awards(session, ["2.00"], result_date=get_today(), **values)
    store_awards(session, ["2.20"], result_date=get_today() - timedelta(days=200), **values)

    assert [each["price"] for each in get_price(create_item(session))["comparables"]] == ["2.20"]


def test_series_has_a_point_for_each_month(session, get_price):
    month = (get_today() - timedelta(days=90)).replace(day=1)
    earlier_month = (month - timedelta(days=1)).replace(day=1)
    store_awards(session, ["2.00", "3.00"], result_date=month + timedelta(days=9))
    store_awards(session, ["1.50"], result_date=earlier_month)

    series = get_price(create_item(session))["series"]

    assert [(point["month"], point["median_price"], point["award_count"]) for point in series] == [
        (str(earlier_month), "1.50", 1),
        (str(month), "2.50", 2),
    ]
