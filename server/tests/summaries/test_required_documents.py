import pytest

from tests.summaries.extraction import build_page, read_qualification

UNDATED_RULE = "Certidões sem prazo de validade valem por 90 (noventa) dias da emissão."


@pytest.mark.parametrize(
    ("text", "expected_requirements"),
    [
        ("a) Ato constitutivo ou contrato social em vigor;", "articles_of_association"),
        ("Regularidade com as Fazendas Federal, Estadual e Municipal.", "federal state municipal"),
        ("Prova de regularidade estadual e/ou municipal da sede.", "state municipal"),
        ("Certificado de Regularidade do FGTS (CRF).", "fgts"),
        ("Certidão Negativa de Débitos Trabalhistas.", "cndt"),
        ("Certidão negativa de feitos sobre falência.", "bankruptcy"),
        ("Balanço patrimonial dos dois últimos exercícios.", "balance_sheet"),
        ("O licitante deverá apresentar atestado de capacidade técnica.", "attestation"),
        ("Certificado de Registro Cadastral do município.", "registration_certificate"),
        ("Certidão simplificada da Junta Comercial.", "simplified_certificate"),
        ("Alvará de localização e funcionamento.", "operating_permit"),
        ("Licença de funcionamento emitida pela Vigilância Sanitária.", "sanitary_license"),
        ("Autorização de Funcionamento (AFE) expedida pela ANVISA.", "anvisa_authorization"),
        ("Registro dos produtos na ANVISA; se não se aplicam, a isenção.", "anvisa_registration"),
        ("Certificado do responsável técnico no CRF.", "technical_lead"),
        ("Registro da empresa no CREA ou no CAU.", "council_registration"),
        ("Certidão de Acervo Técnico do engenheiro.", "technical_record"),
        ("Licença de operação do órgão ambiental.", "environmental_license"),
        ("Autorização de posto revendedor emitida pela ANP.", "fuel_authorization"),
        ("Enviar com a proposta o Certificado de Aprovação (CA).", "product_certification"),
        ("Comprovante de registro no Serviço de Inspeção Federal.", "animal_inspection"),
        ("Auto de Vistoria do Corpo de Bombeiros.", "fire_certificate"),
    ],
)
def test_demanded_document_is_found(text, expected_requirements):
    assert list(read_qualification(build_page(text)).demands) == expected_requirements.split()


@pytest.mark.parametrize(
    "text",
    [
        "Não será exigido atestado de capacidade técnica.",
        "Balanço patrimonial: dispensado.",
        "Não podem participar empresas em processo de falência.",
        "Apresentar a certidão de regularidade do FGTS junto com a nota fiscal.",
        "A contratada deverá apresentar a licença ambiental.",
        "Seringa de 5 ml com registro na ANVISA.",
        "A empresa de pequeno porte deverá apresentar certidão simplificada.",
        "Balanço dos eventos contratuais já cumpridos.",
    ],
)
def test_mention_is_no_demand(text):
    assert read_qualification(build_page(text)).demands == {}


@pytest.mark.parametrize(
    ("text", "expected_limit"),
    [
        (UNDATED_RULE, (90, False)),
        ("Documentos sem validade devem ter sido emitidos em até 6 (seis) meses.", (180, False)),
        (f"Certidão de falência expedida há no máximo 30 dias.\n{UNDATED_RULE}", (30, True)),
        ("Certidão de falência, se omissa a validade, emitida há até 60 dias.", (60, False)),
        ("A microempresa terá 5 dias úteis para a emissão das certidões.", None),
    ],
)
def test_maximum_age_of_the_bankruptcy_certificate(text, expected_limit):
    assert read_qualification(build_page(text)).age_limits.get("bankruptcy") == expected_limit
