import pytest

from certame.classification.classifier import classify_notice
from certame.classification.items import classify_items

VAGUE_OBJECT = "Aquisição de material de consumo"
GROCERIES = ["Arroz branco", "Feijão preto", "Açúcar cristal", "Macarrão", "Biscoito", "Vinagre"]
MEDICAL_SUPPLIES = ["Seringa 5 ml", "Gaze", "Atadura", "Cateter", "Esparadrapo", "Equipo"]


def list_sector_ids(description, object_text=VAGUE_OBJECT, other_descriptions=()):
    item = classify_items(object_text, [description, *other_descriptions])[0]
    return [sector.id for sector in item.sectors]


@pytest.mark.parametrize(
    ("description", "expected_id"),
    [
        ("Uva tipo de mesa, sem semente", "produce"),
        ("Biscoito sabor chocolate, com leite e ovos", "groceries"),
        ("Escavadeira sobre pneus, motor diesel", "heavy_machinery"),
        ("Cadeira de rodas dobrável", "mobility_aids"),
        ("LOTE 2 - JOGO DE PANELAS, 5 PEÇAS", "kitchenware"),
        ("PAPEL, HIGIÊNICO, FOLHA DUPLA", "cleaning_products"),
        ("Durvalumabe 500mg", "medicines"),
        ("Locação de gerador de 100 kVA", "generator_rental"),
    ],
)
def test_item_is_classified_by_its_name(description, expected_id):
    assert list_sector_ids(description) == [expected_id]


@pytest.mark.parametrize(
    "description",
    ["Suporte articulado para panela", "Máquina de assar frango", "Os três patinhos"],
)
def test_product_after_an_unknown_name_gives_no_sector(description):
    assert list_sector_ids(description) == []


@pytest.mark.parametrize(
    ("description", "expected_id"),
    [
        ("Luva 25 mm, soldável, para água fria", "plumbing_supplies"),
        ("Luva tamanho G, palma reforçada, com CA", "protective_equipment"),
        ("Luva tamanho 7,5, estéril, hipoalergênica", "medical_supplies"),
    ],
)
def test_specification_chooses_the_meaning_of_an_ambiguous_name(description, expected_id):
    assert list_sector_ids(description) == [expected_id]


def test_other_items_choose_the_meaning_of_an_ambiguous_name():
    assert list_sector_ids("Luva G", VAGUE_OBJECT, MEDICAL_SUPPLIES) == ["medical_supplies"]


def test_ambiguous_name_without_support_has_no_sector():
    assert list_sector_ids("Luva G", VAGUE_OBJECT, GROCERIES) == []


def test_qualifier_moves_a_product_to_another_trade():
    assert list_sector_ids("Fogão de brinquedo") == ["toys"]


def test_one_word_name_among_spare_parts_is_a_part():
    parts = ["Amortecedor", "Pastilha de freio", "Embreagem"]

    assert list_sector_ids("Ventilador", "Aquisição de autopeças", parts) == ["vehicle_parts"]


def test_unknown_name_in_a_uniform_list_takes_its_sector():
    medicines = ["Dipirona", "Paracetamol"]

    assert list_sector_ids("Xyzzol", "Aquisição de medicamentos", medicines) == ["medicines"]


def test_isolated_typical_product_keeps_its_sector():
    assert list_sector_ids("Pão francês", "Gêneros alimentícios", GROCERIES) == ["bakery"]


def test_isolated_specialty_of_the_object_keeps_its_sector():
    assert list_sector_ids("Alcatra", "Gêneros alimentícios", GROCERIES) == ["meat"]


def test_isolated_accessory_has_no_sector():
    assert list_sector_ids("Adaptador de tomada", "Gêneros alimentícios", GROCERIES) == []


def test_isolated_name_with_a_modifier_of_the_list_has_no_sector():
    description = "Mesa para curativo, com tampo e gavetas"

    assert list_sector_ids(description, "Material hospitalar", MEDICAL_SUPPLIES) == []


def test_isolated_name_with_an_unknown_modifier_has_no_sector():
    assert list_sector_ids("Capacete hípico", "Gêneros alimentícios", GROCERIES) == []


def test_unambiguous_name_ignores_a_modifier_of_the_list():
    utensils = ["Forma de bolo", "Panela", "Jarra", "Assadeira"]

    assert list_sector_ids("Pão de forma", "Utensílios de cozinha", utensils) == ["bakery"]


@pytest.mark.parametrize(
    "object_text", ["Reforma da escola municipal", "Serviços de manutenção de ar-condicionado"]
)
def test_goods_of_a_work_or_a_service_are_inputs(object_text):
    [item] = classify_items(object_text, ["Cabo flexível 2,5 mm"])

    assert (item.sectors, item.is_input) == ((), True)


def test_step_of_a_supply_is_an_input():
    [item] = classify_items("Locação de software de gestão", ["Treinamento dos usuários"])

    assert item.is_input


def test_service_listed_beside_another_service_is_no_input():
    assert list_sector_ids("Segurança desarmada", "Organização de eventos") == ["security_guards"]


def test_subject_that_the_items_lack_is_dropped():
    classification = classify_notice("Aquisição de gêneros alimentícios e brinquedos", GROCERIES)

    assert classification.sectors == ["groceries"]


def test_subject_stays_when_the_items_are_not_understood():
    classification = classify_notice("Aquisição de café e brinquedos", ["Lote 1", "Lote 2"])

    assert classification.sectors == ["coffee", "toys"]
