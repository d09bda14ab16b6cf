import pytest

from certame.summaries.file_roles import classify_attachment, classify_heading, classify_name

OTHER_TYPE = "Outros Documentos"


@pytest.mark.parametrize(
    ("title", "portal_type", "expected"),
    [
        ("92508305900022026000", "Edital", "edital"),
        ("EDITAL, TERMO DE REFERENCIA, ANEXOS E ETP", "Edital", "edital"),
        ("ETP e Edital.pdf", OTHER_TYPE, "edital"),
        ("Pregão 3 - Secretaria de Recursos Hídricos", "Edital", "edital"),
        ("Pregão 3 - elaboração de parecer e análise de riscos", "Edital", "edital"),
        ("Edital retificado após impugnação", OTHER_TYPE, "edital"),
        ("ERRATA1_SP11_2027", OTHER_TYPE, "amendment"),
        ("Edital 12 - 1ª retificação", "Edital", "amendment"),
        ("Anexo I do Edital", OTHER_TYPE, "annex"),
        ("Minuta da Ata de Registro de Preços", OTHER_TYPE, "annex"),
        ("123456", "Termo de Referência", "annex"),
        ("AtaTotal.pdf", OTHER_TYPE, "minutes"),
        ("Ata_Parcial_165749.zip", OTHER_TYPE, "minutes"),
        ("Ata da sessão pública", "Edital", "minutes"),
        ("Impugnação ao edital", OTHER_TYPE, "other"),
        ("EDITAL2027004 Termo de Homologacao", OTHER_TYPE, "other"),
        ("TERMO%20DE%20ADJUDICACAO", OTHER_TYPE, "other"),
        ("123456", "Estudo Técnico Preliminar", "other"),
        ("EDITAL2027004 Termo de Referencia", "Termo de Referência", "annex"),
        ("EDITAL2027004 ATA", OTHER_TYPE, "minutes"),
        ("Pedido_de_Impugna__o_Edital.pdf", OTHER_TYPE, "other"),
        ("PE_10_MATERIAL_DE_LIMPEZA.retificado", "Edital", "edital"),
        ("DOU", OTHER_TYPE, None),
    ],
)
def test_attachment_role_comes_from_its_labels(title, portal_type, expected):
    assert classify_attachment(title, portal_type) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Anexo II do Edital - Estudo Técnico Preliminar.pdf", "other"),
        ("Anexo I - Termo de Referência e ETP.pdf", "annex"),
        ("RelacaoItens9279960590.pdf", "annex"),
        ("Edital - Secretaria de Recursos Humanos.docx", "edital"),
    ],
)
def test_entry_role_comes_from_its_name(name, expected):
    assert classify_name(name) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MUNICÍPIO DE EXEMPLO\nATA DA SESSÃO PÚBLICA\nEdital 12/2027", "minutes"),
        ("Adjudicação: por item\nRecurso: próprio\nEDITAL 12/2027", "edital"),
        ("O resultado constará da\nata da sessão pública.", None),
        ("10. IMPUGNAÇÃO AO EDITAL", None),
    ],
)
def test_role_comes_from_the_first_heading(text, expected):
    assert classify_heading(text) == expected
