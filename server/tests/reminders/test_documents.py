from datetime import UTC, date, datetime

import pytest

from tests.alerts.factories import read_alerts
from tests.factories import create_document


@pytest.fixture
def document(session, owner):
    dates = {"expires_at": date(2027, 3, 1), "uploaded_at": datetime(2027, 1, 4, tzinfo=UTC)}
    return create_document(session, owner.org_id, subtype="federal", **dates)


def test_alerts_are_sent_once_in_the_morning_at_30_days_and_on_the_expiry_day(
    document, run_reminders
):
    assert run_reminders("2027-01-29T23:59") == []
    assert run_reminders("2027-01-30T07:59:59") == []
    assert run_reminders("2027-01-30T08:00") == ["Documento a vencer"]
    assert run_reminders("2027-02-28T23:59") == []
    assert run_reminders("2027-03-01T07:59:59") == []
    assert run_reminders("2027-03-01T08:00") == ["Último dia de validade"]
    assert run_reminders("2027-03-01T23:59") == []
    assert run_reminders("2027-03-02T08:00") == []


def test_document_that_was_uploaded_expired_raises_no_alert(document, run_reminders):
    document.uploaded_at = datetime(2027, 3, 3, tzinfo=UTC)

    assert run_reminders("2027-03-04T08:00") == []


def test_alert_names_the_document_and_its_date(session, document, run_reminders):
    run_reminders("2027-01-30T08:00")

    assert [(alert.kind, alert.target_id, alert.body) for alert in read_alerts(session)] == [
        ("doc_expiry", str(document.id), "Certidão federal\nVence em 1 mar")
    ]


@pytest.mark.parametrize(
    ("local_time", "expected_headlines"),
    [
        ("2027-02-10T15:00", ["Documento a vencer"]),
        ("2027-03-01T22:00", ["Último dia de validade"]),
        ("2027-03-02T08:00", ["Documento vencido"]),
        ("2027-03-20T08:00", ["Documento vencido"]),
        ("2027-04-20T08:00", []),
    ],
)
def test_after_downtime_only_the_alert_that_still_holds_is_sent(
    document, run_reminders, local_time, expected_headlines
):
    assert run_reminders(local_time) == expected_headlines


def test_renewal_reschedules_the_alerts(document, run_reminders):
    run_reminders("2027-01-30T08:00")

    document.expires_at = date(2027, 8, 31)

    assert run_reminders("2027-03-01T08:00") == []
    assert run_reminders("2027-08-01T08:00") == ["Documento a vencer"]


def test_fgts_certificate_is_alerted_when_it_can_be_renewed(document, run_reminders):
    document.type, document.subtype = "labor_certificate", "fgts"

    assert run_reminders("2027-02-18T08:00") == []
    assert run_reminders("2027-02-19T08:00") == ["Documento a vencer"]


@pytest.mark.parametrize(("subtype", "expected_count"), [("federal", 0), ("state", 1)])
def test_only_a_national_certificate_is_superseded_by_one_issued_on_the_same_day(
    session, document, run_reminders, subtype, expected_count
):
    document.subtype = subtype
    create_document(session, document.org_id, subtype=subtype, expires_at=date(2027, 8, 31))

    assert len(run_reminders("2027-03-01T08:00")) == expected_count


@pytest.mark.parametrize(
    ("kind", "successor_title", "expected_count"),
    [
        ({"subtype": "state"}, "certidão de SP", 0),
        ({"subtype": "municipal"}, "Certidão de SP", 0),
        ({"subtype": None}, "Certidão de SP", 0),
        ({"type": "other", "subtype": "bankruptcy"}, "Certidão de SP", 0),
        ({"subtype": "state"}, "Certidão de MG", 1),
        ({"type": "other"}, "Certidão de SP", 1),
    ],
)
def test_certificate_is_superseded_by_a_later_issue_with_its_title(
    session, owner, run_reminders, kind, successor_title, expected_count
):
    old_dates = {"issued_at": date(2026, 9, 2), "expires_at": date(2027, 3, 1)}
    new_dates = {"issued_at": date(2027, 2, 20), "expires_at": date(2027, 8, 19)}
    create_document(session, owner.org_id, title="Certidão de SP", **kind, **old_dates)
    create_document(session, owner.org_id, title=successor_title, **kind, **new_dates)

    assert len(run_reminders("2027-03-01T08:00")) == expected_count
