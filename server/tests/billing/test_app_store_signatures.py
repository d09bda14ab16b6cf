from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from certame.billing.stores.app_store import RenewalInfo
from certame.billing.stores.app_store_signatures import decode_signed_data
from certame.core.ports.purchases import InvalidPurchaseError
from tests.billing.certificates import create_chain

PAYLOAD = {"autoRenewStatus": 1}


def decode_renewal(jws, trusted_chain):
    return decode_signed_data(RenewalInfo, jws, trusted_chain.root.certificate)


def test_data_signed_by_the_trusted_chain_is_decoded():
    chain = create_chain()
    assert decode_renewal(chain.sign_payload(PAYLOAD), chain).auto_renew_status is True


@pytest.mark.parametrize(
    "defect", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_authority": False}]
)
def test_chain_that_is_not_for_receipts_is_refused(defect):
    chain = create_chain(**defect)
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(chain.sign_payload(PAYLOAD), chain)


@pytest.mark.parametrize("copied_names", [[], ["root"], ["root", "intermediate"]])
def test_chain_from_another_issuer_is_refused(copied_names):
    trusted = create_chain()
    other = replace(create_chain(), **{name: getattr(trusted, name) for name in copied_names})
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(other.sign_payload(PAYLOAD), trusted)


def test_edited_payload_is_refused():
    chain = create_chain()
    header, _, signature = chain.sign_payload(PAYLOAD).split(".")
    _, other_payload, _ = chain.sign_payload({"autoRenewStatus": 0}).split(".")
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(f"{header}.{other_payload}.{signature}", chain)


def test_data_signed_after_the_certificate_expired_is_refused(clock):
    chain = create_chain()
    clock.shift(timedelta(days=366))
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(chain.sign_payload(PAYLOAD), chain)


def test_unsigned_data_is_refused():
    chain = create_chain()
    entries = jwt.get_unverified_header(chain.sign_payload(PAYLOAD))["x5c"]
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(jwt.encode(PAYLOAD, None, "none", headers={"x5c": entries}), chain)


@pytest.mark.parametrize("entries", [None, 3, "abc", [], [1, 2, 3], ["AAAA"] * 3])
def test_malformed_chain_is_refused(entries):
    with pytest.raises(InvalidPurchaseError):
        decode_renewal(jwt.encode(PAYLOAD, None, "none", headers={"x5c": entries}), create_chain())
