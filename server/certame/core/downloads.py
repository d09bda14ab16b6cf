from urllib.parse import quote


def build_download_headers(file_name: str) -> dict[str, str]:
    """Return the headers of a private file that the client saves as `file_name`."""
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }
