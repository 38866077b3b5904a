"""Rewrites openapi.json: `python -m counterfoil.openapi`. Needs no service and no secret."""

import secrets
from pathlib import Path

from counterfoil.api import get_api
from counterfoil.app import create_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def render_document() -> str:
    # The factory opens no connection, so these addresses are never contacted.
    app = create_app(
        {
            "DATABASE_URL": "postgresql://",
            "REDIS_URL": "redis://",
            "JWT_SECRET_KEY": secrets.token_hex(),
        }
    )
    return app.json.dumps(get_api(app).spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_document(), encoding="utf-8")
