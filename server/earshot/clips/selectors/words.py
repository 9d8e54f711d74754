from django.db.models import Case, Count, When

from earshot.clips.alphabet import OTHER_LETTER, get_letters
from earshot.clips.models import Word
from earshot.clips.results import DictionaryPage, WordCount
from earshot.clips.search.candidates import find_best_candidates
from earshot.clips.search.keys import MAX_NGRAM_LENGTH, parse_term
from earshot.clips.selectors.counts import count_clips
from earshot.text import Accent, Language, tokenize_text

DICTIONARY_PAGE_SIZE = 100
MAX_COMPLETION_COUNT = 8
# More than are returned, because some have no clips in the accent or as part of the phrase.
COMPLETION_CANDIDATE_COUNT = 40


def complete_term(text: str, language: Language, accent: Accent | None = None) -> list[WordCount]:
    """Complete the last word of `text` to terms that have clips: itself, then the most common."""
    typed_words = tokenize_text(text)
    if not typed_words:
        return []
    last_word = typed_words[-1]
    words = Word.objects.filter(language=language, norm__startswith=last_word.norm).order_by(
        Case(When(norm=last_word.norm, then=0), default=1), "-clip_count", "spelling"
    )
    # One statement rules out the words that never follow the last two typed ones.
    ngram_prefix = text[typed_words[-MAX_NGRAM_LENGTH:][0].start_index : last_word.start_index]
    queries = {
        word.text: parse_term(ngram_prefix + word.text, language, accent)
        for word in words[:COMPLETION_CANDIDATE_COUNT]
    }
    prefix = text[typed_words[0].start_index : last_word.start_index]
    terms = [prefix + word for word in find_best_candidates(queries)][:MAX_COMPLETION_COUNT]
    counts = count_clips(terms, language, accent)
    return [WordCount(term, clip_count) for term, clip_count in counts.items() if clip_count]


def get_dictionary_page(
    language: Language, letter: str | None = None, page_number: int = 1
) -> DictionaryPage:
    """Return one page of the words that have a verified clip, in alphabetical order."""
    words = Word.objects.filter(language=language, verified_clip_count__gt=0)
    counts = dict(words.values_list("letter").annotate(word_count=Count("*")))
    if letter:
        words = words.filter(letter=letter)
    page_start = (page_number - 1) * DICTIONARY_PAGE_SIZE
    page = words.order_by("sort_key", "spelling")[page_start : page_start + DICTIONARY_PAGE_SIZE]
    return DictionaryPage(
        count=counts.get(letter, 0) if letter else sum(counts.values()),
        words=[WordCount(word.text, word.clip_count) for word in page],
        word_counts_by_letter={
            letter: counts.get(letter, 0)
            for letter in get_letters(language)
            if letter != OTHER_LETTER or letter in counts
        },
    )
