from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, UserKey, UuidKey


class Language(StrEnum):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


class EmailTokenPurpose(StrEnum):
    MAGIC_LINK = "magic_link"
    PASSWORD_RESET = "password_reset"
    EMAIL_VERIFICATION = "email_verification"


class LinkKind(StrEnum):
    """The kind of an e-mail, which is also the path of its links."""

    MAGIC_LINK = "magic-link"
    PASSWORD_RESET = "reset-password"
    EMAIL_VERIFICATION = "verify-email"
    INVITATION = "invitation"
    DIGEST = "digest"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidKey]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    # Null after a magic link created or claimed the account, until the user sets a password.
    password_hash: Mapped[str | None]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.PORTUGUESE)
    created_at: Mapped[CreatedAt]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Base):
    """One sign-in on one device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # Stays valid until its successor is used, so that a lost response does not sign the user out.
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class CalendarToken(Base):
    """The secret of the address from which a calendar app reads the user's agenda."""

    __tablename__ = "calendar_tokens"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    last_read_at: Mapped[datetime | None]


class EmailToken(Base):
    __tablename__ = "email_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # An address, not a user: a magic link also signs up.
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    purpose: Mapped[EmailTokenPurpose]
    expires_at: Mapped[datetime]


class QueuedEmail(Base):
    """An e-mail that the mail server has not accepted yet. Each attempt creates its own token."""

    __tablename__ = "queued_emails"

    id: Mapped[UuidKey]
    kind: Mapped[LinkKind]
    recipient: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    # Set for an invitation only.
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    inviter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
