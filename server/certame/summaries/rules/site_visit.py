"""Whether a bidder must visit the site. A visit that a declaration can replace is not required."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.statements import FILLER, STATEMENT_END, build_demands, build_waivers
from certame.summaries.rules.vocabulary import BIDDER, CONTRACTOR, GAP, MAY, MUST, OF, SHORT_GAP

VISIT = r"\b(?:(?:visita|vistoria)s?(?: tecnicas?)?(?: previa)?|avaliacao previa do local)\b"
TO_VISIT = (
    rf"(?:(?:realiz|efetu|faz|fac|fiz|proced)\w+ (?:a |uma |de |da )?{VISIT}|visitar|vistoriar)"
)
VISIT_CERTIFICATE = rf"\b(?:atestado|termo|comprovante|certificado|declaracao) de {VISIT}"
DECLARATION = r"(?:uma |a )?declaracao"

SITE_VISIT_RULE = Rule(
    FactField.REQUIRES_SITE_VISIT,
    keyword=r"visita|vistoria|avaliacao previa",
    wordings=(
        *build_waivers(VISIT, "visita técnica"),
        Wording(
            Strength.EXPLICIT,
            "A vistoria pode ser substituída por declaração do responsável técnico.",
            rf"{VISIT}{GAP}{MAY}{SHORT_GAP}substitui\S+ (?:por|pela) {DECLARATION}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "Admite-se a substituição da visita por declaração.",
            rf"substitui(?:r|cao){SHORT_GAP}{VISIT}{SHORT_GAP}(?:por|pela) {DECLARATION}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "Quem optar por não realizar a vistoria assume os riscos.",
            rf"\b(?:opt\w+ (?:por|pela|em) nao|nao (?:queira|quiser\w*|desej\w+)) {TO_VISIT}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "Quem não fizer a visita apresentará declaração.",
            rf"\bnao {TO_VISIT}{GAP}(?:apresentar|prestar|firmar)\w* {DECLARATION}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "É facultado aos interessados visitar o local.",
            rf"(?:facultad[oa]|faculta-se|a criterio d[ao]s? {BIDDER})"
            rf"{FILLER}(?:{TO_VISIT}|{VISIT})"
            rf"|{VISIT}{SHORT_GAP} (?:e|sera|fica) facultada{STATEMENT_END}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "Atestado de visita ou declaração de que conhece o local.",
            rf"{VISIT_CERTIFICATE}{GAP}\bou,? {DECLARATION}{SHORT_GAP}"
            r"(?:conhec|dispensa|renuncia|responsab|nao )",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "Anexo V: declaração de renúncia à visita.",
            rf"(?:declaracao|termo) (?:formal )?de (?:dispensa|renuncia|abstencao|nao)"
            rf"(?: realizacao)?(?: {OF}| a)? {VISIT}",
            is_waiver=True,
        ),
        Wording(
            Strength.EXPLICIT,
            "A licitante poderá declinar da visita.",
            rf"{MAY} (?:declinar|renunciar|abrir mao|abdicar){FILLER}{VISIT}",
            is_waiver=True,
        ),
        *build_demands(VISIT, "visita técnica"),
        Wording(
            Strength.IMPLIED,
            "O licitante poderá vistoriar o local.",
            rf"{BIDDER}.{{0,70}}?(?:{MAY}|que (?:desej|quiser|opt)\w*(?: por| pela)?) {TO_VISIT}",
            is_waiver=True,
        ),
        Wording(
            Strength.IMPLIED,
            "É assegurado o direito de realizar vistoria.",
            rf"(?:direito de |recomenda{SHORT_GAP}){TO_VISIT}",
            is_waiver=True,
        ),
        Wording(
            Strength.IMPLIED,
            "A não realização da vistoria não justifica alegações posteriores.",
            rf"nao realizacao d[ae] {VISIT}{GAP}\bnao {SHORT_GAP}"
            r"(?:alega|embasar|imped|inabilita|motivo)",
            is_waiver=True,
        ),
        Wording(
            Strength.IMPLIED,
            "As licitantes deverão visitar o local da obra.",
            rf"{BIDDER}.{{0,80}}?{MUST}(?:,? \w+mente,?)? {TO_VISIT}",
        ),
        Wording(
            Strength.WEAK,
            "Os interessados podem agendar visita por telefone.",
            rf"{BIDDER}{SHORT_GAP}{MAY} (?:agendar|marcar) (?:a |uma )?{VISIT}",
            is_waiver=True,
        ),
        Wording(
            Strength.WEAK,
            "A vistoria poderá ser feita pelos interessados até a véspera.",
            rf"{VISIT}{SHORT_GAP}{MAY} ser (?:realizad|feit|efetuad)"
            rf"{GAP}(?:{BIDDER}|sessao|abertura)",
            is_waiver=True,
        ),
        Wording(
            Strength.WEAK,
            "f) Atestado de visita emitido pela Secretaria de Obras;",
            rf"^{VISIT_CERTIFICATE}.{{0,80}}?(?:emitid|fornecid|expedid)",
        ),
    ),
    exclusions=(
        # Inspections during the contract, and inspections of the bidder by the agency.
        CONTRACTOR,
        r"(?<!com a )fiscalizacao|recebimento (?:provis|defini)",
        r"(?:final|termino|conclusao) d[ao]s? (?:obra|serv)",
        r"veiculo|bombeiro|detran|sanitaria|diligencia|domiciliar",
        r"nao (?:sera|e) (?:admitid|aceit|permitid)",
    ),
    trailing_exclusions=(
        r".{0,30}(?:veiculo|bombeiro|detran|fiscalizacao|mensa[li]|semana[li]|periodic)",
    ),
)
