"""Picks the texts that best answer a question, by the rarity of the words that they share."""

import math
from collections import Counter
from collections.abc import Sequence

from certame.core.text import normalize_tokens

# Words that phrase a question and say nothing about its subject.
QUESTION_TOKENS = frozenset(
    normalize_tokens(
        "qual quais quanto quantos quantas quando como onde quem porque tem ha existe existem "
        "e sao esta estao este esse essa isso desta deste dessa nesta neste nessa eu me meu minha "
        "nosso nossa posso pode podemos preciso precisa devo quero mostre busque procure encontre "
        "liste algum alguma sobre exige pede diz fala licitacao edital pregao oportunidade aberta "
        "aberto novo nova hoje semana favor what which when where who how is are there the any "
        "does do can i my our show find for in of about open tender"
    )
)


def extract_subject_words(question: str) -> list[str]:
    return [word for word in question.split() if set(normalize_tokens(word)) - QUESTION_TOKENS]


def rank_texts(question: str, texts: Sequence[str], limit: int) -> list[int]:
    """Return the indexes of at most `limit` texts that share a subject word, best first."""
    subject_tokens = set(normalize_tokens(question)) - QUESTION_TOKENS
    shared_tokens = [subject_tokens.intersection(normalize_tokens(text)) for text in texts]
    text_counts = Counter(token for tokens in shared_tokens for token in tokens)
    scores = {
        index: sum(math.log(1 + len(texts) / text_counts[token]) for token in sorted(tokens))
        for index, tokens in enumerate(shared_tokens)
        if tokens
    }
    return sorted(scores, key=lambda index: -scores[index])[:limit]
