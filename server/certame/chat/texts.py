"""The sentences that the server writes in a conversation, from one file a language."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from certame.accounts.models import Language

DATA_DIRECTORY = Path(__file__).parent / "data"


def get_text(language: Language, key: str) -> str:
    """Return the Markdown template at `key`, which has the form "section.name"."""
    section, name = key.split(".")
    return str(load_texts(language)[section][name])


@cache
def load_texts(language: Language) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
