"""Recognizes pasted text that names a tender: a control number, or a link."""

import re
from urllib.parse import unquote

from sqlalchemy import ColumnElement, cast, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import aliased

from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.notices.search_codes import build_link_key
from certame.notices.search_vector import KEY_PREFIX
from certame.notices.tenders import select_tender_id

CNPJ_PATTERN = r"(?P<cnpj>[0-9A-Z]{12}[0-9]{2})"
YEAR_PATTERN = r"(?P<year>[0-9]{4})"
SEQUENCE_PATTERN = r"(?P<sequence>[0-9]{1,9})"
CONTROL_NUMBER_PATTERNS = (
    re.compile(rf"{CNPJ_PATTERN}\s*-\s*1\s*-\s*{SEQUENCE_PATTERN}\s*[/-]\s*{YEAR_PATTERN}"),
    re.compile(rf"/{CNPJ_PATTERN}/(?:COMPRAS/)?{YEAR_PATTERN}/{SEQUENCE_PATTERN}"),
)
LINK_PATTERN = re.compile(r"(?:https?://|\b[\w.-]+\.br/)[^\s\"<>]+", re.IGNORECASE)


def build_reference_condition(text: str) -> ColumnElement[bool] | None:
    """Return the condition for the notices of the tender that `text` names, if it names one."""
    if control_number := _find_control_number(text):
        return Notice.tender_id == select_tender_id(control_number)
    if link := LINK_PATTERN.search(text):
        # The link can be that of a record that is not the listed one.
        record = aliased(Notice)
        tsquery = cast(KEY_PREFIX + build_link_key(link[0]), TSQUERY)
        tender_ids = select(record.tender_id).where(record.search_vector.bool_op("@@")(tsquery))
        return build_any_condition(Notice.tender_id, tender_ids)
    return None


def is_reference(text: str) -> bool:
    return bool(_find_control_number(text) or LINK_PATTERN.search(text))


def _find_control_number(text: str) -> str | None:
    text = unquote(text).upper()
    for pattern in CONTROL_NUMBER_PATTERNS:
        if match := pattern.search(text):
            return f"{match['cnpj']}-1-{int(match['sequence']):06d}/{match['year']}"
    return None
