import pytest

from certame.summaries.clauses import split_clauses
from certame.summaries.demands import DEMAND_RULES
from certame.summaries.facts import extract_facts
from certame.summaries.rules.rule import find_matches
from certame.summaries.terms import DAY_RANGES_BY_RULE


def build_parameters(rules):
    return [
        pytest.param(rule, wording, id=f"{rule.field}-{index}")
        for rule in rules
        for index, wording in enumerate(rule.wordings)
    ]


@pytest.mark.parametrize(
    ("rule", "wording"), build_parameters([*DAY_RANGES_BY_RULE, *DEMAND_RULES])
)
def test_wording_matches_its_example(rule, wording):
    [clause] = split_clauses([wording.example])

    assert wording in dict(find_matches(clause.search_text, rule))


@pytest.mark.parametrize(("rule", "wording"), build_parameters(DEMAND_RULES))
def test_no_earlier_wording_reverses_an_example(rule, wording):
    fact = extract_facts([wording.example])[rule.field]

    assert fact.value is not wording.is_waiver
