import pytest

from tests.notice_factories import create_notice


def list_marked_texts(text, ranges):
    return [text[text_range["start"] : text_range["end"]] for text_range in ranges]


@pytest.mark.parametrize(
    ("query_text", "title", "expected"),
    [
        ("papel toalha", "Papéis toalha e higiênico", ["Papéis toalha"]),
        ("material limpeza", "Copa e materiais de limpeza", ["materiais de limpeza"]),
        ('"papel toalha"', "Papel higiênico e papel toalha", ["papel toalha"]),
        ("alcool ou luva", "Álcool em gel, máscaras e luvas", ["Álcool", "luvas"]),
        ("microondas", "Forno micro-ondas", ["micro-ondas"]),
        ("micro-ondas", "Forno microondas", ["microondas"]),
        ("nobreak", "Baterias para no-break", ["no-break"]),
        ("pneu -camara", "Pneus novos", ["Pneus"]),
    ],
)
def test_title_highlights_cover_the_written_words(session, search, query_text, title, expected):
    create_notice(session, title=title, object=title)

    [result] = search(query_text)["items"]

    assert list_marked_texts(title, result["title_highlights"]) == expected
    assert result["snippet"] is None


def test_agency_words_are_highlighted(session, search):
    create_notice(session, agency="Município de Jaú")

    [result] = search("limpeza jau")["items"]

    assert result["agency_highlights"] == [{"start": 13, "end": 16}]


def test_snippet_shows_the_object_when_the_title_lacks_the_word(session, search):
    create_notice(
        session, object="Aquisição de materiais de limpeza destinados às creches da rede municipal"
    )

    snippet = search("creche")["items"][0]["snippet"]

    assert snippet == {
        "item_number": None,
        "text": "…destinados às creches da rede municipal",
        "highlights": [{"start": 15, "end": 22}],
    }


def test_snippet_prefers_the_item_that_has_every_word(session, search):
    create_notice(
        session, [*["Papel higiênico"] * 5, "Toalha de mesa", "PAPÉIS TOALHA, 1000 folhas"]
    )

    snippet = search("papel toalha")["items"][0]["snippet"]

    assert snippet == {
        "item_number": 7,
        "text": "PAPÉIS TOALHA, 1000 folhas",
        "highlights": [{"start": 0, "end": 13}],
    }


def test_snippet_shows_the_word_that_the_title_lacks(session, search):
    create_notice(session, [*["Pano de limpeza"] * 5, "Água sanitária"])

    snippet = search("limpeza agua")["items"][0]["snippet"]

    assert snippet["text"] == "Água sanitária"


@pytest.mark.parametrize(
    ("query_text", "description"),
    [
        ("pão", "PÃES de queijo"),
        ("botão", "Botões"),
        ("item", "Itens diversos"),
        ("sal", "Sais minerais"),
        ("elétrico", "Chaleira elétrica"),
        ("motor", "Motores"),
        ("funil", "Funis"),
        ("portátil", "Rádios portáteis"),
        ("microondas", "Forno micro-ondas"),
        ('"álcool gel"', "Álcool em gel"),
    ],
)
def test_item_snippet_is_found_in_any_spelling(session, search, query_text, description):
    create_notice(session, [*["Saco para sala"] * 5, description])

    assert search(query_text)["items"][0]["snippet"]["text"] == description


def test_long_item_is_cut_at_whole_words(session, search):
    create_notice(session, ["embalagem " * 30 + "detergente" + " neutro" * 30])

    snippet = search("detergente")["items"][0]["snippet"]

    assert snippet["text"] == "…embalagem detergente" + " neutro" * 14 + "…"
    assert list_marked_texts(snippet["text"], snippet["highlights"]) == ["detergente"]
