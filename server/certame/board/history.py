"""What happened to one card, as conflict resolution reads it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.field_changes import FieldValue, parse_value
from certame.board.models import CardField, FieldChange, StageLog

CardValues = dict[CardField, FieldValue]


@dataclass(frozen=True)
class History:
    """Both sequences are in the order of arrival."""

    entries: Sequence[StageLog]
    changes: Sequence[FieldChange]

    def list_action_times(self, action_ids: Collection[UUID]) -> list[datetime]:
        entry_times = [entry.at for entry in self.entries if entry.id in action_ids]
        return entry_times + [
            change.at for change in self.changes if change.action_id in action_ids
        ]

    def find_last_change(self, field: CardField) -> FieldChange | None:
        return next((change for change in reversed(self.changes) if change.field == field), None)

    def get_new_values(self, action_id: UUID) -> CardValues:
        """Return the values that the action set."""
        return {
            change.field: parse_value(change.field, change.new_value)
            for change in self.changes
            if change.action_id == action_id and change.new_value is not None
        }

    def get_undo_values(self, action_id: UUID) -> CardValues:
        """Return the values that the action replaced, in the fields that have not changed since."""
        last_changes = filter(None, map(self.find_last_change, CardField))
        return {
            change.field: parse_value(change.field, change.old_value)
            for change in last_changes
            if change.action_id == action_id
        }


def load_history(session: Session, opportunity_id: UUID) -> History:
    entries = select(StageLog).filter_by(opportunity_id=opportunity_id)
    changes = select(FieldChange).filter_by(opportunity_id=opportunity_id)
    return History(
        entries=session.scalars(entries.order_by(StageLog.sequence)).all(),
        changes=session.scalars(changes.order_by(FieldChange.sequence)).all(),
    )
