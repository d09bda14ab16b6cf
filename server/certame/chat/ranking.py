"""Picks the texts that best answer a question, by the rarity of the words that they share."""

import math
import re
from collections import Counter
from collections.abc import Sequence

from certame.core.text import fold_words, normalize_tokens

# Words that phrase a question and say nothing about its subject.
QUESTION_TOKENS = frozenset(
    normalize_tokens(
        "qual quais quanto quantos quantas quando como onde quem porque tem ha existe existem "
        "sao esta estao este esse essa isso isto desta deste dessa desse nesta neste nessa nesse "
        "eu me mim meu minha nosso nossa posso pode podemos preciso precisa devo quero mostre "
        "mostra busque busca buscar procure procura procurar encontre ache liste lista ver saber "
        "algum alguma algo sobre exige exigem exigido pede pedem diz fala aceita aceitam permite "
        "permitido licitacao edital editais pregao oportunidade aberta aberto novo nova hoje "
        "amanha semana mes favor oi ola bom boa dia tarde noite obrigado obrigada ai aqui ja ate "
        "se ser sera vai vao foi ter tenho temos ta pra pro q oq vc voce nao sim mais funciona "
        "caso compra comprando fica faco fazer "
        "what which when where who how is are there the any does do can i my our show find for in "
        "of about open tender notice bid opportunity opportunities it this that an to be "
        "will we have has need "
        "required require allowed allow accept accepted say please hi hello thanks list search "
        "today tomorrow week month new much many on at and or if by with buying s t"
    )
)
# What tenders write for the words of a question: English ones, and informal Portuguese ones.
EQUIVALENTS = {
    normalize_tokens(word)[0]: normalize_tokens(equivalents)
    for word, equivalents in {
        "onde": "local endereço",
        "where": "local endereço",
        "site": "plataforma sistema endereço",
        "address": "endereço",
        "late": "atraso",
        "delay": "atraso",
        "delivery": "entrega",
        "deliver": "entrega",
        "payment": "pagamento",
        "penalty": "multa sanção",
        "penalties": "multa sanção",
        "fine": "multa",
        "penalidade": "multa sanção",
        "punição": "multa sanção",
        "consortium": "consórcio",
        "consortia": "consórcio",
        "subcontract": "subcontratação",
        "subcontracting": "subcontratação",
        "terceirizar": "subcontratação",
        "warranty": "garantia",
        "guarantee": "garantia",
        "bond": "garantia proposta",
        "appeal": "recurso",
        "recorrer": "recurso",
        "clarification": "esclarecimento",
        "dúvida": "esclarecimento",
        "adjustment": "reajuste",
        "freight": "frete",
        "shipping": "frete",
        "brand": "marca",
        "sample": "amostra",
        "visit": "visita vistoria",
        "visita": "vistoria",
        "contract": "contrato",
        "duration": "vigência",
        "duração": "vigência",
        "criterion": "critério julgamento",
        "criteria": "critério julgamento",
        "installation": "instalação",
    }.items()
}
# Long words are compared by their start, so that subcontratar finds subcontratação.
STEM_LENGTH = 7
# A question about an amount or a term prefers a text that states one: "10%", "12 (doze) meses".
AMOUNT_QUESTION_PATTERN = re.compile(
    r"\b(?:quant[oa]|prazo|valor|multa|vigencia|duracao|validade|percent|how (?:much|long)|fine)"
)
AMOUNT_PATTERN = re.compile(r"\d ?(?:%|(?:\([^)]{1,40}\) ?)?(?:dias|meses|anos?|horas))", re.I)
AMOUNT_WEIGHT = 1.5


def extract_subject_words(question: str) -> list[str]:
    words = re.findall(r"\w[\w/.-]*\w|\w", question)
    return [word for word in words if set(normalize_tokens(word)) - QUESTION_TOKENS]


def rank_texts(question: str, texts: Sequence[str], limit: int) -> list[int]:
    """Return the indexes of at most `limit` texts that share a subject word, best first."""
    subject_stems = _extract_subject_stems(question)
    shared_stems = [
        subject_stems.intersection(token[:STEM_LENGTH] for token in normalize_tokens(text))
        for text in texts
    ]
    text_counts = Counter(stem for stems in shared_stems for stem in stems)
    scores = {
        index: sum(math.log(1 + len(texts) / text_counts[stem]) for stem in sorted(stems))
        for index, stems in enumerate(shared_stems)
        if stems
    }
    if AMOUNT_QUESTION_PATTERN.search(fold_words(question)):
        for index in scores:
            scores[index] *= AMOUNT_WEIGHT if AMOUNT_PATTERN.search(texts[index]) else 1
    return sorted(scores, key=lambda index: -scores[index])[:limit]


def _extract_subject_stems(question: str) -> set[str]:
    tokens = set(normalize_tokens(question))
    equivalents = {word for token in tokens for word in EQUIVALENTS.get(token, ())}
    return {token[:STEM_LENGTH] for token in (tokens - QUESTION_TOKENS) | equivalents}
