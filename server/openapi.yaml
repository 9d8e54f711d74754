openapi: 3.0.3
info:
  title: Earshot API
  version: 1.0.0
  description: 'Read-only content: clips, pronunciations, stories, audiobooks and
    guides.'
paths:
  /audiobooks:
    get:
      operationId: listAudiobooks
      description: Every book with its chapters. Real voices come first.
      tags:
      - audiobooks
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Audiobook'
          description: ''
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /chapters/{id}:
    get:
      operationId: getChapter
      description: All that a chapter needs offline, except the audio file.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - chapters
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chapter'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /clips:
    get:
      operationId: getClips
      description: Several clips in the requested order. Ids that no longer exist
        are left out.
      parameters:
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: Up to 50 clip ids, comma-separated.
        required: true
      tags:
      - clips
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClipBatch'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /clips/{id}:
    get:
      operationId: getClip
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - clips
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /common-words:
    get:
      operationId: getCommonWords
      description: The everyday words and the guide terms, so that a phone can spot
        hard words itself.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      tags:
      - common-words
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommonWords'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /completions:
    get:
      operationId: getCompletions
      description: 'Type-ahead: completions of the last word that have clips.'
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Applies to English only.
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
          minLength: 1
        description: A word, name or phrase.
        required: true
      tags:
      - completions
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Completions'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /dictionary:
    get:
      operationId: getDictionary
      description: The words that have a verified clip, in the language's alphabetical
        order.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      - in: query
        name: letter
        schema:
          type: string
          minLength: 1
        description: 'A to Z, Ñ, or # for all others.'
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      tags:
      - dictionary
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DictionaryPage'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /guides:
    get:
      operationId: listGuides
      description: The topics of a language, without their entries.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      tags:
      - guides
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GuideSummary'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /guides/{id}:
    get:
      operationId: getGuide
      description: A topic's entries, each with the catalog's best clips of its term.
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Orders pronunciations and hits. English only.
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - guides
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when the database does.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /pronunciation/{lang}/{word}:
    get:
      operationId: getPronunciation
      description: Any word, name or phrase. One that no dictionary has gets an estimate.
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Applies to English only. The default is US.
      - in: query
        name: context
        schema:
          type: string
          default: ''
          maxLength: 1000
        description: The sentence that holds the word. It orders definitions and variants.
      - in: path
        name: lang
        schema:
          type: string
          enum:
          - de
          - en
          - es
          - fr
        required: true
      - in: query
        name: preferGuide
        schema:
          type: boolean
          default: false
        description: Use a guide's name even if it is spelled like an everyday word
          (Nice).
      - in: path
        name: word
        schema:
          type: string
        required: true
      tags:
      - pronunciation
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pronunciation'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /pronunciations:
    post:
      operationId: lookUpTerms
      description: The IPA, first definition and best hit of many terms. It changes
        nothing.
      tags:
      - pronunciations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TermBatch'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TermSummaries'
          description: ''
        '400':
          description: Invalid body.
          content:
            application/json:
              schema:
                type: object
        '415':
          description: The body is not JSON.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /search:
    get:
      operationId: searchClips
      description: The clips in which a term is spoken, best first, with one hit per
        clip.
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Applies to English only.
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
          minLength: 1
        description: A word, name or phrase.
        required: true
      tags:
      - search
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /stories:
    get:
      operationId: listStories
      description: Story summaries, from A1 to B2.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          minLength: 1
        description: Absent means every language.
      - in: query
        name: level
        schema:
          enum:
          - A1
          - A2
          - B1
          - B2
          type: string
          minLength: 1
      tags:
      - stories
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StorySummary'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /stories/{id}:
    get:
      operationId: getStory
      description: A story with its transcript, quiz, vocabulary and level insights.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - stories
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /suggestions:
    get:
      operationId: getSuggestions
      description: 'For a search with no results: nearby terms that have clips in
        the accent.'
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Applies to English only.
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
          minLength: 1
        description: A word, name or phrase.
        required: true
      tags:
      - suggestions
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestions'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
  /word-of-the-day:
    get:
      operationId: getWordOfTheDay
      parameters:
      - in: query
        name: accent
        schema:
          enum:
          - US
          - UK
          - AU
          type: string
          minLength: 1
        description: Selects the IPA, not the word.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The phone's local date.
        required: true
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - fr
          - de
          type: string
          default: en
          minLength: 1
      tags:
      - word-of-the-day
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordOfTheDay'
          description: ''
        '400':
          description: Invalid parameters.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items:
                    type: string
        '404':
          description: Not found.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                type: object
                properties:
                  detail:
                    type: string
                required:
                - detail
