openapi: 3.0.3
info:
  title: Earshot API
  version: 1.0.0
  description: 'Read-only content: clips, pronunciations, stories, audiobooks and
    guides.'
paths:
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
