import pytest

from certame.ai.similarity import compute_similarity
from certame.classification.service import classify_pending_notices
from certame.classification.stored_products import IndexedNoticeText, load_notice_texts
from certame.core.ports.ai import CatalogEntry, NoticeText, Similarity
from dev.fakes.ai import FakeAiService
from tests.notice_factories import create_notice

CATALOG = (CatalogEntry("Detergente neutro"), CatalogEntry("Xilofonezinho azul"))


@pytest.mark.parametrize(
    ("object_text", "descriptions", "expected_numbers"),
    [
        ("Aquisição de material de limpeza", ["Vassoura", "Detergente 500 ml"], (2,)),
        ("Aquisição de material de limpeza", ["Vassoura"], ()),
        ("Aquisição de xilofonezinho azul", [], ()),
        ("Aquisição de pneus", ["Xilofonezinho azul", *["Pneu aro 15"] * 9], (1,)),
    ],
)
def test_stored_index_gives_the_similarity_of_the_items(
    session, object_text, descriptions, expected_numbers
):
    notice = create_notice(session, descriptions, object=object_text, classification_version=None)
    [parsed_text] = load_notice_texts(session, [notice.id]).values()

    classify_pending_notices(session)

    [indexed_text] = load_notice_texts(session, [notice.id]).values()
    similarity = compute_similarity(CATALOG, indexed_text)
    assert isinstance(indexed_text, IndexedNoticeText)
    assert similarity.notice_item_numbers == expected_numbers
    assert similarity == compute_similarity(CATALOG, parsed_text)


def test_another_similarity_reads_the_items_of_an_indexed_notice(session):
    notice = create_notice(session, ["Detergente"], object="Compra", classification_version=None)
    classify_pending_notices(session)

    [text] = load_notice_texts(session, [notice.id]).values()

    assert FakeAiService().similarity(CATALOG, text) == Similarity(0.5, ("Detergente neutro",))


@pytest.mark.parametrize("version", [None, "old"])
def test_outdated_index_is_replaced_by_the_items(session, version):
    notice = create_notice(
        session, ["Rodo"], object="Limpeza", product_index="[]", classification_version=version
    )

    texts = load_notice_texts(session, [notice.id])

    assert texts == {notice.id: NoticeText("Limpeza", ((1, "Rodo"),))}
