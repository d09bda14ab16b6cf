from functools import partial

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session, sessionmaker

from certame.awards.models import Award, Contract
from certame.classification.classifier import get_classification_version
from certame.core.clock import get_today
from certame.core.jobs import Job, process_batches
from certame.core.locks import acquire_advisory_lock
from certame.core.services import Services
from certame.market.lead_index import index_pending_contracts, remove_ended_leads
from certame.market.models import MarketVersion, PartyKind, PendingWin
from certame.market.summaries import summarize_pending_parties
from certame.market.wins import MARKET_LOCK_NAME, derive_pending_wins


def create_jobs(services: Services) -> list[Job]:
    session_factory = services.session_factory
    return [
        Job("maintain_market", 3600, partial(maintain_market, session_factory)),
        Job("update_parties", 10, partial(update_parties, session_factory)),
        Job(
            "index_contracts",
            10,
            partial(process_batches, session_factory, index_pending_contracts),
        ),
    ]


def update_parties(session_factory: sessionmaker[Session]) -> None:
    """Derive every pending win first, so that a backlog summarizes each party once."""
    process_batches(session_factory, derive_pending_wins)
    for kind in PartyKind:
        process_batches(session_factory, partial(summarize_pending_parties, kind=kind))


def maintain_market(session_factory: sessionmaker[Session]) -> None:
    with session_factory.begin() as session:
        remove_ended_leads(session)
    with session_factory.begin() as session:
        _apply_taxonomy_change(session)


def _apply_taxonomy_change(session: Session) -> None:
    """After a change of taxonomy, mark every award and current contract for classification."""
    acquire_advisory_lock(session, MARKET_LOCK_NAME)
    version = get_classification_version()
    stored_version = session.scalar(select(MarketVersion.classification_version))
    if stored_version == version:
        return
    if stored_version:
        session.execute(insert(PendingWin).from_select(["award_id"], select(Award.id)))
        is_current = Contract.end_date >= get_today()
        session.execute(update(Contract).where(is_current).values(is_index_pending=True))
    session.execute(delete(MarketVersion))
    session.add(MarketVersion(classification_version=version))
