"""Groups a tender's files into revisions: the original, each republication and each amendment."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import UTC, date, datetime
from itertools import groupby

from certame.core.clock import get_brasilia_date
from certame.core.text import fold_words
from certame.summaries.clauses import Clause, split_clauses
from certame.summaries.corrections import split_corrections
from certame.summaries.file_roles import REISSUE
from certame.summaries.models import FileRole, TenderPage

# A longer amendment that quotes no old text is a corrected copy of a whole document.
MAX_ERRATA_PAGE_COUNT = 5
FIRST_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
LAST_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


@dataclass
class Revision:
    """`Clause.page_index` counts through all the pages of the tender."""

    clauses: list[Clause]
    # The text that an errata quotes in order to replace or remove it.
    old_clauses: list[Clause] = field(default_factory=list)
    is_errata: bool = False
    has_edital: bool = False


@dataclass(frozen=True)
class _File:
    role: FileRole
    name: str
    published_at: datetime
    page_count: int
    clauses: list[Clause]

    @property
    def day(self) -> date:
        return get_brasilia_date(self.published_at)

    @property
    def has_reissue_name(self) -> bool:
        return bool(re.search(REISSUE, self.name))


def split_revisions(pages: Sequence[TenderPage]) -> list[Revision]:
    """Return the revisions, oldest first. The first is the original, and can be empty."""
    files = sorted(_split_files(pages), key=_get_sort_key)
    revisions = [Revision([])]
    documents = revisions[0]
    for index, file in enumerate(files):
        if file.role is FileRole.AMENDMENT:
            revisions.append(_build_amendment(file))
            continue
        if any(_is_reissue(file, earlier_file) for earlier_file in files[:index]):
            previous_file = files[index - 1]
            # An edital and the annexes that are republished with it are one revision.
            is_joined = file.role is FileRole.ANNEX and file.day == previous_file.day
            if not is_joined or documents is revisions[0]:
                documents = Revision([])
                revisions.append(documents)
        documents.clauses += file.clauses
        documents.has_edital |= file.role is FileRole.EDITAL
    return revisions


def _split_files(pages: Sequence[TenderPage]) -> list[_File]:
    files = []
    for _, group in groupby(enumerate(pages), lambda item: item[1].file_index):
        indexes, file_pages = zip(*group, strict=True)
        first_page = file_pages[0]
        name = fold_words(f"{first_page.attachment_title} {first_page.entry_name or ''}")
        is_change = first_page.role is FileRole.AMENDMENT or re.search(REISSUE, name)
        clauses = [
            replace(clause, page_index=clause.page_index + indexes[0])
            for clause in split_clauses([page.text for page in file_pages])
        ]
        published_at = first_page.published_at or (LAST_INSTANT if is_change else FIRST_INSTANT)
        files.append(_File(first_page.role, name, published_at, len(file_pages), clauses))
    return files


def _get_sort_key(file: _File) -> tuple[date, bool, bool, datetime]:
    is_amendment = file.role is FileRole.AMENDMENT
    is_annex = file.role is FileRole.ANNEX
    return file.day, is_amendment or file.has_reissue_name, is_annex, file.published_at


def _is_reissue(file: _File, earlier_file: _File) -> bool:
    if file.role is not earlier_file.role:
        return False
    if file.has_reissue_name and not earlier_file.has_reissue_name:
        return True
    if file.name == earlier_file.name:
        return file.published_at > earlier_file.published_at
    return file.role is FileRole.EDITAL and file.day > earlier_file.day


def _build_amendment(file: _File) -> Revision:
    if file.page_count > MAX_ERRATA_PAGE_COUNT and not any(
        "leia-se" in clause.search_text for clause in file.clauses
    ):
        return Revision(file.clauses)
    old_clauses, new_clauses = split_corrections(file.clauses)
    return Revision(new_clauses, old_clauses, is_errata=True)
