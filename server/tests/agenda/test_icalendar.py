from datetime import date

import pytest

from certame.agenda.icalendar import Event, format_calendar
from tests.reminders.times import parse_time


def format_event(start=date(2027, 1, 31), summary="Sessão"):
    return format_calendar("Certame", [Event("1@certame", start, summary, description="")])


def unfold_lines(content):
    return content.replace(b"\r\n ", b"").decode().split("\r\n")


def test_instant_is_written_in_utc():
    assert "DTSTART:20270119T013000Z" in unfold_lines(format_event(parse_time("2027-01-18T22:30")))


def test_date_is_a_whole_day():
    assert b"DTSTART;VALUE=DATE:20270131\r\nDTEND;VALUE=DATE:20270201\r\n" in format_event()


@pytest.mark.parametrize(
    ("summary", "expected_value"),
    [
        ("Itens 1, 2; C:\\novo", r"Itens 1\, 2\; C:\\novo"),
        ("a\r\nEND:VEVENT\nb\rc\u2028d", r"a\nEND:VEVENT\nb\nc\nd"),
        ("a\x0bb\x7fc", "a b c"),
    ],
)
def test_text_stays_one_value(summary, expected_value):
    assert f"SUMMARY:{expected_value}" in unfold_lines(format_event(summary=summary))


@pytest.mark.parametrize("prefix_length", range(4))
@pytest.mark.parametrize("character", ["a", "ç", "—", "📎"])
def test_long_line_is_folded_at_75_octets_between_characters(character, prefix_length):
    summary = "x" * prefix_length + character * 200

    content = format_event(summary=summary)

    # Decoding fails for a line that ends inside a character.
    lines = [line.decode() for line in content.split(b"\r\n")]
    assert 72 <= max(len(line.encode()) for line in lines) <= 75
    assert f"SUMMARY:{summary}" in unfold_lines(content)
