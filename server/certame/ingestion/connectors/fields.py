"""Reads the fields of a portal's JSON. An absent field is None; a malformed one raises."""

import html
import re
import reprlib
import unicodedata
from datetime import date, datetime, timedelta
from decimal import Decimal, InvalidOperation
from urllib.parse import urlsplit

from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.decimals import CENT
from certame.ingestion.errors import InvalidRecordError
from certame.notices.garbled_text import repair_text
from certame.reference.municipalities import parse_uf

MAX_TEXT_LENGTH = 10_000
MAX_NAME_LENGTH = 300
MAX_AMOUNT = Decimal(10) ** 18
AMOUNT_PRECISION = Decimal("0.0001")
# Publishing systems write years such as 0001, 1900, 2206 and 9999 for an unknown date.
PLAUSIBLE_YEARS = range(2000, 2100)
MAX_PROPOSAL_PERIOD = timedelta(days=11 * 365)

ENTITY_PATTERN = re.compile(r"&(?:amp;)*(#\d{1,7}|#[xX][0-9a-fA-F]{1,6}|[A-Za-z]\w{1,7});")
TAG_PATTERN = re.compile(r"</?(?:p|br|b|i|u|strong|em|span|div|ul|li)\b[^<>]{0,200}>", re.I)
ZERO_WIDTH_PATTERN = re.compile("[\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
CONTROL_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\uf8ff]")
# Windows-1252 punctuation that was decoded as Latin-1.
WINDOWS_PUNCTUATION = str.maketrans("\x85\x91\x92\x93\x94\x95\x96\x97", "…‘’“”•–—")
HOST_PATTERN = re.compile(r"[\w-]+(\.[\w-]+)+")


def clean_text(text: str) -> str:
    """Return `text` on one line, without markup, entities, mojibake or control characters."""
    if "&" in text:
        text = ENTITY_PATTERN.sub(lambda match: html.unescape(f"&{match[1]};"), text)
    text = repair_text(text)
    if "<" in text:
        text = TAG_PATTERN.sub(" ", text)
    if not text.isprintable():
        text = ZERO_WIDTH_PATTERN.sub("", text.translate(WINDOWS_PUNCTUATION))
        text = CONTROL_PATTERN.sub(" ", text)
    return " ".join(unicodedata.normalize("NFC", text).split())


class FieldReader:
    def __init__(self, payload: object) -> None:
        if not isinstance(payload, dict):
            raise InvalidRecordError(f"expected a JSON object, got {reprlib.repr(payload)}")
        self._payload = payload

    def alias_fields(self, names_by_alias: dict[str, str]) -> dict[str, object]:
        """Return the payload, with each named field also under its alias."""
        return self._payload | {
            alias: self._payload[name]
            for alias, name in names_by_alias.items()
            if name in self._payload
        }

    def find_present_columns(self, names_by_column: dict[str, str]) -> frozenset[str]:
        """Return the columns whose field is in the payload, even as null or 0."""
        return frozenset(
            column for column, name in names_by_column.items() if name in self._payload
        )

    def read_object(self, name: str) -> "FieldReader":
        value = self._payload.get(name) or {}
        if not isinstance(value, dict):
            raise self.create_error(name, "an object")
        return FieldReader(value)

    def read_list(self, name: str) -> list[object] | None:
        value = self._payload.get(name)
        if value is not None and not isinstance(value, list):
            raise self.create_error(name, "an array")
        return value

    def read_text(self, name: str, max_length: int = MAX_NAME_LENGTH) -> str | None:
        text = self._read_scalar(name)
        return (clean_text(text[:max_length]) or None) if text else None

    def read_integer(self, name: str) -> int | None:
        text = self._read_scalar(name)
        if text and not (text.isdecimal() and len(text) < 10):
            raise self.create_error(name, "an integer of up to 9 digits")
        return int(text) if text else None

    def read_boolean(self, name: str) -> bool | None:
        text = self._read_scalar(name).lower()
        if text not in ("", "true", "false"):
            raise self.create_error(name, "true or false")
        return text == "true" if text else None

    def read_amount(self, name: str) -> Decimal | None:
        """Return a positive amount. Portals write 0 for one that is unknown or confidential."""
        try:
            amount = Decimal(self._read_scalar(name) or 0)
            return round_amount(amount)
        except InvalidOperation:
            raise self.create_error(name, "a number such as 1234.56") from None

    def read_instant(self, name: str) -> datetime | None:
        """Return a timestamp. One without an offset is in Brasília time, whatever the state."""
        text = self._read_scalar(name)
        if not text:
            return None
        try:
            instant = datetime.fromisoformat(text)
        except ValueError:
            raise self.create_error(name, "a timestamp such as 2027-01-18T09:00:00") from None
        if instant.year not in PLAUSIBLE_YEARS:
            return None
        if instant.tzinfo:
            return instant.astimezone(BRASILIA_TIMEZONE)
        return instant.replace(tzinfo=BRASILIA_TIMEZONE)

    def read_date(self, name: str) -> date | None:
        instant = self.read_instant(name)
        return instant.date() if instant else None

    def read_code(self, name: str) -> str | None:
        """Return a positive number without its leading zeros. Agencies also type free text."""
        text = self._read_scalar(name).lstrip("0")
        return text if text.isascii() and text.isdecimal() and len(text) < 10 else None

    def read_deadline(self, name: str, published_at: datetime) -> datetime | None:
        deadline = self.read_instant(name)
        return deadline if deadline and deadline - published_at < MAX_PROPOSAL_PERIOD else None

    def read_uf(self, name: str) -> str | None:
        try:
            return parse_uf(self._read_scalar(name))
        except ValueError:
            # Agencies abroad have no state.
            return None

    def read_url(self, name: str) -> str | None:
        """Return an HTTP URL. Agencies also type bare hosts and placeholder words."""
        url = self.read_text(name, MAX_TEXT_LENGTH)
        if not url:
            return None
        try:
            parts = urlsplit(url if "://" in url else f"https://{url}")
        except ValueError:
            return None
        is_valid = parts.scheme in ("http", "https") and HOST_PATTERN.fullmatch(
            parts.hostname or ""
        )
        return parts.geturl() if is_valid and "@" not in parts.netloc else None

    def require_integer(self, name: str) -> int:
        value = self.read_integer(name)
        if value is None:
            raise self.create_error(name, "an integer")
        return value

    def require_instant(self, name: str) -> datetime:
        instant = self.read_instant(name)
        if instant is None:
            raise self.create_error(name, "a timestamp between 2000 and 2099")
        return instant

    def create_error(self, name: str, expectation: str) -> InvalidRecordError:
        value = reprlib.repr(self._payload.get(name))
        return InvalidRecordError(f"{name}: expected {expectation}, got {value}")

    def _read_scalar(self, name: str) -> str:
        # Portals send the same field as a number in one response and as a string in another.
        value = self._payload.get(name)
        if value is None:
            return ""
        if isinstance(value, dict | list):
            raise self.create_error(name, "a single value")
        # Data-frame exports write the integer 8 as 8.0.
        return value.strip() if isinstance(value, str) else str(value).removesuffix(".0")


def round_amount(amount: Decimal) -> Decimal | None:
    """Return `amount` with two decimal places, or four when it needs them."""
    if not AMOUNT_PRECISION <= amount < MAX_AMOUNT:
        return None
    exact_amount, cent_amount = amount.quantize(AMOUNT_PRECISION), amount.quantize(CENT)
    return cent_amount if cent_amount == exact_amount else exact_amount
