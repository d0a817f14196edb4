"""Add subjects and keywords"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("services", sa.Column("keywords_ar", sa.Text(), server_default="", nullable=False))
    op.add_column("services", sa.Column("keywords_en", sa.Text(), server_default="", nullable=False))
    op.add_column("services", sa.Column("subject_key", sa.Text(), nullable=True))
    op.add_column("notifications", sa.Column("subject", sa.Text(), nullable=True))
    op.execute(
        """
        UPDATE services SET subject_key =
            jsonb_path_query_first(fields, '$[*] ? (@.type == "text" && @.prefill == null)') ->> 'key'
        """
    )
