from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Enum, inspect

from certame.core.database import Base


def test_migrated_schema_equals_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_migrated_enum_values_equal_those_of_the_models(engine):
    """Alembic's comparison ignores the values of an enum."""
    column_types = [column.type for table in Base.metadata.tables.values() for column in table.c]
    element_types = [getattr(column_type, "item_type", column_type) for column_type in column_types]
    expected_values = {
        element_type.name: set(element_type.enums)
        for element_type in element_types
        if isinstance(element_type, Enum)
    }

    values = {enum["name"]: set(enum["labels"]) for enum in inspect(engine).get_enums()}

    assert values == expected_values
