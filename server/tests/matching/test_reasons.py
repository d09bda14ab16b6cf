import pytest

from certame.accounts.models import Language, User
from certame.classification.classifier import classify_notice
from tests.factories import create_catalog_item, grant_premium


@pytest.fixture
def notice(session, owner, add_notice, post_rule):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Papel toalha")
    classification = vars(classify_notice("Aquisição de materiais de limpeza"))
    notice = add_notice(item_descriptions=["Vassoura", "Papel toalha"], **classification)
    post_rule(
        name="Limpeza",
        cnae_codes=["4649408"],
        keywords=["saneante ou material de limpeza", "rodo"],
        ufs=["MG"],
    )
    return notice


def test_reasons_name_the_evidence(notice, fetch_feed):
    [match] = fetch_feed()

    assert match["reasons"] == [
        "Seu CNAE 4649-4/08, inferido do texto: Material de limpeza e higiene",
        "O texto cita “material de limpeza” (1 de 2)",
        "Do seu catálogo: Papel toalha",
        "Fora da sua região",
    ]


def test_reason_line_summarizes_the_evidence(notice, fetch_feed):
    [match] = fetch_feed()

    assert match["reason_line"] == (
        "Seu CNAE · fora da sua região · “material de limpeza” · 1 item do catálogo"
    )


def test_reasons_follow_the_language_of_the_reader(session, owner, notice, fetch_feed):
    session.get(User, owner.user_id).language = Language.ENGLISH

    assert fetch_feed()[0]["reasons"][2:] == [
        "From your catalog: Papel toalha",
        "Outside your region",
    ]


def test_rule_with_only_filters_has_a_reason(add_notice, post_rule, fetch_feed):
    add_notice()
    post_rule(modality_codes=[6])

    assert fetch_feed()[0]["reasons"] == ["Sua regra aceita qualquer atividade"]


def test_notice_match_has_the_four_parts(client, owner, notice):
    match = client.get(f"/notices/{notice.id}/match", headers=owner.headers).json()

    assert (match["score"], match["rule_name"]) == (75, "Limpeza")
    assert [(part["term"], part["points"], part["max_points"]) for part in match["parts"]] == [
        ("cnae", 40, 40),
        ("keywords", 15, 30),
        ("region", 0, 10),
        ("catalog", 20, 20),
    ]


def test_parts_are_scaled_on_the_free_tier(client, owner, add_notice, post_rule):
    notice = add_notice()
    post_rule(keywords=["limpeza"])

    match = client.get(f"/notices/{notice.id}/match", headers=owner.headers).json()

    assert [part["max_points"] for part in match["parts"]] == [50, 37.5, 12.5, 0]


def test_notice_match_lists_the_items_of_the_rules_trade(client, owner, notice, run_matching):
    run_matching()

    match = client.get(f"/notices/{notice.id}/match", headers=owner.headers).json()

    assert match["notice_item_numbers"] == [1, 2]


def test_notice_match_is_null_for_another_organization(client, other_owner, notice):
    assert client.get(f"/notices/{notice.id}/match", headers=other_owner.headers).json() is None
