from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from certame.accounts.authentication import CurrentUser
from certame.accounts.email_queue import send_new_email
from certame.accounts.models import QueuedEmail
from certame.accounts.schemas import EmailTokenRequest
from certame.core.dependencies import DatabaseSession, release_connection
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import Page
from certame.idempotency.routing import store_early_response
from certame.organizations import invitations, members, service
from certame.organizations.access import Owner, Reader
from certame.organizations.invitation_email import INVITATION_EMAIL_HANDLER
from certame.organizations.models import MemberStatus
from certame.organizations.schemas import (
    InvitationPreview,
    InvitationRequest,
    MemberResponse,
    MemberRoleRequest,
    OrganizationEdit,
    OrganizationRequest,
    OrganizationResponse,
)

router = APIRouter(tags=["organizations"])


@router.get("/organizations")
def list_organizations(user: CurrentUser, session: DatabaseSession) -> Page[OrganizationResponse]:
    return service.list_organizations(session, user.id)


@router.post("/organizations", status_code=201)
def create_organization(
    body: OrganizationRequest, user: CurrentUser, session: DatabaseSession
) -> OrganizationResponse:
    return service.create_organization(session, user.id, body)


@router.put("/organization")
def update_organization(
    body: OrganizationRequest, member: Owner, session: DatabaseSession
) -> OrganizationResponse:
    return service.update_organization(session, member.org_id, body)


@router.patch("/organization", responses=EDIT_RESPONSES)
def edit_organization(
    body: OrganizationEdit, member: Owner, session: DatabaseSession
) -> OrganizationResponse:
    return service.edit_organization(session, member.org_id, body)


@router.delete("/organization/membership", status_code=204)
def leave_organization(member: Reader, session: DatabaseSession) -> None:
    members.leave_organization(session, member.org_id, member.user_id)


@router.get("/members")
def list_members(member: Owner, session: DatabaseSession) -> Page[MemberResponse]:
    return members.list_members(session, member.org_id, list(MemberStatus))


@router.get("/members/active")
def list_active_members(member: Reader, session: DatabaseSession) -> Page[MemberResponse]:
    return members.list_members(session, member.org_id, [MemberStatus.ACTIVE])


@router.patch("/members/{member_id}")
def change_member_role(
    member_id: UUID, body: MemberRoleRequest, member: Owner, session: DatabaseSession
) -> MemberResponse:
    return members.change_role(session, member.org_id, member_id, body.role)


@router.delete("/members/{member_id}", status_code=204)
def remove_member(member_id: UUID, member: Owner, session: DatabaseSession) -> None:
    members.remove_member(session, member.org_id, member_id)


@router.post("/members", status_code=201)
async def invite_member(
    body: InvitationRequest, member: Owner, request: Request, session: DatabaseSession
) -> MemberResponse:
    email = await run_in_threadpool(invitations.create_invitation, session, member, body)
    return await _deliver_invitation(request, session, email, 201)


@router.post("/members/{member_id}/invitation")
async def resend_invitation(
    member_id: UUID, member: Owner, request: Request, session: DatabaseSession
) -> MemberResponse:
    email = await run_in_threadpool(invitations.renew_invitation, session, member, member_id)
    return await _deliver_invitation(request, session, email, 200)


@router.post("/invitations/preview")
def preview_invitation(body: EmailTokenRequest, session: DatabaseSession) -> InvitationPreview:
    return invitations.preview_invitation(session, body.token)


@router.post("/invitations/accept")
def accept_invitation(
    body: EmailTokenRequest, user: CurrentUser, session: DatabaseSession
) -> OrganizationResponse:
    return invitations.accept_invitation(session, user, body.token)


async def _deliver_invitation(
    request: Request, session: Session, email: QueuedEmail, status_code: int
) -> MemberResponse:
    """Await the first attempt, so that the response tells the Owner whether the e-mail was sent."""
    unsent_invitation = await run_in_threadpool(invitations.get_invitation, session, email)
    await run_in_threadpool(store_early_response, request, status_code, unsent_invitation)
    async with release_connection(request, session):
        await send_new_email(request, INVITATION_EMAIL_HANDLER, email.id)
    return await run_in_threadpool(invitations.get_invitation, session, email)
