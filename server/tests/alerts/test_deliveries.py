import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from datetime import datetime, timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import delete, select, update

from certame.accounts.models import AuthSession
from certame.alerts.deliveries import send_due_pushes
from certame.alerts.drafts import AlertContent
from certame.alerts.jobs import remove_old_rows
from certame.alerts.models import Alert, AlertKind, Device, PushDelivery
from certame.alerts.push_gateway import create_push_service
from certame.alerts.service import create_alerts
from certame.core.clock import get_now
from certame.core.ports.push import PushMessage, PushOutcome
from certame.organizations.models import Member
from tests.alerts.factories import build_draft, create_device, store_alerts
from tests.notice_factories import create_notice


@pytest.fixture(autouse=True)
def device(session, owner, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T10:00-03:00"), tick=False)
    return create_device(session, owner)


def send_pushes(services):
    send_due_pushes(services.session_factory, services.push)
    return services.push.sent_messages


def test_push_carries_the_text_and_the_target(services, session, owner):
    store_alerts(session, owner.org_id)
    alert_id = str(session.scalar(select(Alert.id)))

    assert send_pushes(services) == [
        PushMessage(
            token="device-token",
            platform="android",
            title="Nova licitação: 85 pontos · Alvorada Higiene Ltda",
            body="Materiais de limpeza\nMunicípio de Botucatu",
            data={
                "alert_id": alert_id,
                "org_id": str(owner.org_id),
                "kind": "new_match",
                "target_id": "notice-1",
            },
            collapse_id=alert_id,
        )
    ]


def test_accepted_push_is_not_sent_again(services, session, owner):
    store_alerts(session, owner.org_id)
    send_pushes(services)

    assert len(send_pushes(services)) == 1
    assert session.scalars(select(PushDelivery)).all() == []


def test_longest_text_fits_the_platforms_payload_limit(services, session, owner):
    store_alerts(
        session, owner.org_id, content=AlertContent(headline="📄" * 500, subject="📄" * 5000)
    )

    [message] = send_pushes(services)

    assert len(json.dumps(asdict(message), ensure_ascii=False).encode()) < 4096


def test_three_new_matches_get_a_push_each(services, session, owner):
    store_alerts(session, owner.org_id, range(3))

    assert len(send_pushes(services)) == 3


def test_four_new_matches_share_one_push(services, session, owner):
    store_alerts(session, owner.org_id, range(4))

    assert [(message.title, message.body) for message in send_pushes(services)] == [
        ("4 novas licitações para você", "Alvorada Higiene Ltda")
    ]


def test_shared_push_collapses_on_its_oldest_alert(services, session, owner, time_machine):
    store_alerts(session, owner.org_id)
    oldest_id = session.scalar(select(Alert.id))
    time_machine.shift(1)
    store_alerts(session, owner.org_id, range(10, 20))

    assert [message.collapse_id for message in send_pushes(services)] == [str(oldest_id)]


def test_other_kinds_never_share_a_push(services, session, owner):
    store_alerts(session, owner.org_id, range(4), kind=AlertKind.DEADLINE)

    assert len(send_pushes(services)) == 4


def test_batches_of_one_matching_run_share_a_push_within_five_seconds(
    services, session, owner, time_machine
):
    create_notice(session, is_match_pending=True)
    store_alerts(session, owner.org_id, [1, 2])
    send_pushes(services)
    time_machine.shift(5)
    store_alerts(session, owner.org_id, [3, 4])

    assert [message.title for message in send_pushes(services)] == ["4 novas licitações para você"]


def store_backlog_alerts(session, org_id, numbers):
    create_alerts(session, [build_draft(org_id, number) for number in numbers], is_backlog=True)
    session.commit()


def test_pushes_of_a_backlog_are_sent_after_the_others(services, session, owner, other_owner):
    create_device(session, other_owner, "other-token")
    store_backlog_alerts(session, owner.org_id, [1])
    store_alerts(session, other_owner.org_id)

    assert [message.token for message in send_pushes(services)] == ["other-token", "device-token"]


def test_matches_of_a_backlog_share_a_push_within_a_minute(services, session, owner, time_machine):
    create_notice(session, is_match_pending=True, fetched_at=get_now() - timedelta(hours=1))
    store_backlog_alerts(session, owner.org_id, [1, 2])
    time_machine.shift(59)
    send_pushes(services)
    store_backlog_alerts(session, owner.org_id, [3, 4])
    time_machine.shift(1)

    assert [message.title for message in send_pushes(services)] == ["4 novas licitações para você"]


def test_failed_push_is_retried_three_times_and_the_alert_remains(
    services, session, owner, time_machine
):
    services.push.outcome = PushOutcome.FAILED
    store_alerts(session, owner.org_id)
    attempt_counts = []

    for seconds in [0, 59, 1, 300, 900, 3600]:
        time_machine.shift(seconds)
        send_pushes(services)
        attempt_counts.append(services.push.attempt_count)

    assert attempt_counts == [1, 1, 2, 3, 4, 4]
    assert len(session.scalars(select(Alert)).all()) == 1


def test_push_claimed_by_a_killed_worker_is_sent_later(services, session, owner, time_machine):
    store_alerts(session, owner.org_id)
    with patch.object(services.push, "send", side_effect=SystemExit), pytest.raises(SystemExit):
        send_pushes(services)

    time_machine.shift(60)

    assert len(send_pushes(services)) == 1


def test_parallel_workers_send_each_push_once(services, session, owner, analyst):
    create_device(session, analyst, "second-token")
    store_alerts(session, owner.org_id, range(50), kind=AlertKind.DEADLINE)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_pushes, [services] * 4))

    assert len(services.push.sent_messages) == 100


