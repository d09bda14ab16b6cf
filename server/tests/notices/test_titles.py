import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from certame.notices.agencies import format_agency_name, format_unit_name
from certame.notices.titles import derive_title


@pytest.mark.parametrize(
    "object_text",
    [
        "Aquisição de papel toalha.",
        "Compra compartilhada de papel toalha",
        "REGISTRO DE PREÇOS PARA FUTURA E EVENTUAL AQUISIÇÃO DE PAPEL TOALHA",
        "Contratação de empresa(s) especializada(s) no fornecimento parcelado de Papel Toalha",
        "O presente pregão eletrônico tem por objeto a compra de papel toalha, conforme o edital",
        "Registro de preços, pelo prazo de 12 (doze) meses, para aquisição de papel toalha",
        "Escolha da proposta mais vantajosa para a contratação, por dispensa, de papel toalha",
        "PE 15/2027 - Aquisição de papel toalha para atender às necessidades da Secretaria",
    ],
)
def test_boilerplate_is_removed(object_text):
    assert derive_title(object_text) == "Papel toalha"


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("Contratação de empresa para prestação de serviços de poda", "Serviços de poda"),
        ("Empresa de engenharia para execução da obra de reforma da escola", "Reforma da escola"),
        ("Fornecimento e instalação de portas", "Fornecimento e instalação de portas"),
        ("Aquisição de registros de gaveta", "Registros de gaveta"),
        ("Aquisição de presentes de Natal", "Presentes de Natal"),
        ("Aquisição de e-books", "E-books"),
        ("Aquisição de 03 (três) notebooks", "3 notebooks"),
        ("Registro de preços, conforme o edital", "Registro de preços"),
    ],
)
def test_informative_opening_is_kept(object_text, expected):
    assert derive_title(object_text) == expected


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        (
            "PEC 15/2027 - REGISTRO DE PREÇOS PARA EVENTUAL PRESTAÇÃO, POR DEMANDA, DE SERVIÇOS "
            "ESPECIALIZADOS DE CONTROLE DE PRAGAS URBANAS",
            "Controle de pragas urbanas",
        ),
        ("ABC-020116/001947/2027-Registro de preços para aquisição de luvas", "Luvas"),
        ("Prestação de serviços, sob demanda, de lavagem de veículos", "Lavagem de veículos"),
        ("Obras e serviços de engenharia visando à reforma da praça", "Reforma da praça"),
        ("Pregão 70: Contratação de serviços médicos", "Serviços médicos"),
        ("FMS - Contratação de empresa visando à aquisição de macas", "Macas"),
        (
            "Serviços comuns de engenharia, com fornecimento de materiais e mão de obra, "
            "destinados à manutenção corretiva e à recuperação do telhado do fórum",
            "Manutenção corretiva e à recuperação do telhado do fórum",
        ),
    ],
)
def test_subject_is_found_behind_codes_and_remarks(object_text, expected):
    assert derive_title(object_text) == expected


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        (
            "Serviços de engenharia para atender às necessidades do Município",
            "Serviços de engenharia",
        ),
        ("Aquisição e instalação de portas", "Aquisição e instalação de portas"),
        (
            "Hospedagem por registro de preços, visando o encontro",
            "Hospedagem por registro de preços",
        ),
    ],
)
def test_title_stays_when_no_better_subject_follows(object_text, expected):
    assert derive_title(object_text) == expected


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("AQUISICAO DE GENEROS ALIMENTICIOS PARA O CRAS", "Gêneros alimentícios para o CRAS"),
        ("EPIS PARA O SAMU DE SAO JOAO DEL REI/MG", "EPIs para o SAMU de São João del Rei/MG"),
        (
            "REFORMA DA UBS PORTE II NO BAIRRO BELA VISTA",
            "Reforma da UBS porte II no bairro Bela Vista",
        ),
        ("DIPIRONA 500MG E DIESEL S10", "Dipirona 500mg e diesel S10"),
        ("PÁ CARREGADEIRA", "Pá carregadeira"),
        ("Servicos de manutencao eletrica", "Serviços de manutenção elétrica"),
    ],
)
def test_case_and_accents_are_restored(object_text, expected):
    assert derive_title(object_text, "São João del Rei") == expected


def test_long_object_is_cut_at_a_clause():
    object_text = "Perfuração de poço tubular profundo, incluindo " + "bombas, " * 30

    assert derive_title(object_text) == "Perfuração de poço tubular profundo"


def test_long_object_without_a_clause_ends_in_an_ellipsis():
    assert derive_title("parafuso " * 30) == "Parafuso" + " parafuso" * 10 + "…"


@settings(derandomize=True, database=None, deadline=None)
@given(
    st.lists(st.text() | st.sampled_from(["AQUISIÇÃO DE", "conforme", "(", "ß", "İ"]), max_size=60)
)
def test_title_has_at_most_100_characters(words):
    assert len(derive_title(" ".join(words), "Jaú")) <= 100


@pytest.mark.parametrize(
    ("legal_name", "expected"),
    [
        ("MUNICIPIO DE JAU", "Município de Jaú"),
        ("JAU CAMARA MUNICIPAL", "Câmara Municipal de Jaú"),
        ("FUNDO MUNICIPAL DE SAUDE", "Fundo Municipal de Saúde de Jaú"),
        ("UNIVERSIDADE FEDERAL DO PARA - UFPA", "Universidade Federal do Pará - UFPA"),
        ("COMPANHIA DE AGUAS S/A", "Companhia de Águas S/A"),
        ("Instituto de Pesquisas da USP", "Instituto de Pesquisas da USP"),
    ],
)
def test_agency_name_is_in_proper_case(legal_name, expected):
    assert format_agency_name(legal_name, "Jaú") == expected


@pytest.mark.parametrize(
    ("unit_name", "agency", "expected"),
    [
        ("MEX-2BATALHAO DE ENGENHARIA/SP", "Comando do Exército", "2 Batalhão de Engenharia"),
        ("2100 - SECRETARIA DE EDUCAçãO", "Município de Jaú", "Secretaria de Educação"),
        ("MSP-PREF.MUN.DE JAU - SP", "Município de Jaú", None),
        ("Unidade Única", "Município de Jaú", None),
        ("Setor de Compras e Licitações", "Município de Jaú", None),
        (None, "Município de Jaú", None),
    ],
)
def test_unit_name_is_kept_only_if_it_adds_to_the_agency(unit_name, agency, expected):
    assert format_unit_name(unit_name, agency, "Jaú") == expected
