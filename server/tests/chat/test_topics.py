import pytest

from certame.chat.built_in.topics import Topic, parse_notice_question
from certame.summaries.findings import FactField

QUESTIONS_BY_TOPIC = {
    Topic.DEADLINES: [
        "qual o prazo?",
        "ate quando posso mandar a proposta",
        "Prazo de entrega da proposta",
        "que horas é a sessão",
        "QUANDO FECHA",
        "When does it close?",
    ],
    Topic.DOCUMENTS: [
        "Minha documentação está em dia?",
        "oq falta pra eu participar",
        "quais docs preciso",
        "precisa de anvisa?",
        "Are my documents in order?",
        "what am I missing",
    ],
    Topic.MY_ITEMS: [
        "Quais são os meus itens?",
        "o que eu posso vender aqui",
        "quais itens servem pra mim",
        "Which are my items?",
    ],
    Topic.ITEMS: ["quantos itens tem", "item 3", "quantidade de luva"],
    Topic.VALUE: ["qual o valor estimado", "How much is it?"],
    Topic.OVERVIEW: [
        "Resuma esta licitação",
        "do que se trata",
        "me explica esse edital",
        "Summarize this tender",
    ],
    Topic.SMALL_BUSINESS: ["é exclusiva ME/EPP?", "mei pode participar"],
    Topic.ADVICE: ["vale a pena?", "Should we bid?"],
    Topic.CLAUSE: [
        "qual a multa por atraso na entrega",
        "onde entrega?",
        "qual a garantia do produto",
        "prazo de recurso",
    ],
    FactField.DELIVERY_DAYS: [
        "Qual é o prazo de entrega?",
        "em qtos dias tenho q entregar",
        "What is the delivery term?",
    ],
    FactField.PAYMENT_DAYS: ["quando eu recebo?", "prazo de pgto", "When do we get paid?"],
    FactField.PROPOSAL_VALIDITY_DAYS: ["validade da proposta", "How long must the bid be valid?"],
    FactField.CHALLENGE_BUSINESS_DAYS: ["até quando posso impugnar", "challenge deadline"],
    FactField.REQUIRES_SAMPLE: ["Exige amostra?", "Is a sample required?"],
    FactField.REQUIRES_SITE_VISIT: ["tem vistoria"],
    FactField.REQUIRES_BANKRUPTCY_CERTIFICATE: ["pede certidão de falência?"],
    FactField.REQUIRES_CONTRACT_GUARANTEE: ["precisa de caução"],
}


@pytest.mark.parametrize(
    ("text", "topic"),
    [(text, topic) for topic, texts in QUESTIONS_BY_TOPIC.items() for text in texts],
)
def test_question_has_its_topic(text, topic):
    assert parse_notice_question(text).topics[0] is topic


def test_question_can_have_two_topics():
    topics = parse_notice_question("prazo de entrega e de pagamento").topics

    assert topics == [FactField.DELIVERY_DAYS, FactField.PAYMENT_DAYS]
