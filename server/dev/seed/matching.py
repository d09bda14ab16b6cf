from decimal import Decimal

from sqlalchemy import false, select, update

from certame.core.services import Services
from certame.matching.models import Match, MonitoringRule
from certame.matching.service import score_batch
from certame.matching.store import replace_matches
from certame.notices.models import Notice
from certame.notices.service import build_proposal_period_condition
from dev.seed.accounts import SeedAccounts


def seed_matching(services: Services, accounts: SeedAccounts) -> None:
    rules = [
        MonitoringRule(
            org_id=accounts.company.id,
            name="Limpeza e higiene",
            cnae_codes=["4649408", "4789005", "4646002"],
            keywords=[
                "material de limpeza ou produtos de limpeza ou saneantes",
                "higiene",
                "escolas ou creches",
                "álcool em gel",
                "lavanderia",
            ],
            excluded_keywords=["mão de obra"],
            ufs=["SP", "MG", "PR"],
            origin_municipality="3507506",
            radius_km=100,
            min_value=Decimal("5000.00"),
        ),
        MonitoringRule(
            org_id=accounts.company.id,
            name="Papéis e descartáveis",
            cnae_codes=["4646002", "4649408"],
            keywords=["papel toalha", "guardanapo", "lençol de papel", "descartáveis"],
            ufs=["SP", "MG"],
            municipalities=["4115200"],
            is_region_required=True,
        ),
        MonitoringRule(
            org_id=accounts.computer_client.id,
            name="Equipamentos de informática",
            cnae_codes=["4651601", "4751201", "4651602"],
            keywords=["notebook ou computador ou informática", "impressora ou toner"],
            excluded_keywords=["outsourcing"],
        ),
        MonitoringRule(
            org_id=accounts.food_client.id,
            name="Gêneros alimentícios",
            cnae_codes=["4639701", "4634601", "4633801"],
            keywords=["gêneros alimentícios ou cesta básica", "merenda ou alimentação escolar"],
        ),
        MonitoringRule(
            org_id=accounts.construction_client.id,
            name="Obras e reformas",
            cnae_codes=["4120400", "4213800"],
            keywords=["construção ou reforma ou ampliação", "pavimentação"],
            min_value=Decimal("100000.00"),
        ),
        MonitoringRule(
            org_id=accounts.free_company.id,
            name="Papelaria",
            cnae_codes=["4761003", "4647801"],
            keywords=["material de expediente ou material escolar ou papel A4"],
        ),
    ]
    with services.session_factory.begin() as session:
        session.add_all(rules)


def seed_past_matches(services: Services) -> None:
    """Match the closed notices, which the worker skips, and date each match at its publication."""
    with services.session_factory.begin() as session:
        closed_ids = session.scalars(select(Notice.id).where(~build_proposal_period_condition()))
        candidates = score_batch(session, services.ai, closed_ids.all())
        replace_matches(session, candidates, scored_condition=false())
        session.execute(update(Match).values(created_at=Match.published_at))
