"""Store subscriptions and the entitlement that they grant."""

from dataclasses import dataclass, field

from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from celery.schedules import crontab
from flask import Flask
from requests.adapters import BaseAdapter, HTTPAdapter

from counterfoil.api import Api
from counterfoil.billing import notification_routes, routes
from counterfoil.billing.announcements import connect_socket
from counterfoil.billing.app_store.client import ApiFactory, AppStoreClient
from counterfoil.billing.clients import StoreClients
from counterfoil.billing.google_play.client import GooglePlayClient
from counterfoil.billing.google_play.pubsub import PubSubVerifier
from counterfoil.billing.inbox import requeue_notifications
from counterfoil.billing.reconciliation import delete_expired_records, queue_reconciliations
from counterfoil.config import Environment, is_configured
from counterfoil.extensions import get_celery, get_socketio


@dataclass(frozen=True)
class BillingCollaborators:
    """This package's connections to outside services."""

    create_app_store_api: ApiFactory = AppStoreServerAPIClient
    # Whether to ask Apple's OCSP responder. Signatures and chains are verified either way.
    check_certificate_revocation: bool = True
    google_adapter: BaseAdapter = field(default_factory=HTTPAdapter)


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: BillingCollaborators
) -> None:
    app.extensions["billing"] = _create_store_clients(environment, collaborators)
    api.register_blueprint(routes.blueprint)
    api.register_blueprint(notification_routes.blueprint)
    get_socketio(app).on_event("connect", connect_socket)

    celery = get_celery(app)
    # `expires` discards the runs that accumulate while the workers are down.
    celery.add_periodic_task(15, requeue_notifications.s(), name="requeue-inbox", expires=15)
    celery.add_periodic_task(60, queue_reconciliations.s(), name="reconcile", expires=60)
    celery.add_periodic_task(
        crontab(hour=3, minute=30), delete_expired_records.s(), name="delete-billing-records"
    )


def _create_store_clients(
    environment: Environment, collaborators: BillingCollaborators
) -> StoreClients:
    clients = StoreClients()
    if is_configured(environment, "APP_STORE_"):
        clients.app_store = AppStoreClient(
            environment,
            collaborators.create_app_store_api,
            collaborators.check_certificate_revocation,
        )
    if is_configured(environment, "GOOGLE_PLAY_"):
        clients.google_play = GooglePlayClient(environment, collaborators.google_adapter)
        clients.pubsub_verifier = PubSubVerifier(environment, collaborators.google_adapter)
    return clients
