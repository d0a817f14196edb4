"""Renders the Typst templates in `maydan/templates/pdf/`."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from pathlib import Path

import typst

from maydan.core.schemas import Schema

FONT_DIRECTORY = Path(__file__).parent / "fonts"
_TEMPLATE_DIRECTORY = Path(__file__).parents[1] / "templates" / "pdf"

# One PDF is rendered at a time, which bounds memory and leaves the shared threads free.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf_rendering")


async def render_pdf(template_name: str, data: Schema, created_at: datetime) -> bytes:
    """The template reads `data` as JSON. Equal arguments yield equal bytes."""

    def compile_template() -> bytes:
        return typst.compile(
            _TEMPLATE_DIRECTORY / template_name,
            font_paths=[FONT_DIRECTORY],
            ignore_system_fonts=True,
            sys_inputs={"data": data.model_dump_json()},
            timestamp=int(created_at.timestamp()),
        )

    return await asyncio.get_running_loop().run_in_executor(_executor, compile_template)