components:
  schemas:
    Accent:
      enum:
      - US
      - UK
      - AU
      - none
      type: string
    AccentCount:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        accent:
          $ref: '#/components/schemas/Accent'
        count:
          type: integer
      required:
      - accent
      - count
    Audiobook:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        title:
          type: string
        author:
          type: string
          description: Empty if unknown.
        lang:
          $ref: '#/components/schemas/Language'
        voice:
          $ref: '#/components/schemas/Accent'
        coverUrl:
          type: string
          format: uri
        color:
          type: string
          description: A dark background for white text.
          pattern: ^#[0-9a-f]{6}$
        isRetold:
          type: boolean
        isSynthetic:
          type: boolean
        source:
          $ref: '#/components/schemas/LessonSource'
        chapters:
          type: array
          items:
            $ref: '#/components/schemas/ChapterSummary'
          description: At least one, in order.
      required:
      - author
      - chapters
      - color
      - coverUrl
      - id
      - isRetold
      - isSynthetic
      - lang
      - source
      - title
      - voice
    Chapter:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        title:
          type: string
        durationMs:
          type: integer
        index:
          type: integer
          description: The chapter's number in its book.
        audioUrl:
          type: string
          format: uri
        audioBytes:
          type: integer
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          $ref: '#/components/schemas/Accent'
        isSynthetic:
          type: boolean
        source:
          $ref: '#/components/schemas/LessonSource'
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
        quiz:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        vocab:
          type: array
          items:
            type: string
          description: The words of `vocabulary`.
        vocabulary:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyItem'
        bookId:
          type: string
      required:
      - accent
      - audioBytes
      - audioUrl
      - bookId
      - durationMs
      - id
      - index
      - isSynthetic
      - lang
      - quiz
      - source
      - title
      - transcript
      - vocab
      - vocabulary
    ChapterSummary:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        title:
          type: string
        durationMs:
          type: integer
        index:
          type: integer
          description: The chapter's number in its book.
        audioUrl:
          type: string
          format: uri
        audioBytes:
          type: integer
      required:
      - audioBytes
      - audioUrl
      - durationMs
      - id
      - index
      - title
    Clip:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          $ref: '#/components/schemas/Accent'
        videoUrl:
          type: string
          format: uri
          description: Audio only if hasVideo is false.
        thumbnailUrl:
          type: string
          format: uri
        durationMs:
          type: integer
        hasVideo:
          type: boolean
        verified:
          type: boolean
        isSynthetic:
          type: boolean
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
        source:
          $ref: '#/components/schemas/ClipSource'
      required:
      - accent
      - durationMs
      - hasVideo
      - id
      - isSynthetic
      - lang
      - source
      - thumbnailUrl
      - transcript
      - verified
      - videoUrl
    ClipBatch:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Clip'
      required:
      - results
    ClipSource:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        offsetMs:
          type: integer
          description: Where the clip starts in the recording.
        title:
          type: string
        speaker:
          type: string
          description: Empty if unknown.
        license:
          type: string
        attribution:
          type: string
          description: Empty if unknown.
        url:
          type: string
          description: Empty if unknown.
      required:
      - attribution
      - id
      - license
      - offsetMs
      - speaker
      - title
      - url
    CommonWords:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        words:
          type: array
          items:
            type: string
          description: Everyday words, most frequent first.
        guideTerms:
          type: array
          items:
            type: string
      required:
      - guideTerms
      - words
    Completions:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WordCount'
      required:
      - results
    Definition:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        text:
          type: string
        partOfSpeech:
          allOf:
          - $ref: '#/components/schemas/PartOfSpeech'
          nullable: true
        example:
          type: string
          nullable: true
        lemma:
          type: string
          description: 'The headword that is defined: go for went.'
      required:
      - example
      - lemma
      - partOfSpeech
      - text
    DictionaryPage:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        count:
          type: integer
        next:
          type: string
          format: uri
          nullable: true
        previous:
          type: string
          format: uri
          nullable: true
        letters:
          type: array
          items:
            $ref: '#/components/schemas/LetterCount'
          description: The language's alphabet, in order.
        results:
          type: array
          items:
            $ref: '#/components/schemas/WordCount'
      required:
      - count
      - letters
      - next
      - previous
      - results
    FeaturedWord:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        word:
          type: string
        ipa:
          type: string
        definition:
          allOf:
          - $ref: '#/components/schemas/Definition'
          nullable: true
        clipCount:
          type: integer
        bestHit:
          $ref: '#/components/schemas/Hit'
      required:
      - bestHit
      - clipCount
      - definition
      - ipa
      - word
    Guide:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        lang:
          $ref: '#/components/schemas/Language'
        topic:
          type: string
          description: The title as authored.
        topicKey:
          type: string
          description: Names a title that the app translates, or empty.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/GuideEntry'
      required:
      - entries
      - id
      - lang
      - topic
      - topicKey
    GuideEntry:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        term:
          type: string
        ipa:
          type: string
        respelling:
          type: string
        audioUrl:
          type: string
          format: uri
          nullable: true
          description: Always a synthetic voice, made from the IPA. Null if none was
            generated.
        pronunciations:
          type: array
          items:
            $ref: '#/components/schemas/GuidePronunciation'
          description: The first is the requested accent's, which the fields above
            repeat.
        tips:
          type: string
        mistakes:
          type: array
          items:
            type: string
        clipIds:
          type: array
          items:
            type: string
        hits:
          type: array
          items:
            $ref: '#/components/schemas/Hit'
          description: The hit in each of `clipIds`, real voices first.
      required:
      - audioUrl
      - clipIds
      - hits
      - ipa
      - mistakes
      - pronunciations
      - respelling
      - term
      - tips
    GuidePronunciation:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        accent:
          allOf:
          - $ref: '#/components/schemas/Accent'
          description: '`none` applies to every accent.'
        ipa:
          type: string
        respelling:
          type: string
        audioUrl:
          type: string
          format: uri
          nullable: true
          description: Always a synthetic voice, made from the IPA. Null if none was
            generated.
      required:
      - accent
      - audioUrl
      - ipa
      - respelling
    GuideSummary:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        lang:
          $ref: '#/components/schemas/Language'
        topic:
          type: string
          description: The title as authored.
        topicKey:
          type: string
          description: Names a title that the app translates, or empty.
        entryCount:
          type: integer
      required:
      - entryCount
      - id
      - lang
      - topic
      - topicKey
    Health:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        status:
          type: string
      required:
      - status
    Hit:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        clipId:
          type: string
        term:
          type: string
        startMs:
          type: integer
        endMs:
          type: integer
        tokenIndex:
          type: integer
          description: The first token, counted across segments.
        tokenCount:
          type: integer
        isVerified:
          type: boolean
        phonemes:
          type: array
          items:
            $ref: '#/components/schemas/TimedPhoneme'
        clip:
          $ref: '#/components/schemas/Clip'
      required:
      - clip
      - clipId
      - endMs
      - isVerified
      - phonemes
      - startMs
      - term
      - tokenCount
      - tokenIndex
    Language:
      enum:
      - en
      - es
      - fr
      - de
      type: string
    LessonSource:
      type: object
      description: The credits of a Recording.
      properties:
        title:
          type: string
        speaker:
          type: string
          description: Empty if unknown.
        license:
          type: string
        attribution:
          type: string
          description: Empty if unknown.
        url:
          type: string
          description: Empty if unknown.
      required:
      - attribution
      - license
      - speaker
      - title
      - url
    LetterCount:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        letter:
          type: string
        wordCount:
          type: integer
      required:
      - letter
      - wordCount
    Level:
      enum:
      - A1
      - A2
      - B1
      - B2
      type: string
    LevelInsights:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        wordCount:
          type: integer
        wordsPerSentence:
          type: number
          format: double
        everydayWordShare:
          type: number
          format: double
          nullable: true
          description: From 0 to 1. Null until the lexicon is loaded.
        hardestWords:
          type: array
          items:
            type: string
          description: Rarest first.
      required:
      - everydayWordShare
      - hardestWords
      - wordCount
      - wordsPerSentence
    Manner:
      enum:
      - plosive
      - nasal
      - fricative
      - approximant
      - lateral
      - tap
      - trill
      - vowel
      type: string
    PartOfSpeech:
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - pronoun
      - determiner
      - preposition
      - conjunction
      - interjection
      - name
      type: string
    Phoneme:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        symbol:
          type: string
        visemeId:
          $ref: '#/components/schemas/VisemeId'
        tongueX:
          type: number
          format: double
        tongueY:
          type: number
          format: double
        durMs:
          type: integer
        syllableIndex:
          type: integer
        example:
          allOf:
          - $ref: '#/components/schemas/PhonemeExample'
          nullable: true
        poses:
          type: array
          items:
            $ref: '#/components/schemas/Pose'
          description: Two for a diphthong or an affricate, else one.
      required:
      - durMs
      - example
      - poses
      - syllableIndex
      - symbol
      - tongueX
      - tongueY
      - visemeId
    PhonemeExample:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        word:
          type: string
        start:
          type: integer
          description: word[start:end] spells the phoneme.
        end:
          type: integer
      required:
      - end
      - start
      - word
    Place:
      enum:
      - bilabial
      - labiodental
      - dental
      - alveolar
      - postalveolar
      - palatal
      - velar
      - uvular
      - glottal
      - front
      - central
      - back
      type: string
    Pose:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        visemeId:
          $ref: '#/components/schemas/VisemeId'
        place:
          $ref: '#/components/schemas/Place'
        manner:
          $ref: '#/components/schemas/Manner'
        isVoiced:
          type: boolean
        isNasal:
          type: boolean
        tongueX:
          type: number
          format: double
          description: 0 is front, 1 is back.
        tongueY:
          type: number
          format: double
          description: 0 is low, 1 is high.
        jawOpening:
          type: number
          format: double
        lipOpening:
          type: number
          format: double
        lipRounding:
          type: number
          format: double
        lipSpreading:
          type: number
          format: double
      required:
      - isNasal
      - isVoiced
      - jawOpening
      - lipOpening
      - lipRounding
      - lipSpreading
      - manner
      - place
      - tongueX
      - tongueY
      - visemeId
    Pronunciation:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        ipa:
          type: string
          description: Without slashes.
        syllables:
          type: array
          items:
            $ref: '#/components/schemas/Syllable'
        phonemes:
          type: array
          items:
            $ref: '#/components/schemas/Phoneme'
        isEstimated:
          type: boolean
          description: From rules, not a guide or dictionary.
        audioUrl:
          type: string
          format: uri
          nullable: true
          description: A guide's synthetic audio.
        word:
          type: string
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          allOf:
          - $ref: '#/components/schemas/Accent'
          description: 'The accent that is shown: UK when AU was requested.'
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
          description: One to three. The first is the main form.
        definitions:
          type: array
          items:
            $ref: '#/components/schemas/Definition'
          description: The best for the context first.
        synonyms:
          type: array
          items:
            type: string
        rhymes:
          type: array
          items:
            type: string
        soundAlikes:
          type: array
          items:
            type: string
        clipCount:
          type: integer
          description: In all accents.
        bestHit:
          allOf:
          - $ref: '#/components/schemas/Hit'
          nullable: true
          description: In the requested accent if it has a clip, else in another.
      required:
      - accent
      - audioUrl
      - bestHit
      - clipCount
      - definitions
      - ipa
      - isEstimated
      - lang
      - phonemes
      - rhymes
      - soundAlikes
      - syllables
      - synonyms
      - variants
      - word
    Question:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        prompt:
          type: string
          description: Complete; in English if the question is generated.
        options:
          type: array
          items:
            type: string
        correctIndex:
          type: integer
        questionKind:
          $ref: '#/components/schemas/QuestionKind'
        excerpt:
          type: string
          nullable: true
          description: The text to show under a translated instruction.
        startMs:
          type: integer
          nullable: true
          description: Where the answer is spoken.
        endMs:
          type: integer
          nullable: true
      required:
      - correctIndex
      - endMs
      - excerpt
      - options
      - prompt
      - questionKind
      - startMs
    QuestionKind:
      enum:
      - authored
      - missingWord
      - heardPhrase
      type: string
    SearchPage:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        count:
          type: integer
        next:
          type: string
          format: uri
          nullable: true
        previous:
          type: string
          format: uri
          nullable: true
        isCountCapped:
          type: boolean
          description: More than `count` clips match.
        otherAccents:
          type: array
          items:
            $ref: '#/components/schemas/AccentCount'
          description: Accents that have hits, when the requested accent has none.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Hit'
      required:
      - count
      - isCountCapped
      - next
      - otherAccents
      - previous
      - results
    Segment:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        startMs:
          type: integer
        endMs:
          type: integer
        text:
          type: string
        startsParagraph:
          type: boolean
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
      required:
      - endMs
      - startMs
      - startsParagraph
      - text
      - tokens
    Story:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        title:
          type: string
        durationMs:
          type: integer
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          $ref: '#/components/schemas/Accent'
        isSynthetic:
          type: boolean
        level:
          $ref: '#/components/schemas/Level'
        thumbnailUrl:
          type: string
          format: uri
        wpm:
          type: integer
          description: Per speaking minute.
        readingEase:
          type: number
          format: double
          description: Higher is easier. It may exceed 100.
        source:
          $ref: '#/components/schemas/LessonSource'
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
        quiz:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        vocab:
          type: array
          items:
            type: string
          description: The words of `vocabulary`.
        vocabulary:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyItem'
        videoUrl:
          type: string
          format: uri
          description: Audio only if hasVideo is false.
        hasVideo:
          type: boolean
        insights:
          $ref: '#/components/schemas/LevelInsights'
      required:
      - accent
      - durationMs
      - hasVideo
      - id
      - insights
      - isSynthetic
      - lang
      - level
      - quiz
      - readingEase
      - source
      - thumbnailUrl
      - title
      - transcript
      - videoUrl
      - vocab
      - vocabulary
      - wpm
    StorySummary:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        id:
          type: string
        title:
          type: string
        durationMs:
          type: integer
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          $ref: '#/components/schemas/Accent'
        isSynthetic:
          type: boolean
        level:
          $ref: '#/components/schemas/Level'
        thumbnailUrl:
          type: string
          format: uri
        wpm:
          type: integer
          description: Per speaking minute.
        readingEase:
          type: number
          format: double
          description: Higher is easier. It may exceed 100.
      required:
      - accent
      - durationMs
      - id
      - isSynthetic
      - lang
      - level
      - readingEase
      - thumbnailUrl
      - title
      - wpm
    Stress:
      enum:
      - none
      - primary
      - secondary
      type: string
    Suggestion:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        word:
          type: string
        clipCount:
          type: integer
        suggestionKind:
          $ref: '#/components/schemas/SuggestionKind'
      required:
      - clipCount
      - suggestionKind
      - word
    SuggestionKind:
      enum:
      - spelling
      - soundAlike
      - phraseWord
      type: string
    Suggestions:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - results
    Syllable:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        text:
          type: string
          description: Its letters, or its IPA if it has none (1984).
        ipa:
          type: string
        stress:
          $ref: '#/components/schemas/Stress'
        wordIndex:
          type: integer
          description: The word of a phrase that it belongs to.
      required:
      - ipa
      - stress
      - text
      - wordIndex
    TermBatch:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        lang:
          $ref: '#/components/schemas/Language'
        accent:
          $ref: '#/components/schemas/TermBatchAccent'
        terms:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 200
      required:
      - lang
      - terms
    TermBatchAccent:
      enum:
      - US
      - UK
      - AU
      type: string
    TermSummaries:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TermSummary'
          description: One per distinct term, in order.
      required:
      - results
    TermSummary:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        term:
          type: string
          description: Exactly as requested.
        ipa:
          type: string
          nullable: true
          description: Null if it has nothing to pronounce.
        isEstimated:
          type: boolean
        audioUrl:
          type: string
          format: uri
          nullable: true
        definition:
          allOf:
          - $ref: '#/components/schemas/Definition'
          nullable: true
        bestHit:
          allOf:
          - $ref: '#/components/schemas/Hit'
          nullable: true
      required:
      - audioUrl
      - bestHit
      - definition
      - ipa
      - isEstimated
      - term
    TimedPhoneme:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        symbol:
          type: string
        startMs:
          type: integer
        endMs:
          type: integer
      required:
      - endMs
      - startMs
      - symbol
    Token:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        text:
          type: string
        norm:
          type: string
        startMs:
          type: integer
        endMs:
          type: integer
      required:
      - endMs
      - norm
      - startMs
      - text
    Usage:
      enum:
      - latinAmerica
      - pastTense
      type: string
    Variant:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        ipa:
          type: string
          description: Without slashes.
        syllables:
          type: array
          items:
            $ref: '#/components/schemas/Syllable'
        phonemes:
          type: array
          items:
            $ref: '#/components/schemas/Phoneme'
        isEstimated:
          type: boolean
          description: From rules, not a guide or dictionary.
        audioUrl:
          type: string
          format: uri
          nullable: true
          description: A guide's synthetic audio.
        partOfSpeech:
          allOf:
          - $ref: '#/components/schemas/PartOfSpeech'
          nullable: true
        usage:
          allOf:
          - $ref: '#/components/schemas/Usage'
          nullable: true
      required:
      - audioUrl
      - ipa
      - isEstimated
      - partOfSpeech
      - phonemes
      - syllables
      - usage
    VisemeId:
      enum:
      - p
      - beta
      - f
      - th
      - t
      - l
      - s
      - sh
      - r
      - k
      - w
      - ee
      - ih
      - eh
      - ae
      - ah
      - uh
      - aw
      - oh
      - oo
      type: string
    VocabularyItem:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        word:
          type: string
        ipa:
          type: string
          nullable: true
          description: Without slashes.
        meaning:
          type: string
          nullable: true
        sentence:
          type: string
        startMs:
          type: integer
          description: Where the word is spoken.
        endMs:
          type: integer
      required:
      - endMs
      - ipa
      - meaning
      - sentence
      - startMs
      - word
    WordCount:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        word:
          type: string
        clipCount:
          type: integer
      required:
      - clipCount
      - word
    WordOfTheDay:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        result:
          allOf:
          - $ref: '#/components/schemas/FeaturedWord'
          nullable: true
          description: Null if no word has a clip.
      required:
      - result
