from dev.seed.illustrations.canvas import (
    CREAM,
    CRIMSON,
    GREEN,
    MAROON,
    NAVY,
    OCHRE,
    ROSE,
    SAND,
    SEA,
    SKY,
    TEAL,
    WINE,
    Canvas,
    get_arc_points,
    get_curve_points,
    get_polar_point,
)


def draw_arcade(canvas: Canvas) -> None:
    canvas.fill_below(SAND)
    canvas.draw_circle(CREAM, 116, 29, 15)
    canvas.fill_below(MAROON, 38)
    for index in range(5):
        canvas.draw_arch(CREAM if index == 2 else WINE, 18 + 31 * index, 47, 10, 90)


def draw_bookshelf(canvas: Canvas) -> None:
    canvas.fill_below(CREAM)
    canvas.draw_circle(SAND, 80, 52, 44)
    x = 22
    books = (
        (11, 40, TEAL),
        (14, 50, MAROON),
        (9, 36, SEA),
        (13, 46, WINE),
        (10, 54, GREEN),
        (15, 42, CRIMSON),
        (11, 48, NAVY),
    )
    for width, height, color in books:
        canvas.draw_box(color, x, 72 - height, width, height, 1)
        for y in (77 - height, 80 - height, 65):
            canvas.draw_box(CREAM, x + 2, y, width - 4, 1)
        x += width + 1
    canvas.draw_polygon(ROSE, (112, 34), (122, 30), (139, 68), (129, 72))
    canvas.fill_below(MAROON, 72)
    canvas.fill_below(WINE, 77)


def draw_microphone(canvas: Canvas) -> None:
    canvas.fill_below(NAVY)
    for index, height in enumerate((26, 44, 18, 34, 52, 22, 12, 6)):
        for side in (-1, 1):
            x = 78.5 + side * (27 + index * 6.5)
            canvas.draw_box(SKY if index % 2 else SEA, x, 44 - height / 2, 3, height, 1.5)
    canvas.draw_box(SAND, 70, 18, 20, 36, 10)
    for y in (28, 33, 38):
        canvas.draw_line(OCHRE, 1.5, (74, y), (86, y))
    canvas.draw_line(CREAM, 2.4, (95, 39), *get_arc_points(80, 44, 15, 0, 180), (65, 39))
    canvas.draw_line(CREAM, 2.4, (80, 59), (80, 71), (70, 71), (90, 71))


def draw_palette(canvas: Canvas) -> None:
    canvas.fill_below(MAROON)
    canvas.draw_wave(WINE, 66, 9, 150, 40)
    canvas.draw_ellipse(CREAM, 72, 44, 40, 29)
    canvas.draw_ellipse(MAROON, 92, 52, 6.5, 5)
    for x, y, color in (
        (46, 50, TEAL),
        (48, 35, SKY),
        (63, 26, GREEN),
        (80, 25, SAND),
        (96, 33, ROSE),
        (62, 60, CRIMSON),
    ):
        canvas.draw_circle(color, x, y, 5.5)
    canvas.draw_line(SAND, 3.2, (118, 74), (128, 36))
    canvas.draw_polygon(
        SKY,
        *get_curve_points((128, 37), (119, 28), (134, 15)),
        *get_curve_points((134, 15), (137, 35), (128, 37)),
    )


def draw_fort(canvas: Canvas) -> None:
    canvas.fill_below(SKY)
    canvas.draw_circle(CREAM, 24, 25, 10)
    canvas.draw_box(SAND, 48, 44, 66, 34)
    for x in range(54, 108, 6):
        canvas.draw_polygon(SAND, (x, 44.2), (x + 3, 39), (x + 6, 44.2))
    for x in (38, 106):
        canvas.draw_polygon(OCHRE, (x, 28), (x + 18, 28), (x + 21, 78), (x - 3, 78))
        for offset in (0, 6, 12):
            canvas.draw_polygon(OCHRE, (x + offset, 28.2), (x + offset + 3, 22), (x + offset + 6, 28.2))
        canvas.draw_arch(WINE, x + 9, 35, 2, 43)
    canvas.draw_arch(MAROON, 81, 51, 7, 78)
    canvas.draw_wave(CREAM, 74, 2, 120, 200)


