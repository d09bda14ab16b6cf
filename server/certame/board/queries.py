"""The board's reads. Each runs a fixed number of statements."""

from collections.abc import Sequence
from decimal import Decimal
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Uuid,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute, Session, aliased

from certame.accounts.models import User
from certame.board.challenge_deadlines import build_user_fields
from certame.board.checklist_lines import (
    REQUIREMENT_FIELDS,
    CardRequirements,
    LineBuilder,
    count_pending_lines,
)
from certame.board.history import collapse_sheet_changes
from certame.board.models import (
    OPEN_STAGES,
    STAGES_BEFORE_SUBMISSION,
    CardField,
    FieldChange,
    MergedOpportunity,
    Opportunity,
    Stage,
    StageLog,
)
from certame.board.schemas import (
    AssigneeFilter,
    BoardColumn,
    BoardResponse,
    CountedCard,
    FieldChangeResponse,
    MergedCardResponse,
    OpportunityResponse,
    StageLogResponse,
)
from certame.board.task_models import Task, select_task_rows
from certame.core.database import Expression, build_any_condition, build_row_filter
from certame.core.errors import NotFoundError
from certame.core.json_rows import build_json_array, build_json_object, list_schema_columns
from certame.core.pagination import Page, PageQuery
from certame.matching.models import NO_DEADLINE, Match
from certame.notices.models import IS_CURRENT_NOTICE, Notice
from certame.notices.schemas import NoticeSummary
from certame.notices.tenders import select_tender_id
from certame.price_sheets.models import SheetAction

MAX_HISTORY_LENGTH = 100

# An OpportunityResponse as the API sends it.
CardJson = dict[str, Any]

# A notice without a deadline sorts last.
DEADLINE_SORT_KEY = func.coalesce(Notice.proposal_deadline, NO_DEADLINE)
MATCH_SCORE = (
    select(Match.score)
    .where(Match.org_id == Opportunity.org_id, Match.tender_id == Opportunity.tender_id)
    .scalar_subquery()
)
# A reopened card keeps its awarded_value, which then counts for nothing.
AWARDED_VALUE = case((Opportunity.stage == Stage.AWARDED, Opportunity.awarded_value))
# The subquery runs only for the cards that have no value of their own.
CARD_VALUE = func.coalesce(
    AWARDED_VALUE,
    Opportunity.bid_value,
    select(Notice.estimated_value)
    .where(Notice.tender_id == Opportunity.tender_id, IS_CURRENT_NOTICE)
    .scalar_subquery(),
)
OPPORTUNITY_IDS = bindparam("opportunity_ids", type_=ARRAY(Uuid))
ORG_ID = bindparam("org_id", type_=Uuid)
STAGE_LOG = (
    select(*list_schema_columns(StageLog, StageLogResponse), User.name.label("by_user_name"))
    .outerjoin(User, User.id == StageLog.by_user)
    .where(StageLog.opportunity_id == Opportunity.id)
    .order_by(StageLog.sequence)
)


def _select_user_name(user_id: Expression) -> ColumnElement[str]:
    user = aliased(User)
    return select(user.name).where(user.id == user_id).scalar_subquery()


def _select_assignee_name(value: InstrumentedAttribute[str | None]) -> ColumnElement[str]:
    return _select_user_name(case((FieldChange.field == CardField.ASSIGNEE_ID, cast(value, Uuid))))


IS_SHEET_CHANGE = exists().where(
    SheetAction.opportunity_id == FieldChange.opportunity_id,
    SheetAction.id == FieldChange.action_id,
)
FIELD_CHANGES = (
    select(
        *list_schema_columns(FieldChange, FieldChangeResponse),
        IS_SHEET_CHANGE.label("is_from_sheet"),
        User.name.label("by_user_name"),
        _select_assignee_name(FieldChange.old_value).label("old_assignee_name"),
        _select_assignee_name(FieldChange.new_value).label("new_assignee_name"),
    )
    .outerjoin(User, User.id == FieldChange.by_user)
    .where(FieldChange.opportunity_id == Opportunity.id)
    .order_by(FieldChange.sequence)
)
MERGED_CARDS = (
    select(
        *list_schema_columns(MergedOpportunity, MergedCardResponse),
        User.name.label("assignee_name"),
    )
    .outerjoin(User, User.id == MergedOpportunity.assignee_id)
    .where(MergedOpportunity.opportunity_id == Opportunity.id)
    .order_by(MergedOpportunity.merged_at)
)
CARD_FIELDS = build_json_object(
    *list_schema_columns(Opportunity, OpportunityResponse),
    notice_id=Notice.id,
    notice=build_json_object(*list_schema_columns(Notice, NoticeSummary)),
    is_manual=Notice.org_id.is_not(None),
    assignee_name=_select_user_name(Opportunity.assignee_id),
    score=MATCH_SCORE,
    stage_log=build_json_array(STAGE_LOG),
    field_changes=build_json_array(FIELD_CHANGES),
    merged_cards=build_json_array(MERGED_CARDS),
    requirements=REQUIREMENT_FIELDS,
    tasks=build_json_array(select_task_rows().where(Task.opportunity_id == Opportunity.id)),
)
CARDS = (
    select(CARD_FIELDS.label("fields"), Notice.proposal_deadline)
    .select_from(Opportunity)
    .join(Opportunity.notice)
)
CARDS_BY_ID = CARDS.where(
    build_row_filter(Opportunity.org_id == ORG_ID),
    build_any_condition(Opportunity.id, OPPORTUNITY_IDS),
).order_by(func.array_position(OPPORTUNITY_IDS, Opportunity.id))


