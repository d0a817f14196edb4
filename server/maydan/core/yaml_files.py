"""Reads and validates the YAML files that an operator edits."""

from collections.abc import Hashable
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ValidationError

Model = TypeVar("Model", bound=BaseModel)

_IMPLICIT_TAGS = {"tag:yaml.org,2002:null", "tag:yaml.org,2002:merge"}


class YamlFileError(Exception):
    """The message names the file and the position or key of each problem."""


class _TextLoader(yaml.SafeLoader):
    """Loads every scalar but null as a string, which the schema converts to the type of its field.

    YAML 1.1 would read `0150` as 104, `1:30` as 90 and `no` as false.
    """

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, object]:
        """Refuse a repeated key, where PyYAML would silently keep the last value."""
        seen_keys: set[str] = set()
        for key_node, _ in node.value:
            if str(key_node.value) in seen_keys:
                raise yaml.MarkedYAMLError(
                    problem=f"duplicate key {key_node.value}", problem_mark=key_node.start_mark
                )
            seen_keys.add(str(key_node.value))
        return super().construct_mapping(node, deep)


_TextLoader.yaml_implicit_resolvers = {
    first_character: [(tag, pattern) for tag, pattern in resolvers if tag in _IMPLICIT_TAGS]
    for first_character, resolvers in yaml.SafeLoader.yaml_implicit_resolvers.items()
}


def read_yaml_file(path: Path, schema: type[Model]) -> Model:
    try:
        content = yaml.load(path.read_bytes(), _TextLoader)
    except OSError as error:
        raise YamlFileError(f"{path}: {error.strerror}") from error
    except yaml.YAMLError as error:
        raise YamlFileError(f"{path.name}: {error}") from error
    try:
        return schema.model_validate(content)
    except ValidationError as error:
        problems = [
            f"{path.name}: {_describe_location(content, item['loc'])}: {item['msg']}"
            for item in error.errors()
        ]
        raise YamlFileError("\n".join(problems)) from error


def _describe_location(node: object, location: tuple[int | str, ...]) -> str:
    """Join `location`, naming each list item by its `code` or `key` in place of its index."""
    segments: list[str] = []
    for segment in location:
        if isinstance(segment, int) and isinstance(node, list):
            node = node[segment]
            item_name = node.get("code") or node.get("key") if isinstance(node, dict) else None
            segments.append(str(item_name or segment))
        else:
            node = node.get(segment) if isinstance(node, dict) else None
            segments.append(str(segment))
    return ".".join(segments) or "top level"
