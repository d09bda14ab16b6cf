from unittest.mock import Mock

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from certame.classification import classifier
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
        ("Aquisição de cadeiras para a creche", "office_furniture"),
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


@pytest.mark.parametrize(
    ("object_text", "expected"),
    [
        ("Implantação, treinamento e suporte de software de gestão", "management_software"),
        ("Locação, transporte, montagem e desmontagem de tendas", "event_structures"),
        ("Locação, sem motorista, de veículos", "vehicle_rental"),
        ("Aquisição com instalação de climatizadores", "air_conditioners"),
        ("Serviços de manutenção e fornecimento de peças para ônibus", "vehicle_maintenance"),
        ("Execução de serviços de sonorização", "event_structures"),
    ],
)
def test_subject_is_found_after_a_list_of_activities(object_text, expected):
    assert get_sectors(object_text) == [expected]


def test_design_and_build_contract_is_a_work():
    assert get_sectors("Elaboração de projeto e execução de pavimentação") == ["road_paving"]


def test_qualifiers_of_maintained_equipment_name_no_health_service():
    sectors = get_sectors("Serviços de manutenção de equipamentos odontológicos e laboratoriais")

    assert sectors == ["medical_equipment_maintenance", "instrument_maintenance"]


@pytest.mark.parametrize(
    "object_text",
    [
        "Aquisição de cimento em geral e uniformes",
        "Aquisição de cimento para reparos e uniformes",
        "Aquisição de cimento destinado à garagem, bem como a aquisição de uniformes",
    ],
)
def test_member_is_found_after_a_modifier_of_the_first(object_text):
    assert get_sectors(object_text) == ["building_materials", "uniforms"]


def test_guess_from_the_context_has_only_secondary_codes():
    classification = classify_notice("Aquisição de bombachas destinadas ao show pirotécnico")

    assert classification == Classification([], [], ["4789006", "2092402", "2092401"])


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
    assert get_sectors("Aquisição de mesa, som") == ["office_furniture"]


def test_complement_changes_the_supplier():
    assert get_sectors("Aquisição de vacinas destinadas ao canil") == ["veterinary_products"]


def test_generic_goods_take_the_supplies_of_their_purpose():
    sectors = get_sectors("Aquisição de materiais destinados à manutenção da iluminação pública")

    assert sectors == ["electrical_supplies"]


def test_raw_material_is_not_the_subject():
    assert get_sectors("Aquisição de pinças de aço") == ["medical_supplies"]


def test_ambiguous_word_gives_only_secondary_codes():
    classification = classify_notice("Aquisição de placas")

    assert (classification.sectors, classification.cnae_codes) == ([], [])
    assert "3299003" in classification.secondary_cnae_codes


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


def test_single_item_among_many_adds_no_sector_to_a_vague_object():
    items = ["Seringa", "Gaze", "Cateter", "Caderno", "Lote 5", "Lote 6", "Lote 7", "Lote 8"]

    assert get_sectors("Aquisição de material de consumo", items) == ["medical_supplies"]


def test_object_selects_the_supplier_of_its_items():
    items = ["Dipirona 500 mg", "Cetamina 10%"]

    assert get_sectors("Medicamentos veterinários", items) == ["veterinary_products"]


def test_unrecognized_items_leave_the_sectors_of_the_object():
    assert get_sectors("Material de expediente", ["Lote 1", "Lote 2", ""]) == ["stationery"]


def test_items_of_a_work_add_no_sector():
    assert get_sectors("Reforma de escola", ["Cimento", "Tinta"]) == ["building_construction"]


def test_code_that_other_trades_register_is_secondary():
    classification = classify_notice("Aquisição de fogos de artifício e gás de cozinha")

    assert classification.cnae_codes == ["4789006", "2092402", "2092401", "4682600"]
    assert classification.secondary_cnae_codes == ["4784900"]


def test_parser_failure_gives_no_codes(monkeypatch):
    monkeypatch.setattr(classifier, "parse_subjects", Mock(side_effect=RecursionError))

    assert classify_notice("Aquisição de pneus") == Classification([], [], [])


WORDS = "aquisição de para com e , ( serviço peças reforma escola pneus visando incluindo x \0"


@seed(1)
@settings(deadline=None)
@given(st.lists(st.sampled_from(WORDS.split()) | st.text(max_size=12), max_size=25).map(" ".join))
def test_any_text_with_sectors_has_codes(text):
    result = classify_notice(text, [text])

    assert not result.sectors or result.cnae_codes or result.secondary_cnae_codes
