"""Add tenders, and make matches, cards, annotations, shares and summaries refer to them."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

ID_TYPE = sa.Text(collation="C")
REFERRING_TABLES = ("matches", "opportunities", "annotations", "shares")
SUMMARY_TABLES = ("tender_summaries", "tender_pages")


def upgrade() -> None:
    create_tenders()
    create_merged_opportunities()
    # Boarding stored a match for every card. A match is now pursued while the card exists.
    op.execute("DELETE FROM matches WHERE state = 'pursued' AND score = 0")
    op.execute("UPDATE matches SET state = 'new' WHERE state = 'pursued'")
    for table in (*REFERRING_TABLES, *SUMMARY_TABLES):
        op.add_column(table, sa.Column("tender_id", ID_TYPE))
        op.execute(
            f"UPDATE {table} SET tender_id = notices.tender_id "
            f"FROM notices WHERE notices.id = {table}.notice_id"
        )
        op.alter_column(table, "tender_id", nullable=False)
    merge_matches()
    merge_opportunities()
    delete_duplicate_summaries()
    replace_keys()


def create_tenders() -> None:
    # A group's id becomes its tender's id, so that the largest table is not rewritten.
    op.alter_column("notices", "group_id", new_column_name="tender_id")
    op.execute("ALTER INDEX ix_notices_group_id RENAME TO ix_notices_tender_id")
    op.create_table(
        "tenders",
        sa.Column("id", ID_TYPE, nullable=False),
        sa.Column("notice_id", ID_TYPE, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_tenders"),
    )
    op.execute("INSERT INTO tenders SELECT tender_id, id FROM notices WHERE is_listed")
    op.create_index("ix_tenders_notice_id", "tenders", ["notice_id"])
    op.create_foreign_key(
        "fk_tenders_notice_id",
        "tenders",
        "notices",
        ["notice_id"],
        ["id"],
        deferrable=True,
        initially="DEFERRED",
    )
    op.create_foreign_key("fk_notices_tender_id", "notices", "tenders", ["tender_id"], ["id"])
    op.create_index("ix_notices_municipality_number", "notices", ["municipality_code", "number"])
    board_columns = ["id", "status", "proposal_deadline", "challenge_deadline"]
    op.drop_index("ix_notices_board")
    op.create_index(
        "ix_notices_board",
        "notices",
        ["tender_id"],
        postgresql_include=[*board_columns, "estimated_value", "is_price_registration"],
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index("ix_notices_board_open")
    op.create_index(
        "ix_notices_board_open",
        "notices",
        ["tender_id"],
        postgresql_include=board_columns,
        postgresql_where=sa.text("is_listed AND status IN ('open', 'challenged')"),
    )


def create_merged_opportunities() -> None:
    op.create_table(
        "merged_opportunities",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "opportunity_id",
            sa.Uuid(),
            sa.ForeignKey("opportunities.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("stage", postgresql.ENUM(name="stage", create_type=False), nullable=False),
        sa.Column(
            "assignee_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("bid_value", sa.Numeric()),
        sa.Column("awarded_value", sa.Numeric()),
        sa.Column("reason", sa.Text()),
        sa.Column("merged_at", sa.DateTime(timezone=True), nullable=False),
    )


def merge_matches() -> None:
    """Keep the match of the listed notice. A dismissal of either match holds."""
    op.execute("""
        WITH duplicates AS (
            SELECT (array_agg(matches.id ORDER BY notices.is_listed DESC))[1] AS kept_id,
                array_agg(matches.id) AS ids,
                bool_or(state = 'dismissed') AS is_dismissed,
                bool_or(has_reached_alert_threshold) AS has_reached
            FROM matches JOIN notices ON notices.id = matches.notice_id
            GROUP BY org_id, matches.tender_id HAVING count(*) > 1
        ), deleted AS (
            DELETE FROM matches USING duplicates WHERE id = ANY (ids) AND id <> kept_id
        )
        UPDATE matches SET has_reached_alert_threshold = has_reached,
            state = CASE WHEN is_dismissed THEN 'dismissed' ELSE state END
        FROM duplicates WHERE id = kept_id
    """)


def merge_opportunities() -> None:
    """Keep the card in the furthest stage, with the other's values and history."""
    connection = op.get_bind()
    pairs = connection.execute(
        sa.text("""
            SELECT id AS merged_id, kept_id FROM (
                SELECT id, first_value(id) OVER precedence AS kept_id,
                    row_number() OVER precedence AS position
                FROM opportunities
                WINDOW precedence AS (
                    PARTITION BY org_id, tender_id
                    ORDER BY array_position(
                        '{dropped,monitoring,analysis,preparing,submitted,lost,awarded}', stage
                    ) DESC, updated_at DESC, id
                )
            ) cards WHERE position > 1 ORDER BY position
        """)
    ).mappings()
    statements = [
        """
        UPDATE opportunities kept SET
            assignee_id = coalesce(kept.assignee_id, merged.assignee_id),
            bid_value = coalesce(kept.bid_value, merged.bid_value),
            required_doc_types = kept.required_doc_types || ARRAY(
                SELECT requirement FROM unnest(merged.required_doc_types) requirement
                WHERE requirement <> ALL (kept.required_doc_types)
            ),
            created_at = least(kept.created_at, merged.created_at)
        FROM opportunities merged WHERE kept.id = :kept_id AND merged.id = :merged_id
        """,
        """
        INSERT INTO merged_opportunities
        SELECT id, :kept_id, stage, assignee_id, bid_value, awarded_value, reason, now()
        FROM opportunities WHERE id = :merged_id
        """,
        # The log must still end in the kept card's stage.
        """
        UPDATE stage_logs SET sequence = renumbered.sequence FROM (
            SELECT id, nextval(pg_get_serial_sequence('stage_logs', 'sequence')) AS sequence
            FROM stage_logs WHERE opportunity_id = :kept_id ORDER BY stage_logs.sequence
        ) renumbered WHERE stage_logs.id = renumbered.id
        """,
        *(
            f"UPDATE {table} SET opportunity_id = :kept_id WHERE opportunity_id = :merged_id"
            for table in ("stage_logs", "move_conflicts", "alerts")
        ),
        "DELETE FROM opportunities WHERE id = :merged_id",
    ]
    for pair in pairs.all():
        for statement in statements:
            connection.execute(sa.text(statement), pair)


