"""Answers to questions about the parks, from a language model or from built-in templates."""
