"""The rate limits.

No sign-in limit counts by e-mail address alone, because a stranger could then lock a host out.
Routes that take a device token have no limit, so any number of TVs can reconnect at once.
"""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


SIGN_IN_FAILURES_PER_NETWORK = RateLimit("sign-in/network", 100, timedelta(minutes=15))
SIGN_IN_FAILURES_PER_EMAIL_AND_NETWORK = RateLimit(
    "sign-in/email+network", 10, timedelta(minutes=15)
)
SIGN_UPS_PER_NETWORK = RateLimit("sign-up/network", 20, timedelta(hours=1))
ACCOUNT_DELETION_FAILURES_PER_HOST = RateLimit("account-deletion/host", 10, timedelta(minutes=15))

RESET_REQUESTS_PER_NETWORK = RateLimit("reset-request/network", 20, timedelta(hours=1))
RESET_REQUESTS_PER_EMAIL_AND_NETWORK = RateLimit(
    "reset-request/email+network", 5, timedelta(hours=1)
)
# Bounds the mail to one address and the guesses at its codes, however many networks ask.
RESET_REQUESTS_PER_EMAIL = RateLimit("reset-request/email", 50, timedelta(hours=1))
RESET_FAILURES_PER_NETWORK = RateLimit("reset-confirmation/network", 30, timedelta(minutes=15))

PAIR_FAILURES_PER_HOST = RateLimit("pair/host", 10, timedelta(minutes=10))
PAIR_FAILURES_PER_NETWORK = RateLimit("pair/network", 30, timedelta(minutes=10))
# An unpaired TV takes one code every 10 minutes, and a whole building may share one address.
PAIR_CODES_PER_NETWORK = RateLimit("pair-code/network", 300, timedelta(minutes=10))

PLACE_SEARCHES_PER_HOST = RateLimit("place-search/host", 120, timedelta(minutes=1))
