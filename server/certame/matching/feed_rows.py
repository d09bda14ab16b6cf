"""Selects the fields of a match with its notice, and adds those that derive from its evidence."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from certame.accounts.models import Language
from certame.core.json_rows import build_json_object, list_schema_columns
from certame.matching.feed_orders import Origins
from certame.matching.feed_schemas import MatchFields
from certame.matching.models import EVIDENCE_ADAPTER, Match
from certame.matching.reasons import build_reason_line, build_reasons
from certame.notices.models import Notice
from certame.notices.schemas import NoticeSummary
from certame.reference.distances import get_distance_km

STORED_FIELDS = build_json_object(
    *list_schema_columns(Match, MatchFields),
    Match.evidence,
    Notice.sectors,
    Notice.municipality_code,
    notice_id=Notice.id,
    notice=build_json_object(*list_schema_columns(Notice, NoticeSummary)),
)
MATCH_ROWS = select(STORED_FIELDS.label("fields")).select_from(Match).join(Match.notice)


def describe_match(fields: dict[str, Any], language: Language, origins: Origins) -> dict[str, Any]:
    """Return the values of MatchFields, given the `fields` of one of MATCH_ROWS."""
    evidence = EVIDENCE_ADAPTER.validate_python(fields["evidence"])
    origin_code = origins.get_code(fields["rule_id"] and UUID(fields["rule_id"]))
    return fields | {
        "reasons": build_reasons(evidence, fields["sectors"], language),
        "reason_line": build_reason_line(evidence, language),
        "item_count": len(evidence.notice_item_numbers),
        "item_value": evidence.item_value,
        "distance_km": get_distance_km(origin_code, fields["municipality_code"]),
    }
