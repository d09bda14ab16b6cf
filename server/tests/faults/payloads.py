from datetime import timedelta

from certame.core.clock import BRASILIA_TIMEZONE, get_now
from tests.portal_payloads import build_pncp_notice


def format_local_time(offset):
    return f"{(get_now() + offset).astimezone(BRASILIA_TIMEZONE):%Y-%m-%dT%H:%M:%S}"


def build_open_notices(notice_count):
    """Return PNCP records dated by the real clock, which is the one that a child process reads."""
    published_at = format_local_time(timedelta(hours=-1))
    dates = {
        "dataPublicacaoPncp": published_at,
        "dataAtualizacao": published_at,
        "dataAtualizacaoGlobal": published_at,
        "dataEncerramentoProposta": format_local_time(timedelta(days=30)),
    }
    return [build_pncp_notice(sequence, **dates) for sequence in range(1, notice_count + 1)]


def build_revocation(payload):
    return payload | {
        "situacaoCompraId": 2,
        "dataAtualizacaoGlobal": format_local_time(timedelta(minutes=-1)),
    }
