"""Signs payloads as the App Store does, with a generated certificate chain."""

import base64
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any, NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

ROOT_CERTIFICATE_FILENAME = "root.cer"
CHAIN_FILENAMES = ("leaf.cer", "intermediate.cer", ROOT_CERTIFICATE_FILENAME)
LEAF_KEY_FILENAME = "leaf.p8"
API_KEY_FILENAME = "api.p8"

# Apple's verifier requires these extensions. Their value is an ASN.1 NULL.
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
VALIDITY = timedelta(days=3650)


class CertifiedKey(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


class Signer:
    """Signs with the chain that `generate_key_files` wrote to `key_directory`."""

    def __init__(self, key_directory: Path) -> None:
        self._key = jwt.Key.load((key_directory / LEAF_KEY_FILENAME).read_bytes(), "ES256")
        self._chain = [
            base64.b64encode((key_directory / filename).read_bytes()).decode()
            for filename in CHAIN_FILENAMES
        ]

    def sign_payload(self, payload: dict[str, Any]) -> str:
        """Return the JWS of `payload`, whose `signedDate` defaults to the current time."""
        claims = {"signedDate": get_timestamp(), **payload}
        return jwt.encode(claims, self._key, "ES256", {"x5c": self._chain})


def get_timestamp(days_from_now: float = 0) -> int:
    """Return a time in epoch milliseconds."""
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp() * 1000)


def generate_key_files(key_directory: Path) -> None:
    """Write a certificate chain, its leaf's key and an API key to `key_directory`."""
    root = _issue_certificate("Simulated root")
    intermediate = _issue_certificate("Simulated intermediate", root, INTERMEDIATE_OID)
    leaf = _issue_certificate("Simulated App Store", intermediate, LEAF_OID)
    for filename, item in zip(CHAIN_FILENAMES, (leaf, intermediate, root), strict=True):
        (key_directory / filename).write_bytes(item.certificate.public_bytes(Encoding.DER))
    (key_directory / LEAF_KEY_FILENAME).write_bytes(encode_private_key(leaf.key))
    api_key = ec.generate_private_key(ec.SECP256R1())
    (key_directory / API_KEY_FILENAME).write_bytes(encode_private_key(api_key))


def encode_private_key(key: PrivateKeyTypes) -> bytes:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def _issue_certificate(
    common_name: str, issuer: CertifiedKey | None = None, marker_oid: str | None = None
) -> CertifiedKey:
    """Return a new key with a certificate that passes OpenSSL's strict checks."""
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - VALIDITY)
        .not_valid_after(datetime.now(UTC) + VALIDITY)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return CertifiedKey(key, builder.sign(issuer_key, SHA256()))
