"""Imports every feature's tables, so that `metadata` describes the whole schema."""

from importlib import import_module
from pathlib import Path

from sqlmodel import SQLModel

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"ninepocket.{models_path.parent.name}.models")

metadata = SQLModel.metadata
