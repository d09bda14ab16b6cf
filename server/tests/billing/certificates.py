"""A generated certificate chain shaped like the App Store's."""

import base64
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from certame.core.clock import get_now

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


@dataclass(frozen=True)
class Chain:
    leaf: Identity
    intermediate: Identity
    root: Identity

    def sign_payload(self, payload):
        entries = [
            base64.b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        payload = {"signedDate": convert_to_milliseconds(get_now())} | payload
        return jwt.encode(payload, self.leaf.key, "ES256", headers={"x5c": entries})


def convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def create_identity(name, *, issuer=None, is_authority=True, marker_oid=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


def create_chain(
    *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_intermediate_authority=True
):
    root = create_identity("Root")
    intermediate = create_identity(
        "Intermediate",
        issuer=root,
        is_authority=is_intermediate_authority,
        marker_oid=intermediate_oid,
    )
    leaf = create_identity("Leaf", issuer=intermediate, is_authority=False, marker_oid=leaf_oid)
    return Chain(leaf, intermediate, root)
