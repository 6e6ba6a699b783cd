openapi: 3.0.3
info:
  title: Orthant API
  version: 1.0.0
  description: Email sign-in, scores and leaderboards for the Orthant app.
paths:
  /auth/request-code:
    post:
      operationId: requestCode
      description: Base class of the routes that ignore the Authorization header.
      summary: Mail a sign-in code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unavailable`: the mail cannot be queued.'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this token
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Base class of the routes that ignore the Authorization header.
      summary: Exchange a sign-in code for a token
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, or `invalid_code`: wrong, used or expired.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /health:
    get:
      operationId: getHealth
      description: Base class of the routes that ignore the Authorization header.
      summary: Check that the server reaches its database
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unavailable`: the database is unreachable.'
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Get the top 50 and the caller's own entry
      parameters:
      - in: query
        name: d
        schema:
          enum:
          - 3
          - 4
          - 5
          - 6
          type: integer
        description: The dimension.
        required: true
      - in: query
        name: difficulty
        schema:
          enum:
          - easy
          - normal
          - hard
          type: string
          minLength: 1
        required: true
      tags:
      - leaderboard
      security:
      - bearerToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /me:
    get:
      operationId: getProfile
      summary: Get the caller's profile
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
    patch:
      operationId: updateProfile
      summary: Change the display name
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdate'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
    delete:
      operationId: deleteAccount
      summary: Delete the account with its scores, score cards and tokens
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /me/score-cards:
    post:
      operationId: createScoreCard
      summary: Create a shareable picture of the caller's best time
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScoreCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoreCard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`: the caller has no score on this leaderboard.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /score-cards/{id}.png:
    get:
      operationId: getScoreCardImage
      description: Base class of the routes that ignore the Authorization header.
      summary: Get the picture of a score card
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - score-cards
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
  /scores:
    post:
      operationId: submitScore
      summary: Submit the time of a solve
      tags:
      - scores
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScoreSubmission'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoreResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: no valid token.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 4 KB.'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`implausible`: timeMs is out of range.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
          headers:
            Retry-After:
              description: Seconds until the request may be repeated.
              schema:
                type: integer
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
components:
  schemas:
    ApiError:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorCode'
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The messages for each field that failed validation.
      required:
      - error
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Difficulty:
      enum:
      - easy
      - normal
      - hard
      type: string
    Dimension:
      enum:
      - 3
      - 4
      - 5
      - 6
      type: integer
    ErrorCode:
      enum:
      - invalid_request
      - invalid_code
      - unauthorized
      - not_found
      - method_not_allowed
      - payload_too_large
      - implausible
      - rate_limited
      - server_error
      - unavailable
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Leaderboard:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        ownEntry:
          allOf:
          - $ref: '#/components/schemas/LeaderboardEntry'
          nullable: true
      required:
      - entries
      - ownEntry
    LeaderboardEntry:
      type: object
      properties:
        rank:
          type: integer
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        timeMs:
          type: integer
        achievedAt:
          type: string
          format: date-time
      required:
      - achievedAt
      - displayName
      - rank
      - timeMs
      - userId
    Profile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - userId
    ProfileUpdate:
      type: object
      properties:
        displayName:
          type: string
          description: Letters of any script, digits and spaces. The length counts
            after trimming.
          maxLength: 20
          minLength: 3
      required:
      - displayName
    ScoreCard:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    ScoreCardRequest:
      type: object
      properties:
        dimension:
          $ref: '#/components/schemas/Dimension'
        difficulty:
          $ref: '#/components/schemas/Difficulty'
      required:
      - difficulty
      - dimension
    ScoreResult:
      type: object
      properties:
        rank:
          type: integer
        bestTimeMs:
          type: integer
        isNewBest:
          type: boolean
          description: False for a repeated sessionId.
      required:
      - bestTimeMs
      - isNewBest
      - rank
    ScoreSubmission:
      type: object
      properties:
        dimension:
          $ref: '#/components/schemas/Dimension'
        difficulty:
          $ref: '#/components/schemas/Difficulty'
        timeMs:
          type: integer
          description: A value outside 1500 to 86400000 gets 422.
        achievedAt:
          type: string
          format: date-time
          description: A future value is clamped to the time of the request.
        sessionId:
          type: string
          format: uuid
          description: The idempotency key, unique per user.
      required:
      - achievedAt
      - difficulty
      - dimension
      - sessionId
      - timeMs
    SignInResult:
      type: object
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - token
      - userId
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          description: 6 digits. Spaces are ignored.
      required:
      - code
      - email
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
