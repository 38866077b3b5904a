"""Builders of test data. They need an application context."""

from counterfoil.database import db
from counterfoil.installs.auth import create_install_token
from counterfoil.installs.models import Install


def create_install(**columns):
    install = Install(**columns)
    db.session.add(install)
    db.session.commit()
    return install


def build_auth_headers(install):
    return {"Authorization": f"Bearer {create_install_token(install)}"}