def draw_film_reel(canvas: Canvas) -> None:
    canvas.fill_below(TEAL)
    canvas.draw_box(NAVY, 48, 28, 112, 34)
    for x in range(76, 160, 6):
        for y in (30.5, 57):
            canvas.draw_box(CREAM, x, y, 3, 2.5, 0.5)
    for index, color in enumerate((SAND, ROSE, SKY)):
        canvas.draw_box(color, 82 + index * 27, 36, 24, 18, 1)
        canvas.draw_star(MAROON, 94 + index * 27, 45, 3 + index * 1.5)
    canvas.draw_circle(CREAM, 48, 45, 29)
    canvas.draw_circle(MAROON, 48, 45, 3.5)
    for degrees in range(0, 360, 60):
        canvas.draw_circle(TEAL, *get_polar_point(48, 45, 17, degrees), 6.5)


def draw_licence(canvas: Canvas) -> None:
    canvas.fill_below(WINE)
    for radius, color in ((74, MAROON), (52, CRIMSON)):
        canvas.draw_star(color, 80, 45, radius)
    canvas.draw_box(NAVY, 62, 13, 36, 64, 5)
    canvas.draw_box(CREAM, 64.5, 15.5, 31, 59, 3)
    canvas.draw_star(MAROON, 80, 31, 9)
    canvas.draw_circle(CREAM, 80, 31, 3)
    for y, width in ((47, 20), (53, 20), (59, 12)):
        canvas.draw_box(SAND, 70, y, width, 2.4, 1.2)
    canvas.draw_circle(GREEN, 98, 63, 11)
    canvas.draw_line(CREAM, 2.4, (93, 63), (97, 67), (103.5, 59))


def draw_open_book(canvas: Canvas) -> None:
    canvas.draw_night_sky(TEAL)
    canvas.draw_box(MAROON, 32, 40, 96, 36, 2)
    for side in (-1, 1):
        edge, middle = 80 + 44 * side, 80 + 18 * side
        top, bottom = (
            get_curve_points((80, 40), (middle, 28), (edge, 34)),
            get_curve_points((edge, 70), (middle, 64), (80, 74)),
        )
        canvas.draw_polygon(CREAM if side < 0 else SAND, *top, *bottom)
        for y in (47, 54, 61):
            canvas.draw_line(
                OCHRE, 1, *get_curve_points((80 + 7 * side, y), (middle, y - 7), (80 + 37 * side, y - 4))
            )
    canvas.draw_star(ROSE, 80, 21, 8)


def draw_dhow(canvas: Canvas) -> None:
    canvas.fill_below(SAND)
    canvas.draw_circle(CRIMSON, 38, 48, 20)
    canvas.draw_wave(SEA, 61, 1, 26)
    canvas.draw_line(WINE, 1.2, (92, 22), (92, 62))
    canvas.draw_polygon(CREAM, (62, 53), *get_curve_points((112, 11), (102, 36), (116, 55)))
    canvas.draw_line(WINE, 1, (59, 55.5), (114, 9.5))
    canvas.draw_polygon(WINE, *get_curve_points((52, 54), (90, 66), (126, 56)), (118, 72), (72, 72))
    canvas.draw_wave(TEAL, 70, 1.5, 32, 90)
    canvas.draw_wave(NAVY, 80, 1.5, 40)


def draw_oud(canvas: Canvas) -> None:
    canvas.fill_below(WINE)
    for ring_radius in (34, 44, 54, 64):
        canvas.draw_ring(MAROON, 1.5, 58, 45, ring_radius)
    canvas.draw_box(OCHRE, 86, 40.5, 40, 9)
    canvas.draw_polygon(OCHRE, (124, 40.5), (141, 48), (138, 55), (124, 49.5))
    upper, lower = (
        get_curve_points((54, 21), (74, 21), (96, 41)),
        get_curve_points((96, 49), (74, 69), (54, 69)),
    )
    canvas.draw_polygon(SAND, *get_arc_points(54, 45, 24, 90, 270), *upper, *lower)
    for x, y, radius in ((70, 45, 7.5), (55, 32, 3.8), (55, 58, 3.8)):
        canvas.draw_circle(WINE, x, y, radius)
        canvas.draw_star(OCHRE, x, y, radius * 0.8)
    canvas.draw_box(WINE, 40, 38, 3, 14, 1)
    for offset in (-3, -1, 1, 3):
        canvas.draw_line(CREAM, 0.4, (42, 45 + offset * 1.3), (125, 45 + offset))


