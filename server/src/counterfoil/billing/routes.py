"""The routes that the app calls."""

from flask_smorest import Blueprint

from counterfoil.billing.entitlements import Entitlement, get_entitlement
from counterfoil.billing.schemas import EntitlementSchema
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
