"""Prometheus metrics, served apart from the public API."""
