from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, OrganizationKey, UserKey, UuidKey
from certame.core.ports.purchases import Plan, Store, SubscriptionState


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
    # False for a row that the operator granted, which does not depend on a subscription.
    is_purchased: Mapped[bool] = mapped_column(default=False)


class Subscription(Base):
    """The last verified state of a store subscription."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_id"),)

    id: Mapped[UuidKey]
    store: Mapped[Store]
    store_id: Mapped[str]
    buyer_id: Mapped[UserKey] = mapped_column(index=True)
    # The organization in which it was bought, which it covers first.
    org_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="SET NULL"), index=True
    )
    plan: Mapped[Plan]
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    fetched_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
