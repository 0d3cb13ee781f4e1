import time


def wait_until(get_result, timeout_seconds=60):
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {timeout_seconds} seconds."
        time.sleep(0.01)
    return result
