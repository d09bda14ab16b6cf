from dataclasses import replace
from datetime import timedelta

from sqlalchemy import delete, select

from certame.accounts.models import User
from certame.alerts.jobs import remove_old_rows
from certame.alerts.models import Alert
from certame.alerts.push_gateway import create_push_service
from certame.app import attach_services
from certame.organizations.models import Member
from tests.alerts.factories import store_alerts
from tests.factories import create_actor


def list_targets(client, actor, **params):
    page = client.get("/alerts", headers=actor.headers, params=params).json()
    return [item["target_id"] for item in page["items"]]


def count_unread(client, actor):
    return client.get("/alerts/unread-count", headers=actor.headers).json()["count"]


def test_inbox_lists_all_of_the_users_organizations_newest_first(
    client, session, settings, owner, other_owner
):
    second_membership = create_actor(session, settings, user=session.get(User, owner.user_id))
    store_alerts(session, owner.org_id, [1])
    store_alerts(session, second_membership.org_id, [2])
    store_alerts(session, other_owner.org_id, [3])

    assert list_targets(client, owner) == ["notice-2", "notice-1"]


def test_pages_split_alerts_of_the_same_instant_without_loss(client, session, owner):
    store_alerts(session, owner.org_id, range(25))
    cursor = client.get("/alerts", headers=owner.headers).json()["next_cursor"]

    targets = list_targets(client, owner) + list_targets(client, owner, cursor=cursor)

    assert len(targets) == len(set(targets)) == 25


def test_removed_member_sees_no_alert_of_that_organization(client, session, analyst):
    store_alerts(session, analyst.org_id)

    session.execute(delete(Member).filter_by(id=analyst.member_id))

    assert list_targets(client, analyst) == []


def test_viewer_marks_one_alert_as_read(client, session, viewer):
    store_alerts(session, viewer.org_id, [1, 2], user_ids=[viewer.user_id])
    alert_id = session.scalar(select(Alert.id).filter_by(target_id="notice-1"))

    client.post(f"/alerts/{alert_id}/read", headers=viewer.headers)

    assert list_targets(client, viewer, is_unread_only=True) == ["notice-2"]


def test_another_users_alert_is_not_found(client, session, owner, other_owner):
    store_alerts(session, owner.org_id)
    alert_id = session.scalar(select(Alert.id))

    assert client.post(f"/alerts/{alert_id}/read", headers=other_owner.headers).status_code == 404


def test_mark_all_read_affects_only_the_user(client, session, owner, analyst):
    store_alerts(session, owner.org_id, [1, 2])

    client.post("/alerts/read", headers=owner.headers)

    assert (count_unread(client, owner), count_unread(client, analyst)) == (0, 2)


def test_preferences_keep_the_last_choice_for_each_kind(client, viewer):
    for kind, is_enabled in [
        ("deadline", False),
        ("share", False),
        ("share", False),
        ("deadline", True),
    ]:
        client.put(
            f"/alert-preferences/{kind}", headers=viewer.headers, json={"is_enabled": is_enabled}
        )

    response = client.get("/alert-preferences", headers=viewer.headers)

    assert response.json()["disabled_kinds"] == ["share"]


def test_push_is_unavailable_without_a_gateway(api, client, services, owner):
    attach_services(api, replace(services, push=create_push_service(services.settings)))

    response = client.get("/alert-preferences", headers=owner.headers)

    assert response.json()["is_push_available"] is False


def test_alerts_older_than_a_year_are_removed(services, session, owner, time_machine):
    store_alerts(session, owner.org_id, [1])
    time_machine.move_to(timedelta(days=366))
    store_alerts(session, owner.org_id, [2])

    remove_old_rows(services)

    assert session.scalars(select(Alert.target_id)).all() == ["notice-2"]
