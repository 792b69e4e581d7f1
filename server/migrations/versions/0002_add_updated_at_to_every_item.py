"""Add updated_at to every kind of item"""

from datetime import UTC, datetime

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("places", "photos", "occasions")


def upgrade() -> None:
    # Not a constant: two backups that are migrated separately must not share item revisions.
    now = datetime.now(UTC).replace(tzinfo=None)
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("updated_at", sa.DateTime()))
        table = sa.table(table_name, sa.column("updated_at", sa.DateTime()))
        op.execute(table.update().values(updated_at=now))
        with op.batch_alter_table(table_name) as batch:
            batch.alter_column("updated_at", nullable=False)


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "updated_at")
