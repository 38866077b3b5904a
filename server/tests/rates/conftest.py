from datetime import timedelta

import httpx
import pytest

from counterfoil.app import Collaborators
from counterfoil.rates import RatesCollaborators
from counterfoil.rates.calendars import ECB_START_DATE, get_ecb_cutoff_date, list_ecb_dates
from counterfoil.rates.publishers import HttpPublisherClient
from tests.rates.factories import NOW, build_ecb_xml, build_ecb_zip, build_inforeuro_json


class FakeClock:
    now = NOW

    def __call__(self):
        return self.now


class FakePublishers:
    """Serves both publishers' files. A resource is an ECB file name or a month such as 1999-2."""

    def __init__(self, clock):
        self.clock = clock
        self.is_reachable = True
        self.responses_by_resource = {}
        self.requested_resources = []

    def handle_request(self, request):
        if not self.is_reachable:
            raise httpx.ConnectTimeout("timed out")
        query = request.url.params
        resource = f"{query['year']}-{query['month']}" if query else request.url.path.split("/")[-1]
        self.requested_resources.append(resource)
        default_response = httpx.Response(200, content=self.build_file(resource))
        return self.responses_by_resource.get(resource, default_response)

    def build_file(self, resource):
        dates = list_ecb_dates(ECB_START_DATE, get_ecb_cutoff_date(self.clock.now))
        match resource:
            case "eurofxref-hist.zip":
                return build_ecb_zip(dates)
            case "eurofxref-hist-90d.xml":
                return build_ecb_xml(day for day in dates if dates[-1] - day < timedelta(days=90))
            case "eurofxref-daily.xml":
                return build_ecb_xml(dates[-1:])
        return build_inforeuro_json(GBP=0.75, VND=27000)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def publishers(clock):
    return FakePublishers(clock)


@pytest.fixture
def collaborators(clock, publishers):
    transport = httpx.MockTransport(publishers.handle_request)
    client = HttpPublisherClient(transport, monthly_delay_seconds=0)
    return Collaborators(rates=RatesCollaborators(publisher_client=client, clock=clock))


@pytest.fixture
def environment(environment):
    return {**environment, "OPERATOR_EMAIL": "operator@example.com"}
