"""Guide files for tests."""

import json

from earshot.guides.content import list_pronunciations, read_guides

QUINOA = {
    "term": "quinoa",
    "ipa": "ˈkinwɑ",
    "respelling": "KEEN-wah",
    "tips": "QU is a plain K.",
    "mistakes": ["kwin-OH-uh"],
}
CROISSANT = QUINOA | {
    "term": "croissant",
    "ipa": "kɹəˈsɑnt",
    "uk": {"ipa": "ˈkwæsɒn", "respelling": "KWAS-on"},
}


def format_value(value):
    if isinstance(value, dict):
        return f"{{ {', '.join(format_pairs(value))} }}"
    return json.dumps(value, ensure_ascii=False)


def format_pairs(table):
    return [f"{key} = {format_value(value)}" for key, value in table.items() if value is not None]


def write_guide(directory, *entries, guide_id="food", **header):
    """Write a guide file. A key whose value is None is left out."""
    lines = format_pairs({"lang": "en", "topic": "Food"} | header)
    for entry in entries:
        lines += ["[[entries]]", *format_pairs(entry)]
    path = directory / f"{guide_id}.toml"
    path.write_text("\n".join(lines), encoding="utf-8")
    return path


def write_audio(directory):
    """Give each pronunciation in `directory` an audio file whose content is its IPA."""
    for guide in read_guides(directory).values():
        for entry in guide.entries:
            for pronunciation in list_pronunciations(entry, guide.lang):
                path = directory / pronunciation.audio_path
                path.parent.mkdir(parents=True, exist_ok=True)
                path.write_text(pronunciation.ipa, encoding="utf-8")
