from io import BytesIO

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from xlsxwriter import Workbook

from certame.attachments import archives
from certame.attachments.archives import list_archive
from certame.attachments.file_types import PDF, detect_file_type
from dev.fakes.attachments import build_zip

PDF_CONTENT = b"%PDF-1.7 edital"
ZIP_CONTENT = build_zip({"a.pdf": PDF_CONTENT, "b.zip": build_zip({"c.pdf": PDF_CONTENT})})


def list_entry_names(content):
    return [entry.name for entry in list_archive(content).entries]


@pytest.mark.parametrize(
    ("content", "extension"),
    [
        (PDF_CONTENT, "pdf"),
        (b"\r\n\r\n" + PDF_CONTENT, "pdf"),
        (ZIP_CONTENT, "zip"),
        (b"Rar!\x1a\x07\x00" + PDF_CONTENT, "rar"),
        (b"texto", None),
        (b"", None),
    ],
    ids=["pdf", "pdf after blank lines", "zip", "rar", "text", "empty"],
)
def test_type_comes_from_the_content(content, extension):
    assert detect_file_type(content).extension == extension


def test_spreadsheet_is_not_a_zip():
    buffer = BytesIO()
    Workbook(buffer).close()

    assert detect_file_type(buffer.getvalue()).extension == "xlsx"


def test_pdfs_of_a_zip_are_found_by_content():
    content = build_zip({"EDITAL": PDF_CONTENT, "planilha.pdf": b"a;b"})

    assert [entry.file_type.extension for entry in list_archive(content).entries] == ["pdf", None]


def test_archive_nested_too_deep_is_reported():
    listing = list_archive(build_zip({"1.zip": build_zip({"2.zip": ZIP_CONTENT})}))

    assert listing.entries[2].name == "1.zip/2.zip/a.pdf"
    assert listing.omissions == {"1.zip/2.zip/b.zip": "over_limit"}


@pytest.mark.parametrize("encoding", ["cp850", "utf-8"])
def test_name_without_the_unicode_flag_keeps_its_accents(encoding):
    encoded_name = "Relação.pdf".encode(encoding)
    ascii_name = "x" * len(encoded_name)
    content = build_zip({ascii_name: PDF_CONTENT}).replace(ascii_name.encode(), encoded_name)

    assert list_entry_names(content) == ["Relação.pdf"]


def test_directories_and_macos_metadata_are_left_out():
    content = build_zip({"docs/": b"", "docs/a.pdf": PDF_CONTENT, "__MACOSX/docs/._a.pdf": b"x"})

    assert list_entry_names(content) == ["docs/a.pdf"]


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected"),
    [
        ("MAX_ENTRY_BYTES", 99, ["first", "last"]),
        ("MAX_TOTAL_BYTES", 110, ["first", "large"]),
        ("MAX_ENTRY_COUNT", 1, ["first"]),
    ],
)
def test_entries_over_a_limit_are_left_out(monkeypatch, limit_name, limit, expected):
    monkeypatch.setattr(archives, limit_name, limit)

    content = build_zip({"first": bytes(10), "large": bytes(100), "last": bytes(10)})

    assert list_entry_names(content) == expected


def test_truncated_archive_has_no_entries():
    assert list_entry_names(ZIP_CONTENT[:40]) == []


@seed(1)
@settings(max_examples=1000, deadline=None, database=None)
@given(st.dictionaries(st.integers(4, len(ZIP_CONTENT) - 1), st.integers(0, 255), max_size=4))
def test_damaged_archive_yields_only_readable_pdfs(bytes_by_index):
    content = bytes(bytes_by_index.get(index, byte) for index, byte in enumerate(ZIP_CONTENT))

    pdf_entries = [entry for entry in list_archive(content).entries if entry.file_type == PDF]

    assert all(entry.read_content() == PDF_CONTENT for entry in pdf_entries)
