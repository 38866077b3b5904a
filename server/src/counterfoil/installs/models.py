from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from counterfoil.database import Base


def get_utc_date() -> date:
    return datetime.now(UTC).date()


class Install(Base):
    """One installation of the app. Foreign keys to it use ON DELETE CASCADE."""

    __tablename__ = "installs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # A date, not a time: it costs one write a day and records no usage pattern.
    last_seen_on: Mapped[date] = mapped_column(default=get_utc_date, index=True)
