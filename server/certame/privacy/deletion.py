"""Deletes organizations and accounts. Foreign keys remove the rows that belong to them."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from certame.accounts.email_tokens import PURPOSES_BY_KIND, revoke_links
from certame.accounts.models import LinkKind, QueuedEmail, User
from certame.accounts.service import confirm_password
from certame.core.errors import InvalidInputError
from certame.core.settings import Settings
from certame.core.text import fold_accents
from certame.matching.locks import lock_organization_matches
from certame.organizations.members import leave_organization, list_members
from certame.organizations.models import Member, MemberStatus
from certame.organizations.service import lock_organization
from certame.vault.removals import commit_and_remove_organization_files


def delete_organization(
    session: Session, settings: Settings, org_id: UUID, typed_name: str
) -> None:
    # A rescore would otherwise insert matches of the deleted organization.
    lock_organization_matches(session, org_id)
    organization = lock_organization(session, org_id)
    if fold_accents(typed_name).split() != fold_accents(organization.legal_name).split():
        raise InvalidInputError(
            "name_mismatch", f"legal_name {typed_name!r} is not this organization's."
        )
    session.delete(organization)
    commit_and_remove_organization_files(session, settings, [org_id])


def delete_account(session: Session, settings: Settings, user: User, password: str) -> None:
    """Delete `user` and each organization that has no other active member.

    Raises when an organization with other members would lose its only owner.
    """
    confirm_password(session, user, password)
    org_ids = session.scalars(
        select(Member.org_id).where(Member.user_id == user.id).order_by(Member.org_id)
    ).all()
    for org_id in org_ids:
        lock_organization_matches(session, org_id)
    deleted_org_ids = []
    for org_id in org_ids:
        organization = lock_organization(session, org_id)
        if len(list_members(session, org_id, [MemberStatus.ACTIVE]).items) == 1:
            session.delete(organization)
            deleted_org_ids.append(org_id)
        else:
            leave_organization(session, org_id, user.id)
    revoke_links(session, user.email, PURPOSES_BY_KIND.keys())
    session.execute(delete(QueuedEmail).filter_by(kind=LinkKind.DIGEST, recipient=user.email))
    session.delete(user)
    commit_and_remove_organization_files(session, settings, deleted_org_ids)
