"""Verifies the JWS data that the App Store signs."""

import base64

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from certame.billing.stores.common import ModelT, StoreModel
from certame.core.ports.purchases import InvalidPurchaseError

# Apple's root also signs developers' certificates, which lack these marker extensions.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    InvalidSignature,
    KeyError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedData(StoreModel):
    signed_date: AwareDatetime


def decode_signed_data(model: type[ModelT], jws: str, root: x509.Certificate) -> ModelT:
    """Return the payload of `jws` if its certificate chain leads to `root`."""
    try:
        # The third entry is the sender's copy of the root, which proves nothing.
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(base64.b64decode(entry))
            for entry in jwt.get_unverified_header(jws)["x5c"]
        )
        payload = jwt.decode(jws, _verify_chain(leaf, intermediate, root), algorithms=["ES256"])
        signed_at = SignedData.model_validate(payload).signed_date
        for certificate in (leaf, intermediate, root):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise InvalidPurchaseError(f"A certificate was not valid at {signed_at}.")
        return model.model_validate(payload)
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError(
            f"The data is not a {model.__name__} signed by the App Store: {type(error).__name__}."
        ) from error


def _verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> EllipticCurvePublicKey:
    """Return the signing key of `leaf`, or raise one of VERIFICATION_ERRORS."""
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority.")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic-curve key.")
    return public_key
