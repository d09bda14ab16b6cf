import pytest
from sqlalchemy import text

from tests.board.queued_moves import get_conflicts

INSERT_CONFLICT = """
    INSERT INTO move_conflicts (id, opportunity_id, user_id, winning_move_id, is_acknowledged)
    SELECT loser.id, loser.opportunity_id, users.id, winner.id, false
    FROM stage_logs winner
    JOIN stage_logs loser ON loser.opportunity_id = winner.opportunity_id AND loser.kind = 'created'
    JOIN users ON email = 'ana@example.com'
    WHERE winner.to_stage = 'lost'
"""


@pytest.fixture
def engine(engine):
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM move_conflicts"))
        connection.execute(text(INSERT_CONFLICT))
    return engine


def test_unreported_conflict_keeps_both_stages(client, owner):
    [conflict] = get_conflicts(client, owner)

    assert (conflict["to_stage"], conflict["winning_stage"]) == ("monitoring", "lost")
    assert conflict["is_read"] is False
