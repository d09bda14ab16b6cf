from certame.classification.suggestions import suggest_cnae_codes, suggest_keywords


def test_codes_are_suggested_from_a_keyword():
    assert suggest_cnae_codes(["pneus"]) == ["4530705", "4530702", "2211100", "4530703"]


def test_main_code_of_each_sector_comes_first():
    codes = suggest_cnae_codes(["pneu", "dedetização", "desratização"])

    assert codes[:2] == ["8122200", "4530705"]


def test_unknown_keyword_suggests_no_code():
    assert suggest_cnae_codes(["xyzzy", "", "de"]) == []


def test_keywords_are_suggested_with_their_accents():
    assert suggest_keywords(["4530705"]) == ["pneu", "câmara de ar", "protetor de aro"]


def test_code_that_is_only_secondary_suggests_keywords_too():
    assert "licenciamento ambiental" in suggest_keywords(["7490103"])


def test_code_outside_the_taxonomy_suggests_no_keyword():
    assert suggest_keywords(["9900800"]) == []
