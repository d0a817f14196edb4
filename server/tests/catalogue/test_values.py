import pytest

from maydan.catalogue.definitions import FieldDef
from maydan.catalogue.values import validate_values


def define_field(key="field", **attributes):
    return FieldDef(key=key, label_ar="حقل", label_en="Field", **attributes)


@pytest.mark.parametrize(
    ("attributes", "typed_value", "expected"),
    [
        ({"type": "number"}, "٥٥", "55"),
        ({"type": "number"}, " \u202d۱۲\u202c ", "12"),
        ({"type": "number"}, "1,500", "1500"),
        ({"type": "number"}, "0", "0"),
        ({"max_length": 2}, "😀😀", "😀😀"),
        ({"pattern": "[0-9]{3}"}, "١٢٣", "123"),
        (
            {"type": "address"},
            {"zone": "٥٥", "street": "1", "building": "2"},
            {"zone": "55", "street": "1", "building": "2"},
        ),
    ],
)
def test_valid_value_is_normalized(attributes, typed_value, expected):
    assert validate_values([define_field(**attributes)], {"field": typed_value}) == ({"field": expected}, {})


@pytest.mark.parametrize(
    ("attributes", "typed_value", "expected"),
    [
        ({}, "  ", {"field": "required"}),
        ({}, {"zone": "1"}, {"field": "required"}),
        ({"max_length": 2}, "abc", {"field": "too_long"}),
        ({"type": "number"}, "1,5", {"field": "invalid"}),
        ({"type": "number", "maximum": 9}, "10", {"field": "out_of_range"}),
        ({"type": "date", "not_in_past": True}, "2001-01-01", {"field": "out_of_range"}),
        ({"type": "date"}, "2027-02-30", {"field": "invalid"}),
        (
            {"type": "select", "options": [{"key": "a", "label_ar": "أ", "label_en": "A"}]},
            "b",
            {"field": "invalid"},
        ),
        ({"type": "address"}, {"zone": "0", "street": "1", "building": "1"}, {"field.zone": "out_of_range"}),
    ],
)
def test_invalid_value_gets_an_error_code(attributes, typed_value, expected):
    assert validate_values([define_field(**attributes)], {"field": typed_value})[1] == expected


def test_end_date_cannot_precede_start_date():
    fields = [define_field("start", type="date"), define_field("end", type="date", not_before="start")]
    assert validate_values(fields, {"start": "2027-03-04", "end": "2027-03-03"})[1] == {"end": "before_start"}


def test_empty_optional_address_is_valid():
    fields = [define_field(type="address", required=False)]
    assert validate_values(fields, {"field": {"zone": ""}}) == ({}, {})
