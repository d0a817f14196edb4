"""Flat illustrations for the demo news items and events."""

from io import BytesIO

from dev.seed.illustrations import culture, sports
from dev.seed.illustrations.canvas import Canvas


def render_illustration(name: str) -> BytesIO:
    canvas = Canvas()
    (culture.ILLUSTRATIONS | sports.ILLUSTRATIONS)[name](canvas)
    return canvas.encode_jpeg()
