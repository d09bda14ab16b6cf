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
    is_service: bool = False
    goods_head: str | None = None
    qualifiable_heads: list[str] = field(default_factory=list)
    # True in "peças para veículos", false in "peças e veículos".
    has_head_complement: bool = False

    @property
    def is_empty(self) -> bool:
        return not (self.actions or self.is_service or self.goods_head)

    @property
    def is_purchase(self) -> bool:
        if self.actions:
            return "buy" in self.actions
        return self.goods_head is not None and not self.is_service

    @property
    def is_purchase_with_complement(self) -> bool:
        return self.is_purchase and self.has_head_complement

    @property
    def is_construction(self) -> bool:
        return not self.is_purchase and not self.actions.isdisjoint(("build", "renovate"))

    @property
    def accepts_sites(self) -> bool:
        """Whether a place such as "escola" can be the subject, as it is after "reforma"."""
        return not self.actions.isdisjoint(ACTION_REDIRECTS)

    def add_action(self, action: str, *, is_listed: bool) -> None:
        if self.is_purchase and self.goods_head and not is_listed and action != "buy":
            # "Materiais para manutenção" is still a purchase.
            self.actions |= {"buy", action}
            self.has_head_complement = True
        elif is_listed and (action != "execute" or self.has_head_complement):
            self.actions.add(action)
        elif action != "execute" or not self.accepts_sites or self.is_purchase:
            self.actions = {action}
            self.is_service &= action != "buy"
            self.qualifiable_heads = ["service"] if self.is_service else []
            self.goods_head, self.has_head_complement = None, False

    def add_head(self, head: str, *, is_listed: bool) -> None:
        # A qualifier applies to every head of a list: "materiais e equipamentos odontológicos".
        continues_list = is_listed and "service" not in (head, *self.qualifiable_heads)
        self.qualifiable_heads = [*self.qualifiable_heads, head] if continues_list else [head]
        if self.is_purchase_with_complement:
            return
        if head == "service":
            self.is_service, self.goods_head = True, None
            self.actions.discard("buy")
        else:
            # "Peças e acessórios de veículos" are still parts.
            self.goods_head = "part" if "part" in self.qualifiable_heads else head

    def select_suppliers(self, mentioned: Iterable[Sector]) -> list[Sector]:
        return [
            supplier
            for sector in mentioned
            for subject in self._apply_head(sector)
            for supplier in self._apply_actions(subject)
        ]

    def _apply_head(self, sector: Sector) -> list[Sector]:
        if not (self.goods_head and self.is_purchase):
            return [sector]
        redirects = HEAD_REDIRECTS[self.goods_head]
        if sector.kind != "goods":
            # The goods that a service needs are not sold by its providers.
            fallback = () if sector.kind == "works" else ("material",)
            return [sector] if self.is_service else sector.follow_redirect(*redirects, *fallback)
        return (self.has_head_complement and sector.follow_redirect(*redirects)) or [sector]

    def _apply_actions(self, sector: Sector) -> list[Sector]:
        if "rent" in self.actions:
            return sector.follow_redirect("rent") or [sector]
        # In "serviços de manutenção e fornecimento de peças" the workshop supplies the parts.
        if "buy" in self.actions and not (self.is_service and "maintain" in self.actions):
            return [sector]
        # "Execução de sonorização" hires the service; only goods are built or installed that way.
        actions = self.actions - {"execute"} if sector.kind == "service" else self.actions
        for action, redirects in ACTION_REDIRECTS.items():
            if action in actions and (suppliers := sector.follow_redirect(*redirects)):
                return suppliers
        if sector.kind != "goods":
            return [sector]
        if "build" in self.actions:
            # In "construção de depósito de medicamentos" the goods only describe the building.
            return []
        is_service = self.is_service and "install" not in self.actions
        return (is_service and sector.follow_redirect("service", "maintain")) or [sector]
