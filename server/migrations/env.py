from alembic import context

# The two entry points import the models of every feature.
import certame.app
import certame.worker  # noqa: F401
from certame.core.database import Base, create_database_engine
from certame.core.locks import acquire_advisory_lock
from certame.core.migrations import MIGRATION_LOCK_NAME
from certame.core.settings import Settings

engine = create_database_engine(
    context.config.attributes.get("database_url") or Settings().database_url
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A second run waits here, and then finds the schema up to date.
        acquire_advisory_lock(connection, MIGRATION_LOCK_NAME)
        # A migration that waited for a lock would block every query queued behind it.
        context.execute("SET LOCAL lock_timeout = '5s'")
        context.run_migrations()
engine.dispose()
