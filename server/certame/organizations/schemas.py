from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from certame.accounts.schemas import EmailAddress
from certame.core.cnpj import is_valid_cnpj, normalize_cnpj
from certame.core.edits import create_edit_model
from certame.core.errors import InvalidInputError
from certame.core.schemas import RequestModel, ResponseModel, ShortText
from certame.organizations.models import MemberStatus, OrganizationSize, Role


def parse_cnpj(text: str) -> str:
    cnpj = normalize_cnpj(text)
    if not is_valid_cnpj(cnpj):
        raise InvalidInputError("invalid_cnpj", f"cnpj {text!r} has a wrong format or check digit.")
    return cnpj


class OrganizationRequest(RequestModel):
    legal_name: ShortText
    cnpj: Annotated[str, StringConstraints(max_length=30), AfterValidator(parse_cnpj)]
    size: OrganizationSize


class OrganizationEdit(create_edit_model(OrganizationRequest)):  # type: ignore[misc]
    pass


class OrganizationResponse(ResponseModel):
    id: UUID
    legal_name: str
    cnpj: str
    size: OrganizationSize
    created_at: datetime
    # The caller's role in the organization.
    role: Role


class MemberRoleRequest(RequestModel):
    role: Role


class InvitationRequest(MemberRoleRequest):
    email: EmailAddress


class MemberResponse(ResponseModel):
    id: UUID
    org_id: UUID
    user_id: UUID | None
    name: str | None
    email: str | None
    role: Role
    status: MemberStatus
    invited_email: str | None
    invitation_sent_at: datetime | None
    invitation_expires_at: datetime | None


class InvitationPreview(ResponseModel):
    legal_name: str
    invited_email: str | None
    role: Role
