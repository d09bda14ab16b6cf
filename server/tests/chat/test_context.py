from certame.core.clock import get_now
from certame.core.ports.ai import ChatReply
from tests.chat.factories import create_page
from tests.factories import (
    create_catalog_item,
    create_document,
    create_match,
    create_opportunity,
)
from tests.notice_factories import create_notice


def get_last_prompt(services):
    return "\n".join(message.content for message in services.ai.prompts[-1])


def test_answer_cites_the_feed(session, owner, ask_question):
    notice = create_notice(session)
    create_match(session, owner.org_id, notice.id)

    assert ask_question().json()["answer"]["cited_notice_ids"] == [notice.id]


def test_answer_cites_the_board(session, owner, ask_question):
    notice = create_notice(session)
    create_opportunity(session, owner.org_id, notice.id)

    answer = ask_question("Quais os prazos do quadro?").json()["answer"]

    assert answer["cited_notice_ids"] == [notice.id]


def test_answer_cites_the_search_results_for_the_subject(session, ask_question):
    create_notice(session)
    notice = create_notice(session, object="Aquisição de pneus")

    answer = ask_question("Tem licitação aberta de pneu?").json()["answer"]

    assert answer["cited_notice_ids"] == [notice.id]


def test_referenced_catalog_item_is_searched(session, services, owner, ask_question):
    # The catalog item is S1.
    services.ai.reply = ChatReply("Botucatu.", ("S2",))
    item = create_catalog_item(session, owner.org_id, name="Pneu")
    notice = create_notice(session, object="Aquisição de pneus")

    response = ask_question("Quem compra isto?", catalog_item_ids=[str(item.id)])

    assert response.json()["answer"]["cited_notice_ids"] == [notice.id]


def test_answer_cites_the_best_page_of_the_referenced_notice(session, services, ask_question):
    # The notice and its required documents are S1 and S2.
    services.ai.reply = ChatReply("Não.", ("S3",))
    notice = create_notice(session)
    create_page(session, notice.id, 1, "O objeto consta do termo de referência.")
    create_page(session, notice.id, 2, "É vedada a participação de consórcios.")

    answer = ask_question("Aceita consórcio?", notice_id=notice.id).json()["answer"]

    assert [citation["page"]["page"] for citation in answer["citations"]] == [2]


def test_citation_that_was_not_in_the_context_is_dropped(session, services, ask_question):
    notice = create_notice(session)
    services.ai.reply = ChatReply("Sim.", ("S99", "S1"))

    answer = ask_question(notice_id=notice.id).json()["answer"]

    assert [citation["notice_id"] for citation in answer["citations"]] == [notice.id]


def test_prompt_has_nothing_of_another_organization(session, services, other_owner, ask_question):
    notice = create_notice(session)
    create_match(session, other_owner.org_id, notice.id)
    create_opportunity(session, other_owner.org_id, notice.id)
    create_document(session, other_owner.org_id)

    ask_question()

    assert services.ai.prompts[0][0].content.endswith("SOURCES:\n")


def test_reference_to_another_organization_gives_404(session, other_owner, ask_question):
    document = create_document(session, other_owner.org_id)

    assert ask_question(document_ids=[str(document.id)]).status_code == 404


def test_prompt_has_only_the_title_and_state_of_a_document(session, services, owner, ask_question):
    document = create_document(session, owner.org_id, title="CNDT")

    ask_question(document_ids=[str(document.id)])

    assert services.ai.prompts[0][0].content.endswith(
        'SOURCES:\n{"id":"S1","kind":"vault_document","title":"CNDT","status":"valid"}\n'
    )


def test_prompt_marks_a_flagged_document(session, services, owner, ask_question):
    create_document(session, owner.org_id, is_positive=True)

    ask_question()

    assert '"unacceptable":true' in get_last_prompt(services)


def test_prompt_marks_an_estimated_challenge_deadline(session, services, ask_question):
    ask_question(notice_id=create_notice(session, challenge_deadline=get_now()).id)

    assert '"estimated_challenge_deadline"' in get_last_prompt(services)


def test_prompt_says_that_the_documents_were_not_read(session, services, ask_question):
    ask_question(notice_id=create_notice(session).id)

    assert '"are_documents_read":false' in get_last_prompt(services)


def test_prompt_has_the_previous_question(services, ask_question):
    ask_question("Primeira pergunta")

    ask_question()

    assert "Primeira pergunta" in get_last_prompt(services)


def test_prompt_is_bounded(session, services, owner, ask_question):
    notice = create_notice(session, ["luva " * 400] * 50, object="luva " * 1000)
    for page in range(1, 30):
        create_page(session, notice.id, page, "luva " * 1000)
        create_document(session, owner.org_id, title="x" * 200)

    for _ in range(4):
        ask_question("luva " * 200, notice_id=notice.id)

    assert len(get_last_prompt(services)) < 12_000
