"""Formats an organization's digest as the sections that the text and the HTML both list."""

from dataclasses import dataclass

from certame.accounts.dates import format_date, format_instant
from certame.accounts.models import Language
from certame.agenda.calendar_events import get_entry_label
from certame.agenda.schemas import AgendaEntry
from certame.alerts.models import Alert, AlertKind
from certame.alerts.texts import format_alert
from certame.core.clock import get_today
from certame.core.formatting import format_money, join_present, shorten_text
from certame.digests.content import OrganizationDigest
from certame.digests.links import AppTarget
from certame.digests.schemas import AppScreen
from certame.digests.texts import TEXTS
from certame.matching.feed_schemas import MatchFields

MAX_DETAILS_LENGTH = 240


@dataclass(frozen=True)
class Row:
    label: str
    title: str
    details: str
    target: AppTarget
    is_urgent: bool = False


@dataclass(frozen=True)
class Section:
    heading: str
    rows: list[Row]
    total_count: int
    # The screen that lists the rows that the e-mail omits.
    target: AppTarget

    @property
    def omitted_count(self) -> int:
        return self.total_count - len(self.rows)


def build_sections(digest: OrganizationDigest, language: Language) -> list[Section]:
    texts = TEXTS[language]
    sections = (
        Section(
            texts["agenda"],
            [_build_entry_row(entry, language) for entry in digest.entries],
            digest.entry_count,
            AppTarget(AppScreen.AGENDA),
        ),
        Section(
            texts["alerts"],
            [_build_alert_row(alert) for alert in digest.alerts],
            digest.alert_count,
            AppTarget(AppScreen.ALERTS),
        ),
        Section(
            texts["matches"],
            [_build_match_row(match, language) for match in digest.matches],
            digest.match_count,
            AppTarget(AppScreen.FEED, digest.org_id),
        ),
    )
    return [section for section in sections if section.rows]


def _build_entry_row(entry: AgendaEntry, language: Language) -> Row:
    texts, today = TEXTS[language], get_today()
    due_text = (
        format_instant(entry.due_at, language)
        if entry.due_at
        else format_date(entry.due_date, language)
    )
    urgency = texts["today" if entry.due_date == today else "overdue"]
    is_urgent = entry.due_date <= today
    target = (
        AppTarget(AppScreen.DOCUMENT, entry.org_id, entry.document_id)
        if entry.document_id
        else AppTarget(AppScreen.OPPORTUNITY, entry.org_id, entry.opportunity_id)
    )
    label = f"{get_entry_label(entry, language)}: {due_text}"
    return Row(
        label=f"{urgency} · {label}" if is_urgent else label,
        title=entry.task_title or entry.title,
        details=join_present(
            " · ", entry.title if entry.task_title else entry.agency, entry.assignee_name
        ),
        target=target,
        is_urgent=is_urgent,
    )


def _build_alert_row(alert: Alert) -> Row:
    text = format_alert(alert)
    if alert.opportunity_id:
        target = AppTarget(AppScreen.OPPORTUNITY, alert.org_id, alert.opportunity_id)
    else:
        screen = AppScreen.DOCUMENT if alert.kind is AlertKind.DOC_EXPIRY else AppScreen.NOTICE
        target = AppTarget(screen, alert.org_id, alert.target_id)
    details = shorten_text(text.details.replace("\n", " · "), MAX_DETAILS_LENGTH)
    return Row(text.headline, text.subject, details, target)


def _build_match_row(match: MatchFields, language: Language) -> Row:
    texts, notice = TEXTS[language], match.notice
    value, deadline = notice.estimated_value, notice.proposal_deadline
    deadline_text = format_instant(deadline, language) if deadline else None
    return Row(
        label=join_present(
            " · ", texts["score"].format(score=match.score), format_money(value) if value else None
        ),
        title=notice.title,
        details=join_present(
            " · ",
            notice.agency,
            notice.unit_name,
            notice.uf,
            texts["deadline"].format(instant=deadline_text) if deadline_text else None,
        ),
        target=AppTarget(AppScreen.NOTICE, match.org_id, notice.id),
    )
