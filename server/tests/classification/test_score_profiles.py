from benchmarks.score_profiles import build_rule_terms


def test_profile_without_codes_is_drafted():
    terms = build_rule_terms({"cnae_codes": [], "keywords": ["pneus"]})

    assert terms == {
        "cnae_codes": ["4530705", "4530702", "2211100"],
        "keywords": ["pneu ou câmara de ar ou protetor de aro ou pneumático"],
        "excluded_keywords": [],
    }


def test_profile_with_codes_is_kept_as_written():
    profile = {"cnae_codes": ["4530705"], "keywords": ["pneus"]}

    assert build_rule_terms(profile) == profile
