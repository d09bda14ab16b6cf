from certame.core.ports.ai import CatalogEntry, NoticeText, Similarity
from certame.core.text import normalize_tokens


def compute_shared_word_similarity(
    catalog_items: tuple[CatalogEntry, ...], notice: NoticeText
) -> Similarity:
    """Return the largest share of the words of a catalog item's name that the notice contains."""
    texts = [notice.object, *(description for _, description in notice.items)]
    notice_tokens = set(normalize_tokens(" ".join(texts)))
    best = Similarity(0)
    for item in catalog_items:
        name_tokens = set(normalize_tokens(item.name))
        share = len(name_tokens & notice_tokens) / max(len(name_tokens), 1)
        if share > best.value:
            best = Similarity(share, (item.name,))
    return best