def draw_stage(canvas: Canvas) -> None:
    canvas.fill_below(NAVY)
    canvas.fill_below(OCHRE, 66)
    canvas.draw_polygon(TEAL, (75, 0), (85, 0), (108, 66), (52, 66))
    canvas.draw_ellipse(CREAM, 80, 71, 30, 4.5)
    canvas.draw_star(SAND, 80, 44, 15)
    canvas.draw_circle(MAROON, 80, 44, 5)
    for edge, side in ((0, 1), (160, -1)):
        for width, color in ((56, MAROON), (42, CRIMSON), (28, MAROON), (14, CRIMSON)):
            fold = get_curve_points(
                (edge + side * width, 0), (edge + side * width, 42), (edge + side * width * 0.35, 58)
            )
            canvas.draw_polygon(color, (edge, 0), *fold, (edge + side * width * 0.55, 90), (edge, 90))
        canvas.draw_line(SAND, 2.4, (edge, 59), (edge + side * 20, 58))
    for x in range(0, 161, 20):
        canvas.draw_ellipse(WINE, x, 2, 12, 10)


def draw_lanterns(canvas: Canvas) -> None:
    canvas.draw_night_sky(NAVY)
    canvas.draw_circle(CREAM, 136, 58, 13)
    canvas.draw_circle(NAVY, 131, 54, 11.5)
    for x, y, color in ((28, 36, SEA), (62, 22, CRIMSON), (96, 40, OCHRE)):
        canvas.draw_line(SAND, 0.6, (x, 0), (x, y))
        canvas.draw_arch(color, x, y - 4, 7, y + 8)
        canvas.draw_polygon(color, (x - 11, y + 8), (x + 11, y + 8), (x + 8, y + 30), (x - 8, y + 30))
        canvas.draw_arch(CREAM, x, y + 11, 4.5, y + 27)
        for rim_y, half_width in ((y + 7, 12), (y + 31, 9)):
            canvas.draw_line(SAND, 2, (x - half_width, rim_y), (x + half_width, rim_y))


def draw_tiles(canvas: Canvas) -> None:
    canvas.fill_below(CREAM)
    for row in range(3):
        for column in range(5):
            x, y = 16 + 32 * column, 13 + 32 * row
            colors = (MAROON, SAND, WINE) if (row + column) % 2 else (TEAL, SKY, NAVY)
            for radius, color in zip((16, 10.5, 5), colors, strict=True):
                canvas.draw_star(color, x, y, radius)
            canvas.draw_star(OCHRE, x + 16, y + 16, 4)
            canvas.draw_star(OCHRE, x - 16, y + 16, 4)


def draw_camera(canvas: Canvas) -> None:
    canvas.fill_below(ROSE)
    canvas.draw_circle(CREAM, 134, 30, 12)
    canvas.draw_wave(CRIMSON, 54, 7, 110, 170)
    canvas.draw_wave(MAROON, 70, 6, 130, 20)
    canvas.draw_box(NAVY, 66, 19, 28, 14, 3)
    canvas.draw_box(SAND, 52, 23, 9, 6, 1)
    canvas.draw_box(NAVY, 46, 26, 68, 44, 5)
    canvas.draw_box(TEAL, 46, 38, 68, 22)
    for radius, color in ((17, CREAM), (14, NAVY), (9.5, SEA), (4, NAVY)):
        canvas.draw_circle(color, 80, 48, radius)
    canvas.draw_circle(CREAM, 84, 44, 2)
    canvas.draw_box(SKY, 101, 30, 8, 4, 1)


ILLUSTRATIONS = {
    "arcade": draw_arcade,
    "bookshelf": draw_bookshelf,
    "microphone": draw_microphone,
    "palette": draw_palette,
    "fort": draw_fort,
    "film_reel": draw_film_reel,
    "licence": draw_licence,
    "open_book": draw_open_book,
    "dhow": draw_dhow,
    "oud": draw_oud,
    "stage": draw_stage,
    "lanterns": draw_lanterns,
    "tiles": draw_tiles,
    "camera": draw_camera,
}