def delete_duplicate_summaries() -> None:
    """Keep one summary of each tender, that of the listed notice if it has one."""
    op.execute("""
        DELETE FROM tender_summaries WHERE notice_id NOT IN (
            SELECT DISTINCT ON (notices.tender_id) notices.id
            FROM tender_summaries JOIN notices ON notices.id = tender_summaries.notice_id
            ORDER BY notices.tender_id, notices.is_listed DESC
        )
    """)
    op.execute("""
        DELETE FROM tender_pages WHERE NOT EXISTS (
            SELECT FROM tender_summaries WHERE tender_summaries.notice_id = tender_pages.notice_id
        )
    """)


def replace_keys() -> None:
    # Dropping a column drops its indexes and constraints.
    for table in ("matches", "opportunities", "shares", *SUMMARY_TABLES):
        op.drop_column(table, "notice_id")
    for table in (*REFERRING_TABLES, *SUMMARY_TABLES):
        op.create_foreign_key(
            f"fk_{table}_tender_id",
            table,
            "tenders",
            ["tender_id"],
            ["id"],
            ondelete="CASCADE" if table in SUMMARY_TABLES else None,
        )
    op.create_primary_key("pk_tender_summaries", "tender_summaries", ["tender_id"])
    op.create_primary_key("pk_tender_pages", "tender_pages", ["tender_id", "index"])
    op.create_unique_constraint("uq_matches_tender_id_org_id", "matches", ["tender_id", "org_id"])
    op.drop_index("ix_matches_feed")
    op.create_index(
        "ix_matches_feed",
        "matches",
        [
            "org_id",
            "is_open",
            "state",
            "score",
            "published_at",
            "id",
            "closes_at",
            "has_small_business_benefit",
            "tender_id",
        ],
    )
    op.create_unique_constraint(
        "uq_opportunities_org_id_tender_id", "opportunities", ["org_id", "tender_id"]
    )
    op.create_index("ix_opportunities_tender_id", "opportunities", ["tender_id"])
    op.create_index(
        "ix_opportunities_column",
        "opportunities",
        ["org_id", "stage", "stage_changed_at", "id"],
        postgresql_include=["tender_id", "awarded_value"],
    )
    op.drop_index("ix_annotations_notice")
    op.create_index("ix_annotations_notice_id", "annotations", ["notice_id"])
    op.create_index("ix_annotations_tender", "annotations", ["tender_id", "org_id", "created_at"])
    op.create_index("ix_shares_tender_id", "shares", ["tender_id"])
