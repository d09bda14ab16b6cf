"""The filterable attributes of a notice as `name:value` keys, which share the full-text index."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, func

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def _build_day_number_sql(column: str) -> str:
    return f"(({column} AT TIME ZONE 'UTC')::date - DATE '1970-01-01')::text"


# A generated column cannot cast an enum to text, hence the CASE.
SEARCH_FACETS_SQL = (
    "array_remove(ARRAY["
    "'uf:' || uf::text, "
    "'portal:' || portal, "
    "'modality:' || modality_code::text, "
    "'status:' || CASE status WHEN 'open' THEN 'open' WHEN 'suspended' THEN 'suspended' "
    "WHEN 'challenged' THEN 'challenged' WHEN 'closed' THEN 'closed' "
    "WHEN 'awarded' THEN 'awarded' WHEN 'revoked' THEN 'revoked' END, "
    "'small_business:' || (small_business_benefit IS NOT NULL)::int::text, "
    "'price_registration:' || is_price_registration::int::text, "
    "'value_digits:' || length(trunc(estimated_value)::text)::text, "
    f"'published_at:' || {_build_day_number_sql('published_at')}, "
    f"'proposal_deadline:' || {_build_day_number_sql('proposal_deadline')}"
    "], NULL)"
)


def get_day_number(instant: datetime) -> int:
    """Return the value of the `published_at` or `proposal_deadline` facet for `instant`."""
    return (instant - EPOCH).days


def build_day_start(day_number: ColumnElement[int]) -> ColumnElement[datetime]:
    # In SQL, because a scan's window can end after the year 9999, where Python's dates end.
    return func.to_timestamp(day_number * timedelta(days=1).total_seconds())


def count_value_digits(value: Decimal) -> int:
    """Return the value of the `value_digits` facet for `value`."""
    return len(str(int(value)))
