import re

from maydan.licences.verify_codes import generate_verify_code, normalize_verify_code


def test_code_is_read_without_regard_to_case_or_hyphens():
    code = generate_verify_code()
    assert normalize_verify_code(f" {code.lower().replace('-', '')} ") == code


def test_look_alike_letters_and_arabic_digits_are_read_as_digits():
    assert normalize_verify_code("OIL٢ 3456") == "0112-3456"


def test_code_has_four_crockford_groups():
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){3}[0-9A-HJKMNP-TV-Z]{4}", generate_verify_code())
