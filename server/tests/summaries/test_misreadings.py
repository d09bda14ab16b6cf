"""Wordings and layouts that resemble another fact, or that hide one."""

import pytest

from tests.summaries.extraction import extract_values

UNRELATED_CLAUSES = "".join(f"7.{number}. O frete cabe à empresa.\n" for number in range(2, 12))


@pytest.mark.parametrize(
    "text",
    [
        "Sem expediente, o pagamento ocorrerá no primeiro dia útil imediatamente seguinte.",
        "Se o vencimento cair em feriado, o pagamento será feito em 1 (um) dia útil.",
        "As contratadas efetuarão o pagamento em até 10 dias.",
        "Prazo de entrega (prazos superiores a 45 dias exigem termo de contrato).",
        "Caso o prazo de entrega ultrapasse 30 dias, será firmado contrato.",
        "Compra imediata, assim considerada aquela com prazo de entrega de até 30 dias.",
        "Haverá contrato? X Sim Não, pois a entrega será integral em até 30 dias.",
        "Haverá contrato? Não, pois a entrega será integral em até 30 dias X Sim",
        "A lupa amplia as amostras, tornando-se prática e indispensável para o ensino.",
        "O analisador deverá fornecer resultado com uma amostra de 10 microlitros.",
        "Não será exigida amostra para os itens 3 e 4.",
        "Não serão exigidas amostras, exceto dos uniformes.",
        "Será exigida garantia contratual, conforme o art. 96 da Lei nº 14.133/2021, de 3%?",
        "7.1. O pregoeiro poderá solicitar amostra.\n"
        f"{UNRELATED_CLAUSES}7.12. A amostra deverá ser enviada na embalagem original.",
    ],
)
def test_text_that_only_resembles_a_fact_gives_none(text):
    assert extract_values(text) == {}


@pytest.mark.parametrize(
    ("text", "expected_values"),
    [
        ("As secretarias efetuarão o pagamento em até 20 dias.", {"payment_days": 20}),
        ("As empresas entregarão os produtos em até 12 dias.", {"delivery_days": 12}),
        ("O prazo de entrega é de 01(UM) diaútil.", {"delivery_days": 1}),
        ("O prazo de entrega não poderá ser superior a 15 dias.", {"delivery_days": 15}),
        ("As licenças serão disponibilizadas em até 7 dias.", {"delivery_days": 7}),
        ("b) Cer'dão Nega'va de falência;", {"requires_bankruptcy_certificate": True}),
        ("b) CerƟdão NegaƟva de falência;", {"requires_bankruptcy_certificate": True}),
        ("Será exigida garan a contratual.", {"requires_contract_guarantee": True}),
        (
            "Não haverá exigência da garantia nos termos do art. 92 da Lei.",
            {"requires_contract_guarantee": False},
        ),
        (
            "Será exigida garantia de execução, conforme o art. 96?\n(X) Não ( ) Sim\n5 DO OBJETO",
            {"requires_contract_guarantee": False},
        ),
        (
            "3.1. Não se exige amostra para o lote 2.\n"
            "3.2. No lote 1, o vencedor deverá enviar amostra de cada peça.",
            {"requires_sample": True},
        ),
        (
            "4.1. A validade da proposta é de 90 dias.\n"
            "9.1. Durante a validade da sua proposta, para no máximo 15 dias firmar a ata.",
            {"proposal_validity_days": 90},
        ),
        (
            f"Cabe impugnação por escrito, na {'Secretaria de Compras, ' * 16}das 8 horas às "
            "14 horas, em até 3 dias úteis antes da sessão.",
            {"challenge_business_days": 3},
        ),
    ],
)
def test_fact_in_an_unusual_wording_or_layout_is_read(text, expected_values):
    assert extract_values(text) == expected_values
