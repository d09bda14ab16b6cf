from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, OrganizationKey


class Tier(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PREMIUM = "premium"


class Entitlement(Base):
    """An organization without a row, or whose row has expired, is on the free tier."""

    __tablename__ = "entitlements"

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    tier: Mapped[Tier]
    expires_at: Mapped[datetime | None]
