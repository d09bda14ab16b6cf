from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, UserKey


class IdempotencyRecord(Base):
    """The response to a request that had an Idempotency-Key header."""

    __tablename__ = "idempotency_records"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserKey] = mapped_column(index=True)
    # Decryption needs the header's value, which is not stored.
    encrypted_exchange: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
