"""CSV that a spreadsheet opens as text."""

import csv
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import StringIO

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.clock import QATAR_TIME_ZONE

# A spreadsheet whose list separator is the semicolon or the tab also starts a cell after those.
_FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@＝＋－＠])")


async def export_rows(session: AsyncSession, statement: Select[*tuple[object, ...]]) -> bytes:
    result = await session.execute(statement)
    return create_csv(result.keys(), result)


def create_csv(column_names: Iterable[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Encode with a byte order mark, without which Excel misreads Arabic."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(column_names)
    writer.writerows(map(_format_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.astimezone(QATAR_TIME_ZONE).isoformat(timespec="seconds")
    return "" if value is None else _FORMULA_START_PATTERN.sub(r"\1'", str(value))
