import pytest

from certame.summaries.facts import extract_facts
from tests.summaries.extraction import extract_values


def add_margins(*bodies):
    return [
        f"PREFEITURA DE RIO CLARO\nPregão 7/2026\n{body}\nPágina {number} de 12"
        for number, body in enumerate(bodies, start=9)
    ]


@pytest.mark.parametrize(
    ("text", "is_required"),
    [
        ("Exige amostra? ( ) Sim (X) Não", False),
        ("Exige amostra? (X) Sim ( ) Não", True),
        ("Amostra: Sim ( ) Não (X)", False),
        ("Amostra: Sim (X) Não ( )", True),
        ("Amostra\n☐ Será exigida amostra.\n☒ Não será exigida amostra.", False),
        ("Amostra\n☒ Será exigida amostra.\n☐ Não será exigida amostra.", True),
    ],
)
def test_checked_option_is_read(text, is_required):
    assert extract_values(text) == {"requires_sample": is_required}


def test_form_without_a_checked_option_gives_no_fact():
    assert extract_values("Será exigida amostra? ( ) Sim ( ) Não") == {}


def test_answer_takes_its_subject_from_the_heading():
    values = extract_values(
        "9. DA QUALIFICAÇÃO TÉCNICA\n9.1. Não se aplica.\n10. DO PAGAMENTO\n10.1. Em até 25 dias."
    )

    assert values == {"requires_attestation": False, "payment_days": 25}


def test_negative_sentence_under_a_heading_is_not_an_answer():
    assert extract_values("8. DAS AMOSTRAS\n8.1. Não serão aceitas fotografias.") == {}


def test_table_row_does_not_take_the_value_of_the_next_row():
    values = extract_values("VALIDADE DA PROPOSTA:\nPRAZO DE ENTREGA: IMEDIATO\nPAGAMENTO: 14 DIAS")

    assert values == {"payment_days": 14}


def test_table_with_a_row_of_labels_gives_no_fact():
    assert extract_values("Vistoria? Amostra?\nSIM NÃO") == {}


def test_negation_at_the_end_of_a_line_stays_in_its_sentence():
    assert extract_values("AMOSTRA: NÃO\nSERÁ EXIGIDA AMOSTRA.") == {"requires_sample": False}


def test_sentence_is_read_across_a_page_break():
    pages = add_margins("1. Objeto.", "2. O pagamento será feito em", "até 18 dias.\n3. Foro.")

    fact = extract_facts(pages)["payment_days"]

    assert fact.passage == "2. O pagamento será feito em até 18 dias."
    assert fact.page_indexes == [1, 2]


def test_fact_after_a_page_break_refers_to_the_second_page():
    pages = add_margins("1. Objeto.", "2. Aceita a nota,", "o pagamento será feito em 18 dias.")

    assert extract_facts(pages)["payment_days"].page_indexes == [2]


@pytest.mark.parametrize(
    "text",
    [
        "Opagamento seráefetuado ematé 20dias.",
        "O paga-\nmento será efetuado em 2O (vinte) dias.",
        "O(s) pagamento(s) será(ão) efetuado(s) em 20 (vinte dias).",
        "O pagamento ser´a efetuado em 20 vinte dias.",
    ],
)
def test_damaged_text_is_read(text):
    assert extract_values(text) == {"payment_days": 20}
