from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, OrganizationKey, UserKey, UuidKey


class ChatRole(StrEnum):
    USER = "user"
    AGENT = "agent"


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index("ix_chat_messages_conversation", "user_id", "org_id", "sequence"),)

    # The app generates the id of a question, so that a resend is recognized.
    id: Mapped[UuidKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    user_id: Mapped[UserKey]
    role: Mapped[ChatRole]
    text: Mapped[str]
    # Set on an answer.
    question_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), unique=True
    )
    cited_notice_ids: Mapped[list[str]] = mapped_column(default=list)
    # What an answer cites, or what a question references.
    citations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[CreatedAt]


class ChatConsent(Base):
    """The user's permission to send questions and their context to the model server."""

    __tablename__ = "chat_consents"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
