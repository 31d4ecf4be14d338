"""Serves the sample catalogue's pictures, each drawn once and cached on disk."""

from hashlib import sha256
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.sample_catalogue.drawing import ART_CROP_SIZE, draw_card, draw_landscape, select_palette
from dev.sample_catalogue.feed import DOUBLE_FACED_LAYOUTS, get_sample_records
from ninepocket.errors import ApiError

Rendition = Literal["small", "normal", "art_crop"]

CACHE_DIRECTORY = Path(__file__).parents[3] / ".cache/card-images"
REDUCTION_FACTORS: dict[Rendition, int] = {"small": 4, "normal": 2, "art_crop": 2}

router = APIRouter()


@router.get("/card-images/{card_id}/{face_index}/{rendition}.jpg")
def get_card_image(card_id: UUID, face_index: int, rendition: Rendition) -> FileResponse:
    record = get_sample_records().get(card_id)
    if record is None or not 0 <= face_index < len(record.faces):
        raise ApiError(404, "image_not_found", "The sample catalogue has no such picture.")
    title = record.faces[face_index].name if record.layout in DOUBLE_FACED_LAYOUTS else record.name
    palette = select_palette(record.colors or record.color_identity)
    seed = f"{card_id}/{face_index}"

    cache_key = sha256(repr((title, palette, seed, rendition)).encode()).hexdigest()
    path = CACHE_DIRECTORY / f"{cache_key}.jpg"
    if not path.exists():
        image = (
            draw_landscape(ART_CROP_SIZE, palette, seed)
            if rendition == "art_crop"
            else draw_card(title, palette, seed)
        )
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        # The rename keeps a concurrent request from reading a partial file.
        partial_path = path.with_stem(uuid4().hex)
        image.reduce(REDUCTION_FACTORS[rendition]).save(partial_path, quality=90)
        partial_path.replace(path)
    return FileResponse(path, headers={"Cache-Control": "max-age=86400"})
