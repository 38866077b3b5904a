"""Verifies the App Store's signed data and calls the App Store Server API."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import TypeAlias, TypeVar

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment as StoreEnvironment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from counterfoil.billing.app_store.snapshots import build_snapshot, build_store_key, parse_store_key
from counterfoil.billing.models import Store
from counterfoil.billing.products import PLANS_BY_PRODUCT_ID
from counterfoil.billing.stores import (
    InvalidPurchaseError,
    Notification,
    Snapshot,
    StoreUnavailableError,
)
from counterfoil.config import Environment, get_integer, require_file, require_variable
from counterfoil.credentials import validate_apple_key

T = TypeVar("T")
ApiFactory: TypeAlias = Callable[[bytes, str, str, str, StoreEnvironment], AppStoreServerAPIClient]

# App Review and TestFlight buy in Sandbox with the production build. The other two environments
# are deliberately not configurable: a verifier for Xcode or LocalTesting checks no signature.
STORE_ENVIRONMENTS = (StoreEnvironment.PRODUCTION, StoreEnvironment.SANDBOX)
# A Sandbox notification has no appAppleId, which the verifier compares before the environment.
SANDBOX_FALLBACK_STATUSES = {
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
}
RETRYABLE_NOT_FOUND_ERRORS = {
    APIError.ACCOUNT_NOT_FOUND_RETRYABLE,
    APIError.APP_NOT_FOUND_RETRYABLE,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
}
CURRENT_PERIOD_TYPES = {
    NotificationTypeV2.SUBSCRIBED,
    NotificationTypeV2.OFFER_REDEEMED,
    NotificationTypeV2.DID_RENEW,
    NotificationTypeV2.DID_CHANGE_RENEWAL_STATUS,
    NotificationTypeV2.DID_CHANGE_RENEWAL_PREF,
    NotificationTypeV2.DID_FAIL_TO_RENEW,
    NotificationTypeV2.GRACE_PERIOD_EXPIRED,
    NotificationTypeV2.EXPIRED,
    NotificationTypeV2.REVOKE,
}
# The transaction in these can belong to an earlier period, so the current state is fetched.
ANY_PERIOD_TYPES = {
    NotificationTypeV2.REFUND,
    NotificationTypeV2.REFUND_REVERSED,
    NotificationTypeV2.RENEWAL_EXTENDED,
}


class AppStoreClient:
    def __init__(
        self, environment: Environment, create_api: ApiFactory, check_revocation: bool
    ) -> None:
        bundle_id = require_variable(environment, "APP_STORE_BUNDLE_ID")
        require_variable(environment, "APP_STORE_APP_ID")
        app_id = get_integer(environment, "APP_STORE_APP_ID", 0)
        key_id = require_variable(environment, "APP_STORE_KEY_ID")
        issuer_id = require_variable(environment, "APP_STORE_ISSUER_ID")
        key = require_file(environment, "APP_STORE_KEY_FILE", validate_apple_key)
        root_certificate = require_file(
            environment, "APP_STORE_ROOT_CERTIFICATE_FILE", x509.load_der_x509_certificate
        ).public_bytes(Encoding.DER)

        self._verifiers = {
            name: SignedDataVerifier([root_certificate], check_revocation, name, bundle_id, app_id)
            for name in STORE_ENVIRONMENTS
        }
        self._apis = {
            name: create_api(key, key_id, issuer_id, bundle_id, name) for name in STORE_ENVIRONMENTS
        }

    def verify_purchase(self, purchase_token: str) -> Snapshot:
        transaction = self._verify_signed_data(
            SignedDataVerifier.verify_and_decode_signed_transaction, purchase_token
        )
        # The JWS proves only ownership: it still verifies after a refund.
        return self.fetch_snapshot(build_store_key(transaction))

    def fetch_snapshot(self, store_key: str) -> Snapshot:
        item = self._fetch_last_transaction(store_key)
        if not (item.status and item.signedTransactionInfo and item.signedRenewalInfo):
            raise StoreUnavailableError(f"Unusable App Store response, status {item.rawStatus}.")
        transaction = self._verify_signed_data(
            SignedDataVerifier.verify_and_decode_signed_transaction, item.signedTransactionInfo
        )
        renewal = self._verify_signed_data(
            SignedDataVerifier.verify_and_decode_renewal_info, item.signedRenewalInfo
        )
        return build_snapshot(item.status, transaction, renewal, renewal.signedDate)

    def verify_notification(self, signed_payload: str) -> Notification | None:
        """Return the notification, or None if it is genuine but changes no subscription."""
        payload = self._verify_signed_data(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        )
        data = payload.data
        is_relevant = payload.notificationType in CURRENT_PERIOD_TYPES | ANY_PERIOD_TYPES
        if not (is_relevant and payload.notificationUUID and data and data.signedTransactionInfo):
            return None
        transaction = self._verify_signed_data(
            SignedDataVerifier.verify_and_decode_signed_transaction, data.signedTransactionInfo
        )
        if transaction.productId not in PLANS_BY_PRODUCT_ID:
            return None

        snapshot = None
        is_current = payload.notificationType in CURRENT_PERIOD_TYPES and not transaction.isUpgraded
        if is_current and data.status and data.signedRenewalInfo:
            renewal = self._verify_signed_data(
                SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
            )
            snapshot = build_snapshot(data.status, transaction, renewal, payload.signedDate)
        return Notification(
            Store.APP_STORE, payload.notificationUUID, build_store_key(transaction), snapshot
        )

    def _verify_signed_data(
        self, decode: Callable[[SignedDataVerifier, str], T], signed_data: str
    ) -> T:
        with _translate_verification_errors():
            try:
                return decode(self._verifiers[StoreEnvironment.PRODUCTION], signed_data)
            except VerificationException as error:
                if error.status not in SANDBOX_FALLBACK_STATUSES:
                    raise
            return decode(self._verifiers[StoreEnvironment.SANDBOX], signed_data)

    def _fetch_last_transaction(self, store_key: str) -> LastTransactionsItem:
        store_environment, transaction_id = parse_store_key(store_key)
        try:
            response = self._apis[store_environment].get_all_subscription_statuses(transaction_id)
        except requests.RequestException as error:
            raise StoreUnavailableError("The App Store is unreachable.") from error
        except APIException as error:
            message = f"App Store: HTTP {error.http_status_code}, errorCode {error.raw_api_error}."
            is_unknown = error.http_status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND)
            if is_unknown and error.api_error not in RETRYABLE_NOT_FOUND_ERRORS:
                raise InvalidPurchaseError(message) from error
            raise StoreUnavailableError(message) from error

        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == transaction_id:
                    return item
        raise InvalidPurchaseError("The App Store lists no subscription for the transaction.")


@contextmanager
def _translate_verification_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("Apple's OCSP responder is unreachable.") from error
        raise InvalidPurchaseError(f"Verification failed: {error.status.name}.") from error
