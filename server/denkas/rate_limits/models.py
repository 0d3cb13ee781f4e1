from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    action: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    resets_at: Mapped[datetime]
