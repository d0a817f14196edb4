from uuid import UUID

from maydan.catalogue.definitions import DepartmentDefinition, ServiceDefinition
from maydan.core.schemas import Schema


class DepartmentResponse(DepartmentDefinition):
    id: UUID


class ServiceResponse(ServiceDefinition):
    id: UUID
    department_id: UUID


class CatalogueResponse(Schema):
    departments: list[DepartmentResponse]
    services: list[ServiceResponse]
