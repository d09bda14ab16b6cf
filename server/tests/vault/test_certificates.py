from datetime import date

import pytest
from fpdf import FPDF

from certame.core.programs import Program
from certame.vault.certificates import parse_certificate
from dev.certificates import build_certificate_pdf
from dev.pdf import build_pdf, build_scan_image
from tests.programs import requires_program

CNPJ = "11222333000181"
STATE_TITLE = "Secretaria da Fazenda do Estado\nCertidão negativa de débitos\n"
CNDT_TITLE = "CERTIDÃO NEGATIVA DE DÉBITOS TRABALHISTAS\n"
FGTS_TITLE = "Certificado de Regularidade\ndo FGTS - CRF\n"
EMPTY_READING = {
    "type": None,
    "subtype": None,
    "issued_at": None,
    "expires_at": None,
    "other_cnpj": None,
    "is_positive": False,
}


def read_file(client, actor, content):
    files = {"file": ("certidao.pdf", content)}
    return client.post("/documents/readings", headers=actor.headers, files=files).json()


def build_encrypted_pdf():
    pdf = FPDF()
    pdf.set_encryption(owner_password="owner", user_password="user")
    pdf.add_page()
    return bytes(pdf.output())


@pytest.mark.parametrize(
    ("subtype", "expected_type"),
    [
        ("federal", "tax_certificate"),
        ("state", "tax_certificate"),
        ("municipal", "tax_certificate"),
        ("fgts", "labor_certificate"),
        ("cndt", "labor_certificate"),
    ],
)
def test_pdf_proposes_the_subtype_and_the_dates(client, owner, subtype, expected_type):
    content = build_certificate_pdf(subtype, date(2026, 9, 2), date(2027, 3, 1))

    assert read_file(client, owner, content) == EMPTY_READING | {
        "type": expected_type,
        "subtype": subtype,
        "issued_at": "2026-09-02",
        "expires_at": "2027-03-01",
    }


@pytest.mark.parametrize(
    "content",
    [build_pdf([""]), build_encrypted_pdf(), b"%PDF-1.7 damaged", b"\xff\xd8\xff photo"],
    ids=["scanned", "encrypted", "damaged", "photo"],
)
def test_unreadable_file_leaves_the_fields_to_the_user(client, owner, content):
    assert read_file(client, owner, content) == EMPTY_READING


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("Emissão 31/08/2026\nValidade 6 (seis) meses, contados da expedição", date(2027, 2, 28)),
        ("Emissão 05/01/2027\nValidade 30 (TRINTA) dias, contados da emissão", date(2027, 2, 4)),
        ("Emitida em 1º de março de 2027. Válida por 60 dias.", date(2027, 4, 30)),
        ("Emissão: 05/01/2027. Validade de 90 dias. Válida até 3/4/2027", date(2027, 4, 3)),
        ("Válida até 31/02/2027", None),
        ("Validade 6 (seis) meses", None),
    ],
)
def test_state_expiry_is_printed_or_computed(text, expected_date):
    assert parse_certificate(STATE_TITLE + text, CNPJ).expires_at == expected_date


def test_fgts_period_without_spaces_wins_over_the_print_time():
    text = "Validade:06/08/2026a04/09/2026\nInformação obtida em 20/08/2026 10:00:00"

    reading = parse_certificate(FGTS_TITLE + text, CNPJ)

    assert (reading.issued_at, reading.expires_at) == (date(2026, 8, 6), date(2026, 9, 4))


def test_sicaf_expires_with_the_registration_and_not_with_a_listed_certificate():
    text = "SICAF\nFGTS Validade: 19/01/2027\n10/11/2027Data de Vencimento do Cadastro:"

    reading = parse_certificate(text, CNPJ)

    assert (reading.type, reading.expires_at) == ("federal_registry", date(2027, 11, 10))


@pytest.mark.parametrize(
    ("text", "expected_cnpj"),
    [
        (CNDT_TITLE + "CNPJ: 12.ABC.345/01DE-35", "12ABC34501DE35"),
        (CNDT_TITLE + "CNPJ: 11.222.333/0002-62", None),
        (FGTS_TITLE + "Inscrição: 11.222.333/0002-62", "11222333000262"),
        (STATE_TITLE + "CNPJ Base: 11.222.333", None),
        (STATE_TITLE + "CNPJ Base: 99.888.777", "99888777"),
        (STATE_TITLE + "CNPJ 46.377.222/0001-29\nContribuinte CNPJ nº 11222333000181", None),
        (STATE_TITLE + "Inscrição: 10.123.456-7", None),
    ],
)
def test_only_another_holders_cnpj_is_reported(text, expected_cnpj):
    assert parse_certificate(text, CNPJ).other_cnpj == expected_cnpj


