"""The guess of a caller's country."""
