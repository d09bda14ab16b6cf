import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from certame.notices.models import NoticeStatus
from tests.notice_factories import create_duplicate, create_notice

CONTROL_NUMBER = "46634101000115-1-000116/2027"
TYPED_FRAGMENTS = [
    *'"-/.: \x00٣½0',
    " ou ",
    "2026",
    "pará",
    "são paulo",
    "merenda",
    "http://",
    "nº",
    "ßß",
]


@pytest.mark.parametrize(
    ("query_text", "object_text"),
    [
        ("pneu", "AQUISIÇÃO DE PNEUS"),
        ("LICITACOES", "Assessoria em licitação"),
        ("papéis", "Papel sulfite"),
        ("camara", "Pneus/câmaras de ar"),
        ("ar-condicionado", "Manutenção de ar condicionado"),
        ("ar condicionado", "Aparelhos de ar-condicionado"),
        ("microondas", "Forno de micro-ondas"),
        ("micro-ondas", "Forno microondas"),
        ("micro ondas", "Forno microondas"),
        ("microonibus", "Locação de micro-ônibus"),
        ("moto-serra", "Peças para motosserras"),
        ("diesel s10", "Óleo diesel S-10"),
        ("papel a4", "Papel A-4"),
        ("nobreak", "Baterias para no-break"),
        ("no-break", "Aquisição de nobreaks"),
        ('"material limpeza"', "Materiais de limpeza"),
    ],
)
def test_spelling_variants_find_the_notice(session, search_ids, query_text, object_text):
    create_notice(session, id="expected", object=object_text)
    create_notice(session, object="Reforma de escola")

    assert search_ids(query_text) == ["expected"]


@pytest.mark.parametrize(
    ("query_text", "object_text"),
    [
        ("porta", "Serviços de portaria"),
        ("sal", "Reforma de sala"),
        ("calça", "Balde c/ alça"),
        ("102027", "Edital 10/2027"),
        ('"papel toalha"', "Papel sulfite e toalha de mesa"),
        ("pneu -recapagem", "Recapagem de pneus"),
        ("de para", "Pneus para a frota de ônibus"),
    ],
)
def test_different_words_do_not_find_the_notice(session, search_ids, query_text, object_text):
    create_notice(session, object=object_text)

    assert search_ids(query_text) == []


def test_words_may_be_spread_over_object_items_and_agency(session, search_ids):
    create_notice(session, ["Detergente"], id="a", object="Limpeza", agency="Município de Jaú")

    assert search_ids("limpeza detergente jau") == ["a"]


def test_words_that_only_items_have_must_share_an_item(session, search_ids):
    create_notice(session, ["Dipirona 1 g", "Paracetamol 500 mg"])
    create_notice(session, ["Luva", "Dipirona sódica 500 MG"], id="expected")

    assert search_ids("dipirona 500mg") == ["expected"]


@pytest.mark.parametrize("query_text", ['"prefeitura de Jaú"', "município jau"])
def test_city_government_is_found_by_either_name(session, search_ids, query_text):
    create_notice(session, id="a", agency="Município de Jaú")
    create_notice(session, id="b", agency="Prefeitura Municipal de Jaú")
    create_notice(session, agency="Câmara Municipal de Jaú")

    assert search_ids(query_text) == ["b", "a"]


@pytest.mark.parametrize("phrase", ['"branco pano"', '"papel toalha azul"'])
def test_phrase_does_not_span_two_items(session, search_ids, phrase):
    create_notice(session, ["Papel toalha branco", "Pano toalha azul"])

    assert search_ids(phrase) == []


def test_phrase_is_found_in_the_last_of_thousands_of_similar_items(session, search):
    descriptions = [f"Parafuso sextavado em aço carbono polido, modelo {n}" for n in range(3000)]
    create_notice(session, [*descriptions, "Parafuso sextavado zincado"])

    [result] = search('"parafuso sextavado zincado"')["items"]

    assert result["snippet"]["item_number"] == 3001


def test_words_of_two_distant_items_are_not_one_item(session, search_ids):
    descriptions = ["Dipirona 1g", *["Seringa"] * 254, "Paracetamol 500mg"]
    create_notice(session, descriptions, id="large")

    assert search_ids("dipirona 500mg") == []


def test_word_that_most_items_have_is_found_with_a_word_of_the_last(session, search_ids):
    create_notice(session, [*["Comprimido revestido"] * 300, "Comprimido dipirona"], id="large")

    assert search_ids("dipirona comprimido") == ["large"]


