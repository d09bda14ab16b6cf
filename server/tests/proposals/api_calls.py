from io import BytesIO

from openpyxl import load_workbook
from PIL import Image

from tests.pdf_reading import read_text

PROFILE = {
    "trade_name": "Brilhante",
    "tax_regime": "simples_nacional",
    "street_address": "Rua das Paineiras, 480",
    "district": "Centro",
    "city": "Avaré",
    "uf": "SP",
    "postal_code": "18700-000",
    "phone": "(14) 3000-1234",
    "contact_email": "vendas@example.com",
    "representative_name": "Marina Duarte",
    "representative_role": "Sócia",
    "representative_cpf": "123.456.789-09",
    "bank_name": "Banco do Brasil",
    "bank_branch": "0079-5",
    "bank_account": "12345-6",
}


def edit_profile(client, actor, **fields):
    return client.patch("/organization/profile", json=fields, headers=actor.headers)


def encode_picture(picture, picture_format="PNG", **options):
    output = BytesIO()
    picture.save(output, picture_format, **options)
    return output.getvalue()


def upload_logo(client, actor, content=None, headers=None):
    content = content or encode_picture(Image.new("RGB", (200, 100), "navy"))
    return client.post(
        "/organization/profile/logo",
        files={"file": ("logo.png", content)},
        headers=actor.headers | (headers or {}),
    )


def get_resource(client, actor, card, resource, **params):
    return client.get(f"/opportunities/{card.id}/{resource}", params=params, headers=actor.headers)


def edit_terms(client, actor, card, **fields):
    path = f"/opportunities/{card.id}/proposal/terms"
    return client.patch(path, json=fields, headers=actor.headers)


def list_declarations(client, actor, card):
    declarations = get_resource(client, actor, card, "declarations").json()["declarations"]
    return {entry["kind"]: entry for entry in declarations}


def confirm_declaration(client, actor, card, kind, text=None):
    body = {"text": text or list_declarations(client, actor, card)[kind]["text"]}
    path = f"/opportunities/{card.id}/declarations/{kind}"
    return client.put(path, json=body, headers=actor.headers)


def read_cells(content):
    sheet = load_workbook(BytesIO(content)).active
    return [cell for row in sheet.iter_rows() for cell in row if cell.value is not None]


def read_proposal(client, actor, card, file_format="pdf", **params):
    response = get_resource(client, actor, card, "proposal", format=file_format, **params)
    content = response.raise_for_status().content
    if file_format == "pdf":
        return read_text(content)
    return " ".join(str(cell.value) for cell in read_cells(content))


def prepare_bid_files(client, actor, opportunity_id, document_id):
    """Give a card a priced item, a confirmed declaration and a file in its checklist."""
    path = f"/opportunities/{opportunity_id}"
    declaration = client.get(f"{path}/declarations", headers=actor.headers).json()["declarations"][
        0
    ]
    bodies = {
        "items/1": {"unit_price": "10"},
        f"declarations/{declaration['kind']}": declaration,
        "checklist/lines/federal": {"document_id": document_id},
    }
    for resource, body in bodies.items():
        client.put(f"{path}/{resource}", json=body, headers=actor.headers).raise_for_status()
