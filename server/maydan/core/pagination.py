"""Keyset pagination. A cursor encodes the sort value and the id of the previous page's last row."""

import base64
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, tuple_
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
        self._sort_name, self._id_name = sort_column.key, id_column.key
        self._cursor_adapter: TypeAdapter[tuple[date, UUID]] = TypeAdapter(
            tuple[AwareDatetime, UUID] if isinstance(sort_column.type, DateTime) else tuple[date, UUID]
        )
        is_ascending = direction == "ascending"
        position = tuple_(sort_column, id_column)
        boundary = tuple_(
            bindparam("cursor_value", type_=sort_column.type), bindparam("cursor_id", type_=Uuid)
        )
        self.is_after_cursor = position > boundary if is_ascending else position < boundary
        self.order = [column.asc() if is_ascending else column.desc() for column in (sort_column, id_column)]

    def encode_cursor(self, row: dict[str, object]) -> str:
        return base64.urlsafe_b64encode(to_json((row[self._sort_name], row[self._id_name]))).decode()

    def decode_cursor(self, cursor: str) -> dict[str, object]:
        """Return the parameters of `is_after_cursor`."""
        try:
            value, row_id = self._cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldsError({"cursor": FieldErrorCode.INVALID}) from error
        return {"cursor_value": value, "cursor_id": row_id}


class PageQuery(Generic[Item]):
    """`statement` must select both keyset columns and each field of `item_schema` by name.

    Building a statement costs about as much as running it, so a frequently read list keeps its instance,
    and passes its values as the `parameters` of `bindparam` placeholders.
    """

    def __init__(
        self, keyset: Keyset, statement: Select[*tuple[object, ...]], item_schema: type[Item]
    ) -> None:
        self._keyset = keyset
        self._statement = statement.order_by(*keyset.order).limit(bindparam("row_limit", type_=Integer))
        self._item_schema = item_schema

    async def fetch_page(
        self, session: AsyncSession, page_request: PageRequest, **parameters: object
    ) -> Page[Item]:
        statement = self._statement
        if page_request.cursor is not None:
            statement = statement.where(self._keyset.is_after_cursor)
            parameters |= self._keyset.decode_cursor(page_request.cursor)
        connection = await session.connection()
        result = await connection.execute(statement, {**parameters, "row_limit": page_request.limit + 1})
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        page_rows = rows[: page_request.limit]
        return Page(
            items=[self._item_schema.model_validate(row, by_alias=False, by_name=True) for row in page_rows],
            next_cursor=self._keyset.encode_cursor(page_rows[-1]) if len(rows) > len(page_rows) else None,
        )
