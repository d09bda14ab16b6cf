"""Which cards each figure counts. A figure and its list of cards use the same selection."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.models import FINAL_STAGES, Stage
from certame.dashboard.card_states import CardState, load_card_states
from certame.dashboard.models import SheetResult
from certame.dashboard.periods import Period
from certame.dashboard.schemas import DashboardFigure
from certame.dashboard.sheet_results import load_sheet_results


@dataclass(frozen=True)
class PeriodCards:
    org_id: UUID
    period: Period
    cards: list[CardState]
    # By card id, for the Awarded and Lost cards that have a price sheet.
    results: dict[UUID, SheetResult]

    def select_cards(self, figure: DashboardFigure | Stage) -> list[CardState]:
        match figure:
            case DashboardFigure.WIN_RATE:
                return [card for card in self.cards if card.stage in FINAL_STAGES]
            case DashboardFigure.PRICE_REGISTRATION:
                return [card for card in self.cards if card.is_price_registration_win]
            case DashboardFigure.AVERAGE_SCORE:
                return [card for card in self.cards if card.score is not None]
            case DashboardFigure.FUNNEL_PURSUED:
                return [card for card in self.cards if card.is_added_in_period]
            case DashboardFigure.FUNNEL_SUBMITTED:
                return [card for card in self.cards if card.is_submitted_in_period]
            case DashboardFigure.MARGIN:
                ids = {id_ for id_, result in self.results.items() if result.costed_value}
                return [card for card in self.select_cards(Stage.AWARDED) if card.id in ids]
            case DashboardFigure.PRICE_GAP:
                ids = {id_ for id_, result in self.results.items() if result.compared_item_count}
                return [card for card in self.cards if card.id in ids]
            case stage:
                return [card for card in self.cards if card.stage is stage]

    def get_results(self, cards: Iterable[CardState]) -> list[SheetResult]:
        return [self.results[card.id] for card in cards if card.id in self.results]


def load_period_cards(session: Session, org_id: UUID, period: Period) -> PeriodCards:
    cards = load_card_states(session, org_id, period)
    decided_ids = [card.id for card in cards if card.stage in FINAL_STAGES]
    return PeriodCards(org_id, period, cards, load_sheet_results(session, org_id, decided_ids))
