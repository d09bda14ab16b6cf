import pytest

from tests.notice_factories import create_notice


def list_ids(page):
    return [result["id"] for result in page["items"]]


@pytest.mark.parametrize(
    ("query_text", "corrected_text", "object_text"),
    [
        ("detetização", "dedetização", "Serviços de dedetização"),
        ("detetisação", "dedetização", "Serviços de dedetização"),
        ("cadera giratoria", "cadeiras giratoria", "Cadeiras giratórias"),
        ("material odontologio", "material odontológico", "Material odontológico"),
        ("imrpessora -cadera", "impressora -cadera", "Locação de impressora"),
        ("pneus botucattu", "pneus botucatu", "Pneus"),
    ],
)
def test_mistyped_word_is_corrected(session, search, query_text, corrected_text, object_text):
    create_notice(session, id="expected", object=object_text)
    create_notice(session, object="Reforma de escola")

    page = search(query_text)

    assert list_ids(page) == ["expected"]
    assert page["explanation"]["corrected_text"] == corrected_text


def test_other_words_choose_between_two_corrections(session, search_ids):
    create_notice(session, id="expected", object="Madeira serrada")
    for _ in range(3):
        create_notice(session, object="Cadeira giratória")

    assert search_ids("nadeira serrada") == ["expected"]


def test_correction_takes_precedence_over_a_mistyped_completion(session, search):
    create_notice(session, object="Materiais odontológiocos")
    for _ in range(9):
        create_notice(session, object="Material odontológico")

    assert search("odontologio")["explanation"]["corrected_text"] == "odontológico"


def test_typing_error_that_a_notice_shares_finds_both_spellings(session, search_ids):
    for _ in range(30):
        create_notice(session, object="Impressoras")
    create_notice(session, object="Impresssoras")

    assert len(search_ids("impresssoras", limit=50)) == 31


@pytest.mark.parametrize("query_text", ['"cadera"', "madeira", "cadeia"])
def test_quoted_and_valid_words_are_not_corrected(session, search, query_text):
    create_notice(session, object="Cadeira")
    create_notice(session, object="Reforma da cadeia pública", uf="RJ")

    page = search(query_text, uf="SP")

    assert (page["items"], page["explanation"]["corrected_text"]) == ([], None)


@pytest.mark.parametrize("query_text", ["cadera", "cadei"])
def test_exact_spelling_disables_the_correction(session, search_ids, query_text):
    create_notice(session, object="Cadeira")

    assert search_ids(query_text, is_spelling_exact=True) == []


def test_count_follows_the_correction(session, client, viewer):
    create_notice(session, object="Cadeira")

    assert client.get("/notices/count?q=cadera", headers=viewer.headers).json()["count"] == 1


@pytest.mark.parametrize(
    ("query_text", "completions"),
    [("odonto", ["odontologia", "odontológicos"]), ("dedetiz botucatu", ["dedetização"])],
)
def test_half_typed_word_finds_its_completions(session, search, query_text, completions):
    create_notice(session, ["Insumos odontológicos", "Curso de odontologia"], object="Dedetização")

    page = search(query_text)

    assert len(page["items"]) == 1
    assert page["explanation"]["completions"] == completions


@pytest.mark.parametrize(
    ("typed_text", "expected"),
    [
        ("material ODONTO", ["material odontológico", "material odontologia"]),
        ("od", []),
        ("odonto ", []),
        ("odontologia", []),
    ],
)
def test_last_word_is_completed_by_frequency(session, client, viewer, typed_text, expected):
    for object_text in ("Odontologia", "Material odontológico", "Consultório odontológico"):
        create_notice(session, object=object_text)

    response = client.get("/notices/completions", params={"q": typed_text}, headers=viewer.headers)

    assert response.json()["items"] == expected


def test_synonyms_are_searched_and_shown(session, search):
    create_notice(session, id="typed", object="Merenda")
    create_notice(session, id="synonym", object="Gêneros para a alimentação escolar")
    create_notice(session, object="Alimentação hospitalar e transporte escolar")

    page = search("merenda")

    assert list_ids(page) == ["synonym", "typed"]
    assert "alimentação escolar" in page["explanation"]["synonyms"]


def test_phrase_has_synonyms_beside_other_words(session, search_ids):
    create_notice(session, ["Dedetização"], id="expected")
    create_notice(session, ["Dedetização"], agency="Câmara", municipality="Jaú")

    assert search_ids("controle de pragas botucatu") == ["expected"]


def test_removed_synonym_is_neither_searched_nor_shown(session, search):
    create_notice(session, id="kept", object="Desinsetização")
    create_notice(session, object="Controle de pragas")

    page = search("dedetização", excluded_synonym="Controle de pragas")

    assert list_ids(page) == ["kept"]
    assert "controle de pragas" not in page["explanation"]["synonyms"]


def test_quoted_word_has_no_synonym(session, search_ids):
    create_notice(session, object="Alimentação escolar")

    assert search_ids('"merenda"') == []


@pytest.mark.parametrize(
    ("query_text", "expected"),
    [("pneu - para 轮胎 😀", ["轮胎", "😀"]), ("ambulância tipo A", ["A"]), ("mesa e cadeira", [])],
)
def test_what_cannot_be_searched_is_reported(search, query_text, expected):
    assert search(query_text)["explanation"]["ignored_words"] == expected
