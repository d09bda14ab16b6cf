from certame.classification.synonyms import find_synonyms


def test_word_finds_the_other_names_of_the_same_thing():
    assert find_synonyms("merenda") == ("alimentação escolar", "PNAE")


def test_case_accents_and_plurals_are_ignored():
    assert find_synonyms("CAMINHOES PIPA") == ("carro-pipa",)


def test_misspelling_finds_its_group():
    assert find_synonyms("detetização")[:2] == ("dedetização", "controle de pragas")


def test_misspelling_is_no_synonym():
    assert "detetização" not in find_synonyms("dedetização")


def test_product_of_the_same_trade_is_no_synonym():
    assert find_synonyms("arroz") == ()
