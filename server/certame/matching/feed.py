"""Reads an organization's matches and changes their state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, joinedload, selectinload

from certame.accounts.models import Language
from certame.core.clock import get_now
from certame.core.database import build_row_filter
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import DEFAULT_PAGE_SIZE, fetch_page
from certame.matching.models import IS_PURSUED, Match, MatchState, MonitoringRule
from certame.matching.reasons import build_reason_line, build_reasons, build_score_parts
from certame.matching.schemas import FeedFilter, MatchDetail, MatchPage, MatchResponse
from certame.notices.tenders import select_tender_id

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
    total_count = session.scalars(select(func.count()).select_from(Match).where(*conditions)).one()
    return MatchPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


def find_notice_match(
    session: Session, org_id: UUID, language: Language, notice_id: str
) -> MatchDetail | None:
    row = session.execute(
        select(Match, MonitoringRule.name, IS_PURSUED)
        .outerjoin(MonitoringRule, MonitoringRule.id == Match.rule_id)
        .where(
            build_row_filter(Match.org_id == org_id), Match.tender_id == select_tender_id(notice_id)
        )
        .options(joinedload(Match.notice))
    ).first()
    if row is None:
        return None
    match, rule_name, is_pursued = row
    evidence = match.get_evidence()
    response = _build_response(match, language)
    if is_pursued:
        response.state = MatchState.PURSUED
    return MatchDetail(
        **dict(response),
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
    if session.scalar(select(IS_PURSUED).select_from(Match).where(Match.id == match_id)):
        raise ConflictError("match_pursued", f"Match {match_id} is on the board.")
    match.state = state


def build_feed_conditions(org_id: UUID, feed_filter: FeedFilter) -> list[ColumnElement[bool]]:
    now = get_now()
    state = MatchState.DISMISSED if feed_filter == FeedFilter.DISMISSED else MatchState.NEW
    conditions = [
        Match.org_id == org_id,
        Match.state == state,
        ~IS_PURSUED,
        Match.is_open & (Match.closes_at > now),
    ]
    if feed_filter == FeedFilter.CLOSING_SOON:
        conditions.append(Match.closes_at <= now + CLOSING_SOON_PERIOD)
    if feed_filter == FeedFilter.SMALL_BUSINESS:
        conditions.append(Match.has_small_business_benefit.expression)
    return conditions


def _build_response(match: Match, language: Language) -> MatchResponse:
    evidence = match.get_evidence()
    return MatchResponse(
        id=match.id,
        org_id=match.org_id,
        notice_id=match.notice.id,
        rule_id=match.rule_id,
        score=match.score,
        state=match.state,
        reasons=build_reasons(evidence, match.notice.sectors, language),
        reason_line=build_reason_line(evidence, language),
        item_count=len(evidence.notice_item_numbers),
        item_value=evidence.item_value,
        notice=match.notice,
    )
