from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, BigInteger, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certame.accounts.models import User
from certame.core.database import Base, CreatedAt, OrganizationKey, UuidKey


class OrganizationSize(StrEnum):
    MICRO = "micro"
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class Role(StrEnum):
    OWNER = "owner"
    ANALYST = "analyst"
    VIEWER = "viewer"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (
        Index("ix_organizations_rescore", "id", postgresql_where=text("is_rescore_pending")),
    )

    id: Mapped[UuidKey]
    legal_name: Mapped[str]
    # Not unique: a company and its consultancy can each have an organization for the same CNPJ.
    cnpj: Mapped[str] = mapped_column(CHAR(14))
    size: Mapped[OrganizationSize]
    # Set by the operator.
    is_suspended: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_rescore_pending: Mapped[bool] = mapped_column(default=False)
    # The value of MATCH_SEQUENCE at the first change of rule that awaits that rescore.
    rule_change_sequence: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreatedAt]


class Member(Base):
    """A user's role in an organization. An invitation is a member that has no user yet."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("user_id", "org_id"),
        UniqueConstraint("org_id", "invited_email"),
    )

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    invited_email: Mapped[str | None]
    invitation_token_hash: Mapped[str | None] = mapped_column(unique=True)
    invitation_expires_at: Mapped[datetime | None]
    # Null while the mail server has not accepted the latest invitation e-mail.
    invitation_sent_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    user: Mapped[User | None] = relationship(lazy="raise")
