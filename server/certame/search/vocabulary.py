"""Records the words of indexed notices, and looks them up."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass, field
from functools import lru_cache

from sqlalchemy import Connection, Select, bindparam, select
from sqlalchemy.orm import Session

from certame.core.bulk_insert import build_bulk_insert
from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.notices.search_names import list_acronyms
from certame.notices.search_vector import list_buyer_names, split_tokens
from certame.search.models import SearchWord

SPELLING_PATTERN = re.compile(r"\b[^\W\d_]{3,30}\b")
MAX_PREFIX_ROW_COUNT = 60

SELECT_WORDS = select(SearchWord.token, SearchWord.spelling, SearchWord.notice_count)
SELECT_BY_TOKENS = SELECT_WORDS.where(build_any_condition(SearchWord.token, bindparam("tokens")))
SELECT_BY_PREFIX = (
    SELECT_WORDS.where(SearchWord.token >= bindparam("start"), SearchWord.token < bindparam("end"))
    .order_by(SearchWord.notice_count.desc(), SearchWord.spelling)
    .limit(MAX_PREFIX_ROW_COUNT)
)


@dataclass
class WordUsage:
    counts_by_spelling: Counter[str] = field(default_factory=Counter)

    @property
    def notice_count(self) -> int:
        return self.counts_by_spelling.total()

    @property
    def usual_spelling(self) -> str:
        return self.counts_by_spelling.most_common(1)[0][0]


def record_words(session: Session, descriptions_by_notice: Mapping[Notice, Iterable[str]]) -> None:
    """Count the words of each notice and its item descriptions. Hold the notice writers' lock."""
    counts: Counter[str] = Counter()
    for notice, descriptions in descriptions_by_notice.items():
        names = list_buyer_names(notice)
        acronyms = [acronym for name in names for acronym in list_acronyms(name, notice.uf)]
        texts = [notice.object, notice.municipality or "", *names, *acronyms, *descriptions]
        counts.update(set(SPELLING_PATTERN.findall(" ".join(texts).lower())))
    rows = [
        {"token": token, "spelling": spelling, "notice_count": count}
        for spelling, count in counts.items()
        if (token := _find_token(spelling))
    ]
    if not rows:
        return
    statement = build_bulk_insert(SearchWord, rows)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[SearchWord.token, SearchWord.spelling],
            set_={"notice_count": SearchWord.notice_count + statement.excluded.notice_count},
        )
    )


def fetch_usages(connection: Connection, tokens: Collection[str]) -> dict[str, WordUsage]:
    """Return the usage of each of `tokens` that notices have, most used first."""
    return _fetch_usages(connection, SELECT_BY_TOKENS, {"tokens": list(tokens)}) if tokens else {}


def fetch_prefix_usages(connection: Connection, prefix: str) -> dict[str, WordUsage]:
    """Return the usage of the most used tokens that start with `prefix`, most used first."""
    # "{" follows every letter.
    return _fetch_usages(connection, SELECT_BY_PREFIX, {"start": prefix, "end": prefix + "{"})


def _fetch_usages(
    connection: Connection, statement: Select[str, str, int], parameters: Mapping[str, object]
) -> dict[str, WordUsage]:
    usages: dict[str, WordUsage] = defaultdict(WordUsage)
    for token, spelling, notice_count in connection.execute(statement, parameters).all():
        usages[token].counts_by_spelling[spelling] = notice_count
    return dict(sorted(usages.items(), key=lambda entry: (-entry[1].notice_count, entry[0])))


@lru_cache(maxsize=100_000)
def _find_token(spelling: str) -> str | None:
    tokens = split_tokens(spelling)
    return tokens[0] if len(tokens) == 1 else None
