"""The main company's details for proposals. Its address, numbers and logo are invented."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from certame.core.services import Services
from certame.pdf.typeface import BOLD_FONT, FONT_DIRECTORY
from certame.proposals.logo import convert_logo
from certame.proposals.models import CompanyProfile, TaxRegime
from dev.seed.accounts import SeedAccounts


def seed_profile(services: Services, accounts: SeedAccounts) -> None:
    profile = CompanyProfile(
        org_id=accounts.company.id,
        trade_name="Alvorada",
        state_registration="000.111.222.333",
        tax_regime=TaxRegime.SIMPLES_NACIONAL,
        street_address="Rua das Paineiras, 480, galpão 2",
        district="Distrito Industrial",
        city="Botucatu",
        uf="SP",
        postal_code="18600000",
        phone="1430000000",
        contact_email="licitacoes@example.com",
        representative_name=accounts.owner.name,
        representative_role="Sócia-administradora",
        representative_cpf="12345678909",
        representative_identity="00.111.222-3 SSP/SP",
        bank_name="Banco do Brasil (001)",
        bank_branch="0000-0",
        bank_account="12345-6",
        logo=convert_logo(draw_logo()),
    )
    with services.session_factory.begin() as session:
        session.add(profile)


def draw_logo() -> BytesIO:
    picture = Image.new("RGBA", (1200, 700))
    canvas = ImageDraw.Draw(picture)
    canvas.pieslice((350, 100, 850, 600), 180, 360, fill="#F2A516")
    canvas.rounded_rectangle((250, 372, 950, 396), radius=12, fill="#0B7A75")
    font = ImageFont.truetype(FONT_DIRECTORY / f"{BOLD_FONT}.ttf", 165)
    canvas.text((600, 410), "alvorada", fill="#0B7A75", font=font, anchor="ma")
    output = BytesIO()
    picture.save(output, "PNG")
    return output
