from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import OpportunityKey
from certame.core.database import Base


class SheetResult(Base):
    """What a card's price sheet adds to the margin and the price gap. It can be computed again."""

    __tablename__ = "sheet_results"

    opportunity_id: Mapped[OpportunityKey] = mapped_column(primary_key=True)
    # A digest of the rows that the values were computed from.
    source_digest: Mapped[str]
    # Both are of the won lines that have a cost.
    costed_value: Mapped[Decimal]
    profit: Mapped[Decimal]
    # All three are of the lost lines that have both a price and a winning price.
    compared_item_count: Mapped[int]
    bid_total: Mapped[Decimal]
    winning_total: Mapped[Decimal]
