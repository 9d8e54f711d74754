from enum import StrEnum


class Level(StrEnum):
    """CEFR levels. Their values sort from easiest to hardest."""

    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"


LEVEL_CHOICES = [(level.value, level.value) for level in Level]
