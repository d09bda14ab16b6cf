import pytest


def fetch_items(client, table, query):
    return client.get(f"/reference/{table}", params={"q": query}).json()["items"]


@pytest.mark.parametrize("query", ["4761003", "4761-0/03", "47.61-0-03"])
def test_cnae_is_found_by_code(client, query):
    assert fetch_items(client, "cnaes", query) == [
        {"code": "4761003", "name": "Comércio varejista de artigos de papelaria"}
    ]


def test_cnae_is_found_by_code_prefix(client):
    cnaes = fetch_items(client, "cnaes", "4761")

    assert [cnae["code"] for cnae in cnaes] == ["4761001", "4761002", "4761003"]


@pytest.mark.parametrize("query", ["COMERCIO varej papel", "varejistas de papelarias"])
def test_cnae_is_found_by_half_typed_or_plural_words(client, query):
    assert fetch_items(client, "cnaes", query)[0]["code"] == "4761003"


@pytest.mark.parametrize("query", ["sao paulo", "São Paulo/SP", "3550308"])
def test_exact_municipality_comes_first(client, query):
    assert fetch_items(client, "municipalities", query)[0] == {
        "code": "3550308",
        "name": "São Paulo",
        "uf": "SP",
    }


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("sao jose", "São José dos Campos/SP"),
        ("porto", "Porto Alegre/RS"),
        ("belem", "Belém/PA"),
        ("itu", "Itu/SP"),
        ("sao jose pinhais", "São José dos Pinhais/PR"),
        ("cascavel ce", "Cascavel/CE"),
    ],
)
def test_likeliest_municipality_comes_first(client, query, expected_label):
    municipality = fetch_items(client, "municipalities", query)[0]

    assert f"{municipality['name']}/{municipality['uf']}" == expected_label


def test_small_town_is_listed_when_its_whole_name_is_typed(client):
    municipalities = fetch_items(client, "municipalities", "porto")

    assert {"code": "2208502", "name": "Porto", "uf": "PI"} in municipalities


@pytest.mark.parametrize("table", ["cnaes", "municipalities"])
def test_query_without_words_finds_nothing(client, table):
    assert fetch_items(client, table, " %\x00") == []
