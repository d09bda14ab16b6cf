import pytest

from tests.result_payloads import build_pncp_result, list_awards, store_result_payloads


@pytest.fixture
def store_award(session):
    def store_award(price, *, quantity=10, stated_discount=0, notice=None, **item):
        result = build_pncp_result(
            valorUnitarioHomologado=price,
            quantidadeHomologada=quantity,
            percentualDesconto=stated_discount,
        )
        store_result_payloads(session, result, item=item, notice=notice)
        [award] = list_awards(session)
        return award.price_caveat, award.discount_rate

    return store_award


def test_discount_is_computed_although_the_portal_states_zero(store_award):
    assert store_award(75, valorUnitarioEstimado=100) == (None, 0.25)


def test_price_equal_to_the_estimate_in_an_auction_is_a_discount_of_zero(store_award):
    assert store_award(100, valorUnitarioEstimado=100) == (None, 0)


def test_confidential_estimate_gives_a_price_and_no_discount(store_award):
    assert store_award(75, valorUnitarioEstimado=0) == (None, None)


@pytest.mark.parametrize(("price", "estimate"), [(0.01, 0), (0.0001, 0), (9, 100), (1001, 100)])
def test_symbolic_or_distant_price_is_implausible(store_award, price, estimate):
    assert store_award(price, valorUnitarioEstimado=estimate) == ("implausible_price", None)


@pytest.mark.parametrize(
    ("price", "estimate", "stated_discount", "expected_rate"),
    [(50000, 50000, 12, 0.12), (0.88, 1, 0, 0.12), (50000, 50000, 0, None)],
    ids=["budget", "factor", "unpublished discount"],
)
def test_discount_item_has_no_comparable_price(
    store_award, price, estimate, stated_discount, expected_rate
):
    outcome = store_award(
        price,
        stated_discount=stated_discount,
        valorUnitarioEstimado=estimate,
        criterioJulgamentoId=2,
    )

    assert outcome == ("discount_item", expected_rate)


@pytest.mark.parametrize(
    "notice",
    [
        {"modalidadeId": 8, "tipoInstrumentoConvocatorioCodigo": 3},
        {"modalidadeId": 9},
        {"modalidadeId": 12},
    ],
    ids=["dispensa without bidding", "inexigibilidade", "credenciamento"],
)
def test_direct_award_has_no_discount(store_award, notice):
    assert store_award(100, valorUnitarioEstimado=100, notice=notice) == ("direct_award", None)


def test_dispensa_with_bidding_is_comparable(store_award):
    notice = {"modalidadeId": 8, "tipoInstrumentoConvocatorioCodigo": 2}

    assert store_award(90, valorUnitarioEstimado=100, notice=notice) == (None, 0.1)


@pytest.mark.parametrize(
    ("description", "unit", "price", "expected_caveat"),
    [
        ("LOTE 3 - Material de limpeza", "Unidade", 800, "lot_total"),
        ("Grupo II", "Unidade", 800, "lot_total"),
        ("Material de limpeza", "Lote", 800, "lot_total"),
        ("Carne salgada", "Quilograma", 60000, "lot_total"),
        ("MATERIAIS ODONTOLÓGICOS", "UN", 200000, "lot_total"),
        ("Manutenção predial", None, 45000, "lot_total"),
        ("Grupo gerador a diesel", "Unidade", 90000, None),
        ("Automóvel sedã", "UN", 90000, None),
        ("Carne salgada", "Quilograma", 40, None),
    ],
)
def test_lot_total_is_recognized_and_keeps_its_discount(
    store_award, description, unit, price, expected_caveat
):
    item = {"descricao": description, "unidadeMedida": unit, "valorUnitarioEstimado": price * 2}

    assert store_award(price, quantity=1, **item) == (expected_caveat, 0.5)


def test_item_of_a_lot_with_its_own_quantity_is_comparable(store_award):
    assert store_award(2, descricao="Lote 1 - Detergente neutro") == (None, 0.2)
