from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.chat.models import ChatConsent


def has_consent(session: Session, user_id: UUID) -> bool:
    return session.get(ChatConsent, user_id) is not None


def set_consent(session: Session, user_id: UUID, is_granted: bool) -> None:
    if is_granted:
        session.execute(insert(ChatConsent).values(user_id=user_id).on_conflict_do_nothing())
    else:
        session.execute(delete(ChatConsent).where(ChatConsent.user_id == user_id))
