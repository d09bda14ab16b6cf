from decimal import Decimal

import pytest

from certame.proposals.number_words import spell_money, spell_percentage


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("0.01", "um centavo"),
        ("1.00", "um real"),
        ("100.00", "cem reais"),
        ("101.00", "cento e um reais"),
        ("1000.00", "mil reais"),
        ("1001.00", "mil e um reais"),
        ("1100.00", "mil e cem reais"),
        ("1101.00", "mil cento e um reais"),
        ("1000000.00", "um milhão de reais"),
        ("1000000.01", "um milhão de reais e um centavo"),
        ("1500000.00", "um milhão e quinhentos mil reais"),
        ("2000100.50", "dois milhões e cem reais e cinquenta centavos"),
        ("0", "zero real"),
        ("0.99", "noventa e nove centavos"),
        ("1899.98", "mil oitocentos e noventa e nove reais e noventa e oito centavos"),
        ("21016", "vinte e um mil e dezesseis reais"),
        ("100100", "cem mil e cem reais"),
        ("1001000", "um milhão e mil reais"),
        ("1234000", "um milhão duzentos e trinta e quatro mil reais"),
        ("3020000000", "três bilhões e vinte milhões de reais"),
        ("1000000000000", "um trilhão de reais"),
    ],
)
def test_amount_is_spelled(amount, expected):
    assert spell_money(Decimal(amount)) == expected


@pytest.mark.parametrize(
    ("percentage", "expected"),
    [
        ("0", "zero por cento"),
        ("10.00", "dez por cento"),
        ("12.5", "doze inteiros e cinco décimos por cento"),
        ("1.01", "um inteiro e um centésimo por cento"),
        ("0.75", "setenta e cinco centésimos por cento"),
        ("3.0012", "três inteiros e doze décimos de milésimo por cento"),
    ],
)
def test_percentage_is_spelled(percentage, expected):
    assert spell_percentage(Decimal(percentage)) == expected
