"""Values as a Brazilian document writes them."""

import re
from datetime import date
from decimal import Decimal

from certame.core.formatting import format_money
from certame.proposals.number_words import spell_integer, spell_money

MONTH_NAMES = (
    *("janeiro", "fevereiro", "março", "abril", "maio", "junho"),
    *("julho", "agosto", "setembro", "outubro", "novembro", "dezembro"),
)


def format_money_with_words(amount: Decimal) -> str:
    return f"{format_money(amount)} ({spell_money(amount)})"


def format_days(day_count: int, *, is_business_days: bool = False) -> str:
    unit = ("dia útil", "dias úteis") if is_business_days else ("dia", "dias")
    return f"{day_count} ({spell_integer(day_count)}) {unit[day_count != 1]}"


def format_long_date(day: date) -> str:
    day_of_month = "1º" if day.day == 1 else day.day
    return f"{day_of_month} de {MONTH_NAMES[day.month - 1]} de {day.year}"


def format_cpf(cpf: str) -> str:
    return f"{cpf[:3]}.{cpf[3:6]}.{cpf[6:9]}-{cpf[9:]}"


def format_phone(phone: str) -> str:
    if phone.startswith("0"):
        return f"{phone[:4]} {phone[4:7]} {phone[7:]}"
    return f"({phone[:2]}) {phone[2:-4]}-{phone[-4:]}"


def format_postal_code(postal_code: str) -> str:
    return f"{postal_code[:5]}-{postal_code[5:]}"


def add_prefix(prefix: str, text: str | None) -> str:
    """Return `text` after `prefix`, or nothing if it is empty."""
    return f"{prefix}{text}" if text else ""


def create_slug(text: str) -> str:
    return "-".join(re.findall(r"[0-9A-Za-z]+", text))
