from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that moves only when a test moves it. It starts at 14:05 in Orlando."""

    def __init__(self):
        self._now = datetime(2027, 1, 12, 19, 5, tzinfo=UTC)

    def now(self):
        return self._now

    def set(self, timestamp):
        self._now = timestamp.astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)
