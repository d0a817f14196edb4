"""Add memberships, renewals and review tools"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "reply_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("text_ar", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_reply_templates_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reply_templates")),
    )
    op.create_index(
        op.f("ix_reply_templates_department_id"), "reply_templates", ["department_id"], unique=False
    )
    op.create_table(
        "reassignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("from_reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("to_reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_reassignments_application_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_reviewer_id"], ["users.id"], name=op.f("fk_reassignments_from_reviewer_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_reviewer_id"], ["users.id"], name=op.f("fk_reassignments_to_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reassignments")),
    )
    op.create_index(
        op.f("ix_reassignments_application_id"), "reassignments", ["application_id"], unique=False
    )
    op.create_table(
        "club_memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("club_key", sa.Text(), nullable=False),
        sa.Column("club_name_ar", sa.Text(), nullable=False),
        sa.Column("club_name_en", sa.Text(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("member_id_number", sa.Text(), nullable=False),
        sa.Column(
            "membership_type",
            sa.Enum("new", "renewal", name="membershiptype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("address", postgresql.JSONB(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("owner_id"), "="),
            (sa.column("club_key"), "="),
            (sa.column("member_id_number"), "="),
            (sa.text("daterange(valid_from, valid_to, '[]')"), "&&"),
            where=sa.text("NOT revoked"),
            using="gist",
            name="ex_club_memberships_period",
        ),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_club_memberships_period_not_empty")),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_club_memberships_application_id")
        ),
        sa.ForeignKeyConstraint(["licence_id"], ["licences.id"], name=op.f("fk_club_memberships_licence_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_club_memberships_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_memberships")),
        sa.UniqueConstraint("application_id", name=op.f("uq_club_memberships_application_id")),
        sa.UniqueConstraint("licence_id", name=op.f("uq_club_memberships_licence_id")),
    )
    op.create_index(
        op.f("ix_club_memberships_member_id_number_club_key"),
        "club_memberships",
        ["member_id_number", "club_key"],
        unique=False,
    )
    op.create_index(op.f("ix_club_memberships_owner_id"), "club_memberships", ["owner_id"], unique=False)
    op.add_column("applications", sa.Column("renewed_application_id", sa.Uuid(), nullable=True))
    op.add_column("applications", sa.Column("search_text", sa.Text(), nullable=True))
    op.add_column(
        "applications", sa.Column("correction_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.alter_column(
        "applications",
        "reviewer_note",
        existing_type=sa.TEXT(),
        type_=postgresql.JSONB(),
        existing_nullable=True,
        postgresql_using=(
            "CASE WHEN reviewer_note IS NOT NULL"
            " THEN jsonb_build_object('ar', reviewer_note, 'en', reviewer_note) END"
        ),
    )
    op.create_index(
        op.f("ix_applications_department_id_decided_at_id"),
        "applications",
        ["department_id", "decided_at", "id"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_applications_search_text"),
        "applications",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "uq_applications_renewal",
        "applications",
        ["renewed_application_id"],
        unique=True,
        postgresql_where=sa.text(
            "renewed_application_id IS NOT NULL AND status NOT IN ('rejected', 'withdrawn')"
        ),
    )
    op.create_foreign_key(
        op.f("fk_applications_renewed_application_id"),
        "applications",
        "applications",
        ["renewed_application_id"],
        ["id"],
    )
    op.add_column(
        "licences",
        sa.Column(
            "expiry_sort_key",
            sa.Date(),
            sa.Computed("COALESCE(valid_to, '9999-01-01'::date)", persisted=True),
            nullable=False,
        ),
    )
    op.add_column("licences", sa.Column("holder_birth_date", sa.Date(), nullable=True))
    op.add_column("licences", sa.Column("renewable", sa.Boolean(), server_default="false", nullable=False))
    op.add_column("licences", sa.Column("last_reminder_days", sa.Integer(), nullable=True))
    op.add_column("licences", sa.Column("payment_id", sa.Uuid(), nullable=True))
    op.add_column("licences", sa.Column("paid_qar", sa.Numeric(precision=12, scale=2), nullable=True))
    op.add_column("licences", sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("licences", sa.Column("revocation_reason", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_licences_valid_to"),
        "licences",
        ["valid_to"],
        unique=False,
        postgresql_where=sa.text("renewable"),
    )
    op.create_foreign_key(op.f("fk_licences_payment_id"), "licences", "payments", ["payment_id"], ["id"])
    op.add_column(
        "services",
        sa.Column(
            "kind",
            sa.Enum("licence", "membership", name="servicekind", native_enum=False, length=32),
            server_default="licence",
            nullable=False,
        ),
    )
    op.alter_column(
        "status_events",
        "note",
        existing_type=sa.TEXT(),
        type_=postgresql.JSONB(),
        existing_nullable=True,
        postgresql_using="CASE WHEN note IS NOT NULL THEN jsonb_build_object('ar', note, 'en', note) END",
    )
    op.add_column("submissions", sa.Column("flags", postgresql.JSONB(), server_default="[]", nullable=False))


def downgrade() -> None:
    op.drop_column("submissions", "flags")
    op.alter_column(
        "status_events",
        "note",
        existing_type=postgresql.JSONB(),
        type_=sa.TEXT(),
        existing_nullable=True,
        postgresql_using="note ->> 'en'",
    )
    op.drop_column("services", "kind")
    op.drop_constraint(op.f("fk_licences_payment_id"), "licences", type_="foreignkey")
    op.drop_index(op.f("ix_licences_valid_to"), table_name="licences", postgresql_where=sa.text("renewable"))
    op.drop_column("licences", "revocation_reason")
    op.drop_column("licences", "revoked_at")
    op.drop_column("licences", "paid_qar")
    op.drop_column("licences", "payment_id")
    op.drop_column("licences", "last_reminder_days")
    op.drop_column("licences", "renewable")
    op.drop_column("licences", "holder_birth_date")
    op.drop_column("licences", "expiry_sort_key")
    op.drop_constraint(op.f("fk_applications_renewed_application_id"), "applications", type_="foreignkey")
    op.drop_index(
        "uq_applications_renewal",
        table_name="applications",
        postgresql_where=sa.text(
            "renewed_application_id IS NOT NULL AND status NOT IN ('rejected', 'withdrawn')"
        ),
    )
    op.drop_index(
        op.f("ix_applications_search_text"),
        table_name="applications",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_applications_department_id_decided_at_id"),
        table_name="applications",
        postgresql_where=sa.text("decided_at IS NOT NULL"),
    )
    op.alter_column(
        "applications",
        "reviewer_note",
        existing_type=postgresql.JSONB(),
        type_=sa.TEXT(),
        existing_nullable=True,
        postgresql_using="reviewer_note ->> 'en'",
    )
    op.drop_column("applications", "correction_count")
    op.drop_column("applications", "search_text")
    op.drop_column("applications", "renewed_application_id")
    op.drop_index(op.f("ix_club_memberships_owner_id"), table_name="club_memberships")
    op.drop_index(op.f("ix_club_memberships_member_id_number_club_key"), table_name="club_memberships")
    op.drop_table("club_memberships")
    op.drop_index(op.f("ix_reassignments_application_id"), table_name="reassignments")
    op.drop_table("reassignments")
    op.drop_index(op.f("ix_reply_templates_department_id"), table_name="reply_templates")
    op.drop_table("reply_templates")
