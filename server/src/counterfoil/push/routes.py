from marshmallow import Schema, fields, validate
from sqlalchemy.dialects.postgresql import insert

from counterfoil.api import Blueprint
from counterfoil.database import db
from counterfoil.installs.auth import get_current_install, install_required
from counterfoil.push.models import Platform, PushToken

blueprint = Blueprint("push", __name__, description="Silent push")


class PushTokenSchema(Schema):
    platform = fields.Enum(Platform, by_value=True, required=True)
    token = fields.String(
        required=True,
        # The token becomes a path segment of the APNs URL. In Python, `$` alone allows a newline.
        validate=validate.Regexp(r"^[A-Za-z0-9_:-]{1,1024}$(?!\n)"),
        metadata={"description": "The native device token of APNs or FCM."},
    )


@blueprint.put("/installs/me/push-token")
@blueprint.doc(operationId="setPushToken")
@install_required
@blueprint.arguments(PushTokenSchema, as_kwargs=True)
@blueprint.response(204)
def set_push_token(platform: Platform, token: str) -> None:
    """Set the device token that receives the install's silent pushes."""
    columns = {"platform": platform, "token": token}
    db.session.execute(
        insert(PushToken)
        .values(install_id=get_current_install().id, **columns)
        .on_conflict_do_update(index_elements=[PushToken.install_id], set_=columns)
    )
    db.session.commit()
