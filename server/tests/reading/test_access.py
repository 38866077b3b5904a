from datetime import UTC, datetime, timedelta

import pytest

from counterfoil.billing.models import SubscriptionState
from counterfoil.billing.subscriptions import link_install
from counterfoil.database import db
from counterfoil.reading.quota import reserve_read
from tests.assertions import assert_error
from tests.billing.factories import create_subscription
from tests.factories import build_auth_headers, create_install

with_quota_of_one = pytest.mark.parametrize("variables", [{"READING_DAILY_QUOTA": "1"}])
with_rate_limit_of_one = pytest.mark.parametrize("variables", [{"READING_REQUESTS_PER_HOUR": "1"}])


@pytest.fixture
def linked_install_headers(subscription):
    """The headers of a second install of `subscription`."""
    linked_install = create_install()
    link_install(subscription, linked_install.id)
    db.session.commit()
    return build_auth_headers(linked_install)


def test_requires_an_install_token(client):
    assert_error(
        client.post("/read", data="5 tea", content_type="text/plain"), 401, "token_missing"
    )


def test_refuses_a_free_install_without_calling_the_provider(post_read, provider):
    assert_error(post_read(), 403, "subscription_required")
    assert provider.requests == []


@pytest.mark.parametrize("state", [SubscriptionState.ON_HOLD, SubscriptionState.EXPIRED])
def test_refuses_a_lapsed_subscription(post_read, install, state):
    create_subscription(install, state=state)

    assert_error(post_read(), 403, "subscription_required")


def test_reads_during_a_trial(post_read, install):
    create_subscription(install, is_trial=True)

    assert post_read().status_code == 200


def test_reads_during_a_grace_period(post_read, install):
    grace_until = datetime.now(UTC) + timedelta(days=3)
    create_subscription(install, state=SubscriptionState.GRACE, grace_until=grace_until)

    assert post_read().status_code == 200


@with_quota_of_one
def test_refuses_a_read_above_the_quota(post_read, subscription):
    post_read()

    assert_error(post_read(), 429, "quota_exceeded")


@with_quota_of_one
def test_read_in_progress_counts_against_the_quota(post_read, subscription):
    with reserve_read(subscription.id):
        assert_error(post_read(), 429, "quota_exceeded")


@with_quota_of_one
def test_failed_read_does_not_count_against_the_quota(post_read, subscription, provider):
    provider.set_response({}, status=500)
    post_read()

    assert_error(post_read(), 503, "reader_unavailable")


@with_quota_of_one
def test_each_subscription_has_its_own_quota(post_read, subscription):
    other_install = create_install()
    create_subscription(other_install)
    post_read()

    assert post_read(headers=build_auth_headers(other_install)).status_code == 200


@with_quota_of_one
def test_installs_of_a_subscription_share_its_quota(post_read, linked_install_headers):
    post_read()

    assert_error(post_read(headers=linked_install_headers), 429, "quota_exceeded")


@with_rate_limit_of_one
def test_installs_of_a_subscription_share_its_rate_limit(post_read, linked_install_headers):
    post_read()

    assert_error(post_read(headers=linked_install_headers), 429, "rate_limited")


@with_rate_limit_of_one
def test_failed_read_counts_against_the_rate_limit(post_read, subscription):
    post_read(b"not an image", "image/jpeg")

    assert_error(post_read(), 429, "rate_limited")
