"""The keys under which a notice's numbers, codes and link are indexed, and a typed one is sought.

A key ignores masks and leading zeros, so `PE 0089/26` and `89/2026` share one.
"""

import re
from hashlib import blake2b
from itertools import pairwise
from urllib.parse import unquote

from certame.core.cnpj import CNPJ_ROOT_LENGTH, is_valid_cnpj, normalize_cnpj
from certame.notices.models import Notice

DIGITS_PATTERN = re.compile(r"[0-9]+")
YEAR_PATTERN = re.compile(r"20[0-9]{2}")
# A shorter code without its mask is likely another code: 102027 is a UASG, and not 10/2027.
MIN_UNMASKED_DIGIT_COUNT = 8
# Most small municipalities number their units from 1.
MIN_UNIT_CODE_LENGTH = 3
MAX_KEY_LENGTH = 60
# Compras.gov.br shows number 89 as 90089.
COMPRAS_GOV_NUMBER_PATTERN = re.compile(r"9[0-9]{4}")
# Its id of a purchase: the UASG, the modality, the number and the year.
COMPRAS_GOV_ID_PATTERN = re.compile(r"compra=([0-9]{17})\b")
COMPRAS_GOV_PARAMETERS = (("(?:coduasg|uasg)", 6), ("modprp", 2), ("numprp", 9))
COMPRAS_GOV_MODALITY_CODES = {4: "03", 6: "05", 8: "06", 9: "07"}
UASG_LENGTH = 6
URL_DECORATION_PATTERN = re.compile(r"^(https?://)?(www\.)?|[?&]utm_[^&#]*|[/.,;)]+$")


def list_notice_keys(notice: Notice) -> set[str]:
    keys = _list_number_keys(notice.number or "") | list_code_keys(notice.process_number or "")
    if cnpj := notice.agency_cnpj:
        keys |= {_build_unmasked_key(cnpj), _build_unmasked_key(cnpj[:CNPJ_ROOT_LENGTH])}
    if notice.origin_url:
        keys.add(build_link_key(notice.origin_url))
    unit_codes = [notice.unit_code or ""]
    if purchase_id := _find_purchase_id(notice.origin_url or "") or _derive_purchase_id(notice):
        keys.add(_build_unmasked_key(purchase_id))
        unit_codes.append(purchase_id[:UASG_LENGTH])
    for code in unit_codes:
        keys |= {key for key in list_code_keys(code) if len(key) >= MIN_UNIT_CODE_LENGTH}
    return keys - {""}


def list_code_keys(text: str) -> set[str]:
    """Return the keys of one number or code, as typed or as a portal states it."""
    keys = set()
    if is_valid_cnpj(cnpj := normalize_cnpj(text)):
        keys.add(_build_unmasked_key(cnpj))
    if groups := _split_groups(text):
        keys.add("/".join(groups)[:MAX_KEY_LENGTH])
    # PNCP appends its own year, which can be the next one: 57/2026/2027.
    if len(groups) == 3 and all(map(YEAR_PATTERN.fullmatch, groups[1:])):
        keys.add("/".join(groups[:2])[:MAX_KEY_LENGTH])
    digits = "".join(DIGITS_PATTERN.findall(text))
    if len(digits) >= MIN_UNMASKED_DIGIT_COUNT:
        keys.add(_build_unmasked_key(digits))
    return keys - {""}


def build_link_key(url: str) -> str:
    if purchase_id := _find_purchase_id(url):
        return _build_unmasked_key(purchase_id)
    address = URL_DECORATION_PATTERN.sub("", unquote(url).lower())
    return blake2b(address.encode(), digest_size=8).hexdigest()


def _list_number_keys(number: str) -> set[str]:
    """Return the whole number, and each part of it that can be cited: `14/2026-SEINFRA/2026`."""
    groups = _split_groups(number)
    if not groups:
        return set()
    year = groups[-1]
    sequences = {groups[0]} | {group for group, other in pairwise(groups) if other == year}
    sequences |= {
        group[1:].lstrip("0") for group in sequences if COMPRAS_GOV_NUMBER_PATTERN.fullmatch(group)
    }
    return {
        year,
        *list_code_keys(number),
        *list_code_keys(number.removesuffix(f"/{year}")),
        *(sequence[:MAX_KEY_LENGTH] for sequence in sequences),
        *(f"{sequence}/{year}"[:MAX_KEY_LENGTH] for sequence in sequences if sequence),
    }


def _split_groups(text: str) -> list[str]:
    """Return the groups of digits without leading zeros, and a final year once and in full."""
    written_groups = DIGITS_PATTERN.findall(text)
    if len(written_groups) > 1 and re.fullmatch("2[0-9]", written_groups[1]):
        year = f"20{written_groups[1]}"
        if written_groups[2:] in ([], [year]):
            written_groups = [written_groups[0], year]
    groups = [group.lstrip("0") or "0" for group in written_groups]
    if len(groups) > 2 and groups[-1] == groups[-2] and YEAR_PATTERN.fullmatch(groups[-1]):
        groups.pop()
    return groups


def _build_unmasked_key(code: str) -> str:
    return code.lower().lstrip("0")[:MAX_KEY_LENGTH]


def _find_purchase_id(url: str) -> str | None:
    if match := COMPRAS_GOV_ID_PATTERN.search(url):
        return match[1]
    # The links of the older ComprasNet pages have the same parts as separate parameters.
    parts = [
        match[1].zfill(length)
        for name, length in COMPRAS_GOV_PARAMETERS
        if (match := re.search(rf"[?&]{name}=([0-9]+)", url, re.IGNORECASE))
    ]
    return "".join(parts) if len(parts) == len(COMPRAS_GOV_PARAMETERS) else None


def _derive_purchase_id(notice: Notice) -> str | None:
    """Return the id that Compras.gov.br gives to a notice of a UASG that came with no link."""
    modality_code = COMPRAS_GOV_MODALITY_CODES.get(notice.modality_code or 0)
    match = re.fullmatch(r"([0-9]{1,5})/([0-9]{4})", notice.number or "")
    if modality_code and match and re.fullmatch(r"[0-9]{6}", notice.unit_code or ""):
        return f"{notice.unit_code}{modality_code}{match[1].zfill(5)}{match[2]}"
    return None
