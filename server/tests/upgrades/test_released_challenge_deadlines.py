from sqlalchemy import text

SELECT_SOURCES = """
    SELECT DISTINCT is_challenge_deadline_estimated, challenge_deadline_source FROM notices
"""


def test_only_a_stated_challenge_deadline_becomes_the_portals(engine, upgrade_database):
    with engine.begin() as connection:
        connection.execute(
            text(
                "UPDATE notices SET is_challenge_deadline_estimated = false "
                "WHERE id = (SELECT min(id) FROM notices)"
            )
        )

    upgrade_database()

    with engine.connect() as connection:
        sources = dict(connection.execute(text(SELECT_SOURCES)).all())
    assert sources == {False: "portal", True: "estimate"}
