from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 3, 1, 9, tzinfo=UTC)


class FakeClock:
    """Advances a microsecond per reading, so that consecutive rows have distinct timestamps."""

    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_future_time(self, **duration):
        return (self.now + timedelta(**duration)).isoformat()
