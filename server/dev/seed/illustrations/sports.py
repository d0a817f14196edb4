from dev.seed.illustrations.canvas import (
    CREAM,
    CRIMSON,
    GREEN,
    MAROON,
    NAVY,
    OCHRE,
    PINE,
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


def draw_track(canvas: Canvas) -> None:
    canvas.fill_below(TEAL)
    for lane_radius in range(38, 100, 11):
        canvas.draw_ring(SKY, 0.9, 62, 90, lane_radius)
    canvas.draw_circle(GREEN, 62, 90, 27)
    for radius, degrees, color in (
        (43.5, 250, CREAM),
        (54.5, 290, ROSE),
        (65.5, 318, SAND),
        (76.5, 300, CREAM),
    ):
        canvas.draw_line(SEA, 3, *get_arc_points(62, 90, radius, degrees - 18, degrees))
        canvas.draw_circle(color, *get_polar_point(62, 90, radius, degrees), 3.8)


def draw_pitch(canvas: Canvas) -> None:
    canvas.fill_below(GREEN)
    for x in range(0, 160, 40):
        canvas.draw_box(PINE, x, 0, 20, 90)
    canvas.draw_line(CREAM, 0.9, (80, 0), (80, 90))
    canvas.draw_ring(CREAM, 0.9, 80, 45, 29)
    for edge, inner in ((0, 22), (160, 138)):
        canvas.draw_line(CREAM, 0.9, (edge, 20), (inner, 20), (inner, 70), (edge, 70))
    canvas.draw_circle(CREAM, 80, 45, 20)
    angles = range(-90, 270, 72)
    canvas.draw_polygon(NAVY, *(get_polar_point(80, 45, 7.5, degrees) for degrees in angles))
    for degrees in angles:
        tip = get_polar_point(80, 45, 14, degrees)
        canvas.draw_line(NAVY, 0.8, (80, 45), tip)
        canvas.draw_polygon(NAVY, tip, *get_arc_points(80, 45, 20, degrees - 18, degrees + 18))


def draw_trophy(canvas: Canvas) -> None:
    canvas.fill_below(MAROON)
    for degrees in range(0, 360, 30):
        canvas.draw_polygon(WINE, (80, 42), *get_arc_points(80, 42, 120, degrees, degrees + 14))
    for x in (62, 98):
        canvas.draw_ring(OCHRE, 2.6, x, 31, 8)
    canvas.draw_box(OCHRE, 77, 48, 6, 17)
    canvas.draw_polygon(SAND, (63, 18), (97, 18), *get_arc_points(80, 35, 17, 0, 180))
    canvas.draw_star(CREAM, 80, 33, 8)
    canvas.draw_box(SAND, 70, 61, 20, 5, 1.5)
    canvas.draw_box(CREAM, 64, 65, 32, 8, 1.5)


def draw_pool(canvas: Canvas) -> None:
    canvas.fill_below(SKY)
    canvas.draw_wave(SEA, 30, 1.5, 30)
    canvas.draw_circle(SAND, 96, 46, 8)
    canvas.draw_polygon(MAROON, *get_arc_points(96, 46, 8.2, 150, 340))
    canvas.draw_line(SAND, 6, (48, 60), (80, 52), (68, 34), (90, 23))
    canvas.draw_wave(TEAL, 55, 2, 32, 60)
    for index in range(33):
        canvas.draw_circle(CREAM if index // 3 % 2 else CRIMSON, index * 5, 71, 2.6)
    for x, y in ((112, 48), (116, 43), (42, 47), (36, 43), (34, 50)):
        canvas.draw_circle(CREAM, x, y, 1.3)


def draw_skyline(canvas: Canvas) -> None:
    canvas.fill_below(CREAM)
    canvas.draw_circle(SAND, 122, 32, 18)
    for x, top, color in ((10, 40, SEA), (44, 32, SEA), (80, 36, ROSE), (112, 44, SEA), (142, 36, ROSE)):
        canvas.draw_box(color, x, top, 13, 40)
    canvas.draw_polygon(TEAL, (24, 66), (33, 20), (42, 66))
    canvas.draw_arch(MAROON, 68, 19, 8, 66)
    canvas.draw_line(MAROON, 0.8, (68, 12), (68, 20))
    canvas.draw_polygon(
        NAVY,
        *get_curve_points((94, 24), (101, 45), (94, 66)),
        *get_curve_points((111, 66), (104, 45), (111, 24)),
    )
    canvas.draw_arch(TEAL, 133, 42, 6, 66)
    canvas.fill_below(WINE, 64)
    for x in range(4, 160, 16):
        canvas.draw_line(CREAM, 1, (x, 69), (x + 8, 69))
    canvas.fill_below(TEAL, 74)
    canvas.draw_wave(NAVY, 83, 1.2, 26)


def draw_bicycle(canvas: Canvas) -> None:
    canvas.fill_below(SKY)
    canvas.draw_circle(CREAM, 134, 26, 12)
    canvas.draw_wave(SAND, 54, 7, 140, 180)
    canvas.fill_below(OCHRE, 73)
    for x in (54, 106):
        for degrees in range(0, 360, 30):
            canvas.draw_line(CREAM, 0.4, (x, 56), get_polar_point(x, 56, 16, degrees))
        canvas.draw_ring(NAVY, 2.4, x, 56, 16)
    canvas.draw_line(MAROON, 2.4, (77, 56), (54, 56), (69, 33), (98, 33), (77, 56), (67, 27))
    canvas.draw_line(MAROON, 2.4, (106, 56), (95, 24))
    canvas.draw_line(NAVY, 2.2, (95, 24), *get_arc_points(103, 28, 4, -90, 90))
    canvas.draw_line(NAVY, 3, (62, 26), (72, 26))
    canvas.draw_circle(NAVY, 77, 56, 3.5)


def draw_target(canvas: Canvas) -> None:
    canvas.fill_below(SAND)
    canvas.draw_wave(GREEN, 68, 4, 150, 200)
    canvas.draw_line(WINE, 2.5, (80, 90), (98, 40), (116, 90))
    for radius, color in ((29, CREAM), (23, TEAL), (17, SKY), (11, CRIMSON), (5, SAND)):
        canvas.draw_circle(color, 98, 43, radius)
    for x in (32, 37, 42):
        y = 43 - (98 - x) * 0.2
        canvas.draw_line(MAROON, 2, (x - 4, y - 5.5), (x, y), (x - 6, y + 3.5))
    canvas.draw_line(WINE, 1.4, (32, 29.8), (98, 43))


def draw_chess(canvas: Canvas) -> None:
    canvas.fill_below(TEAL)
    canvas.draw_circle(SEA, 80, 50, 38)
    for row in range(2):
        for column in range(10):
            canvas.draw_box(SAND if (row + column) % 2 else WINE, column * 16, 72 + row * 9, 16, 9)
    for x, top, color in ((40, 42, ROSE), (80, 29, CREAM), (120, 42, NAVY)):
        canvas.draw_polygon(
            color,
            *get_curve_points((x - 3, top), (x - 3, 60), (x - 9, 68)),
            *get_curve_points((x + 9, 68), (x + 3, 60), (x + 3, top)),
        )
        canvas.draw_box(color, x - 12, 67, 24, 5, 2)
        canvas.draw_box(color, x - 7, top + 5, 14, 2.6, 1.3)
        canvas.draw_circle(color, x, top, 6)
    canvas.draw_polygon(CREAM, (75, 33), (69, 18), (76, 23), (80, 15), (84, 23), (91, 18), (85, 33))


ILLUSTRATIONS = {
    "track": draw_track,
    "pitch": draw_pitch,
    "trophy": draw_trophy,
    "pool": draw_pool,
    "skyline": draw_skyline,
    "bicycle": draw_bicycle,
    "target": draw_target,
    "chess": draw_chess,
}
