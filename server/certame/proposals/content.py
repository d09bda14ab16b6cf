"""What a proposal says, whichever format it is written in."""

from dataclasses import dataclass, replace
from decimal import Decimal
from typing import NamedTuple

from certame.core.decimals import count_decimals
from certame.core.formatting import format_number, join_present
from certame.notices.models import Notice
from certame.proposals.anonymity import IdentityFilter
from certame.proposals.formatting import format_days, format_money_with_words
from certame.proposals.items import ProposalItem, sum_totals
from certame.proposals.number_words import spell_percentage
from certame.proposals.parties import (
    Bidder,
    Field,
    build_file_stem,
    format_place_and_date,
    format_tender_name,
    is_quotation,
    list_tender_fields,
    select_filled_fields,
)
from certame.proposals.schemas import PriceRound, TermsResponse
from certame.proposals.terms import get_default_terms

TITLES = {
    PriceRound.INITIAL: "Proposta de preços",
    PriceRound.ADJUSTED: "Proposta de preços readequada",
}
FILE_KINDS = {PriceRound.INITIAL: "proposta", PriceRound.ADJUSTED: "proposta-readequada"}
COST_STATEMENT = (
    "Os preços incluem todos os custos diretos e indiretos, como tributos, encargos sociais e "
    "trabalhistas, frete e seguro."
)
TENDER_STATEMENT = (
    f"{COST_STATEMENT} O proponente conhece e aceita as condições do edital e de seus anexos."
)
OWN_BRAND = "Marca própria"
OWN_MODEL = "Modelo próprio"


class ItemGroup(NamedTuple):
    # Empty in a proposal without lots.
    heading: str
    items: list[ProposalItem]
    totals: list[Field]


@dataclass(frozen=True)
class Proposal:
    title: str
    tender_name: str
    file_stem: str
    # None in the anonymous version.
    bidder: Bidder | None
    tender_fields: list[Field]
    groups: list[ItemGroup]
    totals: list[Field]
    terms: list[Field]
    statement: str
    place_and_date: str

    @property
    def items(self) -> list[ProposalItem]:
        return [item for group in self.groups for item in group.items]


def compose_proposal(
    bidder: Bidder,
    notice: Notice,
    items: list[ProposalItem],
    terms: TermsResponse,
    prices: PriceRound,
    *,
    is_anonymous: bool,
) -> Proposal:
    tender_fields = list_tender_fields(notice)
    if is_anonymous:
        identity = IdentityFilter(bidder)
        items = [_anonymize_item(item, identity) for item in items]
        terms = _anonymize_terms(terms, identity)
        tender_fields = [Field(label, identity.redact_text(text)) for label, text in tender_fields]
    named_bidder = None if is_anonymous else bidder
    return Proposal(
        title=TITLES[prices],
        tender_name=format_tender_name(notice),
        file_stem=build_proposal_stem(notice, prices, is_anonymous=is_anonymous),
        bidder=named_bidder,
        tender_fields=tender_fields,
        groups=_group_items(items),
        totals=_list_totals(items, "da proposta"),
        terms=select_filled_fields(
            Field("Validade da proposta", format_days(terms.validity_days)),
            Field("Prazo de entrega ou execução", terms.delivery_term),
            Field("Pagamento", terms.payment_term),
            Field("Observações", terms.remarks),
        ),
        statement=COST_STATEMENT if is_quotation(notice) else TENDER_STATEMENT,
        place_and_date=format_place_and_date(named_bidder),
    )


def build_proposal_stem(notice: Notice, prices: PriceRound, *, is_anonymous: bool) -> str:
    suffix = "-sem-identificacao" if is_anonymous else ""
    return build_file_stem(FILE_KINDS[prices] + suffix, notice)


def _anonymize_item(item: ProposalItem, identity: IdentityFilter) -> ProposalItem:
    own_brand = item.brand if identity.is_identifying(item.brand) else ""
    return replace(
        item,
        lot=item.lot and identity.redact_text(item.lot),
        description=identity.redact_text(item.description, own_brand),
        brand=OWN_BRAND if own_brand else item.brand,
        model=OWN_MODEL if identity.is_identifying(item.model) else item.model,
        unit=identity.redact_text(item.unit),
    )


def list_identifying_terms(terms: TermsResponse, identity: IdentityFilter) -> list[str]:
    """Return the names of the terms that the anonymous version resets to their defaults."""
    defaults = get_default_terms(terms.tender)
    names = [
        name
        for name in ("delivery_term", "payment_term")
        if (text := getattr(terms, name)) != getattr(defaults, name)
        and identity.is_identifying_term(text)
    ]
    # Free text can identify its author in ways that no pattern finds.
    return [*names, "remarks"] if terms.remarks else names


def _anonymize_terms(terms: TermsResponse, identity: IdentityFilter) -> TermsResponse:
    defaults = get_default_terms(terms.tender)
    names = set(list_identifying_terms(terms, identity))
    return terms.model_copy(update=defaults.model_dump(include=names))


def _group_items(items: list[ProposalItem]) -> list[ItemGroup]:
    items_by_lot: dict[str | None, list[ProposalItem]] = {}
    for item in items:
        items_by_lot.setdefault(item.lot, []).append(item)
    separate_items = items_by_lot.pop(None, [])
    groups = [
        ItemGroup(_format_lot_name(lot), lot_items, _list_totals(lot_items, "do lote"))
        for lot, lot_items in items_by_lot.items()
        if lot
    ]
    if separate_items:
        groups.append(ItemGroup("Itens sem lote" if groups else "", separate_items, []))
    return groups


def _format_lot_name(lot: str) -> str:
    return lot if lot.lower().startswith(("lote", "grupo")) else f"Lote {lot}"


def _list_totals(items: list[ProposalItem], subject: str) -> list[Field]:
    fields = []
    discount, *other_discounts = {item.discount_percent for item in items}
    if discount is not None and discount >= 0 and not other_discounts:
        fields.append(Field(f"Desconto {subject}", _format_discount(discount)))
    if (total := sum_totals(items)) is not None:
        has_gap = any(item.total is None for item in items)
        caveat = "sem os itens que não têm valor total" if has_gap else ""
        text = join_present(", ", format_money_with_words(total), caveat)
        fields.append(Field(f"Valor total {subject}", text))
    return fields


def _format_discount(discount: Decimal) -> str:
    return f"{format_number(discount, count_decimals(discount))}% ({spell_percentage(discount)})"
