from datetime import timedelta

import pytest
from sqlalchemy import select

from certame.alerts.deliveries import RETRY_DELAYS, send_due_pushes
from certame.alerts.models import Alert
from certame.billing.gates import has_premium
from certame.core.clock import get_now
from certame.core.errors import DomainError
from certame.core.ports.push import PushOutcome
from certame.ingestion.models import DetailFetch, FetchKind
from certame.organizations.models import Organization
from certame.summaries.models import SummaryStatus, TenderSummary
from tests.alerts.factories import create_device, store_alerts
from tests.factories import grant_premium, save_row
from tests.notice_factories import create_notice
from tests.responses import get_error


def test_granted_plan_lasts_through_its_last_day(session, owner, run_command, time_machine):
    run_command("grant-plan", owner.org_id, "--until", "2099-03-31")

    time_machine.move_to("2099-04-01T02:59:00Z", tick=False)
    assert has_premium(session, owner.org_id)
    time_machine.shift(timedelta(minutes=1))
    assert not has_premium(session, owner.org_id)


def test_organization_is_found_by_its_masked_cnpj(session, owner, run_command):
    session.get(Organization, owner.org_id).cnpj = "11222333000181"

    run_command("grant-plan", "11.222.333/0001-81", "--until", "2099-03-31")

    assert has_premium(session, owner.org_id)


def test_shared_cnpj_lists_its_organizations(session, owner, other_owner, run_command):
    for actor in (owner, other_owner):
        session.get(Organization, actor.org_id).cnpj = "11222333000181"

    with pytest.raises(DomainError, match=str(other_owner.org_id)):
        run_command("suspend-organization", "11222333000181")


def test_past_date_is_refused(owner, run_command):
    with pytest.raises(DomainError, match="2020-01-01 is in the past"):
        run_command("grant-plan", owner.org_id, "--until", "2020-01-01")


def test_revoked_plan_ends_now(session, owner, run_command):
    run_command("grant-plan", owner.org_id, "--until", "2099-03-31")

    run_command("revoke-plan", owner.org_id)

    assert not has_premium(session, owner.org_id)


def test_purchased_plan_cannot_be_revoked(session, owner, run_command):
    grant_premium(session, owner.org_id, is_purchased=True)

    with pytest.raises(DomainError, match="has no granted plan"):
        run_command("revoke-plan", owner.org_id)


def test_suspended_organization_is_refused(client, owner, other_owner, run_command):
    run_command("suspend-organization", owner.org_id)

    response = client.get("/matches", headers=owner.headers)

    assert get_error(response) == (403, "organization_suspended")
    assert client.get("/matches", headers=other_owner.headers).status_code == 200


def test_suspended_organization_gets_no_alert(session, owner, run_command):
    run_command("suspend-organization", owner.org_id)

    store_alerts(session, owner.org_id)

    assert session.scalars(select(Alert)).all() == []


def test_resumed_organization_is_admitted(client, owner, run_command):
    run_command("suspend-organization", owner.org_id)

    run_command("resume-organization", owner.org_id)

    assert client.get("/matches", headers=owner.headers).status_code == 200


def test_postponed_fetch_becomes_due(session, run_command):
    fetch = DetailFetch(notice_id=create_notice(session).id, portal="pncp", kind=FetchKind.DETAILS)
    fetch.attempt_count, fetch.due_at = 6, get_now() + timedelta(hours=5)
    save_row(session, fetch)

    run_command("retry-failed")

    assert fetch.due_at <= get_now()


def test_failed_summary_becomes_due(session, run_command):
    tender_id = create_notice(session).tender_id
    summary = TenderSummary(tender_id=tender_id, status=SummaryStatus.FAILED, attempt_count=3)
    save_row(session, summary)

    run_command("retry-failed")

    assert (summary.run_at <= get_now(), summary.attempt_count) == (True, 0)


def test_push_that_used_up_its_attempts_is_sent_again(
    services, session, owner, run_command, running_clock
):
    create_device(session, owner)
    store_alerts(session, owner.org_id)
    services.push.send = lambda messages: [PushOutcome.FAILED] * len(messages)
    for delay in (timedelta(), *RETRY_DELAYS):
        running_clock.shift(delay)
        send_due_pushes(services.session_factory, services.push)

    assert "pushes: 1 due now" in run_command("retry-failed")
