"""The syntax of iCalendar, RFC 5545."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from certame.core.clock import BRASILIA_TIMEZONE, get_now

MAX_LINE_OCTET_COUNT = 75
LINE_BREAK_PATTERN = re.compile(r"\r\n|[\r\n\x85\u2028\u2029]")
# A TEXT value cannot hold these, even escaped.
CONTROL_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
ESCAPES = str.maketrans({"\\": "\\\\", ";": "\\;", ",": "\\,", "\n": "\\n"})
# A calendar must have a component, even when it has no event. Events state their times in UTC.
TIMEZONE_LINES = (
    "BEGIN:VTIMEZONE",
    f"TZID:{BRASILIA_TIMEZONE.key}",
    "BEGIN:STANDARD",
    "DTSTART:19700101T000000",
    "TZOFFSETFROM:-0300",
    "TZOFFSETTO:-0300",
    "END:STANDARD",
    "END:VTIMEZONE",
)


@dataclass(frozen=True)
class Event:
    uid: str
    # A date makes an all-day event.
    start: date | datetime
    summary: str
    description: str


def format_calendar(name: str, events: Iterable[Event]) -> bytes:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Certame//Agenda//PT",
        "METHOD:PUBLISH",
        # Each standard property of RFC 7986 is followed by the one that calendar apps read.
        f"NAME:{_escape_text(name)}",
        f"X-WR-CALNAME:{_escape_text(name)}",
        "REFRESH-INTERVAL;VALUE=DURATION:PT1H",
        "X-PUBLISHED-TTL:PT1H",
        *TIMEZONE_LINES,
        *(line for event in events for line in _list_event_lines(event)),
        "END:VCALENDAR",
    ]
    return b"".join(_fold_line(line) + b"\r\n" for line in lines)


def _list_event_lines(event: Event) -> list[str]:
    if isinstance(event.start, datetime):
        time_lines = [f"DTSTART:{_format_instant(event.start)}"]
    else:
        time_lines = [
            f"DTSTART;VALUE=DATE:{event.start:%Y%m%d}",
            f"DTEND;VALUE=DATE:{event.start + timedelta(days=1):%Y%m%d}",
        ]
    return [
        "BEGIN:VEVENT",
        f"UID:{_escape_text(event.uid)}",
        f"DTSTAMP:{_format_instant(get_now())}",
        *time_lines,
        f"SUMMARY:{_escape_text(event.summary)}",
        f"DESCRIPTION:{_escape_text(event.description)}",
        # A deadline does not make the user busy.
        "TRANSP:TRANSPARENT",
        "END:VEVENT",
    ]


def _format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y%m%dT%H%M%SZ}"


def _escape_text(text: str) -> str:
    return CONTROL_PATTERN.sub(" ", LINE_BREAK_PATTERN.sub("\n", text)).translate(ESCAPES)


def _fold_line(line: str) -> bytes:
    """Split `line` by octets, and never inside a character."""
    parts = [b""]
    for character in line:
        octets = character.encode()
        if len(parts[-1]) + len(octets) > MAX_LINE_OCTET_COUNT:
            parts.append(b" ")
        parts[-1] += octets
    return b"\r\n".join(parts)
