from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterfoil.database import Base


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """The APNs or FCM device token of an install."""

    __tablename__ = "push_tokens"

    install_id: Mapped[UUID] = mapped_column(
        ForeignKey("installs.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[Platform]
    token: Mapped[str]
