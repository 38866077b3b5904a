import pytest

from counterfoil.config import ConfigurationError
from tests.assertions import assert_error


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APP_STORE_APP_ID", ""),
        ("APP_STORE_APP_ID", "id123"),
        ("APP_STORE_KEY_FILE", __file__),
        ("APP_STORE_ROOT_CERTIFICATE_FILE", "missing.cer"),
        ("APP_STORE_ROOT_CERTIFICATE_FILE", __file__),
        ("GOOGLE_PLAY_KEY_FILE", __file__),
        ("GOOGLE_PLAY_PUSH_AUDIENCE", ""),
        ("GOOGLE_PLAY_PUSH_SENDER", ""),
    ],
)
def test_factory_names_the_invalid_variable_of_a_store(create_test_app, name, value):
    with pytest.raises(ConfigurationError, match=name):
        create_test_app(**{name: value})


class TestWithoutStores:
    @pytest.fixture
    def environment(self, base_environment):
        return base_environment

    @pytest.mark.parametrize("store", ["app_store", "google_play"])
    def test_refuses_a_purchase(self, device, store):
        assert_error(device.post_purchase(store, "token"), 503, "store_not_configured")

    def test_refuses_an_app_store_notification(self, app_store):
        response = app_store.post_body({"signedPayload": "a.b.c"})

        assert_error(response, 503, "store_not_configured")

    def test_refuses_a_google_play_notification(self, google_play):
        assert_error(google_play.post_message({}), 503, "store_not_configured")
