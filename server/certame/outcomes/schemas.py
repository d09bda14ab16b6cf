from datetime import date
from decimal import Decimal
from typing import Literal

from pydantic import Field

from certame.board.models import Stage
from certame.core.schemas import Money, ResponseModel
from certame.outcomes.models import OutcomeStatus


class OutcomeWinner(ResponseModel):
    """Both are null for a natural person. A sole trader has no `name`."""

    cnpj: str | None
    name: str | None
    item_count: int = 0
    total_value: Money = Decimal(0)


class PriceGap(ResponseModel):
    """The organization's bid against the winning prices, for the same quantities."""

    bid_total: Money
    winning_total: Money
    difference: Money = Field(description="Negative if the bid was lower and still did not win.")
    difference_rate: float = Field(description="As a fraction of `bid_total`.")
    item_count: int
    is_approximate: bool = Field(description="The card has one bid value, and no item prices.")


class Outcome(ResponseModel):
    """What the portal's results say about a card.

    The counts are of the organization's items, and all 0 until the tender has a result.
    """

    status: OutcomeStatus
    suggested_stage: Literal[Stage.AWARDED, Stage.LOST] | None = Field(
        description="Null if the card is already there, or if it made no bid to lose."
    )
    awarded_value: Money | None
    has_priced_items: bool = Field(
        description="If not, its items are its match's, or else all of the tender's."
    )
    won_count: int
    lost_count: int
    void_count: int
    pending_count: int
    result_date: date | None = Field(description="The latest.")
    branch_cnpj: str | None = Field(description="The winner, if it is another branch.")
    is_withdrawn: bool = Field(description="The portal no longer has the result that it had.")
    winner_count: int
    winners: list[OutcomeWinner] = Field(description="The five others who won most of its items.")
    gap: PriceGap | None
