"""Selects the supplier for a subject: who sells it, rents it, repairs it or sells its parts."""

from collections.abc import Collection, Iterable

from certame.classification.taxonomy import Sector, get_sectors, load_grammar

GOODS_HEADS = frozenset({"material", "equipment", "part"})
# The redirects to try for each head and action, in order.
HEAD_REDIRECTS = {
    "part": ("part", "material"),
    "material": ("material",),
    "equipment": ("equipment",),
}
ACTION_REDIRECTS = {
    "maintain": ("maintain",),
    "renovate": ("build", "maintain"),
    "build": ("build",),
    "install": ("install",),
    "execute": ("build", "install"),
}


def redirect_sectors(
    sectors: Iterable[Sector], actions: Collection[str], heads: Collection[str]
) -> list[Sector]:
    """Return the sectors that supply `sectors` under `actions` and `heads`; may be empty."""
    return [
        supplier
        for sector in sectors
        for subject in _apply_heads(sector, actions, heads)
        for supplier in _apply_actions(subject, actions, heads)
    ]


def get_default_sectors(action: str) -> list[Sector]:
    """Return the sectors that perform `action` when its subject is unknown."""
    return get_sectors(load_grammar()["default_sectors"].get(action, "").split())


def _apply_heads(sector: Sector, actions: Collection[str], heads: Collection[str]) -> list[Sector]:
    goods_heads = [head for head in heads if head in GOODS_HEADS]
    if not goods_heads:
        return [sector]
    is_purchase = "buy" in actions or not actions
    if sector.kind == "goods":
        if not is_purchase:
            return [sector]
        return _follow_redirect(sector, HEAD_REDIRECTS[goods_heads[-1]]) or [sector]
    # Goods bought for a service are never sold by that service's providers.
    goods = _follow_redirect(sector, (*HEAD_REDIRECTS[goods_heads[-1]], "material"))
    return goods if is_purchase else [sector]


def _apply_actions(
    sector: Sector, actions: Collection[str], heads: Collection[str]
) -> list[Sector]:
    if "rent" in actions:
        return _follow_redirect(sector, ("rent",)) or [sector]
    if "buy" in actions:
        return _follow_redirect(sector, ("buy",)) or [sector]
    if not actions and "service" in heads and sector.kind == "goods":
        return _follow_redirect(sector, ("service", "maintain")) or [sector]
    for action, redirects in ACTION_REDIRECTS.items():
        if action in actions and (suppliers := _follow_redirect(sector, redirects)):
            return suppliers
    # In "construção de depósito de medicamentos" the goods only describe the building.
    return [] if "build" in actions and sector.kind == "goods" else [sector]


def _follow_redirect(sector: Sector, redirects: Iterable[str]) -> list[Sector]:
    for redirect in redirects:
        if redirect in sector.redirects:
            return get_sectors(sector.redirects[redirect].split())
    return []