def summarize_board(
    session: Session, org_id: UUID, assignee: AssigneeFilter, opportunity_ids: Sequence[UUID]
) -> BoardResponse:
    """Return the totals and, from the same snapshot, the part of each of `opportunity_ids`."""
    requested_id = case(
        (build_any_condition(Opportunity.id, OPPORTUNITY_IDS), Opportunity.id)
    ).label("card_id")
    rows = session.execute(
        select(
            Opportunity.stage, requested_id, func.count(), func.coalesce(func.sum(CARD_VALUE), 0)
        )
        .where(Opportunity.org_id == org_id, _build_assignee_condition(assignee))
        .group_by(Opportunity.stage, requested_id),
        {"opportunity_ids": opportunity_ids},
    )
    columns = {stage: BoardColumn(stage=stage, count=0, total_value=Decimal(0)) for stage in Stage}
    counted_cards = []
    for stage, card_id, count, total_value in rows:
        columns[stage].count += count
        columns[stage].total_value += total_value
        if card_id:
            counted_cards.append(CountedCard(id=card_id, stage=stage, value=total_value))
    return BoardResponse(columns=list(columns.values()), counted_cards=counted_cards)


def fetch_board_cards(
    session: Session,
    org_id: UUID,
    *,
    stage: Stage | None,
    assignee: AssigneeFilter,
    notice_id: str | None,
    cursor: str | None,
    limit: int,
) -> Page[CardJson]:
    """The cards are left as JSON values, which saves a fifth of the request's CPU time."""
    query = _get_column_query(stage, assignee, notice_id)
    return _fetch_cards(session, org_id, query, cursor, limit)


def fetch_card_page(
    session: Session,
    org_id: UUID,
    condition: ColumnElement[bool],
    *,
    is_by_deadline: bool,
    cursor: str | None,
    limit: int,
) -> Page[OpportunityResponse]:
    """Return the cards that meet `condition`, by nearest deadline or by latest stage change."""
    page = _fetch_cards(session, org_id, _build_query(condition, is_by_deadline), cursor, limit)
    return Page[OpportunityResponse](items=page.items, next_cursor=page.next_cursor)


def load_card(session: Session, org_id: UUID, opportunity_id: UUID) -> OpportunityResponse:
    cards = load_cards(session, org_id, [opportunity_id])
    if not cards:
        raise NotFoundError("opportunity", opportunity_id)
    return cards[0]


def load_cards(
    session: Session, org_id: UUID, opportunity_ids: Sequence[UUID]
) -> list[OpportunityResponse]:
    if not opportunity_ids:
        return []
    parameters = {"org_id": org_id, "opportunity_ids": opportunity_ids}
    cards = _build_cards(session, org_id, session.execute(CARDS_BY_ID, parameters).all())
    return list(map(OpportunityResponse.model_validate, cards))


@lru_cache(maxsize=256)
def _get_column_query(
    stage: Stage | None, assignee: AssigneeFilter, notice_id: str | None
) -> PageQuery:
    condition = _build_assignee_condition(assignee)
    if stage:
        condition &= Opportunity.stage == stage
    if notice_id:
        condition &= Opportunity.tender_id == select_tender_id(notice_id)
    return _build_query(condition, is_by_deadline=stage in STAGES_BEFORE_SUBMISSION)


def _build_query(condition: ColumnElement[bool], is_by_deadline: bool) -> PageQuery:
    statement = select(Opportunity.id).where(Opportunity.org_id == ORG_ID, condition)
    if is_by_deadline:
        sort_columns: list[Expression] = [DEADLINE_SORT_KEY, Opportunity.id]
        return PageQuery(
            statement.join(Opportunity.notice), sort_columns, is_descending=False, details=CARDS
        )
    return PageQuery(statement, [Opportunity.stage_changed_at, Opportunity.id], details=CARDS)


def _fetch_cards(
    session: Session, org_id: UUID, query: PageQuery, cursor: str | None, limit: int
) -> Page[CardJson]:
    rows, next_cursor = query.fetch_rows(session.connection(), {"org_id": org_id}, cursor, limit)
    return Page(items=_build_cards(session, org_id, rows), next_cursor=next_cursor)


def _build_cards(
    session: Session, org_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[CardJson]:
    cards = [CardRequirements(**row.fields.pop("requirements")) for row in rows]
    builder = LineBuilder(session, org_id, cards)
    return [_build_card(row, card, builder) for row, card in zip(rows, cards, strict=True)]


def _build_card(
    row: Row[*tuple[Any, ...]], card: CardRequirements, builder: LineBuilder
) -> CardJson:
    fields: CardJson = row.fields
    is_open = fields["stage"] in OPEN_STAGES
    lines = builder.build_lines(card, row.proposal_deadline) if is_open else []
    changes = collapse_sheet_changes(fields["field_changes"], fields["stage_log"])
    fields["notice"] |= build_user_fields(fields["challenge_deadline"])
    fields.update(
        stage_log=fields["stage_log"][-MAX_HISTORY_LENGTH:],
        field_changes=changes[-MAX_HISTORY_LENGTH:],
        required_doc_types=builder.list_requirements(card),
        pending_document_count=count_pending_lines(lines),
        is_tender_read=builder.get_demands(card).is_complete,
    )
    return fields


def _build_assignee_condition(assignee: AssigneeFilter) -> ColumnElement[bool]:
    if assignee is None:
        return true()
    return Opportunity.assignee_id == (None if assignee == "none" else assignee)
