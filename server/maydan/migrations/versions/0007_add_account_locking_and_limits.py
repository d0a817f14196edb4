"""Add account locking and limits"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.execute("DELETE FROM mobile_attempt_counters")
    op.alter_column("mobile_attempt_counters", "mobile", new_column_name="mobile_signature")
    op.execute("ALTER TABLE rate_limit_counters SET UNLOGGED")
    op.create_index(
        "ix_payments_failed", "payments", ["created_at"], postgresql_where=sa.text("status = 'failed'")
    )
