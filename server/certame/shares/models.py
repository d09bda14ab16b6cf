from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certame.accounts.models import User
from certame.core.database import (
    Base,
    CreatedAt,
    OptionalUserKey,
    OrganizationKey,
    TenderKey,
    UserKey,
    UuidKey,
)
from certame.notices.models import Notice, build_listed_notice_relationship


class Share(Base):
    __tablename__ = "shares"
    __table_args__ = (Index("ix_shares_recipient", "to_user", "org_id", "created_at", "id"),)

    id: Mapped[UuidKey]
    tender_id: Mapped[TenderKey] = mapped_column(index=True)
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    from_user: Mapped[OptionalUserKey]
    to_user: Mapped[UserKey]
    message: Mapped[str]
    created_at: Mapped[CreatedAt]

    notice: Mapped[Notice] = build_listed_notice_relationship("Share")
    sender: Mapped[User | None] = relationship(foreign_keys="Share.from_user", lazy="raise")

    @property
    def notice_id(self) -> str:
        return self.notice.id

    @property
    def sender_name(self) -> str | None:
        return self.sender.name if self.sender else None
