"""Maps the App Store's verified payloads to a `Snapshot`."""

from datetime import UTC, datetime, timedelta

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment as StoreEnvironment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status

from counterfoil.billing.models import Store, SubscriptionState
from counterfoil.billing.products import PLANS_BY_PRODUCT_ID
from counterfoil.billing.stores import InvalidPurchaseError, Snapshot

# Applies when Apple reports a grace period without its end. Reconciliation then renews it.
DEFAULT_GRACE_PERIOD = timedelta(days=3)

STATES_BY_STATUS = {
    Status.ACTIVE: SubscriptionState.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionState.GRACE,
    Status.BILLING_RETRY: SubscriptionState.ON_HOLD,
    Status.EXPIRED: SubscriptionState.EXPIRED,
    Status.REVOKED: SubscriptionState.EXPIRED,
}


def build_store_key(transaction: JWSTransactionDecodedPayload) -> str:
    return f"{transaction.rawEnvironment}:{transaction.originalTransactionId}"


def parse_store_key(store_key: str) -> tuple[StoreEnvironment, str]:
    store_environment, original_transaction_id = store_key.split(":")
    return StoreEnvironment(store_environment), original_transaction_id


def build_snapshot(
    status: Status,
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload,
    signed_date: int | None,
) -> Snapshot:
    product_id = transaction.productId
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"Unknown productId {product_id!r}.")

    state = STATES_BY_STATUS[status]
    reported_at = _parse_timestamp(signed_date, "signedDate")
    expires_at = _parse_timestamp(transaction.expiresDate, "expiresDate")
    if transaction.revocationDate is not None:
        state = SubscriptionState.EXPIRED
        expires_at = min(expires_at, _parse_timestamp(transaction.revocationDate, "revocationDate"))

    auto_renew = renewal.autoRenewStatus == AutoRenewStatus.ON
    is_changing_plan = auto_renew and renewal.autoRenewProductId != product_id
    is_in_grace = state == SubscriptionState.GRACE
    return Snapshot(
        store=Store.APP_STORE,
        store_key=build_store_key(transaction),
        product_id=product_id,
        pending_product_id=renewal.autoRenewProductId if is_changing_plan else None,
        state=state,
        is_trial=transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL,
        auto_renew=auto_renew,
        expires_at=expires_at,
        grace_until=_get_grace_end(renewal, reported_at) if is_in_grace else None,
        reported_at=reported_at,
    )


def _get_grace_end(renewal: JWSRenewalInfoDecodedPayload, reported_at: datetime) -> datetime:
    if renewal.gracePeriodExpiresDate is None:
        return reported_at + DEFAULT_GRACE_PERIOD
    return _parse_timestamp(renewal.gracePeriodExpiresDate, "gracePeriodExpiresDate")


def _parse_timestamp(epoch_milliseconds: int | None, field_name: str) -> datetime:
    if epoch_milliseconds is None:
        raise InvalidPurchaseError(f"The signed data has no {field_name}.")
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
