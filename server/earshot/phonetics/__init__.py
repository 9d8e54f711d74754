"""Phonemes, their articulation, grapheme-to-phoneme rules and syllables. No Django."""
