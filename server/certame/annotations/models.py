from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certame.accounts.models import User
from certame.core.database import (
    Base,
    CreatedAt,
    NoticeKey,
    OptionalUserKey,
    OrganizationKey,
    TenderKey,
    UuidKey,
)


class Annotation(Base):
    __tablename__ = "annotations"
    __table_args__ = (Index("ix_annotations_tender", "tender_id", "org_id", "created_at"),)

    id: Mapped[UuidKey]
    # Orders the annotations that have the same `created_at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    tender_id: Mapped[TenderKey]
    # The notice on which it was written, whose attachment it can cite.
    notice_id: Mapped[NoticeKey] = mapped_column(index=True)
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    author_id: Mapped[OptionalUserKey]
    # The first annotation of the thread.
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("annotations.id", ondelete="CASCADE"), index=True
    )
    body: Mapped[str]
    attachment_id: Mapped[str | None]
    # A copy, because the portal can remove the attachment.
    attachment_title: Mapped[str | None]
    # The PDF inside a ZIP attachment.
    entry_name: Mapped[str | None]
    page: Mapped[int | None]
    # A soft delete, which keeps the replies and prevents a resend from restoring the content.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str | None:
        return self.author.name if self.author else None
