from alembic import context

# The two entry points import the models of every feature.
import certame.app
import certame.worker  # noqa: F401
from certame.core.database import Base, create_database_engine
from certame.core.settings import Settings

engine = create_database_engine(
    context.config.attributes.get("database_url") or Settings().database_url
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A migration that waited for a lock would block every query queued behind it.
        context.execute("SET LOCAL lock_timeout = '5s'")
        context.run_migrations()
engine.dispose()
