"""The only function that changes a card's values, reason, assignee or deadline, and records it."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Connection, event, insert, select
from sqlalchemy.orm import Mapper, Session

from certame.board.models import CardField, FieldChange, Opportunity
from certame.core.clock import get_now
from certame.organizations.models import Member

FieldValue = Decimal | UUID | date | datetime | str | None


@dataclass(frozen=True)
class Action:
    """One move, edit or reopening. `user_id` is None for the system."""

    id: UUID
    user_id: UUID | None
    at: datetime


def create_action(user_id: UUID | None) -> Action:
    return Action(uuid4(), user_id, get_now())


def set_field(
    session: Session, opportunity: Opportunity, field: CardField, value: FieldValue, action: Action
) -> None:
    """The caller holds the lock on `opportunity`."""
    old_value = getattr(opportunity, field)
    if value == old_value:
        return
    setattr(opportunity, field, value)
    session.add(
        FieldChange(
            opportunity_id=opportunity.id,
            action_id=action.id,
            field=field,
            old_value=format_value(old_value),
            new_value=format_value(value),
            by_user=action.user_id,
            at=action.at,
        )
    )


def format_value(value: FieldValue) -> str | None:
    if value is None:
        return None
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat()
    return f"{value:f}" if isinstance(value, Decimal) else str(value)


def parse_value(field: CardField, text: str | None) -> FieldValue:
    if text is None or field == CardField.REASON:
        return text
    if field == CardField.CHALLENGE_DEADLINE:
        return datetime.fromisoformat(text)
    if field == CardField.CONTRACT_END_DATE:
        return date.fromisoformat(text)
    return UUID(text) if field == CardField.ASSIGNEE_ID else Decimal(text)


@event.listens_for(Member, "before_delete")
def record_unassignments(_mapper: Mapper[Member], connection: Connection, member: Member) -> None:
    """Record what the foreign key does to the cards of a member who leaves."""
    if member.user_id is None:
        return
    statement = select(Opportunity.id).filter_by(org_id=member.org_id, assignee_id=member.user_id)
    action = create_action(None)
    for opportunity_id in connection.scalars(statement).all():
        connection.execute(
            insert(FieldChange).values(
                opportunity_id=opportunity_id,
                action_id=action.id,
                field=CardField.ASSIGNEE_ID,
                old_value=format_value(member.user_id),
                at=action.at,
            )
        )
