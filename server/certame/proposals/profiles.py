from base64 import b64encode
from uuid import UUID

from sqlalchemy.orm import Session

from certame.core.edits import merge_edit
from certame.organizations.service import lock_organization
from certame.proposals.models import CompanyProfile
from certame.proposals.profile_schemas import (
    CompanyProfileEdit,
    CompanyProfileRequest,
    CompanyProfileResponse,
)


def get_profile(session: Session, org_id: UUID) -> CompanyProfile:
    """Return the stored profile, or an empty one that is not in `session`."""
    return session.get(CompanyProfile, org_id) or CompanyProfile(
        org_id=org_id, is_cooperative=False, employs_apprentices=False
    )


def describe_profile(profile: CompanyProfile) -> CompanyProfileResponse:
    response = CompanyProfileResponse.model_validate(profile)
    if profile.logo:
        response.logo_uri = f"data:image/jpeg;base64,{b64encode(profile.logo).decode()}"
    return response


def edit_profile(
    session: Session, org_id: UUID, edit: CompanyProfileEdit
) -> CompanyProfileResponse:
    profile = _lock_profile(session, org_id)
    for name, value in merge_edit(edit, describe_profile(profile), CompanyProfileRequest):
        setattr(profile, name, value)
    return describe_profile(profile)


def set_logo(session: Session, org_id: UUID, logo: bytes | None) -> CompanyProfileResponse:
    profile = _lock_profile(session, org_id)
    profile.logo = logo
    return describe_profile(profile)


def _lock_profile(session: Session, org_id: UUID) -> CompanyProfile:
    lock_organization(session, org_id)
    profile = get_profile(session, org_id)
    session.add(profile)
    return profile
