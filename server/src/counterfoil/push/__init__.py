"""Silent push notifications, sent directly to APNs and FCM."""

import logging
from dataclasses import dataclass, field

import httpx
from flask import Flask
from requests.adapters import BaseAdapter, HTTPAdapter

from counterfoil.api import Api
from counterfoil.config import Environment, is_configured
from counterfoil.push import routes
from counterfoil.push.apns import ApnsSender
from counterfoil.push.fcm import FcmSender
from counterfoil.push.models import Platform
from counterfoil.push.senders import PushSender


@dataclass(frozen=True)
class PushCollaborators:
    """This package's connections to outside services."""

    apns_transport: httpx.BaseTransport | None = None
    google_adapter: BaseAdapter = field(default_factory=HTTPAdapter)


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: PushCollaborators
) -> None:
    senders: dict[Platform, PushSender] = {}
    if is_configured(environment, "APNS_"):
        senders[Platform.IOS] = ApnsSender(environment, collaborators.apns_transport)
        # At INFO level httpx logs each URL, which for APNs contains the device token.
        logging.getLogger("httpx").setLevel(logging.WARNING)
    if is_configured(environment, "FCM_"):
        senders[Platform.ANDROID] = FcmSender(environment, collaborators.google_adapter)
    app.extensions["push"] = senders
    api.register_blueprint(routes.blueprint)
