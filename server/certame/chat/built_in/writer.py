"""Collects the Markdown and the citations of one answer, in the asker's language."""

from datetime import date, datetime
from decimal import Decimal

from certame.accounts.models import Language
from certame.chat.markdown import escape_markdown
from certame.chat.schemas import Citation
from certame.chat.texts import get_text
from certame.core.clock import BRASILIA_TIMEZONE

PORTUGUESE_SEPARATORS = str.maketrans(",.", ".,")


class Markdown(str):
    """Text that is already escaped."""


class AnswerWriter:
    def __init__(self, language: Language) -> None:
        self._language = language
        self._paragraphs: list[str] = []
        self.citations: list[Citation] = []

    @property
    def text(self) -> str:
        return "\n\n".join(self._paragraphs)

    def format_text(self, key: str, **values: object) -> Markdown:
        """Fill the template at `key`. Dates and numbers are localized, and strings are escaped."""
        fields = {name: self._format_value(value) for name, value in values.items()}
        return Markdown(get_text(self._language, key).format(**fields))

    def format_money(self, amount: Decimal) -> str:
        return f"R$ {self._localize_number(f'{amount:,.2f}')}"

    def format_unit_price(self, amount: Decimal) -> str:
        """Keep the fractions of a centavo that bids for cheap units have."""
        if amount >= 1 or amount == round(amount, 2):
            return self.format_money(amount)
        return f"R$ {self._format_value(amount)}"

    def add_text(self, key: str, citation: Citation | None = None, **values: object) -> None:
        self._paragraphs.append(self.format_text(key, **values))
        self.add_citation(citation)

    def add_entry(self, name: str, details: list[Markdown], citation: Citation | None) -> None:
        self._paragraphs.append(f"- **{self._format_value(name)}**: {' · '.join(details)}")
        self.add_citation(citation)

    def add_citation(self, citation: Citation | None) -> None:
        if citation:
            self.citations.append(citation)

    def _format_value(self, value: object) -> str:
        match value:
            case Markdown():
                return value
            case datetime():
                local_time = value.astimezone(BRASILIA_TIMEZONE)
                return f"{local_time:{get_text(self._language, 'formats.instant')}}"
            case date():
                return f"{value:{get_text(self._language, 'formats.date')}}"
            case Decimal():
                return self._localize_number(f"{value.normalize():,f}")
            case _:
                return escape_markdown(str(value))

    def _localize_number(self, text: str) -> str:
        is_portuguese = self._language is Language.PORTUGUESE
        return text.translate(PORTUGUESE_SEPARATORS) if is_portuguese else text
