"""Risk zones: the curated areas where vehicle break-ins have been reported."""
