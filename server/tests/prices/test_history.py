from datetime import date, timedelta
from decimal import Decimal
from random import Random

from certame.core.clock import get_now, get_today
from certame.notices.models import NoticeStatus
from certame.prices.calibration import calibrate_ranges
from certame.prices.jobs import measure_history
from certame.prices.prediction import Calibration
from tests.notice_factories import create_notice
from tests.prices.factories import create_item, store_awards


def store_month(session, days_ago, deviation):
    """Store 110 awards whose prices scatter around R$ 2 by `deviation`."""
    random = Random(days_ago)
    prices = [f"{2 * random.lognormvariate(0, deviation):.2f}" for _ in range(110)]
    result_date = get_today() - timedelta(days=days_ago)
    store_awards(session, prices, unit_estimate=Decimal(5), result_date=result_date)


def test_little_history_keeps_the_default_calibration(session):
    store_awards(session, ["2.00"] * 50, unit_estimate=Decimal(3))

    assert calibrate_ranges(session, get_today()) == Calibration()


def test_ranges_widen_after_large_prediction_errors(services, session, get_price):
    store_month(session, days_ago=60, deviation=0.05)
    store_month(session, days_ago=10, deviation=0.3)
    item = create_item(session)
    upper_price = float(get_price(item)["prediction"]["upper_price"])

    measure_history(services.session_factory)

    assert float(get_price(item)["prediction"]["upper_price"]) > upper_price


def test_calibration_ignores_later_awards(session):
    store_month(session, days_ago=60, deviation=0.05)
    store_month(session, days_ago=10, deviation=0.3)

    assert calibrate_ranges(session, get_today() - timedelta(days=10)) == Calibration()


def test_coverage_is_the_share_of_ended_tenders_with_an_award(session, get_json):
    ended = {"status": NoticeStatus.CLOSED, "proposal_deadline": get_now() - timedelta(days=40)}
    notices = [create_notice(session, **ended) for _ in range(4)]
    create_notice(session)
    store_awards(session, ["2.00"], purchase_id=notices[0].id, result_date=date(2025, 5, 2))
    store_awards(session, ["2.00"], uf="MG", result_date=date(2024, 1, 9))

    assert get_json("/prices/coverage") == {
        "award_count": 2,
        "first_awarded_on": "2024-01-09",
        "last_awarded_on": "2025-05-02",
        "uf_count": 2,
        "ended_tender_count": 4,
        "covered_tender_count": 1,
        "covered_share": 0.25,
    }


def test_empty_history_covers_nothing(get_json):
    coverage = get_json("/prices/coverage")

    assert (coverage["award_count"], coverage["covered_share"]) == (0, None)


def test_coverage_of_an_empty_history_is_read_from_the_measurement(services, session, get_json):
    measure_history(services.session_factory)
    deadline = get_now() - timedelta(days=40)
    create_notice(session, status=NoticeStatus.CLOSED, proposal_deadline=deadline)

    assert get_json("/prices/coverage")["ended_tender_count"] == 0


def test_first_award_outdates_the_measurement_of_an_empty_history(services, session, get_json):
    measure_history(services.session_factory)
    store_awards(session, ["2.00"])

    measure_history(services.session_factory)

    assert get_json("/prices/coverage")["award_count"] == 1


def test_measured_coverage_follows_a_growing_history(services, session, get_json):
    for award_count in (1, 2):
        store_awards(session, ["2.00"])
        measure_history(services.session_factory)

        assert get_json("/prices/coverage")["award_count"] == award_count
