"""The API and background jobs of the Orlio app."""
