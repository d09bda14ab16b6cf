"""GET requests to a portal, with rate limiting and retries."""

import json
import re
from collections.abc import Callable, Collection
from decimal import Decimal
from http import HTTPStatus

import httpx
import structlog
from tenacity import Retrying, retry_if_exception_type, stop_after_attempt, wait_exponential

from certame.core.portal_origin import PortalOrigin
from certame.core.services import Services
from certame.ingestion.errors import PortalRequestError, PortalUnavailableError
from certame.ingestion.rate_limiter import RateLimiter

MAX_ATTEMPT_COUNT = 5
# PNCP can take 50 seconds to answer.
TIMEOUT = httpx.Timeout(60, connect=10)
# The default retry delay of 5 seconds gives a cooldown of 60; PNCP blocks for up to 40.
COOLDOWN_FACTOR = 12
SUPPORT_ID_PATTERN = re.compile(r"support id\D{0,20}([\d-]+)", re.I)

logger = structlog.get_logger()


class PortalClient:
    def __init__(
        self,
        services: Services,
        *,
        api_name: str,
        base_url: str,
        request_interval_seconds: float,
        retry_delay_seconds: float,
        transient_statuses: Collection[int] = (),
        check_request: Callable[[], None] | None = None,
    ) -> None:
        """`check_request` is called before each request, and raises to prevent it."""
        self._check_request = check_request
        self._limiter = RateLimiter(services.session_factory, api_name, request_interval_seconds)
        self._retry_delay_seconds = retry_delay_seconds
        self._transient_statuses = {HTTPStatus.REQUEST_TIMEOUT, *transient_statuses}
        headers = {"Accept": "application/json", "User-Agent": services.settings.portal_user_agent}
        self._base_url = base_url
        self._origin = PortalOrigin(base_url)
        self._client = httpx.Client(headers=headers, timeout=TIMEOUT)

    def fetch_json(self, path: str, **parameters: str | int) -> object:
        """Return the decoded body, or None for status 204. Raise PortalError on any failure."""
        retrying = Retrying(
            retry=retry_if_exception_type(PortalUnavailableError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=wait_exponential(self._retry_delay_seconds),
            reraise=True,
        )
        return retrying(lambda: self._decode_response(self._send_request(path, parameters)))

    def _send_request(self, path: str, parameters: dict[str, str | int]) -> httpx.Response:
        if self._check_request:
            self._check_request()
        self._limiter.acquire_slot()
        url = httpx.URL(self._base_url + path, params=parameters)
        try:
            return self._origin.send_request(self._client, url)
        except httpx.RequestError as error:
            raise PortalUnavailableError(f"GET {error.request.url} failed: {error!r}") from error

    def _decode_response(self, response: httpx.Response) -> object:
        status = response.status_code
        summary = f"GET {response.url} returned {status}"
        if status == HTTPStatus.NO_CONTENT:
            return None
        if status == HTTPStatus.OK:
            try:
                return json.loads(response.content, parse_float=Decimal, strict=False)
            except (ValueError, ArithmeticError, RecursionError):
                raise PortalUnavailableError(f"{summary} with a body that is not JSON") from None
        if status == HTTPStatus.TOO_MANY_REQUESTS:
            self._start_cooldown(response)
            raise PortalUnavailableError(summary)
        message = f"{summary}: {' '.join(response.text[:200].split())}"
        if response.is_server_error or status in self._transient_statuses:
            raise PortalUnavailableError(message)
        raise PortalRequestError(message, status)

    def _start_cooldown(self, response: httpx.Response) -> None:
        cooldown_seconds = self._retry_delay_seconds * COOLDOWN_FACTOR
        if cooldown_seconds:
            self._limiter.start_cooldown(cooldown_seconds)
            support_id = SUPPORT_ID_PATTERN.search(response.text)
            logger.warning(
                "portal_rate_limited",
                api=self._limiter.api_name,
                cooldown_seconds=cooldown_seconds,
                support_id=support_id[1] if support_id else None,
            )
