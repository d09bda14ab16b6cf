import pytest

from certame.board.models import MoveConflict, Stage
from certame.chat.consent import set_consent
from certame.market.jobs import update_parties
from certame.organizations.models import Role
from tests.alerts.factories import store_alerts
from tests.award_factories import create_award
from tests.factories import (
    create_actor,
    create_catalog_item,
    create_match,
    create_rule,
    grant_premium,
    save_row,
)
from tests.notice_factories import create_notice
from tests.proposals.api_calls import prepare_bid_files
from tests.vault.uploads import upload_document


@pytest.fixture
def create_rows(client, session, settings, services):
    """Return a function that gives an Owner one row of each kind, and returns ids by field name."""
    url = f"{settings.pncp_base_url}/edital"
    attachment = {"id": "1", "title": "Edital", "type": None, "url": url, "published_at": None}
    notice_id = create_notice(session, ["Papel toalha"], attachments=[attachment]).id
    create_award(session)
    update_parties(services.session_factory)

    def create_rows(actor):
        def post_row(path, **body):
            return client.post(path, json=body, headers=actor.headers).json()["id"]

        org_id = actor.org_id
        grant_premium(session, org_id)
        set_consent(session, actor.user_id, is_granted=True)
        store_alerts(session, org_id)
        teammate_id = str(create_actor(session, settings, org_id=org_id, role=Role.ANALYST).user_id)
        item_id = str(create_catalog_item(session, org_id).id)
        match_id = str(create_match(session, org_id, notice_id).id)
        document = upload_document(client, actor).json()
        document_id = document["id"]
        annotation_id = post_row(f"/notices/{notice_id}/annotations", body="Nota")
        opportunity_id = post_row("/opportunities", notice_id=notice_id)
        lines_path = f"/opportunities/{opportunity_id}/checklist/lines"
        checklist = client.post(lines_path, json={"name": "Carta"}, headers=actor.headers).json()
        prepare_bid_files(client, actor, opportunity_id, document_id)
        conflict = MoveConflict(
            opportunity_id=opportunity_id, user_id=actor.user_id, winning_stage=Stage.MONITORING
        )
        return {
            "notice_id": notice_id,
            "attachment_id": "1",
            "alert_id": client.get("/alerts", headers=actor.headers).json()["items"][0]["id"],
            "annotation_id": annotation_id,
            "assignee_id": teammate_id,
            "card_id": post_row("/manual-cards", title="Cotação de pneus", agency="SESC"),
            "catalog_item_id": item_id,
            "catalog_item_ids": [item_id],
            "conflict_id": str(save_row(session, conflict).id),
            "document_id": document_id,
            "document_ids": [document_id],
            "item_id": item_id,
            "item_number": 1,
            "line_id": next(line["id"] for line in checklist["lines"] if line["name"]),
            "match_id": match_id,
            "member_id": post_row("/members", email="convite@example.com", role="viewer"),
            "opportunity_id": opportunity_id,
            "org_id": str(org_id),
            "org_ids": [str(org_id)],
            "parent_id": annotation_id,
            "rule_id": str(create_rule(session, org_id).id),
            "task_id": post_row(f"/opportunities/{opportunity_id}/tasks", title="Cotar"),
            "to_users": [teammate_id],
            "version_id": document["version_id"],
        }

    return create_rows
