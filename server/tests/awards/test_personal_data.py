import pytest
from structlog.testing import capture_logs

from certame.awards.suppliers import identify_supplier, redact_personal_data
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.connectors.pncp_contracts import parse_contract
from certame.ingestion.connectors.pncp_results import parse_result
from tests.result_payloads import (
    CPF,
    SUPPLIER_CNPJ,
    build_pncp_contract,
    build_pncp_result,
    list_awards,
    store_result_payloads,
)

PERSON = {"niFornecedor": CPF, "nomeRazaoSocialFornecedor": "JOANA D AVILA PRADO"}


@pytest.mark.parametrize(
    ("tax_id", "person_type"),
    [
        (CPF, "PF"),
        (CPF, "PJ"),
        ("529.982.247-25", None),
        (f"000{CPF}", "PJ"),
        ("***982247**", None),
    ],
)
def test_natural_person_keeps_the_price_and_loses_the_identity(session, tax_id, person_type):
    result = build_pncp_result(**PERSON | {"niFornecedor": tax_id, "tipoPessoa": person_type})

    store_result_payloads(session, result)

    [award] = list_awards(session)
    assert (award.unit_price, award.supplier_cnpj, award.supplier_name) == (2, None, None)


@pytest.mark.parametrize(
    "name",
    [
        f"JOANA PRADO {CPF}",
        "11.444.777 JOANA PRADO",
        "11.444.777 JOANA PRADO LTDA",
        "JOANA PRADO",
        "JOANA PRADO - ME",
        "JOANA PRADO COMERCIO",
        "JOANA PRADO DE SÁ",
        "S. A. PRADO",
        "INSTITUTO DE BELEZA JOANA PRADO ME",
    ],
)
def test_sole_trader_keeps_only_the_cnpj(name):
    supplier = identify_supplier(SUPPLIER_CNPJ, name)

    assert (supplier.supplier_cnpj, supplier.supplier_name) == (SUPPLIER_CNPJ, None)


def test_legal_nature_of_a_sole_trader_overrides_the_name():
    payload = build_pncp_result(naturezaJuridicaId="2135", nomeRazaoSocialFornecedor="PRADO & CIA")

    assert parse_result(payload).supplier.supplier_name is None


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("BRILHO COMERCIO LTDA", "Brilho Comércio Ltda"),
        ("BRILHO S/A", "Brilho S/A"),
        ("BRILHO S A", "Brilho S.A."),
        ("COOPERATIVA DO VALE", "Cooperativa do Vale"),
    ],
)
def test_legal_entity_keeps_its_name(name, expected_name):
    assert identify_supplier(SUPPLIER_CNPJ, name).supplier_name == expected_name


@pytest.mark.parametrize(
    ("tax_id", "expected_cnpj"),
    [
        ("11.444.777/0001-61", SUPPLIER_CNPJ),
        ("12ABC34501DE35", "12ABC34501DE35"),
        ("394429000100", "00394429000100"),
        ("00000000000191", "00000000000191"),
        ("EX-4471", None),
    ],
    ids=["masked", "alphanumeric", "sent as a number", "leading zeros", "foreign"],
)
def test_cnpj_is_normalized(tax_id, expected_cnpj):
    assert identify_supplier(tax_id, "BRILHO LTDA").supplier_cnpj == expected_cnpj


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Aluguel, CPF 529.982.247-25, sala 2", "Aluguel, CPF ***, sala 2"),
        (f"Aluguel, cpf nº {CPF}.", "Aluguel, cpf nº ***."),
        ("Registro Anvisa 10234567890", "Registro Anvisa 10234567890"),
    ],
)
def test_cpf_in_a_text_is_redacted(text, expected_text):
    assert redact_personal_data(text) == expected_text


def test_contract_object_loses_the_name_of_its_natural_person():
    payload = build_pncp_contract(
        **PERSON, tipoPessoa="PF", objetoContrato="Palestra de Joana d'Ávila Prado, em março"
    )

    assert parse_contract(payload).object == "Palestra de ***, em março"


def test_log_of_a_skipped_result_names_the_field_and_no_person():
    payload = build_pncp_result(**PERSON, valorUnitarioHomologado="dois")

    with capture_logs() as logs:
        parse_valid_records([payload], parse_result)

    [entry] = logs
    assert (
        entry["reason"] == "valorUnitarioHomologado: expected a number such as 1234.56, got 'dois'"
    )
    assert "11222333000181-1-000001/2027" in entry["record"]
    assert CPF not in entry["record"]
    assert "JOANA" not in entry["record"]
