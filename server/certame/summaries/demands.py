"""Finds whether a clause demands or waives something. Patterns apply to Clause.search_text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from certame.core.text import fold_accents
from certame.summaries.clauses import Clause
from certame.summaries.findings import FactField, Finding, Strength


@dataclass(frozen=True)
class DemandRule:
    field: FactField
    subject_pattern: str
    # Wording that demands the subject without saying "exigido", such as an item of a document list.
    implied_demand_pattern: str
    # A clause with this wording uses the subject's words for something else.
    other_subject_pattern: str
    implied_waiver_pattern: str | None = None


MUST = r"(?:devera|deverao|deve|devem|devendo|obriga-se a|obrigad[oa] a|convocad[oa]s? (?:a|para))"

DEMAND_RULES = (
    DemandRule(
        FactField.REQUIRES_ATTESTATION,
        subject_pattern=(
            r"atestados? de (?:capacidade|capacitacao|aptidao|qualificacao)(?: tecnic[ao])?"
            r"|(?:qualificacao|habilitacao|capacidade) tecnica"
        ),
        implied_demand_pattern=(
            r"atestados?\b.{0,200}pessoas? juridicas?"
            r"|(?:^|apresenta\w+ |minimo,? |menos,? |mediante |meio d|atraves d).{0,30}"
            r"atestados? (?:de (?:capacidade|capacitacao|aptidao|qualificacao)|tecnico)"
            r"|(?:aptidao|capacidade tecnic|capacitacao tecnic).{0,300}(?:meio|mediante|atraves)"
            r".{0,50}atestados?\b"
            r"|detentor de atestados? de responsabilidade tecnica"
        ),
        other_subject_pattern=r"consorcio|subcontratad|cooperativa",
    ),
    DemandRule(
        FactField.REQUIRES_BALANCE_SHEET,
        subject_pattern=r"balancos? patrimonia(?:l|is)|demonstracoes contabeis",
        implied_demand_pattern=(
            r"^(?:copia d[eo] |o )?balancos? patrimonia"
            r"|balancos? patrimonia.{0,200}(?:ultimos?|exigive)"
            r"|apresenta\w+ .{0,30}balancos? patrimonia"
        ),
        other_subject_pattern=(
            r"microempre|pequeno porte|\bmei\b|\bepp\b|cooperativa|consorcio|balanco de abertura"
        ),
    ),
    DemandRule(
        FactField.REQUIRES_BANKRUPTCY_CERTIFICATE,
        subject_pattern=r"certid(?:ao|oes) (?:\w+ ){0,6}falencias?",
        implied_demand_pattern=r"(?:certid(?:ao|oes)|negativa)\b.{0,130}(?:falencia|falimentar)",
        other_subject_pattern=r"nao poder\w+ (?:participar|disputar)",
    ),
    DemandRule(
        FactField.REQUIRES_CONTRACT_GUARANTEE,
        subject_pattern=(
            r"garantias? (?:contratua(?:l|is)(?: d[ae] execucao)?|d[ae] contratacao|d[eo] contrato"
            r"|(?:d[ae]|para(?: a)?) (?:fiel )?execucao(?: contratual| do contrato| do objeto)?)"
        ),
        implied_demand_pattern=(
            rf"(?:prestara|apresentara|entregara|{MUST} .{{0,160}}(?:prestar|apresentar|recolher|comprovar)"
            r"|prestacao d[ae]|conta com|exigida).{0,160}(?:garantia|caucao).{0,260}\d ?%"
            r".{0,80}(?:contrat|adjudicad)"
            r"|garantia.{0,80}(?:correspondente|equivalente|valor|percentual) (?:a|de) \d+ ?%"
            r".{0,80}(?:contrat|adjudicad)"
        ),
        other_subject_pattern=(
            r"garantia (?:d[ae] proposta|de participacao|adicional|legal|contratual d[oe]s? (?:be|serv))"
            r"|multa|fabricante|antecipa"
        ),
    ),
    DemandRule(
        FactField.REQUIRES_SITE_VISIT,
        subject_pattern=(
            r"(?:visitas?|vistorias?)(?: tecnicas?| previa)?(?: (?:ao|no|do)s? loca(?:l|is))?"
        ),
        implied_demand_pattern=(
            rf"(?:licitante|interessad|empresa|proponente).{{0,80}}{MUST} "
            r"(?:(?:realizar|efetuar|fazer) (?:a |uma )?(?:visita|vistoria)|visitar|vistoriar)"
            r"|^(?:atestado|termo|comprovante) de (?:visita|vistoria)\b.{0,80}(?:emitid|fornecid|expedid)"
        ),
        implied_waiver_pattern=(
            r"(?:opte|optar|optarem|optem) (?:por|pela) nao (?:realiza|efetua|faze)\w+ .{0,12}vis[it]"
            r"|(?:visita|vistoria).{0,120}substituid[oa] (?:por|pela) (?:uma )?declaracao"
            r"|(?:licitante|interessad|proponente).{0,60}poder(?:a|ao) "
            r"(?:(?:realizar|efetuar|fazer) (?:a |uma )?(?:visita|vistoria)|visitar|vistoriar)"
            r"|declaracao de (?:dispensa|renuncia|nao realizacao) (?:d[ae]|a) (?:visita|vistoria)"
        ),
        other_subject_pattern=(
            r"fiscalizacao|recebimento|veiculo|bombeiro|detran|sanitaria|\bcontratad[ao]\b|manutencao"
        ),
    ),
    DemandRule(
        FactField.REQUIRES_SAMPLE,
        subject_pattern=r"amostras?",
        implied_demand_pattern=(
            rf"(?:{MUST}|tera o prazo).{{0,120}}(?:apresentar|enviar|entregar|encaminhar)\b.{{0,80}}amostra"
            rf"|amostras?\b.{{0,40}}{MUST} ser (?:apresentad|entregue|enviad|encaminhad)"
        ),
        other_subject_pattern=r"deixar de|em desacordo|falsificad|coleta|concreto|biologic",
    ),
)

# Templates keep the clauses for requirements that may not apply, under a condition.
CONDITION_PATTERN = re.compile(
    r"\b(?:caso|quando|se|hipotese|havendo|^sendo)\b.{0,70}"
    r"(?:exij|exig|solicit|houver|haja|for o caso|couber|necessari|necessidade|previst|aplicavel)"
    r"|poder(?:a|ao)\b.{0,60}(?:exigi|solicita|requisita|convoca|dispensa)|\beventua|\bporventura"
)
# The words that can stand between "será exigida" and its subject.
FILLER = (
    r"(?:,? (?:[oa]s?|d[aeo]s?|n[ao]|apresentacao|prestacao|realizacao|comprovacao|entrega|envio"
    r"|qualquer|nenhuma|documentos?|documentacao|relativ[ao]s?|licitantes?|contratad[ao]|vencedora?"
    r"|nest[ae]|para|est[ae]|presente|licitacao|certame|contratacao|exigencia|previa),?)* "
)
REQUIRED = r"(?:exigid|solicitad|necessari|obrigatori|requerid)[oa]s?"
IS = r"(?:e|sao|sera|serao|fica|ficam|esta|sendo|se faz)"
CHECKED_BOX = r"(?:[(\[] ?x ?[)\]]|[☒☑⊠])"
EMPTY_BOX = r"(?:[(\[] *[)\]]|☐)"
OPTIONAL = r"(?:facultativ[oa]|facultad[oa]|opcional|dispensad[oa]|dispensavel|desnecessari[oa])s?"

SHORT_ANSWER_PATTERN = re.compile(rf"(?:nao|sim|{OPTIONAL})\b.{{0,25}}")

# In these templates, {0} is the subject.
WAIVER_TEMPLATES = (
    rf"nao (?:{IS} {REQUIRED}|se exig\w+|exigira|(?:havera|ha)(?: necessidade| obrigatoriedade)?)"
    rf"{FILLER}{{0}}",
    rf"(?:{OPTIONAL}|dispensa-se){FILLER}{{0}}",
    rf"{{0}}[^.:;<]{{{{0,50}}}}? (?:nao {IS} {REQUIRED}|(?<!nao ){IS} {OPTIONAL})",
    rf"{{0}} ?[:?–-]? ?\(?(?:{OPTIONAL}|nao se aplica|nao {REQUIRED}|nao havera|nao ha\b)",
    r"{0} ?[:?–-] ?nao\b",
    rf"{{0}}[^()☐]{{{{0,40}}}}(?:{EMPTY_BOX} ?sim[^()]{{{{0,60}}}})?{CHECKED_BOX} ?nao\b",
)
DEMAND_TEMPLATES = (
    rf"(?<!nao )(?:{IS} {REQUIRED}|exigir-se-a|exige-se|exigira|havera exigencia){FILLER}{{0}}",
    rf"{{0}}[^.:;<]{{{{0,40}}}}? (?<!nao ){IS} obrigatori[oa]",
    r"{0} ?[:?–-]? ?\(?(?:sim\b|obrigatori[oa])",
    rf"{{0}}[^()☐]{{{{0,40}}}}(?:{EMPTY_BOX} ?nao[^()]{{{{0,60}}}})?{CHECKED_BOX} ?sim\b",
)


def find_demands(clause: Clause) -> Iterator[Finding]:
    if SHORT_ANSWER_PATTERN.fullmatch(clause.search_text):
        # The subject of "Não se aplica." is in the heading above it.
        clause = replace(
            clause,
            text=f"{clause.previous_text} {clause.text}",
            search_text=f"{fold_accents(clause.previous_text).rstrip(':.')}: {clause.search_text}",
        )
    for rule in DEMAND_RULES:
        if verdict := _judge_text(clause.search_text, rule):
            is_required, strength = verdict
            yield Finding(rule.field, is_required, strength, clause)


def _judge_text(text: str, rule: DemandRule) -> tuple[bool, Strength] | None:
    subject = rf"\b(?:{rule.subject_pattern})\b"
    readings = [
        *((template.format(subject), False, Strength.EXPLICIT) for template in WAIVER_TEMPLATES),
        *((template.format(subject), True, Strength.EXPLICIT) for template in DEMAND_TEMPLATES),
        (rule.implied_waiver_pattern, False, Strength.EXPLICIT),
        (rule.implied_demand_pattern, True, Strength.IMPLIED),
    ]
    for pattern, is_required, strength in readings:
        if pattern and (match := re.search(pattern, text)):
            if re.search(rule.other_subject_pattern, text[: match.end() + 40]):
                return None
            if is_required and CONDITION_PATTERN.search(text[: match.end() + 30]):
                return None
            return is_required, strength
    return None
