import pytest

from tests.summaries.extraction import extract_values


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Validade da proposta: 90 (noventa) dias.", 90),
        ("As propostas serão válidas por cento e vinte dias.", 120),
        ("Validade da proposta: ____ dias (mínimo de 45 dias)", 45),
        ("e) validade não inferior a 75 dias, a partir da abertura do pregão;", 75),
    ],
)
def test_proposal_validity_is_read(text, expected_days):
    assert extract_values(text) == {"proposal_validity_days": expected_days}


@pytest.mark.parametrize(
    "text",
    [
        "Validade da proposta: ____ dias.",
        "A garantia da proposta terá validade de 90 dias.",
        "Certidões anexas à proposta, se omissas, terão validade de 90 dias.",
        "A proposta informará a validade do produto, de ao menos 180 dias.",
        "Durante a validade da proposta, o vencedor será convocado no máximo em 10 dias.",
    ],
)
def test_other_validity_gives_no_fact(text):
    assert extract_values(text) == {}


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Os bens deverão ser entregues em até\n15(quinze) dias.", 15),
        ("Prazo e local de entrega: 12 dias, no depósito da Saúde.", 12),
        ("A entrega ocorrerá na Av. Dr. Silva, em doze (12) dias.", 12),
        ("O veículo, com garantia de fábrica, será entregue em 75 dias.", 75),
        ("A empresa entregará as cadeiras em 25 dias da ordem de compra.", 25),
    ],
)
def test_delivery_term_is_read(text, expected_days):
    assert extract_values(text) == {"delivery_days": expected_days}


@pytest.mark.parametrize(
    "text",
    [
        "O prazo de entrega é de 48 horas, e a conferência leva 5 dias.",
        "O prazo de entrega da obra é de 120 dias.",
        "O objeto será entregue em 90 dias, contados da ordem de serviço.",
        "O prazo de entrega dos documentos é de 2 dias.",
        "Os crachás serão entregues em até 5 dias.",
        "Havendo avaria, outro produto será entregue em 3 dias.",
        "Os gêneros serão entregues com validade mínima de 60 dias.",
        "A entrega será conferida pela nutricionista em 2 dias.",
    ],
)
def test_other_deliverable_gives_no_fact(text):
    assert extract_values(text) == {}


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("O pagamento ocorrerá até o 30º dia após o aceite.", 30),
        ("A liquidação leva 5 dias, e o pagamento será feito em 8 dias.", 8),
        ("O pagamento, deduzidas as multas, será realizado em 20 dias.", 20),
        ("As medições aprovadas serão pagas em até 15 dias.", 15),
    ],
)
def test_payment_term_is_read(text, expected_days):
    assert extract_values(text) == {"payment_days": expected_days}


@pytest.mark.parametrize(
    "text",
    [
        "O pagamento da multa será efetuado em 5 (cinco) dias.",
        "O pagamento será efetuado até o 10º dia do mês seguinte.",
        "Nos feriados, o pagamento será feito no primeiro dia útil seguinte.",
        "A liquidação, etapa anterior ao pagamento, será feita em 10 dias.",
        "O pagamento será feito pela permissionária em 5 dias.",
        "O pagamento de valores que não ultrapassem o limite legal ocorrerá em 5 dias.",
    ],
)
def test_other_payment_gives_no_fact(text):
    assert extract_values(text) == {}


def test_tender_won_by_the_highest_bid_has_no_payment_term():
    values = extract_values("Julgamento: maior oferta.", "O pagamento será feito em 5 dias.")

    assert values == {}


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Cabe impugnar até o segundo dia útil anterior à sessão.", 2),
        ("Qualquer cidadão pode impugnar o edital até 5 dias úteis antes do certame.", 5),
        ("Dúvidas até 4 dias úteis antes, e impugnações até 3 dias úteis antes da sessão.", 3),
    ],
)
def test_challenge_period_is_read(text, expected_days):
    assert extract_values(text) == {"challenge_business_days": expected_days}


def test_bidder_challenge_period_overrides_the_citizen_period():
    values = extract_values(
        "Qualquer cidadão pode impugnar o edital até 5 dias úteis antes da sessão.",
        "O licitante pode impugná-lo até 2 dias úteis antes da sessão.",
    )

    assert values == {"challenge_business_days": 2}


@pytest.mark.parametrize(
    "text",
    [
        "A impugnação será decidida até 1 dia útil antes da sessão.",
        "O prazo de impugnação dos recursos é de 5 dias úteis.",
    ],
)
def test_term_to_reply_gives_no_fact(text):
    assert extract_values(text) == {}
