from functools import cache

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import text
from sqlalchemy.orm import Session

from certame.core.settings import SERVER_DIRECTORY

CONFIG_PATH = SERVER_DIRECTORY / "alembic.ini"
MIGRATION_LOCK_NAME = "migrations"


def create_alembic_config(database_url: str) -> Config:
    return Config(CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_schema_outdated(session: Session) -> bool:
    """Return whether a migration is pending. The schema of a later release is not outdated."""
    if not session.scalar(text("SELECT to_regclass('alembic_version') IS NOT NULL")):
        return True
    revision = session.scalar(text("SELECT version_num FROM alembic_version"))
    return revision is None or revision in _list_superseded_revisions()


@cache
def _list_superseded_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(Config(CONFIG_PATH)).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
