"""Connects `counterfoil.billing` to a simulated App Store. Google Play stays unconfigured."""

import tempfile
from contextlib import suppress
from pathlib import Path

from flask import Flask
from redis import Redis

from counterfoil.billing import BillingCollaborators
from counterfoil.config import Environment
from counterfoil_dev.billing import routes
from counterfoil_dev.billing.signing import Signer, generate_key_files
from counterfoil_dev.billing.simulator import AppStoreSimulator, build_app_store_environment

KEY_DIRECTORY = Path(__file__).resolve().parents[2] / ".store-keys"

DEFAULT_ENVIRONMENT: Environment = build_app_store_environment(KEY_DIRECTORY)


def create_collaborators(environment: Environment) -> BillingCollaborators:
    return BillingCollaborators(
        create_app_store_api=_create_simulator(environment).create_api,
        # The generated chain has no OCSP responder.
        check_certificate_revocation=False,
    )


def init_app(app: Flask) -> None:
    app.extensions["app_store_simulator"] = _create_simulator(app.config)
    app.register_blueprint(routes.blueprint)


def _create_simulator(environment: Environment) -> AppStoreSimulator:
    _ensure_key_files()
    redis = Redis.from_url(environment["REDIS_URL"])
    return AppStoreSimulator(Signer(KEY_DIRECTORY), redis, environment["REDIS_KEY_PREFIX"])


def _ensure_key_files() -> None:
    if KEY_DIRECTORY.exists():
        return
    with tempfile.TemporaryDirectory(dir=KEY_DIRECTORY.parent) as temporary_directory:
        generate_key_files(Path(temporary_directory))
        # If several processes start together, only the first rename succeeds.
        with suppress(OSError):
            Path(temporary_directory).rename(KEY_DIRECTORY)
