"""Reads and validates the catalogue: one YAML file per department."""

from pathlib import Path

from maydan.catalogue.definitions import DepartmentDefinition, ServiceDefinition, require_unique_keys
from maydan.core.yaml_files import YamlFileError, read_yaml_file

BUNDLED_CATALOGUE_DIRECTORY = Path(__file__).parent / "departments"


class DepartmentFile(DepartmentDefinition):
    services: list[ServiceDefinition]


def read_catalogue(directory: Path) -> list[DepartmentFile]:
    paths = sorted([*directory.glob("*.yaml"), *directory.glob("*.yml")])
    if not paths:
        raise YamlFileError(f"{directory} contains no .yaml file")
    departments = [read_yaml_file(path, DepartmentFile) for path in paths]
    try:
        require_unique_keys([department.code for department in departments], "departments")
        require_unique_keys([service.code for item in departments for service in item.services], "services")
    except ValueError as error:
        raise YamlFileError(f"{directory}: {error}") from error
    return departments
