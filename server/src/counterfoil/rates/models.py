from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from counterfoil.database import Base


class RatePublication(Base):
    """One publication. Rows are never updated, which keeps final rates from changing."""

    __tablename__ = "rate_publications"

    effective_date: Mapped[date] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)
    # Decimal strings by ISO 4217 code.
    units_per_euro: Mapped[dict[str, str]] = mapped_column(JSONB)
