"""The built-in answers to a question that has no tender attached."""

from datetime import timedelta

import pytest

from certame.core.clock import get_today
from tests.factories import create_catalog_item, create_document, create_match, create_opportunity
from tests.notice_factories import create_notice
from tests.responses import get_error


def list_titles(answer):
    return [citation["title"] for citation in answer["citations"]]


def test_answer_needs_no_consent_and_calls_no_model(services, post_question):
    assert (post_question().status_code, services.ai.prompts) == (200, [])


def test_model_configured_later_needs_consent(settings, post_question):
    post_question()
    settings.ai_base_url = "http://127.0.0.1:9"

    assert get_error(post_question()) == (409, "consent_required")


def test_consent_state_tells_that_there_is_no_model(client, owner):
    state = client.get("/chat/consent", headers=owner.headers).json()

    assert state == {"is_granted": False, "is_built_in": True}


@pytest.mark.parametrize(
    ("question", "expected_title"),
    [
        ("Quais são as melhores oportunidades?", "Feed"),
        ("Which are the best opportunities?", "Feed"),
        ("tem algo novo pra mim", "Feed"),
        ("Quais são os próximos prazos?", "Quadro"),
        ("What are the next deadlines?", "Quadro"),
        ("o que vence essa semana", "Quadro"),
        ("quais licitações fecham amanhã?", "Quadro"),
        ("meus prazos de impugnação", "Quadro"),
        ("o que tenho pra fazer hoje", "Quadro"),
        ("como estão minhas licitações", "Quadro"),
        ("Algum documento vai vencer?", "FGTS"),
        ("Is any document about to expire?", "FGTS"),
        ("tem certidão vencida?", "FGTS"),
        ("quando vence a certidão trabalhista", "Trabalhista"),
        ("Tem licitação aberta de pneu?", "Pneus"),
        ("pneus", "Pneus"),
        ("quem compra pneu em são paulo", "Pneus"),
        ("Quais licitações de pneus fecham esta semana?", "Pneus"),
    ],
)
def test_question_cites_its_subject(session, owner, get_answer, question, expected_title):
    create_match(session, owner.org_id, create_notice(session, title="Feed").id)
    create_opportunity(session, owner.org_id, create_notice(session, title="Quadro").id)
    create_notice(session, title="Pneus", object="Aquisição de pneus")
    for title, day_count in [("FGTS", -1), ("Trabalhista", 90)]:
        expires_at = get_today() + timedelta(days=day_count)
        create_document(session, owner.org_id, title=title, expires_at=expires_at)

    assert list_titles(get_answer(question))[0] == expected_title


def test_search_keeps_to_the_named_state(session, get_answer):
    create_notice(session, object="Aquisição de pneus", uf="SP")

    assert get_answer("licitações de pneu no RJ")["citations"] == []


def test_attached_catalog_item_is_searched(session, owner, get_answer):
    item = create_catalog_item(session, owner.org_id, name="Pneu")
    notice = create_notice(session, object="Aquisição de pneus")

    answer = get_answer("Quem está comprando isto?", catalog_item_ids=[str(item.id)])

    assert answer["cited_notice_ids"] == [notice.id]


def test_attached_document_gives_its_expiry(session, owner, get_answer):
    document = create_document(session, owner.org_id, expires_at=get_today() - timedelta(days=1))

    answer = get_answer("Quando vence?", document_ids=[str(document.id)])

    assert f"venceu em {document.expires_at:%d/%m/%Y}" in answer["text"]


def test_empty_vault_is_not_in_order(get_answer):
    assert "não achei no cofre: Contrato social" in get_answer("docs em dia?")["text"]


def test_missing_documents_name_the_pending_cards(session, owner, get_answer):
    notice = create_notice(session)
    create_opportunity(session, owner.org_id, notice.id, required_doc_types=["attestation"])

    answer = get_answer("quais documentos faltam para as licitações do quadro")

    assert "**Materiais de limpeza**: documentos pendentes: 1" in answer["text"]


def test_old_undated_certificate_needs_attention(session, owner, get_answer):
    create_document(session, owner.org_id, title="Falência", subtype="bankruptcy")

    assert list_titles(get_answer("Algum documento vai vencer?")) == ["Falência"]


def test_fact_question_asks_for_a_tender(get_answer):
    assert "depende da licitação" in get_answer("qual o prazo de entrega?")["text"]


@pytest.mark.parametrize("question", ["oi", "???", "👍"])
def test_question_without_a_subject_gets_help(get_answer, question):
    assert get_answer(question)["text"].startswith("Pergunte pelos próximos prazos")


@pytest.mark.parametrize("question", ["melhores", "prazos", "documentos"])
def test_answer_has_nothing_of_another_organization(session, other_owner, get_answer, question):
    notice = create_notice(session)
    create_match(session, other_owner.org_id, notice.id)
    create_opportunity(session, other_owner.org_id, create_notice(session).id)
    create_document(session, other_owner.org_id, expires_at=get_today())

    assert get_answer(question)["citations"] == []
