from concurrent.futures import ThreadPoolExecutor

from structlog.testing import capture_logs

from tests.responses import get_error


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}


def test_json_body_over_one_megabyte_is_refused(client):
    response = client.post("/auth/refresh", json={"refresh_token": "x" * 1024 * 1024})

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_body_without_a_declared_length_is_refused(client):
    response = client.post("/auth/refresh", content=iter([b" " * 1024] * 1025))

    assert response.status_code == 413


def test_response_has_a_request_id(client):
    assert len(client.get("/health").headers["X-Request-Id"]) == 32


def test_request_log_has_the_route_and_not_the_token(client):
    with capture_logs() as logs:
        client.get("/links/magic-link?token=secret-token")

    assert logs[0]["route"] == "/links/{kind}"
    assert "secret-token" not in str(logs)


def test_health_reports_a_portal_that_was_never_read_as_delayed(client):
    [portal] = client.get("/health").json()["portals"]

    assert (portal["portal"], portal["is_delayed"]) == ("pncp", True)


def test_requests_beyond_the_thread_and_connection_pools_all_succeed(concurrent_client, owner):
    def get_status(_):
        return concurrent_client.get("/members", headers=owner.headers).status_code

    with ThreadPoolExecutor(max_workers=120) as executor:
        assert set(executor.map(get_status, range(240))) == {200}
