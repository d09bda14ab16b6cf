from datetime import timedelta

from certame.accounts.models import User
from certame.board.models import Stage
from certame.core.clock import get_now, get_today
from certame.notices.models import NoticeStatus
from certame.vault.models import DocumentSubtype
from tests.factories import create_actor, create_document, create_opportunity, create_organization
from tests.notice_factories import create_notice


def get_agenda(client, actor, cursor=None):
    return client.get("/agenda", params={"cursor": cursor}, headers=actor.headers).json()


def create_certificate(session, org_id, days_until_expiry):
    expires_at = get_today() + timedelta(days=days_until_expiry)
    create_document(session, org_id, subtype=DocumentSubtype.FEDERAL, expires_at=expires_at)


def test_agenda_orders_the_entries_of_all_clients_by_date(client, session, settings, owner):
    second = create_organization(session, legal_name="Bitávia")
    create_actor(session, settings, org_id=second.id, user=session.get(User, owner.user_id))
    notice = create_notice(session, challenge_deadline=get_now() + timedelta(days=3))
    create_opportunity(session, owner.org_id, notice.id)
    create_certificate(session, second.id, days_until_expiry=6)

    items = get_agenda(client, owner)["items"]

    assert [(item["kind"], item["legal_name"]) for item in items] == [
        ("challenge_deadline", "Alvorada Higiene Ltda"),
        ("document_expiry", "Bitávia"),
        ("proposal_deadline", "Alvorada Higiene Ltda"),
    ]


def test_agenda_omits_organizations_of_other_users(client, session, owner, other_owner):
    create_opportunity(session, other_owner.org_id, create_notice(session).id)
    create_certificate(session, other_owner.org_id, days_until_expiry=6)

    assert get_agenda(client, owner)["items"] == []


def test_agenda_omits_a_dropped_card(client, session, owner):
    notice = create_notice(session)
    create_opportunity(session, owner.org_id, notice.id, stage=Stage.DROPPED)

    assert get_agenda(client, owner)["items"] == []


def test_agenda_omits_a_suspended_notice(client, session, owner):
    notice = create_notice(session, status=NoticeStatus.SUSPENDED)
    create_opportunity(session, owner.org_id, notice.id)

    assert get_agenda(client, owner)["items"] == []


def test_agenda_omits_a_certificate_that_has_a_newer_copy(client, session, owner):
    create_certificate(session, owner.org_id, days_until_expiry=6)
    create_certificate(session, owner.org_id, days_until_expiry=170)

    assert get_agenda(client, owner)["items"] == []


def test_pages_hold_each_entry_with_an_equal_deadline_once(client, session, owner):
    deadline = get_now() + timedelta(days=2)
    for _ in range(41):
        notice = create_notice(session, proposal_deadline=deadline)
        create_opportunity(session, owner.org_id, notice.id)

    first_page = get_agenda(client, owner)
    items = first_page["items"] + get_agenda(client, owner, first_page["next_cursor"])["items"]

    assert len(items) == len({item["id"] for item in items}) == 41
