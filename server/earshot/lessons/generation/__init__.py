"""Generates the key words and the quiz of a chapter that has no authored ones."""
