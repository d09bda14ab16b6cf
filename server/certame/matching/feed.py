"""Reads an organization's matches and changes their state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload, selectinload

from certame.accounts.models import Language
from certame.core.clock import get_now
from certame.core.database import build_row_filter
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import DEFAULT_PAGE_SIZE, fetch_page
from certame.matching.models import Match, MatchState, MonitoringRule
from certame.matching.reasons import build_reason_line, build_reasons, build_score_parts
from certame.matching.schemas import FeedFilter, MatchDetail, MatchPage, MatchResponse
from certame.matching.score import FEED_THRESHOLD
from certame.notices.groups import GROUP_RECORD, select_group_notice_ids

CLOSING_SOON_PERIOD = timedelta(hours=72)
FEED_SORT_COLUMNS = (Match.score, Match.published_at, Match.id)


def list_matches(
    session: Session,
    org_id: UUID,
    language: Language,
    feed_filter: FeedFilter = FeedFilter.ALL,
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> MatchPage:
    conditions = build_feed_conditions(org_id, feed_filter)
    page = fetch_page(
        session,
        select(Match).where(*conditions).options(selectinload(Match.notice)),
        sort_columns=FEED_SORT_COLUMNS,
        cursor=cursor,
        create_item=lambda match: _build_response(match, language),
        limit=limit,
    )
    total_count = session.scalars(select(func.count()).where(*conditions)).one()
    return MatchPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


def find_notice_match(
    session: Session, org_id: UUID, language: Language, notice_id: str
) -> MatchDetail | None:
    row = session.execute(
        select(Match, MonitoringRule.name)
        .outerjoin(MonitoringRule, MonitoringRule.id == Match.rule_id)
        .where(_build_tender_condition(org_id, notice_id), Match.score >= FEED_THRESHOLD)
        .options(joinedload(Match.notice))
        .order_by(Match.score.desc())
    ).first()
    if row is None:
        return None
    match, rule_name = row
    evidence = match.get_evidence()
    return MatchDetail(
        **dict(_build_response(match, language)),
        rule_name=rule_name,
        parts=build_score_parts(evidence, match.notice.sectors, language),
        notice_item_numbers=list(evidence.notice_item_numbers),
    )


def set_match_state(session: Session, org_id: UUID, match_id: UUID, state: MatchState) -> None:
    match = session.scalar(
        select(Match).where(Match.id == match_id, Match.org_id == org_id).with_for_update()
    )
    if match is None:
        raise NotFoundError("match", match_id)
    if match.state == MatchState.PURSUED:
        raise ConflictError("match_pursued", f"Match {match_id} is on the board.")
    match.state = state


def mark_pursued(session: Session, org_id: UUID, notice_id: str) -> None:
    """Take the tender out of the Feed, and keep it out if a rule matches it only later."""
    updated_ids = session.scalars(
        update(Match)
        .where(_build_tender_condition(org_id, notice_id))
        .values(state=MatchState.PURSUED)
        .returning(Match.id)
    ).all()
    if updated_ids:
        return
    listed_id = session.scalar(select_group_notice_ids([notice_id]).where(GROUP_RECORD.is_listed))
    session.execute(
        insert(Match)
        .values(org_id=org_id, notice_id=listed_id or notice_id, score=0, state=MatchState.PURSUED)
        .on_conflict_do_update(
            index_elements=[Match.notice_id, Match.org_id], set_={"state": MatchState.PURSUED}
        )
    )


def unmark_pursued(session: Session, org_id: UUID, notice_id: str) -> None:
    """Return the tender to the Feed if a rule matched it."""
    is_tender = _build_tender_condition(org_id, notice_id)
    session.execute(delete(Match).where(is_tender, Match.score < FEED_THRESHOLD))
    session.execute(update(Match).where(is_tender).values(state=MatchState.NEW))


def build_feed_conditions(org_id: UUID, feed_filter: FeedFilter) -> list[ColumnElement[bool]]:
    now = get_now()
    state = MatchState.DISMISSED if feed_filter == FeedFilter.DISMISSED else MatchState.NEW
    conditions = [
        Match.org_id == org_id,
        Match.state == state,
        Match.is_open & (Match.closes_at > now),
    ]
    if feed_filter == FeedFilter.CLOSING_SOON:
        conditions.append(Match.closes_at <= now + CLOSING_SOON_PERIOD)
    if feed_filter == FeedFilter.SMALL_BUSINESS:
        conditions.append(Match.has_small_business_benefit.expression)
    return conditions


def _build_tender_condition(org_id: UUID, notice_id: str) -> ColumnElement[bool]:
    # With IN, a write that waited for a match would miss it if it moved to another record.
    notice_ids = func.array(select_group_notice_ids([notice_id]).scalar_subquery())
    return build_row_filter(Match.org_id == org_id) & (Match.notice_id == any_(notice_ids))


def _build_response(match: Match, language: Language) -> MatchResponse:
    evidence = match.get_evidence()
    return MatchResponse(
        id=match.id,
        org_id=match.org_id,
        notice_id=match.notice_id,
        rule_id=match.rule_id,
        score=match.score,
        state=match.state,
        reasons=build_reasons(evidence, match.notice.sectors, language),
        reason_line=build_reason_line(evidence, language),
        notice=match.notice,
    )
