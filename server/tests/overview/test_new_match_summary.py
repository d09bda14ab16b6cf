from datetime import timedelta

import pytest

from certame.accounts.models import User
from certame.core.clock import get_now
from certame.overview.service import mark_matches_seen, summarize_new_matches


@pytest.fixture
def summarize_last_day(session, owner):
    def summarize_last_day():
        user, now = session.get(User, owner.user_id), get_now()
        return [
            (group.legal_name, group.match_count, [match.notice_id for match in group.best_matches])
            for group in summarize_new_matches(session, user, now - timedelta(days=1), now, limit=2)
        ]

    return summarize_last_day


def test_each_organization_has_its_count_and_best_matches(
    owner, second_membership, other_owner, add_match, summarize_last_day
):
    for score in (60, 90, 70):
        add_match(owner, f"score-{score}", score=score)
    add_match(second_membership, "second")
    add_match(other_owner, "foreign")

    assert summarize_last_day() == [
        ("Alvorada Higiene Ltda", 3, ["score-90", "score-70"]),
        ("Bitávia", 1, ["second"]),
    ]


def test_matches_outside_the_period_are_omitted(owner, add_match, summarize_last_day):
    add_match(owner, "earlier", created_at=get_now() - timedelta(days=2))
    add_match(owner, "later", created_at=get_now() + timedelta(days=1))

    assert summarize_last_day() == []


def test_seen_match_is_included(session, owner, add_match, summarize_last_day):
    add_match(owner, "a")
    mark_matches_seen(session, owner.user_id, None, get_now())

    assert summarize_last_day() == [("Alvorada Higiene Ltda", 1, ["a"])]
