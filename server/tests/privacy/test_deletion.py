from sqlalchemy import select

from certame.accounts.models import User
from certame.core.database import Base
from certame.organizations.models import Organization
from tests.factories import PASSWORD, create_actor
from tests.vault.uploads import upload_document


def delete_organization(client, actor, legal_name="Alvorada Higiene Ltda"):
    body = {"legal_name": legal_name}
    return client.post("/organization/deletion", json=body, headers=actor.headers)


def delete_account(client, actor, password=PASSWORD):
    return client.post("/me/deletion", json={"password": password}, headers=actor.headers)


def test_organization_deletion_requires_its_name(client, owner):
    assert delete_organization(client, owner, "Alvorada").json()["code"] == "name_mismatch"


def test_typed_name_can_differ_in_case_and_spacing(client, owner):
    assert delete_organization(client, owner, " alvorada  higiene LTDA").status_code == 204


def test_organization_deletion_removes_only_its_own_files(client, settings, owner, other_owner):
    upload_document(client, other_owner).raise_for_status()
    expected_paths = set(settings.storage_directory.rglob("*"))
    upload_document(client, owner).raise_for_status()

    delete_organization(client, owner)

    assert set(settings.storage_directory.rglob("*")) == expected_paths


def test_every_table_with_an_organization_cascades():
    table_names = [
        table.name
        for table in Base.metadata.sorted_tables
        if "org_id" in table.c
        and not any(key.ondelete == "CASCADE" for key in table.c.org_id.foreign_keys)
    ]

    assert table_names == []


def test_account_deletion_requires_the_password(client, owner):
    assert delete_account(client, owner, "wrong").json()["code"] == "wrong_password"


def test_deleted_account_is_signed_out(client, owner):
    delete_account(client, owner)

    assert client.get("/me", headers=owner.headers).status_code == 401


def test_account_deletion_deletes_only_organizations_without_other_members(
    client, session, settings, analyst
):
    create_actor(session, settings, user=session.get(User, analyst.user_id))

    delete_account(client, analyst)

    assert session.scalars(select(Organization.id)).all() == [analyst.org_id]


def test_only_owner_of_a_team_cannot_delete_the_account(client, owner, analyst):
    assert delete_account(client, owner).json()["code"] == "last_owner"


def test_refused_account_deletion_names_the_organization(client, session, owner, analyst):
    session.get(Organization, owner.org_id).legal_name = "Boa Vista Ltda"
    session.commit()

    assert delete_account(client, owner).json()["organization_name"] == "Boa Vista Ltda"
