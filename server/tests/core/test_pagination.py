import pytest
from sqlalchemy import select

from certame.accounts.models import User
from certame.core.errors import InvalidInputError
from certame.core.pagination import encode_cursor, fetch_page
from tests.factories import create_user


def fetch_names(session, cursor):
    return fetch_page(
        session,
        select(User),
        sort_columns=[User.created_at, User.id],
        cursor=cursor,
        create_item=lambda user: user.name,
        limit=2,
    )


def test_cursor_continues_after_the_previous_page_when_rows_arrive(session):
    for name in "ABC":
        create_user(session, name=name)
    first_page = fetch_names(session, None)
    create_user(session, name="D")

    second_page = fetch_names(session, first_page.next_cursor)

    assert (first_page.items, second_page.items) == (["C", "B"], ["A"])


def test_full_last_page_has_no_cursor(session):
    for name in "AB":
        create_user(session, name=name)

    assert fetch_names(session, None).next_cursor is None


@pytest.mark.parametrize("cursor", ["?", "é", encode_cursor([1]), encode_cursor(["a", "b"])])
def test_malformed_cursor_is_rejected(session, cursor):
    with pytest.raises(InvalidInputError, match="malformed"):
        fetch_names(session, cursor)
