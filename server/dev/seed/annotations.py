"""Threads and shares on the sample company's first open notices."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.annotations.schemas import AnnotationRequest
from certame.annotations.service import create_annotation
from certame.core.clock import get_now
from certame.core.services import Services
from certame.notices.models import Notice
from certame.shares.schemas import ShareRequest
from certame.shares.service import share_notice
from dev.fixtures.records import SECTORS
from dev.seed.accounts import SeedAccounts

# The notice's index, the cited page of its first file, and the texts. The analyst and the owner
# write in turn.
THREADS = (
    (0, 5, ["Entrega em 10 dias corridos no almoxarifado central. Cabe na rota de quinta-feira."]),
    (
        0,
        4,
        [
            "Exige amostra de cada item em até 5 dias úteis. Temos tudo em estoque?",
            "Só falta o desinfetante de 5 L. Já pedi ao fabricante, chega na terça.",
        ],
    ),
    (1, 3, ["Pede atestado de capacidade técnica. O do hospital atende ao quantitativo."]),
    (
        1,
        None,
        [
            "Um concorrente impugnou a especificação. Se acolherem, o prazo muda de novo.",
            "Vamos esperar a resposta do pregoeiro antes de fechar os preços.",
            "Combinado. Aviso aqui quando sair.",
        ],
    ),
)


def seed_annotations(services: Services, accounts: SeedAccounts) -> None:
    shares = (
        (
            0,
            accounts.analyst,
            [accounts.owner, accounts.viewer],
            "Temos quase todos os itens. Vamos participar?",
        ),
        (2, accounts.owner, [accounts.analyst], "Você consegue cotar o frete até amanhã?"),
        (3, accounts.analyst, [accounts.owner, accounts.viewer], ""),
    )
    with services.session_factory.begin() as session:
        for notice_index, page, bodies in THREADS:
            _add_thread(session, accounts, _get_notice(session, notice_index), page, bodies)
        for notice_index, sender, recipients, message in shares:
            request = ShareRequest(to_users=[user.id for user in recipients], message=message)
            notice_id = _get_notice(session, notice_index).id
            share_notice(session, accounts.company.id, sender.id, notice_id, request)


def _get_notice(session: Session, index: int) -> Notice:
    object_text = SECTORS["cleaning"]["open"][index]
    return session.scalars(
        select(Notice)
        .where(Notice.object == object_text)
        .order_by(Notice.published_at.desc())
        .limit(1)
    ).one()


def _add_thread(
    session: Session, accounts: SeedAccounts, notice: Notice, page: int | None, bodies: list[str]
) -> None:
    values = {"attachment_id": notice.attachments[0]["id"], "page": page} if page else {}
    for index, body in enumerate(bodies):
        author = (accounts.analyst, accounts.owner)[index % 2]
        request = AnnotationRequest(body=body, **values)
        annotation = create_annotation(session, accounts.company.id, author.id, notice.id, request)
        annotation.created_at = get_now() - timedelta(hours=2 * (len(bodies) - index))
        values = {"parent_id": annotation.id}
