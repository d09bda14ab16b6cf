"""Reads an organization's matches and changes their state."""

from collections.abc import Collection
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.core.clock import get_now
from certame.core.database import NOW, build_row_filter
from certame.core.errors import ConflictError, NotFoundError
from certame.core.json_rows import build_json_array
from certame.core.pagination import Page, PageQuery
from certame.matching.feed_orders import RULE_ORIGINS, Origins, build_sort_key, load_origins
from certame.matching.feed_rows import MATCH_ROWS, describe_match
from certame.matching.feed_schemas import (
    FeedFilter,
    FeedOrder,
    MatchDetail,
    MatchPage,
)
from certame.matching.models import EVIDENCE_ADAPTER, IS_PURSUED, Match, MatchState, MonitoringRule
from certame.matching.reasons import build_score_parts
from certame.matching.views import IS_UNSEEN, build_absence_condition
from certame.notice_details.items import list_items
from certame.notice_details.schemas import NoticeItemResponse
from certame.notices.tenders import select_tender_id
from certame.organizations.access import Membership
from certame.reference.municipalities import get_municipality

CLOSING_SOON_PERIOD = timedelta(hours=72)
ORG_ID = bindparam("org_id", type_=Uuid)


def list_matches(
    session: Session,
    membership: Membership,
    feed_filter: FeedFilter,
    order: FeedOrder,
    visit_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> MatchPage:
    listed_at, connection = get_now(), session.connection()
    parameters = {"org_id": membership.org_id, "user_id": membership.user_id, "visit_id": visit_id}
    total_count, unseen_count, rules = connection.execute(
        _select_header(feed_filter), parameters
    ).one()
    origins = Origins({UUID(rule["id"]): rule["origin_municipality"] for rule in rules})
    query = (
        _build_page_query(feed_filter, order, origins)
        if order == FeedOrder.DISTANCE
        else _get_page_query(feed_filter, order)
    )
    rows, next_cursor = query.fetch_rows(connection, parameters, cursor, limit)
    return MatchPage(
        items=[
            describe_match(row.fields, membership.language, origins) | {"is_unseen": row.is_unseen}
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
        MATCH_ROWS.add_columns(MonitoringRule.name, IS_PURSUED)
        .outerjoin(MonitoringRule, MonitoringRule.id == Match.rule_id)
        .where(_build_notice_condition(membership.org_id, notice_id))
    ).first()
    if row is None:
        return None
    fields, rule_name, is_pursued = row
    if is_pursued:
        fields["state"] = MatchState.PURSUED
    evidence = EVIDENCE_ADAPTER.validate_python(fields["evidence"])
    return MatchDetail(
        **describe_match(fields, membership.language, load_origins(session, membership.org_id)),
        rule_name=rule_name,
        parts=build_score_parts(evidence, fields["sectors"], membership.language),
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
    org_ids: Collection[UUID | BindParameter[UUID]], feed_filter: FeedFilter = FeedFilter.ALL
) -> list[ColumnElement[bool]]:
    """FeedFilter.UNSEEN needs the parameters of IS_UNSEEN."""
    state = MatchState.DISMISSED if feed_filter == FeedFilter.DISMISSED else MatchState.NEW
    cards = select(Opportunity.org_id, Opportunity.tender_id).where(Opportunity.org_id.in_(org_ids))
    conditions = [
        Match.org_id.in_(org_ids),
        Match.state == state,
        Match.is_open & (Match.closes_at > NOW),
        build_absence_condition(cards),
    ]
    if feed_filter == FeedFilter.UNSEEN:
        conditions.append(IS_UNSEEN)
    if feed_filter == FeedFilter.CLOSING_SOON:
        conditions.append(Match.closes_at <= NOW + CLOSING_SOON_PERIOD)
    if feed_filter == FeedFilter.SMALL_BUSINESS:
        conditions.append(Match.has_small_business_benefit.expression)
    return conditions


def _build_page_query(feed_filter: FeedFilter, order: FeedOrder, origins: Origins) -> PageQuery:
    statement = select(Match.id).where(*build_feed_conditions([ORG_ID], feed_filter))
    if order == FeedOrder.DISTANCE:
        statement = statement.join(Match.notice)
    details = MATCH_ROWS.add_columns(IS_UNSEEN.label("is_unseen"))
    return PageQuery(statement, *build_sort_key(order, origins), details=details)


@cache
def _get_page_query(feed_filter: FeedFilter, order: FeedOrder) -> PageQuery:
    """`order` must not depend on the origins."""
    return _build_page_query(feed_filter, order, Origins({}))


@cache
def _select_header(feed_filter: FeedFilter) -> Select[int, int, list[dict[str, Any]]]:
    """Select the count of matches, that of the unseen ones, and the rules that have an origin."""
    rules = build_json_array(RULE_ORIGINS.where(MonitoringRule.org_id == ORG_ID))
    header = select(func.count(), func.count().filter(IS_UNSEEN), rules).select_from(Match)
    return header.where(*build_feed_conditions([ORG_ID], feed_filter))


def _build_notice_condition(org_id: UUID, notice_id: str) -> ColumnElement[bool]:
    return build_row_filter(Match.org_id == org_id) & (
        Match.tender_id == select_tender_id(notice_id)
    )
