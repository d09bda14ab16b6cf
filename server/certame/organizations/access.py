"""The dependency that resolves the organization and role of a request.

A route declares `Reader`, `Editor` or `Owner` and scopes its queries to `org_id`.
"""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from certame.accounts.authentication import AuthSessionId, SignedOutError
from certame.accounts.models import AuthSession, Language, User
from certame.core.dependencies import DatabaseSession
from certame.core.errors import ForbiddenError, NotFoundError
from certame.notices.private import check_notice_access
from certame.organizations.models import Member, MemberStatus, Organization, Role

IS_ACTIVE_MEMBER = and_(
    Member.user_id == User.id,
    Member.org_id == bindparam("org_id"),
    Member.status == MemberStatus.ACTIVE,
)
MEMBERSHIP_STATEMENT = (
    select(User.id, User.language, Member.role, Organization.is_suspended)
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(Member, IS_ACTIVE_MEMBER)
    .outerjoin(Organization, Organization.id == Member.org_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Membership:
    org_id: UUID
    user_id: UUID
    role: Role
    language: Language


def load_membership(session: Session, auth_session_id: UUID, org_id: UUID) -> Membership:
    parameters = {"auth_session_id": auth_session_id, "org_id": org_id}
    row = session.connection().execute(MEMBERSHIP_STATEMENT, parameters).first()
    if row is None:
        raise SignedOutError
    if row.role is None:
        raise NotFoundError("organization", org_id)
    if row.is_suspended:
        raise ForbiddenError("organization_suspended", f"Organization {org_id} is suspended.")
    return Membership(org_id, row.id, row.role, row.language)


def load_organization_names(session: Session, user_id: UUID) -> dict[UUID, str]:
    """Return the legal names, by id, of the organizations whose data the user can read."""
    rows = session.execute(
        select(Organization.id, Organization.legal_name)
        .join(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
        .where(~Organization.is_suspended)
        .order_by(Organization.legal_name, Organization.id)
    )
    return {row.id: row.legal_name for row in rows}


@dataclass(frozen=True)
class RoleRequirement:
    allowed_roles: frozenset[Role]

    def __call__(
        self,
        request: Request,
        auth_session_id: AuthSessionId,
        x_organization_id: Annotated[UUID, Header()],
        session: DatabaseSession,
    ) -> Membership:
        membership = load_membership(session, auth_session_id, x_organization_id)
        if membership.role not in self.allowed_roles:
            raise ForbiddenError("forbidden", f"Role {membership.role} cannot use this route.")
        # Checked here, so that no route under a notice's path can omit it.
        if notice_id := request.path_params.get("notice_id"):
            check_notice_access(session, membership.org_id, notice_id)
        return membership


READER_REQUIREMENT = RoleRequirement(frozenset(Role))
Reader = Annotated[Membership, Depends(READER_REQUIREMENT)]
Editor = Annotated[Membership, Depends(RoleRequirement(frozenset({Role.OWNER, Role.ANALYST})))]
Owner = Annotated[Membership, Depends(RoleRequirement(frozenset({Role.OWNER})))]
