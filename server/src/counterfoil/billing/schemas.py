from marshmallow import EXCLUDE, Schema, fields, validate

from counterfoil.billing.entitlements import Status
from counterfoil.billing.models import Store
from counterfoil.billing.products import PLANS_BY_PRODUCT_ID, Plan

MAX_PURCHASE_TOKEN_LENGTH = 16 * 1024


class EntitlementSchema(Schema):
    plan = fields.Enum(Plan, by_value=True, required=True)
    status = fields.Enum(
        Status,
        by_value=True,
        required=True,
        metadata={"description": "With the plan `free`: `expired` if a subscription has ended."},
    )
    expires_at = fields.AwareDateTime(
        data_key="expiresAt",
        required=True,
        allow_none=True,
        metadata={"description": "The renewal date, or the end date if `autoRenew` is false."},
    )
    grace_until = fields.AwareDateTime(
        data_key="graceUntil",
        required=True,
        allow_none=True,
        metadata={"description": "Not null exactly when `status` is `grace`."},
    )
    auto_renew = fields.Boolean(data_key="autoRenew", required=True)
    store = fields.Enum(Store, by_value=True, required=True, allow_none=True)
    product_id = fields.String(
        data_key="productId",
        required=True,
        allow_none=True,
        metadata={"description": "The store's product, also during its trial."},
    )
    is_paused = fields.Boolean(
        data_key="isPaused",
        required=True,
        metadata={"description": "True if `on_hold` is the user's pause, not a failed payment."},
    )
    pending_plan = fields.String(
        data_key="pendingPlan",
        required=True,
        allow_none=True,
        validate=validate.OneOf([plan.value for plan in PLANS_BY_PRODUCT_ID.values()]),
        metadata={"description": "A different plan that starts at the next renewal."},
    )


class PurchaseSchema(Schema):
    store = fields.Enum(Store, by_value=True, required=True)
    purchase_token = fields.String(
        data_key="purchaseToken",
        required=True,
        validate=validate.Length(min=1, max=MAX_PURCHASE_TOKEN_LENGTH),
        metadata={"description": "The transaction's JWS, or Google Play's purchase token."},
    )


class AppStoreNotificationSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    signed_payload = fields.String(data_key="signedPayload", required=True)
