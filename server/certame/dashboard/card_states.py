"""The cards as they stood at the end of a period, read back from their history.

The expressions take the parameters that `build_parameters` returns.
"""

from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Text,
    and_,
    bindparam,
    case,
    cast,
    false,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from certame.board.models import (
    FINAL_STAGES,
    OPEN_STAGES,
    CardField,
    FieldChange,
    MergedOpportunity,
    Opportunity,
    Stage,
    StageLog,
)
from certame.core.database import NOW
from certame.dashboard.periods import Period
from certame.matching.models import Match
from certame.notices.models import IS_CURRENT_NOTICE, Notice

# A card that went straight to Awarded or Lost was submitted too.
SUBMITTED_STAGES = (Stage.SUBMITTED, *FINAL_STAGES)
STARTS_AT = bindparam("starts_at", type_=DateTime(timezone=True))
ENDS_AT = bindparam("ends_at", type_=DateTime(timezone=True))


def _select_last_log(
    column: InstrumentedAttribute[Any], before: ColumnElement[datetime], *conditions: Any
) -> ColumnElement[Any]:
    return (
        select(column)
        .where(StageLog.opportunity_id == Opportunity.id, StageLog.at < before, *conditions)
        .order_by(StageLog.sequence.desc())
        .limit(1)
        .correlate(Opportunity)
        .scalar_subquery()
    )


def _select_value_at_end(field: CardField) -> ColumnElement[Any]:
    column = getattr(Opportunity, field)
    # The empty string tells a change from null apart from no change.
    replaced_value = (
        select(func.coalesce(FieldChange.old_value, ""))
        .where(
            FieldChange.opportunity_id == Opportunity.id,
            FieldChange.merged_card_id.is_not_distinct_from(MERGED_CARD_ID),
            FieldChange.field == field,
            FieldChange.at >= ENDS_AT,
        )
        .order_by(FieldChange.sequence)
        .limit(1)
        .scalar_subquery()
    )
    merged_value = (
        select(getattr(MergedOpportunity, field))
        .where(MergedOpportunity.id == MERGED_CARD_ID)
        .scalar_subquery()
    )
    last_value = case((MERGED_CARD_ID.is_(None), column), else_=merged_value)
    text = func.nullif(func.coalesce(replaced_value, cast(last_value, Text)), "")
    return case((ENDS_AT > NOW, column), else_=cast(text, column.type))


def _build_submission_condition(before: ColumnElement[datetime]) -> ColumnElement[bool]:
    """Dropping a card keeps its submission, and moving it back undoes it."""
    is_unchanged = (Opportunity.stage_changed_at < before) & (Opportunity.stage != Stage.DROPPED)
    stage = case(
        (is_unchanged, Opportunity.stage),
        (
            Opportunity.created_at < before,
            _select_last_log(StageLog.to_stage, before, StageLog.to_stage != Stage.DROPPED),
        ),
    )
    return func.coalesce(stage.in_(SUBMITTED_STAGES), false())


HAS_SAME_STAGE = Opportunity.stage_changed_at < ENDS_AT
# Null for a card that was added later.
STAGE = case(
    (HAS_SAME_STAGE, Opportunity.stage), else_=_select_last_log(StageLog.to_stage, ENDS_AT)
)
STAGE_CHANGED_AT = case(
    (HAS_SAME_STAGE, Opportunity.stage_changed_at), else_=_select_last_log(StageLog.at, ENDS_AT)
)
# Before a card was added, its stage and values are those of a card that was later merged into it.
MERGED_CARD_ID = case((~HAS_SAME_STAGE, _select_last_log(StageLog.merged_card_id, ENDS_AT)))
BID_VALUE = _select_value_at_end(CardField.BID_VALUE)
AWARDED_VALUE = case((STAGE == Stage.AWARDED, _select_value_at_end(CardField.AWARDED_VALUE)))
REASON = _select_value_at_end(CardField.REASON)
IS_PRICE_REGISTRATION = (
    select(Notice.is_price_registration)
    .where(Notice.tender_id == Opportunity.tender_id, IS_CURRENT_NOTICE)
    .correlate(Opportunity)
    .scalar_subquery()
)
# The period's cards are those open at its end, and those that closed within it.
IS_PERIOD_CARD = and_(
    Opportunity.org_id == bindparam("org_id"),
    HAS_SAME_STAGE | (Opportunity.created_at < ENDS_AT),
    STAGE.in_(OPEN_STAGES) | (STAGE_CHANGED_AT >= STARTS_AT),
)
IS_SUBMITTED = _build_submission_condition(ENDS_AT) & ~_build_submission_condition(STARTS_AT)
CARD_STATEMENT = (
    select(
        Opportunity.id,
        STAGE,
        STAGE_CHANGED_AT,
        func.coalesce(AWARDED_VALUE, 0),
        case((STAGE == Stage.LOST, REASON)),
        case((STAGE == Stage.AWARDED, IS_PRICE_REGISTRATION), else_=false()),
        Match.score,
        func.coalesce(Match.created_at <= Opportunity.created_at, false()),
        Opportunity.created_at >= STARTS_AT,
        IS_SUBMITTED,
    )
    .outerjoin(
        Match, (Match.org_id == Opportunity.org_id) & (Match.tender_id == Opportunity.tender_id)
    )
    .where(IS_PERIOD_CARD)
)
AWARDED_VALUE_STATEMENT = select(func.coalesce(func.sum(AWARDED_VALUE), 0)).where(IS_PERIOD_CARD)


class CardState(NamedTuple):
    id: UUID
    stage: Stage
    stage_changed_at: datetime
    # Zero unless the card is Awarded.
    awarded_value: Decimal
    loss_reason: str | None
    is_price_registration_win: bool
    score: int | None
    # False for a card that came from Search or was added by hand.
    is_from_match: bool
    is_added_in_period: bool
    is_submitted_in_period: bool


def build_parameters(org_id: UUID, period: Period) -> dict[str, object]:
    return {"org_id": org_id, "starts_at": period.starts_at, "ends_at": period.ends_at}


def load_card_states(session: Session, org_id: UUID, period: Period) -> list[CardState]:
    rows = session.execute(CARD_STATEMENT, build_parameters(org_id, period))
    return [CardState(*row) for row in rows.all()]


def sum_awarded_value(session: Session, org_id: UUID, period: Period) -> Decimal:
    parameters = build_parameters(org_id, period)
    return Decimal(session.execute(AWARDED_VALUE_STATEMENT, parameters).scalar_one())
