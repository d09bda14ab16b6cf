from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, OrganizationKey, UserKey, UuidKey


class AlertKind(StrEnum):
    NEW_MATCH = "new_match"
    DEADLINE = "deadline"
    CHALLENGE = "challenge"
    STATUS_CHANGE = "status_change"
    DOC_EXPIRY = "doc_expiry"
    SHARE = "share"


class Alert(Base):
    __tablename__ = "alerts"

    id: Mapped[UuidKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    kind: Mapped[AlertKind]
    target_id: Mapped[str]
    title: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