def test_oversized_document_keeps_the_words_of_its_last_item(session, search_ids):
    descriptions = [" ".join(f"ref{item}x{n}" for n in range(100)) for item in range(400)]
    create_notice(session, [*descriptions, "Estetoscópio"], id="large")

    assert search_ids("estetoscópio") == ["large"]


@pytest.mark.parametrize("distinct_word_count", [3, 12])
def test_phrase_is_found_in_the_last_of_10000_items(
    session, client, viewer, search, search_ids, distinct_word_count
):
    descriptions = [
        " aço ".join(["Luva", *(f"r{item}x{n}" for n in range(distinct_word_count)), "cirúrgica"])
        for item in range(9999)
    ]
    create_notice(session, [*descriptions, "Luva cirúrgica estéril"])

    [result] = search('"luva cirúrgica estéril"')["items"]
    count = client.get('/notices/count?q="luva cirúrgica"', headers=viewer.headers).json()["count"]

    assert (result["snippet"]["item_number"], count) == (10_000, 1)
    assert search_ids('"cirúrgica luva"') == search_ids('luva -"luva cirúrgica"') == []


def test_last_of_many_terms_counts(session, search_ids):
    words = [f"w{number}" for number in range(45)]
    create_notice(session, id="expected", object=" ".join(words))
    create_notice(session, object=" ".join(words[:-1]))

    assert search_ids(" ".join(words)) == ["expected"]


def test_count_equals_the_results_when_documents_decide(session, client, viewer):
    create_notice(session, ["Papel toalha"])
    create_notice(session, ["Toalha de papel"])
    create_notice(session, ["Toalha de mesa", "Papel sulfite"])

    response = client.get("/notices/count?q=papel toalha", headers=viewer.headers)

    assert response.json()["count"] == 2


def test_exclusion_alone_lists_the_other_notices(session, search_ids):
    create_notice(session, object="Pneus")
    create_notice(session, id="other", object="Papel")

    assert search_ids("-pneu") == ["other"]


@pytest.mark.parametrize(
    "pasted_text",
    [
        CONTROL_NUMBER,
        f" Id contratação PNCP: {CONTROL_NUMBER}\n",
        "46634101000115-1-116/2027",
        "https://pncp.gov.br/app/editais/46634101000115/2027/116",
        "pncp.gov.br/app/editais/46634101000115/2027/116?pagina=1",
        "https://pncp.gov.br/pncp-api/v1/orgaos/46634101000115/compras/2027/116/arquivos/1",
        "certame://notices/46634101000115-1-000116%2F2027",
    ],
)
def test_pasted_reference_finds_its_notice(session, search_ids, pasted_text):
    create_notice(session, id=CONTROL_NUMBER)
    create_notice(session, id="46634101000115-1-000117/2027")

    assert search_ids(pasted_text) == [CONTROL_NUMBER]


def test_control_number_ignores_the_filters(session, search_ids):
    create_notice(session, id=CONTROL_NUMBER, status=NoticeStatus.CLOSED)

    assert search_ids(CONTROL_NUMBER, status="open", uf="RJ") == [CONTROL_NUMBER]


@pytest.mark.parametrize("query_text", ["", "limpeza", CONTROL_NUMBER])
def test_duplicate_group_is_found_as_its_listed_record(session, search_ids, query_text):
    create_notice(session, id="listed")
    create_duplicate(session, "listed", id=CONTROL_NUMBER)

    assert search_ids(query_text) == ["listed"]


@pytest.mark.parametrize("query_text", ["pneu\x00", "pneu & | ! ( :*", "'pneu';--", "pneu 😀"])
def test_symbols_are_ignored(session, search_ids, query_text):
    create_notice(session, ["Pneus"], id="a")

    assert search_ids(query_text) == ["a"]


@seed(1)
@settings(
    max_examples=60,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    query_text=st.text(max_size=200)
    | st.lists(st.sampled_from(TYPED_FRAGMENTS), max_size=12).map("".join)
)
def test_any_text_is_answered(client, viewer, query_text):
    responses = [
        client.get(path, params={"q": query_text, "order": "relevance"}, headers=viewer.headers)
        for path in ("/notices", "/notices/count", "/notices/completions", "/notices/buyers")
    ]

    assert [response.status_code for response in responses] == [200] * 4


def test_query_of_200_characters_is_accepted(search_ids):
    assert search_ids("x" * 200) == []


@pytest.mark.parametrize("path", ["/notices", "/notices/count"])
def test_query_over_200_characters_is_refused(client, viewer, path):
    response = client.get(path, params={"q": "x" * 201}, headers=viewer.headers)

    assert response.status_code == 422
    assert response.json() == {
        "code": "query_too_long",
        "detail": "q has 201 characters; the limit is 200.",
    }
