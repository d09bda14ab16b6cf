import pytest

from dev.pdf import build_pdf
from tests.notice_factories import create_notice
from tests.summaries.extraction import build_page, extract_from_files
from tests.summaries.test_summaries import build_attachment, run_jobs

EDITAL = """5.1. O prazo de entrega será de 30 (trinta) dias.
6.1. O pagamento será efetuado em até 30 (trinta) dias.
8.4.1. Será exigido atestado de capacidade técnica."""
ORIGINAL_VALUES = {"delivery_days": 30, "payment_days": 30, "requires_attestation": True}


def get_values(current):
    return {field: fact.value for field, fact in current.facts.items()}


def apply_errata(text):
    return extract_from_files(build_page(EDITAL), build_page(text, "amendment"))


@pytest.mark.parametrize(
    "errata",
    [
        "ERRATA\nOnde se lê: O prazo de entrega será de 30 (trinta) dias.\n"
        "Leia-se: O prazo de entrega será de 5 (cinco) dias.",
        "ONDE SE LÊ:\n5.1. Prazo de entrega: 30 dias\nLEIA-SE:\n5.1. Prazo de entrega: 5 dias",
        "No item 5.1, onde se lê “entrega em 30 dias”, leia-se “o prazo de entrega é de 5 dias”.",
        "O item 5.1 passa a ter a seguinte redação: O prazo de entrega será de 5 dias.",
        "O prazo de entrega fica alterado de 30 (trinta) para 5 (cinco) dias.",
        "Fica alterado o prazo de entrega de 30 dias para 5 dias.",
        "O prazo de entrega, que era de 30 dias, passa a ser de 5 dias.",
        "De: Prazo de entrega de 30 dias.\nPara: Prazo de entrega de 5 dias.",
    ],
)
def test_errata_replaces_the_value_and_keeps_both_sources(errata):
    current = apply_errata(errata)

    assert get_values(current) == ORIGINAL_VALUES | {"delivery_days": 5}
    assert current.facts["delivery_days"].page_indexes == [1]
    previous = current.amendments["delivery_days"].previous
    assert (previous.value, previous.page_indexes) == (30, [0])


@pytest.mark.parametrize(
    ("errata", "field"),
    [
        ("Prazo de entrega\nOnde se lê: 30 dias.\nLeia-se: 48 horas.", "delivery_days"),
        ("Onde se lê Leia-se\nPrazo de entrega: 30 dias 5 dias", "delivery_days"),
        ("O prazo de entrega de 30 dias fica ampliado em 10 dias.", "delivery_days"),
        ("A entrega passa a ser imediata, ficando sem efeito o item 5.1.", "delivery_days"),
        ("Fica excluída a exigência de atestado de capacidade técnica.", "requires_attestation"),
        ("Ficam suprimidos os itens:\na) Atestado de capacidade técnica;", "requires_attestation"),
        ("Fica excluído o item 8.4 do edital.", "requires_attestation"),
        (
            "Constou: prazo de entrega de 30 dias.\nCorreto: prazo de entrega de 5 dias.",
            "delivery_days",
        ),
    ],
)
def test_change_that_cannot_be_read_withdraws_the_fact(errata, field):
    current = apply_errata(errata)

    assert set(current.facts) == set(ORIGINAL_VALUES) - {field}
    assert current.amendments[field].page_index == 1


def test_replaced_term_without_a_subject_withdraws_each_term_of_that_length():
    current = apply_errata("Onde se lê: 30 (trinta) dias.\nLeia-se: 5 (cinco) dias.")

    assert set(current.facts) == {"requires_attestation"}


@pytest.mark.parametrize(
    "errata",
    [
        "Após impugnação, a entrega das propostas fica adiada para 25/01/2027.",
        "Onde se lê: prazo de entrega de 30 dias, na sede.\n"
        "Leia-se: prazo de entrega de 30 dias, no depósito.",
    ],
)
def test_errata_about_something_else_changes_no_fact(errata):
    current = apply_errata(errata)

    assert (get_values(current), current.amendments) == (ORIGINAL_VALUES, {})


def test_latest_errata_wins():
    current = extract_from_files(
        build_page(EDITAL, day=2),
        build_page("Leia-se: prazo de entrega de 12 dias.", "amendment", day=8),
        build_page("Leia-se: prazo de entrega de 5 dias.", "amendment", day=4),
    )

    assert current.facts["delivery_days"].value == 12


@pytest.mark.parametrize("reissue", [{"day": 9}, {"title": "Edital retificado"}])
def test_republished_edital_replaces_the_original(reissue):
    current = extract_from_files(
        build_page(EDITAL, day=2),
        build_page("O prazo de entrega será de 5 dias.", **reissue),
        build_page("O prazo de entrega será de 30 dias. Não haverá amostra.", "annex", day=2),
    )

    assert get_values(current) == {"delivery_days": 5, "requires_sample": False}


def test_edital_republished_after_an_errata_wins():
    current = extract_from_files(
        build_page(EDITAL, day=2),
        build_page("O prazo de entrega será de 8 dias.", day=9),
        build_page("Leia-se: prazo de entrega de 5 dias.", "amendment", day=4),
    )

    assert current.facts["delivery_days"].value == 8


def test_sentence_does_not_continue_in_the_next_file():
    current = extract_from_files(
        build_page("O prazo de entrega será de"), build_page("90 dias de garantia", "annex")
    )

    assert current.facts == {}


def test_summary_of_an_amended_tender_has_both_sources(client, session, services, owner):
    texts = {"Edital": EDITAL, "Errata": "Leia-se: O prazo de entrega é de 20 dias."}
    files = [build_attachment(services, build_pdf([text]), name) for name, text in texts.items()]
    path = f"/notices/{create_notice(session, attachments=files).id}/summary"
    client.post(path, headers=owner.headers)
    run_jobs(services)

    summary = client.get(path, headers=owner.headers).json()

    [fact] = [fact for fact in summary["facts"] if fact["field"] == "delivery_days"]
    previous = summary["amendments"][0]["previous"]
    assert (fact["value"], fact["pages"][0]["attachment_title"]) == (20, "Errata")
    assert (previous["value"], previous["pages"][0]["attachment_title"]) == (30, "Edital")
