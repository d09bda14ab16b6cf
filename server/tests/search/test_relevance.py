from tests.notice_factories import create_notice


def create_titled_notice(session, notice_id, title, item_descriptions=(), **values):
    values = {"object": title} | values
    return create_notice(session, item_descriptions, id=notice_id, title=title, **values)


def test_tenders_about_the_words_come_before_newer_mentions(session, search_ids):
    create_titled_notice(session, "subject", "Uniformes escolares")
    create_titled_notice(session, "apart", "Uniformes para a rede escolar")
    create_titled_notice(session, "item", "Kits para alunos", ["Uniforme escolar"])
    create_titled_notice(session, "meat", "Carne em iscas uniformes para unidades escolares")

    assert search_ids("uniforme escolar", order="relevance") == ["subject", "apart", "item", "meat"]


def test_default_order_stays_newest_first(session, search_ids):
    create_titled_notice(session, "subject", "Pneus")
    create_titled_notice(session, "item", "Peças", ["Pneu"])

    assert search_ids("pneu") == ["item", "subject"]


def test_typed_word_comes_before_its_synonym(session, search_ids):
    create_titled_notice(session, "typed", "Dedetização")
    create_titled_notice(session, "synonym", "Controle de pragas")
    create_titled_notice(session, "item", "Serviços prediais", ["Dedetização"])

    assert search_ids("dedetização", order="relevance") == ["typed", "synonym", "item"]


def test_product_comes_before_the_agency_of_that_name(session, search_ids):
    create_titled_notice(session, "item", "Alimentos", ["Água mineral"])
    create_titled_notice(session, "agency", "Tubos", agency="Serviço Autônomo de Água e Esgoto")

    assert search_ids("água", order="relevance") == ["item", "agency"]


def test_own_number_and_city_come_before_mentions(session, search_ids):
    create_titled_notice(session, "own", "Pneus", number="89/2026", municipality="Diadema")
    create_titled_notice(session, "mention", "Adesão à ata 89/2026 de Diadema")

    assert search_ids("89/2026 diadema", order="relevance") == ["own", "mention"]


def test_pages_list_every_tier_once(session, search):
    for index in range(2):
        create_titled_notice(session, f"subject{index}", "Pneus")
        create_titled_notice(session, f"item{index}", "Peças", ["Pneu"])

    first_page = search("pneu", order="relevance", limit=3)
    last_page = search("pneu", order="relevance", limit=3, cursor=first_page["next_cursor"])

    notice_ids = [result["id"] for result in first_page["items"] + last_page["items"]]
    assert notice_ids == ["subject1", "subject0", "item1", "item0"]


def test_relevance_without_words_is_newest_first(session, search_ids):
    create_notice(session, id="older")
    create_notice(session, id="newer")

    assert search_ids("-pneu", order="relevance") == ["newer", "older"]
