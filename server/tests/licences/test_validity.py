from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maydan.core.calendar import get_term_end
from maydan.core.errors import ConflictError
from maydan.licences.validity import get_licence_state, get_term_start, require_renewal_window

dates = st.dates(date(2020, 1, 1), date(2200, 1, 1))


@given(dates, st.integers(0, 60))
def test_renewal_before_expiry_continues_without_a_gap(valid_to, remaining_days):
    assert get_term_start(valid_to, valid_to - timedelta(days=remaining_days)) == valid_to + timedelta(days=1)


@given(dates, st.integers(1, 2000))
def test_renewal_after_expiry_starts_today(valid_to, elapsed_days):
    today = valid_to + timedelta(days=elapsed_days)
    assert get_term_start(valid_to, today) == today


@given(dates, st.integers(61, 2000))
def test_early_renewal_names_the_day_60_days_before_expiry(valid_to, remaining_days):
    with pytest.raises(ConflictError) as error:
        require_renewal_window(valid_to, valid_to - timedelta(days=remaining_days))
    assert (valid_to - date.fromisoformat(error.value.details["opensOn"])).days == 60


@given(dates)
def test_one_year_term_has_366_days_exactly_if_it_contains_a_leap_day(valid_from):
    day_count = (get_term_end(valid_from, 12) - valid_from).days + 1
    days = [valid_from + timedelta(days=offset) for offset in range(day_count)]
    assert day_count == 365 + any((day.month, day.day) == (2, 29) for day in days)


@pytest.mark.parametrize(
    ("today", "renewable", "expected_state"),
    [
        ("2026-12-31", True, "notYetValid"),
        ("2027-10-31", True, "valid"),
        ("2027-11-01", True, "expiresSoon"),
        ("2027-12-23", False, "valid"),
        ("2027-12-24", False, "expiresSoon"),
        ("2027-12-31", True, "expiresSoon"),
        ("2028-01-01", True, "expired"),
    ],
)
def test_state_follows_the_date(today, renewable, expected_state):
    term = (date(2027, 1, 1), date(2027, 12, 31))
    state = get_licence_state(date.fromisoformat(today), *term, renewable=renewable, revoked=False)
    assert state == expected_state
