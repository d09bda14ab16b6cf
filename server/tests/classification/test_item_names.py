import pytest

from certame.classification.item_names import extract_item_name


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("Pneu 175/70 R14, construção radial", "Pneu"),
        ("PNEU NOVO CONSTRUÇÃO RADIAL ARO 14", "PNEU NOVO"),
        ("Material de construção em geral", "Material de construção em geral"),
        ("Uva tipo de mesa", "Uva"),
        ("Cadeira Escritório material estrutura: aço, cor: preta", "Cadeira Escritório"),
        ("Papel A4 - resma com 500 folhas", "Papel A4"),
        ("Detergente neutro.\nFrasco de 500 ml", "Detergente neutro"),
    ],
)
def test_name_ends_where_the_specification_starts(description, expected_name):
    assert extract_item_name(description) == expected_name


@pytest.mark.parametrize(
    "prefix",
    ["LOTE 4 - ", "(L3) 6510.116773-", "[COTA RESERVADA] ", "<p><b>", "Item nº 2: ", "BR0267 "],
)
def test_name_starts_after_codes_and_labels(prefix):
    assert extract_item_name(f"{prefix}Caneta azul, ponta fina") == "Caneta azul"


@pytest.mark.parametrize(
    "description", ["LIXEIRALixeira inox, 12 litros", "Lixeira - Lixeira inox, 12 litros"]
)
def test_title_that_the_description_repeats_is_read_once(description):
    assert extract_item_name(description) == "Lixeira inox"


@pytest.mark.parametrize("description", ["", "12345", "- " * 5000, "(" * 5000])
def test_description_without_words_has_no_name(description):
    assert extract_item_name(description) == ""
