"""What is done to a subject, which selects its supplier: seller, lessor, workshop or parts shop."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from certame.classification.taxonomy import Sector

# The redirects to try for each head and action, in order.
HEAD_REDIRECTS = {
    "part": ("part", "material"),
    "material": ("material",),
    "equipment": ("equipment",),
}
ACTION_REDIRECTS = {
    "build": ("build",),
    "maintain": ("maintain",),
    "renovate": ("build", "maintain"),
    "install": ("install",),
    "execute": ("build", "install"),
}


@dataclass(slots=True)
class Frame:
    """The actions ("manutenção") and generic heads ("materiais") that precede a subject."""

    actions: set[str] = field(default_factory=set)
    heads: list[str] = field(default_factory=list)
    # True in "peças para veículos", false in "peças e veículos".
    has_head_complement: bool = False

    @property
    def has_goods_head(self) -> bool:
        return bool(self.heads) and self.heads[-1] != "service"

    @property
    def is_purchase(self) -> bool:
        return "buy" in self.actions or (
            self.has_goods_head and not self.actions and "service" not in self.heads
        )

    @property
    def accepts_sites(self) -> bool:
        """Whether a place such as "escola" can be the subject, as it is after "reforma"."""
        return not self.actions.isdisjoint(ACTION_REDIRECTS)

    def add_action(self, action: str, *, is_listed: bool) -> None:
        if self.is_purchase and self.has_goods_head and not is_listed and action != "buy":
            # "Materiais para manutenção" is still a purchase.
            self.actions |= {"buy", action}
            self.has_head_complement = True
        elif is_listed and (action != "execute" or self.has_head_complement):
            self.actions.add(action)
        elif action != "execute" or not self.accepts_sites or self.is_purchase:
            self.actions = {action}
            self.heads = ["service"] if "service" in self.heads and action != "buy" else []
            self.has_head_complement = False

    def add_head(self, head: str, *, is_listed: bool) -> None:
        if self.has_head_complement and self.is_purchase:
            return
        if head == "service":
            self.heads = [head]
            self.actions.discard("buy")
        else:
            # "Materiais e equipamentos" has both heads; "serviço de máquinas" is still a service.
            self.heads = [other for other in self.heads if is_listed != (other == "service")]
            self.heads.append(head)

    def select_suppliers(self, mentioned: Iterable[Sector]) -> list[Sector]:
        return [
            supplier
            for sector in mentioned
            for subject in self._apply_head(sector)
            for supplier in self._apply_actions(subject)
        ]

    def _apply_head(self, sector: Sector) -> list[Sector]:
        if not (self.has_goods_head and self.is_purchase):
            return [sector]
        redirects = HEAD_REDIRECTS[self.heads[-1]]
        if sector.kind != "goods":
            # The goods that a service needs are not sold by its providers.
            return sector.follow_redirect(*redirects, "material")
        return (self.has_head_complement and sector.follow_redirect(*redirects)) or [sector]

    def _apply_actions(self, sector: Sector) -> list[Sector]:
        if "rent" in self.actions:
            return sector.follow_redirect("rent") or [sector]
        if "buy" in self.actions:
            return [sector]
        for action, redirects in ACTION_REDIRECTS.items():
            if action in self.actions and (suppliers := sector.follow_redirect(*redirects)):
                return suppliers
        if sector.kind != "goods":
            return [sector]
        if "build" in self.actions:
            # In "construção de depósito de medicamentos" the goods only describe the building.
            return []
        is_service = "service" in self.heads and "install" not in self.actions
        return (is_service and sector.follow_redirect("service", "maintain")) or [sector]
