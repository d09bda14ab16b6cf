import pytest

from tests.notice_factories import create_duplicate, create_notice

COMPRAS_GOV_URL = "https://cnetmobile.estaleiro.serpro.gov.br/comprasnet-web/public"
PURCHASE_URL = f"{COMPRAS_GOV_URL}/compras/acompanhamento-compra?compra=16012905900892026"


@pytest.mark.parametrize(
    ("query_text", "number"),
    [
        ("279/2026", "279/2026"),
        ("00279/2026", "279/2026"),
        ("279/26", "279/2026"),
        ("279", "279/2026"),
        ('"279/2026"', "279/2026"),
        ("PE 0279/2026", "279/2026"),
        ("PL-279/2026", "279/2026"),
        ("000279/2026/2026", "279/2026"),
        ("edital de pregão eletrônico nº 279/2026", "279/2026"),
        ("(11950) | 279-0/2026", "279/2026"),
        ("279 | Processo 411/2026", "279/2026"),
        ("279/2026/2027", "279/2026"),
        ("279 AB 1/2026", "279 AB 1/2026"),
        ("279/2026", "90279/2026"),
        ("279/2026", "0279/2026-SEINFRA/2026"),
        ("2026.11.06.001", "2026.11.06.001/2026"),
    ],
)
def test_number_finds_its_tender_however_it_is_written(session, search_ids, query_text, number):
    create_notice(session, id="expected", number=number)
    create_notice(session, number="1279/2026")

    assert search_ids(query_text) == ["expected"]


def test_modality_number_and_city_find_one_tender(session, search_ids):
    create_notice(session, id="expected", number="89/2026", municipality="Diadema")
    create_notice(session, number="89/2025", municipality="Diadema")
    create_notice(session, number="89/2026", municipality="Diadema", modality="Dispensa")
    create_notice(session, number="89/2026")

    assert search_ids("pregão 89/2026 diadema") == ["expected"]


def test_product_before_a_number_is_not_taken_for_its_label(session, search_ids):
    create_notice(session, number="12/2026")

    assert search_ids("pneu 12/2026") == []


@pytest.mark.parametrize(
    ("query_text", "values"),
    [
        ("160129", {"unit_code": "160129"}),
        ("UASG 92301", {"unit_code": "092301"}),
        ("uasg 160129", {"origin_url": PURCHASE_URL}),
        ("64361.003106/2026-96", {"process_number": "64361003106202696"}),
        ("processo 64361003106202696", {"process_number": "64361.003106/2026-96"}),
        ("SEI-260007/008543/2026", {"process_number": "SEI-260007/008543/2026"}),
        ("processo administrativo 228/2026", {"process_number": "00228/2026"}),
        ("00.394.502/0001-44", {"agency_cnpj": "00394502000144"}),
        ("CNPJ: 00394502000144", {"agency_cnpj": "00394502000144"}),
        ("00.394.502", {"agency_cnpj": "00394502000144"}),
        ("12.ABC.345/01DE-35", {"agency_cnpj": "12ABC34501DE35"}),
        ("00394502000144 limpeza", {"agency_cnpj": "00394502000144"}),
    ],
)
def test_code_finds_its_notices(session, search_ids, query_text, values):
    create_notice(session, id="expected", **values)
    create_notice(session, unit_code="1", process_number="5/2026", agency_cnpj="46634101000115")

    assert search_ids(query_text) == ["expected"]


@pytest.mark.parametrize(
    "link",
    [
        PURCHASE_URL,
        f"Veja: {COMPRAS_GOV_URL}/landing?destino=acompanhamento-compra&compra=16012905900892026",
        "http://comprasnet.gov.br/download_editais.asp?coduasg=160129&modprp=5&numprp=900892026",
    ],
)
@pytest.mark.parametrize(
    "values", [{"origin_url": PURCHASE_URL}, {"unit_code": "160129", "number": "90089/2026"}]
)
def test_compras_gov_link_finds_its_tender(session, search_ids, link, values):
    create_notice(session, id="expected", **values)
    create_notice(session, unit_code="160129", number="90090/2026")

    assert search_ids(link, uf="RJ") == ["expected"]


def test_link_of_another_record_finds_the_listed_notice(session, search):
    create_notice(session, id="listed")
    create_duplicate(session, "listed", origin_url="https://www.licitanet.com.br/sessao/208069")

    page = search("licitanet.com.br/sessao/208069/")

    assert [result["id"] for result in page["items"]] == ["listed"]
    assert page["explanation"]["is_reference"]
