from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import Page
from certame.organizations.models import Member, MemberStatus, Organization, Role
from certame.organizations.schemas import MemberResponse
from certame.organizations.service import lock_organization

# Invitations count too. Bounds the list of members, which is returned in one page.
MAX_MEMBER_COUNT = 200


def list_members(
    session: Session, org_id: UUID, statuses: list[MemberStatus]
) -> Page[MemberResponse]:
    members = session.scalars(
        select(Member)
        .options(joinedload(Member.user))
        .where(Member.org_id == org_id, Member.status.in_(statuses))
        .order_by(Member.created_at, Member.id)
    )
    return Page(items=[build_member_response(member) for member in members], next_cursor=None)


def change_role(session: Session, org_id: UUID, member_id: UUID, role: Role) -> MemberResponse:
    organization = lock_organization(session, org_id)
    member = get_member(session, org_id, member_id)
    member.role = role
    _check_owner_remains(session, organization)
    return build_member_response(member)


def remove_member(session: Session, org_id: UUID, member_id: UUID) -> None:
    """Remove a member or cancel an invitation."""
    organization = lock_organization(session, org_id)
    session.delete(get_member(session, org_id, member_id))
    _check_owner_remains(session, organization)


def leave_organization(session: Session, org_id: UUID, user_id: UUID) -> None:
    if member := find_member(session, org_id, user_id):
        remove_member(session, org_id, member.id)


def find_member(session: Session, org_id: UUID, user_id: UUID) -> Member | None:
    return session.scalar(select(Member).where(Member.org_id == org_id, Member.user_id == user_id))


def get_member(session: Session, org_id: UUID, member_id: UUID) -> Member:
    member = session.scalar(
        select(Member)
        .options(joinedload(Member.user))
        .where(Member.org_id == org_id, Member.id == member_id)
    )
    if member is None:
        raise NotFoundError("member", member_id)
    return member


def build_member_response(member: Member) -> MemberResponse:
    return MemberResponse(
        id=member.id,
        org_id=member.org_id,
        user_id=member.user_id,
        name=member.user.name if member.user else None,
        email=member.user.email if member.user else member.invited_email,
        role=member.role,
        status=member.status,
        invited_email=member.invited_email,
        invitation_sent_at=member.invitation_sent_at,
        invitation_expires_at=member.invitation_expires_at,
    )


def _check_owner_remains(session: Session, organization: Organization) -> None:
    owner_id = session.scalar(
        select(Member.id).where(
            Member.org_id == organization.id,
            Member.role == Role.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
    )
    if owner_id is None:
        raise ConflictError(
            "last_owner",
            f"Organization {organization.id} would have no owner.",
            organization_name=organization.legal_name,
        )
