from sqlalchemy import select

from certame.board.models import Opportunity
from certame.summaries.models import SummaryStatus, TenderSummary
from certame.summaries.service import ATTACHMENTS_DIGEST
from tests.factories import save_row
from tests.proposals.api_calls import edit_terms, get_resource, read_proposal
from tests.responses import get_error
from tests.sheet_factories import create_line

ATTACHMENT = {"attachment_id": "1", "attachment_title": "Edital", "entry_name": None}


def build_fact(field, value, *, is_business_days=False, is_ocr=False):
    return {
        "field": field,
        "value": value,
        "is_business_days": is_business_days,
        "passage": "",
        "pages": [ATTACHMENT | {"page": 1, "is_ocr": is_ocr}],
    }


def store_summary(session, card, *facts, file_status="read"):
    counts = {"page_count": 1, "read_page_count": 1, "ocr_page_count": 0}
    file = ATTACHMENT | counts | {"role": "edital", "status": file_status, "reason": None}
    summary = TenderSummary(
        tender_id=card.tender_id,
        status=SummaryStatus.READY,
        attachments_digest=session.scalar(select(ATTACHMENTS_DIGEST)),
        facts=list(facts),
        files=[file],
    )
    save_row(session, summary)


def get_terms(client, actor, card):
    return get_resource(client, actor, card, "proposal/overview").json()["terms"]


def test_terms_come_from_the_tender_summary(client, session, owner, card):
    delivery = build_fact("delivery_days", 7, is_business_days=True)
    store_summary(session, card, build_fact("proposal_validity_days", 90), delivery)

    terms = get_terms(client, owner, card)

    assert (terms["validity_days"], terms["delivery_term"], terms["payment_term"]) == (
        90,
        "Até 7 (sete) dias úteis, na forma do edital",
        "Conforme o edital",
    )


def test_partly_read_tender_gives_no_term(client, session, owner, card):
    store_summary(session, card, build_fact("delivery_days", 7), file_status="partly_read")

    assert get_terms(client, owner, card)["delivery_term"] == "Conforme o edital"


def test_scanned_page_gives_no_term(client, session, owner, card):
    store_summary(session, card, build_fact("delivery_days", 7, is_ocr=True))

    assert get_terms(client, owner, card)["delivery_term"] == "Conforme o edital"


def test_only_an_unedited_term_follows_a_later_summary(client, session, owner, card):
    edit_terms(client, owner, card, delivery_term="Imediata")
    store_summary(
        session, card, build_fact("proposal_validity_days", 90), build_fact("delivery_days", 7)
    )

    terms = get_terms(client, owner, card)

    assert (terms["validity_days"], terms["delivery_term"]) == (90, "Imediata")


def test_edits_of_two_members_are_both_printed(client, session, owner, analyst, card):
    create_line(session, card.id, 1)
    edit_terms(client, owner, card, validity_days=120, previous={"validity_days": 60})
    edit_terms(client, analyst, card, remarks="Garantia de 1 ano", previous={"remarks": ""})

    text = read_proposal(client, owner, card)

    assert "Validade da proposta: 120 (cento e vinte) dias" in text
    assert "Observações: Garantia de 1 ano" in text


def test_stale_edit_is_refused(client, owner, analyst, card):
    edit_terms(client, owner, card, validity_days=120)

    response = edit_terms(client, analyst, card, validity_days=90, previous={"validity_days": 60})

    assert get_error(response) == (409, "edit_conflict")


def test_proposal_for_a_quotation_names_no_edital(client, session, owner):
    fields = {"title": "Soro fisiológico", "agency": "Santa Casa"}
    card_id = client.post("/manual-cards", json=fields, headers=owner.headers).json()["id"]
    card = session.get_one(Opportunity, card_id)
    create_line(session, card.id, 1, quantity=10, unit_price=4)

    text = read_proposal(client, owner, card)

    assert "Conforme o pedido de cotação" in text
    assert "edital" not in text
