"""A loopback server with the two OpenAI-compatible routes that the reader calls."""

import json
import threading
from contextlib import contextmanager

from werkzeug import Request, Response

from tests.loopback import run_server
from tests.reading.factories import build_completion

CHAT_PATH = "/v1/chat/completions"
TRANSCRIPTION_PATH = "/v1/audio/transcriptions"


class FakeProvider:
    def __init__(self):
        self.requests = []
        self._responses_by_path = {}
        self._closed = threading.Event()
        self.set_response(build_completion())
        self.set_response({"text": "Twelve fifty at Corner Shop"}, path=TRANSCRIPTION_PATH)

    @contextmanager
    def serve_requests(self):
        with run_server(self._handle_request) as server_url:
            self.url = f"{server_url}/v1"
            yield self
            self._closed.set()

    def set_response(self, body, status=200, path=CHAT_PATH, headers=None):
        content = json.dumps(body) if isinstance(body, dict) else body
        self._responses_by_path[path] = Response(content, status, headers, "application/json")

    def stall_response(self, heartbeat=None):
        """Never finish the chat response. `heartbeat` bytes keep the socket from timing out."""

        def generate_body():
            while not self._closed.wait(0.05):
                if heartbeat:
                    yield heartbeat

        self.set_response(generate_body())

    def _handle_request(self, environ, start_response):
        request = Request(environ)
        # Caches the body, so that a test can parse it after the connection has closed.
        request.get_data()
        self.requests.append(request)
        return self._responses_by_path[request.path](environ, start_response)
