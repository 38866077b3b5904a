"""Selection of the reader from environment variables."""

from urllib.parse import urlsplit

from counterfoil.config import ConfigurationError, Environment, get_integer, require_variable
from counterfoil.reading.ocr.reader import OcrReader
from counterfoil.reading.provider import ProviderReader, ProviderSettings
from counterfoil.reading.reader import Reader

PROVIDER_VARIABLES = (
    "READING_PROVIDER_URL",
    "READING_PROVIDER_KEY",
    "READING_PROVIDER_NAME",
    "READING_PROVIDER_RETENTION_DAYS",
    "READING_MODEL",
    "READING_TRANSCRIPTION_MODEL",
)
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def create_reader(environment: Environment) -> Reader:
    """Return the provider's reader if any of its variables is set, or else the OCR reader.

    Raises:
        ConfigurationError: The provider's variables are incomplete or invalid.
    """
    if not any(environment.get(name) for name in PROVIDER_VARIABLES):
        return OcrReader()
    return ProviderReader(_load_provider_settings(environment))


def _load_provider_settings(environment: Environment) -> ProviderSettings:
    base_url = _get_provider_url(environment)
    # Users consent to this figure, so it has no default.
    require_variable(environment, "READING_PROVIDER_RETENTION_DAYS")
    return ProviderSettings(
        name=require_variable(environment, "READING_PROVIDER_NAME"),
        base_url=base_url,
        model=require_variable(environment, "READING_MODEL"),
        transcription_model=environment.get("READING_TRANSCRIPTION_MODEL") or None,
        retention_days=get_integer(environment, "READING_PROVIDER_RETENTION_DAYS", 0),
        api_key=environment.get("READING_PROVIDER_KEY") or None,
    )


def _get_provider_url(environment: Environment) -> str:
    url = require_variable(environment, "READING_PROVIDER_URL")
    parts = urlsplit(url)
    allowed_schemes = ("https", "http") if parts.hostname in LOOPBACK_HOSTS else ("https",)
    if not parts.hostname or parts.scheme not in allowed_schemes:
        raise ConfigurationError(
            "READING_PROVIDER_URL must be an https:// URL, or an http:// URL on loopback."
        )
    return url
