from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

import psutil
from PIL import Image

from tests.faults.cluster import route_user
from tests.support.images import encode_image
from tests.support.items import upload_photo

PHOTO_SIZE = (8064, 6048)
# Pillow stores an RGB pixel in 4 bytes.
DECODED_BYTE_COUNT = PHOTO_SIZE[0] * PHOTO_SIZE[1] * 4


def measure_peak_memory(process, futures):
    """Sample the resident bytes of `process` until all `futures` are done."""
    samples = [process.memory_info().rss]
    while wait(futures, timeout=0.01).not_done:
        samples.append(process.memory_info().rss)
    return max(samples)


def test_parallel_48_megapixel_png_uploads_are_decoded_one_at_a_time(cluster, ada):
    api = cluster.start_api()
    uploader, process = route_user(ada, api), psutil.Process(api.process.pid)
    png = encode_image(Image.new("RGB", PHOTO_SIZE), "PNG", compress_level=1)
    # The first upload imports NumPy.
    upload_photo(uploader, uuid4())
    idle_bytes = process.memory_info().rss

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(upload_photo, uploader, uuid4(), png) for _ in range(3)]
        peak_bytes = measure_peak_memory(process, futures)

    assert all(future.result() for future in futures)
    assert peak_bytes - idle_bytes < 1.5 * DECODED_BYTE_COUNT