@pytest.mark.parametrize(
    ("title", "is_positive"),
    [
        ("CERTIDÃO POSITIVA DE DÉBITOS TRABALHISTAS", True),
        ("CERTIDÃO POSITIVA DE DÉBITOS TRABALHISTAS\nCOM EFEITO DE NEGATIVA", False),
        ("CERTIDÃO POSITIVA COM EFEITOS DE NEGATIVA DE DÉBITOS TRABALHISTAS", False),
        (CNDT_TITLE + "Havendo débitos, expede-se certidão positiva.", False),
    ],
)
def test_only_a_plain_positive_title_is_flagged(title, is_positive):
    assert parse_certificate(title, CNPJ).is_positive is is_positive


@pytest.mark.parametrize(
    "text",
    [
        "Prefeitura de Bauru\nAtestado de capacidade técnica\nEmitido em 05/01/2027",
        "Prefeitura de Bauru\nAlvará de funcionamento\nDepende de certidão negativa de débitos",
        "Conselho Regional de Engenharia\nCertidão de registro\nSem débitos. Obra da Prefeitura",
        "CREA-MG\nCertidão de Acervo Técnico\nContratante: Prefeitura. Nota fiscal 12",
        "Sistema de Cadastramento Unificado de Fornecedores - SICAF\nRelatório de Ocorrências",
    ],
)
def test_other_document_is_not_read_as_a_certificate(text):
    assert parse_certificate(text, CNPJ).type is None


@pytest.mark.parametrize(
    ("text", "expected_dates"),
    [
        ("Liberação:\nValidade:\n7 - 2026\nACME\n05/10/2026\n03/04/2027", "2026-10-05 2027-04-03"),
        ("Validade: Data de emissão:\n03/04/2027 05/10/2026", "2026-10-05 2027-04-03"),
        ("05/10/2026 Emissão: 03/04/2027 Validade: Código", "2026-10-05 2027-04-03"),
        (
            "VALIDA POR 60 DIAS.\nLOCAL E DATA: ANAPOLIS, 2 NOVEMBRO DE 2026",
            "2026-11-02 2027-01-01",
        ),
        (
            "Validade de 30 dias.\nIlhéus/BA, terça-feira, 5 de janeiro de 2027",
            "2027-01-05 2027-02-04",
        ),
        (
            "Validade de até 5 (cinco) dias úteis. Emitida por Ana, dia 01/07/2026",
            "2026-07-01 2026-07-08",
        ),
        (
            "Válida até 05 de abril de 2027. Emitida via internet em 05/01/2027",
            "2027-01-05 2027-04-05",
        ),
        (
            "Válida até 05/05/2027\nEmitido via Internet (05/01/2027 18:00:50)",
            "2027-01-05 2027-05-05",
        ),
        (
            "Válida por noventa dias. Lapa, aos 5 dias do mês de janeiro de 2027",
            "2027-01-05 2027-04-05",
        ),
        ("Emissão: 05/01/2027\nValidade (Lei 12/66): 06/03/2027", "2027-01-05 2027-03-06"),
        ("Data: 05/01/2027 Hora: 10:00\nValidade: 60 dias", "2027-01-05 2027-03-06"),
        ("Lapa - PR 05 de janeiro de 2027\nValidade de 60 dias", "2027-01-05 2027-03-06"),
        ("Emitida às 10:00 de 05/01/2027. Válida por 60 dias", "2027-01-05 2027-03-06"),
        ("Emitida conforme a Portaria 7, de 02/10/2014. Válida por 30 dias.", "None None"),
        (
            "Emissão 05/01/2027. Válida por 90 dias; se positiva, válida por 30 dias",
            "2027-01-05 None",
        ),
    ],
)
def test_dates_are_read_in_each_layout(text, expected_dates):
    reading = parse_certificate(STATE_TITLE + text, CNPJ)

    assert f"{reading.issued_at} {reading.expires_at}" == expected_dates


@pytest.mark.parametrize(
    "text",
    [
        "Prefeitura de Bauru CNPJ 11.444.777/0001-61\nCertidão negativa de débitos\nAlvorada Ltda",
        STATE_TITLE + "CNPJ: 11.222.338/0001-81",
    ],
    ids=["issuer", "ocr_error"],
)
def test_cnpj_of_no_holder_is_not_reported(text):
    assert parse_certificate(text, CNPJ).other_cnpj is None


@requires_program(Program.TESSERACT)
def test_photo_is_read(client, owner):
    content = build_scan_image(CNDT_TITLE + "Expedição: 05/01/2027\nValidade: 04/07/2027")

    reading = read_file(client, owner, content)

    assert (reading["subtype"], reading["expires_at"]) == ("cndt", "2027-07-04")
