from flask import current_app
from marshmallow import Schema, fields
from sqlalchemy import delete

from counterfoil.api import Blueprint
from counterfoil.database import db
from counterfoil.extensions import limiter
from counterfoil.installs.auth import create_install_token, get_current_install, install_required
from counterfoil.installs.models import Install

blueprint = Blueprint("installs", __name__, description="Anonymous installs")


class InstallCredentialsSchema(Schema):
    id = fields.UUID(required=True)
    token = fields.String(
        required=True, metadata={"description": "Bearer token, valid until the install is deleted."}
    )


@blueprint.post("/installs")
@blueprint.doc(operationId="createInstall")
@limiter.limit(lambda: f"{current_app.config['INSTALLS_PER_HOUR']}/hour")
@blueprint.response(201, InstallCredentialsSchema)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def create_install() -> dict[str, object]:
    """Create an anonymous install and its token."""
    install = Install()
    db.session.add(install)
    db.session.commit()
    return {"id": install.id, "token": create_install_token(install)}


@blueprint.delete("/installs/me")
@blueprint.doc(operationId="deleteInstall")
@install_required
@blueprint.response(204)
def delete_install() -> None:
    """Delete the install and everything linked to it, which revokes its token."""
    db.session.execute(delete(Install).filter_by(id=get_current_install().id))
    db.session.commit()
