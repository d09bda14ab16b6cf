"""Merges an organization's two cards when their tenders turn out to be one."""

from collections.abc import Callable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, literal_column, select, update
from sqlalchemy.orm import Session

from certame.alerts.models import Alert
from certame.board.field_changes import create_action, set_field
from certame.board.models import (
    CardField,
    FieldChange,
    MergedOpportunity,
    MoveConflict,
    Opportunity,
    Stage,
    StageLog,
)
from certame.board.task_models import Task

# The card in the later of these stages is kept. In the same stage, the one that moved last is.
STAGES_BY_PRECEDENCE = (
    Stage.DROPPED,
    Stage.MONITORING,
    Stage.ANALYSIS,
    Stage.PREPARING,
    Stage.SUBMITTED,
    Stage.LOST,
    Stage.AWARDED,
)
# The kept card takes each of these that it lacks.
INHERITED_FIELDS = (
    CardField.ASSIGNEE_ID,
    CardField.BID_VALUE,
    CardField.CHALLENGE_DEADLINE,
    CardField.CONTRACT_END_DATE,
)
MODELS_WITH_OPPORTUNITY_KEY = (StageLog, FieldChange, MoveConflict, MergedOpportunity, Task, Alert)

# Moves the rows of a package above this one from the first card to the second, which is kept.
CardMerger = Callable[[Session, Opportunity, Opportunity], None]


def merge_opportunities(
    session: Session, merged_tender_id: str, kept_tender_id: str, mergers: Sequence[CardMerger] = ()
) -> None:
    """Leave each organization one card of the two tenders."""
    cards = session.scalars(
        select(Opportunity)
        .where(Opportunity.tender_id.in_([merged_tender_id, kept_tender_id]))
        .order_by(Opportunity.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    cards_by_org_id: dict[UUID, Opportunity] = {}
    for card in sorted(cards, key=_get_precedence, reverse=True):
        kept_card = cards_by_org_id.setdefault(card.org_id, card)
        if card is not kept_card:
            for merge_rows in mergers:
                merge_rows(session, card, kept_card)
            _merge_card(session, card, kept_card)
    for card in cards_by_org_id.values():
        card.tender_id = kept_tender_id
    session.flush()


def resolve_opportunity_id(session: Session, opportunity_id: UUID) -> UUID:
    """Return the id of the card that `opportunity_id` was merged into, or else the id itself."""
    statement = select(MergedOpportunity.opportunity_id).filter_by(id=opportunity_id)
    return session.scalar(statement) or opportunity_id


def _get_precedence(card: Opportunity) -> tuple[int, datetime]:
    return STAGES_BY_PRECEDENCE.index(card.stage), card.updated_at


def _merge_card(session: Session, card: Opportunity, kept_card: Opportunity) -> None:
    kept_card.required_doc_types = list(
        dict.fromkeys(kept_card.required_doc_types + card.required_doc_types)
    )
    kept_card.dismissed_doc_types = sorted(
        set(kept_card.dismissed_doc_types) & set(card.dismissed_doc_types)
    )
    kept_card.line_names = card.line_names | kept_card.line_names
    kept_card.chosen_document_ids = card.chosen_document_ids | kept_card.chosen_document_ids
    kept_card.created_at = min(kept_card.created_at, card.created_at)
    session.add(
        MergedOpportunity(
            id=card.id,
            opportunity_id=kept_card.id,
            stage=card.stage,
            assignee_id=card.assignee_id,
            bid_value=card.bid_value,
            awarded_value=card.awarded_value,
            reason=card.reason,
        )
    )
    for history_model in (StageLog, FieldChange):
        _renumber_history(session, history_model, kept_card.id)
        own_rows = update(history_model).filter_by(opportunity_id=card.id, merged_card_id=None)
        session.execute(own_rows.values(merged_card_id=card.id))
    for model in MODELS_WITH_OPPORTUNITY_KEY:
        session.execute(
            update(model).filter_by(opportunity_id=card.id).values(opportunity_id=kept_card.id)
        )
    action = create_action(None)
    for field in INHERITED_FIELDS:
        value = getattr(kept_card, field) or getattr(card, field)
        set_field(session, kept_card, field, value, action)
    session.execute(delete(Opportunity).filter_by(id=card.id))


def _renumber_history(
    session: Session, model: type[StageLog | FieldChange], opportunity_id: UUID
) -> None:
    """Move the card's rows after all others, so that its history still ends in its state."""
    rows = select(model.id).filter_by(opportunity_id=opportunity_id)
    for row_id in session.scalars(rows.order_by(model.sequence)).all():
        session.execute(
            update(model).filter_by(id=row_id).values(sequence=literal_column("DEFAULT")),
            execution_options={"synchronize_session": False},
        )
