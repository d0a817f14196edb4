"""The ministry's bilingual A4 page. Lengths are millimetres."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime
from pathlib import Path
from typing import Literal, Self, cast

import segno
from fpdf import FPDF, Align, XPos, YPos
from fpdf.enums import MethodReturnValue
from fpdf.fonts import TTFFont

from maydan.core.formatting import format_date
from maydan.core.schemas import Schema
from maydan.core.text import Language

FontName = Literal[
    "Amiri-Bold", "PlayfairDisplay-Bold", "IBMPlexSansArabic-Regular", "IBMPlexSansArabic-SemiBold"
]

ARABIC_HEADING_FONT: FontName = "Amiri-Bold"
ENGLISH_HEADING_FONT: FontName = "PlayfairDisplay-Bold"
BODY_FONT: FontName = "IBMPlexSansArabic-Regular"
STRONG_FONT: FontName = "IBMPlexSansArabic-SemiBold"

MAROON = "#8A1538"
GOLD = "#B8975A"
TEXT_COLOR = "#1D1719"
SECONDARY_TEXT_COLOR = "#655D62"
RULE_COLOR = "#E6DFDB"

MARGIN = 24
FONT_DIRECTORY = Path(__file__).parent / "fonts"
_LINE_HEIGHT_PER_POINT = 0.56
_LABEL_WIDTH = 40
_MIN_ROW_PADDING = 1.5
_MAX_ROW_PADDING = 4.5
_VALUE_FONT_SIZE = 9.5

# Rendering holds the GIL, so more threads would not finish sooner, and each would slow the event loop.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf_rendering")


async def run_renderer(render: Callable[[], bytes]) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(_executor, render)


class BilingualRow(Schema):
    """A table row. A value that reads the same in both languages is printed once."""

    label_ar: str
    label_en: str
    value_ar: str
    value_en: str

    @classmethod
    def from_text(cls, label_ar: str, label_en: str, value: str) -> Self:
        return cls(label_ar=label_ar, label_en=label_en, value_ar=value, value_en=value)

    @classmethod
    def from_date(cls, label_ar: str, label_en: str, value: date) -> Self:
        value_ar, value_en = format_date(value, Language.ARABIC), format_date(value, Language.ENGLISH)
        return cls(label_ar=label_ar, label_en=label_en, value_ar=value_ar, value_en=value_en)

    @property
    def value(self) -> str:
        return self.value_en if self.value_en == self.value_ar else f"{self.value_ar}\n{self.value_en}"


class MinistryDocument(FPDF):
    """Draws the frame and the letterhead on each page. Equal input yields equal bytes."""

    def __init__(self, title: str, created_at: datetime) -> None:
        super().__init__(format="A4")
        self.set_title(title)
        self.set_author("Ministry of Culture and Sports")
        self.set_creation_date(created_at)
        for font_name in (ARABIC_HEADING_FONT, ENGLISH_HEADING_FONT, BODY_FONT, STRONG_FONT):
            self._add_font_file(font_name)
        self.set_fallback_fonts([BODY_FONT, ARABIC_HEADING_FONT], exact_match=False)
        self.set_text_shaping(True)
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, MARGIN)
        self.add_page()

    def header(self) -> None:
        self._draw_frame()
        self.draw_emblem(self.w / 2, 31, 14, MAROON)
        for text, align in (
            ("State of Qatar\nMinistry of Culture and Sports", Align.L),
            ("دولة قطر\nوزارة الثقافة والرياضة", Align.R),
        ):
            self.set_y(25)
            self.write_text(text, STRONG_FONT, 10.5, MAROON, align=align)
        self.set_y(48)

    def write_text(
        self,
        text: str,
        font_name: FontName,
        font_size: float,
        color: str = TEXT_COLOR,
        *,
        width: float = 0,
        align: Align = Align.C,
    ) -> None:
        """Write wrapped `text` at the cursor and move below it. A `width` of 0 extends to the margin."""
        self.set_font(font_name, size=font_size)
        self.set_text_color(color)
        line_height = font_size * _LINE_HEIGHT_PER_POINT
        # fpdf2 gives one call one base direction, which would reorder an English line after an Arabic one.
        for paragraph in text.splitlines():
            self.multi_cell(width, line_height, paragraph, align=align, new_x=XPos.LEFT, new_y=YPos.NEXT)

    def write_title(self, title_ar: str, title_en: str, number: str) -> None:
        self.write_text(title_ar, ARABIC_HEADING_FONT, 24, MAROON)
        self.write_text(title_en, ENGLISH_HEADING_FONT, 17, MAROON)
        self.write_text(number, STRONG_FONT, 12, SECONDARY_TEXT_COLOR)
        self.ln(4)

    def write_table(self, rows: list[BilingualRow], reserved_height: float) -> None:
        """Spread and centre `rows` between the cursor and the page's last `reserved_height`."""
        spare_height = self.page_break_trigger - reserved_height - self.y
        spare_height -= sum(self._measure_value_height(row.value) for row in rows)
        padding = max(_MIN_ROW_PADDING, min(_MAX_ROW_PADDING, spare_height / (2 * len(rows) + 2)))
        margin = max(0.0, spare_height / 2 - padding * len(rows))
        self.ln(margin)
        self.draw_rule()
        for row in rows:
            self._write_row(row, padding)
        self.ln(margin)

    def _write_row(self, row: BilingualRow, padding: float) -> None:
        """Write the English label, the value and the Arabic label side by side, above a rule."""
        self.reserve_height(self._measure_value_height(row.value) + 2 * padding)
        top = bottom = self.y + padding
        for text, offset, align in (
            (row.label_en, 0, Align.L),
            (row.label_ar, self.epw - _LABEL_WIDTH, Align.R),
        ):
            self.set_xy(MARGIN + offset, top)
            self.write_text(text, BODY_FONT, 8.5, SECONDARY_TEXT_COLOR, width=_LABEL_WIDTH, align=align)
            bottom = max(bottom, self.y)
        self.set_xy(MARGIN + _LABEL_WIDTH, top)
        self.write_text(row.value, STRONG_FONT, _VALUE_FONT_SIZE, width=self.epw - 2 * _LABEL_WIDTH)
        self.set_y(max(bottom, self.y) + padding)
        self.draw_rule()

    def reserve_height(self, height: float) -> None:
        """Start a new page unless `height` fits on this one."""
        if self.will_page_break(height):
            self.add_page()

    def draw_rule(self) -> None:
        with self.local_context(draw_color=RULE_COLOR, line_width=0.2):
            self.line(MARGIN, self.y, self.w - MARGIN, self.y)

    def draw_emblem(self, center_x: float, center_y: float, side: float, color: str) -> None:
        """Draw the logo: two squares, one turned 45 degrees, around a filled circle."""
        with self.local_context(draw_color=color, fill_color=color, line_width=side * 2.2 / 30):
            for angle in (0, 45):
                with self.rotation(angle, center_x, center_y):
                    self.rect(center_x - side / 2, center_y - side / 2, side, side)
            self.circle(center_x, center_y, side * 5.5 / 30, style="F")

    def draw_qr_code(self, content: str, left: float, top: float, side: float) -> None:
        image_uri = segno.make_qr(content, error="m").png_data_uri(scale=10, border=0)
        self.image(image_uri, left, top, side, side)

    def _add_font_file(self, font_name: FontName) -> None:
        """Add the font, without the two steps of subsetting that are slow and do not affect rendering."""
        self.add_font(font_name, fname=FONT_DIRECTORY / f"{font_name}.ttf")
        embedded_font = cast(TTFFont, self.fonts[font_name.lower()]).ttfont
        embedded_font.recalcBBoxes = False
        # HarfBuzz reads these tables from the file. fontTools would parse them, then fpdf2 would drop them.
        for table_tag in ("GDEF", "GPOS", "GSUB"):
            del embedded_font[table_tag]

    def _measure_value_height(self, value: str) -> float:
        self.set_font(STRONG_FONT, size=_VALUE_FONT_SIZE)
        width, line_height = self.epw - 2 * _LABEL_WIDTH, _VALUE_FONT_SIZE * _LINE_HEIGHT_PER_POINT
        height = self.multi_cell(width, line_height, value, dry_run=True, output=MethodReturnValue.HEIGHT)
        return cast(float, height)

    def _draw_frame(self) -> None:
        for inset, color, line_width in ((9, MAROON, 2), (12.5, GOLD, 0.35)):
            with self.local_context(draw_color=color, line_width=line_width):
                self.rect(inset, inset, self.w - 2 * inset, self.h - 2 * inset)
        for center_x in (17.5, self.w - 17.5):
            for center_y in (17.5, self.h - 17.5):
                self.draw_emblem(center_x, center_y, 4, GOLD)
