"""Whether a bidder must hand in a sample. One that the agency only may ask for gives no fact."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.statements import build_demands, build_waivers
from certame.summaries.rules.vocabulary import CONTRACTOR, GAP, MUST, OF, SHORT_GAP

SAMPLE = r"\bamostras?\b"
# "A amostra" refers to a sample that another clause asks for, perhaps under a condition.
NEW_SAMPLE = rf"(?<!\ba )(?<!\bas )(?<!\bda )(?<!\bdas ){SAMPLE}"
SHALL_SUBMIT = (
    rf"(?:(?:{MUST}|convocad[oa]s? (?:a|para)\b|tera o prazo)"
    rf"(?>{GAP}\b(?:apresentar|enviar|entregar|encaminhar|fornecer)\b)"
    r"|\b(?:apresentar|enviar|entregar|solicitar)ao?\b)"
)
BE_SUBMITTED = r"ser (?:apresentad|entregue|enviad|encaminhad)\w*"
# Samples for a laboratory, and samples of materials for the inspector of a work.
OTHER_PURPOSE = (
    r"(?:coleta|biologic|\bsoro\b|sangu|urina|plasma|concreto|\bsolo\b|fiscalizacao|microscop"
    r"|analisador|centrifug|espectro|cromatogra|pacientes?\b"
    r"|(?:volume|preparo|preparacao|processamento|diluicao|porta)[ -](?:d[ae]s? )?amostra)"
)

SAMPLE_RULE = Rule(
    FactField.REQUIRES_SAMPLE,
    keyword=r"amostra",
    wordings=(
        *build_waivers(SAMPLE, "amostra"),
        *build_demands(SAMPLE, "amostra"),
        Wording(
            Strength.IMPLIED,
            "O primeiro colocado deverá enviar uma amostra de cada item.",
            rf"{SHALL_SUBMIT}{GAP}{NEW_SAMPLE}",
        ),
        Wording(
            Strength.IMPLIED,
            "Deverá ser entregue uma amostra por lote.",
            rf"{MUST} {BE_SUBMITTED}{SHORT_GAP}{NEW_SAMPLE}",
        ),
        Wording(
            Strength.WEAK,
            "O licitante deverá entregar as amostras na sede.",
            rf"{SHALL_SUBMIT}{SHORT_GAP}{SAMPLE}",
        ),
        Wording(
            Strength.WEAK,
            "As amostras deverão ser entregues na sede.",
            rf"{SAMPLE}{SHORT_GAP}{MUST} {BE_SUBMITTED}",
        ),
        Wording(
            Strength.WEAK,
            "A vencedora terá 5 dias para a apresentação das amostras.",
            rf"\b(?:tera|suspendera|convocara)\b{GAP}para (?:a |o )?"
            rf"(?:apresentar(?: as?)?|(?:apresentacao|entrega|envio) {OF}) {SAMPLE}",
        ),
    ),
    exclusions=(
        OTHER_PURPOSE,
        CONTRACTOR,
        # The list of offences in every template.
        r"deixar de|em desacordo|falsificad",
        # "... a avaliação das amostras, cuja presença é facultada a todos"
        r"presenca|acompanhamento",
    ),
    trailing_exclusions=(rf".{{0,60}}{OTHER_PURPOSE}", r" gratis"),
)
