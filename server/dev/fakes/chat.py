"""A chat without a model: picks sources of the prompt by the question's words and lists them."""

import json
from collections.abc import Sequence

from certame.ai.citations import parse_answer
from certame.chat.prompt import SOURCES_HEADING
from certame.chat.ranking import rank_texts
from certame.chat.sources import SourceKind
from certame.core.ports.ai import ChatReply, PromptMessage
from certame.core.text import normalize_tokens
from dev.fakes.chat_texts import (
    INTRODUCTIONS,
    NO_ANSWER,
    PromptSource,
    describe_source,
)

MAX_LISTED_COUNT = 4
DOCUMENT_WORDS = "documento documentação certidão cofre vence vencida vencer document certificate"
# The first kind that the question names, and that has a source, answers it.
WORDS_BY_KIND = {
    SourceKind.REQUIRED_DOCUMENTS: DOCUMENT_WORDS,
    SourceKind.VAULT_DOCUMENT: DOCUMENT_WORDS,
    SourceKind.NOTICE_ITEM: "item quantidade",
    SourceKind.NOTICE: "resuma resumo objeto valor summarize",
    SourceKind.BOARD_CARD: "quadro próximo deadline",
    SourceKind.FEED_MATCH: "melhor priorizar recomenda best",
}
FALLBACK_KINDS = (SourceKind.TENDER_PASSAGE, SourceKind.SEARCH_RESULT)
WORDS_BY_FACT = {
    "proposal_validity_days": "validade validity",
    "delivery_days": "entrega entregar delivery",
    "payment_days": "pagamento pago payment",
    "challenge_business_days": "impugnação impugnar challenge",
    "requires_attestation": "atestado attestation",
    "requires_balance_sheet": "balanço balance",
    "requires_bankruptcy_certificate": "falência bankruptcy",
    "requires_contract_guarantee": "garantia guarantee",
    "requires_site_visit": "visita vistoria visit",
    "requires_sample": "amostra sample",
}


def answer_from_context(messages: Sequence[PromptMessage]) -> ChatReply:
    source_lines = messages[0].content.partition(SOURCES_HEADING)[2].split("\n")
    sources = [json.loads(line) for line in source_lines if line]
    selected = _select_sources(messages[-1].content, sources)[:MAX_LISTED_COUNT]
    if not selected:
        return ChatReply(NO_ANSWER, ())
    lines = [f"{describe_source(source)} [{source['id']}]" for source in selected]
    return parse_answer("\n".join([INTRODUCTIONS[selected[0]["kind"]], *lines]))


def _select_sources(question: str, sources: list[PromptSource]) -> list[PromptSource]:
    tokens = set(normalize_tokens(question))

    def is_named(words: str) -> bool:
        return not tokens.isdisjoint(normalize_tokens(words))

    facts = [source for source in sources if is_named(WORDS_BY_FACT.get(source.get("fact"), ""))]
    if facts:
        return facts
    named_kinds = [kind for kind, words in WORDS_BY_KIND.items() if is_named(words)]
    for kind in (*named_kinds, *FALLBACK_KINDS):
        if selected := [source for source in sources if source["kind"] == kind]:
            is_passage = kind == SourceKind.TENDER_PASSAGE
            return [_narrow_passage(question, selected[0])] if is_passage else selected
    return []


def _narrow_passage(question: str, passage: PromptSource) -> PromptSource:
    clauses = passage["text"].split("\n")
    [best_index] = rank_texts(question, clauses, limit=1)
    return passage | {"text": clauses[best_index]}
