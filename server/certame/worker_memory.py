"""Keeps the worker's resident memory near the size of its live objects."""

import ctypes
import gc
import platform

from certame.core.jobs import Job

# A parameter of glibc's `mallopt`.
M_ARENA_MAX = -8
RELEASE_INTERVAL_SECONDS = 10


def limit_malloc_arenas() -> None:
    """Make the threads share their free memory. By default glibc keeps it in 8 arenas per core."""
    if glibc := _load_glibc():
        glibc.mallopt(M_ARENA_MAX, 1)


def release_memory() -> None:
    """Collect reference cycles, and return the free pages to the operating system.

    An executed statement leaves a cycle that holds its parameters and result. The collector is
    triggered by the number of objects, and these are few but take megabytes.
    """
    gc.collect()
    if glibc := _load_glibc():
        glibc.malloc_trim(0)


def create_release_job() -> Job:
    return Job("release_memory", RELEASE_INTERVAL_SECONDS, release_memory)


def _load_glibc() -> ctypes.CDLL | None:
    return ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None
