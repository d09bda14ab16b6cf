"""Restores the case and the accents of text that agencies type in capitals."""

from pathlib import Path

from certame.core.text import STOP_WORDS

SPELLINGS_PATH = Path(__file__).parent / "data" / "spellings.txt"


def format_name(name: str, municipality: str | None = None) -> str:
    return " ".join(w.lower() if w.lower() in STOP_WORDS else w.capitalize() for w in name.split())
