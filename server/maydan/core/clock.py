"""Current time. Timestamps are UTC; calendar dates are those of Asia/Qatar."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

QATAR_TIME_ZONE = ZoneInfo("Asia/Qatar")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(timestamp: datetime) -> date:
    return timestamp.astimezone(QATAR_TIME_ZONE).date()


def get_today() -> date:
    return get_local_date(get_now())
