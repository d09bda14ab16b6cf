"""A database and a vault in released format 1, which replace those of the other tests.

Ana, the Owner, and Bruno share one organization. Notices 1, 2 and 3 became one duplicate group
after each of the first two had a card, a match and annotations. Notice 4 has a lost card and no
match, 5 is in the Feed, 6 is on the board and 7 is dismissed.
"""

import os
import shutil
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import select

from certame.accounts.models import AuthSession, User
from certame.core.database import create_database_engine
from certame.core.migrations import create_alembic_config, migrate_database
from certame.organizations.models import Member
from dev.database import build_sibling_url, create_database, drop_database
from tests.factories import Actor
from tests.portal_payloads import NOW

FORMAT_DIRECTORY = Path(__file__).parent / "format_1"


@pytest.fixture
def database_url():
    """The database, before the upgrade."""
    url = build_sibling_url(f"test_upgrade_{os.getpid()}")
    create_database(url)
    try:
        command.upgrade(create_alembic_config(url), "0001")
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        rows_sql = (FORMAT_DIRECTORY / "rows.sql").read_text(encoding="utf-8")
        connection.connection.driver_connection.execute(rows_sql)
    yield engine
    engine.dispose()


@pytest.fixture
def upgrade_database(engine, database_url):
    """Return the function that migrates. A test can first add rows through `engine`."""
    return lambda: migrate_database(database_url)


@pytest.fixture
def owner(upgrade_database, session, settings, time_machine):
    """Ana, after the upgrade, on the day on which the rows were stored."""
    upgrade_database()
    time_machine.move_to(NOW.replace(hour=16))
    shutil.copytree(FORMAT_DIRECTORY / "storage", settings.storage_directory, dirs_exist_ok=True)
    email = "ana@example.com"
    member, auth_session_id = session.execute(
        select(Member, AuthSession.id)
        .join(User, User.id == Member.user_id)
        .join(AuthSession, AuthSession.user_id == User.id)
        .where(User.email == email)
    ).one()
    return Actor(member.user_id, member.org_id, member.id, auth_session_id, email, settings)
