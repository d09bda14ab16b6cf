"""The secret address from which a calendar app reads a user's agenda."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.accounts.models import CalendarToken, User
from certame.accounts.tokens import generate_token, hash_token
from certame.agenda.calendar_events import build_event
from certame.agenda.icalendar import format_calendar
from certame.agenda.schemas import CalendarAddress, CalendarSubscription
from certame.agenda.service import list_agenda
from certame.core.clock import get_now
from certame.core.errors import NotFoundError
from certame.core.rate_limits import RateLimit, count_attempt
from certame.core.settings import Settings

CALENDAR_PATH = "/calendars/{token}.ics"
CALENDAR_NAME = "Certame"
MAX_EVENT_COUNT = 2000
# By token: a calendar provider reads for all of its users from a few IP addresses.
READ_LIMIT = RateLimit("calendar_read", 60, timedelta(hours=1))
UNKNOWN_TOKEN_LIMIT = RateLimit("unknown_calendar_read", 60, timedelta(hours=1))


def describe_subscription(session: Session, user_id: UUID) -> CalendarSubscription:
    calendar_token = session.get(CalendarToken, user_id)
    if calendar_token is None:
        return CalendarSubscription(is_active=False, created_at=None, last_read_at=None)
    return CalendarSubscription(
        is_active=True,
        created_at=calendar_token.created_at,
        last_read_at=calendar_token.last_read_at,
    )


def issue_address(session: Session, settings: Settings, user_id: UUID) -> CalendarAddress:
    """Return a new address, and revoke the user's previous one."""
    token = generate_token()
    values = {"token_hash": hash_token(token), "created_at": get_now(), "last_read_at": None}
    session.execute(
        insert(CalendarToken)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[CalendarToken.user_id], set_=values)
    )
    return CalendarAddress(url=settings.public_url + CALENDAR_PATH.format(token=token))


def revoke_address(session: Session, user_id: UUID) -> None:
    session.execute(delete(CalendarToken).filter_by(user_id=user_id))


def read_calendar(session: Session, token: str, client_host: str | None) -> bytes:
    """Return the iCalendar file of the user of `token`. Counting the read commits `session`."""
    has_token = CalendarToken.token_hash == hash_token(token)
    user = session.scalar(select(User).join(CalendarToken).where(has_token))
    if user is None:
        count_attempt(session, UNKNOWN_TOKEN_LIMIT, client_host)
        raise NotFoundError("calendar", "token")
    count_attempt(session, READ_LIMIT, token)
    entries = list_agenda(session, user.id, cursor=None, limit=MAX_EVENT_COUNT).items
    session.execute(update(CalendarToken).where(has_token).values(last_read_at=get_now()))
    return format_calendar(CALENDAR_NAME, (build_event(entry, user.language) for entry in entries))
