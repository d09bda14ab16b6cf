"""Finds the terms in days that a clause states."""

import re
from collections.abc import Iterator

from certame.summaries.clauses import Clause
from certame.summaries.findings import Finding
from certame.summaries.rules.challenge import CHALLENGE_RULE
from certame.summaries.rules.delivery import DELIVERY_RULE
from certame.summaries.rules.payment import PAYMENT_RULE
from certame.summaries.rules.proposal_validity import PROPOSAL_VALIDITY_RULE
from certame.summaries.rules.rule import find_matches
from certame.summaries.rules.vocabulary import DAYS

# A number of days outside the range belongs to another subject.
DAY_RANGES_BY_RULE = {
    PROPOSAL_VALIDITY_RULE: range(10, 366),
    DELIVERY_RULE: range(1, 366),
    PAYMENT_RULE: range(1, 181),
    CHALLENGE_RULE: range(1, 11),
}


def find_terms(clause: Clause) -> Iterator[Finding]:
    if not re.search(DAYS, clause.search_text):
        return
    for rule, day_range in DAY_RANGES_BY_RULE.items():
        for wording, match in find_matches(clause.search_text, rule):
            day_count = int(match["day_count"])
            if day_count in day_range:
                is_business_days = bool(match["business"])
                yield Finding(
                    rule.field, day_count, wording.strength, clause, match.span(), is_business_days
                )
                break
