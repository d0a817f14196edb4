"""Arithmetic on calendar dates."""

from datetime import date, timedelta

import holidays
from dateutil.relativedelta import relativedelta

_QATAR_HOLIDAYS = holidays.country_holidays("QA")


def add_working_days(start_date: date, day_count: int) -> date:
    """Return the date `day_count` working days (Sunday to Thursday, less holidays) after `start_date`."""
    return _QATAR_HOLIDAYS.get_nth_working_day(start_date, day_count)


def get_term_end(start_date: date, month_count: int) -> date:
    """Return the last valid day of a term of `month_count` months that begins on `start_date`."""
    anniversary = start_date + relativedelta(months=month_count)
    # relativedelta clamps a day that the target month lacks; that month's last day then ends the term.
    return anniversary if anniversary.day < start_date.day else anniversary - timedelta(days=1)
