"""The declarative base, shared column types and the engine."""

from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Numeric,
    Select,
    Text,
    any_,
    bindparam,
    create_engine,
    func,
    literal,
    select,
    tuple_,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine import make_url
from sqlalchemy.orm import (
    DeclarativeBase,
    InstrumentedAttribute,
    Session,
    mapped_column,
    sessionmaker,
)

from certame.core.clock import get_now

Expression = ColumnElement[Any] | InstrumentedAttribute[Any]


def get_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        Decimal: Numeric,
        StrEnum: Enum(StrEnum, values_callable=get_enum_values),
    }


# Control numbers share long prefixes, and a locale compares them several times slower than bytes.
NOTICE_ID_TYPE = Text(collation="C")

# The time of execution, for the statements that are built once. Building one takes a millisecond.
NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))

# One statement uses one core. Beyond work_mem a bitmap turns lossy, and a subquery is not hashed.
PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c work_mem=64MB"

UuidKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]
# Deleting an organization, a user or a notice deletes the rows that reference it through these.
OrganizationKey = Annotated[UUID, mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))]
UserKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
NoticeKey = Annotated[
    str, mapped_column(NOTICE_ID_TYPE, ForeignKey("notices.id", ondelete="CASCADE"))
]
# A tender is deleted only by a merge, which fails unless it has moved these rows.
TenderKey = Annotated[str, mapped_column(NOTICE_ID_TYPE, ForeignKey("tenders.id"))]
# For a row that can be computed again, which a merge discards.
DerivedTenderKey = Annotated[
    str, mapped_column(NOTICE_ID_TYPE, ForeignKey("tenders.id", ondelete="CASCADE"))
]
# The organization keeps the row when the referenced user's account is deleted.
OptionalUserKey = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]


def build_any_condition(
    column: Expression, values: Collection[object] | BindParameter[Any] | Select[Any]
) -> ColumnElement[bool]:
    """Return `column IN values` with one array, however many the values are.

    A subquery runs once, and PostgreSQL then looks up its values in the index of `column`.
    """
    if isinstance(values, Select):
        return column == any_(func.array(values.correlate(None).scalar_subquery()))
    array = values if isinstance(values, BindParameter) else list(values)
    return column == any_(type_coerce(array, ARRAY(column.type)))


def build_key_condition(
    columns: Sequence[Expression], keys: Collection[tuple[object, ...]]
) -> ColumnElement[bool]:
    """Return `columns IN keys` for a composite key, with one array for each column."""
    arrays = (
        literal([key[index] for key in keys], ARRAY(column.type))
        for index, column in enumerate(columns)
    )
    return tuple_(*columns).in_(select(*map(func.unnest, arrays)))


def build_row_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return `condition` in a form that PostgreSQL tests on each row and never looks up.

    The planner expects the few rows of a typical organization, and for a large one can choose an
    index that returns thousands. In this form, `IN (subquery)` becomes a hash table.
    """
    return condition.is_(True)


def create_database_engine(
    database_url: str, pool_size: int = 5, statement_timeout_seconds: int = 0
) -> Engine:
    """A `statement_timeout_seconds` of 0 sets no limit."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        json_deserializer=from_json,
        # Bound values can be personal data or token hashes, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            # A prepared statement gets a generic plan, made for the typical organization or word.
            "prepare_threshold": None,
            # The keepalives detect a disconnected host, whose locks would be held for two hours.
            "options": f"-c timezone=UTC {PLANNER_OPTIONS} "
            f"-c statement_timeout={statement_timeout_seconds}s "
            "-c tcp_keepalives_idle=60 -c tcp_keepalives_interval=10",
            "keepalives_idle": 60,
            "keepalives_interval": 10,
            "connect_timeout": 10,
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)
