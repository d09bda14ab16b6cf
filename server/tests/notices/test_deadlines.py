from datetime import datetime

import pytest

from certame.notices.deadlines import estimate_challenge_deadline
from certame.notices.models import Notice


def estimate_deadline(local_time, **values):
    deadline = datetime.fromisoformat(f"{local_time}-03:00")
    estimate = estimate_challenge_deadline(Notice(proposal_deadline=deadline, **values))
    return estimate and estimate.isoformat()


@pytest.mark.parametrize(
    ("proposal_day", "uf", "expected_day"),
    [
        pytest.param("2027-01-14", "MG", "2027-01-11", id="same-week"),
        pytest.param("2027-01-18", None, "2027-01-13", id="weekend"),
        pytest.param("2027-02-11", "MG", "2027-02-03", id="carnival"),
        pytest.param("2027-03-29", "MG", "2027-03-23", id="good-friday"),
        pytest.param("2027-04-22", "MG", "2027-04-16", id="national-holiday"),
        pytest.param("2027-07-12", "SP", "2027-07-06", id="state-holiday"),
        pytest.param("2027-07-12", "MG", "2027-07-07", id="holiday-of-another-state"),
    ],
)
def test_challenge_deadline_is_three_business_days_earlier(proposal_day, uf, expected_day):
    assert estimate_deadline(f"{proposal_day}T09:00", uf=uf) == f"{expected_day}T23:59:00-03:00"


def test_days_are_counted_in_brasilia_time():
    assert estimate_deadline("2027-01-14T23:30") == "2027-01-11T23:59:00-03:00"


def test_state_company_allows_five_business_days():
    assert (
        estimate_deadline("2027-01-18T09:00", is_state_company=True) == "2027-01-11T23:59:00-03:00"
    )


@pytest.mark.parametrize("modality_code", [8, 9])
def test_direct_purchase_has_no_challenge_deadline(modality_code):
    assert estimate_deadline("2027-01-18T09:00", modality_code=modality_code) is None


@pytest.mark.parametrize(
    ("municipality_code", "expected_day"), [("3550308", "2027-01-21"), ("3507506", "2027-01-22")]
)
def test_holiday_counts_only_in_its_municipality(municipality_code, expected_day):
    # The city of São Paulo closes on 25 January.
    estimate = estimate_deadline("2027-01-27T09:00", uf="SP", municipality_code=municipality_code)

    assert estimate == f"{expected_day}T23:59:00-03:00"
