"""The routes that the stores call."""

from flask import request

from counterfoil.api import PUBSUB_TOKEN_SCHEME, Blueprint
from counterfoil.billing.clients import get_app_store_client, get_pubsub_verifier
from counterfoil.billing.inbox import receive_notification
from counterfoil.billing.schemas import AppStoreNotificationSchema
from counterfoil.billing.stores import InvalidPurchaseError
from counterfoil.errors import ApiError
from counterfoil.installs.auth import get_bearer_token

blueprint = Blueprint("notifications", __name__, description="Store notifications")


@blueprint.post("/notifications/app-store")
@blueprint.doc(operationId="receiveAppStoreNotification")
@blueprint.arguments(AppStoreNotificationSchema, as_kwargs=True)
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def receive_app_store_notification(signed_payload: str) -> None:
    """Receive an App Store Server Notification, version 2.

    A payload that Apple did not sign for this app gets `notification_invalid` (401).
    """
    try:
        notification = get_app_store_client().verify_notification(signed_payload)
    except InvalidPurchaseError as error:
        raise ApiError(401, "notification_invalid", error.message) from error
    if notification is not None:
        receive_notification(notification)


@blueprint.post("/notifications/google-play")
@blueprint.doc(operationId="receiveGooglePlayNotification", security=[{PUBSUB_TOKEN_SCHEME: []}])
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def receive_google_play_notification() -> None:
    """Receive a real-time developer notification as an authenticated Pub/Sub push message.

    An OIDC bearer token of another sender or audience gets `notification_invalid` (401).
    """
    notification = get_pubsub_verifier().verify_notification(get_bearer_token(), request.get_data())
    if notification is not None:
        receive_notification(notification)
