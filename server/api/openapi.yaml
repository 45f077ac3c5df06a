openapi: 3.0.3
info:
  title: Keyhour API
  version: 1.0.0
  description: >-
    Times are RFC 3339 instants; a `date` is a calendar day in the listing's time zone. An unknown
    value is omitted. An operator acts for an agent by sending `X-On-Behalf-Of` with the agent's
    id; from any other caller that header returns 403. "Agent" below includes such an operator,
    unless the description says "not operators". "Listing agent" includes the co-listing agent and
    co-managers. A record that the caller may not see returns 404. A body can be up to 1 MB.
security:
  - session: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      description: Succeeds while the process serves requests.
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Failure" }

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      description: Succeeds while the database answers; otherwise 503.
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: login
      tags: [account]
      description: Signs in with a password. 401 `invalid_credentials` or 429 otherwise.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LoginInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/code/request:
    post:
      operationId: requestCode
      tags: [account]
      description: Emails a six-digit code. The response is the same for an unknown email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequestInput" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /auth/code/verify:
    post:
      operationId: verifyCode
      tags: [account]
      description: Signs in with an emailed code. 401 `invalid_code` or 429 otherwise.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeVerificationInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/invite/accept:
    post:
      operationId: acceptInvite
      tags: [client]
      description: >-
        Consumes an invite and starts a portal-only session. 410 `token_used`, `token_expired` or
        `token_voided` otherwise.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TokenInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/logout:
    post:
      operationId: logout
      tags: [account]
      description: Revokes the session.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /me:
    get:
      operationId: getProfile
      tags: [account]
      description: The signed-in user, or the agent that an operator acts for.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateProfile
      tags: [account]
      description: >-
        Changes the given fields. Refused in an invite session and with `X-On-Behalf-Of`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }

  /me/password:
    put:
      operationId: setPassword
      tags: [account]
      description: >-
        Sets the password and revokes the other sessions. Refused in an invite session and with
        `X-On-Behalf-Of`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordInput" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [inbox]
      description: >-
        Registers this installation with the push gateway. Refused in an invite session and with
        `X-On-Behalf-Of`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TokenInput" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /me/calendar-link:
    get:
      operationId: getCalendarLink
      tags: [calendar]
      description: Agents, not operators.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CalendarLink" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createCalendarLink
      tags: [calendar]
      description: Agents, not operators. Revokes the previous link.
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CalendarLink" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: revokeCalendarLink
      tags: [calendar]
      description: Agents, not operators.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /calendar/{token}:
    parameters:
      - $ref: "#/components/parameters/LinkToken"
    get:
      operationId: getCalendarFeed
      tags: [calendar]
      description: The agent's showings as iCalendar, without access notes or buyer names.
      security: []
      responses:
        "200":
          description: OK
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: "#/components/responses/Failure" }

  /agents:
    get:
      operationId: searchAgents
      tags: [account]
      description: Agents and operators. Up to 20 active agents by license number, name or phone.
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 2, maxLength: 100 }
          x-oapi-codegen-extra-tags: { binding: "required,min=2,max=100" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AgentList" }
        default: { $ref: "#/components/responses/Failure" }

  /listings:
    get:
      operationId: searchListings
      tags: [listing]
      description: Agents.
      parameters:
        - name: query
          in: query
          description: MLS number, address or area.
          schema: { type: string, maxLength: 200 }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=200" }
        - name: minPrice
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0" }
        - name: maxPrice
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0" }
        - name: minBeds
          in: query
          schema: { type: integer, minimum: 0, maximum: 100 }
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0,max=100" }
        - name: status
          in: query
          description: Every status when omitted.
          schema: { $ref: "#/components/schemas/ListingStatus" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=active pending sold withdrawn" }
        - name: mine
          in: query
          description: Only listings that the caller manages.
          schema: { type: boolean }
          x-go-type-skip-optional-pointer: true
        - name: sort
          in: query
          schema: { $ref: "#/components/schemas/ListingSort" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=newest priceAscending priceDescending" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingPage" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: getListing
      tags: [listing]
      description: Agents.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/slots:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: listSlots
      tags: [listing]
      description: Agents. Starts every 15 minutes on one day, up to 60 days ahead.
      parameters:
        - name: date
          in: query
          required: true
          schema: { type: string, format: date }
        - name: durationMin
          in: query
          required: true
          schema: { $ref: "#/components/schemas/DurationMin" }
          x-oapi-codegen-extra-tags: { binding: "required,oneof=15 30 45 60" }
        - name: showingId
          in: query
          description: The caller's showing that is being moved; it takes no capacity.
          schema: { type: string, format: uuid }
        - name: overrideBlock
          in: query
          description: Listing agent only. Also offers blocked starts.
          schema: { type: boolean }
          x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SlotList" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/settings:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: getListingSettings
      tags: [listing]
      description: Listing agent.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingSettings" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateListingSettings
      tags: [listing]
      description: Listing agent, not operators. Changes the given fields.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingSettingsInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingSettings" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/settings/copy:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    post:
      operationId: copyListingSettings
      tags: [listing]
      description: >-
        Listing agent, not operators. Copies approval mode, hours, notice and limits from another
        of the caller's listings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SettingsCopyInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingSettings" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/contacts:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: listContacts
      tags: [listing]
      description: Listing agent.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingContactList" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createContact
      tags: [listing]
      description: Listing agent, not operators.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingContactInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingContact" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/contacts/{id}:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
      - $ref: "#/components/parameters/RecordId"
    put:
      operationId: updateContact
      tags: [listing]
      description: Listing agent, not operators. A new phone or email voids the contact's links.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingContactInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingContact" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteContact
      tags: [listing]
      description: Listing agent, not operators. Voids the contact's links.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/blocks:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: listBlocks
      tags: [listing]
      description: Listing agent. Weekly blocks and blocks that have not ended.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BlockedTimeList" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createBlock
      tags: [listing]
      description: Listing agent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BlockedTimeInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BlockedTime" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/block-preview:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    post:
      operationId: previewBlock
      tags: [listing]
      description: >-
        Listing agent. The upcoming showings that the block would overlap. Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BlockedTimeInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ShowingList" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/blocks/{id}:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
      - $ref: "#/components/parameters/RecordId"
    delete:
      operationId: deleteBlock
      tags: [listing]
      description: Listing agent, not operators.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/managers:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: listManagers
      tags: [listing]
      description: Listing agent.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingManagerList" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: addManager
      tags: [listing]
      description: Listing agent, not operators. Adds a co-manager.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingManagerInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingManager" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/managers/{id}:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
      - $ref: "#/components/parameters/RecordId"
    delete:
      operationId: removeManager
      tags: [listing]
      description: Listing agent, not operators. Removes the co-manager with this agent id.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/updates:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    post:
      operationId: sendListingUpdate
      tags: [inbox]
      description: >-
        Listing agent, not operators. Sends the text separately to every agent who showed or will
        show the listing.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MessageInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingUpdateResult" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/activity:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: getListingActivity
      tags: [portal]
      description: Listing agent. Includes feedback that is not shared.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingActivity" }
        default: { $ref: "#/components/responses/Failure" }

  /listings/{mls}/feedback:
    parameters:
      - $ref: "#/components/parameters/ListingNumber"
    get:
      operationId: listListingFeedback
      tags: [feedback]
      description: Listing agent. Newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FeedbackPage" }
        default: { $ref: "#/components/responses/Failure" }

  /showings:
    get:
      operationId: listShowings
      tags: [showing]
      description: Agents. Showings that the caller attends or that are on their listings.
      parameters:
        - name: view
          in: query
          schema: { $ref: "#/components/schemas/ShowingView" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=upcoming past needsAnswer feedbackDue" }
        - name: role
          in: query
          schema: { $ref: "#/components/schemas/ShowingRole" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=showingAgent listingAgent" }
        - name: mlsNumber
          in: query
          schema: { type: string, maxLength: 64 }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=64" }
        - name: date
          in: query
          description: >-
            One day in the zone of each listing. It replaces the boundary between `upcoming` and
            `past`.
          schema: { type: string, format: date }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ShowingPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: requestShowing
      tags: [showing]
      description: Agents. An invalid slot returns 409 with its `SlotReason` as the code.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ShowingInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: getShowing
      tags: [showing]
      description: Either agent.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/access-notes:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: getAccessNotes
      tags: [showing]
      description: >-
        The listing agent, and the showing agent from confirmation until 60 minutes after the end;
        not operators.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessNotes" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/decision:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: decideShowing
      tags: [showing]
      description: Listing agent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DecisionInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/reschedule:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: rescheduleShowing
      tags: [showing]
      description: Showing agent. Requests the new time and gives up the current one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ShowingTimeInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/cancel:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: cancelShowing
      tags: [showing]
      description: Either agent, before the start.
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CancellationInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/proposal:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: proposeTime
      tags: [showing]
      description: Either agent. The showing is unchanged until the other agent accepts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ShowingTimeInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/proposal/decision:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: decideProposal
      tags: [showing]
      description: >-
        The other agent accepts or declines; the proposer's `no` withdraws. `expectedStart` is the
        proposed start.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DecisionInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/late:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: reportLate
      tags: [showing]
      description: Showing agent, until the end. The status and time stay.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DelayInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/finish:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: finishShowing
      tags: [showing]
      description: Showing agent, not operators. Tells the household that they can come home.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/no-show:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: markNoShow
      tags: [showing]
      description: Either agent, not operators, on a completed showing that did not happen.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Showing" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/feedback:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: getShowingFeedback
      tags: [feedback]
      description: Either agent. 404 until feedback is submitted.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Feedback" }
        default: { $ref: "#/components/responses/Failure" }

  /showings/{id}/messages:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: listMessages
      tags: [inbox]
      description: Either agent. Newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagePage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: sendMessage
      tags: [inbox]
      description: Either agent.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MessageInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Message" }
        default: { $ref: "#/components/responses/Failure" }

  /confirm/{token}:
    parameters:
      - $ref: "#/components/parameters/LinkToken"
    get:
      operationId: getConfirmation
      tags: [page]
      description: An owner's or occupant's link, as HTML or JSON by `Accept`. Changes nothing.
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConfirmationLink" }
            text/html:
              schema: { type: string }
        "404":
          description: Unknown link
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
            text/html:
              schema: { type: string }
        "410":
          description: Used, voided or expired token
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConfirmationLinkError" }
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Failure" }
    head:
      operationId: checkConfirmation
      tags: [page]
      description: Changes nothing.
      security: []
      responses:
        "200":
          description: OK
        "404":
          description: Unknown link
        "410":
          description: Used, voided or expired token
    post:
      operationId: decideConfirmation
      tags: [page]
      description: Records the decision and consumes the token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ConfirmationLinkInput" }
          application/x-www-form-urlencoded:
            schema: { $ref: "#/components/schemas/ConfirmationLinkInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConfirmationLink" }
            text/html:
              schema: { type: string }
        "404":
          description: Unknown link
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
            text/html:
              schema: { type: string }
        "410":
          description: Used, voided or expired token
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConfirmationLinkError" }
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Failure" }

  /open/showing/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: openShowing
      tags: [page]
      description: >-
        The page behind the link in an agent's email or SMS. It reads no data and leads to the
        showing in the app.
      security: []
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema: { type: string }
        "404":
          description: Unknown link
          content:
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Failure" }

  /inbox:
    get:
      operationId: listInbox
      tags: [inbox]
      description: Agents. Newest first.
      parameters:
        - name: filter
          in: query
          schema: { $ref: "#/components/schemas/InboxFilter" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=messages notifications" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InboxPage" }
        default: { $ref: "#/components/responses/Failure" }

  /inbox/unread-count:
    get:
      operationId: getUnreadCount
      tags: [inbox]
      description: Agents.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UnreadCount" }
        default: { $ref: "#/components/responses/Failure" }

  /inbox/read:
    post:
      operationId: markInboxRead
      tags: [inbox]
      description: Agents, not operators.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InboxReadInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UnreadCount" }
        default: { $ref: "#/components/responses/Failure" }

  /events:
    get:
      operationId: streamEvents
      tags: [stream]
      description: >-
        WebSocket. The client's first message is `EventCredentials`. The server answers with the
        `LiveEvent` topic `ready` and then sends that user's events. It closes with code 4401 when
        the session is invalid or revoked, and 4403 when `onBehalfOf` is refused. Events are not
        replayed, so a client refetches after it reconnects.
      security: []
      responses:
        "101":
          description: Switching protocols
        default: { $ref: "#/components/responses/Failure" }

  /clients:
    get:
      operationId: listClients
      tags: [client]
      description: Agents. The caller's clients by name.
      parameters:
        - name: kind
          in: query
          schema: { $ref: "#/components/schemas/ClientKind" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=buyer seller" }
        - name: mlsNumber
          in: query
          schema: { type: string, maxLength: 64 }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=64" }
        - name: query
          in: query
          schema: { type: string, maxLength: 100 }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=100" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ClientLinkPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: addClient
      tags: [client]
      description: Agents; operators add buyers only. Emails a link to `/invite/{token}`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ClientInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ClientLink" }
        default: { $ref: "#/components/responses/Failure" }

  /clients/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    delete:
      operationId: removeClient
      tags: [client]
      description: Agents, not operators. Ends the client's access at once.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /clients/{id}/invite:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: resendInvite
      tags: [client]
      description: Agents, not operators. Voids earlier invites.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ClientLink" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: revokeInvite
      tags: [client]
      description: Agents, not operators.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ClientLink" }
        default: { $ref: "#/components/responses/Failure" }

  /invite/{token}:
    parameters:
      - $ref: "#/components/parameters/LinkToken"
    get:
      operationId: getInvite
      tags: [page]
      description: The page that leads into the app, as HTML or JSON by `Accept`. Changes nothing.
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invite" }
            text/html:
              schema: { type: string }
        "404":
          description: Unknown link
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
            text/html:
              schema: { type: string }
        "410":
          description: Used, voided or expired token
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Failure" }
    head:
      operationId: checkInvite
      tags: [page]
      description: Changes nothing.
      security: []
      responses:
        "200":
          description: OK
        "404":
          description: Unknown link
        "410":
          description: Used, voided or expired token

  /feedback:
    post:
      operationId: submitFeedback
      tags: [feedback]
      description: Showing agent, once, on a completed showing. 409 `invalid_status` otherwise.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FeedbackInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Feedback" }
        default: { $ref: "#/components/responses/Failure" }

  /feedback/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    patch:
      operationId: shareFeedback
      tags: [feedback]
      description: Listing agent, not operators. Shares the item with sellers or hides it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FeedbackSharingInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Feedback" }
        default: { $ref: "#/components/responses/Failure" }

  /portal:
    get:
      operationId: getPortal
      tags: [portal]
      description: The caller's own client links, with shared feedback only; not operators.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Portal" }
        default: { $ref: "#/components/responses/Failure" }

  /tours:
    get:
      operationId: listTours
      tags: [tour]
      description: Agents. The caller's tours; `upcoming` (the default) includes today.
      parameters:
        - name: view
          in: query
          schema: { $ref: "#/components/schemas/TourView" }
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=upcoming past" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TourPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTour
      tags: [tour]
      description: Agents. Saves the stops in the given order and books nothing.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TourInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tour" }
        default: { $ref: "#/components/responses/Failure" }

  /tours/optimize:
    post:
      operationId: optimizeTour
      tags: [tour]
      description: Agents. A preview that stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TourPlanInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TourPlan" }
        default: { $ref: "#/components/responses/Failure" }

  /tours/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: getTour
      tags: [tour]
      description: The tour's agent.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tour" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateTour
      tags: [tour]
      description: >-
        The tour's agent. A removed stop's showing stays booked. A stop without `showingId` keeps
        the active showing that the tour has for its listing. A dropped stop is removed when
        omitted, and planned again when sent without `showingId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TourInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tour" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteTour
      tags: [tour]
      description: The tour's agent. Its showings stay booked.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /tours/{id}/request:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: requestTourStops
      tags: [tour]
      description: >-
        The tour's agent. Requests unscheduled stops and reschedules requested stops whose time
        moved. Safe to repeat.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TourRequestResult" }
        default: { $ref: "#/components/responses/Failure" }

  /tours/{id}/late-preview:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: previewTourDelay
      tags: [tour]
      description: The tour's agent. The effect of a delay on the remaining stops. Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TourDelayInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StopDelayList" }
        default: { $ref: "#/components/responses/Failure" }

  /tours/{id}/late:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: reportTourDelay
      tags: [tour]
      description: >-
        The tour's agent. On the day of the tour, moves or sends a late notice for each affected
        stop.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TourDelayInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StopDelayList" }
        default: { $ref: "#/components/responses/Failure" }

  /addresses:
    get:
      operationId: suggestAddresses
      tags: [tour]
      description: Agents. Up to 8 matches from the address index.
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
          x-oapi-codegen-extra-tags: { binding: "required,max=200" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AddressSuggestionList" }
        default: { $ref: "#/components/responses/Failure" }

  /operator/queue:
    get:
      operationId: listCallQueue
      tags: [operator]
      description: Operators. Outstanding answers and unreachable contacts, soonest showing first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CallQueuePage" }
        default: { $ref: "#/components/responses/Failure" }

  /operator/queue/{id}/call:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: recordContactCall
      tags: [operator]
      description: Operators. Records that an unreachable contact was told by phone.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /operator/confirmations/{id}/decision:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    post:
      operationId: recordPhoneDecision
      tags: [operator]
      description: Operators. Records a listing agent's or contact's answer given by phone.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DecisionInput" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }

  /audit-log:
    get:
      operationId: listAuditEntries
      tags: [operator]
      description: >-
        Newest first. An operator gets their own actions; an agent gets what operators did for
        them.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuditPage" }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ListingNumber: { name: mls, in: path, required: true, schema: { type: string } }
    RecordId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    LinkToken: { name: token, in: path, required: true, schema: { type: string } }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
      x-go-type-skip-optional-pointer: true
    PageLimit:
      name: limit
      in: query
      description: Page size. The default is 25.
      schema: { type: integer, minimum: 1, maximum: 100 }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { binding: "omitempty,min=1,max=100" }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: For 24 hours, a request repeated with the same key returns the first result.
      schema: { type: string, maxLength: 200 }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { binding: "max=200" }

  responses:
    Failure:
      description: The request failed. `code` says why.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    Text:
      description: Text that is omitted when it is empty.
      type: string
      x-go-type-skip-optional-pointer: true

    InputId:
      type: string
      format: uuid
      x-go-type: FieldID

    InputTime:
      type: string
      format: date-time
      x-go-type: FieldTime

    Cursor:
      description: Opaque position of the next page; null on the last page.
      type: string
      nullable: true

    FieldErrors:
      description: A message for the user per invalid field, keyed by the field's name.
      type: object
      additionalProperties: { type: string }
      x-go-type-skip-optional-pointer: true

    ErrorCode:
      type: string
      enum:
        - invalid_input
        - invalid_credentials
        - invalid_code
        - unauthenticated
        - forbidden
        - not_found
        - listing_not_bookable
        - minimum_notice
        - outside_hours
        - slot_blocked
        - slot_full
        - invalid_status
        - idempotency_conflict
        - token_used
        - token_voided
        - token_expired
        - body_too_large
        - rate_limited
        - unavailable
        - internal

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          description: A sentence for the user.
          type: string
        fields: { $ref: "#/components/schemas/FieldErrors" }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Role:
      type: string
      enum: [agent, client, operator]

    User:
      type: object
      required:
        - id
        - role
        - name
        - email
        - canEditLicenseNo
        - hasPassword
        - requiresCurrentPassword
        - hasPortal
        - notifyPush
        - notifyEmail
        - notifySms
        - supportPhone
      properties:
        id: { type: string, format: uuid }
        role:
          description: The role of this session. A session from an invite is always `client`.
          allOf: [{ $ref: "#/components/schemas/Role" }]
        name: { type: string }
        email: { type: string }
        phone: { $ref: "#/components/schemas/Text" }
        officeName: { $ref: "#/components/schemas/Text" }
        licenseNo: { $ref: "#/components/schemas/Text" }
        mlsAgentId: { $ref: "#/components/schemas/Text" }
        canEditLicenseNo: { type: boolean }
        hasPassword: { type: boolean }
        requiresCurrentPassword:
          description: False without a password, and shortly after a sign-in by code.
          type: boolean
        hasPortal:
          description: The user is the buyer or seller of at least one agent.
          type: boolean
        notifyPush: { type: boolean }
        notifyEmail: { type: boolean }
        notifySms: { type: boolean }
        supportPhone: { type: string }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }

    Agent:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        officeName: { $ref: "#/components/schemas/Text" }
        phone: { $ref: "#/components/schemas/Text" }
        email: { $ref: "#/components/schemas/Text" }
        licenseNo: { $ref: "#/components/schemas/Text" }

    AgentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Agent" } }

    LoginInput:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          maxLength: 320
          x-oapi-codegen-extra-tags: { binding: "required,max=320" }
        password:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { binding: "required,max=200" }

    CodeRequestInput:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 320
          x-oapi-codegen-extra-tags: { binding: "required,max=320" }

    CodeVerificationInput:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          maxLength: 320
          x-oapi-codegen-extra-tags: { binding: "required,max=320" }
        code:
          type: string
          maxLength: 20
          x-oapi-codegen-extra-tags: { binding: "required,max=20" }

    TokenInput:
      type: object
      required: [token]
      properties:
        token:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { binding: "required,max=500" }

    ProfileInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: { binding: "omitnil,notblank,max=100" }
        officeName:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=100" }
        phone:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=40" }
        licenseNo:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=40" }
        notifyPush: { type: boolean }
        notifyEmail: { type: boolean }
        notifySms: { type: boolean }

    PasswordInput:
      type: object
      required: [password]
      properties:
        password:
          type: string
          minLength: 8
          maxLength: 72
          x-oapi-codegen-extra-tags: { binding: "required,min=8,max=72" }
        currentPassword:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=200" }

    CalendarLink:
      type: object
      properties:
        url:
          description: Omitted while the agent has no link.
          type: string
          x-go-type-skip-optional-pointer: true

    ListingStatus:
      type: string
      enum: [active, pending, sold, withdrawn]

    ListingLabel:
      type: string
      enum: [underContract, comingSoon]

    ListingSort:
      type: string
      enum: [newest, priceAscending, priceDescending]

    ApprovalMode:
      type: string
      enum: [auto, agent, agentOccupant]

    UnbookableReason:
      type: string
      enum: [notActive, comingSoon, noAgentAccount, paused]

    DurationMin:
      type: integer
      enum: [15, 30, 45, 60]

    SlotReason:
      type: string
      enum: [listing_not_bookable, minimum_notice, outside_hours, slot_blocked, slot_full]

    ListingReference:
      description: The listing inside another record.
      type: object
      required: [mlsNumber, address, timeZone, status]
      properties:
        mlsNumber: { type: string }
        address:
          description: Street address with unit, without the city.
          type: string
        city: { $ref: "#/components/schemas/Text" }
        state: { $ref: "#/components/schemas/Text" }
        postalCode: { $ref: "#/components/schemas/Text" }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
        price: { type: integer, format: int64 }
        status: { $ref: "#/components/schemas/ListingStatus" }
        photo: { $ref: "#/components/schemas/Text" }

    ListingSummary:
      type: object
      required: [mlsNumber, address, timeZone, status, approvalMode, minNoticeMin, isListingAgent]
      properties:
        mlsNumber: { type: string }
        address:
          description: Street address with unit, without the city.
          type: string
        city: { $ref: "#/components/schemas/Text" }
        state: { $ref: "#/components/schemas/Text" }
        postalCode: { $ref: "#/components/schemas/Text" }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
        price: { type: integer, format: int64 }
        status: { $ref: "#/components/schemas/ListingStatus" }
        photo: { $ref: "#/components/schemas/Text" }
        label: { $ref: "#/components/schemas/ListingLabel" }
        beds: { type: integer }
        baths: { type: number, format: double }
        livingAreaSqFt: { type: integer }
        approvalMode: { $ref: "#/components/schemas/ApprovalMode" }
        minNoticeMin: { type: integer }
        unbookableReason: { $ref: "#/components/schemas/UnbookableReason" }
        isListingAgent: { type: boolean }

    Listing:
      type: object
      required:
        - mlsNumber
        - address
        - timeZone
        - status
        - approvalMode
        - minNoticeMin
        - isListingAgent
        - photos
        - isLocationApproximate
        - openHour
        - closeHour
        - modifiedAt
      properties:
        mlsNumber: { type: string }
        address:
          description: Street address with unit, without the city.
          type: string
        city: { $ref: "#/components/schemas/Text" }
        state: { $ref: "#/components/schemas/Text" }
        postalCode: { $ref: "#/components/schemas/Text" }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
        price: { type: integer, format: int64 }
        status: { $ref: "#/components/schemas/ListingStatus" }
        photo: { $ref: "#/components/schemas/Text" }
        label: { $ref: "#/components/schemas/ListingLabel" }
        beds: { type: integer }
        baths: { type: number, format: double }
        livingAreaSqFt: { type: integer }
        approvalMode: { $ref: "#/components/schemas/ApprovalMode" }
        minNoticeMin: { type: integer }
        unbookableReason: { $ref: "#/components/schemas/UnbookableReason" }
        isListingAgent: { type: boolean }
        photos: { type: array, items: { type: string } }
        area: { $ref: "#/components/schemas/Text" }
        description: { $ref: "#/components/schemas/Text" }
        yearBuilt: { type: integer }
        isLocationApproximate: { type: boolean }
        showingInstructions: { $ref: "#/components/schemas/Text" }
        openHour: { type: integer }
        closeHour: { type: integer }
        nextOpening:
          description: The first start that is open for 30 minutes.
          type: string
          format: date-time
        listingAgent: { $ref: "#/components/schemas/Agent" }
        listingAgentMlsId: { $ref: "#/components/schemas/Text" }
        modifiedAt: { type: string, format: date-time }

    ListingPage:
      type: object
      required: [items, nextCursor, syncedAt, syncFailed]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ListingSummary" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }
        syncedAt:
          description: End of the last successful MLS sync.
          type: string
          format: date-time
          nullable: true
        syncFailed:
          description: The latest sync failed, so the data is as of `syncedAt`.
          type: boolean

    Slot:
      type: object
      required: [start, end, overlapsOwnShowing, overridesBlock]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        overlapsOwnShowing: { type: boolean }
        overridesBlock:
          description: Bookable only with `overrideBlock`.
          type: boolean

    UnavailableRange:
      type: object
      required: [start, end, reason]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { $ref: "#/components/schemas/SlotReason" }

    SlotList:
      type: object
      required: [items, unavailable]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Slot" } }
        unavailable: { type: array, items: { $ref: "#/components/schemas/UnavailableRange" } }
        nextOpening:
          description: When `items` is empty, the first open start on a later day.
          type: string
          format: date-time

    ListingSettings:
      type: object
      required:
        - mlsNumber
        - approvalMode
        - openHour
        - closeHour
        - minNoticeMin
        - maxConcurrent
        - bufferMin
        - maxPerDay
        - paused
        - showingInstructions
        - timeZone
        - isTimeZoneOverridden
        - feedbackShare
      properties:
        mlsNumber: { type: string }
        approvalMode: { $ref: "#/components/schemas/ApprovalMode" }
        openHour: { type: integer }
        closeHour: { type: integer }
        minNoticeMin: { type: integer }
        maxConcurrent: { type: integer }
        bufferMin: { type: integer }
        maxPerDay:
          description: 0 means no limit.
          type: integer
        paused: { type: boolean }
        showingInstructions: { type: string }
        accessNotes:
          description: Omitted for operators.
          type: string
        timeZone:
          description: The zone in effect.
          type: string
        isTimeZoneOverridden: { type: boolean }
        feedbackShare: { type: boolean }

    ListingSettingsInput:
      type: object
      properties:
        approvalMode:
          allOf: [{ $ref: "#/components/schemas/ApprovalMode" }]
          x-oapi-codegen-extra-tags: { binding: "omitnil,oneof=auto agent agentOccupant" }
        openHour:
          type: integer
          minimum: 0
          maximum: 23
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0,max=23" }
        closeHour:
          type: integer
          minimum: 1
          maximum: 24
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=1,max=24" }
        minNoticeMin:
          type: integer
          minimum: 0
          maximum: 10080
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0,max=10080" }
        maxConcurrent:
          type: integer
          minimum: 1
          maximum: 20
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=1,max=20" }
        bufferMin:
          type: integer
          minimum: 0
          maximum: 120
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0,max=120" }
        maxPerDay:
          type: integer
          minimum: 0
          maximum: 100
          x-oapi-codegen-extra-tags: { binding: "omitnil,min=0,max=100" }
        paused: { type: boolean }
        showingInstructions:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=2000" }
        accessNotes:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=500" }
        timeZone:
          description: An IANA name. The empty string removes the override.
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=64" }
        feedbackShare: { type: boolean }

    SettingsCopyInput:
      type: object
      required: [sourceMlsNumber]
      properties:
        sourceMlsNumber:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { binding: "required,max=64" }

    ContactKind:
      type: string
      enum: [owner, occupant]

    ListingContact:
      type: object
      required: [id, mlsNumber, kind, name, notifySms, notifyEmail, mustConfirm, isUnreachable]
      properties:
        id: { type: string, format: uuid }
        mlsNumber: { type: string }
        kind: { $ref: "#/components/schemas/ContactKind" }
        name: { type: string }
        phone: { $ref: "#/components/schemas/Text" }
        email: { $ref: "#/components/schemas/Text" }
        notifySms: { type: boolean }
        notifyEmail: { type: boolean }
        mustConfirm: { type: boolean }
        isUnreachable:
          description: The latest notice failed on every channel.
          type: boolean

    ListingContactList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ListingContact" } }

    ListingContactInput:
      type: object
      required: [kind, name]
      properties:
        kind:
          allOf: [{ $ref: "#/components/schemas/ContactKind" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=owner occupant" }
        name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: { binding: "required,notblank,max=100" }
        phone:
          type: string
          maxLength: 40
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=40" }
        email:
          type: string
          maxLength: 320
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=320" }
        notifySms:
          type: boolean
          x-go-type-skip-optional-pointer: true
        notifyEmail:
          type: boolean
          x-go-type-skip-optional-pointer: true
        mustConfirm:
          type: boolean
          x-go-type-skip-optional-pointer: true

    BlockedTime:
      type: object
      required: [id, mlsNumber, start, end, repeatsWeekly]
      properties:
        id: { type: string, format: uuid }
        mlsNumber: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        repeatsWeekly: { type: boolean }
        reason: { $ref: "#/components/schemas/Text" }

    BlockedTimeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BlockedTime" } }

    BlockedTimeInput:
      type: object
      required: [start, end]
      properties:
        start:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        end:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        repeatsWeekly:
          description: Repeats at the same local times in the listing's zone.
          type: boolean
          x-go-type-skip-optional-pointer: true
        reason:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=200" }
        cancelShowingIds:
          description: Overlapping showings to cancel. The others are kept.
          type: array
          items: { $ref: "#/components/schemas/InputId" }
          maxItems: 500
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitnil,max=500" }

    ManagerRole:
      type: string
      enum: [listingAgent, coListingAgent, coManager]

    ListingManager:
      type: object
      required: [agent, role, canRemove]
      properties:
        agent: { $ref: "#/components/schemas/Agent" }
        role: { $ref: "#/components/schemas/ManagerRole" }
        canRemove: { type: boolean }

    ListingManagerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ListingManager" } }

    ListingManagerInput:
      type: object
      required: [agentId]
      properties:
        agentId:
          allOf: [{ $ref: "#/components/schemas/InputId" }]
          x-oapi-codegen-extra-tags: { binding: "required" }

    ListingUpdateResult:
      type: object
      required: [recipientCount]
      properties:
        recipientCount: { type: integer }

    ShowingStatus:
      type: string
      enum: [requested, confirmed, declined, cancelled, completed]

    CancelReason:
      type: string
      enum:
        - agent
        - expired
        - blocked
        - listingPending
        - listingSold
        - listingWithdrawn
        - agentDeactivated

    ShowingView:
      description: >-
        `upcoming` (the default) is today and later in the listing's zone, and `past` is before
        today. `needsAnswer` has the requests and proposed times that wait for the caller. `past` and
        `feedbackDue` are newest first; the others are soonest first.
      type: string
      enum: [upcoming, past, needsAnswer, feedbackDue]

    ShowingRole:
      type: string
      enum: [showingAgent, listingAgent]

    ShowingAction:
      type: string
      enum:
        - approve
        - decline
        - reschedule
        - propose
        - acceptProposal
        - declineProposal
        - withdrawProposal
        - cancel
        - reportLate
        - finish
        - markNoShow
        - giveFeedback
        - viewFeedback
        - viewAccessNotes
        - message

    Decision:
      type: string
      enum: ["yes", "no"]

    ConfirmationDecision:
      type: string
      enum: [pending, "yes", "no"]

    ConfirmationParty:
      type: string
      enum: [listingAgent, contact]

    DelayMin:
      type: integer
      enum: [5, 10, 15, 30]

    Confirmation:
      type: object
      required: [id, party, decision]
      properties:
        id: { type: string, format: uuid }
        party: { $ref: "#/components/schemas/ConfirmationParty" }
        contactKind: { $ref: "#/components/schemas/ContactKind" }
        name:
          description: A contact's name is visible to the listing agent only.
          type: string
          x-go-type-skip-optional-pointer: true
        decision: { $ref: "#/components/schemas/ConfirmationDecision" }
        decidedAt: { type: string, format: date-time }

    HistoryKind:
      type: string
      enum:
        - requested
        - approved
        - contactConfirmed
        - confirmed
        - declined
        - rescheduled
        - cancelled
        - expired
        - proposed
        - proposalAccepted
        - proposalDeclined
        - proposalWithdrawn
        - blockOverridden
        - late
        - finished
        - noShow

    HistoryEntry:
      type: object
      required: [kind, at, isOwn]
      properties:
        kind: { $ref: "#/components/schemas/HistoryKind" }
        at: { type: string, format: date-time }
        actorName:
          description: >-
            Omitted for the server, and for a contact unless the caller is the listing agent.
          type: string
          x-go-type-skip-optional-pointer: true
        isOwn:
          description: The caller did it, or an operator did it for them.
          type: boolean
        contactKind: { $ref: "#/components/schemas/ContactKind" }
        operatorName: { $ref: "#/components/schemas/Text" }
        start:
          description: The requested, new or proposed start.
          type: string
          format: date-time
        delayMin: { type: integer }

    Proposal:
      type: object
      required: [start, end, proposerName, isOwn]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        proposerName: { type: string }
        isOwn: { type: boolean }

    Showing:
      type: object
      required:
        - id
        - mlsNumber
        - listing
        - showingAgentId
        - showingAgent
        - isShowingAgent
        - isListingAgent
        - start
        - end
        - durationMin
        - status
        - isNoShow
        - confirmations
        - unreachableContactNames
        - history
        - allowedActions
        - createdBy
        - createdAt
      properties:
        id: { type: string, format: uuid }
        mlsNumber: { type: string }
        listing: { $ref: "#/components/schemas/ListingReference" }
        showingAgentId: { type: string, format: uuid }
        showingAgent: { $ref: "#/components/schemas/Agent" }
        listingAgent: { $ref: "#/components/schemas/Agent" }
        isShowingAgent: { type: boolean }
        isListingAgent: { type: boolean }
        buyerClientId:
          description: The buyer and the tour are visible to the showing agent only.
          type: string
          format: uuid
        buyerName: { $ref: "#/components/schemas/Text" }
        tourId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        durationMin: { $ref: "#/components/schemas/DurationMin" }
        status: { $ref: "#/components/schemas/ShowingStatus" }
        declineReason: { $ref: "#/components/schemas/Text" }
        cancelReason: { $ref: "#/components/schemas/CancelReason" }
        cancelNote: { $ref: "#/components/schemas/Text" }
        delayMin: { type: integer }
        finishedAt: { type: string, format: date-time }
        isNoShow: { type: boolean }
        proposal: { $ref: "#/components/schemas/Proposal" }
        confirmations: { type: array, items: { $ref: "#/components/schemas/Confirmation" } }
        unreachableContactNames:
          description: Empty unless the caller is the listing agent.
          type: array
          items: { type: string }
        history: { type: array, items: { $ref: "#/components/schemas/HistoryEntry" } }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/ShowingAction" } }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }

    ShowingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Showing" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    ShowingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Showing" } }

    ShowingInput:
      type: object
      required: [mlsNumber, start, durationMin]
      properties:
        mlsNumber:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { binding: "required,max=64" }
        start:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        durationMin:
          allOf: [{ $ref: "#/components/schemas/DurationMin" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=15 30 45 60" }
        buyerClientId:
          description: The `clientId` of one of the caller's buyers.
          allOf: [{ $ref: "#/components/schemas/InputId" }]
        overrideBlock:
          description: Listing agent only.
          type: boolean
          x-go-type-skip-optional-pointer: true
        showingAgentId:
          description: Listing agent only. Books for another agent.
          allOf: [{ $ref: "#/components/schemas/InputId" }]

    DecisionInput:
      type: object
      required: [decision]
      properties:
        decision:
          allOf: [{ $ref: "#/components/schemas/Decision" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=yes no" }
        reason:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=500" }
        expectedStart:
          description: The start that the caller saw. A mismatch returns 409 `invalid_status`.
          allOf: [{ $ref: "#/components/schemas/InputTime" }]

    ShowingTimeInput:
      type: object
      required: [start, durationMin]
      properties:
        start:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        durationMin:
          allOf: [{ $ref: "#/components/schemas/DurationMin" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=15 30 45 60" }

    CancellationInput:
      type: object
      properties:
        reason:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=500" }

    DelayInput:
      type: object
      required: [delayMin]
      properties:
        delayMin:
          allOf: [{ $ref: "#/components/schemas/DelayMin" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=5 10 15 30" }

    AccessNotes:
      type: object
      required: [text, expiresAt]
      properties:
        text: { type: string }
        expiresAt:
          description: The phone removes its copy at this time.
          type: string
          format: date-time

    ConfirmationLinkState:
      description: >-
        `answered` is a yes while another answer is outstanding. `revoked` follows a change or
        removal of the contact.
      type: string
      enum: [pending, answered, confirmed, declined, cancelled, moved, revoked, passed]

    ConfirmationLinkShowing:
      type: object
      required: [start, end, timeZone, address, showingAgentName]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        timeZone: { type: string }
        address: { type: string }
        city: { $ref: "#/components/schemas/Text" }
        state: { $ref: "#/components/schemas/Text" }
        photo: { $ref: "#/components/schemas/Text" }
        showingAgentName: { type: string }
        showingAgentOfficeName: { $ref: "#/components/schemas/Text" }
        listingAgentPhone: { $ref: "#/components/schemas/Text" }

    ConfirmationLink:
      type: object
      required: [state, decision]
      properties:
        state: { $ref: "#/components/schemas/ConfirmationLinkState" }
        decision: { $ref: "#/components/schemas/ConfirmationDecision" }
        showing:
          description: Omitted when the state is `revoked` or `passed`.
          allOf: [{ $ref: "#/components/schemas/ConfirmationLinkShowing" }]

    ConfirmationLinkError:
      type: object
      required: [code, message, link]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string }
        link: { $ref: "#/components/schemas/ConfirmationLink" }

    ConfirmationLinkInput:
      type: object
      required: [decision]
      properties:
        decision:
          allOf: [{ $ref: "#/components/schemas/Decision" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=yes no" }

    NoticeKind:
      type: string
      enum:
        - requested
        - confirmed
        - declined
        - rescheduled
        - cancelled
        - expired
        - answerReminder
        - startReminder
        - late
        - finished
        - noShow
        - message
        - proposed
        - proposalDeclined
        - feedbackRequested
        - feedbackReceived
        - listingPending
        - listingUpdate
        - contactUnreachable
        - operatorAction

    InboxFilter:
      type: string
      enum: [messages, notifications]

    InboxEntry:
      type: object
      required: [id, kind, title, body, isUnread, at]
      properties:
        id: { type: string, format: uuid }
        kind:
          description: >-
            `message` is the thread of a showing, with its latest message as the body.
          allOf: [{ $ref: "#/components/schemas/NoticeKind" }]
        title:
          description: For a thread, the other agent's name.
          type: string
        body: { type: string }
        address: { $ref: "#/components/schemas/Text" }
        mlsNumber: { $ref: "#/components/schemas/Text" }
        showingId: { type: string, format: uuid }
        isUnread: { type: boolean }
        at: { type: string, format: date-time }

    InboxPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/InboxEntry" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    UnreadCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }

    InboxReadInput:
      description: >-
        Names one entry, the thread of a showing, or the notifications about a showing. Without
        any of them, every entry is marked.
      type: object
      properties:
        entryId: { $ref: "#/components/schemas/InputId" }
        threadShowingId: { $ref: "#/components/schemas/InputId" }
        noticeShowingId: { $ref: "#/components/schemas/InputId" }

    Message:
      type: object
      required: [id, showingId, senderId, senderName, isOwn, text, sentAt]
      properties:
        id: { type: string, format: uuid }
        showingId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        operatorName: { $ref: "#/components/schemas/Text" }
        isOwn: { type: boolean }
        text: { type: string }
        sentAt: { type: string, format: date-time }

    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    MessageInput:
      type: object
      required: [text]
      properties:
        text:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { binding: "required,notblank,max=2000" }

    EventTopic:
      type: string
      enum:
        - ready
        - showing
        - listing
        - tour
        - inbox
        - message
        - feedback
        - client
        - portal
        - profile
        - push

    LiveEvent:
      description: >-
        `push` carries a kind, a title and a body for a local notification. The other topics name
        data that changed.
      type: object
      required: [topic]
      properties:
        topic: { $ref: "#/components/schemas/EventTopic" }
        id:
          description: >-
            The MLS number for `listing`, the tour id for `tour`, and the showing id for
            `showing`, `message`, `feedback` and `push`.
          type: string
          x-go-type-skip-optional-pointer: true
        kind: { $ref: "#/components/schemas/NoticeKind" }
        title: { $ref: "#/components/schemas/Text" }
        body: { $ref: "#/components/schemas/Text" }

    EventCredentials:
      type: object
      required: [token]
      properties:
        token: { type: string }
        onBehalfOf: { type: string, format: uuid }

    ClientKind:
      type: string
      enum: [buyer, seller]

    InviteStatus:
      type: string
      enum: [sent, accepted, expired, revoked]

    ClientLink:
      type: object
      required: [id, agentId, clientId, kind, name, email, inviteStatus, invitedAt]
      properties:
        id: { type: string, format: uuid }
        agentId: { type: string, format: uuid }
        clientId:
          description: Identifies the person among this agent's clients. It is not an account id.
          type: string
          format: uuid
        kind: { $ref: "#/components/schemas/ClientKind" }
        name: { type: string }
        email: { type: string }
        mlsNumber: { $ref: "#/components/schemas/Text" }
        address: { $ref: "#/components/schemas/Text" }
        inviteStatus: { $ref: "#/components/schemas/InviteStatus" }
        invitedAt: { type: string, format: date-time }

    ClientLinkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ClientLink" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    ClientInput:
      type: object
      required: [name, email, kind]
      properties:
        name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: { binding: "required,notblank,max=100" }
        email:
          type: string
          maxLength: 320
          x-oapi-codegen-extra-tags: { binding: "required,max=320" }
        kind:
          allOf: [{ $ref: "#/components/schemas/ClientKind" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=buyer seller" }
        mlsNumber:
          description: Required for a seller.
          type: string
          maxLength: 64
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=64" }

    Invite:
      type: object
      required: [clientName, kind, agentName]
      properties:
        clientName: { type: string }
        kind: { $ref: "#/components/schemas/ClientKind" }
        agentName: { type: string }
        agentOfficeName: { $ref: "#/components/schemas/Text" }
        address: { $ref: "#/components/schemas/Text" }

    Feedback:
      type: object
      required:
        - id
        - showingId
        - showingStart
        - showingAgent
        - interest
        - price
        - condition
        - comments
        - shared
        - createdAt
      properties:
        id: { type: string, format: uuid }
        showingId: { type: string, format: uuid }
        showingStart: { type: string, format: date-time }
        showingAgent: { $ref: "#/components/schemas/Agent" }
        interest: { type: integer }
        price: { type: integer }
        condition: { type: integer }
        comments: { type: string }
        shared: { type: boolean }
        createdAt: { type: string, format: date-time }

    FeedbackPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Feedback" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    FeedbackInput:
      type: object
      required: [showingId, interest, price, condition]
      properties:
        showingId:
          allOf: [{ $ref: "#/components/schemas/InputId" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        interest:
          type: integer
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags: { binding: "required,min=1,max=5" }
        price:
          type: integer
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags: { binding: "required,min=1,max=5" }
        condition:
          type: integer
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags: { binding: "required,min=1,max=5" }
        comments:
          description: The limit counts Unicode code points.
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=1000" }

    FeedbackSharingInput:
      type: object
      required: [shared]
      properties:
        shared: { type: boolean }

    ActivityTotals:
      type: object
      required: [completed, upcoming, declined, cancelled, noShow, feedback]
      properties:
        completed: { type: integer }
        upcoming: { type: integer }
        declined: { type: integer }
        cancelled: { type: integer }
        noShow: { type: integer }
        feedback: { type: integer }

    DailyShowingCount:
      type: object
      required: [date, count]
      properties:
        date: { type: string, format: date }
        count: { type: integer }

    AverageRatings:
      type: object
      required: [interest, price, condition]
      properties:
        interest: { type: number, format: double }
        price: { type: number, format: double }
        condition: { type: number, format: double }

    AnonymousFeedback:
      type: object
      required: [id, showingStart, interest, price, condition, comments]
      properties:
        id: { type: string, format: uuid }
        showingStart: { type: string, format: date-time }
        interest: { type: integer }
        price: { type: integer }
        condition: { type: integer }
        comments: { type: string }

    AnonymousShowing:
      type: object
      required: [id, start, end, status, isNoShow]
      properties:
        id: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/ShowingStatus" }
        isNoShow: { type: boolean }

    ListingActivity:
      type: object
      required: [listing, totals, showingsPerDay, feedback, upcomingShowings, pastShowings]
      properties:
        listing: { $ref: "#/components/schemas/ListingReference" }
        daysListed: { type: integer }
        totals: { $ref: "#/components/schemas/ActivityTotals" }
        showingsPerDay:
          description: The last 14 days, ending today.
          type: array
          items: { $ref: "#/components/schemas/DailyShowingCount" }
        averageRatings: { $ref: "#/components/schemas/AverageRatings" }
        feedback:
          description: The newest 100.
          type: array
          items: { $ref: "#/components/schemas/AnonymousFeedback" }
        upcomingShowings:
          description: The next 100.
          type: array
          items: { $ref: "#/components/schemas/AnonymousShowing" }
        pastShowings:
          description: The latest 100.
          type: array
          items: { $ref: "#/components/schemas/AnonymousShowing" }

    SellerPortal:
      type: object
      required: [linkId, agent, activity]
      properties:
        linkId: { type: string, format: uuid }
        agent: { $ref: "#/components/schemas/Agent" }
        activity: { $ref: "#/components/schemas/ListingActivity" }

    BuyerShowing:
      type: object
      required: [id, listing, start, end, status]
      properties:
        id: { type: string, format: uuid }
        listing: { $ref: "#/components/schemas/ListingReference" }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/ShowingStatus" }

    BuyerTourStop:
      type: object
      required: [listing, start, end]
      properties:
        listing: { $ref: "#/components/schemas/ListingReference" }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        status:
          description: Omitted until the stop is requested.
          allOf: [{ $ref: "#/components/schemas/ShowingStatus" }]

    BuyerTour:
      description: The agent's start point is private.
      type: object
      required: [id, date, timeZone, stops]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        timeZone: { type: string }
        stops: { type: array, items: { $ref: "#/components/schemas/BuyerTourStop" } }

    BuyerPortal:
      description: Showings and tours from 30 days ago onward, soonest first.
      type: object
      required: [linkId, agent, showings, tours]
      properties:
        linkId: { type: string, format: uuid }
        agent: { $ref: "#/components/schemas/Agent" }
        showings: { type: array, items: { $ref: "#/components/schemas/BuyerShowing" } }
        tours: { type: array, items: { $ref: "#/components/schemas/BuyerTour" } }

    Portal:
      type: object
      required: [selling, buying]
      properties:
        selling: { type: array, items: { $ref: "#/components/schemas/SellerPortal" } }
        buying: { type: array, items: { $ref: "#/components/schemas/BuyerPortal" } }

    TourConflictReason:
      type: string
      enum: [late, listing_not_bookable, minimum_notice, outside_hours, slot_blocked, slot_full]

    TourConflict:
      type: object
      required: [reason]
      properties:
        reason: { $ref: "#/components/schemas/TourConflictReason" }
        lateMin:
          description: For `late`, the minutes by which the arrival misses the start.
          type: integer

    TourStopInput:
      type: object
      required: [mlsNumber, durationMin]
      properties:
        mlsNumber:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { binding: "required,max=64" }
        durationMin:
          allOf: [{ $ref: "#/components/schemas/DurationMin" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=15 30 45 60" }
        showingId: { $ref: "#/components/schemas/InputId" }
        start:
          description: When saving, the start from the preview. Without it the server plans one.
          allOf: [{ $ref: "#/components/schemas/InputTime" }]

    TourStop:
      type: object
      required: [mlsNumber, listing, isLocationApproximate, durationMin, start, end, driveMin]
      properties:
        mlsNumber: { type: string }
        listing: { $ref: "#/components/schemas/ListingReference" }
        isLocationApproximate: { type: boolean }
        durationMin: { $ref: "#/components/schemas/DurationMin" }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        driveMin:
          description: Estimated minutes from the previous stop or the start point.
          type: integer
        conflict: { $ref: "#/components/schemas/TourConflict" }
        showingId: { type: string, format: uuid }
        showingStatus: { $ref: "#/components/schemas/ShowingStatus" }
        showingStart:
          description: >-
            The showing's current start. It differs from `start` when the stop would move.
          type: string
          format: date-time

    TourAlternative:
      description: >-
        A longer order that has no conflict, or that finishes at least 30 minutes earlier.
      type: object
      required: [stops, totalDriveMin]
      properties:
        stops: { type: array, items: { $ref: "#/components/schemas/TourStop" } }
        totalDriveMin: { type: integer }

    TourPlan:
      type: object
      required: [stops, totalDriveMin, originalDriveMin]
      properties:
        stops: { type: array, items: { $ref: "#/components/schemas/TourStop" } }
        totalDriveMin: { type: integer }
        originalDriveMin: { type: integer }
        alternative: { $ref: "#/components/schemas/TourAlternative" }

    TourPlanInput:
      type: object
      required: [departure, startLat, startLng, stops]
      properties:
        departure:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        startLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { binding: "required,min=-90,max=90" }
        startLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { binding: "required,min=-180,max=180" }
        stops:
          type: array
          items: { $ref: "#/components/schemas/TourStopInput" }
          minItems: 2
          maxItems: 12
          x-oapi-codegen-extra-tags: { binding: "required,min=2,max=12,dive" }
        keepOrder:
          description: Plans times for the given order without reordering.
          type: boolean
          x-go-type-skip-optional-pointer: true
        keepRequestedTimes:
          description: >-
            With `keepOrder`, moves a requested showing only if it cannot be reached in time.
          type: boolean
          x-go-type-skip-optional-pointer: true

    TourInput:
      type: object
      required: [buyerClientId, departure, startLat, startLng, stops]
      properties:
        buyerClientId:
          allOf: [{ $ref: "#/components/schemas/InputId" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        startAddress:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: "omitempty,max=200" }
        departure:
          allOf: [{ $ref: "#/components/schemas/InputTime" }]
          x-oapi-codegen-extra-tags: { binding: "required" }
        startLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { binding: "required,min=-90,max=90" }
        startLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { binding: "required,min=-180,max=180" }
        stops:
          type: array
          items: { $ref: "#/components/schemas/TourStopInput" }
          minItems: 2
          maxItems: 12
          x-oapi-codegen-extra-tags: { binding: "required,min=2,max=12,dive" }

    TourAction:
      type: string
      enum: [edit, requestAll, reportLate, delete]

    TourView:
      type: string
      enum: [upcoming, past]

    Tour:
      type: object
      required:
        - id
        - agentId
        - buyerClientId
        - buyerName
        - date
        - timeZone
        - departure
        - startLat
        - startLng
        - stopOrder
        - stops
        - droppedStops
        - totalDriveMin
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        agentId: { type: string, format: uuid }
        buyerClientId: { type: string, format: uuid }
        buyerName: { type: string }
        date: { type: string, format: date }
        timeZone: { type: string }
        departure: { type: string, format: date-time }
        startLat: { type: number, format: double }
        startLng: { type: number, format: double }
        startAddress: { $ref: "#/components/schemas/Text" }
        stopOrder:
          description: The MLS numbers of `stops`.
          type: array
          items: { type: string }
        stops: { type: array, items: { $ref: "#/components/schemas/TourStop" } }
        droppedStops:
          description: >-
            Stops that have left the route: declined, cancelled or moved to another day.
          type: array
          items: { $ref: "#/components/schemas/TourStop" }
        totalDriveMin: { type: integer }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/TourAction" } }

    TourPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Tour" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    StopRequestOutcome:
      type: string
      enum: [requested, confirmed, rescheduled, unchanged, failed]

    StopRequestResult:
      type: object
      required: [mlsNumber, outcome]
      properties:
        mlsNumber: { type: string }
        outcome: { $ref: "#/components/schemas/StopRequestOutcome" }
        showingId: { type: string, format: uuid }
        error: { $ref: "#/components/schemas/Error" }

    TourRequestResult:
      type: object
      required: [tour, results]
      properties:
        tour: { $ref: "#/components/schemas/Tour" }
        results: { type: array, items: { $ref: "#/components/schemas/StopRequestResult" } }

    TourDelayInput:
      type: object
      required: [delayMin]
      properties:
        delayMin:
          allOf: [{ $ref: "#/components/schemas/DelayMin" }]
          x-oapi-codegen-extra-tags: { binding: "required,oneof=5 10 15 30" }
        showingId:
          description: The stop that the agent is late for. The default is the next one.
          allOf: [{ $ref: "#/components/schemas/InputId" }]

    StopDelayEffect:
      type: string
      enum: [moved, lateNotice, unaffected]

    StopDelay:
      type: object
      required: [listing, showingId, effect, start, expectedStart, delayMin]
      properties:
        listing: { $ref: "#/components/schemas/ListingReference" }
        showingId: { type: string, format: uuid }
        effect: { $ref: "#/components/schemas/StopDelayEffect" }
        start:
          description: The start before the delay.
          type: string
          format: date-time
        expectedStart: { type: string, format: date-time }
        delayMin: { type: integer }

    StopDelayList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/StopDelay" } }

    AddressPrecision:
      type: string
      enum: [address, postalCode, city]

    AddressSuggestion:
      type: object
      required: [label, lat, lng, precision]
      properties:
        label: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        precision: { $ref: "#/components/schemas/AddressPrecision" }

    AddressSuggestionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AddressSuggestion" } }

    CallReason:
      type: string
      enum: [unanswered, unreachable]

    CallQueueItem:
      type: object
      required:
        - id
        - reason
        - party
        - name
        - showingId
        - listing
        - start
        - end
        - showingAgent
        - waitingSince
      properties:
        id: { type: string, format: uuid }
        reason: { $ref: "#/components/schemas/CallReason" }
        party: { $ref: "#/components/schemas/ConfirmationParty" }
        contactKind: { $ref: "#/components/schemas/ContactKind" }
        name: { type: string }
        phone: { $ref: "#/components/schemas/Text" }
        confirmationId:
          description: Present while this person's answer is outstanding.
          type: string
          format: uuid
        noticeBody:
          description: The notice that did not arrive.
          type: string
          x-go-type-skip-optional-pointer: true
        showingId: { type: string, format: uuid }
        listing: { $ref: "#/components/schemas/ListingReference" }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        showingAgent: { $ref: "#/components/schemas/Agent" }
        listingAgent: { $ref: "#/components/schemas/Agent" }
        waitingSince: { type: string, format: date-time }

    CallQueuePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/CallQueueItem" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }

    AuditAction:
      type: string
      enum:
        - session.create
        - session.revoke
        - code.request
        - profile.update
        - password.set
        - pushToken.register
        - calendarLink.create
        - calendarLink.revoke
        - operator.create
        - user.deactivate
        - settings.update
        - contact.create
        - contact.update
        - contact.delete
        - contact.call
        - block.create
        - block.delete
        - block.override
        - manager.add
        - manager.remove
        - listing.sendUpdate
        - showing.request
        - showing.approve
        - showing.decline
        - showing.reschedule
        - showing.cancel
        - showing.expire
        - showing.reportLate
        - showing.finish
        - showing.markNoShow
        - proposal.create
        - proposal.accept
        - proposal.decline
        - accessNotes.view
        - message.send
        - inbox.markRead
        - client.add
        - client.remove
        - invite.resend
        - invite.revoke
        - invite.accept
        - feedback.submit
        - feedback.share
        - feedback.hide
        - tour.create
        - tour.update
        - tour.delete
        - mls.sync
        - addresses.import

    AuditEntry:
      type: object
      required: [id, actorId, actorName, action, entityId, at]
      properties:
        id: { type: string, format: uuid }
        actorId: { type: string, format: uuid }
        actorName: { type: string }
        onBehalfOf: { type: string, format: uuid }
        onBehalfOfName: { $ref: "#/components/schemas/Text" }
        action: { $ref: "#/components/schemas/AuditAction" }
        entityId: { type: string }
        address: { $ref: "#/components/schemas/Text" }
        at: { type: string, format: date-time }

    AuditPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { $ref: "#/components/schemas/Cursor" }
