from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from certame.accounts.email_queue import EmailHandler, queue_email
from certame.accounts.links import ActionContent, build_link_email
from certame.accounts.models import Language, LinkKind, QueuedEmail, User
from certame.accounts.tokens import generate_token, hash_token
from certame.core.clock import get_now
from certame.core.ports.mail import Email
from certame.core.settings import Settings
from certame.organizations.models import Member, MemberStatus, Organization

INVITATION_LIFETIME_DAYS = 7


def queue_invitation_email(session: Session, inviter: User, member: Member) -> QueuedEmail:
    """Queue the invitation of `member`, in place of one that is still unsent."""
    member.invitation_sent_at = None
    session.execute(delete(QueuedEmail).filter_by(member_id=member.id))
    email = QueuedEmail(
        kind=LinkKind.INVITATION,
        recipient=member.invited_email,
        language=inviter.language,
        member_id=member.id,
        inviter_id=inviter.id,
    )
    return queue_email(session, email)


def _build_email(session: Session, settings: Settings, queued: QueuedEmail) -> Email | None:
    member = session.get(Member, queued.member_id, with_for_update={"key_share": True})
    inviter = session.get(User, queued.inviter_id)
    if member is None or member.status is not MemberStatus.INVITED or inviter is None:
        return None
    token = generate_token()
    member.invitation_token_hash = hash_token(token)
    member.invitation_expires_at = get_now() + timedelta(days=INVITATION_LIFETIME_DAYS)
    legal_name = session.get_one(Organization, member.org_id).legal_name
    content = _build_content(queued.language, inviter, legal_name)
    return build_link_email(settings, queued.recipient, queued.kind, token, content)


def _record_delivery(session: Session, queued: QueuedEmail) -> None:
    session.execute(
        update(Member).filter_by(id=queued.member_id).values(invitation_sent_at=get_now())
    )


def _build_content(language: Language, inviter: User, legal_name: str) -> ActionContent:
    if language == Language.ENGLISH:
        return ActionContent(
            Language.ENGLISH,
            title=f"Join {legal_name} on Certame",
            message=f"{inviter.name} invited you to follow the tenders of {legal_name}.",
            action_label="Accept the invitation",
            footnote=f"Open this e-mail on your phone within {INVITATION_LIFETIME_DAYS} days.",
        )
    return ActionContent(
        Language.PORTUGUESE,
        title=f"Convite de {legal_name} no Certame",
        message=f"{inviter.name} convidou você para acompanhar as licitações de {legal_name}.",
        action_label="Aceitar o convite",
        footnote=f"Abra este e-mail no seu celular em até {INVITATION_LIFETIME_DAYS} dias.",
    )


INVITATION_EMAIL_HANDLER = EmailHandler([LinkKind.INVITATION], _build_email, _record_delivery)
