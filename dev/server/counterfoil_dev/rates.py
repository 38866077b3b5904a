"""Development fakes for `counterfoil.rates`."""

from datetime import date
from decimal import Decimal
from functools import cache
from threading import Lock

from flask import Flask, request

from counterfoil.config import Environment
from counterfoil.rates import RatesCollaborators
from counterfoil.rates.calendars import list_ecb_dates
from counterfoil.rates.clock import get_today
from counterfoil.rates.publications import Publication, Source
from counterfoil.rates.refresh import refresh_rates

DEFAULT_ENVIRONMENT: Environment = {"RATES_PER_MINUTE": "6000", "RATE_SERIES_PER_MINUTE": "6000"}


def parse_rate_table(table: str) -> dict[str, Decimal]:
    entries = (entry.split("=") for entry in table.split())
    return {currency: Decimal(units) for currency, units in entries}


# Invented units per euro.
DAILY_RATES = parse_rate_table("""
    AUD=1.6 BRL=6 CAD=1.5 CHF=0.95 CNY=7.8 CZK=25 DKK=7.46 GBP=0.86 HKD=8.5 HUF=390 IDR=18000
    ILS=4 INR=95 ISK=145 JPY=160 KRW=1500 MXN=20 MYR=4.8 NOK=11.5 NZD=1.8 PHP=64 PLN=4.3 RON=5
    SEK=11.2 SGD=1.45 THB=38 TRY=50 USD=1.1 ZAR=20
""")
# 30,960 VND per EUR is 36,000 per GBP. KPW is among the currencies that have no rate.
MONTHLY_RATES = DAILY_RATES | parse_rate_table("""
    AED=4.04 AFN=75 ALL=100 AMD=430 AOA=1000 ARS=1500 AWG=2 AZN=1.87 BBD=2.2 BDT=130 BHD=0.414
    BIF=3200 BMD=1.1 BND=1.45 BOB=7.6 BSD=1.1 BTN=95 BWP=15 BYN=3.5 BZD=2.2 CDF=3000 CLP=1000
    COP=4400 CRC=560 CUP=26 DJF=195 DOP=66 DZD=145 EGP=55 ERN=16.5 ETB=160 FJD=2.5 FKP=0.86
    GEL=3 GHS=14 GIP=0.86 GMD=78 GNF=9500 GTQ=8.5 GYD=230 HNL=28 HTG=145 IQD=1440 IRR=1500000
    JMD=172 JOD=0.78 KES=142 KGS=96 KHR=4400 KWD=0.338 KYD=0.91 KZT=550 LAK=24000 LBP=98000
    LKR=330 LRD=210 LSL=20 LYD=6 MAD=10.8 MDL=19.5 MGA=5000 MKD=61.5 MMK=2300 MNT=3900 MOP=8.8
    MRU=44 MUR=51 MVR=17 MWK=1900 MZN=70 NAD=20 NGN=1650 NIO=40 NPR=152 OMR=0.423 PAB=1.1 PEN=4
    PGK=4.5 PKR=305 PYG=8000 QAR=4 RSD=117 RUB=100 RWF=1550 SAR=4.125 SBD=9 SCR=16 SDG=4000
    SHP=0.86 SLE=25 SOS=630 SRD=41 SSP=5000 SYP=130 SZL=20 TJS=11 TMT=3.85 TND=3.4 TOP=2.6
    TTD=7.5 TWD=35 TZS=2900 UAH=46 UGX=4000 UYU=45 UZS=13500 VES=900 VND=30960 VUV=132 WST=3
    XCD=2.97 XCG=1.97 YER=270 ZMW=27 ZWG=30
""")


class FakePublisherClient:
    """Publishes the same rates on every date, and today's from midnight."""

    def fetch_ecb_publications(self, start_date: date, latest_date: date) -> list[Publication]:
        dates = list_ecb_dates(start_date, get_today())
        return [Publication(Source.ECB, day, DAILY_RATES) for day in dates]

    def fetch_monthly_publication(self, month: date) -> Publication:
        return Publication(Source.INFOREURO, month, MONTHLY_RATES)


def create_collaborators() -> RatesCollaborators:
    return RatesCollaborators(publisher_client=FakePublisherClient())


def init_app(app: Flask) -> None:
    """Refresh before each day's first rate request, so that a new database needs no worker."""
    refresh_lock = Lock()

    @cache
    def refresh_once(today: date) -> None:
        refresh_rates(month_limit=None)

    @app.before_request
    def ensure_rates() -> None:
        if request.blueprint == "rates":
            with refresh_lock:
                refresh_once(get_today())
