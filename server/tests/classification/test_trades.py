import pytest

from certame.classification.rule_sectors import infer_rule_sectors
from certame.classification.taxonomy import load_sectors
from certame.classification.trades import build_trade_draft, list_trades


def list_sector_ids(text="", **arguments):
    return [sector.id for sector in build_trade_draft(text, **arguments).sectors]


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("padaria", ["bakery"]),
        ("vendo agua mineral", ["bottled_water"]),
        ("tenho uma loja de tintas", ["paints"]),
        ("MAT. DE LIMPEZA", ["cleaning_products"]),
        ("conserto de geladeira e fogão", ["appliance_repair"]),
        ("carne bovina e suina", ["meat"]),
    ],
)
def test_informal_text_names_its_trade(text, expected_ids):
    assert list_sector_ids(text) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("detetização", "pest_control"),
        ("asougue", "meat"),
        ("ortifruti", "produce"),
        ("imprensora", "printers"),
        ("material de limpesa", "cleaning_products"),
    ],
)
def test_typing_error_is_corrected(text, expected_id):
    assert list_sector_ids(text) == [expected_id]


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("pneus e baterias", ["tires", "vehicle_batteries"]),
        ("pneu bateria oleo", ["tires", "vehicle_batteries", "lubricants"]),
        ("materiais elétricos e hidráulicos", ["electrical_supplies", "plumbing_supplies"]),
        ("material eletrico e tintas", ["electrical_supplies", "paints"]),
        ("ar condicionado, instalação", ["air_conditioners", "hvac_services"]),
        ("venda e manutenção de computadores", ["computers", "computer_repair"]),
    ],
)
def test_list_names_each_of_its_trades(text, expected_ids):
    assert list_sector_ids(text) == expected_ids


def test_shop_name_is_wider_than_one_of_its_products():
    assert list_sector_ids("informatca") == ["computers", "network_equipment", "printers"]
    assert list_sector_ids("notebook") == ["computers"]


def test_ambiguous_word_follows_the_others():
    assert list_sector_ids("luva, seringa") == ["medical_supplies"]


def test_ambiguous_word_alone_is_reported():
    draft = build_trade_draft("luva")

    assert (draft.sectors, draft.unknown_words, draft.keyword) == ((), ("luva",), "luva")


def test_unknown_word_is_reported_and_kept():
    draft = build_trade_draft("Tramontina, panelas")

    assert draft.unknown_words == ("Tramontina",)
    assert draft.words[:2] == ("Tramontina", "utensílios de cozinha")


@pytest.mark.parametrize("negation", ["-recapagem", "exceto recapagem", "não faço recapagem"])
def test_negation_is_excluded_and_not_searched(negation):
    draft = build_trade_draft(f"pneus {negation}")

    assert (draft.excluded_words, draft.unknown_words) == (("recapagem",), ())
    assert draft.keyword == "pneu ou câmara de ar ou protetor de aro ou pneumático"


def test_action_without_a_product_is_reported():
    draft = build_trade_draft("manutenção")

    assert (draft.unknown_words, draft.excluded_words, draft.keyword) == (("manutenção",), (), "")


def test_drafting_a_draft_again_changes_nothing():
    draft = build_trade_draft("oficina mecânica")

    assert build_trade_draft(", ".join(draft.words), draft.cnae_codes) == draft


def test_furniture_seller_gets_reseller_codes_first():
    assert build_trade_draft("móveis").cnae_codes == ("4754701", "4649404", "3101200", "3102100")


def test_dental_supplier_gets_no_medicines_code():
    draft = build_trade_draft("material odontológico, anestésico odontológico, resina")

    assert draft.cnae_codes == ("4645103", "4773300", "3250705")


def test_code_names_its_trade_and_is_kept_first():
    draft = build_trade_draft(cnae_codes=["4530702"])

    assert (draft.sectors[0].id, draft.cnae_codes[0]) == ("tires", "4530702")


def test_code_of_a_typed_trade_adds_no_other_trade():
    assert list_sector_ids("ar-condicionado", cnae_codes=["4753900"]) == ["air_conditioners"]


def test_empty_text_drafts_nothing():
    draft = build_trade_draft(" , !!")

    assert (draft.sectors, draft.cnae_codes, draft.keyword) == ((), (), "")


def test_draft_of_every_trade_fits_in_a_rule():
    draft = build_trade_draft(sector_ids=load_sectors())

    assert (len(draft.cnae_codes), len(draft.keyword) <= 3000) == (80, True)


def test_every_trade_is_found_by_its_name():
    assert [s.id for s in list_trades() if s.id not in list_sector_ids(s.names["pt-BR"])] == []


def test_every_drafted_rule_means_its_trade_alone():
    def infer_drafted_ids(sector):
        draft = build_trade_draft(sector_ids=[sector.id])
        return infer_rule_sectors(draft.cnae_codes, [draft.keyword])

    assert [s.id for s in list_trades() if infer_drafted_ids(s) != {s.id, *s.includes}] == []
