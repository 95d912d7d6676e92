"""Readiness of an API process."""
