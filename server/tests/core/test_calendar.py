from datetime import date

import pytest

from maydan.core.calendar import add_working_days, get_term_end


def test_working_days_skip_friday_and_saturday():
    assert add_working_days(date(2027, 1, 14), 1) == date(2027, 1, 17)


def test_working_days_skip_national_sports_day():
    assert add_working_days(date(2027, 2, 8), 1) == date(2027, 2, 10)


@pytest.mark.parametrize(
    ("start_date", "month_count", "expected"),
    [
        (date(2027, 1, 10), 12, date(2028, 1, 9)),
        (date(2028, 2, 29), 12, date(2029, 2, 28)),
        (date(2027, 3, 1), 12, date(2028, 2, 29)),
        (date(2027, 1, 31), 1, date(2027, 2, 28)),
    ],
)
def test_term_ends_the_day_before_its_anniversary(start_date, month_count, expected):
    assert get_term_end(start_date, month_count) == expected
