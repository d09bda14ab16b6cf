"""Writes scored candidates to the matches table."""

from collections.abc import Collection
from datetime import timedelta
from operator import attrgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from typing_extensions import TypedDict

from certame.core.bulk_insert import build_record_set
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.matching.candidates import Candidate
from certame.matching.history import delete_matches
from certame.matching.models import IS_UNTRIAGED, NO_DEADLINE, Match
from certame.matching.score import ALERT_THRESHOLD, Evidence
from certame.notices.models import Notice
from certame.notices.service import build_open_condition

WRITE_CHUNK_SIZE = 10_000
# A match outlives its deadline because the award, weeks later, still raises an alert.
RETENTION_PERIOD = timedelta(days=90)


class MatchRecord(TypedDict):
    org_id: UUID
    notice_id: str
    rule_id: UUID
    score: int
    evidence: Evidence


RECORDS_ADAPTER = TypeAdapter(list[MatchRecord])


def replace_matches(
    session: Session,
    candidates: dict[tuple[UUID, str], Candidate],
    scored_condition: ColumnElement[bool],
) -> list[Candidate]:
    """Replace the matches that satisfy `scored_condition` with `candidates`.

    The condition can refer to the listed notice. A pursued or dismissed match is never deleted.
    Return the other candidates that are at the alert threshold for the first time.
    """
    keys = select(Match.org_id, Notice.id).join(Match.notice).where(scored_condition)
    rows = session.execute(keys.add_columns(Match.id, Match.has_reached_alert_threshold)).all()
    stale_ids = [
        match_id for org_id, notice_id, match_id, _ in rows if (org_id, notice_id) not in candidates
    ]
    delete_matches(session, build_any_condition(Match.id, stale_ids), IS_UNTRIAGED)
    # Neighboring rows then share pages of the unique index.
    sorted_candidates = sorted(candidates.values(), key=attrgetter("notice_id"))
    for start in range(0, len(sorted_candidates), WRITE_CHUNK_SIZE):
        _upsert_matches(session, sorted_candidates[start : start + WRITE_CHUNK_SIZE])
    silent_keys = {(org_id, notice_id) for org_id, notice_id, _, has_reached in rows if has_reached}
    triaged_rows = session.execute(keys.where(~IS_UNTRIAGED))
    silent_keys.update((org_id, notice_id) for org_id, notice_id in triaged_rows)
    return [
        candidate
        for key, candidate in candidates.items()
        if candidate.score >= ALERT_THRESHOLD and key not in silent_keys
    ]


def copy_notice_data(session: Session, tender_ids: Collection[str]) -> None:
    """Refresh the columns that the matches of the given tenders copy from their notices."""
    values = _build_copied_values()
    columns = (getattr(Match, name) for name in values)
    session.execute(
        update(Match)
        .where(
            build_any_condition(Match.tender_id, tender_ids),
            Match.tender_id == Notice.tender_id,
            Notice.is_listed,
            tuple_(*columns) != tuple_(*values.values()),
        )
        .values(values)
        .execution_options(synchronize_session=False)
    )


def expire_matches(session: Session) -> None:
    """Move the matches past their deadline out of the Feed's index range, and delete old ones."""
    now = get_now()
    is_old = (Match.closes_at < now - RETENTION_PERIOD) & IS_UNTRIAGED
    delete_matches(session, is_old)
    session.execute(
        update(Match).where(Match.is_open, Match.closes_at <= now).values(is_open=False),
        execution_options={"synchronize_session": False},
    )


def _build_copied_values() -> dict[str, Any]:
    return {
        "is_open": build_open_condition(),
        "published_at": Notice.published_at,
        "closes_at": func.coalesce(Notice.proposal_deadline, NO_DEADLINE),
        "has_small_business_benefit": Notice.small_business_benefit.is_not(None),
    }


def _upsert_matches(session: Session, candidates: list[Candidate]) -> None:
    columns = (
        Match.org_id,
        Notice.id.label("notice_id"),
        Match.rule_id,
        Match.score,
        Match.evidence,
    )
    records = build_record_set(columns, _serialize_candidates(candidates))
    values = {
        **{name: records.c[name] for name in ("org_id", "rule_id", "score", "evidence")},
        "tender_id": Notice.tender_id,
        **_build_copied_values(),
        "id": func.gen_random_uuid(),
        # The batch that clears `is_match_pending` raises the alert, even if a rescore came first.
        "has_reached_alert_threshold": (records.c.score >= ALERT_THRESHOLD)
        & ~Notice.is_match_pending,
    }
    statement = insert(Match).from_select(
        list(values),
        select(*values.values())
        .join_from(records, Notice, Notice.id == records.c.notice_id)
        # A notice can have been replaced by its duplicate since it was scored.
        .where(Notice.is_listed),
    )
    changes: dict[str, Any] = {
        name: statement.excluded[name]
        for name in ("rule_id", "score", "evidence", *_build_copied_values())
    }
    changes["has_reached_alert_threshold"] = (
        Match.has_reached_alert_threshold | statement.excluded.has_reached_alert_threshold
    )
    stored_values = tuple_(*(getattr(Match, name) for name in changes))
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Match.tender_id, Match.org_id],
            set_=changes,
            where=stored_values.is_distinct_from(tuple_(*changes.values())),
        )
    )


def _serialize_candidates(candidates: list[Candidate]) -> bytes:
    records = [
        MatchRecord(
            org_id=candidate.rule.org_id,
            notice_id=candidate.notice_id,
            rule_id=candidate.rule.id,
            score=candidate.score,
            evidence=candidate.evidence,
        )
        for candidate in candidates
    ]
    return RECORDS_ADAPTER.dump_json(records, exclude_defaults=True)
