"""Selects what a user's digest says about each of their organizations."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.agenda.schemas import AgendaEntry, AgendaKind
from certame.agenda.service import list_coming_entries
from certame.alerts.models import Alert, AlertKind
from certame.alerts.preferences import list_disabled_kinds
from certame.core.clock import get_today
from certame.matching.feed_schemas import MatchFields
from certame.organizations.access import load_organization_names
from certame.overview.service import summarize_new_matches

AGENDA_PERIOD = timedelta(days=7)
MAX_LOADED_ROW_COUNT = 2000
# A user's organizations share these rows of each section, because Gmail clips an e-mail at 102 kB.
SHARED_ROW_COUNT = 40
MIN_SECTION_ROW_COUNT = 2
MAX_SECTION_ROW_COUNT = 8
ALERT_KINDS_BY_AGENDA_KIND = {
    AgendaKind.PROPOSAL_DEADLINE: AlertKind.DEADLINE,
    AgendaKind.CHALLENGE_DEADLINE: AlertKind.DEADLINE,
    AgendaKind.CONTRACT_END: AlertKind.DEADLINE,
    AgendaKind.REGISTER_END: AlertKind.DEADLINE,
    AgendaKind.TASK: AlertKind.TASK,
    AgendaKind.DOCUMENT_EXPIRY: AlertKind.DOC_EXPIRY,
}
# The sections of matches and of the agenda state the current facts of these alerts.
REDUNDANT_ALERT_TEMPLATES = (
    "new_match",
    "proposal_72_hours",
    "proposal_24_hours",
    "challenge_deadline",
    "estimated_challenge_deadline",
    "task_due",
    "expiry_day",
    "expired",
)


@dataclass(frozen=True)
class OrganizationDigest:
    """Each list has the first rows of those that its count includes."""

    org_id: UUID
    legal_name: str
    entries: list[AgendaEntry]
    entry_count: int
    matches: list[MatchFields]
    match_count: int
    alerts: list[Alert]
    alert_count: int


def load_digest(
    session: Session, user: User, since: datetime, until: datetime
) -> list[OrganizationDigest]:
    """Return the organizations that have a coming date, or an event in (`since`, `until`]."""
    names_by_org_id = load_organization_names(session, user.id)
    if not names_by_org_id:
        return []
    row_share = SHARED_ROW_COUNT // len(names_by_org_id)
    limit = min(max(row_share, MIN_SECTION_ROW_COUNT), MAX_SECTION_ROW_COUNT)
    kinds = set(AlertKind) - set(list_disabled_kinds(session, user.id))
    entries = _load_entries(session, user.id, kinds)
    alerts = _load_alerts(session, user.id, kinds, since, until)
    matches, match_counts = defaultdict[UUID, list[MatchFields]](list), defaultdict[UUID, int](int)
    if AlertKind.NEW_MATCH in kinds:
        for group in summarize_new_matches(session, user, since, until, limit):
            matches[group.org_id], match_counts[group.org_id] = (
                group.best_matches,
                group.match_count,
            )
    return [
        OrganizationDigest(
            org_id=org_id,
            legal_name=legal_name,
            entries=entries[org_id][:limit],
            entry_count=len(entries[org_id]),
            matches=matches[org_id],
            match_count=match_counts[org_id],
            alerts=alerts[org_id][:limit],
            alert_count=len(alerts[org_id]),
        )
        for org_id, legal_name in names_by_org_id.items()
        if entries[org_id] or matches[org_id] or alerts[org_id]
    ]


def _load_entries(
    session: Session, user_id: UUID, kinds: Collection[AlertKind]
) -> defaultdict[UUID, list[AgendaEntry]]:
    """Overdue entries come last, so that they cannot displace today's from a full section."""
    today = get_today()
    entries = list_coming_entries(session, user_id, AGENDA_PERIOD, MAX_LOADED_ROW_COUNT)
    entries_by_org_id = defaultdict(list)
    for entry in sorted(entries, key=lambda entry: entry.due_date < today):
        if ALERT_KINDS_BY_AGENDA_KIND[entry.kind] in kinds:
            entries_by_org_id[entry.org_id].append(entry)
    return entries_by_org_id


def _load_alerts(
    session: Session, user_id: UUID, kinds: Collection[AlertKind], since: datetime, until: datetime
) -> defaultdict[UUID, list[Alert]]:
    """An alert that was read is omitted, as its push would be."""
    alerts = session.scalars(
        select(Alert)
        .where(Alert.user_id == user_id, ~Alert.read, Alert.kind.in_(kinds))
        .where(Alert.created_at > since, Alert.created_at <= until)
        .where(Alert.content["template"].astext.not_in(REDUNDANT_ALERT_TEMPLATES))
        .order_by(Alert.created_at.desc(), Alert.id)
        .limit(MAX_LOADED_ROW_COUNT)
    )
    alerts_by_org_id = defaultdict(list)
    for alert in alerts:
        alerts_by_org_id[alert.org_id].append(alert)
    return alerts_by_org_id
