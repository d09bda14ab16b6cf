"""RAR and 7z archives have the limits of a ZIP, and no format loses an entry silently."""

import pytest

from certame.attachments import archives
from certame.attachments.archives import list_archive
from certame.core.programs import Program
from dev.fakes.attachments import build_zip
from tests.attachments.builders import build_7z, build_rar
from tests.programs import requires_program

BSDTAR_BUILDERS = [
    pytest.param(build_archive, marks=requires_program(Program.BSDTAR))
    for build_archive in (build_rar, build_7z)
]
CONTENTS = {"first": b"a" * 10, "large": b"b" * 100_000, "last": b"c" * 10}


def read_entries(listing):
    return {entry.name: entry.read_content() for entry in listing.entries}


@pytest.mark.parametrize("build_archive", BSDTAR_BUILDERS)
def test_every_entry_is_read(build_archive):
    listing = list_archive(build_archive(CONTENTS))

    assert (read_entries(listing), listing.omissions) == (CONTENTS, {})


@requires_program(Program.BSDTAR)
def test_name_in_a_nested_7z_keeps_its_accents():
    content = build_zip({"anexos.7z": build_7z({"Relação.pdf": b"%PDF-1.7"})})

    assert list_archive(content).entries[1].name == "anexos.7z/Relação.pdf"


@pytest.mark.parametrize("build_archive", [build_zip, *BSDTAR_BUILDERS])
@pytest.mark.parametrize(
    ("limit_name", "limit"),
    [("MAX_ENTRY_BYTES", 50_000), ("MAX_TOTAL_BYTES", 50_000), ("MAX_ENTRY_COUNT", 1)],
)
def test_entry_over_a_limit_is_reported(monkeypatch, build_archive, limit_name, limit):
    monkeypatch.setattr(archives, limit_name, limit)

    listing = list_archive(build_archive(CONTENTS))

    assert "first" in read_entries(listing)
    assert "large" not in read_entries(listing)
    assert list(listing.omissions.values()) == ["over_limit"]


@pytest.mark.parametrize("build_archive", [build_zip, *BSDTAR_BUILDERS])
def test_truncated_archive_is_reported(build_archive):
    content = build_archive(CONTENTS)

    assert list_archive(content[: len(content) // 2]).omissions == {None: "damaged"}


def test_entries_with_one_name_get_unique_paths():
    content = build_zip({"a.txt": b"1", "b.txt": b"2"}).replace(b"b.txt", b"a.txt")

    assert read_entries(list_archive(content)) == {"a.txt": b"1", "1/a.txt": b"2"}
