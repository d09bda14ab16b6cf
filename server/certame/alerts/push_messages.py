"""Turns the alerts that are due on one device into push messages."""

from collections.abc import Sequence
from dataclasses import dataclass

from certame.accounts.models import Language
from certame.alerts.models import Alert, AlertKind, Device
from certame.alerts.texts import format_alert
from certame.core.ports.push import PushMessage

MAX_SEPARATE_MATCH_COUNT = 3
# At four bytes a character, a title and a body still fit in a push payload of 4,096 bytes.
MAX_TEXT_LENGTH = 300
SUMMARY_TITLES = {
    Language.PORTUGUESE: "{count} novas licitações para você",
    Language.ENGLISH: "{count} new tenders for you",
}


@dataclass(frozen=True)
class DueAlert:
    device: Device
    alert: Alert


def group_alerts(due_alerts: Sequence[DueAlert]) -> list[list[DueAlert]]:
    """Return the alerts of each push. Only new matches share one, when there are over three."""
    matches = [due for due in due_alerts if due.alert.kind is AlertKind.NEW_MATCH]
    if len(matches) <= MAX_SEPARATE_MATCH_COUNT:
        return [[due] for due in due_alerts]
    return [matches, *([due] for due in due_alerts if due.alert.kind is not AlertKind.NEW_MATCH)]


def build_push_message(group: Sequence[DueAlert]) -> PushMessage:
    if len(group) > 1:
        return _build_summary_message(group)
    device, alert = group[0].device, group[0].alert
    values = {
        "alert_id": alert.id,
        "org_id": alert.org_id,
        "kind": alert.kind,
        "target_id": alert.target_id,
        "opportunity_id": alert.opportunity_id,
        "attachment_id": alert.content.get("attachment_id"),
    }
    data = {name: str(value) for name, value in values.items() if value is not None}
    text = format_alert(alert)
    title, body = _truncate_text(text.title), _truncate_text(text.body)
    return PushMessage(device.token, device.platform, title, body, data, str(alert.id))


def _build_summary_message(group: Sequence[DueAlert]) -> PushMessage:
    first = group[0]
    names_by_org_id = {due.alert.org_id: due.alert.organization_name for due in group}
    data = {"kind": AlertKind.NEW_MATCH.value}
    if len(names_by_org_id) == 1:
        data["org_id"] = str(first.alert.org_id)
    return PushMessage(
        token=first.device.token,
        platform=first.device.platform,
        title=SUMMARY_TITLES[first.alert.recipient_language].format(count=len(group)),
        body=_truncate_text(", ".join(sorted(names_by_org_id.values()))),
        data=data,
        collapse_id=str(first.alert.id),
    )


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"
