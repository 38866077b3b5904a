"""Routes that control the simulated subscription of the calling install."""

from uuid import UUID

from appstoreserverlibrary.models.Status import Status
from flask import Response, current_app, request
from marshmallow import Schema, fields, validate
from sqlalchemy import delete

from counterfoil.api import Blueprint
from counterfoil.billing.announcements import announce_change
from counterfoil.billing.clients import get_app_store_client
from counterfoil.billing.inbox import receive_notification
from counterfoil.billing.models import Store, Subscription
from counterfoil.billing.products import MONTHLY_PRODUCT_ID, PLANS_BY_PRODUCT_ID
from counterfoil.billing.purchases import redeem_purchase
from counterfoil.database import db
from counterfoil.installs.auth import get_current_install, install_required
from counterfoil_dev.billing.records import SCENARIOS_BY_STATE, SubscriptionRecord, build_record
from counterfoil_dev.billing.simulator import AppStoreSimulator

blueprint = Blueprint("dev_store", __name__, url_prefix="/dev/store")


class StateSchema(Schema):
    state = fields.String(required=True, validate=validate.OneOf(SCENARIOS_BY_STATE))
    product_id = fields.String(
        data_key="productId", load_default=None, validate=validate.OneOf(PLANS_BY_PRODUCT_ID)
    )


class NotificationRequestSchema(StateSchema):
    deliver = fields.Boolean(load_default=False)


@blueprint.post("/purchases")
@install_required
@blueprint.arguments(StateSchema, as_kwargs=True)
def simulate_purchase(state: str, product_id: str | None) -> dict[str, str]:
    """Put the subscription into `state`, and return a body for `POST /purchases`."""
    return _get_simulator().sign_purchase(_set_state(get_current_install().id, state, product_id))


@blueprint.post("/notifications")
@install_required
@blueprint.arguments(NotificationRequestSchema, as_kwargs=True)
def simulate_notification(state: str, product_id: str | None, deliver: bool) -> dict[str, str]:
    """Put the subscription into `state`, and return a body for `POST /notifications/app-store`."""
    record = _set_state(get_current_install().id, state, product_id)
    body = _get_simulator().sign_notification(record)
    if deliver:
        receive_notification(get_app_store_client().verify_notification(body["signedPayload"]))
    return body


@blueprint.delete("/subscription")
@install_required
@blueprint.response(204)
def delete_subscription() -> None:
    """Make the install one that has never subscribed."""
    install_id = get_current_install().id
    store_key = f"Sandbox:{_get_transaction_id(install_id)}"
    db.session.execute(delete(Subscription).filter_by(store=Store.APP_STORE, store_key=store_key))
    db.session.commit()
    announce_change([install_id])


@blueprint.after_app_request
def grant_trial_to_new_install(response: Response) -> Response:
    if request.endpoint != "installs.create_install" or response.status_code != 201:
        return response
    install_id = UUID(response.json["id"])
    try:
        purchase = _get_simulator().sign_purchase(_set_state(install_id, "trial"))
        redeem_purchase(install_id, Store.APP_STORE, purchase["purchaseToken"])
    except Exception as error:
        # Flask applies its error handlers to views, but not to this hook.
        return current_app.make_response(current_app.handle_user_exception(error))
    return response


def _set_state(install_id: UUID, state: str, product_id: str | None = None) -> SubscriptionRecord:
    transaction_id = _get_transaction_id(install_id)
    previous = _get_simulator().find_record(transaction_id)
    previous_product_id = previous.transaction["productId"] if previous else MONTHLY_PRODUCT_ID
    record = build_record(state, transaction_id, product_id or previous_product_id)
    # A cancellation keeps the current period, so the renewal date becomes the end date.
    if state == "cancelled" and not product_id and previous and previous.status == Status.ACTIVE:
        record.transaction = previous.transaction
    _get_simulator().save_record(record)
    return record


def _get_transaction_id(install_id: UUID) -> str:
    return str(install_id.int)


def _get_simulator() -> AppStoreSimulator:
    return current_app.extensions["app_store_simulator"]
