"""Recognizes the intent, attractions, ages and heights in a question."""
