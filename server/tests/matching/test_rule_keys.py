import pytest
from sqlalchemy import select

from certame.matching.models import MonitoringRule
from certame.matching.rule_keys import build_shared_key_condition, index_outdated_rules
from tests.factories import create_rule


@pytest.fixture
def count_selected_rules(session, add_tender):
    add_tender("a", "Aquisição de materiais diversos", ["Pneu 175/70 R13", "Toner Zentrax"])

    def count_selected_rules():
        condition = build_shared_key_condition(["a"])
        return len(session.scalars(select(MonitoringRule.id).where(condition)).all())

    return count_selected_rules


@pytest.mark.parametrize(
    "rule",
    [
        {},
        {"keywords": ["materiais diversos"]},
        {"keywords": ["pneu"]},
        {"keywords": ["zentrax"]},
        {"cnae_codes": ["4530705"]},
        {"search": {"q": "toner"}},
        {"search": {"q": "-merenda"}},
        {"search": {"uf": ["SP"]}},
    ],
    ids=str,
)
def test_rule_that_can_match_is_selected(post_rule, count_selected_rules, rule):
    post_rule(**rule).raise_for_status()

    assert count_selected_rules() == 1


@pytest.mark.parametrize(
    "rule",
    [{"keywords": ["dedetização"]}, {"cnae_codes": ["8122200"]}, {"search": {"q": "merenda"}}],
    ids=str,
)
def test_rule_of_another_trade_is_not_selected(post_rule, count_selected_rules, rule):
    post_rule(**rule).raise_for_status()

    assert count_selected_rules() == 0


def test_edit_replaces_the_keys(client, owner, post_rule, count_selected_rules):
    path = f"/rules/{post_rule(keywords=['pneu']).json()['id']}"

    client.patch(path, json={"keywords": ["dedetização"]}, headers=owner.headers)

    assert count_selected_rules() == 0


def test_rule_is_selected_until_it_is_indexed(session, owner, count_selected_rules):
    create_rule(session, owner.org_id, keywords=["dedetização"], key_version="earlier")
    assert count_selected_rules() == 1

    index_outdated_rules(session)

    assert count_selected_rules() == 0
