from decimal import Decimal

import pytest
from pydantic import create_model

from maydan.core.yaml_files import YamlFileError, read_yaml_file


@pytest.fixture
def read_value(tmp_path):
    def read(source, value_type):
        path = tmp_path / "file.yaml"
        path.write_text(f"value: {source}")
        return read_yaml_file(path, create_model("File", value=value_type)).value

    return read


@pytest.mark.parametrize(
    ("source", "value_type", "expected_value"),
    [
        ("0150", Decimal, Decimal(150)),
        ("0.10000000000000001", Decimal, Decimal("0.10000000000000001")),
        ("010", int, 10),
        ("no", str, "no"),
        ("on", str, "on"),
        ("1:30", str, "1:30"),
        ("055", str, "055"),
        ("2027-01-10", str, "2027-01-10"),
        ("no", bool, False),
        ("True", bool, True),
        ("null", int | None, None),
    ],
)
def test_scalar_is_read_as_written(read_value, source, value_type, expected_value):
    assert read_value(source, value_type) == expected_value


@pytest.mark.parametrize("value_type", [int, Decimal])
@pytest.mark.parametrize("source", ["1:30", "0x10", "0b10", "yes", ".inf"])
def test_non_decimal_number_is_refused(read_value, source, value_type):
    with pytest.raises(YamlFileError, match=r"file\.yaml: value: Input should be a valid"):
        read_value(source, value_type)


def test_merge_key_is_resolved(read_value):
    assert read_value("[&first {a: 1}, {<<: *first, b: 2}]", list[dict[str, int]])[1] == {"a": 1, "b": 2}
