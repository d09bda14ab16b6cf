import pytest

from dev.pdf import build_pdf
from tests.summaries.extraction import build_page, read_qualification

EDITAL = """9.1. Certidão Negativa de Débitos Trabalhistas.
9.2. Autorização de Funcionamento (AFE) expedida pela ANVISA.
9.3. Certidão negativa de falência, emitida há no máximo 30 (trinta) dias.
12.1. A multa por atraso é de 5% do valor do pedido."""
ALL_REQUIREMENTS = {"cndt", "anvisa_authorization", "bankruptcy"}


def apply_errata(text, edital=EDITAL):
    return read_qualification(build_page(edital), build_page(text, "amendment"))


@pytest.fixture
def search_amended_tender(client, owner, summarize_files):
    def search_pages(errata, query):
        notice_id = summarize_files(Edital=build_pdf([EDITAL]), Errata=build_pdf([errata]))
        path = f"/notices/{notice_id}/summary/search"
        hits = client.get(path, params={"q": query}, headers=owner.headers).json()["hits"]
        return {hit["page"]["attachment_title"]: hit["is_outdated"] for hit in hits}

    return search_pages


@pytest.mark.parametrize(
    "errata",
    [
        "Fica excluída a exigência de Autorização de Funcionamento (AFE) da ANVISA.",
        "Fica suprimido o item 9.2 do edital.",
    ],
)
def test_document_that_an_errata_removes_is_not_demanded(errata):
    assert set(apply_errata(errata).demands) == ALL_REQUIREMENTS - {"anvisa_authorization"}


@pytest.mark.parametrize(
    "errata",
    [
        "Fica excluída, para o lote 2, a exigência de Autorização de Funcionamento (AFE).",
        "Fica suprimida a alínea b do item 9.2.",
        "No item 9.2, onde se lê “expedida”, leia-se “emitida”.",
    ],
)
def test_document_that_an_errata_changes_in_part_is_still_demanded(errata):
    assert set(apply_errata(errata).demands) == ALL_REQUIREMENTS


def test_removal_of_a_number_that_two_clauses_have_removes_no_document():
    edital = f"{EDITAL}\nANEXO I\n9.2. A garantia é de um ano."

    assert set(apply_errata("Fica suprimido o item 9.2.", edital).demands) == ALL_REQUIREMENTS


def test_errata_adds_a_document():
    errata = "Fica incluído o item 9.4:\n9.4. Alvará de localização e funcionamento."

    assert set(apply_errata(errata).demands) == ALL_REQUIREMENTS | {"operating_permit"}


def test_errata_replaces_an_age_limit():
    errata = (
        "Onde se lê:\n9.3. Certidão negativa de falência, emitida há no máximo 30 (trinta) dias.\n"
        "Leia-se:\n9.3. Certidão negativa de falência, emitida há no máximo 90 (noventa) dias."
    )

    assert apply_errata(errata).age_limits["bankruptcy"] == (90, True)


def test_republished_edital_replaces_the_documents():
    republished_text = EDITAL.replace(EDITAL.splitlines()[1], "9.2. Texto reservado.")

    qualification = read_qualification(
        build_page(EDITAL, day=4), build_page(republished_text, day=8)
    )

    assert set(qualification.demands) == ALL_REQUIREMENTS - {"anvisa_authorization"}


def test_later_announcement_replaces_no_document():
    announcement = build_page("O pregão ocorrerá no dia 20.", day=8)

    qualification = read_qualification(build_page(EDITAL, day=4), announcement)

    assert set(qualification.demands) == ALL_REQUIREMENTS


@pytest.mark.parametrize(
    "errata",
    [
        "Onde se lê: A multa por atraso é de 5%.\nLeia-se: A multa por atraso é de 2%.",
        "O item 12.1 passa a ter a seguinte redação: A multa por atraso é de 2%.",
    ],
)
def test_search_marks_the_clause_that_an_errata_changes(search_amended_tender, errata):
    assert search_amended_tender(errata, "multa") == {"Edital": True, "Errata": False}


def test_search_does_not_mark_another_clause_of_that_page(search_amended_tender):
    errata = "O item 12.1 passa a ter a seguinte redação: A multa por atraso é de 2%."

    assert search_amended_tender(errata, "falência") == {"Edital": False}
