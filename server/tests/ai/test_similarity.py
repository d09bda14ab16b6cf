from certame.ai.similarity import compute_similarity
from certame.classification import products
from certame.classification.products import index_catalog
from certame.core.ports.ai import CatalogEntry, NoticeText, Similarity
from dev.fakes.similarity import compute_shared_word_similarity

CLEANING_CATALOG = (CatalogEntry("Detergente neutro 500 ml"), CatalogEntry("Papel higiênico"))


def build_notice(object_text, *descriptions):
    return NoticeText(object_text, tuple(enumerate(descriptions, start=1)))


def test_object_that_names_a_catalog_product_is_a_perfect_match():
    result = compute_similarity(CLEANING_CATALOG, build_notice("Aquisição de papéis higiênicos"))

    assert result == Similarity(1.0, ("Papel higiênico",))


def test_object_that_names_the_trade_matches_without_a_shared_word():
    result = compute_similarity(CLEANING_CATALOG, build_notice("Compra de material de limpeza"))

    assert result == Similarity(0.98)


def test_another_product_of_the_trade_is_a_clear_match():
    assert compute_similarity(CLEANING_CATALOG, build_notice("Aquisição de vassouras")).value == 0.9


def test_trade_listed_among_others_is_a_clear_match():
    notice = build_notice("Aquisição de gêneros alimentícios e material de limpeza")

    assert compute_similarity(CLEANING_CATALOG, notice).value == 0.9


def test_guessed_sector_is_an_uncertain_match():
    assert compute_similarity(CLEANING_CATALOG, build_notice("Aquisição de baldes")).value == 0.5


def test_shared_word_in_another_trade_does_not_match():
    notice = build_notice("Aquisição de papel A4")

    assert compute_similarity(CLEANING_CATALOG, notice) == Similarity(0.0)


def test_seller_does_not_match_the_repair_of_its_product():
    notice = build_notice("Manutenção de notebooks")

    assert compute_similarity((CatalogEntry("Notebook 14 polegadas"),), notice).value == 0.0


def test_items_that_fit_the_catalog_are_reported():
    notice = build_notice(
        "Material de limpeza", "DETERGENTE 5 L", "Papel toalha", "Papel higienico"
    )

    assert compute_similarity(CLEANING_CATALOG, notice) == Similarity(
        1.0, ("Detergente neutro 500 ml", "Papel higiênico"), (1, 3)
    )


def test_word_in_a_specification_names_no_catalog_product():
    notice = build_notice("Gêneros alimentícios", "Uva tipo de mesa")

    assert compute_similarity((CatalogEntry("Mesa de escritório"),), notice) == Similarity(0.0)


def test_one_unrelated_item_is_an_uncertain_match():
    notice = build_notice("Gêneros alimentícios", "Detergente", *["Arroz"] * 9)

    assert compute_similarity(CLEANING_CATALOG, notice).value == 0.5


def test_one_unrelated_item_of_a_long_catalog_does_not_match_its_whole_trade():
    catalog = (*CLEANING_CATALOG * 25, CatalogEntry("Dipirona"))

    assert compute_similarity(catalog, build_notice("Aquisição de medicamentos")).value == 0.0


def test_ambiguous_item_adds_no_trade_to_a_catalog():
    catalog = (*CLEANING_CATALOG, CatalogEntry("Luva amarela"))

    assert compute_similarity(catalog, build_notice("Aquisição de EPI")).value == 0.0


def test_product_unknown_to_the_taxonomy_matches_by_its_name():
    catalog = (CatalogEntry("Ovitrampa"),)

    assert compute_similarity(catalog, build_notice("Aquisição de ovitrampas")).value == 0.9


def test_description_is_used_when_the_name_is_a_model():
    catalog = (CatalogEntry("Vostro 3520", "Notebook com 16 GB de memória"),)

    result = compute_similarity(catalog, build_notice("Aquisição de notebooks"))

    assert result == Similarity(1.0, ("Vostro 3520",))


def test_cnae_is_used_when_the_name_is_unknown():
    catalog = (CatalogEntry("Cinturato P7", cnae="4530705"),)

    assert compute_similarity(catalog, build_notice("Aquisição de pneus")).value == 0.98


def test_empty_catalog_matches_nothing():
    assert compute_similarity((), build_notice("Aquisição de pneus")) == Similarity(0.0)


def test_catalog_is_indexed_once():
    assert index_catalog(CLEANING_CATALOG) is index_catalog(CLEANING_CATALOG)


def test_catalog_that_is_loaded_again_is_not_indexed_again():
    loaded_catalog = tuple(CatalogEntry(entry.name) for entry in CLEANING_CATALOG)

    assert index_catalog(loaded_catalog) is index_catalog(CLEANING_CATALOG)


def test_full_cache_of_catalog_indexes_is_emptied(monkeypatch):
    monkeypatch.setattr(products, "MAX_CACHED_KEY_COUNT", 1)
    cache = products.CatalogIndexCache()
    index = cache.get_index(CLEANING_CATALOG)

    cache.get_index((CatalogEntry("Pneu"),))

    assert cache.get_index(CLEANING_CATALOG) is not index


def test_fake_returns_the_largest_share_of_shared_words():
    result = compute_shared_word_similarity(CLEANING_CATALOG, build_notice("Compra", "Papel A4"))

    assert result == Similarity(0.5, ("Papel higiênico",))
