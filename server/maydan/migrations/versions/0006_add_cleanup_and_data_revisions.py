"""Add clean-up and data revisions"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0004"

REVISION_NAMES = {"departments": "catalogue", "services": "catalogue", "news_items": "news"}


def upgrade() -> None:
    op.create_table(
        "orphaned_files",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_orphaned_files")),
    )
    op.add_column(
        "content_images",
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()),
    )
    op.create_index(op.f("ix_documents_storage_key"), "documents", ["storage_key"])
    op.create_table(
        "data_revisions",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_data_revisions")),
    )
    op.execute("""
        CREATE FUNCTION update_data_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO data_revisions VALUES (TG_ARGV[0], gen_random_uuid())
            ON CONFLICT (name) DO UPDATE SET revision = excluded.revision;
            RETURN NULL;
        END $$
    """)
    for table_name, revision_name in REVISION_NAMES.items():
        op.execute(f"""
            CREATE TRIGGER update_data_revision AFTER INSERT OR UPDATE OR DELETE ON {table_name}
            FOR EACH ROW EXECUTE FUNCTION update_data_revision('{revision_name}')
        """)


def downgrade() -> None:
    op.execute("DROP FUNCTION update_data_revision CASCADE")
    op.drop_table("data_revisions")
    op.drop_index(op.f("ix_documents_storage_key"), "documents")
    op.drop_column("content_images", "created_at")
    op.drop_table("orphaned_files")
