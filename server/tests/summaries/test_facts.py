from hypothesis import given, seed, settings, strategies

from certame.summaries.facts import extract_facts
from tests.summaries.extraction import extract_values

PAGE_PARTS = [
    *("Prazo de entrega", "Amostra", "não", "Sim", "5 dias", "<5>", "(X)", "( )", "1.1."),
    *(":", "?", ".", " ", "\n"),
]
PAGE_TEXTS = strategies.lists(strategies.sampled_from(PAGE_PARTS)).map("".join)


def test_business_days_are_marked():
    [fact] = extract_facts(["Prazo de entrega: 5 (cinco) dias úteis."]).values()

    assert fact.is_business_days is True


def test_contradicting_clauses_give_no_fact():
    assert extract_values("Prazo de entrega: 5 dias.", "Prazo de entrega: 20 dias.") == {}


def test_two_thirds_of_the_clauses_decide_a_fact():
    pages = ["Prazo de entrega: 5 dias.", "Entrega: 20 dias.", "A entrega será feita em 20 dias."]

    fact = extract_facts(pages)["delivery_days"]

    assert (fact.value, fact.page_indexes) == (20, [1, 2])


def test_explicit_waiver_overrides_a_template_clause():
    values = extract_values(
        "As amostras deverão ser entregues na sede.", "Não será exigida amostra."
    )

    assert values == {"requires_sample": False}


def test_page_of_the_passage_comes_first():
    pages = ["As amostras deverão ser entregues na sede.", "Será exigida amostra."]

    fact = extract_facts(pages)["requires_sample"]

    assert (fact.passage, fact.page_indexes) == ("Será exigida amostra.", [1, 0])


def test_passage_of_a_page_without_punctuation_contains_the_statement():
    table = "caneta azul com 12 (doze) meses de uso " * 250
    statement = "o pagamento será efetuado em até 25 (vinte e cinco) dias"

    fact = extract_facts([f"{table}{statement} {table}"])["payment_days"]

    assert statement in fact.passage
    assert len(fact.passage) <= 600


@settings(deadline=None)
@seed(1)
@given(strategies.lists(PAGE_TEXTS, max_size=4))
def test_facts_refer_to_existing_pages(page_texts):
    for fact in extract_facts(page_texts).values():
        assert fact.page_indexes
        assert set(fact.page_indexes) <= set(range(len(page_texts)))
