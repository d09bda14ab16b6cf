from sqlalchemy import select

from certame.alerts.models import Alert, DisabledAlertKind, PushDelivery
from certame.alerts.service import create_alerts
from certame.organizations.models import Member
from tests.alerts.factories import build_draft, create_device, read_alerts, store_alerts
from tests.factories import create_actor, create_user, save_row
from tests.statements import record_statements


def test_draft_reaches_each_active_member(session, owner, viewer, other_owner):
    save_row(session, Member(org_id=owner.org_id, role="analyst", status="invited"))

    store_alerts(session, owner.org_id)

    assert set(session.scalars(select(Alert.user_id))) == {owner.user_id, viewer.user_id}


def test_member_who_disabled_the_kind_gets_no_alert(session, owner, analyst):
    save_row(session, DisabledAlertKind(user_id=analyst.user_id, kind="new_match"))
    save_row(session, DisabledAlertKind(user_id=owner.user_id, kind="deadline"))

    store_alerts(session, owner.org_id)

    assert session.scalars(select(Alert.user_id)).all() == [owner.user_id]


def test_named_users_get_the_alert_only_if_they_are_members(session, owner, analyst, other_owner):
    store_alerts(session, owner.org_id, user_ids=[analyst.user_id, other_owner.user_id])

    assert session.scalars(select(Alert.user_id)).all() == [analyst.user_id]


def test_title_is_in_the_recipients_language_and_names_the_organization(session, settings, owner):
    create_actor(session, settings, org_id=owner.org_id, user=create_user(session, language="en"))

    store_alerts(session, owner.org_id)

    assert {alert.title for alert in read_alerts(session)} == {
        "Nova licitação: 85 pontos · Alvorada Higiene Ltda",
        "New tender: 85 points · Alvorada Higiene Ltda",
    }


def test_repeated_key_creates_one_alert(session, owner):
    assert store_alerts(session, owner.org_id, [1, 1]) == 1
    assert store_alerts(session, owner.org_id, [1]) == 0


def test_rollback_discards_the_alert_and_its_push(session, owner):
    create_device(session, owner)

    create_alerts(session, [build_draft(owner.org_id)])
    session.rollback()

    assert session.scalars(select(Alert)).all() == []
    assert session.scalars(select(PushDelivery)).all() == []


def test_thousands_of_drafts_take_three_statements(session, owner, analyst):
    create_device(session, owner)

    with record_statements(session.connection()) as statements:
        assert store_alerts(session, owner.org_id, range(3000)) == 6000
    assert len(statements) == 3
