from certame.classification.classifier import get_classification_version
from certame.classification.jobs import reclassify_notices
from certame.classification.service import classify_pending_notices
from certame.notices.models import NoticeStatus
from tests.factories import create_organization
from tests.notice_factories import create_notice


def create_classified_notice(session, version, **values):
    return create_notice(
        session,
        object="Aquisição de pneus",
        sectors=["removed_sector"],
        classification_version=version,
        is_match_pending=False,
        **values,
    )


def test_pending_notice_gets_its_sectors_and_codes(session):
    notice = create_notice(session, object="Aquisição de gás de cozinha")

    assert classify_pending_notices(session) == 1

    session.refresh(notice)
    assert notice.sectors == ["cooking_gas"]
    assert (notice.cnae_codes, notice.secondary_cnae_codes) == (["4682600"], ["4784900"])


def test_stored_items_are_used(session):
    notice = create_notice(session, ["Dipirona 500 mg"], object="Material de consumo")

    classify_pending_notices(session)

    session.refresh(notice)
    assert notice.sectors == ["medicines"]


def test_notice_without_a_sector_is_not_classified_again(session):
    create_notice(session, object="Conforme edital")
    classify_pending_notices(session)

    assert classify_pending_notices(session) == 0


def test_second_worker_skips_a_claimed_notice(session, services):
    create_notice(session)
    classify_pending_notices(session)

    with services.session_factory() as other_session:
        assert classify_pending_notices(other_session) == 0


def test_taxonomy_change_reclassifies_live_and_ended_notices(session, services):
    notices = [
        create_classified_notice(session, "0-older"),
        create_classified_notice(session, "9-newer", status=NoticeStatus.CLOSED),
    ]

    reclassify_notices(services)

    session.expire_all()
    assert [notice.sectors for notice in notices] == [["tires"], ["tires"]]


def test_taxonomy_change_requests_a_rescore_instead_of_alerts(session, services):
    organization = create_organization(session)
    notice = create_classified_notice(session, "0-older")

    reclassify_notices(services)

    session.expire_all()
    assert (organization.is_rescore_pending, notice.is_match_pending) == (True, False)


def test_unchanged_taxonomy_requests_no_rescore(session, services):
    organization = create_organization(session)
    create_classified_notice(session, get_classification_version())

    reclassify_notices(services)

    session.expire_all()
    assert not organization.is_rescore_pending
