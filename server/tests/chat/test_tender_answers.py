"""The built-in answers about an attached tender."""

from datetime import UTC, datetime, timedelta

import pytest

from certame.accounts.models import Language, User
from certame.core.clock import get_today
from certame.notices.models import NoticeStatus
from certame.summaries.models import FileRole, SummaryStatus
from certame.vault.requirements import USUAL_REQUIREMENTS
from tests.chat.factories import (
    build_amendment,
    build_fact,
    build_required_document,
    create_page,
    create_summary,
)
from tests.factories import create_document, create_match, create_opportunity
from tests.notice_factories import create_notice

DOCUMENTS_QUESTION = "Minha documentação está em dia?"


@pytest.fixture
def notice(session):
    return create_notice(session, ["Detergente neutro", "Luva de látex 2*3*4"])


@pytest.fixture
def ask_about_notice(notice, get_answer):
    return lambda text: get_answer(text, notice_id=notice.id)


@pytest.fixture
def usual_documents(session, owner):
    expires_at = get_today() + timedelta(days=90)
    for subtype in USUAL_REQUIREMENTS:
        create_document(session, owner.org_id, subtype=subtype, expires_at=expires_at)


def list_pages(answer):
    return [citation["page"]["page"] for citation in answer["citations"] if citation["page"]]


def test_fact_is_quoted_with_its_page(session, notice, ask_about_notice):
    create_summary(session, notice, facts=[build_fact("delivery_days", 10)])

    answer = ask_about_notice("qual o prazo de entrega")

    assert answer["text"].split("\n\n") == [
        "- **Prazo de entrega**: 10 dias",
        "> “Texto da cláusula.” (p. 5)",
        "*Resposta automática: cita os dados, sem interpretá-los.*",
    ]
    assert list_pages(answer) == [5]


def test_answer_is_in_the_language_of_the_user(session, owner, ask_about_notice):
    session.get_one(User, owner.user_id).language = Language.ENGLISH
    session.commit()

    assert "**Estimated value**: R$ 100,000.00" in ask_about_notice("How much is it?")["text"]


def test_absent_fact_of_a_read_edital_is_not_found(session, notice, ask_about_notice):
    create_summary(session, notice)

    assert "não encontrou" in ask_about_notice("Exige amostra?")["text"]


@pytest.mark.parametrize(
    ("values", "expected_text"),
    [
        ({"is_partial": True}, "Nem tudo do edital foi lido"),
        ({"status": SummaryStatus.PENDING, "files": []}, "ainda está sendo lido"),
        ({"status": SummaryStatus.SCANNED, "files": []}, "O edital não foi lido"),
    ],
)
def test_absent_fact_of_an_unread_edital_is_not_checked(
    session, notice, ask_about_notice, values, expected_text
):
    create_summary(session, notice, **values)

    text = ask_about_notice("Exige amostra?")["text"]

    assert "não verificado" in text
    assert expected_text in text


def test_estimated_challenge_deadline_is_marked(session, get_answer):
    notice = create_notice(session, challenge_deadline=datetime(2099, 1, 16, 2, 59, tzinfo=UTC))

    text = get_answer("até quando posso impugnar?", notice_id=notice.id)["text"]

    assert "até 15/01/2099, 23:59 (Brasília), **estimativa**" in text


def test_challenge_deadline_is_the_one_set_on_the_card(session, owner, notice, ask_about_notice):
    deadline = datetime(2099, 1, 10, 20, tzinfo=UTC)
    create_opportunity(session, owner.org_id, notice.id, challenge_deadline=deadline)

    assert (
        "**Impugnação**: até 10/01/2099, 17:00 (Brasília)\n" in ask_about_notice("prazos")["text"]
    )


def test_amended_fact_cites_both_sources(session, notice, ask_about_notice):
    amendments = [build_amendment("delivery_days", 30)]
    create_summary(session, notice, facts=[build_fact("delivery_days", 5)], amendments=amendments)

    answer = ask_about_notice("prazo de entrega")

    assert "5 dias · **alterado por retificação**" in answer["text"]
    assert list_pages(answer) == [5, 9]


@pytest.mark.parametrize("question", ["prazo de entrega", "resumo"])
def test_fact_with_an_unread_amendment_has_no_value(session, notice, ask_about_notice, question):
    create_summary(session, notice, amendments=[build_amendment("delivery_days", 30)])
    create_page(session, notice.id, 9, "O prazo de entrega é de 30 dias.")

    text = ask_about_notice(question)["text"]

    assert ("Leia-se: a combinar." in text, "30 dias" in text) == (True, False)


def test_passage_of_an_amended_tender_has_a_warning(session, notice, ask_about_notice):
    create_summary(session, notice, amendments=[build_amendment("delivery_days", 30)])
    create_page(session, notice.id, 1, "A multa é de 5%.")

    assert "O edital foi retificado" in ask_about_notice("qual a multa")["text"]


