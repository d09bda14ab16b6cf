from sqlalchemy import text

from certame.matching.views import MAX_VIEW_COUNT


def test_repeated_statement_is_planned_for_its_own_values(session):
    for number in range(20):
        session.execute(text("SELECT CAST(:number AS int)"), {"number": number})

    assert session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) == 0


def test_largest_set_of_views_is_hashed(session):
    statement = text(
        "EXPLAIN SELECT FROM matches WHERE (org_id, tender_id) NOT IN"
        f" (SELECT gen_random_uuid(), CAST(n AS text) FROM generate_series(1, {MAX_VIEW_COUNT}) n)"
    )

    assert "hashed SubPlan" in "".join(session.scalars(statement))
