"""The files of a notice, and the events of those that are added or replaced."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from certame.core.text import fold_words
from certame.notices.models import Notice, NoticeEvent, NoticeEventType
from certame.notices.schemas import Attachment

# Two systems that publish one tender send each of its files within this time of each other.
MAX_COPY_DELAY = timedelta(days=1)
# A file published this soon after its notice is one of the original ones.
ORIGINAL_FILE_PERIOD = timedelta(hours=1)


def replace_files(
    notice: Notice, files: list[Attachment], tender_notices: Iterable[Notice], now: datetime
) -> list[NoticeEvent]:
    """Store `files`, and return an event for each new one. The first list of a notice has none."""
    previous_files = _list_files(notice)
    is_first_list = not notice.are_files_read and not previous_files
    notice.are_files_read = True
    if files != previous_files:
        notice.attachments = [file.model_dump(mode="json") for file in files]
    if is_first_list:
        return []

    # A title or a link can be corrected without a new upload.
    previous_times = {file.id: file.published_at for file in previous_files}
    new_files = [
        file
        for file in files
        if (file.id not in previous_times or _is_later(file, previous_times[file.id]))
        and not any(_has_copy(other, file, now) for other in tender_notices if other is not notice)
    ]
    outdated_files = [file for file in previous_files if file not in files]
    return [
        NoticeEvent(
            notice_id=notice.id,
            type=NoticeEventType.FILE_REPLACED
            if any(_is_same_document(file, outdated) for outdated in outdated_files)
            else NoticeEventType.FILE_ADDED,
            detail=file.title,
            attachment_id=file.id,
            at=min(file.published_at or now, now),
        )
        for file in new_files
    ]


def _list_files(notice: Notice) -> list[Attachment]:
    return [Attachment.model_validate(values) for values in notice.attachments]


def _is_later(file: Attachment, time: datetime | None) -> bool:
    return file.published_at is not None and time is not None and file.published_at > time


def _is_same_document(file: Attachment, other: Attachment) -> bool:
    return file.id == other.id or fold_words(file.title) == fold_words(other.title)


def _has_copy(notice: Notice, file: Attachment, now: datetime) -> bool:
    """Return whether `notice`, another record of the tender, has already reported `file`."""
    return any(
        fold_words(other.title) == fold_words(file.title)
        and _is_later(other, notice.published_at + ORIGINAL_FILE_PERIOD)
        and abs((other.published_at or now) - (file.published_at or now)) < MAX_COPY_DELAY
        for other in _list_files(notice)
    )
