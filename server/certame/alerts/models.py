from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from certame.accounts.models import Language, User
from certame.core.database import Base, CreatedAt, UserKey, UuidKey
from certame.core.ports.push import DevicePlatform
from certame.organizations.models import Organization


class AlertKind(StrEnum):
    NEW_MATCH = "new_match"
    DEADLINE = "deadline"
    CHALLENGE = "challenge"
    STATUS_CHANGE = "status_change"
    DOC_EXPIRY = "doc_expiry"
    SHARE = "share"
    NEW_FILE = "new_file"
    TASK = "task"


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        # Removing a member deletes their alerts of that organization, and the unsent pushes.
        ForeignKeyConstraint(
            ["user_id", "org_id"], ["members.user_id", "members.org_id"], ondelete="CASCADE"
        ),
        UniqueConstraint("user_id", "org_id", "deduplication_key"),
        Index("ix_alerts_inbox", "user_id", "created_at", "id"),
        Index("ix_alerts_unread", "user_id", "created_at", "id", postgresql_where=text("NOT read")),
        Index("ix_alerts_actor_id", "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column()
    org_id: Mapped[UUID] = mapped_column()
    kind: Mapped[AlertKind]
    # A document id for DOC_EXPIRY, and a notice id for every other kind.
    target_id: Mapped[str]
    # When set, the alert opens this card instead of the notice.
    opportunity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("opportunities.id", ondelete="SET NULL"), index=True
    )
    # A serialized AlertContent.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    deduplication_key: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
    # A push that is still unsent at this instant is discarded.
    push_expires_at: Mapped[datetime]

    recipient_language: Mapped[Language] = column_property(
        select(User.language).where(User.id == user_id).correlate_except(User).scalar_subquery()
    )
    organization_name: Mapped[str] = column_property(
        select(Organization.legal_name)
        .where(Organization.id == org_id)
        .correlate_except(Organization)
        .scalar_subquery()
    )
    actor_name: Mapped[str | None] = column_property(
        select(User.name).where(User.id == actor_id).correlate_except(User).scalar_subquery()
    )


class DisabledAlertKind(Base):
    """A kind of alert that a user turned off, for all of their organizations."""

    __tablename__ = "disabled_alert_kinds"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)


class Device(Base):
    """The push token of one sign-in. Signing out deletes the row and its unsent pushes."""

    __tablename__ = "devices"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]


class PushDelivery(Base):
    """An alert that is still to be pushed to a device."""

    __tablename__ = "push_deliveries"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.auth_session_id", ondelete="CASCADE"), primary_key=True
    )
    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The pushes of a backlog are sent after all others.
    is_backlog: Mapped[bool] = mapped_column(server_default="false")
    # Null once the last attempt has started.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
