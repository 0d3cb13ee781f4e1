from uuid import uuid4

import pytest

from denkas.photos.storage import PhotoStorage
from tests.support.items import create_jpeg, submit_item
from tests.support.responses import get_refusal


@pytest.fixture
def obstructing_file(server, tmp_path):
    """A file at the path of the photo directory, which makes every write fail."""
    path = tmp_path / "photos"
    path.touch()
    server.replace_runtime(photo_storage=PhotoStorage(path))
    return path


def try_upload(user):
    return user.post(f"/items/{uuid4()}/photos", files={"files": create_jpeg()})


def test_upload_with_failing_storage_is_refused_and_stores_no_row(server, ada, obstructing_file):
    assert get_refusal(try_upload(ada)) == (503, "photo_storage_unavailable")
    assert server.execute_sql("SELECT key FROM photos") == []


def test_upload_after_storage_recovers_succeeds(ada, obstructing_file):
    try_upload(ada)
    obstructing_file.unlink()

    assert submit_item(ada)["state"] == "pending_review"
