from counterfoil.openapi import OPENAPI_PATH, render_document


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == render_document(), "Run `python -m counterfoil.openapi`."
