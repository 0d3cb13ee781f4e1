"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name_tr", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("action", "subject", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
        sa.UniqueConstraint("identifier", name=op.f("uq_sign_in_challenges_identifier")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_code_sent_at"),
        "sign_in_challenges",
        ["code_sent_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("city_code", sa.Integer(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("is_minor", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("muted_notification_topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "role",
            sa.Enum("trader", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("secure_trader", sa.Boolean(), nullable=False),
        sa.Column("completed_trades", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("identifier", name=op.f("uq_users_identifier")),
    )
    op.create_index(
        "ix_users_badge_candidates",
        "users",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'active' AND NOT secure_trader AND completed_trades >= 5"
        ),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_prefixes", postgresql.TSVECTOR(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Text(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum(
                "new",
                "like_new",
                "good",
                "worn",
                name="itemcondition",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("band", sa.Integer(), nullable=False),
        sa.Column("wanted_category_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("open_to_all", sa.Boolean(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("direct", "auction", name="itemmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("auction_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city_code", sa.Integer(), nullable=False),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending_review",
                "active",
                "rejected",
                "matched",
                "traded",
                "withdrawn",
                name="itemstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("relists_without_review", sa.Boolean(), nullable=False),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "prohibited",
                "unclear_photos",
                "not_own_photos",
                "inappropriate",
                "contact_details",
                "wrong_category",
                "wrong_band",
                "duplicate",
                "other",
                name="rejectreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reject_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(mode = 'auction') = (auction_ends_at IS NOT NULL)", name=op.f("ck_items_auction_end")
        ),
        sa.CheckConstraint("band BETWEEN 0 AND 5", name=op.f("ck_items_band_range")),
        sa.CheckConstraint(
            "open_to_all = (cardinality(wanted_category_ids) = 0)", name=op.f("ck_items_wanted")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_items_category_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_items_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_index(
        "ix_items_auctions",
        "items",
        ["band", "auction_ends_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active' AND mode = 'auction'"),
    )
    op.create_index(
        "ix_items_auctions_category",
        "items",
        ["category_id", "band", "auction_ends_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active' AND mode = 'auction'"),
    )
    op.create_index(
        "ix_items_auctions_city",
        "items",
        ["city_code", "band", "auction_ends_at", "id", "condition", "category_id", "district"],
        unique=False,
        postgresql_where=sa.text("state = 'active' AND mode = 'auction'"),
    )
    op.create_index(
        "ix_items_feed",
        "items",
        ["band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_items_feed_category",
        "items",
        ["category_id", "band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_items_feed_city",
        "items",
        ["city_code", "band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_items_feed_city_category",
        "items",
        ["city_code", "category_id", "band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_items_feed_district",
        "items",
        ["city_code", "district", "band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_items_feed_district_category",
        "items",
        ["city_code", "district", "category_id", "band", "published_at", "id", "condition"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index("ix_items_owner", "items", ["owner_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_items_review_queue",
        "items",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending_review'"),
    )
    op.create_index(
        "ix_items_title_prefixes",
        "items",
        ["title_prefixes"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "photos",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("perceptual_hash", sa.BigInteger(), nullable=False),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("detached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_match_snapshot", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_item_id"), "photos", ["item_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(op.f("ix_photos_perceptual_hash"), "photos", ["perceptual_hash"], unique=False)
    op.create_index(
        "ix_photos_purgeable",
        "photos",
        ["detached_at"],
        unique=False,
        postgresql_where=sa.text("detached_at IS NOT NULL AND NOT in_match_snapshot"),
    )
    op.create_table(
        "retained_identifiers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("successor_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["successor_id"], ["users.id"], name=op.f("fk_retained_identifiers_successor_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_retained_identifiers_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_retained_identifiers")),
    )
    op.create_index(
        op.f("ix_retained_identifiers_identifier_hash"),
        "retained_identifiers",
        ["identifier_hash"],
        unique=False,
    )
    op.create_table(
        "sanctions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("warning", "suspension", name="sanctionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "abusive",
                "no_show",
                "scam",
                "other",
                name="complaintreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sanctions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sanctions")),
    )
    op.create_index(
        "ix_sanctions_suspended",
        "sanctions",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("kind = 'suspension' AND ended_at IS NULL"),
    )
    op.create_index(op.f("ix_sanctions_user_id"), "sanctions", ["user_id"], unique=False)
    op.create_index(
        "uq_sanctions_current_suspension",
        "sanctions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'suspension' AND ended_at IS NULL"),
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.Text(), nullable=True),
        sa.Column("category_id", sa.Text(), nullable=True),
        sa.Column("city_code", sa.Integer(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("band", sa.Integer(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "new",
                "like_new",
                "good",
                "worn",
                name="itemcondition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("index_term", sa.Text(), nullable=False),
        sa.Column("next_alert_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_saved_searches_category_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(
        "ix_saved_searches_alerts", "saved_searches", ["index_term", "next_alert_at"], unique=False
    )
    op.create_index(op.f("ix_saved_searches_user_id"), "saved_searches", ["user_id"], unique=False)
    op.create_table(
        "sign_in_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_in_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_sessions")),
    )
    op.create_index(
        op.f("ix_sign_in_sessions_expires_at"), "sign_in_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_sessions_user_id"), "sign_in_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "auction_notices",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("auction_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "step",
            sa.Enum("ended", "choice_reminder", name="auctionstep", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_auction_notices_item_id")),
        sa.PrimaryKeyConstraint(
            "item_id", "auction_ends_at", "step", name=op.f("pk_auction_notices")
        ),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sign_in_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sign_in_session_id"],
            ["sign_in_sessions.id"],
            name=op.f("fk_device_tokens_sign_in_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_sign_in_session_id"),
        "device_tokens",
        ["sign_in_session_id"],
        unique=False,
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("item_a_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot_a", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_a", sa.Integer(), nullable=True),
        sa.Column("agreed_a", sa.Boolean(), nullable=False),
        sa.Column("completed_a", sa.Boolean(), nullable=False),
        sa.Column("read_sequence_a", sa.Integer(), nullable=True),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("item_b_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot_b", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_b", sa.Integer(), nullable=True),
        sa.Column("agreed_b", sa.Boolean(), nullable=False),
        sa.Column("completed_b", sa.Boolean(), nullable=False),
        sa.Column("read_sequence_b", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "negotiating",
                "locked",
                "completed",
                "cancelled",
                name="matchstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("price_version", sa.Integer(), nullable=False),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "no_longer_interested",
                "no_price_agreement",
                "item_not_as_described",
                "item_unavailable",
                "could_not_meet",
                "other",
                name="cancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "locked_at IS NULL OR (agreed_a AND agreed_b AND price_a IS NOT NULL AND price_b IS NOT NULL)",
            name=op.f("ck_matches_lock_requires_agreement"),
        ),
        sa.CheckConstraint(
            "price_a BETWEEN 1 AND 10000000 AND price_b BETWEEN 1 AND 10000000",
            name=op.f("ck_matches_price_range"),
        ),
        sa.ForeignKeyConstraint(["item_a_id"], ["items.id"], name=op.f("fk_matches_item_a_id")),
        sa.ForeignKeyConstraint(["item_b_id"], ["items.id"], name=op.f("fk_matches_item_b_id")),
        sa.ForeignKeyConstraint(["user_a_id"], ["users.id"], name=op.f("fk_matches_user_a_id")),
        sa.ForeignKeyConstraint(["user_b_id"], ["users.id"], name=op.f("fk_matches_user_b_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_index("ix_matches_user_a", "matches", ["user_a_id"], unique=False)
    op.create_index("ix_matches_user_b", "matches", ["user_b_id"], unique=False)
    op.create_table(
        "saved_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_saved_items_item_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_items_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_items")),
        sa.UniqueConstraint("item_id", "user_id", name=op.f("uq_saved_items_item_id_user_id")),
    )
    op.create_index(
        "ix_saved_items_user", "saved_items", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "meeting_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "accepted",
                "countered",
                "cancelled",
                name="meetingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_meeting_proposals_complete_pin")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_meeting_proposals_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["proposer_id"], ["users.id"], name=op.f("fk_meeting_proposals_proposer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting_proposals")),
    )
    op.create_index(
        op.f("ix_meeting_proposals_match_id"), "meeting_proposals", ["match_id"], unique=False
    )
    op.create_index(
        op.f("ix_meeting_proposals_proposer_id"), "meeting_proposals", ["proposer_id"], unique=False
    )
    op.create_index(
        "uq_meeting_proposals_current",
        "meeting_proposals",
        ["match_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('proposed', 'accepted')"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("client_message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "price",
                "agreed",
                "meeting",
                "system",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "data", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "safety_signal",
            sa.Enum(
                "advance_payment",
                "iban",
                "shipping",
                "external_link",
                "verification_code",
                "private_location",
                "off_platform_contact",
                name="safetysignal",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_messages_match_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("match_id", "sequence", name=op.f("uq_messages_match_id_sequence")),
        sa.UniqueConstraint(
            "sender_id",
            "match_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_match_id_client_message_id"),
        ),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["named_user_id"], ["users.id"], name=op.f("fk_pending_pushes_named_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"],
            ["device_tokens.token"],
            name=op.f("fk_pending_pushes_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_next_attempt_at"),
        "pending_pushes",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("ix_pending_pushes_token"), "pending_pushes", ["token"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=False),
        sa.Column("rated_user_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("visible_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_ratings_score_range")),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_ratings_match_id")),
        sa.ForeignKeyConstraint(
            ["rated_user_id"], ["users.id"], name=op.f("fk_ratings_rated_user_id")
        ),
        sa.ForeignKeyConstraint(["rater_id"], ["users.id"], name=op.f("fk_ratings_rater_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("match_id", "rater_id", name=op.f("uq_ratings_match_id_rater_id")),
    )
    op.create_index(
        "ix_ratings_rated_user", "ratings", ["rated_user_id", "visible_at", "id"], unique=False
    )
    op.create_index(op.f("ix_ratings_rater_id"), "ratings", ["rater_id"], unique=False)
    op.create_table(
        "trade_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("offered_item_id", sa.Uuid(), nullable=False),
        sa.Column("target_item_id", sa.Uuid(), nullable=False),
        sa.Column("offered_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_auction_offer", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                "expired",
                name="requeststate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "declined_by_owner",
                "withdrawn_by_sender",
                "expired",
                "target_item_matched",
                "offered_item_matched",
                "item_changed",
                "item_unavailable",
                name="closereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "from_user_id <> to_user_id", name=op.f("ck_trade_requests_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_trade_requests_from_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_trade_requests_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["offered_item_id"], ["items.id"], name=op.f("fk_trade_requests_offered_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_item_id"], ["items.id"], name=op.f("fk_trade_requests_target_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_trade_requests_to_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trade_requests")),
    )
    op.create_index(
        "ix_trade_requests_expiry",
        "trade_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        "ix_trade_requests_offered", "trade_requests", ["offered_item_id", "state"], unique=False
    )
    op.create_index(
        "ix_trade_requests_recipient",
        "trade_requests",
        ["to_user_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_trade_requests_sender",
        "trade_requests",
        ["from_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_trade_requests_target", "trade_requests", ["target_item_id", "state"], unique=False
    )
    op.create_index(
        "uq_trade_requests_pending_pair",
        "trade_requests",
        ["offered_item_id", "target_item_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "complaints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_is_minor", sa.Boolean(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("trade_request_id", sa.Uuid(), nullable=True),
        sa.Column("rating_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "abusive",
                "no_show",
                "scam",
                "other",
                name="complaintreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reported_text", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("open", "resolved", name="complaintstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "dismissed",
                "warned",
                "suspended",
                name="complaintoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_complaints_item_id")),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_complaints_match_id")),
        sa.ForeignKeyConstraint(
            ["rating_id"], ["ratings.id"], name=op.f("fk_complaints_rating_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_complaints_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_complaints_target_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["trade_request_id"], ["trade_requests.id"], name=op.f("fk_complaints_trade_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_complaints")),
    )
    op.create_index(op.f("ix_complaints_reporter_id"), "complaints", ["reporter_id"], unique=False)
    op.create_index(
        "ix_complaints_review_queue",
        "complaints",
        [sa.literal_column("(NOT reporter_is_minor)"), "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_complaints_target_user_id"), "complaints", ["target_user_id"], unique=False
    )
    op.create_index(
        "uq_complaints_open_subject",
        "complaints",
        ["reporter_id", "target_user_id", "item_id", "match_id", "trade_request_id", "rating_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "item_approved",
                "item_rejected",
                "complaint_dismissed",
                "user_warned",
                "user_suspended",
                "suspension_lifted",
                "badge_granted",
                "badge_removed",
                "rating_comment_removed",
                "category_added",
                "category_edited",
                "category_activated",
                "category_deactivated",
                "categories_reordered",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "prohibited",
                "unclear_photos",
                "not_own_photos",
                "inappropriate",
                "contact_details",
                "wrong_category",
                "wrong_band",
                "duplicate",
                "other",
                name="rejectreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("complaint_id", sa.Uuid(), nullable=True),
        sa.Column("category_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_audit_entries_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["complaint_id"], ["complaints.id"], name=op.f("fk_audit_entries_complaint_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_audit_entries_item_id")),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_audit_entries_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_moderator_id"), "audit_entries", ["moderator_id"], unique=False
    )
    op.create_index(
        "ix_audit_entries_target", "audit_entries", ["target_user_id", "action"], unique=False
    )
    op.create_index("ix_audit_entries_time", "audit_entries", ["created_at", "id"], unique=False)
