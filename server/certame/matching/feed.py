"""Reads an organization's matches and changes their state."""

from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Row, Select, Uuid, bindparam, func, select
from sqlalchemy.orm import Bundle, Session, joinedload

from certame.accounts.models import Language
from certame.board.models import Opportunity
from certame.core.clock import get_now
from certame.core.database import NOW, build_row_filter
from certame.core.errors import ConflictError, NotFoundError
from certame.core.json_rows import build_json_array, list_schema_columns
from certame.core.pagination import Page, PageQuery
from certame.matching.feed_orders import RULE_ORIGINS, Origins, build_sort_key, load_origins
from certame.matching.feed_schemas import (
    FeedFilter,
    FeedOrder,
    MatchDetail,
    MatchFields,
    MatchPage,
    MatchResponse,
)
from certame.matching.models import EVIDENCE_ADAPTER, IS_PURSUED, Match, MatchState, MonitoringRule
from certame.matching.reasons import build_reason_line, build_reasons, build_score_parts
from certame.matching.views import IS_UNSEEN
from certame.notice_details.items import list_items
from certame.notice_details.schemas import NoticeItemResponse
from certame.notices.models import Notice
from certame.notices.schemas import NoticeSummary
from certame.notices.tenders import select_tender_id
from certame.organizations.access import Membership
from certame.reference.distances import get_distance_km
from certame.reference.municipalities import get_municipality

CLOSING_SOON_PERIOD = timedelta(hours=72)
IS_BEFORE_DEADLINE = Match.is_open & (Match.closes_at > NOW)
ORG_ID = bindparam("org_id", type_=Uuid)
NOTICE_COLUMNS = (
    *list_schema_columns(Notice, NoticeSummary),
    Notice.sectors,
    Notice.municipality_code,
)
MATCH_ROWS = (
    select(
        *list_schema_columns(Match, MatchFields),
        Match.evidence,
        Bundle("notice", *NOTICE_COLUMNS),
        IS_UNSEEN.label("is_unseen"),
    )
    .select_from(Match)
    .join(Match.notice)
)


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
    parameters = {"org_id": membership.org_id, "user_id": membership.user_id, "visit_id": visit_id}
    total_count, unseen_count, rules = session.execute(
        _select_header(feed_filter), parameters
    ).one()
    origins = Origins({UUID(rule["id"]): rule["origin_municipality"] for rule in rules})
    query = (
        _build_page_query(feed_filter, order, origins)
        if order == FeedOrder.DISTANCE
        else _get_page_query(feed_filter, order)
    )
    rows, next_cursor = query.fetch_rows(session, parameters, cursor, limit)
    return MatchPage(
        items=[
            MatchResponse(
                **_build_values(row, membership.language, origins), is_unseen=row.is_unseen
            )
            for row in rows
        ],
        next_cursor=next_cursor,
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


def build_feed_conditions(
    org_id: UUID | BindParameter[UUID], feed_filter: FeedFilter
) -> list[ColumnElement[bool]]:
    """FeedFilter.UNSEEN needs the parameters of IS_UNSEEN."""
    state = MatchState.DISMISSED if feed_filter == FeedFilter.DISMISSED else MatchState.NEW
    # NOT IN builds one hash table. With ~IS_PURSUED, a plan for the typical organization compares
    # every match of a large one with every card.
    is_not_pursued = Match.tender_id.not_in(select(Opportunity.tender_id).filter_by(org_id=org_id))
    conditions = [Match.org_id == org_id, Match.state == state, is_not_pursued, IS_BEFORE_DEADLINE]
    if feed_filter == FeedFilter.UNSEEN:
        conditions.append(IS_UNSEEN)
    if feed_filter == FeedFilter.CLOSING_SOON:
        conditions.append(Match.closes_at <= NOW + CLOSING_SOON_PERIOD)
    if feed_filter == FeedFilter.SMALL_BUSINESS:
        conditions.append(Match.has_small_business_benefit.expression)
    return conditions


def _build_page_query(feed_filter: FeedFilter, order: FeedOrder, origins: Origins) -> PageQuery:
    statement = select(Match.id).where(*build_feed_conditions(ORG_ID, feed_filter))
    if order == FeedOrder.DISTANCE:
        statement = statement.join(Match.notice)
    return PageQuery(statement, *build_sort_key(order, origins), details=MATCH_ROWS)


@cache
def _get_page_query(feed_filter: FeedFilter, order: FeedOrder) -> PageQuery:
    """`order` must not depend on the origins."""
    return _build_page_query(feed_filter, order, Origins({}))


@cache
def _select_header(feed_filter: FeedFilter) -> Select[int, int, list[dict[str, Any]]]:
    """Select the count of matches, that of the unseen ones, and the rules that have an origin."""
    rules = build_json_array(RULE_ORIGINS.where(MonitoringRule.org_id == ORG_ID))
    header = select(func.count(), func.count().filter(IS_UNSEEN), rules).select_from(Match)
    return header.where(*build_feed_conditions(ORG_ID, feed_filter))


def _build_notice_condition(org_id: UUID, notice_id: str) -> ColumnElement[bool]:
    return build_row_filter(Match.org_id == org_id) & (
        Match.tender_id == select_tender_id(notice_id)
    )


def build_match_fields(match: Match, language: Language, origins: Origins) -> MatchFields:
    return MatchFields(**_build_values(match, language, origins))


def _build_values(
    match: Match | Row[*tuple[Any, ...]], language: Language, origins: Origins
) -> dict[str, Any]:
    evidence, notice = EVIDENCE_ADAPTER.validate_python(match.evidence), match.notice
    return {
        "id": match.id,
        "org_id": match.org_id,
        "notice_id": notice.id,
        "rule_id": match.rule_id,
        "score": match.score,
        "state": match.state,
        "reasons": build_reasons(evidence, notice.sectors, language),
        "reason_line": build_reason_line(evidence, language),
        "item_count": len(evidence.notice_item_numbers),
        "item_value": evidence.item_value,
        "distance_km": get_distance_km(origins.get_code(match.rule_id), notice.municipality_code),
        "notice": notice,
    }
