from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from maydan.core.database import Base


class OrphanedFile(Base):
    """A stored file that no row has referred to in any scan since `found_at`."""

    __tablename__ = "orphaned_files"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    found_at: Mapped[datetime]
