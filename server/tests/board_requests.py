"""Requests that the board and dashboard tests share."""

from tests.notice_factories import create_notice


def post_card(client, actor, notice_id):
    return client.post("/opportunities", json={"notice_id": notice_id}, headers=actor.headers)


def add_card(client, session, actor, **notice_values):
    return post_card(client, actor, create_notice(session, **notice_values).id).json()


def get_card(client, actor, card):
    return client.get(f"/opportunities/{card['id']}", headers=actor.headers).json()


def patch_card(client, actor, card, **changes):
    return client.patch(f"/opportunities/{card['id']}", json=changes, headers=actor.headers)


def post_move(client, actor, card, to_stage, **values):
    """Move the card as a client whose copy of it is `card`."""
    known_move_ids = [entry["id"] for entry in card["stage_log"]]
    known_move_ids += [change["action_id"] for change in card["field_changes"]]
    body = {"to_stage": to_stage, "known_move_ids": known_move_ids} | values
    return client.post(f"/opportunities/{card['id']}/moves", json=body, headers=actor.headers)


def post_reopen(client, actor, card):
    return client.post(f"/opportunities/{card['id']}/reopen", headers=actor.headers)


def get_logged_stages(card):
    return [entry["to_stage"] for entry in card["stage_log"]]


def get_titles(response):
    return [card["notice"]["title"] for card in response.json()["items"]]
