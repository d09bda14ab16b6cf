"""The texts of the report and the spreadsheet, from one file a language."""

import tomllib
from functools import cache
from pathlib import Path

from certame.accounts.models import Language

DATA_DIRECTORY = Path(__file__).parent / "data"

# The texts by section and name.
Texts = dict[str, dict[str, str]]


@cache
def load_texts(language: Language) -> Texts:
    return tomllib.loads((DATA_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
