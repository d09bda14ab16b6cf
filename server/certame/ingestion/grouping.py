"""Puts the records of one tender in one group, and keeps one of them listed."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from certame.notices.duplicates import is_same_tender
from certame.notices.models import Notice


def assign_groups(
    new_notices: Sequence[Notice], stored_notices: Iterable[Notice]
) -> list[list[Notice]]:
    """Add each new notice to the group of its duplicates, and return the groups of all notices.

    Groups are never split, so that cards and notes keep their tender when one record changes.
    """
    groups: dict[str, list[Notice]] = defaultdict(list)
    candidates: dict[int, list[Notice]] = defaultdict(list)

    def add_notice(notice: Notice) -> None:
        groups[notice.group_id].append(notice)
        for key in _get_lookup_keys(notice):
            candidates[key].append(notice)

    for notice in stored_notices:
        add_notice(notice)
    for notice in new_notices:
        group_ids = {
            candidate.group_id
            for key in _get_lookup_keys(notice)
            for candidate in candidates[key]
            if is_same_tender(notice, candidate)
        }
        if group_ids:
            # A third record can show that two groups are one tender.
            notice.group_id, *merged_group_ids = sorted(group_ids)
            for group_id in merged_group_ids:
                for member in groups.pop(group_id):
                    member.group_id = notice.group_id
                    groups[notice.group_id].append(member)
        add_notice(notice)
    return list(groups.values())


def _get_lookup_keys(notice: Notice) -> list[int]:
    return [key for key in (notice.duplicate_key, notice.pcp_id) if key is not None]
