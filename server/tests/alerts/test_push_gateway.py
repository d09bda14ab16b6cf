"""The adapter against a local HTTP server that answers as Gorush does."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import httpx
import pytest

from certame.alerts.deliveries import RETRY_DELAYS
from certame.alerts.push_gateway import GatewayPushService, create_push_service
from certame.core.ports.push import DevicePlatform, PushMessage


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        body = self.rfile.read(int(self.headers["Content-Length"]))
        notifications = json.loads(body)["notifications"]
        gateway.requests.append((self.path, self.headers["Authorization"], notifications))
        logs = [
            {"notif_id": notification["notif_id"], "type": "failed-push", "error": error}
            for notification in notifications
            if (error := gateway.errors_by_token.get(notification["tokens"][0]))
        ]
        # Gorush counts each token and each `topic` of the platforms that it has enabled.
        count = sum(
            len(notification["tokens"]) + ("topic" in notification)
            for notification in notifications
            if notification["platform"] in gateway.enabled_platforms
        )
        default_reply = (200, json.dumps({"success": "ok", "counts": count, "logs": logs}))
        status_code, text = gateway.replies.pop(0) if gateway.replies else default_reply
        if status_code is not None:
            self.send_response_only(status_code)
            self.end_headers()
            self.wfile.write(text.encode())


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.requests, server.replies, server.errors_by_token = [], [], {}
        server.enabled_platforms = {1, 2}
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def push(gateway):
    return GatewayPushService(f"http://127.0.0.1:{gateway.server_port}", "secret")


def build_message(token="token", platform=DevicePlatform.ANDROID):
    data = {"kind": "deadline"}
    return PushMessage(token, platform, "Prazo em 24 h", "Papel toalha", data, "alert-1")


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        (
            "ios",
            {
                "platform": 1,
                "topic": "br.com.certame",
                "sound": "default",
                "collapse_id": "alert-1",
                "production": True,
            },
        ),
        (
            "android",
            {
                "platform": 2,
                "android": {
                    "priority": "high",
                    "notification": {"channel_id": "alerts", "tag": "alert-1"},
                },
            },
        ),
    ],
)
def test_request_follows_the_gateway_protocol(gateway, push, platform, expected_fields):
    outcomes = push.send([build_message(platform=platform)])

    common_fields = {
        "notif_id": "0",
        "tokens": ["token"],
        "title": "Prazo em 24 h",
        "message": "Papel toalha",
        "data": {"kind": "deadline"},
        "priority": "high",
    }
    assert outcomes == ["accepted"]
    assert gateway.requests == [("/api/push", "Bearer secret", [common_fields | expected_fields])]


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", "invalid_token"),
        ("ExpiredToken", "invalid_token"),
        ("BadDeviceToken", "invalid_token"),
        ("UNREGISTERED", "invalid_token"),
        ("Requested entity was not found.", "invalid_token"),
        ("ExpiredProviderToken", "failed"),
        ("TooManyRequests", "failed"),
        ("QUOTA_EXCEEDED", "failed"),
    ],
)
def test_failure_inside_a_200_affects_only_its_message(gateway, push, error, expected_outcome):
    gateway.errors_by_token["second"] = error

    outcomes = push.send([build_message("first"), build_message("second")])

    assert outcomes == ["accepted", expected_outcome]


@pytest.mark.parametrize(
    "reply",
    [(401, "{}"), (503, ""), (200, "<html>"), (200, "{}"), (None, "")],
    ids=["unauthorized", "unavailable", "not_json", "other_json", "connection_closed"],
)
def test_failed_request_is_retryable(gateway, push, reply):
    gateway.replies.append(reply)

    assert push.send([build_message()]) == ["failed"]


def test_timeout_is_retryable(push, respx_mock):
    respx_mock.post().mock(side_effect=httpx.ReadTimeout)

    assert push.send([build_message()]) == ["failed"]


def test_failure_of_a_later_batch_keeps_the_outcomes_of_earlier_ones(gateway, push):
    gateway.replies += [(200, '{"success": "ok", "logs": null}'), (503, "")]

    outcomes = push.send([build_message()] * 250)

    assert outcomes == ["accepted"] * 100 + ["failed"] * 150


def test_sandbox_setting_selects_the_development_environment(gateway, settings):
    settings.push_gateway_url = f"http://127.0.0.1:{gateway.server_port}"
    settings.push_apns_sandbox = True

    create_push_service(settings).send([build_message(platform=DevicePlatform.IOS)])

    [(_, _, [notification])] = gateway.requests
    assert notification["development"] is True
    assert "production" not in notification


@pytest.mark.parametrize(
    ("enabled_platform", "expected_outcomes"),
    [(1, ["failed", "accepted", "accepted"]), (2, ["accepted", "failed", "failed"])],
    ids=["android_disabled", "ios_disabled"],
)
def test_only_the_pushes_of_a_disabled_platform_fail(
    gateway, push, enabled_platform, expected_outcomes
):
    gateway.enabled_platforms = {enabled_platform}
    platforms = [DevicePlatform.ANDROID, DevicePlatform.IOS, DevicePlatform.IOS]

    outcomes = push.send([build_message(platform=platform) for platform in platforms])

    assert outcomes == expected_outcomes


def test_slow_batch_is_awaited_until_just_before_its_first_retry(push, respx_mock):
    route = respx_mock.post().respond(json={"success": "ok", "counts": 1})

    push.send([build_message()])

    read_timeout = route.calls.last.request.extensions["timeout"]["read"]
    assert 45 < read_timeout < RETRY_DELAYS[0].total_seconds()


def test_timeout_of_one_platform_does_not_stop_the_other(push, respx_mock):
    reply = httpx.Response(200, json={"success": "ok", "counts": 1})
    respx_mock.post().mock(side_effect=[httpx.ReadTimeout, reply])

    outcomes = push.send([build_message(), build_message(platform=DevicePlatform.IOS)])

    assert outcomes == ["accepted", "failed"]
