import json
from contextlib import closing
from http.client import HTTPConnection


def test_client_that_closes_its_connection_receives_the_refusal(http_client, owner):
    # Unlike httpx, this client reads no response once the server has reset the connection.
    connection = HTTPConnection(http_client.base_url.host, http_client.base_url.port)
    headers = {"Connection": "close", "Content-Type": "multipart/form-data; boundary=x"}

    with closing(connection):
        connection.request("POST", "/documents", bytes(25 * 1024 * 1024), owner.headers | headers)
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "payload_too_large")
