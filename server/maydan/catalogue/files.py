"""Reads and validates the catalogue: one YAML file per department."""

from collections.abc import Hashable
from pathlib import Path

import yaml
from pydantic import ValidationError

from maydan.catalogue.definitions import DepartmentDefinition, ServiceDefinition, require_unique_keys

BUNDLED_CATALOGUE_DIRECTORY = Path(__file__).parent / "departments"


class CatalogueFileError(Exception):
    """The message has one line per problem, and each names the file, the service and the key."""


class DepartmentFile(DepartmentDefinition):
    services: list[ServiceDefinition]


class _UniqueKeyLoader(yaml.SafeLoader):
    """Refuses a repeated mapping key, where PyYAML would silently keep the last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, object]:
        seen_keys: set[str] = set()
        for key_node, _ in node.value:
            if str(key_node.value) in seen_keys:
                raise yaml.MarkedYAMLError(
                    problem=f"duplicate key {key_node.value}", problem_mark=key_node.start_mark
                )
            seen_keys.add(str(key_node.value))
        return super().construct_mapping(node, deep)


def read_catalogue(directory: Path) -> list[DepartmentFile]:
    paths = sorted([*directory.glob("*.yaml"), *directory.glob("*.yml")])
    if not paths:
        raise CatalogueFileError(f"{directory} contains no .yaml file")
    departments = [_read_department_file(path) for path in paths]
    try:
        require_unique_keys([department.code for department in departments], "departments")
        require_unique_keys([service.code for item in departments for service in item.services], "services")
    except ValueError as error:
        raise CatalogueFileError(f"{directory}: {error}") from error
    return departments


def _read_department_file(path: Path) -> DepartmentFile:
    try:
        content = yaml.load(path.read_bytes(), _UniqueKeyLoader)
    except yaml.YAMLError as error:
        raise CatalogueFileError(f"{path.name}: {error}") from error
    try:
        return DepartmentFile.model_validate(content)
    except ValidationError as error:
        problems = [
            f"{path.name}: {_describe_location(content, item['loc'])}: {item['msg']}"
            for item in error.errors()
        ]
        raise CatalogueFileError("\n".join(problems)) from error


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
