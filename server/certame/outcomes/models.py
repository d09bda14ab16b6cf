from decimal import Decimal
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import OpportunityKey
from certame.core.database import Base


class OutcomeStatus(StrEnum):
    # The organization has won no item, and one of its items has no result yet.
    PENDING = "pending"
    # It has won at least one item.
    WON = "won"
    # Each of its items is decided, and others have won those that were awarded.
    LOST = "lost"
    # The agency awarded none of its items.
    VOID = "void"


class SeenOutcome(Base):
    """A card's outcome when the worker last compared it, so that only a change raises an alert."""

    __tablename__ = "seen_outcomes"

    opportunity_id: Mapped[OpportunityKey] = mapped_column(primary_key=True)
    status: Mapped[OutcomeStatus]
    # Null until every item is decided.
    final_value: Mapped[Decimal | None]
    change_count: Mapped[int]
