"""Finds the terms in days that a clause states. Patterns apply to Clause.search_text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from certame.summaries.clauses import Clause
from certame.summaries.durations import DURATION_MARK as DAYS
from certame.summaries.findings import FactField, Finding, Strength


@dataclass(frozen=True)
class TermRule:
    field: FactField
    day_range: range
    explicit_patterns: tuple[str, ...]
    implied_patterns: tuple[str, ...]
    # Found before the duration, it shows that the term belongs to another subject.
    other_subject_pattern: str


PERFORMED = r"(?:efetuad|realizad|feit|efetivad|processad|creditad|liberad)[oa]s?"
WILL_BE = r"(?:sera|serao|devera ser|deverao ser|deve ser|devem ser|devendo ser)"
WILL_OCCUR = r"(?:ocorrera|ocorrerao|devera ocorrer|deve ocorrer|dar-se-a|se dara|far-se-a)"
WITHIN = r"(?:em ate|no prazo|em prazo|em um prazo|num prazo|dentro d[eo]|em no maximo|ate|em)"

TERM_RULES = (
    TermRule(
        FactField.PROPOSAL_VALIDITY_DAYS,
        range(10, 366),
        explicit_patterns=(
            rf"validade (?:minima )?(?:d[ae]s?|desta|da presente|da nossa|de sua) propostas?"
            rf"[^<]{{0,110}}{DAYS}",
            rf"propostas?\b[^<]{{0,80}}(?:validade|\bvalidas?\b)[^<]{{0,60}}{DAYS}",
            rf"{DAYS}[^<]{{0,30}}validade d[ae]s? propostas?",
        ),
        implied_patterns=(
            rf"validade[^<]{{0,60}}{DAYS}[^<]{{0,80}}(?:(?:apresentacao|entrega|abertura) d[ao]s? "
            r"(?:propostas?|sessao|certame|licitacao)|sua apresentacao)",
        ),
        other_subject_pattern=r"certid|documentos? (?:que|sem)|garantia|apolice|convoca|assina[rt]",
    ),
    TermRule(
        FactField.DELIVERY_DAYS,
        range(1, 366),
        explicit_patterns=(
            r"prazos? (?:maximo |limite |total )?(?:de|para|para [ao]|d[ao]) (?:entrega|fornecimento)"
            rf"[^<]{{0,110}}{DAYS}",
            rf"{WILL_BE} (?:entregues?|fornecid[oa]s?)\b[^<]{{0,260}}\b{WITHIN} [^<]{{0,30}}{DAYS}",
            rf"\b(?:entregas?|fornecimento)\b[^<]{{0,90}}(?:{WILL_BE} {PERFORMED}|{WILL_OCCUR})"
            rf"[^<]{{0,200}}\b{WITHIN} [^<]{{0,30}}{DAYS}",
        ),
        implied_patterns=(
            r"(?:entregar|fornecer|(?:efetuar|realizar) a entrega d[oa]s?) (?:[oa]s? )?"
            r"(?:objeto|produto|materia|bem|bens|ite[mn]|mercadoria|equipamento|medicamento|veiculo)"
            rf"[^<]{{0,160}}\b{WITHIN} [^<]{{0,30}}{DAYS}",
            rf"{DAYS}[^<]{{0,80}}para (?:a entrega|entrega|entregar|efetuar a entrega) d?[oa]s? "
            r"(?:objeto|produto|materia|bem|bens|ite[mn]|mercadoria|equipamento|medicamento|veiculo)",
        ),
        other_subject_pattern=(
            r"amostra|prototipo|(?:entrega|fornecimento) d[aeo]s? (?:proposta|document|nota|fatura)"
            r"|^(?:[oa]s? )?(?:proposta|document|nota|fatura|origina)|envelope|relatorio|recurso"
            r"|garantia|apolice|substitu|troca|rejeit|recusad|atraso|multa|prorroga|pagamento|laudo"
            r"|comunicar|declarac|cronograma|planilha|\bart\b(?!\.)|recebid[oa]s? (?:provis|defini)"
        ),
    ),
    TermRule(
        FactField.PAYMENT_DAYS,
        range(1, 181),
        explicit_patterns=(
            rf"pagamentos?\b[^<]{{0,140}}(?:{WILL_BE} {PERFORMED}|{WILL_OCCUR}|sera (?=em|de|ate))"
            rf"[^<]{{0,240}}{DAYS}",
            rf"(?:prazo|condic(?:ao|oes)) (?:maximo )?(?:de|para|para o) pagamento[^<]{{0,90}}{DAYS}",
        ),
        implied_patterns=(
            r"(?:pagara|efetuara o pagamento|realizara o pagamento|efetuar o pagamento|serao? pagos?)"
            rf"[^<]{{0,160}}\b{WITHIN} [^<]{{0,30}}{DAYS}",
        ),
        other_subject_pattern=(
            r"multa|penalidade|atraso|salari|empregados|trabalhist|rescis|indeniz|garantia|outorga"
            r"|arrematante|concessionari|permissionari|cessionari|guia de|\bdam\b|\bgru\b|\blance\b"
            r"|(?:pel[ao]|[ao]) (?:licitante|empresa|proponente) vencedora? (?:devera|em|no)"
        ),
    ),
    TermRule(
        FactField.CHALLENGE_BUSINESS_DAYS,
        range(1, 11),
        explicit_patterns=(
            rf"impugn[^<]{{0,300}}{DAYS}[^<]{{0,12}}(?:antes|anterior|antecede)",
            rf"{DAYS}[^<]{{0,12}}(?:antes|anterior|antecede)[^<]{{0,260}}impugn",
        ),
        implied_patterns=(
            rf"(?:prazo|limite) (?:de|para) (?:\w+ ){{0,4}}impugna\w+[^<]{{0,50}}{DAYS}",
            rf"impugn[^<]{{0,200}}antecedencia[^<]{{0,20}}{DAYS}",
        ),
        # Under Lei 8.666 any citizen had five days and a bidder two; the app's users are bidders.
        other_subject_pattern=r"resposta|respond|decidir|julgar|qualquer cidadao.*<5b>",
    ),
)


def find_terms(clause: Clause) -> Iterator[Finding]:
    if "<" not in clause.search_text:
        return
    for rule in TERM_RULES:
        if finding := _find_term(clause, rule):
            yield finding


def _find_term(clause: Clause, rule: TermRule) -> Finding | None:
    for pattern in rule.explicit_patterns + rule.implied_patterns:
        match = re.search(pattern, clause.search_text)
        if match is None or int(match["day_count"]) not in rule.day_range:
            continue
        if re.search(rule.other_subject_pattern, clause.search_text[: match.end()]):
            continue
        strength = Strength.EXPLICIT if pattern in rule.explicit_patterns else Strength.IMPLIED
        return Finding(
            rule.field, int(match["day_count"]), strength, clause, bool(match["business"])
        )
    return None
