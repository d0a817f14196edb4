"""Add the outbox requeue time"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("outbox_messages", sa.Column("requeued_at", sa.DateTime(timezone=True), nullable=True))
