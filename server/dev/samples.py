"""Read access to the sample data files and pictures."""

from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

DATA_DIRECTORY = Path(__file__).parent / "sample_data"
PICTURE_PATHS = {path.stem: path for path in (Path(__file__).parent / "pictures").glob("*.jpg")}

DataT = TypeVar("DataT")


def load_sample_data(file_name: str, data_type: type[DataT]) -> DataT:
    """Parse a JSON file in `DATA_DIRECTORY` and validate it as `data_type`."""
    return TypeAdapter(data_type).validate_json((DATA_DIRECTORY / file_name).read_bytes())


def read_picture(picture_name: str) -> bytes:
    return PICTURE_PATHS[picture_name].read_bytes()
