import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import text

from certame.matching.keywords import list_alternatives
from certame.notices.models import Notice
from certame.notices.search_vector import index_notice
from certame.search.highlights import Highlighter
from certame.search.interpretation import interpret_text
from certame.search.query import SearchQuery, parse_query
from certame.search.schemas import SpellingChanges
from certame.search.text_condition import build_text_condition

WORDS = ["papel", "toalha", "pneu", "álcool", "gel", "a4", "de"]
SYNTAX_FRAGMENTS = [*WORDS, *"\"'-“”()&|!:*\\<>@_\x00 \n", " ou ", "<->", "😀", "ﬃ", "x" * 90]

word_lists = st.lists(st.sampled_from(WORDS[:-1]), min_size=1, max_size=4)
query_texts = st.text(max_size=200) | st.lists(st.sampled_from(SYNTAX_FRAGMENTS)).map("".join)
property_settings = settings(max_examples=300, deadline=None, database=None)


@pytest.fixture(scope="module")
def matches_object(engine):
    def evaluate_match(query_text, object_text, item_descriptions=(), precision="exact"):
        notice = Notice(object=object_text, title="", agency="Município de Jaú", modality="")
        index_notice(notice, item_descriptions)
        condition = build_text_condition(interpret_text(query_text, SpellingChanges()))
        tsqueries = {
            "exact": f"({condition.required}) & !({condition.excluded or '_absent'})",
            "superset": condition.superset,
            "subset": condition.subset,
        }
        statement = text("SELECT CAST(:document AS tsvector) @@ CAST(:query AS tsquery)")
        with engine.connect() as connection:
            return connection.scalar(
                statement, {"document": notice.search_vector, "query": tsqueries[precision]}
            )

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


def test_every_term_is_kept():
    [terms] = parse_query(" ".join(map(str, range(1, 41)))).alternatives

    assert terms[-1] == ("40",)


@seed(1)
@property_settings
@given(query_text=query_texts)
def test_any_text_gives_a_valid_tsquery(matches_object, query_text):
    assert matches_object(query_text, query_text) is not None


@seed(6)
@property_settings
@given(
    query_text=st.lists(st.sampled_from([*WORDS, '"', "-gel", "ou"]), max_size=6).map(" ".join),
    object_words=word_lists,
    items=st.lists(word_lists.map(" ".join), max_size=3),
)
def test_index_approximations_enclose_the_matches(matches_object, query_text, object_words, items):
    in_subset, is_match, in_superset = (
        matches_object(query_text, " ".join(object_words), items, precision)
        for precision in ("subset", "exact", "superset")
    )

    assert in_subset <= is_match <= in_superset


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
    highlighter = Highlighter(interpret_text(query_text, SpellingChanges()).operands)

    ranges = highlighter.find_highlights(title).ranges

    offsets = [0, *(offset for item in ranges for offset in (item.start, item.end)), len(title)]
    assert offsets == sorted(offsets)
