from fastapi import APIRouter, UploadFile

from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.organizations.access import Owner, Reader
from certame.proposals import profiles
from certame.proposals.logo import convert_logo
from certame.proposals.profile_schemas import CompanyProfileEdit, CompanyProfileResponse

router = APIRouter(prefix="/organization/profile", tags=["proposals"])


@router.get("")
def get_company_profile(member: Reader, session: DatabaseSession) -> CompanyProfileResponse:
    return profiles.describe_profile(profiles.get_profile(session, member.org_id))


@router.patch("", responses=EDIT_RESPONSES)
def edit_company_profile(
    body: CompanyProfileEdit, member: Owner, session: DatabaseSession
) -> CompanyProfileResponse:
    return profiles.edit_profile(session, member.org_id, body)


@router.post("/logo", dependencies=EXPENSIVE)
def set_company_logo(
    file: UploadFile, member: Owner, session: DatabaseSession
) -> CompanyProfileResponse:
    return profiles.set_logo(session, member.org_id, convert_logo(file.file))


@router.delete("/logo")
def delete_company_logo(member: Owner, session: DatabaseSession) -> CompanyProfileResponse:
    return profiles.set_logo(session, member.org_id, None)
