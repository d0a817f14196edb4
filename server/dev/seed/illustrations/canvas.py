"""Drawing primitives on a grid of 160 by 90 units, and the palette."""

from collections.abc import Iterable
from io import BytesIO
from math import cos, radians, sin

from PIL import Image, ImageDraw

MAROON = "#8A1538"
WINE = "#4E0B20"
CRIMSON = "#B82449"
ROSE = "#F58BA3"
SAND = "#E3B873"
OCHRE = "#C8904A"
CREAM = "#FBEAC8"
TEAL = "#124F68"
NAVY = "#0B2C3D"
SEA = "#2B85A8"
SKY = "#74CFEF"
GREEN = "#2F8F66"
PINE = "#1F6E4E"

WIDTH = 160
HEIGHT = 90
_SUPERSAMPLING = 3
_PIXELS_PER_UNIT = 7 * _SUPERSAMPLING

Point = tuple[float, float]


def get_polar_point(x: float, y: float, radius: float, degrees: float) -> Point:
    return x + radius * cos(radians(degrees)), y + radius * sin(radians(degrees))


def get_arc_points(x: float, y: float, radius: float, start_degrees: int, end_degrees: int) -> list[Point]:
    return [get_polar_point(x, y, radius, degrees) for degrees in range(start_degrees, end_degrees + 1, 2)]


def get_curve_points(start: Point, control: Point, end: Point) -> list[Point]:
    """Sample a quadratic Bézier curve."""
    return [
        (
            (1 - t) ** 2 * start[0] + 2 * t * (1 - t) * control[0] + t**2 * end[0],
            (1 - t) ** 2 * start[1] + 2 * t * (1 - t) * control[1] + t**2 * end[1],
        )
        for t in (index / 32 for index in range(33))
    ]


def _scale_points(points: Iterable[Point]) -> list[Point]:
    return [(x * _PIXELS_PER_UNIT, y * _PIXELS_PER_UNIT) for x, y in points]


class Canvas:
    def __init__(self) -> None:
        self._image = Image.new("RGB", (WIDTH * _PIXELS_PER_UNIT, HEIGHT * _PIXELS_PER_UNIT))
        self._drawing = ImageDraw.Draw(self._image)

    def fill_below(self, color: str, top: float = 0) -> None:
        self.draw_box(color, 0, top, WIDTH, HEIGHT)

    def draw_box(
        self, color: str, x: float, y: float, width: float, height: float, radius: float = 0
    ) -> None:
        corners = _scale_points([(x, y), (x + width, y + height)])
        self._drawing.rounded_rectangle(corners, radius * _PIXELS_PER_UNIT, fill=color)

    def draw_ellipse(self, color: str, x: float, y: float, x_radius: float, y_radius: float) -> None:
        corners = _scale_points([(x - x_radius, y - y_radius), (x + x_radius, y + y_radius)])
        self._drawing.ellipse(corners, fill=color)

    def draw_circle(self, color: str, x: float, y: float, radius: float) -> None:
        self.draw_ellipse(color, x, y, radius, radius)

    def draw_polygon(self, color: str, *points: Point) -> None:
        self._drawing.polygon(_scale_points(points), fill=color)

    def draw_line(self, color: str, width: float, *points: Point) -> None:
        self._drawing.line(_scale_points(points), color, round(width * _PIXELS_PER_UNIT))
        for x, y in points:
            self.draw_circle(color, x, y, width / 2 - 0.04)

    def draw_ring(self, color: str, width: float, x: float, y: float, radius: float) -> None:
        self.draw_line(color, width, *get_arc_points(x, y, radius, 0, 360))

    def draw_arch(self, color: str, x: float, top: float, half_width: float, bottom: float) -> None:
        shoulder = top + half_width * 1.6
        left = get_curve_points((x - half_width, shoulder), (x - half_width, top + half_width / 2), (x, top))
        right = [(2 * x - left_x, y) for left_x, y in reversed(left)]
        self.draw_polygon(color, (x - half_width, bottom), *left, *right, (x + half_width, bottom))

    def draw_star(self, color: str, x: float, y: float, radius: float) -> None:
        """The logo's star: two squares, one turned by 45 degrees."""
        for offset in (0, 45):
            self.draw_polygon(color, *(get_polar_point(x, y, radius, offset + 90 * n) for n in range(4)))

    def draw_wave(self, color: str, y: float, amplitude: float, period: float, phase: float = 0) -> None:
        crest = [
            (x / 2, y + amplitude * sin(radians(180 * x / period + phase))) for x in range(2 * WIDTH + 1)
        ]
        self.draw_polygon(color, *crest, (WIDTH, HEIGHT), (0, HEIGHT))

    def draw_night_sky(self, color: str) -> None:
        self.fill_below(color)
        for index in range(18):
            self.draw_star(CREAM, (index * 61 + 7) % WIDTH, (index * 23 + 5) % 44, 0.6 + index % 3 * 0.3)

    def encode_jpeg(self) -> BytesIO:
        output = BytesIO()
        self._image.reduce(_SUPERSAMPLING).save(output, "JPEG", quality=97, subsampling="4:4:4")
        return output
