from certame.classification.suggestions import suggest_cnae_codes, suggest_keywords


def test_codes_are_suggested_from_a_keyword():
    assert suggest_cnae_codes(["pneus"]) == ["4530705", "4530702", "2211100"]


def test_main_code_of_each_sector_comes_first():
    codes = suggest_cnae_codes(["pneu", "dedetização", "desratização"])

    assert codes[:2] == ["8122200", "4530705"]


def test_ambiguous_keyword_suggests_no_other_trade():
    codes = suggest_cnae_codes(["limpeza", "material de limpeza"])

    assert codes == ["4649408", "4789005", "4649409", "2061400"]


def test_reseller_codes_precede_the_maker_code():
    assert suggest_cnae_codes(["reagente"]) == ["4645101", "4684299", "4664800", "2123800"]


def test_goods_that_describe_a_service_suggest_no_seller():
    codes = suggest_cnae_codes(["transporte escolar", "fretamento", "ônibus"])

    assert codes == ["4924800", "4929901", "4929902", "4929903"]


def test_unknown_keyword_suggests_no_code():
    assert suggest_cnae_codes(["xyzzy", "", "de"]) == []


def test_keywords_are_suggested_with_their_accents():
    assert suggest_keywords(["4530705"]) == ["pneu", "câmara de ar", "protetor de aro"]


def test_code_that_is_only_secondary_suggests_keywords_too():
    assert "licenciamento ambiental" in suggest_keywords(["7490103"])


def test_code_outside_the_taxonomy_suggests_no_keyword():
    assert suggest_keywords(["9900800"]) == []
