"""The input of `create_alerts`, and the drafts of new matches and shares."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel

from certame.alerts.models import AlertKind


class AlertContent(BaseModel, frozen=True):
    """The facts of an alert, which `texts.format_alert` renders on each read."""

    # A key of `texts.TEMPLATES`. An alert stored by version 1.0 has a `headline` instead.
    template: str | None = None
    headline: str = ""
    # The title of the notice or the document.
    subject: str
    # Shown as it is, after the date line.
    details: str = ""
    due_at: datetime | None = None
    due_date: date | None = None
    score: int | None = None
    # The file of the target notice that the alert opens.
    attachment_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class AlertDraft:
    org_id: UUID
    kind: AlertKind
    target_id: str
    # A member gets at most one alert per key.
    deduplication_key: str
    content: AlertContent
    # The user whom the headline names.
    actor_id: UUID | None = None
    opportunity_id: UUID | None = None
    # None addresses every active member.
    user_ids: Collection[UUID] | None = None
    # The instant after which a push would be useless, such as the deadline that it announces.
    expires_at: datetime | None = None
    # A silent alert enters the inbox already read, and has no push.
    is_silent: bool = False


def build_new_match_draft(
    *, org_id: UUID, notice_id: str, tender_id: str, notice_title: str, agency: str, score: int
) -> AlertDraft:
    return AlertDraft(
        org_id=org_id,
        kind=AlertKind.NEW_MATCH,
        target_id=notice_id,
        deduplication_key=f"new_match:{tender_id}",
        content=AlertContent(
            template="new_match", subject=notice_title, details=agency, score=score
        ),
    )


def build_share_draft(
    *,
    org_id: UUID,
    share_id: UUID,
    to_user_id: UUID,
    sender_id: UUID,
    notice_id: str,
    notice_title: str,
    message: str,
) -> AlertDraft:
    quote = f"“{message}”" if message else ""
    return AlertDraft(
        org_id=org_id,
        kind=AlertKind.SHARE,
        target_id=notice_id,
        deduplication_key=f"share:{share_id}",
        content=AlertContent(template="share", subject=notice_title, details=quote),
        actor_id=sender_id,
        user_ids=[to_user_id],
    )
