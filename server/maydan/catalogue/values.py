"""Validates a form's values against its field definitions."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from maydan.catalogue.definitions import MAX_TEXT_LENGTH, FieldDef, FieldType, Key
from maydan.core.clock import get_today
from maydan.core.errors import FieldErrorCode
from maydan.core.text import normalize_digits, normalize_number, normalize_text, remove_control_characters

# A draft stores what the user typed, valid or not, so the bound is well above any field's maxLength.
TypedValue = Annotated[
    str, StringConstraints(max_length=5 * MAX_TEXT_LENGTH), AfterValidator(remove_control_characters)
]
FormValues = dict[Key, TypedValue | dict[Key, TypedValue]]
FieldErrorCodes = dict[str, FieldErrorCode]

_INTEGER_PATTERN = re.compile(r"-?[0-9]{1,18}")
_ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class _InvalidValueError(Exception):
    def __init__(self, code: FieldErrorCode) -> None:
        self.code = code


def validate_values(fields: list[FieldDef], values: FormValues) -> tuple[FormValues, FieldErrorCodes]:
    """Return the normalized values of `fields`, and an error code for each invalid dotted field path."""
    scalar_fields = [field for field in fields if field.type is not FieldType.ADDRESS]
    scalar_values = {key: value for key, value in values.items() if isinstance(value, str)}
    normalized_scalars, error_codes = _validate_scalars(scalar_fields, scalar_values)
    normalized_values: FormValues = {**normalized_scalars}

    for field in fields:
        if field.type is not FieldType.ADDRESS:
            continue
        value = values.get(field.key)
        part_values = value if isinstance(value, dict) else {}
        if field.required or any(normalize_text(text) for text in part_values.values()):
            normalized_values[field.key], part_error_codes = _validate_scalars(field.parts, part_values)
            error_codes |= {f"{field.key}.{part_key}": code for part_key, code in part_error_codes.items()}
    return normalized_values, error_codes


def _validate_scalars(
    fields: list[FieldDef], values: dict[str, str]
) -> tuple[dict[str, str], FieldErrorCodes]:
    normalized_values: dict[str, str] = {}
    error_codes: FieldErrorCodes = {}
    for field in fields:
        text = normalize_text(values.get(field.key, ""))
        try:
            if text:
                normalized_values[field.key] = _parse_scalar(field, text)
            elif field.required:
                error_codes[field.key] = FieldErrorCode.REQUIRED
        except _InvalidValueError as error:
            error_codes[field.key] = error.code
    for field in fields:
        start_date, end_date = normalized_values.get(field.not_before or ""), normalized_values.get(field.key)
        if start_date and end_date and end_date < start_date:
            error_codes[field.key] = FieldErrorCode.BEFORE_START
    return normalized_values, error_codes


def _parse_scalar(field: FieldDef, text: str) -> str:
    match field.type:
        case FieldType.NUMBER:
            return _parse_number(field, normalize_number(text))
        case FieldType.DATE:
            return _parse_date(field, normalize_digits(text))
        case FieldType.SELECT:
            _require_condition(any(option.key == text for option in field.options), FieldErrorCode.INVALID)
        case _:
            if field.pattern is not None:
                text = normalize_digits(text)
                _require_condition(field.pattern.fullmatch(text) is not None, FieldErrorCode.INVALID)
            _require_condition(len(text) <= field.max_length, FieldErrorCode.TOO_LONG)
    return text


def _parse_number(field: FieldDef, text: str) -> str:
    _require_condition(_INTEGER_PATTERN.fullmatch(text) is not None, FieldErrorCode.INVALID)
    _require_condition(field.minimum <= int(text) <= field.maximum, FieldErrorCode.OUT_OF_RANGE)
    return str(int(text))


def _parse_date(field: FieldDef, text: str) -> str:
    _require_condition(_ISO_DATE_PATTERN.fullmatch(text) is not None, FieldErrorCode.INVALID)
    try:
        value = date.fromisoformat(text)
    except ValueError as error:
        raise _InvalidValueError(FieldErrorCode.INVALID) from error
    _require_condition(not (field.not_in_future and value > get_today()), FieldErrorCode.OUT_OF_RANGE)
    _require_condition(not (field.not_in_past and value < get_today()), FieldErrorCode.OUT_OF_RANGE)
    return value.isoformat()


def _require_condition(condition: bool, code: FieldErrorCode) -> None:
    if not condition:
        raise _InvalidValueError(code)
