import pytest

from tests.responses import get_error

NEAR_BELO_HORIZONTE = {
    "keywords": ["limpeza"],
    "origin_municipality": "Belo Horizonte/MG",
    "radius_km": 60,
}


@pytest.fixture(autouse=True)
def _add_notices(add_notice):
    add_notice(id="betim", uf="MG", municipality_code="3106705")
    add_notice(id="uberaba", uf="MG", municipality_code="3170107")
    add_notice(id="botucatu", uf="SP", municipality_code="3507506")


def test_required_radius_leaves_out_farther_tenders(post_rule, fetch_scores):
    post_rule(**NEAR_BELO_HORIZONTE, is_region_required=True)

    assert fetch_scores() == {"betim": 100}


def test_optional_radius_is_the_region_term(post_rule, fetch_scores):
    post_rule(**NEAR_BELO_HORIZONTE)

    assert fetch_scores() == {"betim": 100, "uberaba": 88, "botucatu": 88}


def test_radius_adds_to_the_states(post_rule, fetch_scores):
    post_rule(**NEAR_BELO_HORIZONTE, ufs=["SP"], is_region_required=True)

    assert fetch_scores() == {"betim": 100, "botucatu": 100}


def test_rule_names_its_origin(post_rule):
    rule = post_rule(**NEAR_BELO_HORIZONTE).json()

    assert rule["origin_details"] == {"code": "3106200", "name": "Belo Horizonte", "uf": "MG"}


@pytest.mark.parametrize("fields", [{"radius_km": 60}, {"origin_municipality": "3106200"}])
def test_radius_and_origin_need_each_other(post_rule, fields):
    assert get_error(post_rule(**fields)) == (422, "rule_distance_incomplete")


def test_replacement_that_omits_the_radius_keeps_it(client, owner, post_rule):
    path = f"/rules/{post_rule(**NEAR_BELO_HORIZONTE).json()['id']}"

    rule = client.put(path, json={"keywords": ["pão"]}, headers=owner.headers).json()

    assert (rule["origin_municipality"], rule["radius_km"]) == ("3106200", 60)
