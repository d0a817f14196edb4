from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.catalogue.models import Department, Service
from maydan.catalogue.schemas import CatalogueResponse, DepartmentResponse, ServiceResponse
from maydan.core.errors import ConflictError, NotFoundError


async def get_catalogue(session: AsyncSession) -> CatalogueResponse:
    """Return the active services and the departments that have one."""
    services = (await session.scalars(select(Service).where(Service.active).order_by(Service.code))).all()
    department_ids = {service.department_id for service in services}
    departments = await session.scalars(
        select(Department).where(Department.id.in_(department_ids)).order_by(Department.order)
    )
    return CatalogueResponse(
        departments=[DepartmentResponse.model_validate(department) for department in departments],
        services=[ServiceResponse.model_validate(service) for service in services],
    )


async def get_service(session: AsyncSession, service_id: UUID) -> Service:
    service = await session.get(Service, service_id)
    if service is None:
        raise NotFoundError("service", service_id)
    return service


async def get_active_service(session: AsyncSession, service_id: UUID) -> Service:
    service = await get_service(session, service_id)
    if not service.active:
        raise ConflictError("service_inactive", f"service code={service.code} is inactive")
    return service
