"""The scans whose matches, one scan after the other, are the results of a search in order."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import Connection, select

from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.search.criteria import SearchCriteria
from certame.search.planning import SearchPlan
from certame.search.relevance import list_tier_tsqueries
from certame.search.scan import NoticeScan, fetch_start, has_few_matches
from certame.search.schemas import SearchOrder
from certame.search.tsqueries import join_all


def build_scans(
    connection: Connection, plan: SearchPlan, order: SearchOrder, started_at: datetime
) -> list[NoticeScan]:
    criteria, alternatives = plan.criteria, plan.interpretation.alternatives
    scans = _build_newest_scans(criteria)
    if order is not SearchOrder.NEWEST and criteria.tsquery and not criteria.is_selective:
        # These orders have several scans, and few matches would take every window of each.
        if scans[-1].start is None:
            scans[-1] = replace(scans[-1], start=fetch_start(connection, scans[-1]))
        if has_few_matches(connection, scans[-1]):
            criteria = replace(criteria, is_selective=True)
            scans = _build_newest_scans(criteria)
    if order is SearchOrder.DEADLINE:
        return _build_deadline_scans(criteria, started_at)
    if order is SearchOrder.RELEVANCE and criteria.tsquery and alternatives:
        return [
            replace(
                scan, criteria=replace(scan.criteria, tsquery=join_all([tier, criteria.tsquery]))
            )
            for tier in list_tier_tsqueries(alternatives)
            for scan in scans
        ]
    return scans


def build_count_scans(criteria: SearchCriteria) -> list[NoticeScan]:
    """Return scans of the same matches, in which those that need no document come first."""
    text = criteria.checked_text
    if text is None:
        return _build_newest_scans(criteria)
    return [
        *_build_newest_scans(replace(criteria, tsquery=text.subset, checked_text=None)),
        *_build_newest_scans(replace(criteria, tsquery=f"({text.superset}) & !({text.subset})")),
    ]


def _build_deadline_scans(criteria: SearchCriteria, started_at: datetime) -> list[NoticeScan]:
    # With the current time instead of `started_at`, a notice whose deadline passed between two
    # pages would be listed by both scans.
    is_upcoming = Notice.proposal_deadline > started_at
    upcoming_criteria = criteria
    if criteria.has_lookup and not criteria.deadline_index_conditions:
        # The last window would otherwise read every match whose deadline has passed.
        upcoming_criteria = replace(criteria, deadline_index_conditions=(is_upcoming,))
    upcoming_scan = NoticeScan(
        upcoming_criteria,
        Notice.proposal_deadline.expression,
        is_descending=False,
        date_conditions=(is_upcoming, *criteria.deadline_conditions),
    )
    other_conditions = (*criteria.row_conditions, is_upcoming.is_not(True))
    return [upcoming_scan, *_build_newest_scans(replace(criteria, row_conditions=other_conditions))]


def _build_newest_scans(criteria: SearchCriteria) -> list[NoticeScan]:
    start = None if criteria.deadline_conditions else criteria.latest_published_at
    scan = NoticeScan(criteria, Notice.published_at.expression, is_descending=True, start=start)
    if criteria.deadline_end is None:
        return [scan]
    # The few matches newer than the deadline range were published after their own deadline, and
    # have their own index. The second scan can then skip the months since the range.
    late_ids = select(Notice.id).where(
        Notice.published_at > Notice.proposal_deadline, *criteria.deadline_conditions
    )
    is_late = build_any_condition(Notice.id, late_ids)
    return [
        replace(
            scan,
            criteria=replace(criteria, index_conditions=(is_late, *criteria.index_conditions)),
            date_conditions=(Notice.published_at >= criteria.deadline_end,),
            window_day_counts=(),
        ),
        replace(scan, date_conditions=(Notice.published_at < criteria.deadline_end,)),
    ]
