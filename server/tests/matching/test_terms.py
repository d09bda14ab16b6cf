from datetime import timedelta
from decimal import Decimal

import pytest

from certame.classification.classifier import classify_notice
from certame.core.clock import get_now
from certame.notices.models import NoticeStatus, SmallBusinessBenefit
from tests.factories import create_catalog_item, create_rule, grant_premium

CLEANING = ["4649408"]
MEDICINES = ["4644301"]
SECONDARY_CLEANING = {"cnae_codes": ["4645101"], "secondary_cnae_codes": CLEANING}


def test_code_alone_enters_the_feed(add_notice, score_rule):
    add_notice(id="cleaning")
    add_notice(id="food", cnae_codes=["4639701"])

    assert score_rule(cnae_codes=CLEANING) == {"cleaning": 63}


def test_keyword_share_counts_the_object_and_the_items(add_notice, score_rule):
    add_notice(id="a", object="MATERIAIS DE LIMPEZA", item_descriptions=["Papéis higiênicos"])
    keywords = ["material de limpeza", "papel higienico", "vassoura", "rodo"]

    assert score_rule(cnae_codes=CLEANING, keywords=keywords) == {"a": 81}


def test_alternatives_are_one_keyword(add_notice, score_rule):
    add_notice(id="a", object="Aquisição de laptops")

    assert score_rule(keywords=["notebook ou laptop"]) == {"a": 100}


def test_keyword_is_not_found_in_the_agency_name(add_notice, score_rule):
    add_notice(object="Aquisição de pneus", agency="Companhia de Limpeza Urbana")

    assert score_rule(keywords=["limpeza"]) == {}


def test_keyword_is_the_cnae_hit_only_when_the_notice_has_no_codes(add_notice, score_rule):
    add_notice(id="unclassified", cnae_codes=[])
    add_notice(id="other_activity", cnae_codes=["8121400"])

    assert score_rule(cnae_codes=CLEANING, keywords=["limpeza", "rodo"]) == {"unclassified": 81}


def test_secondary_code_counts_when_a_keyword_agrees(add_notice, score_rule):
    sectors = classify_notice("Seringas e agulhas").sectors
    add_notice(id="agrees", object="Seringas", sectors=sectors, **SECONDARY_CLEANING)
    add_notice(id="differs", object="Pneus", **SECONDARY_CLEANING)

    assert score_rule(cnae_codes=CLEANING, keywords=["seringa", "rodo"]) == {"agrees": 81}


def test_secondary_code_counts_when_a_catalog_item_agrees(session, owner, add_notice, score_rule):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Luva de procedimento")
    add_notice(id="agrees", object="Luvas de procedimento", secondary_cnae_codes=MEDICINES)
    add_notice(id="differs", object="Pneus", secondary_cnae_codes=MEDICINES)

    assert score_rule(cnae_codes=MEDICINES) == {"agrees": 70}


def test_shared_code_alone_matches_its_own_trade(add_notice, score_rule):
    object_text = "Aquisição de equipamentos de informática"
    add_notice(id="a", object=object_text, **vars(classify_notice(object_text)))

    assert score_rule(cnae_codes=["4751201"]) == {"a": 63}


def test_region_is_a_score_term_by_default(add_notice, score_rule):
    add_notice(id="inside")
    add_notice(id="outside", uf="BA", municipality_code="2927408")

    assert score_rule(cnae_codes=CLEANING, ufs=["SP"]) == {"inside": 63, "outside": 50}


def test_required_region_is_the_union_of_states_and_municipalities(add_notice, score_rule):
    add_notice(id="botucatu")
    add_notice(id="salvador", uf="BA", municipality_code="2927408")
    add_notice(id="ilheus", uf="BA", municipality_code="2913606")

    scores = score_rule(ufs=["SP"], municipalities=["2927408"], is_region_required=True)

    assert scores == {"botucatu": 63, "salvador": 63}


def test_unknown_value_passes_the_value_range(add_notice, score_rule):
    for value in (999, 1000, 5000, 5001):
        add_notice(id=str(value), estimated_value=Decimal(value))
    add_notice(id="unknown", estimated_value=None)

    assert score_rule(min_value=1000, max_value=5000).keys() == {"1000", "5000", "unknown"}


def test_excluded_keyword_removes_a_notice(add_notice, score_rule):
    add_notice(id="goods")
    add_notice(id="service", object="Limpeza com fornecimento de mão-de-obra")

    assert score_rule(keywords=["limpeza"], excluded_keywords=["mão de obra"]) == {"goods": 100}


@pytest.mark.parametrize(
    ("rule_values", "notice_values"),
    [
        ({"modality_codes": [8]}, {"modality_code": 8}),
        ({"portals": ["BLL"]}, {"portal": "BLL"}),
        (
            {"is_small_business_only": True},
            {"small_business_benefit": SmallBusinessBenefit.PARTIAL},
        ),
        ({"is_price_registration_only": True}, {"is_price_registration": True}),
    ],
)
def test_filter_of_a_saved_search_applies(add_notice, score_rule, rule_values, notice_values):
    add_notice(id="passes", **notice_values)
    add_notice(id="fails")

    assert score_rule(**rule_values) == {"passes": 63}


def test_only_notices_that_take_proposals_are_matched(add_notice, score_rule):
    for status in NoticeStatus:
        add_notice(id=status.value, status=status)
    add_notice(id="expired", proposal_deadline=get_now() - timedelta(minutes=1))
    add_notice(id="no_deadline", proposal_deadline=None)

    assert score_rule(cnae_codes=CLEANING).keys() == {"open", "challenged", "no_deadline"}


def test_inactive_rule_matches_nothing(add_notice, score_rule):
    add_notice()

    assert score_rule(cnae_codes=CLEANING, active=False) == {}


def test_premium_score_includes_the_catalog(session, owner, add_notice, score_rule):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Papel toalha")
    add_notice(id="product", object="Papel toalha")
    add_notice(id="trade", object="Vassouras")
    add_notice(id="none", object="Pneus")

    assert score_rule(cnae_codes=CLEANING) == {"product": 70, "trade": 68, "none": 50}


def test_free_tier_ignores_the_catalog(session, owner, add_notice, score_rule):
    create_catalog_item(session, owner.org_id, name="Papel toalha")
    add_notice(id="a", object="Papel toalha")

    assert score_rule(cnae_codes=CLEANING) == {"a": 63}


def test_empty_catalog_scales_the_rule_terms(session, owner, add_notice, score_rule):
    grant_premium(session, owner.org_id)
    add_notice(id="a")

    assert score_rule(cnae_codes=CLEANING) == {"a": 63}


def test_unavailable_ai_scales_the_rule_terms(services, session, owner, add_notice, score_rule):
    services.ai.is_available = False
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Papel toalha")
    add_notice(id="a", object="Papel toalha")

    assert score_rule(cnae_codes=CLEANING) == {"a": 63}


def test_match_comes_from_the_best_rule(session, owner, add_notice, score_rule, fetch_feed):
    grant_premium(session, owner.org_id)
    best_rule = create_rule(session, owner.org_id, keywords=["limpeza"])
    add_notice(id="a")

    assert score_rule(cnae_codes=CLEANING) == {"a": 100}
    assert [match["rule_id"] for match in fetch_feed()] == [str(best_rule.id)]
