"""Keyset pagination. A cursor encodes the sort value and the id of the previous page's last row."""

import base64
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, RowMapping, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from maydan.core.errors import FieldErrorCode, InvalidFieldsError
from maydan.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item", bound=Schema)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
) -> PageRequest:
    return PageRequest(cursor, limit)


PageParameters = Annotated[PageRequest, Depends(get_page_request)]


class Keyset:
    """An order over a timestamp or date column, with the id column as the tie-breaker."""

    def __init__(
        self,
        sort_column: InstrumentedAttribute[date | None],
        id_column: InstrumentedAttribute[UUID],
        direction: Literal["ascending", "descending"],
    ) -> None:
        self._columns = (sort_column, id_column)
        self._is_ascending = direction == "ascending"
        self._cursor_adapter: TypeAdapter[tuple[date, UUID]] = TypeAdapter(
            tuple[AwareDatetime, UUID] if isinstance(sort_column.type, DateTime) else tuple[date, UUID]
        )

    async def fetch_page(
        self,
        session: AsyncSession,
        statement: Select[*tuple[object, ...]],
        item_schema: type[Item],
        page_request: PageRequest,
    ) -> Page[Item]:
        """Run `statement`, which must select both keyset columns and each field of `item_schema` by name."""
        if page_request.cursor is not None:
            position, boundary = tuple_(*self._columns), self._decode_cursor(page_request.cursor)
            statement = statement.where(position > boundary if self._is_ascending else position < boundary)
        order = [column.asc() if self._is_ascending else column.desc() for column in self._columns]
        result = await session.execute(statement.order_by(*order).limit(page_request.limit + 1))
        rows = result.mappings().all()
        page_rows = rows[: page_request.limit]
        return Page(
            items=[item_schema.model_validate(dict(row)) for row in page_rows],
            next_cursor=self._encode_cursor(page_rows[-1]) if len(rows) > len(page_rows) else None,
        )

    def _encode_cursor(self, row: RowMapping) -> str:
        sort_column, id_column = self._columns
        position = self._cursor_adapter.dump_json((row[sort_column.key], row[id_column.key]))
        return base64.urlsafe_b64encode(position).decode()

    def _decode_cursor(self, cursor: str) -> tuple[date, UUID]:
        try:
            return self._cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldsError({"cursor": FieldErrorCode.INVALID}) from error
