from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from certame.core.database import Base


def test_migrated_schema_equals_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
