from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from certame.accounts.models import Language, User
from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeItem, NoticeStatus
from tests.factories import create_match, create_opportunity, grant_premium
from tests.notice_factories import create_duplicate, create_notice
from tests.pdf_reading import read_text
from tests.responses import get_error

NOW = datetime(2027, 1, 11, 12, tzinfo=UTC)
CATALOG_EVIDENCE = {"similarity": 1, "catalog_item_count": 1, "catalog_item_names": ["Rodo duplo"]}


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def request_shortlist(client, owner):
    def request_shortlist(*notice_ids, actor=owner, **fields):
        body = {"notice_ids": notice_ids, **fields}
        return client.post("/shortlist", json=body, headers=actor.headers)

    return request_shortlist


@pytest.fixture
def read_shortlist(request_shortlist):
    def read_shortlist(*notice_ids, **fields):
        return read_text(request_shortlist(*notice_ids, **fields).raise_for_status().content)

    return read_shortlist


@pytest.mark.parametrize(
    "expected",
    [
        "Alvorada Higiene Ltda CNPJ 11.222.333/0001-81",
        "em 11 jan 2027, 09:00",
        "1. Materiais de limpeza Município de Botucatu · Botucatu/SP",
        "R$ 100.000,00",
        "21 jan 2027, 09:00",
        "18 jan 2027 (estimativa)",
        "Modalidade: Pregão eletrônico 10/2027",
    ],
)
def test_shortlist_states_the_client_and_the_tender(session, read_shortlist, expected):
    notice = create_notice(session, challenge_deadline=NOW + timedelta(days=7))

    assert expected in read_shortlist(notice.id)


def test_portal_address_is_a_link(session, request_shortlist):
    notice = create_notice(session, source_url='https://portal.example/edital?a=1&b="2"')

    assert b'/URI (https://portal.example/edital?a=1&b="2")' in request_shortlist(notice.id).content


def test_tenders_keep_the_chosen_order(session, read_shortlist):
    first, second = create_notice(session, title="Pneus"), create_notice(session, title="Uniformes")

    text = read_shortlist(second.id, first.id)

    assert text.index("1. Uniformes") < text.index("2. Pneus")


def test_match_gives_its_reasons_and_only_its_items(session, owner, read_shortlist):
    notice = create_notice(session, ["Cadeira giratória", "Papel toalha"])
    evidence = {"found_keywords": ["papel"], "keyword_count": 1, "notice_item_numbers": [2]}
    create_match(session, owner.org_id, notice.id, evidence=evidence)

    text = read_shortlist(notice.id)

    assert "Por que combina: O texto cita “papel” (1 de 1) Itens que combinam" in text
    assert "Papel toalha" in text
    assert "Cadeira giratória" not in text


def test_tender_without_a_match_lists_its_most_valuable_items(session, read_shortlist):
    notice = create_notice(session, [f"Produto {letter}" for letter in "ABCDEFG"])
    values = {"quantity": 1000, "unit": "UN", "unit_value": Decimal("0.1275"), "total_value": 127.5}
    session.execute(update(NoticeItem).filter_by(number=7).values(values))

    text = read_shortlist(notice.id)

    assert "Itens: os 5 principais de 7" in text
    assert "Produto D – – – 7 Produto G 1.000 UN R$ 0,1275 R$ 127,50" in text


def test_cancelled_item_is_omitted(session, read_shortlist):
    notice = create_notice(session, ["Cadeira giratória"])
    session.execute(update(NoticeItem).values(is_cancelled=True))

    assert "Cadeira giratória" not in read_shortlist(notice.id)


@pytest.mark.parametrize(("remaining_days", "is_shown"), [(1, True), (-1, False)])
def test_catalog_reason_needs_a_current_plan(
    session, owner, read_shortlist, remaining_days, is_shown
):
    notice = create_notice(session)
    create_match(session, owner.org_id, notice.id, evidence=CATALOG_EVIDENCE)
    grant_premium(session, owner.org_id, expires_at=NOW + timedelta(days=remaining_days))

    assert ("Rodo duplo" in read_shortlist(notice.id)) is is_shown


def test_notes_and_bid_value_are_omitted(client, session, owner, read_shortlist):
    notice = create_notice(session)
    text_before = read_shortlist(notice.id)
    create_opportunity(session, owner.org_id, notice.id, bid_value=Decimal(87654))
    path = f"/notices/{notice.id}/annotations"
    client.post(path, json={"body": "Margem baixa"}, headers=owner.headers).raise_for_status()

    assert read_shortlist(notice.id) == text_before


def test_match_of_another_organization_is_omitted(session, other_owner, read_shortlist):
    notice = create_notice(session)
    create_match(session, other_owner.org_id, notice.id, evidence={"found_keywords": ["papel"]})

    assert "Por que combina" not in read_shortlist(notice.id)


def test_manual_card_is_visible_only_to_its_organization(
    client, session, owner, other_owner, request_shortlist, read_shortlist
):
    body = {"title": "Cotação de pneus", "agency": "SESC"}
    client.post("/manual-cards", json=body, headers=owner.headers)
    notice_id = session.scalar(select(Notice.id))

    response = request_shortlist(notice_id, actor=other_owner)

    assert get_error(response) == (404, "notice_not_found")
    assert "1. Cotação de pneus SESC" in read_shortlist(notice_id)


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (NoticeStatus.CHALLENGED, "Impugnada. O edital foi impugnado"),
        (NoticeStatus.SUSPENDED, "Suspensa. O órgão suspendeu"),
        (NoticeStatus.CLOSED, "Encerrada. Esta licitação não recebe mais propostas."),
        (NoticeStatus.AWARDED, "Homologada. Esta licitação já tem resultado."),
        (NoticeStatus.REVOKED, "Revogada. O órgão revogou"),
    ],
)
def test_status_is_stated(session, read_shortlist, status, expected):
    assert expected in read_shortlist(create_notice(session, status=status).id)


def test_tender_past_its_deadline_is_stated_as_closed(session, read_shortlist):
    notice = create_notice(session, proposal_deadline=get_now() - timedelta(minutes=1))

    assert "Encerrada." in read_shortlist(notice.id)


def test_merged_notices_are_one_entry(session, read_shortlist):
    notice = create_notice(session)
    create_duplicate(session, notice.id, id="pcp-77", title="Registro antigo")

    text = read_shortlist("pcp-77", notice.id)

    assert "Publicada também como pcp-77." in text
    assert text.count("Valor estimado") == 1


def test_idempotency_key_is_ignored(client, session, owner):
    body = {"notice_ids": [create_notice(session).id]}

    response = client.post(
        "/shortlist", json=body, headers=owner.headers | {"Idempotency-Key": "1"}
    )

    assert response.headers["Content-Type"] == "application/pdf"


def test_message_is_literal_text(session, read_shortlist):
    message = '<b>Olá</b> & <img src="x.png"/> {0}'

    assert message in read_shortlist(create_notice(session).id, message=message)


def test_shortlist_follows_the_language_of_the_user(session, owner, read_shortlist):
    session.execute(update(User).filter_by(id=owner.user_id).values(language=Language.ENGLISH))

    text = read_shortlist(create_notice(session).id)

    assert "Proposals until 21 Jan 2027, 09:00" in text
    assert "Page 1 of 1" in text


def test_more_than_30_tenders_are_refused(request_shortlist):
    assert request_shortlist(*map(str, range(31))).status_code == 422


def test_unknown_notice_is_refused(request_shortlist):
    assert get_error(request_shortlist("missing")) == (404, "notice_not_found")
