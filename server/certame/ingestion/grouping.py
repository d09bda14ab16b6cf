"""Decides, in memory, which notices form each tender."""

from collections import defaultdict
from collections.abc import Collection, Hashable
from uuid import uuid4

from certame.notices.duplicates import are_distinct_tenders, build_number_key, is_same_tender
from certame.notices.models import Notice


def generate_tender_id() -> str:
    return uuid4().hex


def group_by_tender(notices: Collection[Notice]) -> dict[str, list[Notice]]:
    groups = defaultdict(list)
    for notice in notices:
        groups[notice.tender_id].append(notice)
    return dict(groups)


def split_tender(notices: list[Notice]) -> None:
    """Give a new `tender_id` to the notices that no longer agree with the listed one.

    The tender, and with it every organization's data, stays with the notice that users last saw.
    """
    remaining = sorted(notices, key=lambda notice: (not notice.is_listed, notice.id))
    tender_id = remaining[0].tender_id
    while remaining:
        group = [remaining.pop(0)]
        # The loop also visits the members that it appends.
        for member in group:
            member.tender_id = tender_id
            group += [notice for notice in remaining if not are_distinct_tenders(member, notice)]
            remaining = [notice for notice in remaining if notice not in group]
        tender_id = generate_tender_id()


def join_tenders(
    notices: Collection[Notice], changed_notices: Collection[Notice], stored_ids: Collection[str]
) -> dict[str, str]:
    """Give each of `changed_notices` and its duplicates among `notices` one `tender_id`.

    Return, for each tender in `stored_ids` that was merged, the id of the tender that replaces it.
    """
    groups = group_by_tender(notices)
    candidates_by_key = defaultdict(list)
    for notice in notices:
        for key in _list_lookup_keys(notice):
            candidates_by_key[key].append(notice)
    members_by_stored_id = {
        tender_id: group[0] for tender_id, group in groups.items() if tender_id in stored_ids
    }
    for notice in changed_notices:
        for key in _list_lookup_keys(notice):
            for candidate in candidates_by_key[key]:
                if candidate.tender_id != notice.tender_id and is_same_tender(notice, candidate):
                    kept_id, merged_id = sorted(
                        (candidate.tender_id, notice.tender_id),
                        key=lambda tender_id: tender_id not in stored_ids,
                    )
                    for member in groups.pop(merged_id):
                        member.tender_id = kept_id
                        groups[kept_id].append(member)
    return {
        tender_id: member.tender_id
        for tender_id, member in members_by_stored_id.items()
        if member.tender_id != tender_id
    }


def _list_lookup_keys(notice: Notice) -> list[Hashable]:
    keys = (notice.duplicate_key, notice.pcp_id, build_number_key(notice))
    return [key for key in keys if key is not None]
