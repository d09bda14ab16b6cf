from certame.classification.rule_sectors import has_agreeing_keyword, infer_rule_sectors

MEDICAL_WHOLESALER = "4645101"
PARTS_RETAILER = "4530703"
APPLIANCE_RETAILER = "4753900"
GROCERY_STORE = "4712100"


def test_code_without_keywords_means_its_own_trade():
    assert infer_rule_sectors([MEDICAL_WHOLESALER], []) == {"medical_supplies", "implants"}


def test_keyword_of_another_trade_explains_the_code():
    assert infer_rule_sectors([MEDICAL_WHOLESALER], ["reagente"]) == {"laboratory_supplies"}


def test_keyword_chooses_among_the_unrelated_trades_of_a_code():
    assert infer_rule_sectors([APPLIANCE_RETAILER], ["ar-condicionado"]) == {"air_conditioners"}


def test_keyword_keeps_the_related_trades_of_a_code():
    assert "printers" in infer_rule_sectors(["4751201"], ["notebook"])


def test_ambiguous_keyword_is_ignored_beside_a_clear_one():
    assert infer_rule_sectors([], ["seringa", "luva"]) == {"medical_supplies"}


def test_each_alternative_of_a_keyword_names_its_sector():
    assert infer_rule_sectors([], ['seguro ou "papel A4"']) == {"insurance", "stationery"}


def test_excluded_word_names_no_sector():
    assert infer_rule_sectors([], ["-pneu toner"]) == {"computer_supplies"}


def test_found_keyword_of_another_trade_does_not_agree():
    assert not has_agreeing_keyword(["frota"], [PARTS_RETAILER], ["tires"])


def test_found_generic_keyword_does_not_agree():
    assert not has_agreeing_keyword(["mão de obra"], [PARTS_RETAILER], ["tires"])


def test_found_keyword_unknown_to_the_taxonomy_agrees():
    assert has_agreeing_keyword(["Pirelli"], [PARTS_RETAILER], ["tires"])


def test_general_store_includes_its_specialties():
    assert "produce" in infer_rule_sectors([GROCERY_STORE], ["gêneros alimentícios"])


def test_specialist_with_the_general_code_keeps_its_specialty():
    assert infer_rule_sectors([GROCERY_STORE], ["carne"]) == {"meat"}


def test_found_fragment_of_a_phrase_does_not_agree():
    assert not has_agreeing_keyword(["rede"], [PARTS_RETAILER], ["tires"])


def test_any_found_keyword_agrees_with_guessed_codes():
    assert has_agreeing_keyword(["frota"], [PARTS_RETAILER], [])


def test_found_certain_keyword_does_not_agree_in_the_own_trade_of_the_code():
    assert not has_agreeing_keyword(["reagente"], [MEDICAL_WHOLESALER], ["medical_supplies"])


def test_found_ambiguous_keyword_agrees_in_the_own_trade_of_the_code():
    assert has_agreeing_keyword(["luva"], [MEDICAL_WHOLESALER], ["medical_supplies"])
