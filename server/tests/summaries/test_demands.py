import pytest

from tests.summaries.extraction import extract_values


@pytest.mark.parametrize(
    ("text", "field"),
    [
        ("c) Um atestado que comprove a execução de obra similar;", "requires_attestation"),
        ("Demonstrações contábeis dos dois últimos anos.", "requires_balance_sheet"),
        ("Todas, inclusive as EPP, apresentarão balanço patrimonial.", "requires_balance_sheet"),
        ("b) Certidão(ões) negativa(s) de falência;", "requires_bankruptcy_certificate"),
        ("Será exigida a garantia da contratação.", "requires_contract_guarantee"),
        ("A vencedora recolherá caução de 4% do valor contratado.", "requires_contract_guarantee"),
        ("A vistoria do prédio é obrigatória.", "requires_site_visit"),
        ("A vencedora enviará amostra do tecido.", "requires_sample"),
    ],
)
def test_demand_is_read(text, field):
    assert extract_values(text) == {field: True}


@pytest.mark.parametrize(
    ("text", "field"),
    [
        ("Não se exige comprovação de qualificação técnica.", "requires_attestation"),
        ("Fica dispensado o balanço patrimonial.", "requires_balance_sheet"),
        ("Não haverá exigência da garantia da contratação.", "requires_contract_guarantee"),
        ("Dispensa-se a garantia do art. 96.", "requires_contract_guarantee"),
        ("A visita técnica é facultativa.", "requires_site_visit"),
        ("Não é necessária a avaliação prévia do local.", "requires_site_visit"),
        ("Não há catálogo, nem será exigida amostra.", "requires_sample"),
        ("Não será exigido catálogo nem amostra.", "requires_sample"),
        ("Não se exige amostra, pois só participam microempresas.", "requires_sample"),
    ],
)
def test_waiver_is_read(text, field):
    assert extract_values(text) == {field: False}


@pytest.mark.parametrize(
    "text",
    [
        "Caso o termo de referência exija amostra, o licitante deverá apresentar a amostra.",
        "Em caso de dúvida sobre o tecido, será solicitada amostra.",
        "A certidão de falência, se exigida, valerá por 60 dias.",
        "Quando não exigida a garantia contratual, o pagamento responde pelas perdas.",
    ],
)
def test_conditional_clause_gives_no_fact(text):
    assert extract_values(text) == {}


@pytest.mark.parametrize(
    "text",
    [
        "Não poderão participar empresas sem certidão por estarem em falência.",
        "O boletim, atestado pelo fiscal, comprova a execução.",
        "ANEXO III - MODELO DE ATESTADO DE CAPACIDADE TÉCNICA",
        "No atestado de capacidade técnica não é necessário carimbo.",
        "Não será exigida garantia de participação.",
        "Será exigida garantia contratual de 24 meses para os motores.",
        "Será exigida prestação de garantia, conforme o art. 58.",
        "Não há garantia de contratação de toda a quantidade.",
        "Na vistoria é obrigatório capacete.",
        "A contratada deverá entregar amostras do piso à fiscalização.",
    ],
)
def test_clause_on_another_subject_gives_no_fact(text):
    assert extract_values(text) == {}


def test_waiver_for_small_businesses_keeps_the_demand():
    values = extract_values(
        "a) Balanço patrimonial do último exercício;\n"
        "b) Não será exigido balanço patrimonial das microempresas."
    )

    assert values == {"requires_balance_sheet": True}


def test_visit_that_a_declaration_replaces_is_not_required():
    values = extract_values(
        "4.1. A licitante deverá visitar a escola.\n"
        "4.2. A visita poderá ser substituída por declaração."
    )

    assert values == {"requires_site_visit": False}


def test_procedure_after_a_conditional_clause_gives_no_fact():
    values = extract_values(
        "7.1. A pregoeira poderá requisitar amostras.\n"
        "7.2. As amostras deverão ser enviadas à cozinha central."
    )

    assert values == {}


def test_unknown_waiver_is_not_read_as_a_demand():
    assert extract_values("Não se exige que se junte certidão de falência.") == {}
