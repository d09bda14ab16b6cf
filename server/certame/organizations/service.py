from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import Page
from certame.organizations.models import Member, MemberStatus, Organization, Role
from certame.organizations.schemas import (
    OrganizationEdit,
    OrganizationRequest,
    OrganizationResponse,
)

# Bounds the list of a user's organizations, which is returned in one page.
MAX_ORGANIZATIONS_PER_USER = 200


def list_organizations(session: Session, user_id: UUID) -> Page[OrganizationResponse]:
    rows = session.execute(
        select(Organization, Member.role)
        .join(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
        .order_by(func.lower(Organization.legal_name), Organization.id)
    )
    items = [build_organization_response(organization, role) for organization, role in rows]
    return Page(items=items, next_cursor=None)


def create_organization(
    session: Session, user_id: UUID, request: OrganizationRequest
) -> OrganizationResponse:
    check_organization_limit(session, user_id)
    organization = Organization(**request.model_dump())
    session.add(organization)
    session.flush()
    session.add(
        Member(org_id=organization.id, user_id=user_id, role=Role.OWNER, status=MemberStatus.ACTIVE)
    )
    return build_organization_response(organization, Role.OWNER)


def update_organization(
    session: Session, org_id: UUID, request: OrganizationRequest
) -> OrganizationResponse:
    organization = lock_organization(session, org_id)
    organization.legal_name = request.legal_name
    organization.cnpj = request.cnpj
    organization.size = request.size
    return build_organization_response(organization, Role.OWNER)


def edit_organization(
    session: Session, org_id: UUID, edit: OrganizationEdit
) -> OrganizationResponse:
    current = build_organization_response(lock_organization(session, org_id), Role.OWNER)
    return update_organization(session, org_id, merge_edit(edit, current, OrganizationRequest))


def lock_organization(session: Session, org_id: UUID) -> Organization:
    """Lock the organization until the commit, so that a check of its limits has no race."""
    # FOR NO KEY UPDATE does not block the insertion of rows that reference the organization.
    organization = session.get(Organization, org_id, with_for_update={"key_share": True})
    if organization is None:
        raise NotFoundError("organization", org_id)
    return organization


def request_rescore(session: Session, org_id: UUID) -> None:
    """Mark the organization's matches for rescoring by the worker."""
    session.execute(
        update(Organization).where(Organization.id == org_id).values(is_rescore_pending=True)
    )


def check_organization_limit(session: Session, user_id: UUID) -> None:
    count = session.execute(select(func.count()).where(Member.user_id == user_id)).scalar_one()
    if count >= MAX_ORGANIZATIONS_PER_USER:
        raise ConflictError(
            "organization_limit_reached",
            f"A user belongs to at most {MAX_ORGANIZATIONS_PER_USER} organizations.",
        )


def build_organization_response(organization: Organization, role: Role) -> OrganizationResponse:
    return OrganizationResponse(
        id=organization.id,
        legal_name=organization.legal_name,
        cnpj=organization.cnpj,
        size=organization.size,
        created_at=organization.created_at,
        role=role,
    )
