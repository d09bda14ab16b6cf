"""Requests and data that the price sheet tests share."""

from decimal import Decimal

from sqlalchemy import update

from certame.notices.models import NoticeItem
from tests.board_requests import post_card
from tests.notice_factories import create_notice

# Description, quantity and estimate.
ITEMS = [
    ("Papel toalha interfolhado, pacote com 1000 folhas", "100", "12.00"),
    ("Detergente neutro 5 litros", "30", "30.00"),
    ("Lixeira plástica com pedal, 50 litros", "7", "60.00"),
]


def create_item_notice(session, items=ITEMS, **values):
    notice = create_notice(session, item_count=len(items), **values)
    session.add_all(
        NoticeItem(
            notice_id=notice.id,
            number=number,
            description=description,
            unit="Unidade",
            quantity=Decimal(quantity),
            unit_value=Decimal(estimate),
        )
        for number, (description, quantity, estimate) in enumerate(items, start=1)
    )
    session.commit()
    return notice


def add_item_card(client, session, actor, items=ITEMS, **notice_values):
    return post_card(client, actor, create_item_notice(session, items, **notice_values).id).json()


def update_item(session, card, number, **values):
    statement = update(NoticeItem).filter_by(notice_id=card["notice_id"], number=number)
    session.execute(statement.values(**values))


def get_sheet(client, actor, card):
    return client.get(f"/opportunities/{card['id']}/sheet", headers=actor.headers).json()


def get_line(client, actor, card, number):
    lines = get_sheet(client, actor, card)["lines"]
    return next(line for line in lines if line["item_number"] == number)


def list_values(sheet, field):
    return [line[field] for line in sheet["lines"]]


def put_line(client, actor, card, number, **values):
    path = f"/opportunities/{card['id']}/items/{number}"
    return client.put(path, json=values, headers=actor.headers)


def delete_line(client, actor, card, number):
    return client.delete(f"/opportunities/{card['id']}/items/{number}", headers=actor.headers)


def post_edit(client, actor, card, **body):
    return client.post(f"/opportunities/{card['id']}/sheet/edits", json=body, headers=actor.headers)


def price_items(client, actor, card, **values):
    """Set the reference's prices, which total 2,100.00."""
    lines = [
        {"item_number": number, "unit_price": price, **values}
        for number, price in enumerate(["10.00", "25.00", "50.00"], start=1)
    ]
    return post_edit(client, actor, card, lines=lines)
