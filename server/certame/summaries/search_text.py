"""Normalizes a clause for the rules, and repairs the defects that PDF text and OCR leave in it."""

import re
from functools import lru_cache

from certame.core.text import STOP_WORDS, fold_accents
from certame.summaries.durations import mark_durations

# Accents that were extracted as characters of their own, quotes, and the delimiters of a mark.
CHARACTER_REPLACEMENTS = str.maketrans("–—‐‑", "----", '~^´`¸˜ˆ\u00ad\u200b"“”<>')

CHECKED_BOX = r"(?:[(\[] ?x ?[)\]]|[☒☑⊠■✔✓\uf0fe\uf0fd])"
EMPTY_BOX = r"(?:[(\[] ?[)\]]|[☐□\uf0a8])"
BOX = rf"(?:{CHECKED_BOX}|{EMPTY_BOX})"
SHORT_OPTION = r"(?:sim|nao se aplica|nao|obrigatori[ao]|facultativ[ao])\b"
# "Sim ( ) Não (X)": the first box follows its option.
TRAILING_BOXES_PATTERN = re.compile(rf"({BOX} ?)?\b(?:{SHORT_OPTION} ?{BOX} ?){{2,4}}")

REPLACEMENTS = (
    # "atestado(s)", "certidão(ões)"
    (r"(?<=[a-z]) ?\((?:s|es|oes|ao|is|eis|ns|m|as?|os?)\)", ""),
    # A hyphen at a line break: "en- trega"
    (r"(?<=[a-z])- (?!se\b|l[ao]s?\b|ao?\b|financeir|nao\b|sim\b)(?=[a-z]{2})", ""),
    # The "ti" ligature, extracted as another character or lost: "cer'dao", "garan a"
    (r"(?<=[a-z]{2})['’ɵ](?=[a-z])", "ti"),
    (r"\b(cer(?=.?d(?:ao|oes))|(?:nega|faculta)(?=.?v[ao])|garan(?=.?as?\b))[^tdva]?", r"\1ti"),
    (r"(?<=dia )u[^t]?l\b", "util"),
    # A letter for a zero: "3O (trinta) dias"
    (r"(?<=\d)o(?= ?(?:\([a-z ]+\) ?)?dias)", "0"),
    # An option that is not checked says nothing, and a checked one answers the text before it.
    (rf" ?{EMPTY_BOX} ?{SHORT_OPTION}(?! (?:ser|ha|se |e ))", ""),
    (rf" ?{EMPTY_BOX} ?(?!dias|correspond|equival)[a-z](?:(?!{BOX}).){{0,400}}", ""),
    # The boxes are images, and only the mark is text: "? X Sim Não, porque ..."
    (r"\bx (sim|nao)[.,]? (?!\1)(?:sim|nao)\b(?! ser| ha)[^?]{0,400}(?=$|\. )", r"\1"),
    (r"(?<=\?) (?:sim|nao), [^?]{3,400}? x (?=(?:sim|nao)\b)", " "),
    (rf"^ ?{CHECKED_BOX} ?", ""),
    (rf"(?<=[:?]) ?{CHECKED_BOX} ?", " "),
    (rf" ?{CHECKED_BOX} ?", ": "),
)

# The words that are separated again when the space beside them was lost: "daproposta".
KEYWORDS = (
    "prazo validade proposta propostas inferior pagamento pagamentos efetuado realizado entrega "
    "entregue entregues impugnar atestado capacidade tecnica balanco patrimonial certidao negativa "
    "falencia garantia contratual execucao vistoria amostra amostras exigida exigido exigencia "
    "havera sera serao devera deverao ser nao ate dia dias util uteis corridos consecutivos "
    "contados decorridos maximo minimo"
)
VOCABULARY = frozenset(KEYWORDS.split()) | STOP_WORDS
JOINED_WORDS_PATTERN = re.compile(r"\b[a-z]{5,40}\b")


def build_search_text(text: str) -> str:
    """Return `text` in lowercase, without accents, with checkboxes read and durations marked."""
    if not text:
        return ""
    text = fold_accents(text.translate(CHARACTER_REPLACEMENTS))
    text = TRAILING_BOXES_PATTERN.sub(_move_boxes_before_options, text)
    for pattern, replacement in REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    text = JOINED_WORDS_PATTERN.sub(lambda match: _restore_spaces(match[0]), text)
    return mark_durations(text).strip()


def _move_boxes_before_options(match: re.Match[str]) -> str:
    if match[1]:
        return match[0]
    return re.sub(rf"({SHORT_OPTION}) ?({BOX})", r"\2 \1", match[0])


@lru_cache(maxsize=50_000)
def _restore_spaces(token: str) -> str:
    words = _split_token(token)
    # Short stop words alone spell ordinary words: "dados" is not "da dos".
    return " ".join(words) if set(words) - STOP_WORDS else token


@lru_cache(maxsize=50_000)
def _split_token(token: str) -> tuple[str, ...]:
    """Return the words of VOCABULARY that spell `token`, or () when there are none."""
    if token in VOCABULARY:
        return (token,)
    for length in range(len(token) - 1, 0, -1):
        if token[:length] in VOCABULARY and (remaining_words := _split_token(token[length:])):
            return (token[:length], *remaining_words)
    return ()
