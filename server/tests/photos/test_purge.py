from uuid import uuid4

from denkas.photos.service import purge_detached_photos
from denkas.photos.storage import PhotoSize
from tests.support.items import build_form, edit_item, submit_item, upload_photo
from tests.support.responses import get_body, get_refusal
from tests.support.trades import cancel_trade


def purge_after(server, **duration):
    server.clock.advance(**duration)
    server.run_job(purge_detached_photos)


def count_files(server, key):
    return sum(server.runtime.photo_storage.get_path(key, size).exists() for size in PhotoSize)


def test_purge_photos_unsaved_upload_is_deleted_after_one_day(server, ada):
    key = upload_photo(ada, uuid4())

    purge_after(server, hours=24)

    assert count_files(server, key) == 0


def test_purge_photos_recent_upload_is_kept(server, ada):
    key = upload_photo(ada, uuid4())

    purge_after(server, hours=23)

    assert count_files(server, key) == 2


def test_purge_photos_deletes_only_photo_removed_from_item(server, ada):
    item = submit_item(ada, photo_count=2)
    get_body(edit_item(ada, item, photoKeys=item["photoKeys"][:1]))

    purge_after(server, hours=24)

    assert [count_files(server, key) for key in item["photoKeys"]] == [2, 0]


def test_purge_photos_cover_of_match_snapshot_is_kept(server, ada, match):
    get_body(cancel_trade(ada, match))
    item = ada.read(f"/items/{match['own']['item']['id']}")
    get_body(edit_item(ada, item, photoKeys=[upload_photo(ada, item["id"])]))

    purge_after(server, hours=24)

    assert server.http.get(match["own"]["item"]["thumbnailUrl"]).status_code == 200


def test_save_item_purged_photo_is_refused(server, ada):
    item_id = uuid4()
    form = build_form(photoKeys=[upload_photo(ada, item_id)])

    purge_after(server, hours=24)

    assert get_refusal(ada.put(f"/items/{item_id}", form)) == (409, "photo_not_found")
