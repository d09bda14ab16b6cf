import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import text

from certame.matching.keywords import list_alternatives
from certame.notices.search_vector import build_search_vector
from certame.search.highlights import find_highlights
from certame.search.query import SearchQuery, build_tsquery, parse_query

WORDS = ["papel", "toalha", "pneu", "álcool", "gel", "a4", "de"]
SYNTAX_FRAGMENTS = [*WORDS, *"\"'-“”()&|!:*\\<>@_\x00 \n", " ou ", "<->", "😀", "ﬃ", "x" * 90]

word_lists = st.lists(st.sampled_from(WORDS[:-1]), min_size=1, max_size=4)
query_texts = st.text(max_size=200) | st.lists(st.sampled_from(SYNTAX_FRAGMENTS)).map("".join)
property_settings = settings(max_examples=300, deadline=None, database=None)


@pytest.fixture(scope="module")
def matches_object(engine):
    def evaluate_match(query_text, object_text):
        values = {
            "document": build_search_vector(object_text, "Município de Jaú", []),
            "query": build_tsquery(parse_query(query_text), includes_agency=True),
        }
        statement = text("SELECT CAST(:document AS tsvector) @@ CAST(:query AS tsquery)")
        with engine.connect() as connection:
            return connection.scalar(statement, values)

    return evaluate_match


@pytest.mark.parametrize(
    ("query_text", "alternatives", "exclusions"),
    [
        ("Papéis toalha", [[("papel",), ("toalha",)]], []),
        ('"papel toalha"', [[("papel", "toalha")]], []),
        ("“papel toalha”", [[("papel", "toalha")]], []),
        ('"papel toalha', [[("papel", "toalha")]], []),
        ("papel toalha OU pneu", [[("papel",), ("toalha",)], [("pneu",)]], []),
        ('"pneu ou gel"', [[("pneu", "gel")]], []),
        ("ou pneu ou ou", [[("pneu",)]], []),
        ("pneu ou gel -papel", [[("pneu",)], [("gel",)]], [("papel",)]),
        ('pneu -"papel toalha"', [[("pneu",)]], [("papel", "toalha")]),
        ("pneu -papel-toalha", [[("pneu",)]], [("papel", "toalha")]),
        ("papel - toalha", [[("papel",), ("toalha",)]], []),
        ("papel-toalha", [[("papel",), ("toalha",)]], []),
        ("edital 10/2027", [[("edital",), ("10", "2027")]], []),
        ('tv 50" led hd', [[("tv",), ("50",), ("led",), ("hd",)]], []),
    ],
)
def test_text_is_parsed_into_alternatives_and_exclusions(query_text, alternatives, exclusions):
    expected = SearchQuery(tuple(map(tuple, alternatives)), tuple(exclusions))

    assert parse_query(query_text) == expected


@pytest.mark.parametrize("keyword", ["", "de para", '""', "-", "ou", "!&|", "😀"])
def test_keyword_without_searchable_word_has_no_tsquery(keyword):
    assert list_alternatives(keyword) == ()


def test_terms_after_the_thirtieth_are_ignored():
    [terms] = parse_query(" ".join(map(str, range(1, 41)))).alternatives

    assert terms[-1] == ("30",)


@seed(1)
@property_settings
@given(query_text=query_texts)
def test_any_text_gives_a_valid_tsquery_unless_it_has_no_terms(matches_object, query_text):
    is_match = matches_object(query_text, query_text)

    assert (is_match is None) == parse_query(query_text).is_empty


@seed(2)
@property_settings
@given(phrase=word_lists, document=st.lists(st.sampled_from(WORDS[:-1]), max_size=30))
def test_phrase_matches_only_consecutive_words(matches_object, phrase, document):
    phrase_text, object_text = " ".join(phrase), " ".join(document)

    assert matches_object(f'"{phrase_text}"', object_text) == (phrase_text in object_text)


@seed(3)
@property_settings
@given(first=word_lists, second=word_lists, excluded=word_lists, document=word_lists)
def test_operators_follow_set_logic(matches_object, first, second, excluded, document):
    query_text = f"{' '.join(first)} ou {' '.join(second)} -{excluded[0]}"
    has_alternative = set(first) <= set(document) or set(second) <= set(document)

    is_match = matches_object(query_text, " ".join(document))

    assert is_match == (has_alternative and excluded[0] not in document)


@seed(4)
@property_settings
@given(words=word_lists)
def test_case_and_hyphens_do_not_change_the_query(words):
    assert parse_query("-".join(words).upper()) == parse_query(" ".join(words))


@seed(5)
@property_settings
@given(query_text=query_texts, title=query_texts)
def test_highlights_are_ordered_ranges_of_the_text(query_text, title):
    ranges = find_highlights(title, parse_query(query_text)).ranges

    offsets = [0, *(offset for item in ranges for offset in (item.start, item.end)), len(title)]
    assert offsets == sorted(offsets)
