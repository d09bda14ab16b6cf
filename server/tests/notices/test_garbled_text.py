import pytest

from certame.notices.garbled_text import repair_text
from tests.portal_payloads import build_pncp_notice, store_payloads


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("aquisiÃ§Ã£o de bicicletas elÃ©tricas", "aquisição de bicicletas elétricas"),
        ("FUNDAÃ‡ÃƒO DE RÃ\x81DIO", "FUNDAÇÃO DE RÁDIO"),
        ("Manutenção de cÃ¢meras", "Manutenção de câmeras"),
        ("aquisiÃƒÂ§ÃƒÂ£o", "aquisição"),
        ("Luva â€“ tamanho G", "Luva – tamanho G"),
        ("CONTRATA\ufffd\ufffdO DE REFEI\ufffd\ufffdES", "CONTRATAÇÃO DE REFEIÇÕES"),
        ("Registro de pre?os", "Registro de preços"),
        ("LÃ?MINA DE BISTURI", "LÂMINA DE BISTURI"),
    ],
)
def test_garbled_text_is_repaired(text, expected):
    assert repair_text(text) == expected


@pytest.mark.parametrize(
    "text", ["MAÇÃ E ROMÃ", "IRMÃ de Âmbar", "Tem cafe? Sim", "edital.jsf?id=1", "agu?ha"]
)
def test_other_text_is_unchanged(text):
    assert repair_text(text) == text


def test_notice_with_a_garbled_object_is_found(session, client, owner):
    store_payloads(session, build_pncp_notice(objetoCompra="aquisiÃ§Ã£o de bicicletas elÃ©tricas"))

    response = client.get("/notices", params={"q": "bicicleta elétrica"}, headers=owner.headers)

    assert [notice["title"] for notice in response.json()["items"]] == ["Bicicletas elétricas"]
