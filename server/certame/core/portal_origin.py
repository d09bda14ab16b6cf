"""The scheme, host and port to which the requests for one portal's lists and files go."""

import httpx


class PortalOrigin:
    def __init__(self, base_url: str, link_domain: str | None = None) -> None:
        """`link_domain` is the host in the portal's own links, whatever `base_url` is."""
        self._origin = httpx.URL(base_url)
        self._domains = {self._origin.host.removeprefix("www."), link_domain}

    def is_portal_url(self, url: str) -> bool:
        try:
            return httpx.URL(url).host.removeprefix("www.") in self._domains
        except (httpx.InvalidURL, ValueError):
            return False

    def send_request(
        self, client: httpx.Client, url: httpx.URL, *, stream: bool = False
    ) -> httpx.Response:
        """GET the path and query of `url` from this origin.

        A portal's certificate can cover only one of its bare and www hosts. After a mismatch, this
        request and the later ones go to the other, with verification still on.
        """
        origin = self._origin
        try:
            return client.send(_build_request(client, origin, url), stream=stream)
        except httpx.ConnectError as error:
            if "Hostname mismatch" not in str(error):
                raise
        bare_host = origin.host.removeprefix("www.")
        origin = origin.copy_with(
            host=f"www.{bare_host}" if bare_host == origin.host else bare_host
        )
        response = client.send(_build_request(client, origin, url), stream=stream)
        self._origin = origin
        return response


def _build_request(client: httpx.Client, origin: httpx.URL, url: httpx.URL) -> httpx.Request:
    return client.build_request("GET", origin.copy_with(raw_path=url.raw_path))
