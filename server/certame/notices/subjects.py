"""Finds what a notice buys when codes, remarks and generic words come before it.

The patterns run on lowercase text without accents.
"""

import re

from certame.notices.boilerplate import CLOSINGS, OPENING_WORD_PATTERN, PURCHASE, PURPOSE
from certame.notices.casing import WORD_PATTERN

MAX_LABEL_WORD_COUNT = 4
CONNECTOR = r"[ao]s?|aos?|d[aeo]s?|n[ao]s?|em|para|por|com|que|visando|objetivando|compreendendo"
ACTION = r"\w+(?:cao|coes|gem|mento)|compras?|reformas?|servicos?|obras?|executar|realizar|prestar"
GENERIC_WORDS = (
    rf"{CONNECTOR}|{PURCHASE}|{PURPOSE}|a fim|com o intuito|fins",
    r"n[º°o.]*|a?r\.?p|pe|ref|sei|me|epp",
    r"servicos?|obras?|itens|lotes?|engenharia|arquitetura|construcao civil|mao de obras?",
    r"tecnic[ao]s?|comu[mn]s?|profissionais(?= espec)|natureza|necessari[ao]s?|seguintes?",
    r"execucao|executar|realizacao|realizar|promover|prest(?:e|em|arao?|ara)|forneca",
    r"consistentes?|consistindo|contemplando|abrangendo|englobando|voltad[ao]s?",
    r"edital|processos?|procedimentos?|modalidade|selecao|adesao|atas?|registros?|precos?",
    r"abertura|requisicao|termo|demanda|cuj[ao]|pra|public[ao]|administrativo|eletronic[ao]",
    r"presencial|atraves|sob|pel[ao]|empreitada|regime|global|unitario|menor|valor|tipo|item",
    r"criterio de julgamento|modo de disputa \w+|materia(?:l|is)(?= ?\+)|\d+ meses",
    # A reference such as "PEC 152/2026", "RSD-020115/000659/2026" or "nº 70".
    r"(?:[a-z]{1,5}[-./ ]{1,3})?(?:n\S{0,2} ?)?\d[\d.-]*(?:/\d[\d.-]*|\.20\d\d)+|\d+(?:\.\d+)?",
)
GENERIC_WORD_PATTERN = re.compile(rf"[\W_]*(?:{'|'.join(reversed(GENERIC_WORDS))})(?!\w)")
# The terms of the contract, up to the clause that goes on to name the purchase.
REMARK_PATTERN = re.compile(
    rf"\W+(?!{PURPOSE}|a fim|com o intuito)"
    rf"(?:{'|'.join(CLOSINGS)}|incluindo|no prazo|(?:com|sem) (?:o )?(?:fornecimento|dedicacao)"
    r"|compreendendo o fornecimento)"
    r".*?(?=:|, (?:de|d[ao]s?|n[ao]|em) (?!acordo|conform|lei|forma)|, a aquisic|(?<=demanda) de "
    rf"|(?:{PURPOSE}|destinad[ao]s?|consistente n[ao]) (?:[ao]s? |aos? )?(?!atend)(?:{ACTION})\b)"
)
# What follows these words is the buyer or the legal basis.
BUYER_PATTERN = re.compile(
    rf"\W*(?:{'|'.join(CLOSINGS)}|atend|necessidade|demanda|municip|prefeitura|secretaria|camara"
    r"|fundo|lei\b|art\b|divers[ao]s (?:secret|setor|depart)|localizad|situad|ser(?:em)?\b|$)"
)
PHRASE_BOUNDARY_PATTERN = re.compile(
    rf"(?<!servicos )(?<!servico )\b(?:{CONNECTOR})\b|[,:;_()–]|- |\d[ .-]"
)
PROCUREMENT_PATTERN = re.compile(
    r"contrata[cr]|(?<=.)aquisic|registro de prec|licita|pregao|empresa|\d/20\d\d"
)
# An opening formula after a label that no pattern knows, as in "FMS - registro de preços para".
LATE_OPENING_PATTERN = re.compile(
    r"(?<! e )(?<! por )(?<! via )(?:contratacao de (?:empresa|pessoa)|registro de preco)"
)


def find_subject_start(folded_text: str, title_length: int) -> int:
    """Return the index at which the title should start: 0, unless it would miss the subject."""
    index = _skip_generic_words(folded_text, 0)
    if late_opening := LATE_OPENING_PATTERN.search(folded_text, index, title_length):
        late_index = _skip_generic_words(folded_text, late_opening.start())
        is_label = len(folded_text[index : late_opening.start()].split()) <= MAX_LABEL_WORD_COUNT
        if is_label and late_index >= title_length:
            index = late_index
    is_in_title = index < title_length and not PROCUREMENT_PATTERN.search(folded_text, 0, index)
    if is_in_title or BUYER_PATTERN.match(folded_text, index):
        return 0
    # The whole phrase is kept, so that "serviços médicos" does not become "médicos".
    subject_word = WORD_PATTERN.search(folded_text, index)
    phrase = folded_text[: subject_word.start() if subject_word else 0]
    return max((match.end() for match in PHRASE_BOUNDARY_PATTERN.finditer(phrase)), default=0)


def _skip_generic_words(folded_text: str, index: int) -> int:
    while match := (
        REMARK_PATTERN.match(folded_text, index)
        or GENERIC_WORD_PATTERN.match(folded_text, index)
        or OPENING_WORD_PATTERN.match(folded_text, index)
    ):
        index = match.end()
    return index
