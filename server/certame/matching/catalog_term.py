"""Adds the catalog term to the candidates of the organizations that have a catalog."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.ai.similarity import CLEAR_MATCH
from certame.catalog.models import CatalogItem
from certame.classification.products import index_catalog
from certame.classification.stored_products import load_notice_texts
from certame.core.database import build_any_condition
from certame.core.ports.ai import (
    AiService,
    AiUnavailableError,
    CatalogEntry,
    NoticeText,
    Similarity,
)
from certame.matching.candidates import Candidate
from certame.matching.models import Rule
from certame.matching.rule_terms import RuleTerms, get_rule_terms
from certame.matching.score import compute_score
from certame.notices.search_vector import split_tokens

MAX_NAMED_ITEM_COUNT = 3

Catalog = tuple[CatalogEntry, ...]

logger = structlog.get_logger()


class CatalogTerm:
    """Keeps the catalogs of its last call, and the notice texts until `clear_texts`."""

    def __init__(self, session: Session, ai: AiService) -> None:
        self._session = session
        self._ai = ai
        self._texts: dict[str, NoticeText] = {}
        self._catalogs: dict[UUID, Catalog] = {}
        self._is_covered_by_rule: dict[Rule, bool] = {}

    def clear_texts(self) -> None:
        self._texts.clear()

    def update_scores(self, candidates_by_org_id: dict[UUID, list[Candidate]]) -> None:
        if candidates_by_org_id.keys() - self._catalogs.keys():
            self._catalogs = _load_catalogs(self._session, candidates_by_org_id)
        catalogs = {
            org_id: catalog
            for org_id, catalog in self._catalogs.items()
            if catalog and org_id in candidates_by_org_id
        }
        notice_ids = {
            candidate.notice_id for org_id in catalogs for candidate in candidates_by_org_id[org_id]
        }
        if missing_ids := notice_ids - self._texts.keys():
            self._texts |= load_notice_texts(self._session, missing_ids)
        for org_id, catalog in catalogs.items():
            try:
                self._compare_catalog(catalog, candidates_by_org_id[org_id])
            except AiUnavailableError:
                logger.warning("similarity_unavailable")
                return
            # One catalog must not fail the batch of every organization.
            except Exception:
                logger.exception("similarity_failed", org_id=str(org_id))

    def _compare_catalog(self, catalog: Catalog, candidates: list[Candidate]) -> None:
        is_covered = self._is_covered_by_rule
        for rule in {candidate.rule for candidate in candidates} - is_covered.keys():
            is_covered[rule] = _covers_rule(catalog, get_rule_terms(rule))
        candidates = [candidate for candidate in candidates if is_covered[candidate.rule]]
        similarities = {
            notice_id: self._ai.similarity(catalog, self._texts[notice_id])
            for notice_id in {candidate.notice_id for candidate in candidates}
        }
        for candidate in candidates:
            _add_similarity(candidate, similarities[candidate.notice_id])


def _covers_rule(catalog: Catalog, terms: RuleTerms) -> bool:
    """Whether the catalog has something of the rule's trade. If not, it only lowers scores."""
    if terms.matches_everything or any(entry.cnae in terms.codes for entry in catalog):
        return True
    index = index_catalog(catalog)
    sectors = {*index.name_by_sector, *(sector for sector, _ in index.name_by_key)}
    if any(sector.id in terms.sector_ids for sector in sectors if sector):
        return True
    if not terms.keywords:
        # Nothing says which of the trades that register a code is meant.
        return any(set(terms.codes) & set(sector.secondary_codes) for sector in sectors if sector)
    if terms.sector_ids:
        return False
    names = [set(split_tokens(entry.name)) for entry in catalog]
    return any(
        name.issuperset(alternative.words)
        for alternative in terms.iterate_alternatives()
        for name in names
    )


def _add_similarity(candidate: Candidate, similarity: Similarity) -> None:
    evidence = candidate.evidence
    # A catalog item that clearly fits confirms a secondary code.
    if evidence.cnae_code and similarity.value >= CLEAR_MATCH:
        evidence.has_cnae_hit = True
    evidence.similarity = round(similarity.value, 3)
    evidence.catalog_item_count = len(similarity.catalog_item_names)
    evidence.catalog_item_names = similarity.catalog_item_names[:MAX_NAMED_ITEM_COUNT]
    evidence.notice_item_numbers = evidence.notice_item_numbers or similarity.notice_item_numbers
    candidate.score = compute_score(*evidence.rule_terms, evidence.similarity)


def _load_catalogs(session: Session, org_ids: Collection[UUID]) -> dict[UUID, Catalog]:
    rows = session.execute(
        select(CatalogItem.org_id, CatalogItem.name, CatalogItem.description, CatalogItem.cnae)
        .where(build_any_condition(CatalogItem.org_id, org_ids))
        .order_by(CatalogItem.org_id, CatalogItem.sort_name, CatalogItem.id)
    ).all()
    catalogs = defaultdict(list)
    for org_id, name, description, cnae in rows:
        catalogs[org_id].append(CatalogEntry(name, description, cnae))
    return {org_id: tuple(catalogs[org_id]) for org_id in org_ids}
