import weakref
from unittest.mock import Mock, patch

import pytest

from certame.worker_memory import limit_malloc_arenas, release_memory


@pytest.mark.parametrize(("libc_name", "expected_calls"), [("glibc", [(-8, 1)]), ("", [])])
def test_malloc_arenas_are_limited_only_with_glibc(libc_name, expected_calls):
    with patch("platform.libc_ver", return_value=(libc_name, "")), patch("ctypes.CDLL") as load:
        limit_malloc_arenas()

    assert [call.args for call in load.return_value.mallopt.call_args_list] == expected_calls


def test_release_frees_a_reference_cycle():
    cursor = Mock()
    cursor.owner = cursor
    reference = weakref.ref(cursor)
    del cursor

    release_memory()

    assert reference() is None
