"""Invitations. Only the e-mailed token admits a user; an equal address does not."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from certame.accounts.models import QueuedEmail, User
from certame.accounts.tokens import hash_token
from certame.core.clock import get_now
from certame.core.errors import ConflictError, InvalidInputError, NotFoundError
from certame.core.rate_limits import RateLimit, count_attempt
from certame.organizations import members
from certame.organizations.access import Membership
from certame.organizations.invitation_email import queue_invitation_email
from certame.organizations.models import Member, MemberStatus, Organization
from certame.organizations.schemas import (
    InvitationPreview,
    InvitationRequest,
    MemberResponse,
    OrganizationResponse,
)
from certame.organizations.service import (
    build_organization_response,
    check_organization_limit,
    lock_organization,
)

SENDER_LIMIT = RateLimit("invitation_sender", 100, timedelta(days=1))
# High enough for a consultancy that invites one analyst to each of its 20 clients.
RECIPIENT_LIMIT = RateLimit("invitation_recipient", 25, timedelta(hours=1))


def create_invitation(
    session: Session, inviter: Membership, request: InvitationRequest
) -> QueuedEmail:
    _count_invitation_email(session, inviter, request.email)
    lock_organization(session, inviter.org_id)
    current_members = members.list_members(session, inviter.org_id, list(MemberStatus)).items
    if any(member.email == request.email for member in current_members):
        raise ConflictError("already_member", f"{request.email} is a member or is invited.")
    if len(current_members) >= members.MAX_MEMBER_COUNT:
        raise ConflictError(
            "member_limit_reached",
            f"An organization has at most {members.MAX_MEMBER_COUNT} members.",
        )
    member = Member(
        org_id=inviter.org_id,
        role=request.role,
        status=MemberStatus.INVITED,
        invited_email=request.email,
    )
    session.add(member)
    session.flush()
    return queue_invitation_email(session, session.get_one(User, inviter.user_id), member)


def renew_invitation(session: Session, inviter: Membership, member_id: UUID) -> QueuedEmail:
    member = members.get_member(session, inviter.org_id, member_id)
    if member.invited_email is None:
        raise ConflictError("already_member", f"Member {member_id} has accepted the invitation.")
    _count_invitation_email(session, inviter, member.invited_email)
    return queue_invitation_email(session, session.get_one(User, inviter.user_id), member)


def get_invitation(session: Session, email: QueuedEmail) -> MemberResponse:
    """Return the invitation of `email` as its delivery, in other transactions, has left it."""
    member = session.get(
        Member, email.member_id, options=[joinedload(Member.user)], populate_existing=True
    )
    if member is None:
        raise NotFoundError("member", email.member_id)
    return members.build_member_response(member)


def preview_invitation(session: Session, token: str) -> InvitationPreview:
    member = _get_invited_member(session, token)
    legal_name = session.get_one(Organization, member.org_id).legal_name
    return InvitationPreview(
        legal_name=legal_name, invited_email=member.invited_email, role=member.role
    )


def accept_invitation(session: Session, user: User, token: str) -> OrganizationResponse:
    """Admit `user`. A repeat by the same user succeeds, since its response can be lost."""
    member = _get_invited_member(session, token, accepted_by=user.id)
    if member.user_id is None:
        _activate_member(session, user, member)
    return build_organization_response(session.get_one(Organization, member.org_id), member.role)


def _activate_member(session: Session, user: User, member: Member) -> None:
    if members.find_member(session, member.org_id, user.id):
        raise ConflictError("already_member", f"User {user.id} is a member of {member.org_id}.")
    check_organization_limit(session, user.id)
    if user.email == member.invited_email:
        user.is_email_verified = True
    member.user_id = user.id
    member.status = MemberStatus.ACTIVE
    member.invited_email = None
    member.invitation_expires_at = None


def _count_invitation_email(session: Session, inviter: Membership, recipient: str) -> None:
    count_attempt(session, SENDER_LIMIT, inviter.user_id)
    count_attempt(session, RECIPIENT_LIMIT, recipient)


def _get_invited_member(session: Session, token: str, accepted_by: UUID | None = None) -> Member:
    is_pending = (Member.status == MemberStatus.INVITED) & (
        Member.invitation_expires_at > get_now()
    )
    member = session.scalar(
        select(Member)
        .where(
            Member.invitation_token_hash == hash_token(token),
            is_pending | (Member.user_id == accepted_by) if accepted_by else is_pending,
        )
        .with_for_update()
    )
    if member is None:
        raise InvalidInputError("invalid_invitation", "token is unknown, expired or already used.")
    return member
