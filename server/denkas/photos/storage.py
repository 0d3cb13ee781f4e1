"""Photo files, in a directory that every API and worker process shares."""

import os
from enum import StrEnum, auto
from pathlib import Path


class PhotoSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


class PhotoStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, key: str, size: PhotoSize) -> Path:
        return self._directory / key[:2] / f"{key}-{size}.jpg"

    def write(self, key: str, size: PhotoSize, content: bytes) -> None:
        path = self.get_path(key, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())

    def delete(self, key: str) -> None:
        for size in PhotoSize:
            self.get_path(key, size).unlink(missing_ok=True)
