from concurrent.futures import ThreadPoolExecutor
from threading import Event

from certame.matching import priority
from certame.matching.priority import RECENT_BATCH_LOCK, wait_for_recent_batch


def test_other_scoring_continues_after_the_recent_batch():
    events, has_started = [], Event()

    def score_backlog():
        has_started.set()
        wait_for_recent_batch()
        events.append("backlog")

    with ThreadPoolExecutor() as executor, RECENT_BATCH_LOCK:
        executor.submit(score_backlog)
        has_started.wait()
        wait_for_recent_batch()
        events.append("recent")

    assert events == ["recent", "backlog"]


def test_blocked_recent_batch_does_not_stop_other_scoring(monkeypatch):
    monkeypatch.setattr(priority, "MAX_WAIT_SECONDS", 0.01)

    with ThreadPoolExecutor() as executor, RECENT_BATCH_LOCK:
        assert executor.submit(wait_for_recent_batch).exception(timeout=30) is None


def test_thread_that_has_just_waited_does_not_wait_again(monkeypatch):
    monkeypatch.setattr(priority, "MAX_WAIT_SECONDS", 0.01)
    monkeypatch.setattr(priority, "MIN_RUN_SECONDS", 600)

    with ThreadPoolExecutor(max_workers=1) as executor, RECENT_BATCH_LOCK:
        executor.submit(wait_for_recent_batch).result()
        monkeypatch.setattr(priority, "MAX_WAIT_SECONDS", 600)

        assert executor.submit(wait_for_recent_batch).exception(timeout=30) is None
