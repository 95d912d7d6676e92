"""The model responder, which streams from an OpenAI-compatible chat endpoint."""
