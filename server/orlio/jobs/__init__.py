"""Background jobs, shared by the CLI, the worker and the development timer."""
