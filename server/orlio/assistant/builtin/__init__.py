"""The built-in responder, which fills localized templates with facts."""
