"""Applies a tender's amendments and republications, in order, to the facts of the original."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from certame.summaries.clauses import Clause
from certame.summaries.facts import Fact, decide_facts, find_statements
from certame.summaries.findings import FactField, Finding, Strength
from certame.summaries.models import FileRole, TenderPage
from certame.summaries.passages import PASSAGE_LENGTH
from certame.summaries.revisions import Revision, split_revisions

# An errata that names one of these subjects may change its fact in words that no rule reads.
SUBJECTS = {
    FactField.PROPOSAL_VALIDITY_DAYS: r"validade d\w+ proposta|proposta.{0,40}valid",
    FactField.DELIVERY_DAYS: (
        r"prazo.{0,25}(?:entrega|fornecimento)(?! d\w+ (?:proposta|amostra|document|envelope))"
        r"|entreg(?!\w+ d\w+ (?:proposta|amostra|document|envelope)).{0,80}<"
    ),
    FactField.PAYMENT_DAYS: r"(?:prazo|condic|forma).{0,20}pagamento|pagamento.{0,120}<",
    FactField.CHALLENGE_BUSINESS_DAYS: r"impugn.{0,120}<|<.{0,120}impugn",
    FactField.REQUIRES_ATTESTATION: r"atestado|(?:qualificacao|capacidade) tecnica",
    FactField.REQUIRES_BALANCE_SHEET: r"balanco|contabeis|economico.financeira",
    FactField.REQUIRES_BANKRUPTCY_CERTIFICATE: r"falencia",
    FactField.REQUIRES_CONTRACT_GUARANTEE: r"garantia (?:d[aeo] )?(?:contrat|execucao)|caucao",
    FactField.REQUIRES_SITE_VISIT: r"visita|vistoria",
    FactField.REQUIRES_SAMPLE: r"amostra",
}
CITED_NUMBER_PATTERN = re.compile(r"(?<![\d.])\d{1,2}(?:\.\d{1,2})+(?![\d/])")


@dataclass(frozen=True)
class Amendment:
    """The passage that replaced `previous`, or that put it in doubt."""

    passage: str
    page_index: int
    previous: Fact


@dataclass(frozen=True)
class CurrentFacts:
    # An amended field is absent when its new value could not be read.
    facts: dict[FactField, Fact]
    amendments: dict[FactField, Amendment]
    revisions: list[Revision]


def extract_current_facts(pages: Sequence[TenderPage]) -> CurrentFacts:
    revisions = split_revisions(pages)
    current = CurrentFacts(decide_facts(find_statements(revisions[0].clauses)), {}, revisions)
    for revision in revisions[1:]:
        _apply_revision(current, revision, pages)
    return current


def is_within_clause(number: str, parent_number: str) -> bool:
    """Return whether `number` is `parent_number` or one of its subclauses."""
    return f"{number}.".startswith(f"{parent_number}.")


def _apply_revision(current: CurrentFacts, revision: Revision, pages: Sequence[TenderPage]) -> None:
    findings_by_field = find_statements(revision.clauses)
    if revision.is_errata:
        findings_by_field = _select_reliable_findings(findings_by_field)
    new_facts = decide_facts(findings_by_field)
    if revision.is_errata:
        new_facts = _remove_quoted_terms(new_facts, current.facts, revision)
    for field, previous in list(current.facts.items()):
        if fact := new_facts.get(field):
            if (fact.value, fact.is_business_days) != (previous.value, previous.is_business_days):
                current.amendments[field] = Amendment(fact.passage, fact.page_indexes[0], previous)
            continue
        if revision.is_errata:
            clause = _find_correction(revision, field, previous)
        elif field in findings_by_field:
            clause = findings_by_field[field][0].clause
        elif revision.has_edital and pages[previous.page_indexes[0]].role is FileRole.EDITAL:
            # The republished edital no longer states the fact.
            clause = next(iter(revision.clauses), None)
        else:
            clause = None
        if clause:
            passage = clause.text[:PASSAGE_LENGTH]
            current.amendments[field] = Amendment(passage, clause.page_index, previous)
            del current.facts[field]
    current.facts.update(new_facts)


def _select_reliable_findings(
    findings_by_field: dict[FactField, list[Finding]],
) -> dict[FactField, list[Finding]]:
    """An errata that has two values for a field quotes the old one without saying which it is."""
    return {
        field: findings
        for field, findings in findings_by_field.items()
        if len({finding.value for finding in findings}) == 1
        and any(finding.strength > Strength.WEAK for finding in findings)
    }


def _remove_quoted_terms(
    new_facts: dict[FactField, Fact], facts: dict[FactField, Fact], errata: Revision
) -> dict[FactField, Fact]:
    """Beside a term that no rule reads, a repeated term can be the one that is replaced."""
    unread_terms = _collect_terms(errata.clauses) - _collect_terms(errata.old_clauses)
    unread_terms -= {str(fact.value) for fact in new_facts.values()}
    return {
        field: fact
        for field, fact in new_facts.items()
        if not unread_terms
        or isinstance(fact.value, bool)
        or field not in facts
        or fact.value != facts[field].value
    }


def _collect_terms(clauses: Sequence[Clause]) -> set[str]:
    return {term for clause in clauses for term in re.findall(r"<(\d*)b?>", clause.search_text)}


def _find_correction(errata: Revision, field: FactField, fact: Fact) -> Clause | None:
    """Return a clause of `errata` that may change `fact`: by its subject, number or value."""
    clauses = [*errata.clauses, *errata.old_clauses]
    for clause in clauses:
        if re.search(SUBJECTS[field], clause.search_text) or _cites_fact(clause, fact):
            return clause
    if old_findings := find_statements(errata.old_clauses).get(field):
        return old_findings[0].clause
    # "Onde se lê: 30 dias", in an errata that does not say of what.
    has_subject = any(
        re.search(subject, clause.search_text)
        for subject in SUBJECTS.values()
        for clause in clauses
    )
    old_terms = (
        clause
        for clause in errata.old_clauses
        if re.search(f"<{fact.value}b?>", clause.search_text)
    )
    return None if has_subject else next(old_terms, None)


def _cites_fact(clause: Clause, fact: Fact) -> bool:
    """Return whether `clause` has the number of a clause of `fact`, or of its parent."""
    return any(
        is_within_clause(number, cited_number)
        for cited_number in CITED_NUMBER_PATTERN.findall(clause.text)
        for number in fact.clause_numbers
    )
