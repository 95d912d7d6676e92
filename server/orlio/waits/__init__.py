"""Live waits, park hours and wait history."""
