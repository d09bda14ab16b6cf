import pytest

from certame.prices.terms import extract_terms
from certame.prices.units import parse_unit


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("UND", "unidade"),
        ("1 - Un.", "unidade"),
        ("COMPRIMIDOS", "comprimido"),
        ("UNIDADE 1.0 COMPRIMIDO", "comprimido"),
        ("Frasco 100,00 ML", "frasco 100 ml"),
        ("Frasco 1.000 ML", "frasco 1 L"),
        ("Tubete 1,80 ML", "tubete 1,8 ml"),
        ("Embalagem 5 KG", "pacote 5 kg"),
        ("CX C/ 100 UNIDADES", "caixa 100 un"),
        ("Frasco ML", "frasco"),
        ("Quilograma", "kg"),
        ("LT", "L"),
        ("RESMA", "500 un"),
        ("Metro Cúbico", "m³"),
        ("M2", "m²"),
        ("Frasco 0 ML", "frasco"),
        ("-", ""),
        (None, ""),
    ],
)
def test_unit_is_normalized(text, expected_label):
    assert parse_unit(text).label == expected_label


@pytest.mark.parametrize(
    ("text", "description", "expected_label"),
    [
        ("CX", "Luva de látex, caixa c/ 100 unidades", "caixa 100 un"),
        ("PCT", "Arroz tipo 1, pacote de 5kg", "pacote 5 kg"),
        ("FR", "Dipirona 500 mg/ml", "frasco"),
        ("Comprimido", "Dipirona, caixa com 30 comprimidos", "comprimido"),
        ("Pacote 1 KG", "Arroz, fardo com 30 kg", "pacote 1 kg"),
    ],
)
def test_container_without_a_size_takes_the_described_one(text, description, expected_label):
    assert parse_unit(text, description).label == expected_label


@pytest.mark.parametrize(
    ("description", "expected_terms"),
    [
        ("CARVEDILOL 12,5MG", ["carvedilol", "12.5", "mg"]),
        ("Carvedilol dosagem: 12.50 mg", ["carvedilol", "12.5", "mg"]),
        ("Lote 1 - Heparina 5.000 UI", ["heparina", "5000", "ui"]),
        ("(ID140715) Luvas de látex", ["luva", "latex"]),
        ("Contratação de empresa para o serviço de poda", ["poda"]),
        ("Papel A4 210x297", ["papel", "a4", "210", "297"]),
    ],
)
def test_description_gives_its_words_and_numbers(description, expected_terms):
    assert extract_terms(description) == expected_terms
