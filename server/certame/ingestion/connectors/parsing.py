"""Parsing steps that the connectors share."""

import re
from collections.abc import Callable, Iterable
from decimal import Decimal
from typing import TypeVar

import structlog

from certame.awards.suppliers import redact_personal_data
from certame.core.text import fold_accents
from certame.ingestion.connectors.fields import round_amount
from certame.ingestion.errors import InvalidRecordError

RecordT = TypeVar("RecordT")

# The internal id in "(12284) | 46-0", and the process in "78 | Processo 215".
NUMBER_ANNOTATION_PATTERN = re.compile(
    r"^\(\d+\) \| |^\[\d+\] |^20\d\d/(?=0)|-0(?=/|$)| \| Processo [^/]*|14\.?133", re.I
)
NUMBER_PATTERN = re.compile(r"\D*0*(\d+)[^\d/]*(?:[/.-](20\d\d|\d\d)\b[^\d/]*)?(?:/20\d\d)?")
MAX_NUMBER_LENGTH = 30
PERSONAL_FIELD_PATTERN = re.compile("Fornecedor|objetoContrato|informacaoCompl|motivoCancel")

logger = structlog.get_logger()


def parse_valid_records(
    payloads: Iterable[object], parse_record: Callable[[object], RecordT]
) -> list[RecordT]:
    """Return the records that `parse_record` accepts, and log the others."""
    records = []
    for payload in payloads:
        try:
            records.append(parse_record(payload))
        except InvalidRecordError as error:
            logger.warning("record_skipped", reason=str(error), record=_describe_payload(payload))
    return records


def _describe_payload(payload: object) -> str:
    """Return the payload without the fields that can name a natural person."""
    if isinstance(payload, dict):
        payload = {
            name: value
            for name, value in payload.items()
            if not PERSONAL_FIELD_PATTERN.search(name)
        }
    return redact_personal_data(ascii(payload)[:2000])


def format_number(text: str | None, year: int) -> str | None:
    """Return the agency's number as bidders cite it: "PE 0063" becomes "63/2026"."""
    if not text:
        return None
    match = NUMBER_PATTERN.fullmatch(NUMBER_ANNOTATION_PATTERN.sub("", text))
    if match is None:
        return (
            f"{text.removesuffix(f'/{year}').removesuffix(f'/{year}')[:MAX_NUMBER_LENGTH]}/{year}"
        )
    if match[2] and abs(int(match[2][-2:]) - year % 100) <= 1:
        return f"{match[1]}/20{match[2][-2:]}"
    return f"{match[1]}-{match[2]}/{year}" if match[2] else f"{match[1]}/{year}"


def calculate_total(quantity: Decimal | None, unit_value: Decimal | None) -> Decimal | None:
    return round_amount(quantity * unit_value) if quantity and unit_value else None


def is_challenge_title(title: str) -> bool:
    """Return whether a document is a challenge or a ruling on one. No portal has a field for it."""
    return "impugna" in fold_accents(title)
