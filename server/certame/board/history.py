"""What happened to one card, as conflict resolution and its timeline read it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import groupby
from typing import Any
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


def collapse_sheet_changes(
    changes: Sequence[dict[str, Any]], entries: Sequence[dict[str, Any]]
) -> list[dict[str, Any]]:
    """Join the consecutive totals that one user's sheet edits gave a field within one stage.

    Each priced item changes the total. A joined change is the last one of its sequence, whose
    `action_id` a later move must know, with the first one's `old_value`.
    """

    def get_group_key(change: dict[str, Any]) -> object:
        if not change["is_from_sheet"]:
            return change["id"]
        at = datetime.fromisoformat(change["at"])
        earlier_entry_count = sum(datetime.fromisoformat(entry["at"]) <= at for entry in entries)
        return change["field"], change["by_user"], earlier_entry_count

    groups = [list(group) for _, group in groupby(changes, get_group_key)]
    joined_changes = [change for group in groups for change in _join_changes(group)]
    for change in joined_changes:
        del change["is_from_sheet"]
    return joined_changes


def _join_changes(changes: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Changes that end at their initial value give two, because one would show no difference."""
    first, last = changes[0], changes[-1]
    if len(changes) > 1 and first["old_value"] == last["new_value"]:
        return [changes[-2] | {"old_value": first["old_value"]}, last]
    return [last | {"old_value": first["old_value"]}]
