"""The input of `create_alerts`, and the drafts of new matches and shares."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from certame.accounts.models import Language
from certame.alerts.models import AlertKind


class AlertText(NamedTuple):
    # The alert's title is the headline followed by the organization's name.
    headline: str
    # The first line names the notice or the document, and the others give details.
    body: str


AlertTexts = Mapping[Language, AlertText]


@dataclass(frozen=True, kw_only=True)
class AlertDraft:
    org_id: UUID
    kind: AlertKind
    target_id: str
    # A member gets at most one alert per key.
    deduplication_key: str
    texts: AlertTexts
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
    body = f"{notice_title}\n{agency}"
    return AlertDraft(
        org_id=org_id,
        kind=AlertKind.NEW_MATCH,
        target_id=notice_id,
        deduplication_key=f"new_match:{tender_id}",
        texts={
            Language.PORTUGUESE: AlertText(f"Nova licitação: {score} pontos", body),
            Language.ENGLISH: AlertText(f"New tender: {score} points", body),
        },
    )


def build_share_draft(
    *,
    org_id: UUID,
    share_id: UUID,
    to_user_id: UUID,
    sender_name: str,
    notice_id: str,
    notice_title: str,
    message: str,
) -> AlertDraft:
    body = f"{notice_title}\n“{message}”" if message else notice_title
    return AlertDraft(
        org_id=org_id,
        kind=AlertKind.SHARE,
        target_id=notice_id,
        deduplication_key=f"share:{share_id}",
        texts={
            Language.PORTUGUESE: AlertText(f"{sender_name} compartilhou uma licitação", body),
            Language.ENGLISH: AlertText(f"{sender_name} shared a tender", body),
        },
        user_ids=[to_user_id],
    )
