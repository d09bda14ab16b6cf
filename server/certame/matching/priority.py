"""Gives the notices that were just stored priority over a process's backlog and rescores.

Python's threads share one core evenly, so two busy jobs would triple the time to a push.
"""

import time
from threading import RLock, local

# The waiting thread can hold a database lock that the recent batch needs.
MAX_WAIT_SECONDS = 5
# A thread then runs for this long, so that a steady stream of notices cannot starve it.
MIN_RUN_SECONDS = 2

RECENT_BATCH_LOCK = RLock()
_thread_state = local()


def wait_for_recent_batch() -> None:
    """Return at once in the thread that holds RECENT_BATCH_LOCK, or if none does."""
    if time.monotonic() < getattr(_thread_state, "next_wait_time", 0):
        return
    if not _wait_for_lock(timeout_seconds=0):
        _wait_for_lock(MAX_WAIT_SECONDS)
        _thread_state.next_wait_time = time.monotonic() + MIN_RUN_SECONDS


def _wait_for_lock(timeout_seconds: float) -> bool:
    if is_acquired := RECENT_BATCH_LOCK.acquire(timeout=timeout_seconds):
        RECENT_BATCH_LOCK.release()
    return is_acquired
