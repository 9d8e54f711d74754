"""The illustrated speakers. They are named after plants so that none passes for a person."""

from dataclasses import dataclass

from earshot.text import Accent, Language
from sample_generator.voices import FliteVoice, PicoVoice, Voice

# Pico has one voice a language. Below this pitch its intelligibility drops sharply.
LOW_PITCH = 0.82

# Spellings that make a voice say a word that it otherwise mispronounces.
US_RESPELLINGS = {"worcestershire": "woostersher"}


@dataclass(frozen=True)
class Look:
    """Parameters of the SVG templates. Colours are CSS hex strings."""

    skin: str
    lips: str
    iris: str
    hair: str
    hairstyle: str
    outfit: str
    clothing: str
    glasses: str | None = None
    has_beard: bool = False
    has_freckles: bool = False
    has_jewelry: bool = False


@dataclass(frozen=True)
class Character:
    name: str
    language: Language
    accent: Accent
    voice: Voice
    look: Look


_CHARACTERS = (
    Character(
        "Juniper",
        Language.ENGLISH,
        Accent.US,
        FliteVoice("slt", US_RESPELLINGS),
        Look(
            skin="#a86b47",
            lips="#8f3f44",
            iris="#4a2c1c",
            hair="#2e2024",
            hairstyle="curls",
            outfit="jacket",
            clothing="#e9a93c",
            has_jewelry=True,
        ),
    ),
    Character(
        "Alder",
        Language.ENGLISH,
        Accent.US,
        FliteVoice("rms", US_RESPELLINGS),
        Look(
            skin="#e8b48e",
            lips="#c47a6c",
            iris="#4d6b52",
            hair="#4d3427",
            hairstyle="short",
            outfit="shirt",
            clothing="#33608f",
            has_beard=True,
        ),
    ),
    Character(
        "Hazel",
        Language.ENGLISH,
        Accent.UK,
        PicoVoice("en-GB"),
        Look(
            skin="#f6cdb0",
            lips="#d46a68",
            iris="#4c7f63",
            hair="#b5542c",
            hairstyle="waves",
            outfit="sweater",
            clothing="#2f7566",
            has_freckles=True,
        ),
    ),
    Character(
        "Bramble",
        Language.ENGLISH,
        Accent.UK,
        PicoVoice("en-GB", LOW_PITCH),
        Look(
            skin="#c98f66",
            lips="#a24e52",
            iris="#40291d",
            hair="#8f8c96",
            hairstyle="bun",
            outfit="jacket",
            clothing="#8a3f63",
            glasses="#3a3140",
            has_jewelry=True,
        ),
    ),
    Character(
        "Oliva",
        Language.SPANISH,
        Accent.NONE,
        PicoVoice("es-ES"),
        Look(
            skin="#dda377",
            lips="#bd4a4e",
            iris="#4a2c1c",
            hair="#33231f",
            hairstyle="waves",
            outfit="jacket",
            clothing="#cf4f43",
            has_jewelry=True,
        ),
    ),
    Character(
        "Jara",
        Language.SPANISH,
        Accent.NONE,
        PicoVoice("es-ES", LOW_PITCH),
        Look(
            skin="#b97c54",
            lips="#96494a",
            iris="#3a2418",
            hair="#47302a",
            hairstyle="bun",
            outfit="shirt",
            clothing="#2d8494",
        ),
    ),
    Character(
        "Capucine",
        Language.FRENCH,
        Accent.NONE,
        PicoVoice("fr-FR"),
        Look(
            skin="#f3c9a8",
            lips="#cc4a52",
            iris="#55708f",
            hair="#3b2a2c",
            hairstyle="bob",
            outfit="scarf",
            clothing="#2b3c6b",
        ),
    ),
    Character(
        "Lavande",
        Language.FRENCH,
        Accent.NONE,
        PicoVoice("fr-FR", LOW_PITCH),
        Look(
            skin="#8d573a",
            lips="#7a353c",
            iris="#33201a",
            hair="#251b20",
            hairstyle="pixie",
            outfit="sweater",
            clothing="#8062b8",
            glasses="#eebc55",
            has_jewelry=True,
        ),
    ),
    Character(
        "Linde",
        Language.GERMAN,
        Accent.NONE,
        PicoVoice("de-DE"),
        Look(
            skin="#f7d2b6",
            lips="#d87577",
            iris="#4a7fb0",
            hair="#d9a64f",
            hairstyle="ponytail",
            outfit="shirt",
            clothing="#c2553f",
            has_freckles=True,
        ),
    ),
    Character(
        "Erle",
        Language.GERMAN,
        Accent.NONE,
        PicoVoice("de-DE", LOW_PITCH),
        Look(
            skin="#ebbd97",
            lips="#bf6664",
            iris="#5a4030",
            hair="#6b4632",
            hairstyle="pixie",
            outfit="sweater",
            clothing="#3f6d4e",
            glasses="#a8433c",
        ),
    ),
)
CHARACTERS = {character.name: character for character in _CHARACTERS}
