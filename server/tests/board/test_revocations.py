from certame.board.revocations import drop_revoked_opportunities
from certame.notices.models import Notice, NoticeStatus
from tests.board_requests import (
    get_card,
    get_logged_stages,
    post_move,
    post_reopen,
)
from tests.notice_factories import create_duplicate
from tests.responses import get_error


def revoke_notice(session, notice_id):
    notice = session.get(Notice, notice_id)
    notice.status = NoticeStatus.REVOKED
    return drop_revoked_opportunities(session, [notice.tender_id])


def test_revoked_notice_drops_its_card_with_a_system_entry(client, session, owner, card):
    revoke_notice(session, card["notice_id"])

    dropped = get_card(client, owner, card)
    entry = dropped["stage_log"][-1]
    assert (dropped["stage"], entry["kind"], entry["by_user"]) == ("dropped", "system", None)


def test_second_run_drops_nothing(session, card):
    assert len(revoke_notice(session, card["notice_id"])) == 1
    assert revoke_notice(session, card["notice_id"]) == []


def test_revocation_keeps_an_awarded_card(client, session, owner, card):
    post_move(client, owner, card, "awarded", awarded_value="100")

    revoke_notice(session, card["notice_id"])

    assert get_card(client, owner, card)["stage"] == "awarded"


def test_card_of_a_revoked_notice_cannot_move_again(client, session, owner, card):
    revoke_notice(session, card["notice_id"])

    assert get_error(post_move(client, owner, card, "analysis")) == (409, "notice_revoked")


def test_reopened_card_of_a_revoked_notice_is_dropped(client, session, owner, card):
    post_move(client, owner, card, "lost")
    revoke_notice(session, card["notice_id"])

    reopened = post_reopen(client, owner, card).json()

    assert get_logged_stages(reopened) == ["monitoring", "lost", "monitoring", "dropped"]


def test_card_follows_the_live_record_when_its_own_is_revoked(client, session, owner, card):
    live_record = create_duplicate(session, card["notice_id"], is_listed=True)

    revoke_notice(session, card["notice_id"])

    followed = get_card(client, owner, card)
    assert (followed["stage"], followed["notice_id"]) == ("monitoring", live_record.id)


def test_card_is_dropped_when_the_last_live_record_is_revoked(client, session, owner, card):
    live_record = create_duplicate(session, card["notice_id"], is_listed=True)
    revoke_notice(session, card["notice_id"])

    revoke_notice(session, live_record.id)

    assert get_card(client, owner, card)["stage"] == "dropped"
