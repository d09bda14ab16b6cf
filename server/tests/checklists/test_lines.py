from datetime import date

import pytest

from certame.board.merging import merge_opportunities
from tests.factories import create_document, create_opportunity
from tests.notice_factories import create_notice

NAME = "Carta do fabricante"


def test_other_document_is_not_met_by_any_file(session, owner, create_checklist, get_lines):
    create_document(session, owner.org_id, type="other", title="Cardápio")

    assert get_lines(create_checklist("other"))["other"]["state"] == "missing"


def test_named_line_is_added_once(client, owner, create_checklist):
    path = f"{create_checklist()}/lines"
    client.post(path, headers=owner.headers, json={"name": NAME})

    checklist = client.post(path, headers=owner.headers, json={"name": NAME.upper()}).json()

    assert [(line["name"], line["state"]) for line in checklist["lines"]] == [(NAME, "missing")]


def test_named_line_links_the_document_with_its_name(
    client, session, owner, create_checklist, get_lines
):
    create_document(session, owner.org_id, type="other", title=NAME)
    path = create_checklist()

    client.post(f"{path}/lines", headers=owner.headers, json={"name": NAME})

    assert get_lines(path)[NAME]["state"] == "valid"


def test_named_line_can_be_removed(client, owner, create_checklist, get_lines):
    path = create_checklist("federal")
    client.post(f"{path}/lines", headers=owner.headers, json={"name": NAME})

    client.delete(f"{path}/lines/{get_lines(path)[NAME]['id']}", headers=owner.headers)

    assert list(get_lines(path)) == ["federal"]


@pytest.fixture
def linked_path(client, session, owner, create_checklist):
    """A checklist whose line links the expired one of two state certificates."""
    create_document(session, owner.org_id, subtype="state", expires_at=date(2027, 6, 1))
    expired = create_document(session, owner.org_id, subtype="state", expires_at=date(2027, 1, 1))
    path = create_checklist("state")
    client.put(f"{path}/lines/state", headers=owner.headers, json={"document_id": str(expired.id)})
    return path


def test_chosen_document_decides_the_cards_count(client, owner, linked_path):
    card = client.get(linked_path.removesuffix("/checklist"), headers=owner.headers).json()

    assert card["pending_document_count"] == 1


def test_deleting_the_chosen_document_restores_the_automatic_link(
    client, owner, linked_path, get_lines
):
    document_id = get_lines(linked_path)["state"]["document"]["id"]

    client.delete(f"/documents/{document_id}", headers=owner.headers)

    line = get_lines(linked_path)["state"]
    assert (line["state"], line["is_document_chosen"]) == ("valid", False)


def test_closed_card_has_no_pending_count(client, owner, create_checklist):
    path = create_checklist("federal", stage="dropped")

    assert client.get(path, headers=owner.headers).json()["pending_count"] == 0


def test_merged_card_keeps_the_named_lines_of_both(session, owner, get_lines):
    merged, kept = (
        create_opportunity(
            session, owner.org_id, create_notice(session).id, line_names={name: name}
        )
        for name in ("Carta", "Laudo")
    )

    merge_opportunities(session, merged.tender_id, kept.tender_id)
    session.commit()

    assert sorted(get_lines(f"/opportunities/{kept.id}/checklist")) == ["Carta", "Laudo"]
