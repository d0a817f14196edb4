"""Add content, devices and the Apple relay"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "apple_accounts",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_apple_accounts")),
    )
    op.create_table(
        "apple_authorizations",
        sa.Column("relay_state", sa.Text(), nullable=False),
        sa.Column("app_state", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("apple_code", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("relay_state", name=op.f("pk_apple_authorizations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_apple_authorizations_code_hash")),
    )
    op.create_index(
        op.f("ix_apple_authorizations_expires_at"), "apple_authorizations", ["expires_at"], unique=False
    )
    op.create_table(
        "content_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("list_storage_key", sa.Text(), nullable=False),
        sa.Column("detail_storage_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_images")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("description_ar", sa.Text(), nullable=False),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("venue_ar", sa.Text(), nullable=False),
        sa.Column("venue_en", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title_ar", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_ends_after_start")),
        sa.ForeignKeyConstraint(["image_id"], ["content_images.id"], name=op.f("fk_events_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_ends_at"), "events", ["ends_at"], unique=False)
    op.create_index(op.f("ix_events_starts_at_id"), "events", ["starts_at", "id"], unique=False)
    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("body_ar", sa.Text(), nullable=False),
        sa.Column("body_en", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title_ar", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["image_id"], ["content_images.id"], name=op.f("fk_news_items_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_items")),
    )
    op.create_index(op.f("ix_news_items_published_at_id"), "news_items", ["published_at", "id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_auth_session_id"), "devices", ["auth_session_id"], unique=False)
    op.add_column(
        "outbox_messages",
        sa.Column(
            "language",
            sa.Enum("ar", "en", name="language", native_enum=False, length=32),
            server_default="ar",
            nullable=False,
        ),
    )
    op.create_index(op.f("ix_sign_in_nonces_expires_at"), "sign_in_nonces", ["expires_at"], unique=False)
    op.add_column(
        "users", sa.Column("push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("expiry_reminders_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("users", "expiry_reminders_enabled")
    op.drop_column("users", "push_enabled")
    op.drop_index(op.f("ix_sign_in_nonces_expires_at"), table_name="sign_in_nonces")
    op.drop_column("outbox_messages", "language")
    op.drop_index(op.f("ix_devices_auth_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_news_items_published_at_id"), table_name="news_items")
    op.drop_table("news_items")
    op.drop_index(op.f("ix_events_starts_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_ends_at"), table_name="events")
    op.drop_table("events")
    op.drop_table("content_images")
    op.drop_index(op.f("ix_apple_authorizations_expires_at"), table_name="apple_authorizations")
    op.drop_table("apple_authorizations")
    op.drop_table("apple_accounts")
