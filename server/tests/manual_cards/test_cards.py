from datetime import timedelta

import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.manual_cards.service import close_expired_notices
from certame.notices.models import Notice, Tender
from certame.reminders.deadlines import send_proposal_reminders
from tests.board_requests import add_card, get_card, post_move
from tests.responses import get_error

DEADLINE = "2027-01-20T12:00:00Z"


def edit_card(client, actor, card, **body):
    return client.patch(f"/manual-cards/{card['id']}", json=body, headers=actor.headers)


def remove_card(client, actor, card):
    return client.delete(f"/opportunities/{card['id']}", headers=actor.headers)


def test_card_is_on_the_board(client, owner, create_card):
    create_card()

    cards = client.get("/opportunities?stage=monitoring", headers=owner.headers).json()["items"]

    assert [(card["notice"]["title"], card["is_manual"]) for card in cards] == [
        ("Pneus para a frota", True)
    ]


def test_column_total_counts_the_estimate(client, owner, create_card):
    create_card(estimated_value="1500.50")

    column = client.get("/board", headers=owner.headers).json()["columns"][0]

    assert column["total_value"] == "1500.50"


def test_estimate_of_zero_is_unknown(create_card):
    assert create_card(estimated_value="0.00")["notice"]["estimated_value"] is None


def test_municipality_gives_the_state(create_card):
    notice = create_card(municipality_code="3507506")["notice"]

    assert (notice["municipality"], notice["uf"]) == ("Botucatu", "SP")


def test_quotation_has_no_challenge_deadline(create_card):
    notice = create_card(proposal_deadline=DEADLINE)["notice"]

    assert (notice["modality"], notice["challenge_deadline"]) == ("Cotação", None)


def test_auction_has_an_estimated_challenge_deadline(create_card):
    notice = create_card(proposal_deadline=DEADLINE, modality_code=7)["notice"]

    assert notice["challenge_deadline"] == "2027-01-16T02:59:00Z"


def test_unknown_modality_is_refused(client, owner):
    body = {"title": "Pneus", "agency": "SESC", "modality_code": 99}

    assert client.post("/manual-cards", json=body, headers=owner.headers).status_code == 422


def test_edit_keeps_the_omitted_fields(client, owner, create_card):
    card = create_card(number="12/2027")

    edit_card(client, owner, card, title="Baterias")

    notice = get_card(client, owner, card)["notice"]
    assert (notice["title"], notice["number"]) == ("Baterias", "12/2027")


def test_portal_notice_cannot_be_edited(client, session, owner):
    card = add_card(client, session, owner)

    response = edit_card(client, owner, card, title="Baterias")

    assert get_error(response) == (404, "opportunity_not_found")


def test_card_closes_at_its_deadline(client, session, owner, create_card, clock):
    card = create_card(proposal_deadline="2027-01-11T13:05:00Z")
    clock.shift(timedelta(minutes=6))

    close_expired_notices(session)

    assert get_card(client, owner, card)["notice"]["status"] == "closed"


def test_card_with_a_past_deadline_starts_closed(client, owner, create_card):
    card = create_card(proposal_deadline="2027-01-08T12:00:00Z")

    assert get_card(client, owner, card)["notice"]["status"] == "closed"


def test_deadline_edited_into_the_past_closes_the_notice(client, owner, create_card):
    card = create_card()

    edit_card(client, owner, card, proposal_deadline="2027-01-08T12:00:00Z")

    assert get_card(client, owner, card)["notice"]["status"] == "closed"


def test_postponed_deadline_reopens_the_notice(client, owner, create_card):
    card = create_card(proposal_deadline="2027-01-08T12:00:00Z")

    edit_card(client, owner, card, proposal_deadline=DEADLINE)

    assert get_card(client, owner, card)["notice"]["status"] == "open"


def test_deadline_is_reminded(session, create_card):
    card = create_card(proposal_deadline="2027-01-12T12:00:00Z")

    send_proposal_reminders(session)

    assert [str(card_id) for card_id in session.scalars(select(Alert.opportunity_id))] == [
        card["id"]
    ]


def test_deadline_is_in_the_agenda(client, owner, create_card):
    create_card(proposal_deadline=DEADLINE)

    entries = client.get("/agenda", headers=owner.headers).json()["items"]

    assert [entry["title"] for entry in entries] == ["Pneus para a frota"]


def test_card_can_be_won(client, owner, create_card):
    card = create_card()
    post_move(client, owner, card, "submitted", bid_value="900.00")

    post_move(client, owner, card, "awarded", awarded_value="880.00")

    assert get_card(client, owner, card)["stage"] == "awarded"


def test_removal_deletes_what_was_typed(client, session, owner, create_card):
    remove_card(client, owner, create_card())

    assert session.scalars(select(Notice.id).union(select(Tender.id))).all() == []


@pytest.mark.parametrize("resource", ["annotations", "shares"])
def test_removal_that_would_lose_a_note_is_refused(client, owner, analyst, create_card, resource):
    card = create_card()
    body = {"body": "Ligar amanhã", "to_users": [str(owner.user_id)]}
    client.post(f"/notices/{card['notice_id']}/{resource}", json=body, headers=analyst.headers)

    assert get_error(remove_card(client, owner, card)) == (409, "opportunity_has_notes")
