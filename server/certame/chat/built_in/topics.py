"""Recognizes what a question asks for, in Portuguese or English, by its words."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum, auto

from certame.chat.ranking import extract_subject_words
from certame.core.text import fold_words
from certame.summaries.findings import FactField


class Topic(Enum):
    ADVICE = auto()
    BEST_MATCHES = auto()
    CLAUSE = auto()
    DEADLINES = auto()
    DOCUMENTS = auto()
    ITEMS = auto()
    MY_ITEMS = auto()
    OVERVIEW = auto()
    SMALL_BUSINESS = auto()
    VALUE = auto()


AnyTopic = Topic | FactField

# The patterns match whole words without accents. Each consumes its words, so order matters.
DOCUMENT_PATTERN = (
    r"doc(?:s|um\w*)?|certid\w+|cnds?|cndt|fgts|crf|sicaf|alvara|licen[cs]\w+|anvisa|papelada"
    r"|habilit\w+|checklist|cofre|vault|certificates?|paperwork|contrato social"
)
PENDING_PATTERN = r"falt\w+|penden\w+|em dia|vencid\w+|missing|pending|expired|in order"
DEADLINE_PATTERN = (
    r"prazos?|quando|datas?|que (?:dia|horas?)|horario|abertura|abre|sessao|disputa|agenda"
    r"|encerr\w+|fech\w+|termin\w+|acab\w+|venc\w+|tempo|dias"
    r"|deadlines?|when|dates?|due|clos\w+|opening|session|time|days"
)
SUBMISSION_PATTERN = (
    r"(?:entreg|envi|mand|apresent|cadastr|receb|submi|send|deliver)\w* (?:\w+ ){0,2}"
    r"(?:propostas?|proposals?|bids?)"
)
NOTICE_PATTERNS: Mapping[AnyTopic, str] = {
    Topic.ADVICE: (
        r"vale a pena|compensa|(?:devo|devemos) (?:participar|entrar)|chances?|riscos?"
        r"|worth|should (?:i|we) (?:bid|take part|participate)|risks?"
    ),
    FactField.PROPOSAL_VALIDITY_DAYS: (
        r"(?:validade|valid\w*|vale) (?:\w+ ){0,3}(?:propostas?|proposal|bid)"
        r"|(?:propostas?|proposal|bid) (?:\w+ ){0,3}(?:valid\w*|val(?:e|er))"
    ),
    Topic.DEADLINES: SUBMISSION_PATTERN,
    FactField.CHALLENGE_BUSINESS_DAYS: r"impu[gq]\w+|contestar|challeng\w+",
    FactField.DELIVERY_DAYS: r"entreg\w+|deliver\w*|lead time",
    FactField.PAYMENT_DAYS: r"pag(?:am\w*|ar|a|o)|pgto|recebo|receber|pa(?:y\w*|id)",
    FactField.REQUIRES_SAMPLE: r"amost\w+|prova de conceito|samples?",
    FactField.REQUIRES_SITE_VISIT: r"visit\w*|vistoria\w*|site inspection",
    FactField.REQUIRES_ATTESTATION: r"atestad\w+|capacidade tecnica|attestations?",
    FactField.REQUIRES_BALANCE_SHEET: r"balanco|balance sheet|financial statements?",
    FactField.REQUIRES_BANKRUPTCY_CERTIFICATE: (
        r"(?:certidao (?:\w+ ){0,2})?(?:falencia|concordata)|bankruptcy(?: certificate)?"
    ),
    FactField.REQUIRES_CONTRACT_GUARANTEE: r"garantia|caucao|guarantee|performance bond",
    Topic.DOCUMENTS: DOCUMENT_PATTERN,
    Topic.MY_ITEMS: (
        r"(?:meus?|minhas?|noss[oa]s?|my|our) (?:ite[mn]s?|produtos?|catalogo|products?|catalog)"
        r"|(?:ite[mn]s?|produtos?) (?:\w+ ){0,3}(?:mim|me|meus?|nossos?|empresa|us)"
        r"|vend(?:o|er|emos|e)|forne[cs](?:o|er|emos)|atend(?:o|emos)|cotar|sell|supply"
    ),
    Topic.ITEMS: r"ite[mn]s?|lotes?|quantidades?|qtde?|lots?|quantit(?:y|ies)",
    Topic.SMALL_BUSINESS: (
        r"epps?|mei|micro ?empresas?|pequen\w+ (?:empresas?|porte)|exclusiv\w+|cotas?"
        r"|small business\w*"
    ),
    Topic.VALUE: r"valor(?:es)?|orcamento|estimado|quanto (?:custa|vale)|value|budget|how much",
    Topic.OVERVIEW: (
        r"resum\w+|objeto|se trata|sobre o que|orgao|modalidade|situacao|status|suspens\w+"
        r"|expli(?:ca|que) (?:o|a|es[st][ea]) (?:edital|licitacao|pregao)|explain (?:it|this)"
        r"|comprador|comprando|summar\w+|overview|agency|buyer|buying|(?:it|this|tender) about"
    ),
}
# These name a topic only in a question that has no other: "prazo de entrega" is not a deadline.
WEAK_NOTICE_PATTERNS: Mapping[AnyTopic, str] = {
    Topic.DEADLINES: DEADLINE_PATTERN,
    Topic.DOCUMENTS: PENDING_PATTERN,
}
# Subjects that no stored field answers, even beside a topic's word: "multa por atraso na entrega".
CLAUSE_PATTERN = re.compile(
    r"\b(?:multas?|penal\w+|sanc\w+|atras\w+|onde|loca(?:l|is)|endereco|frete|reajust\w+"
    r"|recursos?|recorrer|esclarec\w+|vigencia|duracao|assin\w+|lances?|criterios?|consorcios?"
    r"|subcontrat\w+|parcelad\w+|garantia (?:\w+ )?(?:produtos?|equipamentos?|proposta|fabrica\w*)"
    r"|fines?|late|where|address|freight|appeals?|clarifications?|warranty|bid bond|duration)\b"
)
SEARCH_PATTERN = re.compile(
    r"\b(?:licitacoes|editais|pregoes|oportunidades?|(?:tem|alguma?) (?:licitacao|edital|pregao)"
    r"|(?:licitacao|edital|pregao) (?:abert[ao] )?(?:de|para)|quem (?:\w+ )?compra\w*|bus[cq]\w+"
    r"|procur\w+|tenders|opportunit\w+|any tender|who (?:is )?buy\w+|search|find)\b"
)
BOARD_PATTERN = re.compile(r"\b(?:meus|minhas|noss[oa]s|my|our|quadro|board|falt\w+|missing)\b")
GENERAL_PATTERNS: Mapping[AnyTopic, str] = {
    Topic.DOCUMENTS: rf"{DOCUMENT_PATTERN}|atestados?|balanco|{PENDING_PATTERN}|expir\w+|renov\w+",
    Topic.BEST_MATCHES: (
        r"melhor(?:es)?|prioriz\w+|recomend\w+|suger\w+|p(?:a)?ra mim|novidades?|feed"
        r"|best|top|recommend\w*|prioriti\w+|for (?:me|us)"
    ),
    Topic.DEADLINES: (
        rf"{DEADLINE_PATTERN}|impugn\w+|quadro|proxim\w+|urgente\w*|(?:pra|para|que) fazer"
        r"|(?:meus|minhas|noss[oa]s|my|our) (?:licitacoes|pregoes|editais|tenders|bids)"
        r"|board|next|upcoming|to do"
    ),
}


@dataclass(frozen=True)
class Question:
    text: str
    topics: list[AnyTopic]
    # The subject words that name no topic.
    other_words: list[str]


def parse_notice_question(text: str) -> Question:
    words = fold_words(text)
    if CLAUSE_PATTERN.search(words):
        return Question(text, [Topic.CLAUSE], extract_subject_words(words))
    topics, words = _match_topics(NOTICE_PATTERNS, words)
    weak_topics, words = _match_topics(WEAK_NOTICE_PATTERNS, words)
    return Question(text, topics or weak_topics, extract_subject_words(words))


def parse_general_question(text: str) -> Question:
    topics, words = _match_topics(GENERAL_PATTERNS, fold_words(text))
    return Question(text, topics, extract_subject_words(words))


def is_search(text: str) -> bool:
    words = fold_words(text)
    return bool(SEARCH_PATTERN.search(words)) and not BOARD_PATTERN.search(words)


def is_about_one_tender(text: str) -> bool:
    """Return whether `text` asks for something that only an attached tender can answer."""
    topics = set(parse_notice_question(text).topics)
    board_topics = {Topic.DEADLINES, FactField.CHALLENGE_BUSINESS_DAYS, Topic.DOCUMENTS}
    return not is_search(text) and not topics <= board_topics


def _match_topics(patterns: Mapping[AnyTopic, str], words: str) -> tuple[list[AnyTopic], str]:
    """Return the topics that `words` name, and the words that remain."""
    topics = []
    for topic, pattern in patterns.items():
        words, match_count = re.subn(rf"\b(?:{pattern})\b", "", words)
        if match_count:
            topics.append(topic)
    return topics, words
