import pytest


@pytest.fixture
def search(client, viewer):
    """Return a function that sends a search and returns its page."""

    def send_search(q="", **params):
        response = client.get("/notices", params={"q": q, **params}, headers=viewer.headers)
        assert response.status_code == 200, response.text
        return response.json()

    return send_search


@pytest.fixture
def search_ids(search):
    return lambda q="", **params: [item["id"] for item in search(q, **params)["items"]]
