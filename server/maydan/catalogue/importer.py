from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.catalogue.files import DepartmentFile
from maydan.catalogue.models import Department, Service


@dataclass(frozen=True)
class FeeChange:
    service_code: str
    old_fee_qar: Decimal
    new_fee_qar: Decimal


@dataclass(frozen=True)
class ImportSummary:
    service_count: int
    added_codes: list[str]  # Includes the retired services that became active again.
    retired_codes: list[str]
    fee_changes: list[FeeChange]


async def import_catalogue(session: AsyncSession, departments: list[DepartmentFile]) -> ImportSummary:
    """Upsert by code, and deactivate the services that `departments` lacks."""
    summary = await _summarize_import(session, departments)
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
    return summary


async def _summarize_import(session: AsyncSession, departments: list[DepartmentFile]) -> ImportSummary:
    rows = (await session.execute(select(Service.code, Service.fee_qar, Service.active))).all()
    old_fees = {row.code: row.fee_qar for row in rows}
    active_codes = {row.code for row in rows if row.active}
    new_fees = {service.code: service.fee_qar for item in departments for service in item.services}
    return ImportSummary(
        service_count=len(new_fees),
        added_codes=sorted(new_fees.keys() - active_codes),
        retired_codes=sorted(active_codes - new_fees.keys()),
        fee_changes=[
            FeeChange(code, old_fees[code], new_fees[code])
            for code in sorted(old_fees.keys() & new_fees.keys())
            if old_fees[code] != new_fees[code]
        ],
    )
