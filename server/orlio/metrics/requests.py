"""Request metrics. With PROMETHEUS_MULTIPROC_DIR set, they are shared through that directory."""

from prometheus_client import Histogram

REQUEST_DURATION = Histogram(
    "orlio_request_duration_seconds",
    "Time from the start of an HTTP request to the end of its response.",
    labelnames=["route", "status"],
    buckets=(0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 30),
)

SOCKET_DURATION = Histogram(
    "orlio_socket_duration_seconds",
    "Lifetime of a WebSocket. Status 101 is an accepted handshake.",
    labelnames=["route", "status"],
    buckets=(1, 10, 60, 600, 3600),
)
