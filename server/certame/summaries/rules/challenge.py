"""Until how many days before the session the tender can be challenged (impugnação)."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.vocabulary import (
    DAYS,
    GAP,
    LONG_GAP,
    LONG_TERM_GAP,
    SHORT_TERM_GAP,
    TERM_GAP,
)

BEFORE_SESSION = (
    r"[^<]{0,25}?(?:antes|anterior|antecede|precede"
    r"|d[ao] (?:data (?:fixada|designada|marcada|prevista|d[ae] abertura)|abertura|sessao))"
)
# The addresses and office hours for filing can stand between the subject and its term.
ADDRESS_GAP = r"(?:[^<]|<>){0,700}?"

CHALLENGE_RULE = Rule(
    FactField.CHALLENGE_BUSINESS_DAYS,
    keyword=r"impugn",
    # Lei 8.666 gives any citizen five days and a bidder two. The app's users are bidders, so the
    # wordings that name the bidder are the strongest.
    wordings=(
        Wording(
            Strength.EXPLICIT,
            "Decai do direito de impugnar quem não o fizer até 2 dias úteis antes da sessão.",
            rf"\bdecai(?>{GAP}impugn){LONG_TERM_GAP}{DAYS}{BEFORE_SESSION}",
        ),
        Wording(
            Strength.EXPLICIT,
            "A licitante poderá impugnar o edital até 2 dias úteis antes da sessão.",
            rf"licitantes?\b{SHORT_TERM_GAP}impugn{TERM_GAP}{DAYS}{BEFORE_SESSION}",
        ),
        Wording(
            Strength.EXPLICIT,
            "Cabe impugnação por cidadão até 5 dias antes e por licitante até 2 dias antes.",
            rf"impugn(?>{LONG_GAP}\blicitantes?\b){TERM_GAP}{DAYS}{BEFORE_SESSION}",
        ),
        Wording(
            Strength.IMPLIED,
            "A impugnação será protocolada até 3 dias úteis antes da abertura.",
            rf"impugn{ADDRESS_GAP}{DAYS}{BEFORE_SESSION}",
        ),
        Wording(
            Strength.IMPLIED,
            "Até 3 dias úteis antes da sessão, qualquer pessoa pode impugnar o edital.",
            rf"{DAYS}{BEFORE_SESSION}{LONG_TERM_GAP}impugn",
        ),
        Wording(
            Strength.IMPLIED,
            "As impugnações exigem antecedência mínima de 3 dias úteis.",
            rf"impugn{LONG_TERM_GAP}antecedencia{SHORT_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.WEAK,
            "Prazo para esclarecimentos e impugnações: 3 dias úteis.",
            rf"(?:prazo|limite) (?:de|para) (?:\w+ ){{0,4}}impugna\w+{SHORT_TERM_GAP}{DAYS}",
        ),
    ),
    exclusions=(
        # The agency's term to answer.
        r"(?:resposta|respond|decidi|decisao|julgar|julgad)[^<]*<\w+>[^<]*$",
        # Under Lei 8.666 the reply to an appeal is also an impugnação.
        r"impugna\w* (?:d?[oe]s?|aos?) recursos?",
    ),
)
