from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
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
    # The organizations that the buyer chose, which it covers first. An id can outlive its row.
    org_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    plan: Mapped[Plan]
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    fetched_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class PurchaseIntent(Base):
    """The organization for which a user last started a purchase. The stores do not carry it."""

    __tablename__ = "purchase_intents"

    buyer_id: Mapped[UserKey] = mapped_column(primary_key=True)
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    plan: Mapped[Plan]
    # Set once the store has answered that the payment awaits approval.
    pending_since: Mapped[datetime | None]
