from datetime import UTC, datetime
from decimal import Decimal

import pytest

from certame.ingestion.connectors.pncp_records import parse_file, parse_item, parse_notice
from certame.ingestion.errors import InvalidRecordError
from tests.portal_payloads import PCP_PATH, build_pncp_file, build_pncp_item, build_pncp_notice


def parse_fields(**fields):
    return parse_notice(build_pncp_notice(**fields))


def test_naive_timestamp_uses_sao_paulo_timezone():
    record = parse_fields(dataEncerramentoProposta="2027-01-21T23:59:00")

    assert record.proposal_deadline == datetime(2027, 1, 22, 2, 59, tzinfo=UTC)


@pytest.mark.parametrize("year", ["0001", "1900", "2072", "2207", "9999"])
def test_implausible_deadline_is_unknown(year):
    assert parse_fields(dataEncerramentoProposta=f"{year}-01-01T00:00:00").proposal_deadline is None


@pytest.mark.parametrize("level", ["F", "E", "M", "D", "N"])
def test_government_level_accepts_letter_codes(level):
    record = parse_fields(orgaoEntidade={"razaoSocial": "ESTADO DO CEARA", "esferaId": level})

    assert record.agency == "Estado do Ceará"


def test_modality_label_follows_the_code():
    record = parse_fields(modalidadeNome="Pregão (forma eletrônica)")

    assert (record.modality_code, record.modality) == (6, "Pregão eletrônico")


@pytest.mark.parametrize("code", [8, "8", 8.0])
def test_code_is_read_from_a_number_or_a_string(code):
    assert parse_fields(modalidadeId=code).modality_code == 8


def test_control_number_accepts_an_alphanumeric_cnpj():
    record = parse_fields(numeroControlePNCP="12ABC34501DE35-1-000007/2027")

    assert record.source_url == "https://www.pncp.gov.br/app/editais/12ABC34501DE35/2027/7"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[LICITANET] - Papel toalha", "Papel toalha"),
        ("Papel\x00\r\n\t toalha\ud800", "Papel toalha"),
        ("Copa &amp;amp; cozinha &#8211; lote&nbsp;1", "Copa & cozinha – lote 1"),
        ("<p>Papel<br/>toalha</p>", "Papel toalha"),
        ("Papel \x93toalha\x94", "Papel “toalha”"),
        ("Ar&copy e pH < 7", "Ar&copy e pH < 7"),
        ("Saba\u0303o em po\u0301\u200b", "Sabão em pó"),
    ],
)
def test_object_is_cleaned(text, expected):
    assert parse_fields(objetoCompra=text).object == expected


@pytest.mark.parametrize(
    "number",
    [
        "63",
        "00063/2027",
        "PE 63/2027",
        "063/2027/2027",
        "63/27",
        "(1228) | 63-0",
        "63 | Processo 215/2027",
        "Pregão Lei 14.133 Eletronico 63",
    ],
)
def test_number_is_normalized(number):
    assert parse_fields(numeroCompra=number).number == "63/2027"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"usuarioNome": "ECustomize Consultoria em Software S.A"}, "Portal de Compras Públicas"),
        ({"linkSistemaOrigem": "bllcompras.com/Process/1"}, "BLL Compras"),
        ({"linkSistemaOrigem": "https://notbllcompras.com/1"}, None),
        ({"usuarioNome": "Sistema da Prefeitura", "linkSistemaOrigem": "string"}, None),
    ],
)
def test_portal_has_the_name_that_bidders_know(fields, expected):
    assert parse_fields(**fields).portal == expected


@pytest.mark.parametrize("link", ["string", "javascript:alert(1)", "ftp://a.example", "http://["])
def test_origin_link_must_be_a_web_address(link):
    assert parse_fields(linkSistemaOrigem=link).origin_url is None


def test_origin_link_gives_the_pcp_id():
    link = f"https://www.portaldecompraspublicas.com.br/processos{PCP_PATH.upper()}"

    assert parse_fields(linkSistemaOrigem=link).pcp_id == 530001


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("numeroControlePNCP", "123"),
        ("dataPublicacaoPncp", None),
        ("dataEncerramentoProposta", "01/02/2027"),
        ("valorTotalEstimado", "1.234,56"),
        ("valorTotalEstimado", float("nan")),
        ("modalidadeId", "seis"),
        ("unidadeOrgao", "SP"),
    ],
)
def test_malformed_field_is_named_in_the_error(name, value):
    with pytest.raises(InvalidRecordError, match=name):
        parse_fields(**{name: value})


def test_item_total_is_calculated_when_absent():
    assert parse_item(build_pncp_item()).total_value == Decimal("25.00")


def test_attachment_url_drops_internal_port():
    attachment = parse_file(build_pncp_file(url="https://pncp.gov.br:56012/pncp-api/v1/arquivos/1"))

    assert attachment.url == "https://pncp.gov.br/pncp-api/v1/arquivos/1"


def test_removed_file_is_omitted():
    assert parse_file(build_pncp_file(statusAtivo=False)) is None
