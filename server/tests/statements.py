from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine_or_connection):
    """Yield a list that receives each SQL statement executed within the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine_or_connection, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine_or_connection, "before_cursor_execute", record_statement)
