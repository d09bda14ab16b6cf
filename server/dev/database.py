"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os

from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.engine import Connection, make_url

DEFAULT_DATABASE_URL = "postgresql:///certame"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_sibling_url(name_suffix: str) -> str:
    """Return the URL of another database on the server of DATABASE_URL."""
    url = make_url(get_database_url())
    return url.set(database=f"{url.database}_{name_suffix}").render_as_string(hide_password=False)


def create_database(database_url: str, template_name: str = "template0") -> None:
    """Create the database as a copy of `template_name`, unless it exists."""
    name = make_url(database_url).database
    with _connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": name}):
            quote = connection.dialect.identifier_preparer.quote
            options = f"ENCODING 'UTF8' TEMPLATE {quote(template_name)}"
            connection.execute(text(f"CREATE DATABASE {quote(name)} {options}"))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(make_url(database_url).database)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(drivername="postgresql+psycopg", database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
