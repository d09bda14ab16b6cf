"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from certame.core.clock import get_now
from certame.core.database import Base
from certame.core.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta
    error_code: str = "rate_limited"


def count_attempt(session: Session, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, and raise RateLimitedError when it exceeds `limit`.

    This commits `session`, because the attempt must count even if the request then fails. Call it
    before any other write.
    """
    now = get_now()
    is_expired = RateLimitCounter.expires_at <= now
    counted_key = session.scalar(
        insert(RateLimitCounter)
        .values(key=_build_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
            where=is_expired | (RateLimitCounter.attempt_count < limit.max_attempt_count),
        )
        .returning(RateLimitCounter.key)
    )
    session.commit()
    if counted_key is None:
        raise RateLimitedError(
            limit.error_code,
            f"{limit.name} allows {limit.max_attempt_count} attempts in {limit.window}.",
        )


def refund_attempt(session: Session, limit: RateLimit, subject: object) -> None:
    """Subtract one attempt that `count_attempt` counted for `subject`."""
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == _build_key(limit, subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def clear_attempts(session: Session, limit: RateLimit, subject: object) -> None:
    session.execute(delete(RateLimitCounter).filter_by(key=_build_key(limit, subject)))


def _build_key(limit: RateLimit, subject: object) -> str:
    # Subjects include e-mail and IP addresses, which need not be stored.
    return f"{limit.name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"
