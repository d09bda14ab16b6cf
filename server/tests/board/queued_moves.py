"""Requests of a phone whose moves waited in its queue."""

from datetime import timedelta
from uuid import uuid4

from certame.core.clock import get_now


def build_queued_move(minutes_ago, clock_offset=timedelta(0)):
    sent_at = get_now() + clock_offset
    acted_at = sent_at - timedelta(minutes=minutes_ago)
    return {"id": str(uuid4()), "acted_at": acted_at.isoformat(), "sent_at": sent_at.isoformat()}


def get_conflicts(client, actor):
    params = {"limit": 100}
    return client.get("/move-conflicts", params=params, headers=actor.headers).json()["items"]
