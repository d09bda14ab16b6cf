import pytest
from structlog.testing import capture_logs


@pytest.mark.parametrize(
    ("public_url", "headers", "is_reported"),
    [
        pytest.param(
            "https://api.example", {"X-Forwarded-For": "203.0.113.9"}, True, id="untrusted"
        ),
        pytest.param("https://api.example", {}, True, id="no_header"),
        # The server has replaced the connection's address with the forwarded one.
        pytest.param("https://api.example", {"X-Forwarded-For": "testclient"}, False, id="trusted"),
        pytest.param("http://127.0.0.1:8000", {}, False, id="no_proxy"),
    ],
)
def test_proxy_that_hides_its_clients_is_reported(
    client, settings, public_url, headers, is_reported
):
    settings.public_url = public_url

    with capture_logs() as logs:
        body = {"email": "bia@example.com", "password": "uma senha longa"}
        client.post("/auth/sign-in", json=body, headers=headers)

    assert ("clients_share_rate_limit" in [entry["event"] for entry in logs]) is is_reported
