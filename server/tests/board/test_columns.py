from datetime import timedelta

from certame.core.clock import get_now
from tests.board_requests import add_card, get_card, get_titles, patch_card, post_move
from tests.statements import record_statements


def get_totals(client, actor, **params):
    columns = client.get("/board", params=params, headers=actor.headers).json()["columns"]
    return {column["stage"]: (column["count"], column["total_value"]) for column in columns}


def get_column(client, actor, **params):
    return client.get("/opportunities", params=params, headers=actor.headers)


def test_column_sends_a_card_exactly_as_its_validated_route_does(client, session, owner, card):
    tomorrow = (get_now() + timedelta(days=1)).isoformat()
    task = {"title": "Visita técnica", "due_at": tomorrow, "assignee_id": str(owner.user_id)}
    for response in (
        client.post(f"/opportunities/{card['id']}/tasks", json=task, headers=owner.headers),
        post_move(client, owner, card, "submitted", bid_value="80.50"),
        patch_card(
            client, owner, card, assignee_id=str(owner.user_id), challenge_deadline=tomorrow
        ),
    ):
        response.raise_for_status()

    assert get_column(client, owner).json()["items"] == [get_card(client, owner, card)]


def test_column_totals_use_the_most_definite_value(client, session, owner, other_owner):
    add_card(client, session, other_owner)
    add_card(client, session, owner)
    add_card(client, session, owner, estimated_value=None)
    post_move(client, owner, add_card(client, session, owner), "submitted", bid_value="80.50")
    post_move(
        client,
        owner,
        add_card(client, session, owner),
        "awarded",
        bid_value="80",
        awarded_value="70",
    )

    assert get_totals(client, owner) == {
        "monitoring": (2, "100000.00"),
        "analysis": (0, "0"),
        "preparing": (0, "0"),
        "submitted": (1, "80.50"),
        "awarded": (1, "70"),
        "lost": (0, "0"),
        "dropped": (0, "0"),
    }


def test_assignee_filter_applies_to_cards_and_totals(client, session, owner):
    add_card(client, session, owner, title="Unassigned")
    patch_card(
        client,
        owner,
        add_card(client, session, owner, title="Assigned"),
        assignee_id=str(owner.user_id),
    )

    assert get_titles(get_column(client, owner, assignee=str(owner.user_id))) == ["Assigned"]
    assert get_titles(get_column(client, owner, assignee="none")) == ["Unassigned"]
    assert get_totals(client, owner, assignee="none")["monitoring"] == (1, "100000.00")


def test_totals_say_how_they_count_a_requested_card(client, session, owner, other_owner):
    cards = [add_card(client, session, actor) for actor in (owner, owner, other_owner)]
    for card in cards[:2]:
        post_move(client, owner, card, "submitted", bid_value="80.50")
    params = {"opportunity_id": [cards[0]["id"], cards[2]["id"]]}

    board = client.get("/board", params=params, headers=owner.headers).json()

    assert board["counted_cards"] == [
        {"id": cards[0]["id"], "stage": "submitted", "value": "80.50"}
    ]
    assert board["columns"][3] == {"stage": "submitted", "count": 2, "total_value": "161.00"}


def test_column_before_submission_is_paged_by_nearest_deadline(client, session, owner):
    add_card(client, session, owner, title="None", proposal_deadline=None)
    add_card(client, session, owner, title="None", proposal_deadline=None)
    add_card(client, session, owner, title="Late", proposal_deadline=get_now() + timedelta(days=9))
    add_card(client, session, owner, title="Soon", proposal_deadline=get_now() + timedelta(days=1))

    first_page = get_column(client, owner, stage="monitoring", limit=3)
    second_page = get_column(
        client, owner, stage="monitoring", cursor=first_page.json()["next_cursor"]
    )

    assert (get_titles(first_page), get_titles(second_page)) == (["Soon", "Late", "None"], ["None"])


def test_closed_column_starts_with_the_latest_change(client, session, owner):
    cards = [add_card(client, session, owner, title=title) for title in ("Latest", "Earliest")]
    for card in reversed(cards):
        post_move(client, owner, card, "lost")

    assert get_titles(get_column(client, owner, stage="lost")) == ["Latest", "Earliest"]


def test_statement_count_does_not_grow_with_the_cards(client, session, engine, owner, card):
    def count_statements():
        with record_statements(engine) as statements:
            get_column(client, owner, stage="monitoring")
        return len(statements)

    single_card_count = count_statements()
    for _ in range(5):
        add_card(client, session, owner)

    assert count_statements() == single_card_count
