import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.notice_events.processing import process_notice_events
from certame.notices.models import NoticeEvent
from tests.factories import create_match, create_opportunity, save_row
from tests.notice_factories import create_duplicate, create_notice
from tests.reminders.times import parse_time

NOW = "2027-01-11T10:00"


@pytest.fixture
def notice(session):
    return create_notice(session, proposal_deadline=parse_time("2027-02-01T09:00"))


@pytest.fixture
def card(session, owner, notice):
    return create_opportunity(session, owner.org_id, notice.id)


@pytest.fixture
def match(session, owner, notice):
    return create_match(session, owner.org_id, notice.id)


def add_event(session, notice, event_type, **values):
    save_row(
        session, NoticeEvent(notice_id=notice.id, type=event_type, at=parse_time(NOW), **values)
    )


def change_status(session, notice, status, **values):
    notice.status = status
    add_event(session, notice, "status_changed", new_status=status, **values)


def move_deadline(session, notice, local_time):
    deadlines = {
        "previous_deadline": notice.proposal_deadline,
        "new_deadline": parse_time(local_time),
    }
    notice.proposal_deadline = deadlines["new_deadline"]
    add_event(session, notice, "deadline_changed", **deadlines)


def test_challenge_alerts_each_member_of_a_matched_organization_once(
    session, notice, match, analyst, other_owner, process_events
):
    add_event(session, notice, "challenge")

    assert process_events(NOW) == ["Edital impugnado", "Edital impugnado"]
    assert process_events(NOW) == []


@pytest.mark.parametrize(
    ("status", "detail", "expected_headline"),
    [
        ("suspended", "suspended", "Licitação suspensa"),
        ("open", "resumed", "Licitação retomada"),
        ("challenged", "resumed", "Licitação retomada"),
        ("closed", "closed", "Propostas encerradas"),
        ("awarded", "awarded", "Resultado publicado"),
        ("revoked", "revoked", "Licitação revogada"),
        ("revoked", "annulled", "Licitação anulada"),
    ],
)
def test_status_change_of_a_matched_and_boarded_notice_gives_one_unread_alert(
    session, notice, match, card, process_events, status, detail, expected_headline
):
    change_status(session, notice, status, detail=detail)

    assert process_events(NOW) == [expected_headline]
    assert session.execute(select(Alert.kind, Alert.read)).all() == [("status_change", False)]


def test_routine_closing_of_a_match_enters_the_inbox_as_read(
    session, notice, match, process_events
):
    change_status(session, notice, "closed")

    process_events(NOW)

    assert session.scalars(select(Alert.read)).all() == [True]


def test_dismissed_match_gets_no_alert(session, notice, match, process_events):
    match.state = "dismissed"
    change_status(session, notice, "suspended")

    assert process_events(NOW) == []


def test_revocation_drops_the_card(session, notice, card, process_events):
    change_status(session, notice, "revoked")

    process_events(NOW)

    assert card.stage == "dropped"


def test_revoked_record_with_a_live_duplicate_changes_nothing(
    session, notice, card, process_events
):
    change_status(session, notice, "revoked")
    create_duplicate(session, notice.id, is_listed=True, proposal_deadline=notice.proposal_deadline)

    assert process_events(NOW) == []
    assert card.stage == "monitoring"


def test_after_downtime_only_the_current_status_is_alerted(session, notice, card, process_events):
    for status in ["suspended", "open", "suspended"]:
        change_status(session, notice, status)

    assert process_events(NOW) == ["Licitação suspensa"]


def test_challenge_of_a_notice_revoked_since_is_not_alerted(session, notice, card, process_events):
    add_event(session, notice, "challenge")
    change_status(session, notice, "revoked")

    assert process_events(NOW) == ["Licitação revogada"]


@pytest.mark.parametrize(
    ("local_time", "expected_headline"),
    [
        ("2027-02-08T09:00", "Prazo adiado"),
        ("2027-01-25T09:00", "Prazo antecipado"),
        ("2027-01-08T09:00", "Prazo antecipado"),
    ],
)
def test_moved_deadline_alerts_the_board(
    session, notice, card, process_events, local_time, expected_headline
):
    move_deadline(session, notice, local_time)

    assert process_events(NOW) == [expected_headline]
    assert session.scalar(select(Alert.kind)) == "deadline"


def test_moved_deadline_does_not_alert_a_match(session, notice, match, process_events):
    move_deadline(session, notice, "2027-02-08T09:00")

    assert process_events(NOW) == []


def test_moved_deadline_that_passed_during_downtime_is_not_alerted(
    session, notice, card, process_events
):
    move_deadline(session, notice, "2027-01-12T09:00")

    assert process_events("2027-01-12T09:00") == []


def test_second_worker_skips_a_claimed_event_and_takes_over_after_a_kill(
    services, session, notice, card, process_events
):
    change_status(session, notice, "revoked")
    with services.session_factory() as first_worker_session:
        assert process_notice_events(first_worker_session) == 1
        assert process_events(NOW) == []

    assert process_events(NOW) == ["Licitação revogada"]


def test_withdrawn_deadline_alerts_the_boarded_organization(session, notice, card, process_events):
    previous_deadline, notice.proposal_deadline = notice.proposal_deadline, None
    add_event(session, notice, "deadline_changed", previous_deadline=previous_deadline)

    assert process_events(NOW) == ["Prazo retirado pelo órgão"]
