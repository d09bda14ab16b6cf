"""What becomes of proposal data in a merge, an export and a deletion."""

import pytest
from sqlalchemy import func, select, update

from certame.board.models import Stage
from certame.ingestion.tender_merging import merge_tenders
from certame.notices.models import Notice
from certame.proposals import models
from tests.factories import PASSWORD, create_opportunity
from tests.notice_factories import create_notice
from tests.proposals.api_calls import (
    confirm_declaration,
    edit_profile,
    edit_terms,
    get_resource,
    list_declarations,
)
from tests.vault.uploads import upload_document

MODELS = (
    models.CompanyProfile,
    models.ProposalTerms,
    models.DeclarationConfirmation,
    models.BundleDownload,
)


@pytest.fixture
def worked_card(client, owner, analyst, card):
    card.required_doc_types = ["attestation"]
    upload_document(client, owner, type="attestation", title="Atestado", issued_at="2020-01-01")
    edit_profile(client, owner, city="Avaré")
    edit_terms(client, analyst, card, validity_days=90, remarks="Garantia")
    confirm_declaration(client, analyst, card, "minors")
    confirm_declaration(client, analyst, card, "job_quotas")
    get_resource(client, analyst, card, "bundle/file").raise_for_status()
    return card


def count_rows(session):
    return [session.scalar(select(func.count()).select_from(model)) for model in MODELS]


def test_merge_keeps_the_work_of_both_cards(client, session, owner, worked_card):
    kept = create_opportunity(
        session, owner.org_id, create_notice(session).id, stage=Stage.ANALYSIS
    )
    edit_terms(client, owner, kept, validity_days=120)
    confirm_declaration(client, owner, kept, "minors")
    merged_id, kept_id = worked_card.tender_id, kept.tender_id
    session.execute(
        update(Notice).filter_by(tender_id=merged_id).values(tender_id=kept_id, is_listed=False)
    )

    merge_tenders(session, merged_id, kept_id)

    terms = get_resource(client, owner, kept, "proposal/overview").json()["terms"]
    declarations = list_declarations(client, owner, kept).values()
    assert (terms["validity_days"], terms["remarks"]) == (120, "Garantia")
    assert [row["kind"] for row in declarations if row["confirmed_at"]] == ["minors", "job_quotas"]
    assert get_resource(client, owner, kept, "bundle").json()["download_count"] == 1


def test_export_has_the_confirmations_and_downloads_of_the_user(client, analyst, worked_card):
    export = client.get("/me/export", headers=analyst.headers).json()

    assert sorted(row["kind"] for row in export["declarations"]) == ["job_quotas", "minors"]
    assert [row["file_names"] for row in export["bundle_downloads"]] == [["01-atestado.pdf"]]


def test_only_an_owner_exports_the_profile(client, owner, analyst, worked_card):
    exports = [client.get("/me/export", headers=actor.headers).json() for actor in (owner, analyst)]

    cities = [[row["city"] for row in export["company_profiles"]] for export in exports]
    assert cities == [["Avaré"], []]


def test_account_deletion_leaves_the_log_without_the_name(client, owner, analyst, worked_card):
    client.post("/me/deletion", json={"password": PASSWORD}, headers=analyst.headers)

    downloads = get_resource(client, owner, worked_card, "bundle").json()["downloads"]

    assert [entry["user_name"] for entry in downloads] == [None]


def test_organization_deletion_removes_every_row(client, session, owner, worked_card):
    assert count_rows(session) == [1, 1, 2, 1]
    body = {"legal_name": "Alvorada Higiene Ltda"}

    client.post("/organization/deletion", json=body, headers=owner.headers)

    assert count_rows(session) == [0, 0, 0, 0]
