"""Scripts outside the project read these fields, so a response must keep them."""

import pytest

NOTICE_FIELDS = (
    "id portal title object agency uf municipality modality estimated_value published_at "
    "proposal_deadline status attachments fetched_at"
)
FIELDS_BY_SCHEMA = {
    "AlertResponse": "id user_id kind target_id title read created_at",
    "AnnotationResponse": "id notice_id org_id author_id parent_id body page created_at",
    "CatalogItemResponse": "id org_id name description unit cnae",
    "ChatMessageResponse": "id org_id user_id role text cited_notice_ids created_at",
    "DocumentResponse": "id org_id type title file_key mime size_bytes issued_at expires_at",
    "EntitlementResponse": "org_id tier expires_at",
    "MatchResponse": "id org_id notice_id rule_id score reasons state",
    "MemberResponse": "id org_id user_id role invited_email status",
    "NoticeDetail": f"{NOTICE_FIELDS} events challenge_deadline",
    "NoticeEventResponse": "id notice_id type detail at",
    "OpportunityResponse": (
        "id org_id notice_id stage assignee_id bid_value awarded_value required_doc_types "
        "updated_at"
    ),
    "OrganizationResponse": "id legal_name cnpj size created_at",
    "RuleResponse": "id org_id name cnae_codes keywords ufs municipalities min_value active",
    "SearchResult": NOTICE_FIELDS,
    "ShareResponse": "id notice_id org_id from_user to_user message",
    "StageLogResponse": "id opportunity_id from_stage to_stage by_user at",
}


@pytest.mark.parametrize("schema_name", FIELDS_BY_SCHEMA)
def test_response_has_the_fields_of_its_entity(api, schema_name):
    properties = api.openapi()["components"]["schemas"][schema_name]["properties"]

    assert set(FIELDS_BY_SCHEMA[schema_name].split()) - properties.keys() == set()
