"""Forms that a word takes in running speech: weak forms, linking sounds and elision."""

from earshot.phonetics.symbols import VOWELS, Variety

Symbols = tuple[str, ...]


def _parse_forms(table: str) -> dict[str, list[Symbols]]:
    """Parse `word=symbol.symbol,symbol.symbol` items."""
    pairs = (item.split("=") for item in table.split())
    return {word: [tuple(form.split(".")) for form in forms.split(",")] for word, forms in pairs}


FRENCH_ELISIONS = _parse_forms(
    "c'=s d'=d j'=ʒ l'=l m'=m n'=n s'=s t'=t qu'=k jusqu'=ʒ.y.s.k lorsqu'=l.ɔ.ʁ.s.k "
    "puisqu'=p.ɥ.i.s.k quoiqu'=k.w.a.k"
)

# US English takes its alternative forms from CMUdict.
_ALTERNATIVE_FORMS = {
    Variety.ENGLISH_UK: _parse_forms(
        "a=ə,eɪ an=ə.n and=ə.n.d,ə.n are=ə as=ə.z at=ə.t been=b.ɪ.n but=b.ə.t can=k.ə.n "
        "could=k.ə.d do=d.ə for=f.ə from=f.ɹ.ə.m had=ə.d,h.ə.d has=ə.z,h.ə.z have=ə.v,h.ə.v he=i "
        "her=ə,h.ə him=ɪ.m his=ɪ.z of=ə.v than=ð.ə.n that=ð.ə.t the=ð.ə,ð.i them=ð.ə.m "
        "there=ð.ə to=t.ə us=ə.s was=w.ə.z were=w.ə with=w.ɪ.θ would=w.ə.d you=j.ə your=j.ə "
        "again=ə.ɡ.eɪ.n,ə.ɡ.ɛ.n either=iː.ð.ə,aɪ.ð.ə read=ɹ.ɛ.d,ɹ.iː.d live=l.ɪ.v,l.aɪ.v "
        "lives=l.ɪ.v.z,l.aɪ.v.z lead=l.ɛ.d,l.iː.d use=j.uː.z,j.uː.s close=k.l.əʊ.z,k.l.əʊ.s "
        "wind=w.ɪ.n.d,w.aɪ.n.d tear=t.ɪə,t.ɛə tears=t.ɪə.z,t.ɛə.z"
    ),
    Variety.SPANISH: _parse_forms("y=i,j"),
    Variety.FRENCH: _parse_forms(
        "est=ɛ il=i ils=i y=i,j plus=p.l.y,p.l.y.s tous=t.u,t.u.s six=s.i,s.i.s dix=d.i,d.i.s "
        "t=t huit=ɥ.i"
    ),
    Variety.GERMAN: _parse_forms("ist=ɪ.s nicht=n.ɪ.ç und=ʊ.n haben=h.aː.m einen=aɪ.n"),
}

_LIAISON_CONSONANTS = {"s": "z", "x": "z", "z": "z", "t": "t", "d": "t", "n": "n"}
_SCHWA = "ə"


def derive_forms(
    spelling: str, symbols: Symbols, variety: Variety, *, precedes_vowel: bool
) -> list[Symbols]:
    """Return `symbols`, the citation form of `spelling`, and its forms in running speech."""
    forms = [symbols, *_ALTERNATIVE_FORMS.get(variety, {}).get(spelling, ())]
    if variety is Variety.ENGLISH_UK and precedes_vowel and spelling.endswith(("r", "re")):
        forms += [(*form, "ɹ") for form in forms if form[-1] in VOWELS]
    if variety is Variety.SPANISH and "θ" in symbols:
        forms.append(tuple("s" if symbol == "θ" else symbol for symbol in symbols))
    if variety is Variety.FRENCH:
        liaison = _LIAISON_CONSONANTS.get(spelling[-1]) if precedes_vowel else None
        if liaison and spelling != "et":
            forms += [(*form, liaison) for form in forms if form[-1] != liaison]
        if _SCHWA in symbols[1:]:
            forms.append((symbols[0], *(symbol for symbol in symbols[1:] if symbol != _SCHWA)))
        if spelling.endswith(("e", "es")) and symbols[-1] not in VOWELS:
            forms.append((*symbols, _SCHWA))
    return forms
