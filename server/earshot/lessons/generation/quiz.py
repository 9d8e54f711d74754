"""Listening questions: each plays a passage and asks about one of its words."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice
from random import Random

from earshot.lessons.exercises import Question, QuestionKind
from earshot.lessons.generation.content_words import ContentWord, Occurrence
from earshot.lessons.generation.distractors import DISTRACTOR_COUNT, select_distractors
from earshot.lessons.generation.key_words import compute_example_cost
from earshot.text import Accent, Language, Token

QUESTION_COUNT = 5
QUESTION_KINDS = (QuestionKind.MISSING_WORD, QuestionKind.HEARD_PHRASE)
# Words up to this frequency rank can be guessed without listening, so they are asked last.
BASIC_WORD_RANK = 600
# Bounds the lexicon queries for one question.
MAX_ATTEMPT_COUNT = 10
# Words on each side of the answer: in the passage that plays, and in a phrase option.
PASSAGE_RADIUS = 10
PHRASE_RADIUS = 2
BLANK = "_____"
ELLIPSIS = "…"
# These articles reveal whether the next word starts with a vowel.
REVEALING_NORMS = {"a", "an"}


@dataclass(frozen=True, slots=True)
class Excerpt:
    """The words of a sentence around an answer."""

    prefix: str
    suffix: str
    tokens: Sequence[Token]

    def fill_blank(self, word: str) -> str:
        return f"{self.prefix}{word}{self.suffix}"


def generate_quiz(
    words: Sequence[ContentWord], language: Language, accent: Accent, seed: str
) -> list[Question]:
    """Return one question for each fifth of the chapter; fewer only if it has too few words."""
    targets = sorted(
        ((word, item) for word in words for item in word.occurrences if _is_valid_target(item)),
        key=lambda target: target[1].token.start_ms,
    )
    random = Random(seed)
    questions = []
    used_lemmas = set()
    for part in range(QUESTION_COUNT):
        start, end = (len(targets) * index // QUESTION_COUNT for index in (part, part + 1))
        candidates = random.sample(targets[start:end], end - start)
        candidates.sort(key=lambda target: (_is_basic(target[0]), compute_example_cost(target[1])))
        unused = (target for target in candidates if target[0].description.lemma not in used_lemmas)
        for word, occurrence in islice(unused, MAX_ATTEMPT_COUNT):
            distractors = select_distractors(word, words, language, accent)
            if _are_valid_distractors(distractors, occurrence):
                options = random.sample([word.text, *distractors], len(distractors) + 1)
                kind = QUESTION_KINDS[part % len(QUESTION_KINDS)]
                questions.append(_build_question(kind, occurrence, options))
                used_lemmas.add(word.description.lemma)
                break
    return questions


def _is_basic(word: ContentWord) -> bool:
    return (word.description.frequency_rank or math.inf) <= BASIC_WORD_RANK


def _is_valid_target(occurrence: Occurrence) -> bool:
    tokens, index = occurrence.segment.tokens, occurrence.token_index
    is_revealed = index > 0 and tokens[index - 1].norm in REVEALING_NORMS
    return not is_revealed and sum(token.norm == occurrence.token.norm for token in tokens) == 1


def _are_valid_distractors(distractors: Sequence[str], occurrence: Occurrence) -> bool:
    spoken_words = {token.text for token in _cut_excerpt(occurrence, PASSAGE_RADIUS).tokens}
    return len(distractors) == DISTRACTOR_COUNT and spoken_words.isdisjoint(distractors)


def _build_question(kind: QuestionKind, occurrence: Occurrence, words: list[str]) -> Question:
    passage = _cut_excerpt(occurrence, PASSAGE_RADIUS)
    if kind == QuestionKind.MISSING_WORD:
        excerpt = passage.fill_blank(BLANK)
        prompt, options = f"Listen. Which word is missing? {excerpt}", words
    else:
        phrase = _cut_excerpt(occurrence, PHRASE_RADIUS)
        excerpt = None
        prompt, options = "Listen. Which of these do you hear?", list(map(phrase.fill_blank, words))
    return Question(
        prompt=prompt,
        options=options,
        correct_index=words.index(occurrence.token.text),
        start_ms=passage.tokens[0].start_ms,
        end_ms=passage.tokens[-1].end_ms,
        question_kind=kind,
        excerpt=excerpt,
    )


def _cut_excerpt(occurrence: Occurrence, radius: int) -> Excerpt:
    text, tokens, index = occurrence.segment.text, occurrence.segment.tokens, occurrence.token_index
    starts, ends = [], [0]
    for token in tokens:
        starts.append(text.index(token.text, ends[-1]))
        ends.append(starts[-1] + len(token.text))
    del ends[0]
    first, last = max(index - radius, 0), min(index + radius, len(tokens) - 1)
    prefix, suffix = text[: starts[index]], text[ends[index] :]
    if first > 0:
        prefix = ELLIPSIS + text[starts[first] : starts[index]]
    if last < len(tokens) - 1:
        suffix = text[ends[index] : ends[last]] + ELLIPSIS
    return Excerpt(prefix, suffix, tokens[first : last + 1])
