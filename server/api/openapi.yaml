openapi: 3.0.3
info:
  title: Korak API
  version: 1.0.0
  description: Text lengths count Unicode code points after trimming, so descriptions state them instead of maxLength. Requests give event times as venue wall-clock time; responses give RFC 3339 with the venue's offset.
servers:
  - {url: /api/v1}
security:
  - bearerToken: []

paths:
  /health:
    get:
      tags: [system]
      operationId: getHealth
      summary: Check that the server answers
      security: []
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /operator:
    get:
      tags: [system]
      operationId: getOperator
      summary: Get the operator's name and contact
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Operator'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/codes:
    post:
      tags: [account]
      operationId: createSignInCode
      summary: E-mail a one-time sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInCodeInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /auth/sessions:
    post:
      tags: [account]
      operationId: createSession
      summary: Exchange a code for a session, creating the account if needed
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SessionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/sessions/current:
    delete:
      tags: [account]
      operationId: deleteSession
      summary: Sign out
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /me:
    get:
      tags: [account]
      operationId: getCurrentUser
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      tags: [account]
      operationId: updateCurrentUser
      summary: Change the display name or settings
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [account]
      operationId: deleteCurrentUser
      summary: Delete the account; 409 sole_admin while it is the only admin of a school
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /me/deletion-preview:
    get:
      tags: [account]
      operationId: getAccountDeletionPreview
      summary: Get what deleting the account would affect
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountDeletionPreview'}
        default: {$ref: '#/components/responses/Failure'}

  /me/data.json:
    get:
      tags: [account]
      operationId: exportAccountData
      summary: Download all that is stored about the user
      security:
        - bearerToken: []
        - downloadToken: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {type: object, additionalProperties: true}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /me/push-tokens:
    post:
      tags: [account]
      operationId: registerPushToken
      summary: Assign a push token to the current session
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushTokenInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /download-links:
    post:
      tags: [account]
      operationId: createDownloadLink
      summary: Sign a download URL that is valid for 5 minutes
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DownloadLinkInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DownloadLink'}
        default: {$ref: '#/components/responses/Failure'}

  /styles:
    get:
      tags: [catalog]
      operationId: listStyles
      summary: List all dance styles
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StyleList'}
        default: {$ref: '#/components/responses/Failure'}

  /places:
    get:
      tags: [catalog]
      operationId: listPlaces
      summary: Search the city list; without q, list the cities nearest to lat and lng, or else suggested cities
      security: []
      parameters:
        - {$ref: '#/components/parameters/TextQuery'}
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlaceList'}
        default: {$ref: '#/components/responses/Failure'}

  /pins:
    post:
      tags: [catalog]
      operationId: parsePin
      summary: Read coordinates from pasted text, without requesting any link
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PinInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pin'}
        default: {$ref: '#/components/responses/Failure'}

  /photos:
    post:
      tags: [photo]
      operationId: uploadPhoto
      summary: Upload a photo of at most 15 MB and 50 megapixels
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Photo'}
        default: {$ref: '#/components/responses/Failure'}

  /photos/{id}:
    get:
      tags: [photo]
      operationId: getPhoto
      summary: Download a photo
      security: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - name: size
          in: query
          description: Defaults to full.
          schema: {$ref: '#/components/schemas/PhotoSize'}
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: {type: string, format: binary}
          headers:
            Cache-Control:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /schools:
    get:
      tags: [search]
      operationId: searchSchools
      summary: Search schools, sorted by distance or else by name
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/TextQuery'}
        - {$ref: '#/components/parameters/StyleQuery'}
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
        - {$ref: '#/components/parameters/RadiusQuery'}
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileCardList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [profile]
      operationId: createSchool
      summary: Create a school profile
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}

  /schools/{id}:
    get:
      tags: [profile]
      operationId: getSchool
      summary: Get a school profile
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      tags: [profile]
      operationId: updateSchool
      summary: Replace a school profile
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [profile]
      operationId: deleteSchool
      summary: Delete a school profile and cancel the future events that it hosts
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /schools/{id}/calendar.ics:
    get:
      tags: [calendar]
      operationId: exportSchoolCalendar
      summary: Download the public feed of a school
      security: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            text/calendar; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /teachers:
    get:
      tags: [search]
      operationId: searchTeachers
      summary: Search teachers, sorted by distance or else by name
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/TextQuery'}
        - {$ref: '#/components/parameters/StyleQuery'}
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
        - {$ref: '#/components/parameters/RadiusQuery'}
        - name: role
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/TeacherRole'}
            maxItems: 20
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileCardList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [profile]
      operationId: createTeacher
      summary: Create a teacher profile
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}

  /teachers/{id}:
    get:
      tags: [profile]
      operationId: getTeacher
      summary: Get a teacher profile
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      tags: [profile]
      operationId: updateTeacher
      summary: Replace a teacher profile
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [profile]
      operationId: deleteTeacher
      summary: Delete a teacher profile and cancel the future events that it hosts
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /teachers/{id}/calendar.ics:
    get:
      tags: [calendar]
      operationId: exportTeacherCalendar
      summary: Download the public feed of a teacher
      security: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            text/calendar; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /new-profiles:
    get:
      tags: [search]
      operationId: listNewProfiles
      summary: List the newest schools and teachers
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
        - {$ref: '#/components/parameters/RadiusQuery'}
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileCardList'}
        default: {$ref: '#/components/responses/Failure'}

  /me/profiles:
    get:
      tags: [profile]
      operationId: listManagedProfiles
      summary: List the user's teacher profiles and schools, complete on one page
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedProfileList'}
        default: {$ref: '#/components/responses/Failure'}

  /schools/{id}/members:
    get:
      tags: [profile]
      operationId: listMembers
      summary: List the team, complete on one page
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [profile]
      operationId: inviteMember
      summary: Invite a member by e-mail
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Failure'}

  /schools/{id}/members/{memberId}:
    patch:
      tags: [profile]
      operationId: updateMember
      summary: Change a member's role
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - name: memberId
          in: path
          required: true
          schema: {type: string}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [profile]
      operationId: removeMember
      summary: Remove a member, or leave the school
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - name: memberId
          in: path
          required: true
          schema: {type: string}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /events:
    get:
      tags: [search]
      operationId: searchEvents
      summary: Search published, unfinished events, sorted by start
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/TextQuery'}
        - {$ref: '#/components/parameters/StyleQuery'}
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
        - {$ref: '#/components/parameters/RadiusQuery'}
        - {$ref: '#/components/parameters/StartDateQuery'}
        - {$ref: '#/components/parameters/EndDateQuery'}
        - name: endsAfter
          in: query
          description: Only events that end after this instant.
          schema: {type: string, format: date-time}
        - name: teacherId
          in: query
          schema:
            type: array
            items: {type: string}
            maxItems: 20
        - name: schoolId
          in: query
          schema:
            type: array
            items: {type: string}
            maxItems: 20
        - name: type
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/EventType'}
            maxItems: 20
        - name: level
          in: query
          schema:
            type: array
            items: {$ref: '#/components/schemas/EventLevel'}
            maxItems: 20
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCardList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [event]
      operationId: createEvent
      summary: Create a draft, or one draft per occurrence; returns the first
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}:
    get:
      tags: [event]
      operationId: getEvent
      summary: Get an event; a draft is 404 to anyone who cannot edit it
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/LatQuery'}
        - {$ref: '#/components/parameters/LngQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      tags: [event]
      operationId: updateEvent
      summary: Edit an event, or apply its changed fields to the following occurrences too
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/ScopeQuery'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [event]
      operationId: deleteEvent
      summary: Delete a draft
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/ScopeQuery'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/publish:
    post:
      tags: [event]
      operationId: publishEvent
      summary: Publish a draft and every other draft of its series
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/cancel:
    post:
      tags: [event]
      operationId: cancelEvent
      summary: Cancel a published event
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/ScopeQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/copy:
    post:
      tags: [event]
      operationId: copyEvent
      summary: Copy the content into a new draft
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventCopyInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/occurrences:
    get:
      tags: [event]
      operationId: listOccurrences
      summary: List the occurrences of the event's series by start, complete on one page
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCardList'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/audience:
    get:
      tags: [event]
      operationId: getAudience
      summary: Count who a change or message would reach
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/ScopeQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Audience'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/messages:
    post:
      tags: [event]
      operationId: sendMessage
      summary: Notify everyone registered for or following the event
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageResult'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/teachers/{teacherId}:
    delete:
      tags: [event]
      operationId: unlistOwnTeacher
      summary: Remove the caller's teacher profile from an event
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - name: teacherId
          in: path
          required: true
          schema: {type: string}
        - {$ref: '#/components/parameters/ScopeQuery'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /publications:
    post:
      tags: [event]
      operationId: publishEvents
      summary: Publish several drafts and their series, with one notification per follower
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PublicationInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublicationResult'}
        default: {$ref: '#/components/responses/Failure'}

  /me/managed-events:
    get:
      tags: [event]
      operationId: listManagedEvents
      summary: List the events that the user can edit, with one item per series
      parameters:
        - name: period
          in: query
          required: true
          schema: {$ref: '#/components/schemas/ManagedEventsPeriod'}
        - name: seriesId
          in: query
          description: Lists each occurrence of this series instead, complete on one page.
          schema: {type: string}
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedEventList'}
        default: {$ref: '#/components/responses/Failure'}

  /follows:
    post:
      tags: [follow]
      operationId: createFollow
      summary: Follow an event, school or teacher; idempotent
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FollowInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [follow]
      operationId: deleteFollow
      summary: Unfollow; idempotent
      parameters:
        - name: targetType
          in: query
          required: true
          schema: {$ref: '#/components/schemas/TargetType'}
        - name: targetId
          in: query
          required: true
          schema: {type: string}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /me/follows:
    get:
      tags: [follow]
      operationId: listFollowedProfiles
      summary: List followed schools and teachers by name
      parameters:
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileCardList'}
        default: {$ref: '#/components/responses/Failure'}

  /me/events:
    get:
      tags: [follow]
      operationId: listMyEvents
      summary: List the events that the user follows or registered for
      parameters:
        - name: period
          in: query
          description: Defaults to upcoming.
          schema: {$ref: '#/components/schemas/MyEventsPeriod'}
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCardList'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/registrations:
    post:
      tags: [registration]
      operationId: createRegistration
      summary: Register for an event
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistrationInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Registration'}
        default: {$ref: '#/components/responses/Failure'}
    get:
      tags: [registration]
      operationId: listRegistrations
      summary: List attendees in order of registration, complete on one page
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RegistrationList'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/series-registrations:
    post:
      tags: [registration]
      operationId: createSeriesRegistrations
      summary: Register for this and each following open occurrence
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistrationInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RegistrationList'}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/registrations.csv:
    get:
      tags: [registration]
      operationId: exportRegistrations
      summary: Download the attendees as CSV
      security:
        - bearerToken: []
        - downloadToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            text/csv; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /registrations/{id}:
    delete:
      tags: [registration]
      operationId: cancelRegistration
      summary: Cancel a registration as its attendee or an organizer; idempotent
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - {$ref: '#/components/parameters/ScopeQuery'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /registrations/{id}/confirm:
    post:
      tags: [registration]
      operationId: confirmRegistration
      summary: Confirm a waitlisted registration
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
        - name: increaseCapacity
          in: query
          description: On a full event, adds one place for this registration.
          schema: {type: boolean}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Registration'}
        default: {$ref: '#/components/responses/Failure'}

  /registrations/{id}/check-in:
    put:
      tags: [registration]
      operationId: createCheckIn
      summary: Check a confirmed attendee in; idempotent
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [registration]
      operationId: deleteCheckIn
      summary: Undo a check-in; idempotent
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /notifications:
    get:
      tags: [notification]
      operationId: listNotifications
      summary: List the inbox, newest first
      parameters:
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Failure'}

  /notifications/read-all:
    post:
      tags: [notification]
      operationId: markAllNotificationsRead
      summary: Mark the whole inbox read
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /notifications/{id}/read:
    post:
      tags: [notification]
      operationId: markNotificationRead
      summary: Mark one notification read
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /email-unsubscriptions:
    post:
      tags: [account]
      operationId: unsubscribeFromEmail
      summary: Turn notifyByEmail off from the link in an e-mail (RFC 8058)
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema: {type: string}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/views:
    post:
      tags: [statistics]
      operationId: recordView
      summary: Count one opening of the event, unless the caller can edit it
      security:
        - {}
        - bearerToken: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /statistics:
    get:
      tags: [statistics]
      operationId: getStatistics
      summary: Get figures for the published and cancelled events that the user can edit
      parameters:
        - {$ref: '#/components/parameters/StartDateQuery'}
        - {$ref: '#/components/parameters/EndDateQuery'}
        - {$ref: '#/components/parameters/ProfileIdQuery'}
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Statistics'}
        default: {$ref: '#/components/responses/Failure'}

  /statistics.csv:
    get:
      tags: [statistics]
      operationId: exportStatistics
      summary: Download the figures as CSV
      security:
        - bearerToken: []
        - downloadToken: []
      parameters:
        - {$ref: '#/components/parameters/StartDateQuery'}
        - {$ref: '#/components/parameters/EndDateQuery'}
        - {$ref: '#/components/parameters/ProfileIdQuery'}
      responses:
        '200':
          description: OK
          content:
            text/csv; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /events/{id}/calendar.ics:
    get:
      tags: [calendar]
      operationId: exportEventCalendar
      summary: Download one event as iCalendar
      security: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            text/calendar; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /me/calendar-subscription:
    get:
      tags: [calendar]
      operationId: getCalendarSubscription
      summary: Get the private feed link for My events
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarSubscription'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      tags: [calendar]
      operationId: createCalendarSubscription
      summary: Create the private feed link; idempotent
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarSubscription'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [calendar]
      operationId: deleteCalendarSubscription
      summary: Revoke the private feed link
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /calendar-subscriptions/{id}/calendar.ics:
    get:
      tags: [calendar]
      operationId: exportSubscriptionCalendar
      summary: Download the private feed; id is its secret token
      security: []
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '200':
          description: OK
          content:
            text/calendar; charset=utf-8:
              schema: {type: string, format: binary}
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}

  /calendar-imports:
    post:
      tags: [calendar]
      operationId: importCalendar
      summary: Create drafts from an iCalendar file of at most 20 MB, hosted by schoolId or teacherId
      parameters:
        - name: schoolId
          in: query
          schema: {type: string}
        - name: teacherId
          in: query
          schema: {type: string}
        - name: style
          in: query
          required: true
          schema:
            type: array
            items: {type: string}
        - name: type
          in: query
          required: true
          schema: {$ref: '#/components/schemas/EventType'}
        - name: level
          in: query
          description: Defaults to all.
          schema: {$ref: '#/components/schemas/EventLevel'}
        - name: city
          in: query
          required: true
          schema: {type: string}
        - name: lat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lng
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: timeZone
          in: query
          required: true
          schema: {type: string}
        - name: dryRun
          in: query
          description: Returns the preview and stores nothing.
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          text/calendar:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarImport'}
        default: {$ref: '#/components/responses/Failure'}

  /reports:
    post:
      tags: [moderation]
      operationId: createReport
      summary: Report an event or profile to the operator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /me/blocks:
    get:
      tags: [moderation]
      operationId: listBlockedProfiles
      summary: List blocked profiles by name
      parameters:
        - {$ref: '#/components/parameters/PageQuery'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileCardList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [moderation]
      operationId: createBlock
      summary: Block a profile; idempotent
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BlockInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

  /me/blocks/{id}:
    delete:
      tags: [moderation]
      operationId: deleteBlock
      summary: Unblock the profile with this id; idempotent
      parameters:
        - {$ref: '#/components/parameters/IdPath'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
    downloadToken:
      type: apiKey
      in: query
      name: downloadToken
      description: Issued by POST /download-links for one path and query.
  parameters:
    IdPath:
      name: id
      in: path
      required: true
      schema: {type: string}
    PageQuery:
      name: page
      in: query
      description: Counted from 1, with 20 items a page.
      schema: {type: integer, minimum: 1, maximum: 500}
    TextQuery:
      name: q
      in: query
      description: At most 200 characters.
      schema: {type: string}
    StyleQuery:
      name: style
      in: query
      schema:
        type: array
        items: {type: string}
        maxItems: 100
    LatQuery:
      name: lat
      in: query
      schema: {$ref: '#/components/schemas/Latitude'}
    LngQuery:
      name: lng
      in: query
      schema: {$ref: '#/components/schemas/Longitude'}
    RadiusQuery:
      name: radiusKm
      in: query
      description: Requires lat and lng. Without it, distance does not limit the results.
      schema:
        type: number
        format: double
        minimum: 0
        exclusiveMinimum: true
        maximum: 20040
    StartDateQuery:
      name: startDate
      in: query
      schema: {$ref: '#/components/schemas/LocalDate'}
    EndDateQuery:
      name: endDate
      in: query
      description: Inclusive.
      schema: {$ref: '#/components/schemas/LocalDate'}
    ScopeQuery:
      name: scope
      in: query
      description: Defaults to this.
      schema: {$ref: '#/components/schemas/SeriesScope'}
    ProfileIdQuery:
      name: profileId
      in: query
      description: Only events that this profile hosts or is listed on.
      schema: {type: string}
  responses:
    Failure:
      description: 400, 401, 403, 404, 409, 413 or 429; 503 when SMTP, photo storage or the database is unavailable.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
  schemas:
    ClientId:
      type: string
      description: Client-generated UUID. A repeat by the same user returns the first result; any other user gets 409 id_conflict.
      pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$

    LocalDate:
      type: string
      pattern: ^\d{4}-\d{2}-\d{2}$
      description: Calendar date at the venue, as YYYY-MM-DD.

    WallClockTime:
      type: string
      pattern: ^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$
      description: Wall-clock time at the venue, as YYYY-MM-DDTHH:MM.

    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90

    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180

    ErrorCode:
      type: string
      enum:
        [
          validation_failed,
          unauthenticated,
          forbidden,
          not_found,
          id_conflict,
          payload_too_large,
          rate_limited,
          internal_error,
          service_unavailable,
          invalid_code,
          code_expired,
          account_suspended,
          sole_admin,
          last_admin,
          already_member,
          host_required,
          teacher_opted_out,
          version_conflict,
          invalid_status,
          event_ended,
          too_many_occurrences,
          duration_too_long,
          capacity_below_confirmed,
          registration_not_open,
          already_registered,
          event_full,
          unsupported_image,
          image_too_large,
          invalid_coordinates,
          invalid_calendar,
          too_many_entries,
          invalid_link,
        ]

    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          too_small,
          too_large,
          too_many,
          unknown_value,
          not_after_start,
        ]

    FieldError:
      type: object
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/FieldErrorCode'}
        limit: {type: integer}

    ErrorDetails:
      type: object
      description: Values that the app interpolates into the translated message.
      properties:
        limit:
          type: integer
          description: The limit that was exceeded; in megabytes for payload_too_large and megapixels for image_too_large.
        confirmedCount: {type: integer}
        lastValidDate: {$ref: '#/components/schemas/LocalDate'}
        remainingAttempts: {type: integer}

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          type: string
          description: Technical English that names the parameter and value.
        details: {$ref: '#/components/schemas/ErrorDetails'}
        fields:
          type: object
          description: Keyed by request field or parameter; nested fields are joined with a dot.
          additionalProperties: {$ref: '#/components/schemas/FieldError'}

    Language:
      type: string
      enum: [en, sl]

    SignInCodeInput:
      type: object
      required: [email]
      properties:
        email: {type: string}
        language:
          allOf:
            - {$ref: '#/components/schemas/Language'}
          nullable: true

    SessionInput:
      type: object
      required: [email, code]
      properties:
        email: {type: string}
        code: {type: string}

    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}

    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          language,
          notifyChanges,
          notifyNewEvents,
          notifyByEmail,
          createdAt,
          followedProfileCount,
          isOrganizer,
        ]
      properties:
        id: {type: string}
        email: {type: string}
        displayName:
          type: string
          description: Empty until the user has chosen one.
        language: {$ref: '#/components/schemas/Language'}
        notifyChanges: {type: boolean}
        notifyNewEvents: {type: boolean}
        notifyByEmail: {type: boolean}
        createdAt: {type: string, format: date-time}
        followedProfileCount: {type: integer}
        isOrganizer:
          type: boolean
          description: The user owns a teacher profile or is an active member of a school.

    UserPatch:
      type: object
      properties:
        displayName:
          type: string
          nullable: true
          description: 1 to 80 characters.
        language:
          allOf:
            - {$ref: '#/components/schemas/Language'}
          nullable: true
        notifyChanges: {type: boolean, nullable: true}
        notifyNewEvents: {type: boolean, nullable: true}
        notifyByEmail: {type: boolean, nullable: true}

    PushTokenInput:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 4096}

    AccountDeletionPreview:
      type: object
      required: [futureEventCount, soleAdminSchools]
      properties:
        futureEventCount:
          type: integer
          description: Published events that the deletion cancels.
        soleAdminSchools:
          type: array
          items: {$ref: '#/components/schemas/ProfileCard'}
          description: Schools that block the deletion.

    DownloadLinkInput:
      type: object
      required: [path]
      properties:
        path:
          type: string
          description: Path and query, below the base path, of an operation that accepts downloadToken.

    DownloadLink:
      type: object
      required: [url, expiresAt]
      properties:
        url:
          type: string
          description: Relative to the server origin.
        expiresAt: {type: string, format: date-time}

    Operator:
      type: object
      description: Who runs this server, for the privacy page and the terms.
      required: [name, contactEmail]
      properties:
        name: {type: string}
        contactEmail: {type: string}

    StyleFamily:
      type: string
      enum:
        [
          swing,
          salsa,
          bachata,
          kizomba,
          partner,
          ballroom,
          folk,
          street,
          stage,
          world,
          miscellaneous,
        ]

    Style:
      type: object
      required: [slug, nameEn, nameSl, family]
      properties:
        slug: {type: string}
        nameEn: {type: string}
        nameSl: {type: string}
        family: {$ref: '#/components/schemas/StyleFamily'}

    StyleList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Style'}
        hasMore: {type: boolean}

    Place:
      type: object
      required: [name, countryCode, lat, lng, timeZone]
      properties:
        name: {type: string}
        countryCode: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        timeZone: {type: string}

    PlaceList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Place'}
        hasMore: {type: boolean}

    PinInput:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: Pasted coordinates or a map link, at most 2,000 characters.

    Pin:
      type: object
      required: [lat, lng, nearestPlace]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        nearestPlace: {$ref: '#/components/schemas/Place'}

    Photo:
      type: object
      required: [url]
      properties:
        url:
          type: string
          description: Relative to the server origin. Pass it as photoUrl or coverUrl.

    PhotoSize:
      type: string
      enum: [card, full]

    ProfileKind:
      type: string
      enum: [school, teacher]

    TeacherRole:
      type: string
      enum: [teacher, artist, DJ, musician]

    ProfileCard:
      type: object
      required: [id, kind, name, styles, city, isFollowed]
      properties:
        id: {type: string}
        kind: {$ref: '#/components/schemas/ProfileKind'}
        name: {type: string}
        styles:
          type: array
          items: {type: string}
        city: {type: string}
        role: {$ref: '#/components/schemas/TeacherRole'}
        distanceKm: {type: number, format: double}
        photoUrl:
          type: string
          description: Relative to the server origin; append ?size=card for the small size.
        isFollowed: {type: boolean}

    ProfileCardList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ProfileCard'}
        hasMore: {type: boolean}

    Profile:
      allOf:
        - {$ref: '#/components/schemas/ProfileCard'}
        - type: object
          required:
            [
              lat,
              lng,
              hasPin,
              address,
              timeZone,
              bio,
              followerCount,
              isBlocked,
              canEdit,
              futureEventCount,
              team,
              schools,
            ]
          properties:
            lat: {$ref: '#/components/schemas/Latitude'}
            lng: {$ref: '#/components/schemas/Longitude'}
            hasPin: {type: boolean}
            address: {type: string}
            timeZone: {type: string}
            bio: {type: string}
            websiteUrl: {type: string}
            followerCount: {type: integer}
            isBlocked: {type: boolean}
            canEdit: {type: boolean}
            futureEventCount:
              type: integer
              description: Published, unfinished events that the profile hosts; deleting it cancels them.
            team:
              type: array
              items: {$ref: '#/components/schemas/ProfileCard'}
              description: For a school, the teacher profiles of its active members.
            schools:
              type: array
              items: {$ref: '#/components/schemas/ProfileCard'}
              description: For a teacher, the schools whose team lists the profile.

    ProfileInput:
      type: object
      required: [name, styles, city, lat, lng]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        name: {type: string, description: 1 to 120 characters.}
        styles:
          type: array
          items: {type: string}
          description: 1 to 20 style slugs.
        city: {type: string, description: 1 to 120 characters.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        hasPin: {type: boolean, nullable: true}
        address:
          type: string
          nullable: true
          description: At most 200 characters.
        role:
          allOf:
            - {$ref: '#/components/schemas/TeacherRole'}
          nullable: true
          description: Teachers only; defaults to teacher.
        bio:
          type: string
          nullable: true
          description: At most 20,000 characters.
        photoUrl: {type: string, nullable: true}
        websiteUrl:
          type: string
          nullable: true
          description: http or https, at most 2,000 characters. An address without a scheme gets https.

    MemberRole:
      type: string
      enum: [admin, teacher]

    MemberStatus:
      type: string
      enum: [pending, active]

    ManagedProfile:
      type: object
      description: A teacher profile that the user owns, or a school where the user is an active member.
      required: [profile, followerCount, canEdit]
      properties:
        profile: {$ref: '#/components/schemas/ProfileCard'}
        followerCount: {type: integer}
        canEdit: {type: boolean}
        memberId: {type: string}
        memberRole: {$ref: '#/components/schemas/MemberRole'}

    ManagedProfileList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ManagedProfile'}
        hasMore: {type: boolean}

    Member:
      type: object
      required: [id, email, role, status, isCurrentUser]
      properties:
        id: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/MemberRole'}
        status: {$ref: '#/components/schemas/MemberStatus'}
        isCurrentUser: {type: boolean}

    MemberList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Member'}
        hasMore: {type: boolean}

    MemberInput:
      type: object
      required: [email, role]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        email: {type: string}
        role: {$ref: '#/components/schemas/MemberRole'}

    MemberPatch:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/MemberRole'}

    EventType:
      type: string
      enum: [class, workshop, festival, social, performance]

    EventLevel:
      type: string
      enum: [all, beginner, intermediate, advanced]

    EventStatus:
      type: string
      enum: [draft, published, cancelled]

    SeriesScope:
      type: string
      enum: [this, following]

    RecurrenceRule:
      type: string
      description: custom marks an imported series and is refused in requests.
      enum: [weekly, biweekly, monthly, custom]

    Recurrence:
      type: object
      description: until is inclusive. At most 52 occurrences remain after skippedDates.
      required: [rule, until]
      properties:
        rule: {$ref: '#/components/schemas/RecurrenceRule'}
        until: {$ref: '#/components/schemas/LocalDate'}
        skippedDates:
          type: array
          items: {$ref: '#/components/schemas/LocalDate'}
        isLastWeekday:
          type: boolean
          description: For a monthly rule that starts on the last such weekday of its month. Defaults to true ("last Saturday"); false on a fourth weekday means "fourth Saturday".

    EventInput:
      type: object
      required: [title, type, level, styles, startAt, endAt, timeZone, venue, city, lat, lng]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        title: {type: string, description: 3 to 120 characters.}
        type: {$ref: '#/components/schemas/EventType'}
        level: {$ref: '#/components/schemas/EventLevel'}
        styles:
          type: array
          items: {type: string}
          description: 1 to 20 style slugs.
        startAt: {$ref: '#/components/schemas/WallClockTime'}
        endAt: {$ref: '#/components/schemas/WallClockTime'}
        timeZone: {type: string, description: IANA name.}
        venue: {type: string, description: 1 to 200 characters.}
        address:
          type: string
          nullable: true
          description: At most 200 characters.
        city: {type: string, description: 1 to 120 characters.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        hasPin:
          type: boolean
          nullable: true
          description: The coordinates are the venue's, not the city's.
        schoolId:
          type: string
          nullable: true
          description: The host school. Without it, the host is the first listed teacher profile that the creator owns.
        teacherIds:
          type: array
          items: {type: string}
          nullable: true
          description: At most 100.
        description:
          type: string
          nullable: true
          description: At most 20,000 characters.
        priceText:
          type: string
          nullable: true
          description: At most 200 characters.
        coverUrl: {type: string, nullable: true}
        websiteUrl:
          type: string
          nullable: true
          description: http or https, at most 2,000 characters. An address without a scheme gets https.
        capacity:
          type: integer
          nullable: true
          description: Absent means unlimited.
          minimum: 1
          maximum: 5000
        roleRequired: {type: boolean, nullable: true}
        maxRoleImbalance:
          type: integer
          nullable: true
          description: Requires roleRequired.
          minimum: 1
          maximum: 50
        registrationOpen: {type: boolean, nullable: true}
        regOpensAt:
          allOf:
            - {$ref: '#/components/schemas/WallClockTime'}
          nullable: true
        regClosesAt:
          allOf:
            - {$ref: '#/components/schemas/WallClockTime'}
          nullable: true
        recurrence:
          allOf:
            - {$ref: '#/components/schemas/Recurrence'}
          nullable: true
          description: In an update, a value that differs from the stored one replaces the series of a draft, starting at this occurrence, and so does a new start date with scope=following; absent keeps the series.

    EventUpdate:
      allOf:
        - {$ref: '#/components/schemas/EventInput'}
        - type: object
          required: [version]
          properties:
            version:
              type: integer
              description: The version that the edit started from.
            removeRecurrence:
              type: boolean
              nullable: true
              description: Makes a draft a single event and deletes the other drafts of its series.

    EventCopyInput:
      type: object
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true

    DanceRole:
      type: string
      enum: [leader, follower, none]

    RegistrationStatus:
      type: string
      enum: [confirmed, waitlisted, cancelled_by_user, cancelled_by_organizer]

    RegistrationSummary:
      type: object
      description: The caller's latest registration for an event, unless the caller cancelled it.
      required: [id, status]
      properties:
        id: {type: string}
        status: {$ref: '#/components/schemas/RegistrationStatus'}
        waitlistPosition: {type: integer}

    EventCard:
      type: object
      required:
        [
          id,
          title,
          type,
          level,
          styles,
          status,
          startAt,
          endAt,
          timeZone,
          venue,
          city,
          priceText,
          registrationOpen,
          isFollowed,
        ]
      properties:
        id: {type: string}
        title: {type: string}
        type: {$ref: '#/components/schemas/EventType'}
        level: {$ref: '#/components/schemas/EventLevel'}
        styles:
          type: array
          items: {type: string}
        status: {$ref: '#/components/schemas/EventStatus'}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        timeZone: {type: string}
        venue: {type: string}
        city: {type: string}
        priceText: {type: string}
        seriesId: {type: string}
        seriesRule: {$ref: '#/components/schemas/RecurrenceRule'}
        coverUrl:
          type: string
          description: Relative to the server origin; append ?size=card for the small size.
        registrationOpen: {type: boolean}
        remainingCapacity: {type: integer}
        distanceKm:
          type: number
          format: double
          description: Present when the request has lat and lng.
        isFollowed: {type: boolean}
        registration: {$ref: '#/components/schemas/RegistrationSummary'}

    EventCardList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/EventCard'}
        hasMore: {type: boolean}

    ChangedField:
      type: string
      enum: [startAt, endAt, venue]

    EventChange:
      type: object
      required:
        [
          fields,
          isLastMinute,
          changedAt,
          previousStartAt,
          previousEndAt,
          previousVenue,
          previousAddress,
          previousCity,
        ]
      properties:
        fields:
          type: array
          items: {$ref: '#/components/schemas/ChangedField'}
        isLastMinute: {type: boolean}
        changedAt: {type: string, format: date-time}
        previousStartAt: {type: string, format: date-time}
        previousEndAt: {type: string, format: date-time}
        previousVenue: {type: string}
        previousAddress: {type: string}
        previousCity: {type: string}

    RegistrationState:
      type: string
      description: Whether a new registration is accepted now. full still accepts one onto the waitlist.
      enum: [not_offered, not_yet_open, open, full, closed, cancelled, ended]

    RegistrationCounts:
      type: object
      description: leaderCount and followerCount count confirmed registrations by dance role.
      required: [confirmedCount, leaderCount, followerCount, waitlistCount]
      properties:
        confirmedCount: {type: integer}
        leaderCount: {type: integer}
        followerCount: {type: integer}
        waitlistCount: {type: integer}

    EventDetail:
      allOf:
        - {$ref: '#/components/schemas/EventCard'}
        - type: object
          required:
            [
              version,
              address,
              lat,
              lng,
              hasPin,
              description,
              teacherIds,
              teachers,
              ownTeacherIds,
              roleRequired,
              registrationState,
              counts,
              waitlistedRoles,
              canEdit,
              canManageHost,
              canViewAttendees,
              updatedAt,
            ]
          properties:
            version: {type: integer}
            address: {type: string}
            lat: {$ref: '#/components/schemas/Latitude'}
            lng: {$ref: '#/components/schemas/Longitude'}
            hasPin: {type: boolean}
            description: {type: string}
            websiteUrl: {type: string}
            schoolId: {type: string}
            hostTeacherId: {type: string}
            host:
              allOf:
                - {$ref: '#/components/schemas/ProfileCard'}
              description: Absent once the host profile is deleted.
            teacherIds:
              type: array
              items: {type: string}
            teachers:
              type: array
              items: {$ref: '#/components/schemas/ProfileCard'}
            ownTeacherIds:
              type: array
              items: {type: string}
              description: The listed teacher profiles that the caller owns.
            capacity: {type: integer}
            roleRequired: {type: boolean}
            maxRoleImbalance: {type: integer}
            regOpensAt: {type: string, format: date-time}
            regClosesAt: {type: string, format: date-time}
            registrationState: {$ref: '#/components/schemas/RegistrationState'}
            counts: {$ref: '#/components/schemas/RegistrationCounts'}
            waitlistedRoles:
              type: array
              items: {$ref: '#/components/schemas/DanceRole'}
              description: The roles for which a new registration would be waitlisted.
            recurrence: {$ref: '#/components/schemas/Recurrence'}
            lastChange: {$ref: '#/components/schemas/EventChange'}
            canEdit: {type: boolean}
            canManageHost: {type: boolean}
            canViewAttendees: {type: boolean}
            updatedAt: {type: string, format: date-time}

    Audience:
      type: object
      description: The distinct users, without the caller, that a change or message addresses.
      required: [recipientCount, registeredCount, followerCount, occurrenceCount]
      properties:
        recipientCount: {type: integer}
        registeredCount: {type: integer}
        followerCount:
          type: integer
          description: Followers who are not registered.
        occurrenceCount: {type: integer}

    MessageInput:
      type: object
      required: [body]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        body: {type: string, description: 1 to 500 characters.}

    MessageResult:
      type: object
      required: [recipientCount]
      properties:
        recipientCount: {type: integer}

    PublicationInput:
      type: object
      required: [eventIds]
      properties:
        eventIds:
          type: array
          items: {type: string}
          minItems: 1
          maxItems: 500

    PublicationResult:
      type: object
      required: [eventCount]
      properties:
        eventCount: {type: integer, description: Published occurrences.}

    MyEventsPeriod:
      type: string
      enum: [upcoming, past]

    ManagedEventsPeriod:
      type: string
      enum: [upcoming, drafts, past]

    ManagedEvent:
      type: object
      required: [event, counts, canManageHost, canViewAttendees, occurrenceCount]
      properties:
        event: {$ref: '#/components/schemas/EventCard'}
        capacity: {type: integer}
        counts: {$ref: '#/components/schemas/RegistrationCounts'}
        canManageHost: {type: boolean}
        canViewAttendees: {type: boolean}
        occurrenceCount:
          type: integer
          description: Occurrences of the series in the period; 1 for a single event.

    ManagedEventList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ManagedEvent'}
        hasMore: {type: boolean}

    TargetType:
      type: string
      enum: [event, school, teacher]

    FollowInput:
      type: object
      required: [targetType, targetId]
      properties:
        targetType: {$ref: '#/components/schemas/TargetType'}
        targetId: {type: string}

    BlockInput:
      type: object
      required: [profileId]
      properties:
        profileId: {type: string}

    ReportReason:
      type: string
      enum: [spam, misleading, offensive, impersonation, other]

    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        targetType: {$ref: '#/components/schemas/TargetType'}
        targetId: {type: string}
        reason: {$ref: '#/components/schemas/ReportReason'}
        comment:
          type: string
          nullable: true
          description: At most 1,000 characters.

    RegistrationInput:
      type: object
      required: [attendeeName, hasConsent]
      properties:
        id:
          allOf:
            - {$ref: '#/components/schemas/ClientId'}
          nullable: true
        attendeeName: {type: string, description: 1 to 120 characters.}
        partnerName:
          type: string
          nullable: true
          description: At most 120 characters.
        danceRole:
          allOf:
            - {$ref: '#/components/schemas/DanceRole'}
          nullable: true
        hasConsent: {type: boolean, description: Must be true.}

    Registration:
      type: object
      required: [id, eventId, status, attendeeName, danceRole, createdAt]
      properties:
        id: {type: string}
        eventId: {type: string}
        status: {$ref: '#/components/schemas/RegistrationStatus'}
        waitlistPosition: {type: integer}
        attendeeName: {type: string}
        partnerName: {type: string}
        danceRole: {$ref: '#/components/schemas/DanceRole'}
        checkedInAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}

    RegistrationList:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Registration'}
        hasMore: {type: boolean}

    NotificationKind:
      type: string
      enum:
        [
          event_changed,
          event_cancelled,
          new_event,
          organizer_message,
          promoted,
          registration_cancelled,
          school_invite,
          teacher_listed,
          event_reminder,
          registration_opened,
        ]

    Notification:
      type: object
      required: [id, sequence, kind, title, body, isLastMinute, createdAt]
      properties:
        id: {type: string}
        sequence:
          type: integer
          description: Increases with every notification.
        kind: {$ref: '#/components/schemas/NotificationKind'}
        eventId: {type: string}
        schoolId: {type: string}
        title: {type: string}
        body: {type: string}
        isLastMinute: {type: boolean}
        readAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}

    NotificationList:
      type: object
      required: [items, hasMore, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        hasMore: {type: boolean}
        unreadCount: {type: integer}

    PushPayload:
      type: object
      required: [notificationId, sequence, kind, title, body]
      properties:
        notificationId: {type: string}
        sequence: {type: integer}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        eventId: {type: string}
        schoolId: {type: string}
        title: {type: string}
        body: {type: string}

    SocketClientMessageType:
      type: string
      enum: [hello, subscribe]

    SocketServerMessageType:
      type: string
      enum: [ready, push, event_updated, inbox_updated]

    SocketClientMessage:
      type: object
      description: Sent to the WebSocket at /api/v1/socket. The first message is hello.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/SocketClientMessageType'}
        token:
          type: string
          description: In hello, the session token; absent for a guest.
        eventIds:
          type: array
          items: {type: string}
          description: In subscribe, replaces the watched events; at most 50.

    SocketServerMessage:
      type: object
      description: Sent by the WebSocket. ready answers hello; close code 4401 means that the session is invalid or revoked.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/SocketServerMessageType'}
        eventId: {type: string}
        payload: {$ref: '#/components/schemas/PushPayload'}

    StatisticsTotal:
      type: object
      required: [viewCount, followCount, registrationCount, waitlistCount]
      properties:
        viewCount: {type: integer}
        followCount: {type: integer}
        registrationCount: {type: integer}
        waitlistCount: {type: integer}
        fillRate:
          type: integer
          description: Whole percent; absent without a capacity.

    EventStatistics:
      allOf:
        - {$ref: '#/components/schemas/StatisticsTotal'}
        - type: object
          required: [eventId, title, status, startAt, styles]
          properties:
            eventId: {type: string}
            title: {type: string}
            status: {$ref: '#/components/schemas/EventStatus'}
            startAt: {type: string, format: date-time}
            styles:
              type: array
              items: {type: string}
            seriesId: {type: string}
            coverUrl: {type: string}
            capacity: {type: integer}

    DailyViews:
      type: object
      required: [date, viewCount]
      properties:
        date: {$ref: '#/components/schemas/LocalDate'}
        viewCount: {type: integer}

    Statistics:
      type: object
      required: [items, hasMore, total, dailyViews]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/EventStatistics'}
        hasMore: {type: boolean}
        total: {$ref: '#/components/schemas/StatisticsTotal'}
        dailyViews:
          type: array
          items: {$ref: '#/components/schemas/DailyViews'}
          description: Days with views, oldest first.

    CalendarSubscription:
      type: object
      properties:
        url:
          type: string
          description: Relative to the server origin; absent when the user has no subscription link.

    ImportWarning:
      type: string
      enum: [occurrences_truncated, unknown_time_zone, text_truncated]

    ImportSkipReason:
      type: string
      enum:
        [
          already_imported,
          cancelled,
          private,
          past,
          too_far_ahead,
          invalid_title,
          invalid_time,
          invalid_recurrence,
          invalid_text,
          duration_too_long,
          repeats_too_often,
        ]

    ImportOccurrence:
      type: object
      required: [startAt, endAt]
      properties:
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}

    ImportItem:
      type: object
      required: [title, venue, occurrences, warnings]
      properties:
        title: {type: string}
        venue: {type: string}
        occurrences:
          type: array
          items: {$ref: '#/components/schemas/ImportOccurrence'}
        warnings:
          type: array
          items: {$ref: '#/components/schemas/ImportWarning'}
        eventId:
          type: string
          description: The first draft; absent in a dry run.

    SkippedEntry:
      type: object
      required: [title, reason]
      properties:
        title: {type: string}
        reason: {$ref: '#/components/schemas/ImportSkipReason'}

    CalendarImport:
      type: object
      required: [items, hasMore, skippedEntries]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ImportItem'}
        hasMore: {type: boolean}
        skippedEntries:
          type: array
          items: {$ref: '#/components/schemas/SkippedEntry'}
