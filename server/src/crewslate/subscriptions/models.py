from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.models import Base


class StoreSubscription(Base):
    """Binds a store's subscription to the first business that posted it, and holds its latest receipt."""

    __tablename__ = "store_subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), index=True)
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
