"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from maydan.core.clock import get_now
from maydan.core.database import Base
from maydan.core.errors import TooManyRequestsError


class RateLimitCounter(Base):
    """Unlogged, so that counting a request does not wait for the disk. A database crash resets the counts."""

    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta


async def enforce_rate_limit(session: AsyncSession, rate_limit: RateLimit, subject: object) -> None:
    """Count one hit for `subject`. The hit persists only if the caller's transaction commits."""
    now = get_now()
    window_end = now + rate_limit.window
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=f"{rate_limit.name}:{subject}", hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    hit_count, expires_at = (await session.execute(statement)).one()
    if hit_count > rate_limit.max_hit_count:
        raise TooManyRequestsError(
            "rate_limited",
            f"{rate_limit.name} allows {rate_limit.max_hit_count} requests per {rate_limit.window}",
            ceil((expires_at - now).total_seconds()),
        )


async def delete_expired_counters(session: AsyncSession) -> None:
    """Keys hold client addresses, which are not needed after their window."""
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))
