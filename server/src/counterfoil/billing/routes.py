"""The routes that the app calls."""

from counterfoil.api import Blueprint
from counterfoil.billing.entitlements import Entitlement, get_entitlement
from counterfoil.billing.models import Store
from counterfoil.billing.purchases import redeem_purchase
from counterfoil.billing.schemas import EntitlementSchema, PurchaseSchema
from counterfoil.extensions import limiter
from counterfoil.installs.auth import get_current_install, install_required

blueprint = Blueprint("billing", __name__, description="The AI subscription")


@blueprint.get("/entitlement")
@blueprint.doc(operationId="getEntitlement")
@install_required
@blueprint.response(200, EntitlementSchema)
def get_current_entitlement() -> tuple[Entitlement, dict[str, str]]:
    """Return the install's entitlement.

    The Socket.IO event `entitlement_changed` and a silent push tell the app to call this again.
    """
    return get_entitlement(get_current_install().id), {"Cache-Control": "no-store"}


@blueprint.post("/purchases")
@blueprint.doc(operationId="createPurchase")
@install_required
@limiter.limit("20/minute", key_func=lambda: str(get_current_install().id))
@blueprint.arguments(PurchaseSchema, as_kwargs=True)
@blueprint.response(200, EntitlementSchema)
@blueprint.alt_response(409, "CONFLICT")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def create_purchase(store: Store, purchase_token: str) -> Entitlement:
    """Verify a new or restored purchase with its store and link it to the install. Idempotent.

    `purchase_invalid` (422) is final. Try again later after `purchase_pending` (409),
    `rate_limited` (429), `store_unavailable` and `store_not_configured` (503).
    """
    install_id = get_current_install().id
    redeem_purchase(install_id, store, purchase_token)
    return get_entitlement(install_id)
