"""Alerts a team when the portal's results decide its bid, or change what they had decided."""

from collections.abc import Sequence

import structlog
from sqlalchemy import delete, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session, selectinload

from certame.alerts.drafts import AlertDraft
from certame.alerts.models import AlertKind
from certame.alerts.service import create_alerts
from certame.awards.models import ResultChange
from certame.board.models import Opportunity, Stage
from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.outcomes.models import OutcomeStatus, SeenOutcome
from certame.outcomes.schemas import Outcome
from certame.outcomes.service import describe_outcome, has_bid
from certame.reminders.contents import build_notice_content

BATCH_SIZE = 50
DECISIVE_STATUSES = (OutcomeStatus.WON, OutcomeStatus.LOST)

logger = structlog.get_logger()


def process_result_changes(session: Session) -> int:
    """Compare the cards of one batch of notices with their results, and return its size."""
    batch = select(ResultChange.notice_id).order_by(ResultChange.notice_id).limit(BATCH_SIZE)
    notice_ids = session.scalars(batch).all()
    if not notice_ids:
        return 0
    # Ingestion locks cards and then changes, so the changes are claimed last and without waiting.
    cards = _lock_cards(session, notice_ids)
    is_in_batch = build_any_condition(ResultChange.notice_id, notice_ids)
    claim = select(ResultChange.notice_id).where(is_in_batch).with_for_update(skip_locked=True)
    removal = delete(ResultChange).where(ResultChange.notice_id.in_(claim))
    claimed_ids = session.scalars(removal.returning(ResultChange.notice_id)).all()
    create_alerts(session, [draft for card in cards if (draft := _record_outcome(session, card))])
    return len(claimed_ids)


def _lock_cards(session: Session, notice_ids: Sequence[str]) -> Sequence[Opportunity]:
    tender_ids = select(Notice.tender_id).where(build_any_condition(Notice.id, notice_ids))
    is_affected = Opportunity.tender_id.in_(tender_ids)
    # Removing a member locks the organization, the member and then the cards.
    org_ids = select(Opportunity.org_id).where(is_affected)
    organizations = select(Organization.id).where(Organization.id.in_(org_ids))
    session.execute(organizations.order_by(Organization.id).with_for_update(key_share=True))
    return session.scalars(
        select(Opportunity)
        .where(is_affected)
        .options(selectinload(Opportunity.notice))
        .order_by(Opportunity.id)
        .with_for_update(key_share=True)
    ).all()


def _record_outcome(session: Session, card: Opportunity) -> AlertDraft | None:
    try:
        outcome = describe_outcome(session, card)
    except DBAPIError:
        raise
    except Exception:
        # One organization's card must not block the alerts of the others.
        logger.exception("outcome_failed", opportunity_id=str(card.id))
        return None
    seen = session.get(SeenOutcome, card.id)
    if seen is None:
        if outcome.status not in DECISIVE_STATUSES:
            return None
        seen = SeenOutcome(opportunity_id=card.id, status=OutcomeStatus.PENDING, change_count=0)
        session.add(seen)
    final_value = None if outcome.pending_count else outcome.awarded_value
    if (outcome.status, final_value) == (seen.status, seen.final_value):
        return None
    template = _choose_template(card, outcome, seen.status)
    seen.status, seen.final_value = outcome.status, final_value
    seen.change_count += 1
    if template is None:
        return None
    return AlertDraft(
        org_id=card.org_id,
        kind=AlertKind.STATUS_CHANGE,
        target_id=card.notice.id,
        opportunity_id=card.id,
        deduplication_key=f"outcome:{card.id}:{seen.change_count}",
        content=build_notice_content(template, card.notice),
    )


def _choose_template(
    card: Opportunity, outcome: Outcome, previous_status: OutcomeStatus
) -> str | None:
    """A card that already agrees with the portal needs no alert."""
    if outcome.suggested_stage and outcome.status is not previous_status:
        is_reversal = previous_status in DECISIVE_STATUSES or card.stage is Stage.AWARDED
        is_reversed_to_loss = is_reversal and outcome.status is OutcomeStatus.LOST
        return "outcome_changed" if is_reversed_to_loss else f"outcome_{outcome.status}"
    if outcome.status not in DECISIVE_STATUSES:
        was_told = previous_status is OutcomeStatus.WON or (
            previous_status is OutcomeStatus.LOST and has_bid(card)
        )
        return "outcome_changed" if was_told else None
    # Items are published over days, so a new total is announced only once all are decided.
    has_other_value = not outcome.pending_count and outcome.awarded_value != card.awarded_value
    return "outcome_value" if card.stage is Stage.AWARDED and has_other_value else None
