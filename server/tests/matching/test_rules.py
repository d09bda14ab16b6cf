from concurrent.futures import ThreadPoolExecutor

import pytest

from certame.matching import rules
from tests.factories import create_rule, grant_premium
from tests.responses import get_error


def test_omitted_fields_have_defaults(post_rule):
    response = post_rule(ufs=["SP"])

    assert response.status_code == 201
    expected = {
        "name": "SP",
        "cnae_codes": [],
        "keywords": [],
        "ufs": ["SP"],
        "municipalities": [],
        "min_value": None,
        "is_region_required": False,
        "active": True,
    }
    assert {field: response.json()[field] for field in expected} == expected


def test_values_are_cleaned_as_typed(post_rule):
    rule = post_rule(
        cnae_codes=["4649-4/08", "4649408"],
        keywords=[" pneus ", "Pneu", "", "câmara  de ar"],
        ufs=["sp", "SP"],
        municipalities=["botucatu", "Bom Jesus/PI", "3507506"],
    ).json()

    assert rule["name"] == "Pneus"
    assert rule["cnae_codes"] == ["4649408"]
    assert rule["keywords"] == ["pneus", "câmara de ar"]
    assert rule["ufs"] == ["SP"]
    assert rule["municipality_details"] == [
        {"code": "3507506", "name": "Botucatu", "uf": "SP"},
        {"code": "2201903", "name": "Bom Jesus", "uf": "PI"},
    ]


def test_thirty_keywords_are_accepted(post_rule):
    assert post_rule(keywords=[f"item{number}" for number in range(30)]).status_code == 201


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"keywords": [f"item{number}" for number in range(31)]}, "too_many_keywords"),
        ({"keywords": ["pneu\x00"]}, "invalid_request"),
        ({"keywords": ["de para"]}, "keyword_empty"),
        ({"keywords": ["a" * 2000, "b" * 2000]}, "keywords_too_long"),
        ({"keywords": ["a" * 3001]}, "keywords_too_long"),
        ({"cnae_codes": ["4649408"] * 101}, "too_many_cnae_codes"),
        ({"cnae_codes": ["464940"]}, "invalid_request"),
        ({"ufs": ["XX"]}, "invalid_request"),
        ({"municipalities": ["Bom Jesus"]}, "invalid_request"),
        ({"min_value": "-1"}, "invalid_request"),
        ({"min_value": "2", "max_value": "1"}, "rule_value_range_invalid"),
    ],
)
def test_invalid_rule_is_rejected(post_rule, body, code):
    response = post_rule(**body)

    assert get_error(response) == (422, code)


def test_query_operators_in_a_keyword_are_plain_text(add_notice, post_rule, fetch_scores):
    add_notice(id="a")

    post_rule(keywords=["limpeza' & !(:*"])

    assert fetch_scores() == {"a": 100}


def test_second_rule_needs_premium(post_rule):
    post_rule(ufs=["SP"])

    response = post_rule(ufs=["MG"])

    assert get_error(response) == (402, "rule_limit_reached")


def test_concurrent_requests_cannot_pass_the_free_limit(concurrent_client, post_rule):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda uf: post_rule(ufs=[uf]), ["SP", "MG", "PR"])

    assert sorted(response.status_code for response in responses) == [201, 402, 402]


def test_premium_rule_count_is_limited(session, owner, post_rule, monkeypatch):
    monkeypatch.setattr(rules, "MAX_RULE_COUNT", 2)
    grant_premium(session, owner.org_id)

    assert [post_rule(ufs=["SP"]).status_code for _ in range(3)] == [201, 201, 409]


def test_editing_a_rule_replaces_its_matches(client, owner, add_notice, post_rule, fetch_scores):
    add_notice(id="brooms", object="Vassouras")
    add_notice(id="buckets", object="Baldes")
    rule = post_rule(keywords=["vassoura"]).json()

    client.put(f"/rules/{rule['id']}", json=rule | {"keywords": ["balde"]}, headers=owner.headers)

    assert fetch_scores() == {"buckets": 100}


def test_editing_one_of_two_rules_replaces_only_its_matches(
    client, session, owner, add_notice, post_rule, fetch_scores
):
    grant_premium(session, owner.org_id)
    for name in ("rodo", "rodo e balde", "balde", "vassoura"):
        add_notice(id=name, object=name)
    post_rule(keywords=["rodo", "pano"])
    rule = post_rule(keywords=["balde"]).json()

    client.put(f"/rules/{rule['id']}", json={"keywords": ["vassoura"]}, headers=owner.headers)

    assert fetch_scores() == {"rodo": 81, "rodo e balde": 81, "vassoura": 100}


def test_deleting_a_rule_keeps_the_matches_of_other_rules(
    client, session, owner, add_notice, post_rule, fetch_scores
):
    grant_premium(session, owner.org_id)
    add_notice(id="shared")
    add_notice(id="own", cnae_codes=[])
    post_rule(cnae_codes=["4649408"])
    rule = post_rule(keywords=["limpeza"]).json()

    client.delete(f"/rules/{rule['id']}", headers=owner.headers)

    assert fetch_scores() == {"shared": 63}


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_rule_of_another_organization_is_not_found(client, session, owner, other_owner, method):
    rule = create_rule(session, other_owner.org_id)

    response = client.request(method, f"/rules/{rule.id}", json={}, headers=owner.headers)

    assert response.status_code == 404


def test_edit_from_a_stale_screen_keeps_the_first_edit(client, owner, post_rule):
    path = f"/rules/{post_rule(keywords=['pneu']).json()['id']}"
    client.patch(path, json={"min_value": "5000"}, headers=owner.headers)
    edit = {"ufs": ["SP"], "previous": {"ufs": []}}

    rule = client.patch(path, json=edit, headers=owner.headers).json()

    assert (rule["keywords"], rule["min_value"], rule["ufs"]) == (["pneu"], "5000", ["SP"])


def test_two_edits_of_the_keywords_conflict(client, owner, post_rule):
    path = f"/rules/{post_rule(keywords=['pneu']).json()['id']}"
    client.patch(path, json={"keywords": ["pneu ou aro"]}, headers=owner.headers)
    edit = {"keywords": ["pneu ou roda"], "previous": {"keywords": ["pneu"]}}

    response = client.patch(path, json=edit, headers=owner.headers)

    assert get_error(response) == (409, "edit_conflict")
