"""Requests that the dashboard's tests share. Without a period, each asks for 30 days."""

from tests.board_requests import get_titles


def request_period(client, actor, path="", **period):
    params = period or {"period": "30d"}
    return client.get(f"/dashboard{path}", params=params, headers=actor.headers)


def get_dashboard(client, actor, **period):
    return request_period(client, actor, **period).json()


def list_figure_titles(client, actor, figure, **params):
    response = request_period(client, actor, "/opportunities", figure=figure, **params)
    return sorted(get_titles(response))
