import pytest

from tests.notice_factories import create_notice


def create_city_notice(session, city, object_text="Pneus", **values):
    return create_notice(
        session, agency=f"Município de {city}", municipality=city, object=object_text, **values
    )


@pytest.mark.parametrize("query_text", ["dedetização praia grande", "Praia Grande/SP"])
def test_city_is_searched(session, search_ids, query_text):
    values = {"object": "Dedetização", "agency": "Comando do Exército"}
    create_notice(session, id="expected", municipality="Praia Grande", **values)
    create_notice(session, municipality="Campo Grande", **values)

    assert search_ids(query_text) == ["expected"]


@pytest.mark.parametrize(
    ("query_text", "uf"),
    [("pneus MG", "MG"), ("pneus minas gerais", "MG"), ("pneus Pará", "PA"), ("pará pneus", "PA")],
)
def test_state_is_searched(session, search_ids, query_text, uf):
    create_notice(session, id="expected", object="Pneus", uf=uf)
    create_notice(session, object="Pneus")

    assert search_ids(query_text) == ["expected"]


@pytest.mark.parametrize("query_text", ["dipirona 500 mg", "mg"])
def test_measure_is_not_a_state(session, search_ids, query_text):
    create_notice(session, ["Dipirona, 500 comprimidos"], uf="MG")

    assert search_ids(query_text) == []


@pytest.mark.parametrize(
    ("query_text", "values"),
    [
        (
            "Hospital Universitário Grande Dourados",
            {"unit_name": "Hospital Universitário Grande Dourados"},
        ),
        ("hospital universitário antonio pedro", {"unit_name": "Hosp. Univ. Antonio Pedro"}),
        ("unicamp", {"agency": "Universidade Estadual de Campinas"}),
        ("USP", {"agency": "Universidade de São Paulo"}),
        ("ufrgs", {"agency": "Universidade Federal do Rio Grande do Sul"}),
        ("ufpa", {"agency": "Universidade Federal do Pará", "uf": "PA"}),
        ("ifsp", {"agency": "Instituto Federal de Educação, Ciência e Tecnologia de São Paulo"}),
        ("tjsp", {"agency": "São Paulo Tribunal de Justiça"}),
        ("TRE-SP", {"unit_name": "Tribunal Regional Eleitoral de São Paulo"}),
        ("trt15", {"unit_name": "Tribunal Regional do Trabalho da 15a. Região"}),
        ("inss", {"agency": "Instituto Nacional do Seguro Social"}),
        ("saae", {"agency": "Serviço Autônomo de Água e Esgoto"}),
    ],
)
def test_unit_and_acronyms_are_searched(session, search_ids, query_text, values):
    create_notice(session, id="expected", **values)
    create_notice(session, agency="Universidade Federal de Lavras", uf="MG")

    assert search_ids(query_text) == ["expected"]


def test_initials_that_spell_a_word_are_no_acronym(session, search_ids):
    create_notice(session, agency="Secretaria de Administração e Logística")

    assert search_ids("sal") == []


def test_second_word_of_the_modality_is_not_searched_alone(session, search_ids):
    create_notice(session, object="Ponto de ônibus", modality="Pregão eletrônico")

    assert search_ids("ponto eletrônico") == []


@pytest.mark.parametrize(
    ("query_text", "city", "other_city"),
    [
        ("prefeitura de campinas", "Campinas", "Campina Grande do Sul"),
        ('"prefeitura de campinas"', "Campinas", "Campina Grande do Sul"),
        ("santos", "Santos", "Santo André"),
        ("campina", "Campina Verde", "Campinas"),
    ],
)
def test_names_are_not_folded_as_plurals(session, search_ids, query_text, city, other_city):
    create_city_notice(session, city, id="expected")
    mention = f"Pneus para a Prefeitura de {other_city}"
    create_city_notice(session, other_city, mention, item_descriptions=[mention])

    assert search_ids(query_text) == ["expected"]


@pytest.mark.parametrize("city", ["Pará de Minas", "São Gonçalo do Pará"])
def test_state_in_the_name_of_a_city_is_not_required(session, search_ids, city):
    create_city_notice(session, city, id="expected", uf="MG")

    assert search_ids(f"pneus {city}") == ["expected"]


def test_words_of_a_city_count_only_together(session, search_ids):
    create_city_notice(session, "São José dos Campos", id="expected")
    create_city_notice(session, "São José do Rio Preto", "Pneus para atividades de campo")

    assert search_ids("pneus sao jose dos campos") == ["expected"]


def test_product_that_is_also_a_city_can_have_its_words_apart(session, search_ids):
    create_notice(session, ["Cabo flexível verde"], id="expected")

    assert search_ids("cabo verde") == ["expected"]


def test_product_is_found_in_the_city_of_its_name(session, search_ids):
    create_city_notice(session, "Vassouras", "Vassouras e rodos", id="expected")
    create_city_notice(session, "Vassouras", "Pneus para o Município de Vassouras")

    assert search_ids("vassoura") == ["expected"]


def test_unit_and_city_are_highlighted(session, search):
    create_notice(
        session, agency="Ebserh", unit_name="Hospital de Clínicas", municipality="Curitiba"
    )

    [result] = search("hospital curitiba")["items"]

    assert result["unit_highlights"] == [{"start": 0, "end": 8}]
    assert result["municipality_highlights"] == [{"start": 0, "end": 8}]
