"""A search that is kept, and evaluated later by the conditions that listed its results."""

from collections.abc import Collection, Mapping

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.search.criteria import SearchCriteria
from certame.search.planning import build_plan, plan_search
from certame.search.schemas import NoticeFilters, SearchDefinition, SpellingChanges


class SavedSearch(SearchDefinition):
    # As they were when the search was saved. The vocabulary keeps changing.
    spelling_changes: SpellingChanges
    # The name of the first of `agency_cnpj`.
    agency_name: str | None

    def build_criteria(self) -> SearchCriteria:
        return build_plan(NoticeFilters(**dict(self)), self.spelling_changes).criteria


def save_search(session: Session, definition: SearchDefinition) -> SavedSearch:
    # JSONB cannot hold NUL, which the search reads as a space.
    definition = definition.model_copy(update={"q": definition.q.replace("\x00", " ")})
    # The savepoint ends the search's planner settings, which would otherwise last to the commit.
    savepoint = session.begin_nested()
    plan = plan_search(session.connection(), NoticeFilters(**dict(definition)))
    savepoint.rollback()
    agency_name = session.scalar(
        select(Notice.agency).where(Notice.agency_cnpj.in_(definition.agency_cnpj[:1])).limit(1)
    )
    return SavedSearch(**dict(definition), spelling_changes=plan.changes, agency_name=agency_name)


def list_index_tsqueries(criteria: SearchCriteria) -> list[str]:
    text = criteria.checked_text
    return [text.superset, text.subset] if text else []


def select_matching_ids(
    criteria: SearchCriteria, ids_by_tsquery: Mapping[str, Collection[str]]
) -> Select[str] | None:
    """Return the statement for the matches, or None if there are none.

    The caller looks up `list_index_tsqueries`, because it can do so for many searches at once.
    """
    statement = select(Notice.id).where(*criteria.index_conditions, *criteria.row_conditions)
    if (text := criteria.checked_text) is None:
        return statement
    if not (candidate_ids := ids_by_tsquery.get(text.superset)):
        return None
    is_certain = build_any_condition(Notice.id, ids_by_tsquery.get(text.subset, ()))
    is_match = is_certain | text.build_check(Notice.id.expression)
    return statement.where(build_any_condition(Notice.id, candidate_ids), is_match)
