"""Factories that store and commit one row each. Keyword arguments override the defaults."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import select

from certame.accounts.models import AuthSession, User
from certame.accounts.passwords import hash_password
from certame.accounts.tokens import create_access_token
from certame.billing.models import Entitlement, Tier
from certame.board.models import Opportunity
from certame.catalog.models import CatalogItem
from certame.core.clock import get_now, get_today
from certame.core.settings import Settings
from certame.matching.models import Match, MonitoringRule
from certame.notices.models import Notice
from certame.organizations.models import Member, MemberStatus, Organization, OrganizationSize, Role
from certame.vault.models import Document, DocumentType

PASSWORD = "correct-password"
PASSWORD_HASH = hash_password(PASSWORD)

user_numbers = count(1)


@dataclass(frozen=True)
class Actor:
    """A signed-in member of an organization."""

    user_id: UUID
    org_id: UUID
    member_id: UUID
    auth_session_id: UUID
    email: str
    settings: Settings

    @property
    def headers(self):
        """Request headers, with a token that is valid at the test's current time."""
        auth_session = AuthSession(id=self.auth_session_id, user_id=self.user_id)
        return {
            "Authorization": f"Bearer {create_access_token(self.settings, auth_session)}",
            "X-Organization-Id": str(self.org_id),
        }


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_user(session, **values):
    number = next(user_numbers)
    defaults = {
        "name": f"User {number}",
        "email": f"user{number}@example.com",
        "password_hash": PASSWORD_HASH,
        "is_email_verified": True,
    }
    return save_row(session, User(**defaults | values))


def create_organization(session, **values):
    defaults = {
        "legal_name": "Alvorada Higiene Ltda",
        "cnpj": "11222333000181",
        "size": OrganizationSize.SMALL,
    }
    return save_row(session, Organization(**defaults | values))


def create_actor(session, settings, *, org_id=None, role=Role.OWNER, user=None):
    user = user or create_user(session)
    org_id = org_id or create_organization(session).id
    member = save_row(
        session, Member(org_id=org_id, user_id=user.id, role=role, status=MemberStatus.ACTIVE)
    )
    expires_at = get_now() + timedelta(days=3650)
    auth_session = save_row(
        session, AuthSession(user_id=user.id, refresh_token_hash=uuid4().hex, expires_at=expires_at)
    )
    return Actor(user.id, org_id, member.id, auth_session.id, user.email, settings)


def grant_premium(session, org_id, **values):
    return save_row(session, Entitlement(**{"org_id": org_id, "tier": Tier.PREMIUM} | values))


def create_catalog_item(session, org_id, **values):
    return save_row(session, CatalogItem(**{"org_id": org_id, "name": "Papel toalha"} | values))


def create_rule(session, org_id, **values):
    return save_row(session, MonitoringRule(**{"org_id": org_id, "name": "Limpeza"} | values))


def get_tender_id(session, notice_id):
    return session.get_one(Notice, notice_id).tender_id


def create_match(session, org_id, notice_id, **values):
    defaults = {"org_id": org_id, "tender_id": get_tender_id(session, notice_id), "score": 80}
    return save_row(session, Match(**defaults | values))


def list_matched_notice_ids(session):
    return sorted(session.scalars(select(Notice.id).join_from(Match, Match.notice)))


def create_opportunity(session, org_id, notice_id, **values):
    tender_id = get_tender_id(session, notice_id)
    return save_row(session, Opportunity(org_id=org_id, tender_id=tender_id, **values))


def create_document(session, org_id, **values):
    """Store a document row that has no file."""
    defaults = {
        "org_id": org_id,
        "type": DocumentType.TAX_CERTIFICATE,
        "title": "Certidão federal",
        "file_key": uuid4().hex,
        "mime": "application/pdf",
        "size_bytes": 1024,
        "issued_at": get_today() - timedelta(days=150),
    }
    return save_row(session, Document(**defaults | values))
