import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from certame.classification.classifier import Classification, classify_notice


def get_sectors(object_text, item_descriptions=()):
    return classify_notice(object_text, item_descriptions).sectors


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("Aquisição de 02 (dois) veículos", "cars"),
        ("Locação de 02 (dois) veículos sem motorista", "vehicle_rental"),
        ("Manutenção preventiva e corretiva em ambulâncias", "vehicle_maintenance"),
        ("Aquisição de peças e acessórios para caminhões", "vehicle_parts"),
        ("Contratação de seguro para os veículos da frota", "insurance"),
        ("Aquisição de serviço de manutenção de viaturas", "vehicle_maintenance"),
        ("Fornecimento e instalação de aparelhos de ar-condicionado", "air_conditioners"),
        ("Serviços de instalação de aparelhos de ar-condicionado", "hvac_services"),
        ("Aquisição de massa asfáltica", "asphalt"),
        ("Aplicação de massa asfáltica", "road_paving"),
        ("Elaboração de projetos de pavimentação e drenagem pluvial", "engineering_design"),
    ],
)
def test_action_selects_the_supplier(object_text, expected):
    assert get_sectors(object_text) == [expected]


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("Construção de creche na Rua das Flores", "building_construction"),
        ("Reforma e ampliação da praça central", "public_spaces"),
        ("Recuperação da ponte sobre o rio Pardo", "bridges"),
        ("Construção de depósito de medicamentos", "building_construction"),
        ("Aquisição de cadeiras para a creche", "furniture"),
    ],
)
def test_place_is_the_subject_only_of_a_work(object_text, expected):
    assert get_sectors(object_text) == [expected]


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("Aquisição de pneus destinados ao transporte escolar", "tires"),
        ("Aquisição de pneus para caminhões, ônibus e tratores", "tires"),
        ("Manutenção de elevadores, com fornecimento de peças e lubrificantes", "elevators"),
        ("Licença de software de gestão, incluindo treinamento", "management_software"),
        ("Automóvel hatch, quatro portas, ar-condicionado, alarme", "cars"),
        ("Aquisição de uniformes para a Secretaria de Esportes e Eventos", "uniforms"),
    ],
)
def test_what_follows_the_subject_adds_no_sector(object_text, expected):
    assert get_sectors(object_text) == [expected]


@pytest.mark.parametrize(
    "object_text",
    [
        "[LICITANET] - REGISTRO DE PREÇOS PARA FUTURA E EVENTUAL AQUISIÇÃO DE MEDICAMENTOS",
        "A presente licitação tem por objeto o registro de preços visando a compra de medicamentos",
        "Aquisição, para a Secretaria de Saúde, de medicamentos",
        "aquisicao de medicamnetos",
        "aquisição demedicamentos",
        "Olaparibe 150 mg",
    ],
)
def test_subject_is_found_however_the_object_is_written(object_text):
    assert get_sectors(object_text) == ["medicines"]


def test_subject_is_found_after_an_inserted_clause():
    assert get_sectors("Manutenção, com fornecimento de peças, em autoclaves") == [
        "medical_equipment_maintenance"
    ]


def test_enumeration_has_several_sectors():
    sectors = get_sectors("Aquisição de materiais elétricos, hidráulicos e de pintura")

    assert sectors == ["electrical_supplies", "plumbing_supplies", "paints"]


def test_qualifier_applies_to_every_listed_head():
    sectors = get_sectors("Aquisição de materiais e equipamentos odontológicos")

    assert sectors == ["dental_supplies", "dental_equipment"]


def test_enumeration_resumes_after_a_complement():
    sectors = get_sectors("Aquisição de pneus para caminhões e gêneros alimentícios")

    assert sectors == ["tires", "groceries"]


def test_phrase_does_not_match_across_a_comma():
    assert get_sectors("Aquisição de mesa, som") == ["furniture"]


def test_complement_changes_the_supplier():
    assert get_sectors("Aquisição de vacinas destinadas ao canil") == ["veterinary_products"]


def test_generic_goods_take_the_supplies_of_their_purpose():
    sectors = get_sectors("Aquisição de materiais destinados à manutenção da iluminação pública")

    assert sectors == ["electrical_supplies"]


def test_raw_material_is_not_the_subject():
    assert get_sectors("Aquisição de pinças de aço") == ["medical_supplies"]


def test_vague_object_has_no_codes():
    assert classify_notice("Aquisição de material de consumo") == Classification([], [], [])


def test_negated_exclusive_labor_is_not_outsourcing():
    assert get_sectors("Serviços com dedicação exclusiva de mão de obra") == ["outsourced_staff"]
    assert get_sectors("Serviços sem dedicação exclusiva de mão de obra") == []


def test_items_decide_when_the_object_is_vague():
    items = ["Seringa 5 ml", "Gaze estéril", "Cateter 22G", "Sonda uretral", "Atadura", "Caderno"]

    assert get_sectors("Aquisição de material de consumo", items) == ["medical_supplies"]


def test_items_add_the_goods_that_the_object_omits():
    items = ["Caneta esferográfica", "Toner preto", "Cartucho de tinta"]

    assert get_sectors("Material de expediente", items) == ["stationery", "computer_supplies"]


def test_single_item_adds_no_sector_to_a_specific_object():
    assert get_sectors("Material de expediente", ["Caneta", "Toner preto"]) == ["stationery"]


def test_unrecognized_items_leave_the_sectors_of_the_object():
    assert get_sectors("Material de expediente", ["Lote 1", "Lote 2", ""]) == ["stationery"]


def test_items_of_a_work_add_no_sector():
    assert get_sectors("Reforma de escola", ["Cimento", "Tinta"]) == ["building_construction"]


def test_code_that_other_trades_register_is_secondary():
    classification = classify_notice("Aquisição de fogos de artifício e gás de cozinha")

    assert classification.cnae_codes == ["4789006", "2092402", "2092401", "4682600"]
    assert classification.secondary_cnae_codes == ["4784900"]


WORDS = "aquisição de para com e , ( serviço peças reforma escola pneus visando incluindo x \0"


@seed(1)
@settings(deadline=None)
@given(st.lists(st.sampled_from(WORDS.split()) | st.text(max_size=12), max_size=25).map(" ".join))
def test_any_text_has_codes_exactly_when_it_has_sectors(text):
    result = classify_notice(text, [text])

    assert bool(result.sectors) == bool(result.cnae_codes or result.secondary_cnae_codes)
