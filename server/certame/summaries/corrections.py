"""Separates the text that an errata replaces or removes from the text that it puts in force."""

import re
from collections.abc import Iterable
from dataclasses import replace

from certame.summaries.clauses import Clause

OLD_MARKER = (
    r"\bonde[ -]+(?:se )?"
    r"(?:le(?:ia)?(?:[ -]+se)?|lia(?:-se)?|consta(?:va|m)?|constou|esta escrito)\b"
    r"|\b(?:redacao|texto) (?:anterior|original|antig[ao]|atual)\b|^(?:de|antes) ?:"
)
NEW_MARKER = (
    r"\bleia[ -]*se\b|\ble-se\b|\b(?:passa\w*(?:-se)? a|deve\w*(?:-se)?) (?:se )?(?:ler|constar)\b"
    r"|\b(?:nova|seguinte) redacao\b|\b(?:redacao|texto) (?:nov[ao]|retificad[ao]|corrigid[ao])\b"
    r"|(?:^|(?<=[.;>] ))(?:para|depois) ?:"
)
MARKER_PATTERN = re.compile(rf"(?P<old>{OLD_MARKER})|{NEW_MARKER}")
LEADING_NUMBER_PATTERN = re.compile(r"^[\s:,.-]*(?:(?:(?:sub)?item )?\d+(?:\.\d+)+[\s.:)-]*)?")
REMOVAL_PATTERN = re.compile(
    r"\b(?:(?:exclu|suprim|remov)(?:id[oa]s?|ir|er|[aei]m?-se|i)|(?:retir|revog)(?:ad[oa]s?|ar|a-se)"
    r"|exclusao|supressao|sem efeito|deixa\w* de|nao (?:\w+ )?mais)\b"
)
# "Fica excluída a exigência para o lote 2", "... a alínea b do item 9.5"
PARTIAL_SCOPE_PATTERN = re.compile(
    r"\b(?:(?:para|quanto) a?os? (?:ite(?:m|ns)|lotes?|grupos?)|apenas|somente|exceto"
    r"|alineas?|incisos?|letras?|expressao|trecho|prazo)\b"
)
# "Fica alterado de 30 (trinta) para 5 dias", "passa a ser de 5 dias"
CHANGED_TERM_PATTERN = re.compile(
    r"\b(?:de (?:ate )?(?:<\w+>|\d+(?: ?\([a-z ]+\))?),? (?:passa\w* )?para"
    r"|(?:alterad|reduzid|ampliad|retificad|modificad)[oa] para|passa\w* (?:a ser|para))"
    r"(?: de)?(?= (?:ate )?<)"
)
# "O prazo, que era de 30 dias, ...", "... e não de 30 dias"
FORMER_TERM_PATTERN = re.compile(
    r",? (?:que era|antes|(?:anterior|inicial|original)mente(?: \w+)?|e nao(?: mais)?"
    r"|em vez|ao inves) (?:de |em )?(?:ate )?<\w+>,?"
)


def split_corrections(clauses: Iterable[Clause]) -> tuple[list[Clause], list[Clause]]:
    """Return the old clauses and the new ones. Each has its own part of `search_text`."""
    old_clauses: list[Clause] = []
    new_clauses: list[Clause] = []
    is_old = False
    for clause in clauses:
        text = FORMER_TERM_PATTERN.sub("", clause.search_text)
        text = CHANGED_TERM_PATTERN.sub("sera de", text)
        parts = []
        start = 0
        for marker in MARKER_PATTERN.finditer(text):
            parts.append((is_old, text[start : marker.start()]))
            is_old, start = bool(marker["old"]), marker.end()
        parts.append((is_old, text[start:]))
        for is_old_part, part in parts:
            if search_text := LEADING_NUMBER_PATTERN.sub("", part).strip():
                is_removed = is_old_part or REMOVAL_PATTERN.search(search_text)
                (old_clauses if is_removed else new_clauses).append(
                    replace(clause, search_text=search_text, previous_search_texts=())
                )
        # "Ficam excluídos os itens:" introduces a list of old text.
        is_old |= text.endswith(":") and bool(REMOVAL_PATTERN.search(text))
    return old_clauses, new_clauses


def is_whole_removal(old_clause: Clause) -> bool:
    """Return whether `old_clause` removes what it names for every item, and not only a part."""
    text = old_clause.search_text
    return bool(REMOVAL_PATTERN.search(text)) and not PARTIAL_SCOPE_PATTERN.search(text)
