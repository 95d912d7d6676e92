"""The parks, attractions and restaurants that the server knows, loaded from bundled JSON."""
