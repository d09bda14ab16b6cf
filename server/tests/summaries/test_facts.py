import pytest

from certame.summaries.facts import extract_facts


def extract_values(*page_texts):
    return {field: fact.value for field, fact in extract_facts(page_texts).items()}


@pytest.mark.parametrize(
    ("text", "field", "expected_days"),
    [
        ("Validade da proposta: 90 (noventa) dias.", "proposal_validity_days", 90),
        ("As propostas serão válidas por cento e vinte dias.", "proposal_validity_days", 120),
        ("Os bens deverão ser entregues em até\n15(quinze) dias.", "delivery_days", 15),
        ("O pagamento ocorrerá até o 30º dia após o aceite.", "payment_days", 30),
        ("Cabe impugnar até o segundo dia útil anterior à sessão.", "challenge_business_days", 2),
    ],
)
def test_term_is_read(text, field, expected_days):
    assert extract_values(text) == {field: expected_days}


@pytest.mark.parametrize(
    ("text", "field", "is_required"),
    [
        ("b) Certidão(ões) negativa(s) de falência;", "requires_bankruptcy_certificate", True),
        ("Será exigida a garantia da contratação.", "requires_contract_guarantee", True),
        ("Não haverá exigência da garantia da contratação.", "requires_contract_guarantee", False),
        ("A visita técnica é facultativa.", "requires_site_visit", False),
        ("Exige amostra? ( ) Sim (X) Não", "requires_sample", False),
        ("Exige amostra? (X) Sim ( ) Não", "requires_sample", True),
        ("9. DA QUALIFICAÇÃO TÉCNICA\n9.1. Não se aplica.", "requires_attestation", False),
    ],
)
def test_demand_is_read(text, field, is_required):
    assert extract_values(text) == {field: is_required}


@pytest.mark.parametrize(
    "text",
    [
        "O pagamento da multa será efetuado em 5 (cinco) dias.",
        "O pagamento será efetuado até o 10º dia do mês seguinte.",
        "O prazo de entrega é de 48 horas, e a conferência leva 5 dias.",
        "Caso o termo de referência exija amostra, o licitante deverá apresentar a amostra.",
        "Não poderão participar empresas sem certidão por estarem em falência.",
    ],
)
def test_clause_on_another_subject_or_under_a_condition_gives_no_fact(text):
    assert extract_values(text) == {}


def test_business_days_are_marked():
    [fact] = extract_facts(["Prazo de entrega: 5 (cinco) dias úteis."]).values()

    assert fact.is_business_days is True


def test_contradicting_clauses_give_no_fact():
    assert extract_values("Prazo de entrega: 5 dias.", "Prazo de entrega: 20 dias.") == {}


def test_explicit_waiver_overrides_a_template_clause():
    values = extract_values(
        "As amostras deverão ser entregues na sede.", "Não será exigida amostra."
    )

    assert values == {"requires_sample": False}
