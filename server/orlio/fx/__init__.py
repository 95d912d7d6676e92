"""Exchange rates and default card fees."""
