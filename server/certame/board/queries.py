"""The board's reads. Each runs a fixed number of statements."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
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
from sqlalchemy.orm import Bundle, InstrumentedAttribute, Session, aliased

from certame.accounts.models import User
from certame.board.challenge_deadlines import build_user_fields
from certame.board.checklist_lines import LineBuilder, count_pending_lines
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
    OpportunityResponse,
)
from certame.board.task_models import Task, select_task_rows
from certame.core.database import build_any_condition, build_row_filter
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.matching.models import NO_DEADLINE, Match
from certame.notices.models import IS_CURRENT_NOTICE, Notice
from certame.notices.schemas import NoticeSummary
from certame.notices.tenders import select_tender_id
from certame.price_sheets.models import SheetAction

MAX_HISTORY_LENGTH = 100

# A notice without a deadline sorts last.
DEADLINE_SORT_KEY = func.coalesce(Notice.proposal_deadline, NO_DEADLINE)
NOTICE_SUMMARY: Bundle[Any] = Bundle(
    "notice", *(getattr(Notice, field_name) for field_name in NoticeSummary.model_fields)
)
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
CARD_STATEMENT = (
    select(
        *Opportunity.__table__.columns,
        NOTICE_SUMMARY,
        Notice.org_id.is_not(None).label("is_manual"),
        User.name.label("assignee_name"),
        MATCH_SCORE.label("score"),
    )
    .select_from(Opportunity)
    .join(Opportunity.notice)
    .outerjoin(Opportunity.assignee)
    .where(
        build_row_filter(Opportunity.org_id == bindparam("org_id")),
        build_any_condition(Opportunity.id, OPPORTUNITY_IDS),
    )
)
STAGE_LOG_STATEMENT = (
    select(*StageLog.__table__.columns, User.name.label("by_user_name"))
    .outerjoin(User, User.id == StageLog.by_user)
    .where(build_any_condition(StageLog.opportunity_id, OPPORTUNITY_IDS))
    .order_by(StageLog.sequence)
)


def _select_assignee_name(value: InstrumentedAttribute[str | None]) -> ColumnElement[str]:
    assignee = aliased(User)
    assignee_id = case((FieldChange.field == CardField.ASSIGNEE_ID, cast(value, Uuid)))
    return select(assignee.name).where(assignee.id == assignee_id).scalar_subquery()


IS_SHEET_CHANGE = exists().where(
    SheetAction.opportunity_id == FieldChange.opportunity_id,
    SheetAction.id == FieldChange.action_id,
)
FIELD_CHANGE_STATEMENT = (
    select(
        *FieldChange.__table__.columns,
        IS_SHEET_CHANGE.label("is_from_sheet"),
        User.name.label("by_user_name"),
        _select_assignee_name(FieldChange.old_value).label("old_assignee_name"),
        _select_assignee_name(FieldChange.new_value).label("new_assignee_name"),
    )
    .outerjoin(User, User.id == FieldChange.by_user)
    .where(build_any_condition(FieldChange.opportunity_id, OPPORTUNITY_IDS))
    .order_by(FieldChange.sequence)
)
MERGED_CARD_STATEMENT = (
    select(*MergedOpportunity.__table__.columns, User.name.label("assignee_name"))
    .outerjoin(User, User.id == MergedOpportunity.assignee_id)
    .where(build_any_condition(MergedOpportunity.opportunity_id, OPPORTUNITY_IDS))
    .order_by(MergedOpportunity.merged_at)
)
TASK_STATEMENT = select_task_rows().where(build_any_condition(Task.opportunity_id, OPPORTUNITY_IDS))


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
) -> Page[OpportunityResponse]:
    condition = _build_assignee_condition(assignee)
    if stage:
        condition &= Opportunity.stage == stage
    if notice_id:
        condition &= Opportunity.tender_id == select_tender_id(notice_id)
    is_by_deadline = stage in STAGES_BEFORE_SUBMISSION
    return fetch_card_page(
        session, org_id, condition, is_by_deadline=is_by_deadline, cursor=cursor, limit=limit
    )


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
    statement = select(Opportunity.id).where(Opportunity.org_id == org_id, condition)
    sort_key: ColumnElement[Any] = Opportunity.stage_changed_at.expression
    if is_by_deadline:
        statement = statement.join(Opportunity.notice)
        sort_key = DEADLINE_SORT_KEY
    id_page = fetch_page(
        session,
        statement,
        sort_columns=[sort_key, Opportunity.id],
        cursor=cursor,
        create_item=lambda opportunity_id: opportunity_id,
        is_descending=not is_by_deadline,
        limit=limit,
    )
    return Page(items=load_cards(session, org_id, id_page.items), next_cursor=id_page.next_cursor)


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
    rows = session.execute(CARD_STATEMENT, parameters).all()
    stage_logs = _group_by_card(session.execute(STAGE_LOG_STATEMENT, parameters))
    field_changes = _group_by_card(session.execute(FIELD_CHANGE_STATEMENT, parameters))
    merged_cards = _group_by_card(session.execute(MERGED_CARD_STATEMENT, parameters))
    tasks = _group_by_card(session.execute(TASK_STATEMENT, parameters))
    builder = LineBuilder(session, org_id, rows)
    return [
        OpportunityResponse(
            **row._asdict()
            | {
                "required_doc_types": builder.list_requirements(row),
                "notice": row.notice._asdict() | build_user_fields(row.challenge_deadline),
            },
            notice_id=row.notice.id,
            merged_cards=merged_cards[row.id],
            tasks=tasks[row.id],
            stage_log=stage_logs[row.id][-MAX_HISTORY_LENGTH:],
            field_changes=collapse_sheet_changes(field_changes[row.id], stage_logs[row.id])[
                -MAX_HISTORY_LENGTH:
            ],
            pending_document_count=count_pending_lines(
                builder.build_lines(row, row.notice.proposal_deadline)
                if row.stage in OPEN_STAGES
                else []
            ),
            is_tender_read=builder.get_demands(row).is_complete,
        )
        for row in sorted(rows, key=lambda row: opportunity_ids.index(row.id))
    ]


def _group_by_card(rows: Iterable[Row[*tuple[Any, ...]]]) -> dict[UUID, list[dict[str, Any]]]:
    rows_by_card_id = defaultdict(list)
    for row in rows:
        rows_by_card_id[row.opportunity_id].append(row._asdict())
    return rows_by_card_id


def _build_assignee_condition(assignee: AssigneeFilter) -> ColumnElement[bool]:
    if assignee is None:
        return true()
    return Opportunity.assignee_id == (None if assignee == "none" else assignee)
