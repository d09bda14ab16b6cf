"""Reads an organization's matches and changes their state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, joinedload, selectinload

from certame.accounts.models import Language
from certame.core.clock import get_now
from certame.core.database import NOW, build_row_filter
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.matching.feed_orders import Origins, build_sort_key, load_origins
from certame.matching.feed_schemas import (
    FeedFilter,
    FeedOrder,
    MatchDetail,
    MatchFields,
    MatchPage,
    MatchResponse,
)
from certame.matching.models import IS_PURSUED, Match, MatchState, MonitoringRule
from certame.matching.reasons import build_reason_line, build_reasons, build_score_parts
from certame.matching.views import build_unseen_condition
from certame.notice_details.items import list_items
from certame.notice_details.schemas import NoticeItemResponse
from certame.notices.tenders import select_tender_id
from certame.organizations.access import Membership
from certame.reference.distances import get_distance_km
from certame.reference.municipalities import get_municipality

CLOSING_SOON_PERIOD = timedelta(hours=72)
IS_BEFORE_DEADLINE = Match.is_open & (Match.closes_at > NOW)


def list_matches(
    session: Session,
    membership: Membership,
    feed_filter: FeedFilter,
    order: FeedOrder,
    visit_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> MatchPage:
    listed_at = get_now()
    is_unseen = build_unseen_condition(membership, visit_id)
    conditions = build_feed_conditions(membership.org_id, feed_filter)
    if feed_filter == FeedFilter.UNSEEN:
        conditions.append(is_unseen)
    origins = load_origins(session, membership.org_id)
    sort_columns, is_descending = build_sort_key(order, origins)
    statement = select(Match).where(*conditions).options(selectinload(Match.notice))
    page = fetch_page(
        session,
        statement.join(Match.notice) if order == FeedOrder.DISTANCE else statement,
        sort_columns=sort_columns,
        is_descending=is_descending,
        cursor=cursor,
        create_item=lambda match: build_match_fields(match, membership.language, origins),
        limit=limit,
    )
    is_on_page = Match.id.in_([match.id for match in page.items])
    unseen_ids = set(session.scalars(select(Match.id).where(is_on_page, is_unseen)))
    total_count, unseen_count = session.execute(
        select(func.count(), func.count().filter(is_unseen)).select_from(Match).where(*conditions)
    ).one()
    return MatchPage(
        items=[
            MatchResponse(**dict(match), is_unseen=match.id in unseen_ids) for match in page.items
        ],
        next_cursor=page.next_cursor,
        total_count=total_count,
        unseen_count=unseen_count,
        origins=[
            get_municipality(code) for code in dict.fromkeys(origins.codes_by_rule_id.values())
        ],
        listed_at=listed_at,
    )


def find_notice_match(
    session: Session, membership: Membership, notice_id: str
) -> MatchDetail | None:
    row = session.execute(
        select(Match, MonitoringRule.name, IS_PURSUED)
        .outerjoin(MonitoringRule, MonitoringRule.id == Match.rule_id)
        .where(_build_notice_condition(membership.org_id, notice_id))
        .options(joinedload(Match.notice))
    ).first()
    if row is None:
        return None
    match, rule_name, is_pursued = row
    evidence = match.get_evidence()
    response = build_match_fields(
        match, membership.language, load_origins(session, membership.org_id)
    )
    if is_pursued:
        response.state = MatchState.PURSUED
    return MatchDetail(
        **dict(response),
        rule_name=rule_name,
        parts=build_score_parts(evidence, match.notice.sectors, membership.language),
        notice_item_numbers=list(evidence.notice_item_numbers),
    )


def list_matched_items(
    session: Session, org_id: UUID, notice_id: str, query: str, cursor: str | None, limit: int
) -> Page[NoticeItemResponse]:
    numbers = get_matched_item_numbers(session, org_id, notice_id)
    return list_items(session, notice_id, query, cursor, limit, numbers)


def get_matched_item_numbers(session: Session, org_id: UUID, notice_id: str) -> tuple[int, ...]:
    match = session.scalar(select(Match).where(_build_notice_condition(org_id, notice_id)))
    return match.get_evidence().notice_item_numbers if match else ()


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
    state = MatchState.DISMISSED if feed_filter == FeedFilter.DISMISSED else MatchState.NEW
    conditions = [Match.org_id == org_id, Match.state == state, ~IS_PURSUED, IS_BEFORE_DEADLINE]
    if feed_filter == FeedFilter.CLOSING_SOON:
        conditions.append(Match.closes_at <= get_now() + CLOSING_SOON_PERIOD)
    if feed_filter == FeedFilter.SMALL_BUSINESS:
        conditions.append(Match.has_small_business_benefit.expression)
    return conditions


def _build_notice_condition(org_id: UUID, notice_id: str) -> ColumnElement[bool]:
    return build_row_filter(Match.org_id == org_id) & (
        Match.tender_id == select_tender_id(notice_id)
    )


def build_match_fields(match: Match, language: Language, origins: Origins) -> MatchFields:
    evidence = match.get_evidence()
    return MatchFields(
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
        distance_km=get_distance_km(
            origins.get_code(match.rule_id), match.notice.municipality_code
        ),
        notice=match.notice,
    )
