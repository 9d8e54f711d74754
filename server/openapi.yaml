openapi: 3.0.3
info:
  title: Earshot API
  version: 1.0.0
  description: 'Read-only content: clips, pronunciations, stories, audiobooks and
    guides.'
paths:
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
components:
  schemas:
    Health:
      type: object
      description: Declares fields in snake_case and exposes them in camelCase.
      properties:
        status:
          type: string
      required:
      - status
