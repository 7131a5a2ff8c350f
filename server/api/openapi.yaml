openapi: 3.0.3
info:
  title: Sijil API
  version: 1.0.0
  description: |
    Accounts, record sync, entitlement and photos for the Sijil app.

    Decimals are strings, dates are `YYYY-MM-DD` without a time zone, and timestamps are RFC 3339
    UTC with milliseconds. String lengths count Unicode code points. Responses omit an optional
    field that has no value. Requests may omit it or send `null`; unknown fields are ignored.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: checkLiveness
      security: []
      responses:
        '204': { description: The process is running. }
    head:
      operationId: checkReachability
      security: []
      responses:
        '204': { description: The server is reachable. }
  /readyz:
    get:
      operationId: checkReadiness
      security: []
      responses:
        '204': { description: PostgreSQL answers. }
        default: { $ref: '#/components/responses/Error' }

  /auth/register:
    post:
      operationId: register
      description: Creates an account and its settings record. Errors are EMAIL_TAKEN and RATE_LIMITED.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      description: An unknown email and a wrong password both get 401 INVALID_CREDENTIALS.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: loginWithGoogle
      description: |
        Signs in or creates the account of a Google identity. PASSWORD_REQUIRED means that the email
        belongs to an account that this identity is not linked to: repeat the request with
        `password`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleLoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Issues a token that lasts 90 days for the same session.
      responses:
        '200':
          description: The new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenResponse' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      responses:
        '204': { description: Every token of this session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: The same answer for every email. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: The password is replaced, Google is unlinked and every session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /auth/confirmation:
    post:
      operationId: resendEmailConfirmation
      responses:
        '204': { description: A confirmation mail is queued unless the email is confirmed. }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      responses:
        '204':
          description: |
            All server data of the user is removed. Until they expire, the user's tokens get 401
            ACCOUNT_DELETED on every route.
        default: { $ref: '#/components/responses/Error' }

  /sync:
    get:
      operationId: pullRecords
      description: Returns one page of changed records. A cursor of another epoch gets 410 CURSOR_EXPIRED.
      parameters:
        - name: table
          in: query
          required: true
          schema: { $ref: '#/components/schemas/TableName' }
        - name: since
          in: query
          description: The cursor of the previous page. Omitted on a first pull.
          schema: { $ref: '#/components/schemas/Cursor' }
      responses:
        '200':
          description: Records and tombstones in the order of their changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Error' }
  /sync/push:
    post:
      operationId: pushOperations
      description: |
        Applies the operations in order in one transaction. An `updatedAt` more than 5 minutes ahead
        gets 409 CLOCK_SKEW with `serverTime`, and nothing applies.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result for each operation, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
  /sync/status:
    get:
      operationId: getSyncStatus
      responses:
        '200':
          description: The newest cursor of every table.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncStatus' }
        default: { $ref: '#/components/responses/Error' }
  /sync/live:
    get:
      operationId: openLiveConnection
      description: |
        WebSocket. The client's first message is a LiveAuthentication. The server sends a LiveSignal
        once the subscription is active and after each change. It closes with code 4401 when the
        token is not valid, and with 1013 when the user has too many connections.
      security: []
      responses:
        '101': { description: Switching to the WebSocket protocol. }
        default: { $ref: '#/components/responses/Error' }

  /entitlement:
    get:
      operationId: getEntitlement
      responses:
        '200': { $ref: '#/components/responses/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /entitlement/verify:
    post:
      operationId: verifyReceipt
      description: |
        Checks the receipt with its store. Errors are RECEIPT_INVALID, RECEIPT_OWNED_BY_OTHER_ACCOUNT,
        PURCHASE_PENDING and STORE_UNAVAILABLE.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyReceiptRequest' }
      responses:
        '200': { $ref: '#/components/responses/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /entitlement/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: App Store Server Notifications V2. The signature authenticates the request.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: The notification is processed. }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{id}/content:
    parameters:
      - name: id
        in: path
        required: true
        schema: { $ref: '#/components/schemas/RecordId' }
    put:
      operationId: uploadPhoto
      description: |
        Stores the JPEG of an attachment record that is already pushed. Errors are NOT_FOUND,
        PAYLOAD_TOO_LARGE, UNSUPPORTED_MEDIA_TYPE, QUOTA_EXCEEDED and SERVICE_UNAVAILABLE.
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The photo is stored. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadPhoto
      responses:
        '200':
          description: The photo. NOT_FOUND until its device has uploaded it.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Error:
      description: A coded error. RATE_LIMITED carries a Retry-After header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Session:
      description: A session token and its user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SessionResponse' }
    Entitlement:
      description: The current entitlement.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/EntitlementState' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - VALIDATION_FAILED
        - UNAUTHORIZED
        - ACCOUNT_DELETED
        - NOT_FOUND
        - PAYLOAD_TOO_LARGE
        - UNSUPPORTED_MEDIA_TYPE
        - RATE_LIMITED
        - SERVICE_UNAVAILABLE
        - INTERNAL
        - INVALID_CREDENTIALS
        - EMAIL_TAKEN
        - GOOGLE_TOKEN_INVALID
        - PASSWORD_REQUIRED
        - RESET_TOKEN_INVALID
        - CLOCK_SKEW
        - CURSOR_EXPIRED
        - RECEIPT_INVALID
        - RECEIPT_OWNED_BY_OTHER_ACCOUNT
        - PURCHASE_PENDING
        - STORE_UNAVAILABLE
        - QUOTA_EXCEEDED
      x-enum-varnames:
        - ValidationFailed
        - Unauthorized
        - AccountDeleted
        - NotFound
        - PayloadTooLarge
        - UnsupportedMediaType
        - RateLimited
        - ServiceUnavailable
        - Internal
        - InvalidCredentials
        - EmailTaken
        - GoogleTokenInvalid
        - PasswordRequired
        - ResetTokenInvalid
        - ClockSkew
        - CursorExpired
        - ReceiptInvalid
        - ReceiptOwnedByOtherAccount
        - PurchasePending
        - StoreUnavailable
        - QuotaExceeded
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          { type: string, description: Technical English for logs; the app translates the code. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    RecordId: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time, example: '2026-09-08T10:15:00.000Z' }
    CalendarDate: { type: string, format: date, description: From 1900-01-01 to 2199-12-31. }
    Cursor: { type: string, maxLength: 100, description: Opaque. }
    Amount:
      type: string
      pattern: '^\d{1,7}(\.\d{1,2})?$'
      description: From 0 to 1,000,000. Responses have exactly 2 decimal places.
    Quantity:
      type: string
      pattern: '^\d{1,7}(\.\d{1,6})?$'
      description: A volume or unit price from 0 to 1,000,000. Responses have no trailing zeros.
    Odometer: { type: integer, minimum: 0, maximum: 9999999 }
    ModelYear: { type: integer, minimum: 1900, description: At most next year. }
    RepeatMonths: { type: integer, minimum: 1, maximum: 240 }
    RepeatDistance: { type: integer, minimum: 1, maximum: 1000000 }
    Nickname: { type: string, minLength: 1, maxLength: 40, description: Not only white space. }
    Title: { type: string, minLength: 1, maxLength: 100, description: Not only white space. }
    ShortText: { type: string, maxLength: 100 }
    LongText: { type: string, maxLength: 2000 }
    Plate: { type: string, maxLength: 20 }
    Vin: { type: string, pattern: '^[A-HJ-NPR-Z0-9]{17}$' }
    Email: { type: string, maxLength: 254, description: Compared without regard to case. }
    Password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    Currency: { type: string, pattern: '^[A-Z]{3}$', description: ISO 4217 code. }
    Locale: { type: string, enum: [en, ar] }
    Theme: { type: string, enum: [system, light, dark] }
    DistanceUnit: { type: string, enum: [km, mi] }
    VolumeUnit: { type: string, enum: [litre, usGallon, ukGallon] }
    ConsumptionUnit: { type: string, enum: [litresPer100Km, kmPerLitre, usMpg, ukMpg] }
    FuelType: { type: string, enum: [petrol, diesel, hybrid, electric, lpg] }
    ServiceType: { type: string, enum: [oil, tyres, brakes, inspection, other] }
    ExpenseCategory: { type: string, enum: [insurance, tax, parking, toll, wash, other] }
    ReminderCategory:
      type: string
      enum:
        [oil, tyres, brakes, battery, airConditioning, insurance, registration, inspection, other]
    ReminderStatus: { type: string, enum: [upcoming, dueSoon, overdue, done] }
    RepeatOrigin: { type: string, enum: [completion, dueDate] }
    OdometerSource: { type: string, enum: [manual, entry] }
    AttachmentOwnerTable:
      type: string
      enum: [vehicles, serviceEntries, fuelEntries, expenseEntries, modifications]
    TableName:
      type: string
      enum:
        - settings
        - vehicles
        - odometerReadings
        - serviceEntries
        - fuelEntries
        - expenseEntries
        - modifications
        - reminders
        - attachments

    RegisterRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        locale: { $ref: '#/components/schemas/Locale' }
        currency: { $ref: '#/components/schemas/Currency' }
        defaultUnit: { $ref: '#/components/schemas/DistanceUnit' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    GoogleLoginRequest:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, maxLength: 8192 }
        password: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        currency: { $ref: '#/components/schemas/Currency' }
        defaultUnit: { $ref: '#/components/schemas/DistanceUnit' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 100 }
        password: { $ref: '#/components/schemas/Password' }
    TokenResponse:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SessionResponse:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      description: The account, with the current values of its settings record.
      required:
        [
          id,
          email,
          isEmailConfirmed,
          locale,
          theme,
          currency,
          biometricLock,
          defaultUnit,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        email: { $ref: '#/components/schemas/Email' }
        isEmailConfirmed: { type: boolean }
        displayName: { $ref: '#/components/schemas/ShortText' }
        locale: { $ref: '#/components/schemas/Locale' }
        theme: { $ref: '#/components/schemas/Theme' }
        currency: { $ref: '#/components/schemas/Currency' }
        biometricLock: { type: boolean }
        defaultUnit: { $ref: '#/components/schemas/DistanceUnit' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    EntitlementState:
      type: object
      description: An account without a subscription has tier `free` and status `expired`.
      required: [userId, tier, source, status, verifiedAt]
      properties:
        userId: { $ref: '#/components/schemas/RecordId' }
        tier: { type: string, enum: [free, pro] }
        productId: { type: string }
        platform: { $ref: '#/components/schemas/StorePlatform' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        source: { type: string, enum: [store] }
        status: { type: string, enum: [active, expired, grace, revoked] }
        verifiedAt: { $ref: '#/components/schemas/Timestamp' }
    StorePlatform: { type: string, enum: [ios, android] }
    VerifyReceiptRequest:
      type: object
      required: [platform, receipt]
      properties:
        platform: { $ref: '#/components/schemas/StorePlatform' }
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          description: The signed transaction on iOS, the purchase token on Android.
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string }

    PushRequest:
      type: object
      required: [operations]
      properties:
        operations:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Operation' }
    Operation:
      type: object
      required: [id, table, record]
      properties:
        id: { type: string, minLength: 1, maxLength: 100, description: Echoed in the result. }
        table: { $ref: '#/components/schemas/TableName' }
        record: { $ref: '#/components/schemas/SyncRecord' }
    PushResponse:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/OperationResult' }
    OperationResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { type: string, enum: [applied, superseded, rejected] }
        code: { $ref: '#/components/schemas/RejectionCode' }
    RejectionCode:
      type: string
      enum:
        - LIMIT_REACHED
        - VEHICLE_READ_ONLY
        - VEHICLE_DELETED
        - VEHICLE_NOT_FOUND
        - PRO_REQUIRED
        - QUOTA_EXCEEDED
        - VALIDATION_FAILED
      x-enum-varnames:
        - LimitReached
        - VehicleReadOnly
        - VehicleDeleted
        - VehicleNotFound
        - ProRequired
        - QuotaExceeded
        - ValidationFailed
    PullResponse:
      type: object
      required: [records, cursor, hasMore]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
    SyncStatus:
      type: object
      required: [serverTime, entitlement, cursors]
      properties:
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        entitlement: { $ref: '#/components/schemas/EntitlementState' }
        cursors:
          type: object
          description: By table name. Equal to the cursor of the last page of a pull of that table.
          additionalProperties: { $ref: '#/components/schemas/Cursor' }
    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    LiveSignal:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [sync] }

    SyncRecord:
      anyOf:
        - $ref: '#/components/schemas/Tombstone'
        - $ref: '#/components/schemas/Settings'
        - $ref: '#/components/schemas/Vehicle'
        - $ref: '#/components/schemas/OdometerReading'
        - $ref: '#/components/schemas/ServiceEntry'
        - $ref: '#/components/schemas/FuelEntry'
        - $ref: '#/components/schemas/ExpenseEntry'
        - $ref: '#/components/schemas/Modification'
        - $ref: '#/components/schemas/Reminder'
        - $ref: '#/components/schemas/Attachment'
    Tombstone:
      type: object
      description: A deleted record. Only a tombstone has `deletedAt`.
      required: [id, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }
    Settings:
      type: object
      description: One record for each account, whose id is the user id. It cannot be deleted.
      required: [id, updatedAt, locale, theme, currency, biometricLock]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        displayName: { $ref: '#/components/schemas/ShortText' }
        locale: { $ref: '#/components/schemas/Locale' }
        theme: { $ref: '#/components/schemas/Theme' }
        currency: { $ref: '#/components/schemas/Currency' }
        biometricLock: { type: boolean }
        defaultUnit: { $ref: '#/components/schemas/DistanceUnit' }
    Vehicle:
      type: object
      description: |
        Distances of a vehicle and its records are in its `unit`. Without `volumeUnit` and
        `consumptionUnit`, `km` means litres and L/100 km, and `mi` means US gallons and US mpg.
        Its photo is its newest attachment.
      required:
        [id, updatedAt, createdAt, nickname, make, model, year, fuelType, unit, startOdometer]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        nickname: { $ref: '#/components/schemas/Nickname' }
        make: { $ref: '#/components/schemas/ShortText' }
        model: { $ref: '#/components/schemas/ShortText' }
        year: { $ref: '#/components/schemas/ModelYear' }
        plate: { $ref: '#/components/schemas/Plate' }
        vin: { $ref: '#/components/schemas/Vin' }
        fuelType: { $ref: '#/components/schemas/FuelType' }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        volumeUnit: { $ref: '#/components/schemas/VolumeUnit' }
        consumptionUnit: { $ref: '#/components/schemas/ConsumptionUnit' }
        startOdometer: { $ref: '#/components/schemas/Odometer' }
        archivedAt: { $ref: '#/components/schemas/Timestamp' }
    OdometerReading:
      type: object
      required: [id, updatedAt, vehicleId, date, value, source]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        value: { $ref: '#/components/schemas/Odometer' }
        source: { $ref: '#/components/schemas/OdometerSource' }
    ServiceEntry:
      type: object
      required: [id, updatedAt, vehicleId, date, odometer, type, cost]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        odometer: { $ref: '#/components/schemas/Odometer' }
        type: { $ref: '#/components/schemas/ServiceType' }
        provider: { $ref: '#/components/schemas/ShortText' }
        cost: { $ref: '#/components/schemas/Amount' }
        notes: { $ref: '#/components/schemas/LongText' }
        reminderId: { $ref: '#/components/schemas/RecordId' }
    FuelEntry:
      type: object
      description: For an electric vehicle `litres` holds kWh. `hasMissedFill` defaults to false.
      required: [id, updatedAt, vehicleId, date, odometer, litres, pricePerLitre, total, fullTank]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        odometer: { $ref: '#/components/schemas/Odometer' }
        litres: { $ref: '#/components/schemas/Quantity' }
        pricePerLitre: { $ref: '#/components/schemas/Quantity' }
        total: { $ref: '#/components/schemas/Amount' }
        fullTank: { type: boolean }
        hasMissedFill: { type: boolean }
        station: { $ref: '#/components/schemas/ShortText' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        notes: { $ref: '#/components/schemas/LongText' }
    ExpenseEntry:
      type: object
      required: [id, updatedAt, vehicleId, date, category, amount]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        odometer: { $ref: '#/components/schemas/Odometer' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amount: { $ref: '#/components/schemas/Amount' }
        notes: { $ref: '#/components/schemas/LongText' }
    Modification:
      type: object
      required: [id, updatedAt, vehicleId, installedDate, part, cost]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        installedDate: { $ref: '#/components/schemas/CalendarDate' }
        odometer: { $ref: '#/components/schemas/Odometer' }
        part: { $ref: '#/components/schemas/Title' }
        description: { $ref: '#/components/schemas/LongText' }
        cost: { $ref: '#/components/schemas/Amount' }
    Reminder:
      type: object
      description: |
        Needs `dueDate` or `dueOdometer`. Of `status`, only `done` is stored state; devices compute
        the others. `category` defaults to `other` and `repeatFrom` to `completion`. `startDate` and
        `startOdometer` are where progress counts from before the first completion. The `last…` and
        `previous…` fields describe the last completion, so that it can be recomputed or undone.
      required: [id, updatedAt, vehicleId, title, notify, status]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        title: { $ref: '#/components/schemas/Title' }
        category: { $ref: '#/components/schemas/ReminderCategory' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        dueOdometer: { $ref: '#/components/schemas/Odometer' }
        repeatMonths: { $ref: '#/components/schemas/RepeatMonths' }
        repeatDistance: { $ref: '#/components/schemas/RepeatDistance' }
        repeatFrom: { $ref: '#/components/schemas/RepeatOrigin' }
        anchorDayOfMonth: { type: integer, minimum: 1, maximum: 31 }
        notify: { type: boolean }
        status: { $ref: '#/components/schemas/ReminderStatus' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        startOdometer: { $ref: '#/components/schemas/Odometer' }
        lastServiceId: { $ref: '#/components/schemas/RecordId' }
        lastCompletedDate: { $ref: '#/components/schemas/CalendarDate' }
        lastCompletedOdometer: { $ref: '#/components/schemas/Odometer' }
        previousDueDate: { $ref: '#/components/schemas/CalendarDate' }
        previousDueOdometer: { $ref: '#/components/schemas/Odometer' }
    Attachment:
      type: object
      description: A photo of a vehicle or of an entry's receipt. Deleting the owner deletes it.
      required: [id, updatedAt, createdAt, vehicleId, ownerTable, ownerId]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        vehicleId: { $ref: '#/components/schemas/RecordId' }
        ownerTable: { $ref: '#/components/schemas/AttachmentOwnerTable' }
        ownerId: { $ref: '#/components/schemas/RecordId' }
