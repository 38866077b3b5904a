import pytest

from counterfoil.config import ConfigurationError
from counterfoil.reading.settings import create_reader


def test_describes_the_provider_without_a_token(client):
    assert client.get("/reader").json == {
        "type": "provider",
        "providerName": "Example AI",
        "retentionDays": 30,
        "inputKinds": ["photo", "voice", "text"],
    }


@pytest.mark.parametrize("variables", [{"READING_TRANSCRIPTION_MODEL": ""}])
def test_omits_voice_without_a_transcription_model(client):
    assert client.get("/reader").json["inputKinds"] == ["photo", "text"]


@pytest.mark.parametrize("reader_variables", [{}])
def test_describes_ocr_without_a_provider(client):
    assert client.get("/reader").json == {
        "type": "ocr",
        "providerName": None,
        "retentionDays": 0,
        "inputKinds": ["photo"],
    }


@pytest.mark.parametrize(
    "name",
    [
        "READING_PROVIDER_URL",
        "READING_PROVIDER_NAME",
        "READING_PROVIDER_RETENTION_DAYS",
        "READING_MODEL",
    ],
)
def test_names_the_missing_provider_variable(reader_variables, name):
    with pytest.raises(ConfigurationError, match=name):
        create_reader({**reader_variables, name: ""})


@pytest.mark.parametrize("url", ["http://provider.invalid/v1", "provider.invalid/v1"])
def test_requires_https_for_a_remote_provider(reader_variables, url):
    with pytest.raises(ConfigurationError, match="https://"):
        create_reader({**reader_variables, "READING_PROVIDER_URL": url})
