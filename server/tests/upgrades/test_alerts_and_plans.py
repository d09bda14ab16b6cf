from sqlalchemy import select, text

from certame.accounts.models import User
from certame.billing.models import Subscription
from tests.alerts.factories import read_alerts


def get_share_title(session):
    [alert] = [alert for alert in read_alerts(session) if alert.kind == "share"]
    return alert.title


def test_every_alert_keeps_its_text(engine, upgrade_database, session):
    with engine.connect() as connection:
        expected_rows = set(connection.execute(text("SELECT id, title, body FROM alerts")))

    upgrade_database()

    assert {(alert.id, alert.title, alert.body) for alert in read_alerts(session)} == expected_rows


def test_share_alert_loses_the_name_of_a_user_deleted_after_the_upgrade(owner, session):
    session.delete(session.scalar(select(User).filter_by(name="Bruno Lima")))

    assert get_share_title(session).startswith("Um ex-membro compartilhou")


def test_share_alert_loses_the_name_of_a_user_deleted_before_the_upgrade(
    engine, upgrade_database, session
):
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM users WHERE name = 'Bruno Lima'"))

    upgrade_database()

    assert get_share_title(session).startswith("Um ex-membro compartilhou")


def test_subscription_keeps_the_organization_of_its_purchase(engine, upgrade_database, session):
    statement = text("""
        INSERT INTO subscriptions
            (id, store, store_id, buyer_id, org_id, plan, state, expires_at, will_renew, fetched_at)
        SELECT gen_random_uuid(), 'google_play', 'token-1', user_id, org_id, 'professional',
            'active', '2027-02-01', true, '2027-01-01'
        FROM members WHERE role = 'owner' RETURNING org_id
    """)
    with engine.begin() as connection:
        org_id = connection.execute(statement).scalar_one()

    upgrade_database()

    assert session.scalar(select(Subscription.org_ids)) == [org_id]