def test_invalid_token_is_deleted(services, session, owner):
    services.push.outcome = PushOutcome.INVALID_TOKEN
    store_alerts(session, owner.org_id)

    send_pushes(services)

    assert session.scalars(select(Device.token)).all() == []


@pytest.mark.parametrize(
    "statement",
    [delete(AuthSession), delete(Member), update(Alert).values(read=True)],
    ids=["signed_out", "removed_from_organization", "already_read"],
)
def test_queued_push_is_withdrawn(services, session, owner, statement):
    store_alerts(session, owner.org_id)

    session.execute(statement)
    session.commit()

    assert send_pushes(services) == []


def test_push_is_not_sent_after_its_deadline(services, session, owner, time_machine):
    store_alerts(session, owner.org_id, expires_at=get_now() + timedelta(hours=1))

    time_machine.shift(timedelta(hours=1))

    assert send_pushes(services) == []


def test_silent_alert_has_no_push(services, session, owner):
    store_alerts(session, owner.org_id, is_silent=True)

    assert send_pushes(services) == []


def test_old_delivery_is_removed(services, session, owner, time_machine):
    store_alerts(session, owner.org_id)
    time_machine.shift(timedelta(hours=24))
    send_pushes(services)

    remove_old_rows(services)

    assert session.scalars(select(PushDelivery)).all() == []


def test_without_a_gateway_only_the_inbox_fills(services, session, settings, owner):
    store_alerts(session, owner.org_id)

    send_due_pushes(services.session_factory, create_push_service(settings))

    assert session.scalars(select(Alert.read)).all() == [False]
    assert session.scalars(select(PushDelivery)).all() == []


def test_token_moves_to_the_next_user_of_the_phone(client, services, session, owner, other_owner):
    store_alerts(session, owner.org_id, [1])
    body = {"token": "device-token", "platform": "android"}

    client.put("/devices/current", headers=other_owner.headers, json=body)
    store_alerts(session, other_owner.org_id, [2])

    assert [message.data["target_id"] for message in send_pushes(services)] == ["notice-2"]


def test_new_token_replaces_the_old_one_and_keeps_queued_pushes(client, services, session, owner):
    store_alerts(session, owner.org_id)

    client.put("/devices/current", headers=owner.headers, json={"token": "new", "platform": "ios"})

    assert [message.token for message in send_pushes(services)] == ["new"]
