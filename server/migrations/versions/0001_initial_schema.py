"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("pt-BR", "en", name="language"), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("magic_link", "password_reset", name="emailtokenpurpose"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_email_tokens")),
    )
    op.create_index(op.f("ix_email_tokens_email"), "email_tokens", ["email"], unique=False)
    op.create_table(
        "file_removals",
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("file_key", name=op.f("pk_file_removals")),
    )
    op.create_index(op.f("ix_file_removals_due_at"), "file_removals", ["due_at"], unique=False)
    op.create_table(
        "notices",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("portal", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("object", sa.Text(), nullable=False),
        sa.Column("agency", sa.Text(), nullable=False),
        sa.Column("agency_cnpj", sa.Text(), nullable=True),
        sa.Column("uf", sa.CHAR(length=2), nullable=True),
        sa.Column("municipality", sa.Text(), nullable=True),
        sa.Column("municipality_code", sa.Text(), nullable=True),
        sa.Column("modality", sa.Text(), nullable=False),
        sa.Column("modality_code", sa.Integer(), nullable=True),
        sa.Column("estimated_value", sa.Numeric(), nullable=True),
        sa.Column("is_price_registration", sa.Boolean(), nullable=False),
        sa.Column(
            "small_business_benefit",
            sa.Enum("exclusive", "partial", name="smallbusinessbenefit"),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "suspended",
                "challenged",
                "closed",
                "awarded",
                "revoked",
                name="noticestatus",
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("proposal_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("challenge_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_challenge_deadline_estimated", sa.Boolean(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("origin_url", sa.Text(), nullable=True),
        sa.Column("attachments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "source_status",
            sa.Enum(
                "published",
                "suspended",
                "closed",
                "revoked",
                "annulled",
                "withdrawn",
                name="sourcestatus",
            ),
            nullable=False,
        ),
        sa.Column("has_result", sa.Boolean(), nullable=False),
        sa.Column("is_direct_award", sa.Boolean(), nullable=False),
        sa.Column("is_state_company", sa.Boolean(), nullable=False),
        sa.Column("challenge_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_key", sa.BigInteger(), nullable=True),
        sa.Column("pcp_id", sa.Integer(), nullable=True),
        sa.Column("group_id", sa.Text(collation="C"), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column(
            "search_facets",
            postgresql.ARRAY(sa.Text()),
            sa.Computed(
                "array_remove(ARRAY['uf:' || uf::text, 'portal:' || portal, 'modality:' || "
                "modality_code::text, 'status:' || CASE status WHEN 'open' THEN 'open' WHEN "
                "'suspended' THEN 'suspended' WHEN 'challenged' THEN 'challenged' WHEN 'closed'"
                " THEN 'closed' WHEN 'awarded' THEN 'awarded' WHEN 'revoked' THEN 'revoked' "
                "END, 'small_business:' || (small_business_benefit IS NOT NULL)::int::text, "
                "'price_registration:' || is_price_registration::int::text, 'value_digits:' || "
                "length(trunc(estimated_value)::text)::text, 'published_at:' || ((published_at "
                "AT TIME ZONE 'UTC')::date - DATE '1970-01-01')::text, 'proposal_deadline:' || "
                "((proposal_deadline AT TIME ZONE 'UTC')::date - DATE '1970-01-01')::text], "
                "NULL)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("sectors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cnae_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("secondary_cnae_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("product_index", sa.Text(), nullable=True),
        sa.Column("classification_version", sa.Text(), nullable=True),
        sa.Column("is_match_pending", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(
        "ix_notices_board",
        "notices",
        ["id"],
        unique=False,
        postgresql_include=[
            "status",
            "is_listed",
            "proposal_deadline",
            "challenge_deadline",
            "estimated_value",
            "is_price_registration",
        ],
    )
    op.create_index(
        "ix_notices_board_open",
        "notices",
        ["id"],
        unique=False,
        postgresql_include=["status", "is_listed", "proposal_deadline", "challenge_deadline"],
        postgresql_where=sa.text("status IN ('open', 'challenged')"),
    )
    op.create_index(
        "ix_notices_challenge_deadline", "notices", ["challenge_deadline"], unique=False
    )
    op.create_index(
        op.f("ix_notices_classification_version"),
        "notices",
        ["classification_version"],
        unique=False,
    )
    op.create_index("ix_notices_deadline", "notices", ["proposal_deadline", "id"], unique=False)
    op.create_index(op.f("ix_notices_duplicate_key"), "notices", ["duplicate_key"], unique=False)
    op.create_index("ix_notices_estimated_value", "notices", ["estimated_value"], unique=False)
    op.create_index(op.f("ix_notices_group_id"), "notices", ["group_id"], unique=False)
    op.create_index(
        "ix_notices_live",
        "notices",
        ["proposal_deadline"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'challenged', 'suspended')"),
    )
    op.create_index(
        "ix_notices_match_pending",
        "notices",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_match_pending"),
    )
    op.create_index(
        "ix_notices_newest",
        "notices",
        ["published_at", "id"],
        unique=False,
        postgresql_include=["proposal_deadline"],
    )
    op.create_index(
        "ix_notices_pcp_id",
        "notices",
        ["pcp_id"],
        unique=False,
        postgresql_where=sa.text("pcp_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notices_published_late",
        "notices",
        ["proposal_deadline"],
        unique=False,
        postgresql_where=sa.text("published_at > proposal_deadline"),
    )
    op.create_index(
        "ix_notices_search",
        "notices",
        ["search_facets", "search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 1024},
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("cnpj", sa.CHAR(length=14), nullable=False),
        sa.Column(
            "size",
            sa.Enum("micro", "small", "medium", "large", name="organizationsize"),
            nullable=False,
        ),
        sa.Column("is_rescore_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_index(
        "ix_organizations_rescore",
        "organizations",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_rescore_pending"),
    )
    op.create_table(
        "poll_cursors",
        sa.Column("portal", sa.Text(), nullable=False),
        sa.Column("modality_code", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("portal", "modality_code", name=op.f("pk_poll_cursors")),
    )
    op.create_table(
        "portal_states",
        sa.Column("portal", sa.Text(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("newest_record_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("windows_scheduled_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("portal", name=op.f("pk_portal_states")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "request_slots",
        sa.Column("api_name", sa.Text(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("api_name", name=op.f("pk_request_slots")),
    )
    op.create_table(
        "sent_reminders",
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "proposal_72_hours",
                "proposal_24_hours",
                "challenge_deadline",
                "expiry_warning",
                "expiry_day",
                name="remindertype",
            ),
            nullable=False,
        ),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_id", "type", "deadline", name=op.f("pk_sent_reminders")),
    )
    op.create_index(
        op.f("ix_sent_reminders_deadline"), "sent_reminders", ["deadline"], unique=False
    )
    op.create_table(
        "sync_windows",
        sa.Column("portal", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("published", "updated", "deadline", name="listkind"), nullable=False
        ),
        sa.Column("modality_code", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("next_page", sa.Integer(), nullable=True),
        sa.Column("seen_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("incomplete_pass_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "portal",
            "kind",
            "modality_code",
            "start_date",
            "end_date",
            name=op.f("pk_sync_windows"),
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("language", sa.Enum("pt-BR", "en", name="language"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "annotations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Text(), nullable=True),
        sa.Column("attachment_title", sa.Text(), nullable=True),
        sa.Column("entry_name", sa.Text(), nullable=True),
        sa.Column("page", sa.Integer(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_annotations_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["notices.id"], name=op.f("fk_annotations_notice_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_annotations_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["annotations.id"],
            name=op.f("fk_annotations_parent_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_annotations")),
    )
    op.create_index(op.f("ix_annotations_author_id"), "annotations", ["author_id"], unique=False)
    op.create_index(
        "ix_annotations_notice", "annotations", ["notice_id", "org_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_annotations_org_id"), "annotations", ["org_id"], unique=False)
    op.create_index(op.f("ix_annotations_parent_id"), "annotations", ["parent_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_previous_refresh_token_hash"),
        "auth_sessions",
        ["previous_refresh_token_hash"],
        unique=False,
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("cnae", sa.CHAR(length=7), nullable=True),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("lookup_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_catalog_items_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_index(
        "ix_catalog_items_name", "catalog_items", ["org_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "chat_consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_chat_consents")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("user", "agent", name="chatrole"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("cited_notice_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_chat_messages_org_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["chat_messages.id"],
            name=op.f("fk_chat_messages_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("question_id", name=op.f("uq_chat_messages_question_id")),
    )
    op.create_index(
        "ix_chat_messages_conversation",
        "chat_messages",
        ["user_id", "org_id", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_chat_messages_org_id"), "chat_messages", ["org_id"], unique=False)
    op.create_table(
        "detail_fetches",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("portal", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_recheck", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_detail_fetches_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", "portal", name=op.f("pk_detail_fetches")),
    )
    op.create_index(
        "ix_detail_fetches_due",
        "detail_fetches",
        ["portal", "due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "detail_requests",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_detail_requests_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", name=op.f("pk_detail_requests")),
    )
    op.create_table(
        "disabled_alert_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new_match",
                "deadline",
                "challenge",
                "status_change",
                "doc_expiry",
                "share",
                name="alertkind",
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_disabled_alert_kinds_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_disabled_alert_kinds")),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "tax_certificate",
                "labor_certificate",
                "attestation",
                "federal_registry",
                "registration_certificate",
                "other",
                name="documenttype",
            ),
            nullable=False,
        ),
        sa.Column(
            "subtype",
            sa.Enum(
                "federal",
                "state",
                "municipal",
                "fgts",
                "cndt",
                "bankruptcy",
                "balance_sheet",
                "articles_of_association",
                name="documentsubtype",
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column(
            "sort_date",
            sa.Date(),
            sa.Computed("COALESCE(expires_at, '9999-12-31'::date)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_documents_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("org_id", "upload_id", name=op.f("uq_documents_org_id_upload_id")),
    )
    op.create_index(op.f("ix_documents_expires_at"), "documents", ["expires_at"], unique=False)
    op.create_index(
        "ix_documents_list", "documents", ["org_id", "type", "sort_date", "id"], unique=False
    )
    op.create_table(
        "entitlements",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tier", sa.Enum("free", "trial", "premium", name="tier"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_purchased", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_entitlements_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Enum("owner", "analyst", "viewer", name="role"), nullable=False),
        sa.Column("status", sa.Enum("invited", "active", name="memberstatus"), nullable=False),
        sa.Column("invited_email", sa.Text(), nullable=True),
        sa.Column("invitation_token_hash", sa.Text(), nullable=True),
        sa.Column("invitation_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invitation_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_members_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("invitation_token_hash", name=op.f("uq_members_invitation_token_hash")),
        sa.UniqueConstraint(
            "org_id", "invited_email", name=op.f("uq_members_org_id_invited_email")
        ),
        sa.UniqueConstraint("user_id", "org_id", name=op.f("uq_members_user_id_org_id")),
    )
    op.create_table(
        "monitoring_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("cnae_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("excluded_keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ufs", postgresql.ARRAY(sa.CHAR(length=2)), nullable=False),
        sa.Column("municipalities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_region_required", sa.Boolean(), nullable=False),
        sa.Column("min_value", sa.Numeric(), nullable=True),
        sa.Column("max_value", sa.Numeric(), nullable=True),
        sa.Column("modality_codes", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("portals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_small_business_only", sa.Boolean(), nullable=False),
        sa.Column("is_price_registration_only", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_monitoring_rules_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_monitoring_rules")),
    )
    op.create_index(
        op.f("ix_monitoring_rules_org_id"), "monitoring_rules", ["org_id"], unique=False
    )
    op.create_table(
        "notice_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "published",
                "deadline_changed",
                "challenge",
                "status_changed",
                name="noticeeventtype",
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column(
            "previous_status",
            sa.Enum(
                "open",
                "suspended",
                "challenged",
                "closed",
                "awarded",
                "revoked",
                name="noticestatus",
            ),
            nullable=True,
        ),
        sa.Column(
            "new_status",
            sa.Enum(
                "open",
                "suspended",
                "challenged",
                "closed",
                "awarded",
                "revoked",
                name="noticestatus",
            ),
            nullable=True,
        ),
        sa.Column("previous_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_processed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_events_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notice_events")),
    )
    op.create_index(
        op.f("ix_notice_events_notice_id"), "notice_events", ["notice_id"], unique=False
    )
    op.create_index(
        "ix_notice_events_pending",
        "notice_events",
        ["at"],
        unique=False,
        postgresql_where=sa.text("NOT is_processed"),
    )
    op.create_table(
        "notice_items",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("unit_value", sa.Numeric(), nullable=True),
        sa.Column("total_value", sa.Numeric(), nullable=True),
        sa.Column(
            "small_business_benefit",
            sa.Enum("exclusive", "partial", name="smallbusinessbenefit"),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_items_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", "number", name=op.f("pk_notice_items")),
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("from_user", sa.Uuid(), nullable=True),
        sa.Column("to_user", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_user"], ["users.id"], name=op.f("fk_shares_from_user"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["notices.id"], name=op.f("fk_shares_notice_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_shares_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_user"], ["users.id"], name=op.f("fk_shares_to_user"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
    )
    op.create_index(op.f("ix_shares_from_user"), "shares", ["from_user"], unique=False)
    op.create_index(op.f("ix_shares_notice_id"), "shares", ["notice_id"], unique=False)
    op.create_index(op.f("ix_shares_org_id"), "shares", ["org_id"], unique=False)
    op.create_index(
        "ix_shares_recipient", "shares", ["to_user", "org_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Enum("app_store", "google_play", name="store"), nullable=False),
        sa.Column("store_id", sa.Text(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("plan", sa.Enum("professional", "consultancy", name="plan"), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "trial",
                "active",
                "grace_period",
                "on_hold",
                "paused",
                "pending",
                "ended",
                name="subscriptionstate",
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_subscriptions_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_subscriptions_org_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "store_id", name=op.f("uq_subscriptions_store_store_id")),
    )
    op.create_index(op.f("ix_subscriptions_buyer_id"), "subscriptions", ["buyer_id"], unique=False)
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_org_id"), "subscriptions", ["org_id"], unique=False)
    op.create_table(
        "tender_pages",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("attachment_id", sa.Text(), nullable=False),
        sa.Column("attachment_title", sa.Text(), nullable=False),
        sa.Column("entry_name", sa.Text(), nullable=True),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_tender_pages_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", "index", name=op.f("pk_tender_pages")),
    )
    op.create_table(
        "tender_summaries",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "not_requested",
                "pending",
                "ready",
                "scanned",
                "no_documents",
                "failed",
                name="summarystatus",
            ),
            nullable=False,
        ),
        sa.Column("attachments_digest", sa.Text(), nullable=True),
        sa.Column("facts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("unreadable_page_count", sa.Integer(), nullable=False),
        sa.Column("is_partial", sa.Boolean(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_tender_summaries_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", name=op.f("pk_tender_summaries")),
    )
    op.create_index(
        op.f("ix_tender_summaries_run_at"), "tender_summaries", ["run_at"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state", sa.Enum("new", "pursued", "dismissed", name="matchstate"), nullable=False
        ),
        sa.Column("has_reached_alert_threshold", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_small_business_benefit", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["notices.id"], name=op.f("fk_matches_notice_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_matches_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rule_id"],
            ["monitoring_rules.id"],
            name=op.f("fk_matches_rule_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("notice_id", "org_id", name=op.f("uq_matches_notice_id_org_id")),
    )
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
        ],
        unique=False,
    )
    op.create_index(
        "ix_matches_pursued",
        "matches",
        ["org_id", "notice_id"],
        unique=False,
        postgresql_include=["score"],
        postgresql_where=sa.text("state = 'pursued'"),
    )
    op.create_index(op.f("ix_matches_rule_id"), "matches", ["rule_id"], unique=False)
    op.create_table(
        "opportunities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "monitoring",
                "analysis",
                "preparing",
                "submitted",
                "awarded",
                "lost",
                "dropped",
                name="stage",
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("bid_value", sa.Numeric(), nullable=True),
        sa.Column("awarded_value", sa.Numeric(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("required_doc_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["members.user_id", "members.org_id"],
            name="fk_opportunities_member",
            ondelete="SET NULL (assignee_id)",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["users.id"],
            name=op.f("fk_opportunities_assignee_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_opportunities_notice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_opportunities_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opportunities")),
        sa.UniqueConstraint("org_id", "notice_id", name=op.f("uq_opportunities_org_id_notice_id")),
    )
    op.create_index(
        op.f("ix_opportunities_assignee_id"), "opportunities", ["assignee_id"], unique=False
    )
    op.create_index(
        "ix_opportunities_column",
        "opportunities",
        ["org_id", "stage", "stage_changed_at", "id"],
        unique=False,
        postgresql_include=["notice_id", "awarded_value"],
    )
    op.create_index(
        op.f("ix_opportunities_notice_id"), "opportunities", ["notice_id"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new_match",
                "deadline",
                "challenge",
                "status_change",
                "doc_expiry",
                "share",
                name="alertkind",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["opportunity_id"],
            ["opportunities.id"],
            name=op.f("fk_alerts_opportunity_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["members.user_id", "members.org_id"],
            name=op.f("fk_alerts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "user_id",
            "org_id",
            "deduplication_key",
            name=op.f("uq_alerts_user_id_org_id_deduplication_key"),
        ),
    )
    op.create_index(op.f("ix_alerts_created_at"), "alerts", ["created_at"], unique=False)
    op.create_index("ix_alerts_inbox", "alerts", ["user_id", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_alerts_opportunity_id"), "alerts", ["opportunity_id"], unique=False)
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "stage_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("created", "moved", "reopened", "system", name="stagelogkind"),
            nullable=False,
        ),
        sa.Column(
            "from_stage",
            sa.Enum(
                "monitoring",
                "analysis",
                "preparing",
                "submitted",
                "awarded",
                "lost",
                "dropped",
                name="stage",
            ),
            nullable=True,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "monitoring",
                "analysis",
                "preparing",
                "submitted",
                "awarded",
                "lost",
                "dropped",
                name="stage",
            ),
            nullable=False,
        ),
        sa.Column("by_user", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user"], ["users.id"], name=op.f("fk_stage_logs_by_user"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["opportunity_id"],
            ["opportunities.id"],
            name=op.f("fk_stage_logs_opportunity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_logs")),
    )
    op.create_index(op.f("ix_stage_logs_by_user"), "stage_logs", ["by_user"], unique=False)
    op.create_index(
        "ix_stage_logs_opportunity", "stage_logs", ["opportunity_id", "sequence"], unique=False
    )
    op.create_table(
        "move_conflicts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("winning_move_id", sa.Uuid(), nullable=False),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["opportunity_id"],
            ["opportunities.id"],
            name=op.f("fk_move_conflicts_opportunity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_move_conflicts_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["winning_move_id"],
            ["stage_logs.id"],
            name=op.f("fk_move_conflicts_winning_move_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_move_conflicts")),
    )
    op.create_index(
        op.f("ix_move_conflicts_opportunity_id"), "move_conflicts", ["opportunity_id"], unique=False
    )
    op.create_index(
        "ix_move_conflicts_unacknowledged",
        "move_conflicts",
        ["user_id", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_acknowledged"),
    )
    op.create_index(
        op.f("ix_move_conflicts_winning_move_id"),
        "move_conflicts",
        ["winning_move_id"],
        unique=False,
    )
    op.create_table(
        "push_deliveries",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_push_deliveries_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.auth_session_id"],
            name=op.f("fk_push_deliveries_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "alert_id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_alert_id"), "push_deliveries", ["alert_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
    )