def test_deadline_of_a_suspended_tender_says_so(session, get_answer):
    notice = create_notice(session, status=NoticeStatus.SUSPENDED)

    assert "licitação suspensa" in get_answer("qual o prazo", notice_id=notice.id)["text"]


@pytest.mark.usefixtures("usual_documents")
def test_document_that_the_tender_demands_is_pending(session, notice, ask_about_notice):
    required_documents = [build_required_document("sanitary_license")]
    create_summary(session, notice, required_documents=required_documents)

    answer = ask_about_notice(DOCUMENTS_QUESTION)

    assert answer["text"].startswith("Documentos pendentes (1 de 8)")
    assert list_pages(answer) == [37]


@pytest.mark.usefixtures("usual_documents")
def test_nothing_is_pending_when_the_demands_are_met(session, notice, ask_about_notice):
    create_summary(session, notice, required_documents=[build_required_document("cndt")])

    assert ask_about_notice(DOCUMENTS_QUESTION)["text"].startswith("Nada pendente")


@pytest.mark.usefixtures("usual_documents")
@pytest.mark.parametrize(
    "values",
    [
        {"status": SummaryStatus.FAILED, "files": []},
        {"required_documents": []},
        {"required_documents": [build_required_document("cndt")], "is_partial": True},
    ],
)
def test_valid_vault_is_not_confirmed_without_the_whole_list(
    session, notice, ask_about_notice, values
):
    create_summary(session, notice, **values)

    assert ask_about_notice(DOCUMENTS_QUESTION)["text"].startswith("**Não posso confirmar")


@pytest.mark.usefixtures("usual_documents")
def test_demand_removed_from_the_checklist_is_reported(session, owner, notice, ask_about_notice):
    create_summary(session, notice, required_documents=[build_required_document("attestation")])
    create_opportunity(session, owner.org_id, notice.id, dismissed_doc_types=["attestation"])

    assert "retirado do checklist" in ask_about_notice(DOCUMENTS_QUESTION)["text"]


def test_positive_certificate_is_pending(session, owner, ask_about_notice):
    create_document(session, owner.org_id, subtype="cndt", is_positive=True)

    assert "**CNDT**: **certidão positiva**" in ask_about_notice(DOCUMENTS_QUESTION)["text"]


def test_my_items_are_those_of_the_match(session, owner, notice, ask_about_notice):
    create_match(session, owner.org_id, notice.id, evidence={"notice_item_numbers": [2]})

    text = ask_about_notice("quais são meus itens")["text"]

    assert ("Item 1" in text, "Item 2" in text) == (False, True)


@pytest.mark.parametrize("question", ["qual o valor do item 2?", "tem luvas?", "qtde de luva"])
def test_item_is_found_by_number_or_name(ask_about_notice, question):
    text = ask_about_notice(question)["text"]

    assert ("Item 1" in text, "Item 2" in text) == (False, True)


def test_item_description_is_not_parsed_as_markdown(ask_about_notice):
    spans = ask_about_notice("item 2")["blocks"][0]["spans"]

    assert "Luva de látex 2*3*4" in spans[1]["text"]


@pytest.mark.parametrize("question", ["pode subcontratar?", "Is subcontracting allowed?"])
def test_other_subject_gives_the_best_passage(session, notice, ask_about_notice, question):
    create_page(session, notice.id, 1, "O objeto consta do termo de referência.")
    create_page(session, notice.id, 2, "É vedada a subcontratação.")

    assert list_pages(ask_about_notice(question)) == [2]


def test_passage_with_an_amount_is_quoted_first(session, notice, ask_about_notice):
    create_page(session, notice.id, 1, "Durante a vigência da ata, cabe adesão.")
    create_page(session, notice.id, 2, "A vigência da ata é de 12 (doze) meses.")

    assert list_pages(ask_about_notice("qual a vigencia da ata")) == [2, 1]


def test_amendment_is_quoted_first(session, notice, ask_about_notice):
    create_page(session, notice.id, 1, "A multa é de 5%.")
    create_page(session, notice.id, 2, "A multa é de 20%.", role=FileRole.AMENDMENT)

    answer = ask_about_notice("qual a multa")

    assert list_pages(answer) == [2, 1]
    assert "**Retificação:** “A multa é de 20%.”" in answer["text"]


def test_changed_passage_is_quoted_after_the_current_one_and_marked(
    session, notice, ask_about_notice
):
    create_page(session, notice.id, 1, "A multa é de 5%.", outdated_ranges=[[0, 16]])
    create_page(session, notice.id, 2, "A multa é de 20%.")

    answer = ask_about_notice("qual a multa")

    assert list_pages(answer) == [2, 1]
    assert "**Alterado depois:** “A multa é de 5%.”" in answer["text"]


def test_subject_of_an_unread_tender_is_not_reported_as_absent(ask_about_notice):
    assert "O edital ainda não foi lido" in ask_about_notice("Aceita consórcio?")["text"]
