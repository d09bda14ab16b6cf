"""The test logins and their organizations. Every name and CNPJ here is invented."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.accounts.passwords import hash_password
from certame.organizations.models import Member, MemberStatus, Organization, OrganizationSize, Role

PASSWORD = "certame-dev"


@dataclass(frozen=True)
class Login:
    email: str
    name: str
    description: str


LOGINS = (
    Login("owner@example.com", "Marina Duarte", "Owner of Alvorada Higiene (premium)"),
    Login("analyst@example.com", "André Nogueira", "Analyst of Alvorada Higiene"),
    Login("viewer@example.com", "Vera Lins", "Viewer of Alvorada Higiene"),
    Login("consultancy@example.com", "Caio Ribeiro", "Consultancy with three clients (premium)"),
    Login("free@example.com", "Flávia Rocha", "Owner of Papelaria Ipê (free)"),
)


@dataclass(frozen=True)
class SeedAccounts:
    owner: User
    analyst: User
    viewer: User
    consultant: User
    free_owner: User
    # Sells cleaning products; has the owner, the analyst and the viewer.
    company: Organization
    # The consultant's clients.
    computer_client: Organization
    food_client: Organization
    construction_client: Organization
    # Sells office supplies.
    free_company: Organization

    def list_clients(self) -> list[Organization]:
        return [self.computer_client, self.food_client, self.construction_client]


def seed_accounts(session: Session) -> SeedAccounts:
    password_hash = hash_password(PASSWORD)
    users = [
        User(
            name=login.name, email=login.email, password_hash=password_hash, is_email_verified=True
        )
        for login in LOGINS
    ]
    session.add_all(users)
    owner, analyst, viewer, consultant, free_owner = users
    team = {owner: Role.OWNER, analyst: Role.ANALYST, viewer: Role.VIEWER}
    consultancy = {consultant: Role.OWNER}
    organizations = [
        _add_organization(session, "Alvorada Higiene Ltda", "11222333000181", team),
        _add_organization(session, "Bitávia Informática Ltda", "12ABC34501DE35", consultancy),
        _add_organization(session, "Serra Verde Alimentos Ltda", "1345C3A5000106", consultancy),
        _add_organization(session, "Traço Firme Engenharia Ltda", "A0000000000709", consultancy),
        _add_organization(
            session, "Papelaria Ipê Ltda", "A0000000000202", {free_owner: Role.OWNER}
        ),
    ]
    return SeedAccounts(*users, *organizations)


def _add_organization(
    session: Session, legal_name: str, cnpj: str, roles_by_user: dict[User, Role]
) -> Organization:
    organization = Organization(legal_name=legal_name, cnpj=cnpj, size=OrganizationSize.SMALL)
    session.add(organization)
    session.flush()
    session.add_all(
        Member(org_id=organization.id, user_id=user.id, role=role, status=MemberStatus.ACTIVE)
        for user, role in roles_by_user.items()
    )
    return organization
