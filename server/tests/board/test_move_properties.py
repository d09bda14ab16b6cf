"""No sequence of moves, edits, reopenings and revocations breaks a stage rule."""

from datetime import datetime, timedelta
from itertools import pairwise
from uuid import uuid4

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from certame.board.models import Stage
from certame.board.revocations import drop_revoked_opportunities
from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeStatus
from tests.board_requests import add_card, get_card, patch_card, post_move, post_reopen

FINAL_STAGES = ("awarded", "lost")

amounts = st.sampled_from([None, "100.00"])
steps = st.fixed_dictionaries(
    {
        "action": st.sampled_from(["move"] * 8 + ["resend", "edit", "reopen"] * 2 + ["revoke"]),
        "is_owner": st.booleans(),
        "to_stage": st.sampled_from(Stage),
        "values": st.fixed_dictionaries(
            {}, optional={"bid_value": amounts, "awarded_value": amounts}
        ),
        "minutes_ago": st.sampled_from([0, 30, 90, 200, 1440, -1440]),
        "unseen_step_count": st.integers(0, 3),
    }
)


def assert_card_is_valid(card, owner):
    stage_log = card["stage_log"]
    assert (card["stage"], card["stage_changed_at"]) == (
        stage_log[-1]["to_stage"],
        stage_log[-1]["at"],
    )
    assert card["stage"] != "submitted" or card["bid_value"] is not None
    assert card["stage"] != "awarded" or card["awarded_value"] is not None
    assert card["notice"]["status"] != "revoked" or card["stage"] in (*FINAL_STAGES, "dropped")
    assert datetime.fromisoformat(card["updated_at"]) <= get_now()
    for previous, entry in pairwise(stage_log):
        assert entry["from_stage"] == previous["to_stage"] != entry["to_stage"]
        assert datetime.fromisoformat(previous["at"]) <= datetime.fromisoformat(entry["at"])
        assert (entry["kind"] == "reopened") == (entry["from_stage"] in FINAL_STAGES)
        assert entry["kind"] != "reopened" or entry["by_user"] == str(owner.user_id)


@seed(20270109)
@settings(max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(sequence=st.lists(steps, min_size=8, max_size=20))
def test_no_sequence_breaks_a_stage_rule(client, session, owner, analyst, time_machine, sequence):
    time_machine.move_to(get_now(), tick=False)
    versions = [add_card(client, session, owner)]
    last_move = None

    for step in sequence:
        time_machine.shift(timedelta(hours=1))
        actor = owner if step["is_owner"] else analyst
        card = versions[-1]
        match step["action"]:
            case "move":
                last_move = step["values"] | {
                    "id": str(uuid4()),
                    "actor": actor,
                    "card": versions[max(0, len(versions) - 1 - step["unseen_step_count"])],
                    "to_stage": step["to_stage"],
                    "acted_at": (get_now() - timedelta(minutes=step["minutes_ago"])).isoformat(),
                }
                if post_move(client, **last_move).is_error:
                    last_move = None
            case "resend" if last_move:
                post_move(client, **last_move)
                assert get_card(client, owner, card) == card
            case "edit":
                patch_card(client, actor, card, **step["values"])
            case "reopen":
                post_reopen(client, actor, card)
            case "revoke":
                notice = session.get(Notice, card["notice_id"])
                notice.status = NoticeStatus.REVOKED
                drop_revoked_opportunities(session, [notice.tender_id])

        versions.append(get_card(client, owner, card))
        assert_card_is_valid(versions[-1], owner)
        assert versions[-1]["stage_log"][: len(card["stage_log"])] == card["stage_log"]
