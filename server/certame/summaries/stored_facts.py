"""Resolves the page indexes of extracted facts to files and page numbers."""

from collections.abc import Sequence
from typing import Any

from certame.summaries.amendments import CurrentFacts
from certame.summaries.facts import Fact
from certame.summaries.findings import FactField
from certame.summaries.models import TenderPage
from certame.summaries.schemas import FactAmendment, PageReference, TenderFact


def build_facts(current: CurrentFacts, pages: Sequence[TenderPage]) -> list[TenderFact]:
    return [_build_fact(field, fact, pages) for field, fact in current.facts.items()]


def build_amendments(current: CurrentFacts, pages: Sequence[TenderPage]) -> list[dict[str, Any]]:
    return [
        FactAmendment(
            field=field,
            passage=amendment.passage,
            page=PageReference.model_validate(pages[amendment.page_index]),
            previous=_build_fact(field, amendment.previous, pages),
        ).model_dump(mode="json")
        for field, amendment in current.amendments.items()
    ]


def _build_fact(field: FactField, fact: Fact, pages: Sequence[TenderPage]) -> TenderFact:
    return TenderFact(
        field=field,
        value=fact.value,
        is_business_days=fact.is_business_days,
        passage=fact.passage,
        pages=[PageReference.model_validate(pages[index]) for index in fact.page_indexes],
    )
