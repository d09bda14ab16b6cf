"""For how many days a proposal binds the bidder."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.vocabulary import DAYS, IS_DAYS, OF, SHORT_TERM_GAP, TERM_GAP

PROPOSAL = r"\b(?:propostas?|orcamento|cotacao)\b"
OF_PROPOSAL = rf"(?:(?:{OF}|dest[ae]|na|presente|nossa|sua|referida) ){{0,2}}{PROPOSAL}"
SUBMISSION = (
    rf"(?:(?:apresentacao|entrega|abertura|recebimento|envio) {OF} "
    r"(?:proposta|sessao|certame|licitacao|pregao|envelope)|sua apresentacao|sessao publica)"
)

PROPOSAL_VALIDITY_RULE = Rule(
    FactField.PROPOSAL_VALIDITY_DAYS,
    keyword=r"valid|proposta",
    wordings=(
        Wording(
            Strength.EXPLICIT,
            "A validade da proposta será de pelo menos 60 dias.",
            rf"(?:validade|eficacia) (?:minima )?{OF_PROPOSAL}{IS_DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "Fixa-se em 60 dias a validade das propostas.",
            rf"{DAYS},? (?:[ao]|de|para [ao]|como) (?:prazo de )?validade {OF_PROPOSAL}",
        ),
        Wording(
            Strength.EXPLICIT,
            "As propostas ficarão válidas por 90 dias.",
            rf"propostas?\b{TERM_GAP}\b(?:validade|validas?)\b[^<]{{0,70}}{DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "Validade de 60 dias, contados da abertura do certame.",
            r"(?:(?:^|[:;,] )(?:[oa] )?(?:prazo (?:minimo )?de )?validade|precos.{0,40}validos)"
            rf"[^<]{{0,70}}{DAYS}{TERM_GAP}{SUBMISSION}",
        ),
        Wording(
            Strength.IMPLIED,
            "O proponente manterá a sua proposta por 60 dias.",
            rf"\bmanter\w* (?:as? )?(?:valida(?:de)? (?:a )?)?(?:suas )?{OF_PROPOSAL}"
            rf"{SHORT_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.WEAK,
            "Decorridos 60 dias da entrega das propostas, os licitantes ficam liberados.",
            rf"decorridos {DAYS}{SHORT_TERM_GAP}{SUBMISSION}{TERM_GAP}liberad",
        ),
    ),
    exclusions=(
        # "Certidões sem prazo de validade valem por 90 dias."
        r"(?:certid|certificado|documentos? (?:que|sem|omisso|cuj))[^;]*valid",
        # "A garantia da proposta terá validade de 120 dias."
        r"(?:garantia|apolice|fianca|caucao)[^;]*valid(?!ade d[ae]s? proposta)",
        # "A proposta indicará a validade do produto, de 180 dias."
        rf"validade (?:minima )?{OF} (?:produto|medicamento|ite[mn]|materia|ata|contrato|registro)",
        # "Na validade da proposta, o vencedor será convocado em 5 dias."
        r"valid.*(?:convoca|assina[rt]|adjudicatari|vencedor|prorrogad)",
        r"\b(?:durante|dentro d[aeo])(?: \w+){0,3} validade[^<]*\b(?:para|no prazo|em ate)\b",
    ),
    # "... emitidos nos 60 dias anteriores à sessão"
    trailing_exclusions=(r" (?:anteriores|antes)|[ ,]+(?:para )?(?:assinar|retirar)",),
)
