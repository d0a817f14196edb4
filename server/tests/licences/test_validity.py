from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maydan.core.calendar import get_term_end
from maydan.core.errors import ConflictError
from maydan.licences.validity import get_licence_state, get_term_start, require_renewal_window
from maydan.licences.verify_codes import generate_verify_code, normalize_verify_code

dates = st.dates(date(2020, 1, 1), date(2200, 1, 1))


@given(dates, st.integers(-2000, 60))
def test_renewal_before_expiry_continues_without_gap_and_after_expiry_starts_today(valid_to, days_left):
    today = valid_to - timedelta(days=days_left)
    require_renewal_window(valid_to, today)
    assert get_term_start(valid_to, today) == (valid_to + timedelta(days=1) if days_left >= 0 else today)


@given(dates, st.integers(61, 2000))
def test_early_renewal_names_the_day_60_days_before_expiry(valid_to, days_left):
    with pytest.raises(ConflictError) as error:
        require_renewal_window(valid_to, valid_to - timedelta(days=days_left))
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
    assert (
        get_licence_state(date.fromisoformat(today), *term, renewable=renewable, revoked=False)
        == expected_state
    )


def test_code_is_read_without_regard_to_case_or_hyphens():
    code = generate_verify_code()
    assert normalize_verify_code(f" {code.lower().replace('-', '')} ") == code


def test_look_alike_letters_and_arabic_digits_are_read_as_digits():
    assert normalize_verify_code("OIL٢ 3456") == "0112-3456"
