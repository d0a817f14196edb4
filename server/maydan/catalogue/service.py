from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.catalogue.models import Department, Service
from maydan.catalogue.schemas import CatalogueResponse, DepartmentResponse, ServiceResponse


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
