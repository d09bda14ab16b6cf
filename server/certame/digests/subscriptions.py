from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.accounts.tokens import generate_token
from certame.core.clock import get_now
from certame.core.errors import ConflictError
from certame.digests.models import DigestSubscription


def is_digest_enabled(session: Session, user_id: UUID) -> bool:
    is_enabled = exists().where(
        DigestSubscription.user_id == user_id, DigestSubscription.is_enabled
    )
    return session.execute(select(is_enabled)).scalar_one()


def set_digest_enabled(session: Session, user: User, is_enabled: bool) -> None:
    if not is_enabled:
        session.execute(
            update(DigestSubscription).filter_by(user_id=user.id).values(is_enabled=False)
        )
        return
    if not user.is_email_verified:
        raise ConflictError("email_not_verified", f"User {user.id} has no verified address.")
    values = {"is_enabled": True, "covered_until": get_now()}
    session.execute(
        insert(DigestSubscription)
        .values(user_id=user.id, unsubscribe_token=generate_token(), **values)
        .on_conflict_do_update(
            index_elements=[DigestSubscription.user_id],
            set_=values,
            # A repeated request must not skip what has happened since the last e-mail.
            where=~DigestSubscription.is_enabled,
        )
    )


def disable_by_token(session: Session, token: str) -> bool:
    """Disable the subscription of `token`, and return whether there is one."""
    statement = update(DigestSubscription).filter_by(unsubscribe_token=token)
    user_id = session.scalar(
        statement.values(is_enabled=False).returning(DigestSubscription.user_id)
    )
    return user_id is not None
