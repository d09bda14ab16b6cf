"""Gives the notices that were just stored priority over a process's backlog and rescores.

Python's threads share one core evenly, so two busy jobs would triple the time to a push.
"""

from threading import RLock

# The waiting thread can hold a database lock that the recent batch needs.
MAX_WAIT_SECONDS = 5

RECENT_BATCH_LOCK = RLock()


def wait_for_recent_batch() -> None:
    """Return at once in the thread that holds RECENT_BATCH_LOCK, or if none does."""
    if RECENT_BATCH_LOCK.acquire(timeout=MAX_WAIT_SECONDS):
        RECENT_BATCH_LOCK.release()
