from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base


class ReminderType(StrEnum):
    PROPOSAL_72_HOURS = "proposal_72_hours"
    PROPOSAL_24_HOURS = "proposal_24_hours"
    CHALLENGE_DEADLINE = "challenge_deadline"
    EXPIRY_WARNING = "expiry_warning"
    EXPIRY_DAY = "expiry_day"
    # Replaces an EXPIRY_DAY reminder that was not sent on its day.
    EXPIRED = "expired"
    CONTRACT_60_DAYS = "contract_60_days"
    CONTRACT_7_DAYS = "contract_7_days"


class SentReminder(Base):
    """Marks a reminder as sent. The deadline is in the key, so a moved one is reminded again."""

    __tablename__ = "sent_reminders"

    # The id of an opportunity or of a document.
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[ReminderType] = mapped_column(primary_key=True)
    # An expiry or end date is stored as midnight UTC.
    deadline: Mapped[datetime] = mapped_column(primary_key=True, index=True)

    @property
    def deduplication_key(self) -> str:
        return f"{self.type}:{self.subject_id}:{self.deadline.isoformat()}"
