from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, UserKey


class DigestSubscription(Base):
    """A user's daily e-mail. The row stays when it is disabled, so that old links still work."""

    __tablename__ = "digest_subscriptions"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]
    # Not hashed, because every e-mail repeats it. It can only disable the subscription.
    unsubscribe_token: Mapped[str] = mapped_column(unique=True)
    # The Brasília date of the last queued e-mail.
    queued_on: Mapped[date | None]
    # The start of the last attempt that the mail server may have accepted.
    attempted_at: Mapped[datetime | None]
    # The next e-mail has the matches and alerts that are newer than this.
    covered_until: Mapped[datetime]
