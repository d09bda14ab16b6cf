"""Finds the bidder's identity in the text of a proposal, which would disqualify an initial one."""

import re
import unicodedata
from itertools import chain, dropwhile, filterfalse, takewhile

from certame.core.text import STOP_WORDS, fold_accents, fold_words
from certame.proposals.parties import Bidder

REDACTION = "[omitido]"
LEGAL_FORM_WORDS = frozenset(
    {"ltda", "limitada", "me", "epp", "mei", "eireli", "slu", "s", "a", "sa", "cia", "ss"}
)
# These describe a company's activity, and so do not identify it.
GENERIC_WORDS = (
    LEGAL_FORM_WORDS
    | STOP_WORDS
    | {"comercio", "comercial", "industria", "industrial", "ind", "servicos", "produtos", "grupo"}
    | {"distribuidora", "distribuicao", "atacadista", "atacado", "importacao", "exportacao"}
    | {"empresa", "companhia", "cooperativa", "fabrica", "loja", "casa", "solucoes", "brasil"}
    | {"construtora", "construcoes", "engenharia", "tecnologia", "informatica", "equipamentos"}
    | {"materiais", "suprimentos", "alimentos", "medicamentos", "hospitalar", "hospitalares"}
    | {"papelaria", "grafica", "editora", "farmacia", "drogaria", "laboratorio", "confeccoes"}
    | {"supermercado", "mercado", "padaria", "auto", "posto", "pecas", "moveis", "metalurgica"}
    | {"higiene", "limpeza", "transportes", "representacoes", "empreendimentos", "consultoria"}
)
# Too many names start with one of these for it to identify a company without the next word.
COMMON_FIRST_WORDS = frozenset(
    {"santa", "santo", "sao", "nova", "novo", "boa", "bom", "rio", "vale", "super", "tres"}
)
WEB_ADDRESS_PATTERN = re.compile(r"\w@\w|www\.|https?:|\.com\b", re.IGNORECASE)
BRAND_SEPARATOR_PATTERN = re.compile(r"[,;/\n]| e ")
MIN_PREFIX_LENGTH = 6
# A shorter number, such as a bank account, also occurs in specifications.
MIN_NUMBER_LENGTH = 8


class IdentityFilter:
    def __init__(self, bidder: Bidder) -> None:
        profile = bidder.profile
        names = [fold_words(name).split() for name in (bidder.name, profile.trade_name or "")]
        self._name_words = set(filterfalse(_is_generic, chain(*names)))
        brands = BRAND_SEPARATOR_PATTERN.split(profile.own_brands or "")
        brand_words = [words for brand in brands if (words := fold_words(brand).split())]
        self._short_name_patterns = [_build_short_name_pattern(words) for words in names if words]
        phrases = [*names, *map(_remove_legal_form, names)] + [
            fold_words(text or "").split()
            for text in (
                profile.representative_name,
                profile.street_address,
                profile.contact_email,
                profile.pix_key,
            )
        ]
        numbers = [
            fold_words(text or "").replace(" ", "")
            for text in (
                bidder.cnpj,
                profile.representative_cpf,
                profile.phone,
                (profile.phone or "")[2:],
                profile.state_registration,
                profile.bank_account,
                profile.pix_key,
            )
        ]
        # One word alone, such as Alvorada, can be a town or a product in the agency's own text.
        sequences = [words for words in phrases if len(words) > 1] + brand_words
        sequences += [
            list(number)
            for number in numbers
            if len(number) >= MIN_NUMBER_LENGTH and not number.isalpha()
        ]
        alternatives = [
            r"(?:\W{0,3}|\W(?:e|d[aeo]s?)\W)".join(sequence)
            for sequence in sorted(sequences, key=len, reverse=True)
        ]
        self._term_phrases = [
            fold_words(text) for text in (profile.bank_account, profile.city) if text
        ]
        self._pattern = re.compile(rf"\b(?:{'|'.join(alternatives)})\b")

    def redact_text(self, text: str, own_brand: str = "") -> str:
        """Return `text` without `own_brand` and the company's names, numbers and contacts."""
        text = unicodedata.normalize("NFC", text)
        if own_brand:
            brand_pattern = rf"(?<!\w){re.escape(own_brand)}(?!\w)"
            text = re.sub(brand_pattern, REDACTION, text, flags=re.IGNORECASE)
        # One character for each of `text`, so that the offsets of a match apply to both.
        folded_text = text.translate(
            {ord(character): fold_accents(character)[:1] or " " for character in set(text)}
        )
        for match in reversed(list(self._pattern.finditer(folded_text))):
            text = text[: match.start()] + REDACTION + text[match.end() :]
        return text

    def is_identifying(self, text: str) -> bool:
        """Return whether a brand or a model suggests the company, even by a short name."""
        words = fold_words(text).split()
        distinctive_words = set(words) - GENERIC_WORDS
        return (
            bool(distinctive_words and distinctive_words <= self._name_words)
            or any(pattern.search(" ".join(words)) for pattern in self._short_name_patterns)
            or REDACTION in self.redact_text(text)
        )

    def is_identifying_term(self, text: str) -> bool:
        """Like `is_identifying`, and also for the company's account or city, or any web address."""
        words = f" {fold_words(text)} "
        return (
            self.is_identifying(text)
            or any(f" {phrase} " in words for phrase in self._term_phrases)
            or bool(WEB_ADDRESS_PATTERN.search(text))
        )


def _is_generic(word: str) -> bool:
    # The name of a MEI starts with the digits of its CNPJ.
    return word in GENERIC_WORDS or word.isdigit()


def _remove_legal_form(words: list[str]) -> list[str]:
    return list(dropwhile(LEGAL_FORM_WORDS.__contains__, reversed(words)))[::-1]


def _build_short_name_pattern(name_words: list[str]) -> re.Pattern[str]:
    """Return a pattern for the words that a name is known by: Alvorada, Santa Clara or J.R."""
    words = list(dropwhile(_is_generic, name_words)) or name_words
    if initials := list(takewhile(lambda word: len(word) == 1, words)):
        words = initials if len(initials) > 1 else words[:2]
    else:
        words = words[: 2 if words[0] in COMMON_FIRST_WORDS else 1]
    # A longer name also identifies as the start of a word, as in AlvoradaMax.
    ending = "" if len("".join(words)) >= MIN_PREFIX_LENGTH else r"(?![a-z])"
    return re.compile(rf"\b{' ?'.join(words)}{ending}")
