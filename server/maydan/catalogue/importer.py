from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.catalogue.files import DepartmentFile
from maydan.catalogue.models import Department, Service


async def import_catalogue(session: AsyncSession, departments: list[DepartmentFile]) -> int:
    """Upsert by code, deactivate the services that `departments` lacks, and return the service count."""
    await session.execute(update(Service).values(active=False))
    for department in departments:
        department_columns = {name: value for name, value in department if name != "services"}
        department_id = await session.scalar(
            insert(Department)
            .values(department_columns)
            .on_conflict_do_update(index_elements=[Department.code], set_=department_columns)
            .returning(Department.id)
        )
        for service in department.services:
            service_columns = {**dict(service), "department_id": department_id, "active": True}
            await session.execute(
                insert(Service)
                .values(service_columns)
                .on_conflict_do_update(index_elements=[Service.code], set_=service_columns)
            )
    return sum(len(department.services) for department in departments)
