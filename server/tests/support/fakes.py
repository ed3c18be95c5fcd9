"""In-process doubles for the clock and the mailer."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 8, 9, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)

    def get_last_code(self):
        return self.messages[-1]["Subject"][:6]
