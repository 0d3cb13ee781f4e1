from denkas.notifications.outbox import FIRST_RETRY_DELAY, MAX_ATTEMPT_COUNT, send_pending_pushes
from denkas.senders import DeliveryError
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import send_message, set_price


class FailingPushSender:
    def __init__(self):
        self.attempt_count = 0

    async def send(self, token, title, body, data):
        self.attempt_count += 1
        raise DeliveryError("The push service is unavailable.")


def test_message_push_shows_text_as_typed(server, ada, bora, match):
    bora.register_device()

    get_body(send_message(ada, match, "{name} <b>x</b>"))

    [push] = server.deliver_pushes()
    assert (push.title, push.body) == ("Ada", "{name} <b>x</b>")


def test_price_push_uses_recipient_language(server, ada, bora, match):
    bora.register_device()
    get_body(bora.patch("/me", {"language": "tr"}))

    get_body(set_price(ada, match, 3000))

    assert [push.body for push in server.deliver_pushes()] == ["Yeni bir fiyat girdi."]


def test_push_of_muted_topic_is_not_sent(server, ada, bora, match):
    bora.register_device()
    get_body(bora.patch("/me", {"mutedNotificationTopics": ["messages"]}))

    get_body(send_message(ada, match, "Selam"))

    assert server.deliver_pushes() == []


def test_push_without_sender_is_not_queued(server, ada, bora, match):
    bora.register_device()
    server.replace_runtime(push_sender=None)

    get_body(send_message(ada, match, "Selam"))

    assert server.execute_sql("SELECT id FROM pending_pushes") == []


def test_push_after_log_out_is_not_sent(server, ada, bora, match):
    bora.register_device()
    get_body(send_message(ada, match, "Selam"))

    get_body(bora.log_out())

    assert server.deliver_pushes() == []


def test_register_device_of_another_account_stops_its_pushes(server, ada, bora, cem, match):
    token = bora.register_device()
    get_body(cem.post("/devices", {"token": token, "platform": "android"}))

    get_body(send_message(ada, match, "Selam"))

    assert server.deliver_pushes() == []


def test_register_device_with_rotated_token_replaces_previous_token(server, ada, bora, match):
    bora.register_device()
    new_token = bora.register_device()

    get_body(send_message(ada, match, "Selam"))

    assert [push.token for push in server.deliver_pushes()] == [new_token]


def test_register_device_racing_log_out_is_refused(server, ada):
    _, registration = run_race(
        server, ada.log_out, lambda: ada.post("/devices", {"token": "a", "platform": "ios"})
    )

    assert get_refusal(registration) == (401, "unauthenticated")


def test_failed_push_is_sent_after_retry_delay(server, clock, ada, bora, match):
    bora.register_device()
    working_sender = server.runtime.push_sender
    server.replace_runtime(push_sender=FailingPushSender())
    get_body(send_message(ada, match, "Selam"))
    server.run_job(send_pending_pushes)
    server.replace_runtime(push_sender=working_sender)

    clock.advance(seconds=FIRST_RETRY_DELAY.seconds)

    assert [push.body for push in server.deliver_pushes()] == ["Selam"]


def test_failing_push_is_dropped_after_last_attempt(server, clock, ada, bora, match):
    bora.register_device()
    sender = FailingPushSender()
    server.replace_runtime(push_sender=sender)
    get_body(send_message(ada, match, "Selam"))

    for _ in range(MAX_ATTEMPT_COUNT + 2):
        server.run_job(send_pending_pushes)
        clock.advance(hours=1)

    assert sender.attempt_count == MAX_ATTEMPT_COUNT
