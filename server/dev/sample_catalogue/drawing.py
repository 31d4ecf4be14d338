"""Draws card pictures: a mountain landscape in the card's color, inside a frame with its title."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageFont, ImageOps

TITLE_FONT_PATH = Path(__file__).parents[3] / "assets/fonts/Inter-SemiBold.ttf"

# Pictures are drawn at twice the largest rendition, and downscaling smooths their edges.
CARD_SIZE = (976, 1360)
ART_CROP_SIZE = (1252, 914)
ART_BOX = (84, 190, 892, 750)
TITLE_WIDTH = 760

BORDER_COLOR = "#17171B"
BAR_COLOR = "#F3EEE4"
TEXT_BOX_COLOR = "#EBE4D6"
INK_COLOR = "#1F1B18"
TEXT_LINE_COLOR = "#A8A296"
SUN_COLOR = "#FFF6EA"


@dataclass(frozen=True)
class Palette:
    frame: str
    sky_top: str
    sky_bottom: str
    ridges: tuple[str, str, str]


PALETTES = {
    "W": Palette("#E6DBB8", "#EBB970", "#FBEFCB", ("#E0AE6A", "#A87A48", "#5E4630")),
    "U": Palette("#5B9BCB", "#5AA7DF", "#CDE8F8", ("#58A4DC", "#23609F", "#132C55")),
    "B": Palette("#4A4252", "#4F3E68", "#B39BC4", ("#66507F", "#3A2C50", "#191424")),
    "R": Palette("#D2634A", "#F0763C", "#FDD496", ("#EE733C", "#A32C22", "#42140F")),
    "G": Palette("#58966A", "#7DBB69", "#E3F2C4", ("#72B463", "#2F7545", "#143A28")),
    "multicolor": Palette("#CFAE57", "#C98A8E", "#F8DDB0", ("#B9718D", "#54407F", "#221A3B")),
    "colorless": Palette("#9AA4AE", "#8D9BAA", "#E2E7EC", ("#93A0AD", "#5A6675", "#2A313B")),
}


def select_palette(colors: tuple[str, ...]) -> Palette:
    return PALETTES["multicolor" if len(colors) > 1 else "".join(colors) or "colorless"]


def draw_landscape(size: tuple[int, int], palette: Palette, seed: str) -> Image.Image:
    random = Random(seed)
    width, height = size
    gradient = Image.linear_gradient("L").resize(size)
    image = ImageOps.colorize(gradient, palette.sky_top, palette.sky_bottom, whitepoint=170)
    draw = ImageDraw.Draw(image)
    sun_center = (width * random.uniform(0.2, 0.8), height * random.uniform(0.24, 0.36))
    draw.circle(sun_center, height * random.uniform(0.1, 0.14), SUN_COLOR)
    for ridge_color, base_height in zip(palette.ridges, (0.47, 0.64, 0.82), strict=True):
        segment_count = random.randint(6, 9)
        ridge = [
            (width * index / segment_count, height * (base_height + random.uniform(-0.11, 0.11)))
            for index in range(segment_count + 1)
        ]
        draw.polygon([*ridge, (width, height), (0, height)], ridge_color)
    return image


def draw_card(title: str, palette: Palette, seed: str) -> Image.Image:
    image = Image.new("RGB", CARD_SIZE, BORDER_COLOR)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((40, 40, 936, 1256), 24, palette.frame)
    left, top, right, bottom = ART_BOX
    image.paste(draw_landscape((right - left, bottom - top), palette, seed), (left, top))

    draw.rounded_rectangle((64, 76, 912, 180), 28, BAR_COLOR)
    font = ImageFont.truetype(TITLE_FONT_PATH, 54)
    draw.text((100, 130), truncate_title(title, font), INK_COLOR, font, anchor="lm")

    draw.rounded_rectangle((64, 760, 912, 844), 28, BAR_COLOR)
    draw.rounded_rectangle((100, 792, 420, 812), 10, "#77777A")
    draw.rectangle((left, 856, right, 1228), TEXT_BOX_COLOR)
    for line_top, line_right in ((910, 840), (966, 790), (1022, 550), (1112, 670)):
        draw.rounded_rectangle((120, line_top, line_right, line_top + 18), 9, TEXT_LINE_COLOR)
    draw.rectangle((72, 1282, 220, 1296), TEXT_LINE_COLOR)
    draw.rectangle((72, 1312, 330, 1326), TEXT_LINE_COLOR)
    return image


def truncate_title(title: str, font: ImageFont.FreeTypeFont) -> str:
    while font.getlength(title) > TITLE_WIDTH:
        title = f"{title[:-2].rstrip()}…"
    return title
